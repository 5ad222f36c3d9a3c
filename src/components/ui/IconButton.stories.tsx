import type { ReactElement } from "react";
import { action } from "storybook/actions";
import { IconButton } from "./IconButton";

export default { title: "UI/IconButton" };

export function Variants(): ReactElement {
  return (
    <>
      <IconButton icon="cog-outline" label="Settings" onPress={action("press")} />
      <IconButton icon="bell-outline" label="Notices, some unread" hasDot onPress={action("press")} />
      <IconButton icon="arrow-left" label="Back" variant="plain" onPress={action("press")} />
    </>
  );
}
