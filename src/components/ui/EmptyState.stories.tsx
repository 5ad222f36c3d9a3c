import type { ReactElement } from "react";
import { action } from "storybook/actions";
import { EmptyState } from "./EmptyState";

export default { title: "UI/EmptyState" };

export function WithAction(): ReactElement {
  return (
    <EmptyState
      icon="bowl-mix-outline"
      message="Add a meal or walk to start your day"
      action={{ label: "Add", onPress: action("press") }}
    />
  );
}
