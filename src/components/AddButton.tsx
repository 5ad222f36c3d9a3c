import type { ReactElement } from "react";
import { Button } from "./ui/Button";

type AddButtonProps = { accessibilityLabel: string; onPress: () => void };

/** The compact button opposite a section's title. `accessibilityLabel` names what it adds. */
export function AddButton(props: AddButtonProps): ReactElement {
  return <Button label="Add" icon="plus" variant="secondary" isCompact {...props} />;
}
