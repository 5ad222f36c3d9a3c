import type { ReactElement } from "react";
import { action } from "storybook/actions";
import { AddButton } from "./AddButton";

export default { title: "Shared/AddButton" };

export function Default(): ReactElement {
  return <AddButton accessibilityLabel="Add a skill" onPress={action("press")} />;
}
