import type { ReactElement } from "react";
import { action } from "storybook/actions";
import { IconButton } from "./IconButton";
import { TabScreen } from "./TabScreen";

export default { title: "UI/TabScreen", parameters: { layout: "fullscreen" } };

export function WithAction(): ReactElement {
  return (
    <TabScreen
      overline="Thursday 7 January"
      title="Hello, Dana"
      headerActions={<IconButton icon="cog-outline" label="Settings" onPress={action("press")} />}
    />
  );
}
