import type { ReactElement } from "react";
import { action } from "storybook/actions";
import { Button } from "./Button";

export default { title: "UI/Button" };

export function Variants(): ReactElement {
  return (
    <>
      <Button label="Save" onPress={action("press")} />
      <Button label="Read the briefing" variant="spark" onPress={action("press")} />
      <Button label="Log it" variant="secondary" onPress={action("press")} />
      <Button label="Delete" variant="danger" onPress={action("press")} />
      <Button label="Sign in" variant="plain" onPress={action("press")} />
    </>
  );
}

export function States(): ReactElement {
  return (
    <>
      <Button label="Practice" icon="play" onPress={action("press")} />
      <Button label="Saving" isBusy onPress={action("press")} />
      <Button label="Save" isDisabled onPress={action("press")} />
    </>
  );
}
