import type { ReactElement } from "react";
import { action } from "storybook/actions";
import { Button } from "./Button";
import { Screen } from "./Screen";
import { Heading } from "./Text";

export default { title: "UI/Screen", parameters: { layout: "fullscreen" } };

export function WithFooter(): ReactElement {
  return (
    <Screen title="Exercise" footer={<Button label="Practice" onPress={action("press")} />}>
      <Heading variant="display">Settle on mat</Heading>
    </Screen>
  );
}
