import type { ReactElement } from "react";
import { StoryState } from "../StoryState";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

export default { title: "UI/Sheet" };

export function Default(): ReactElement {
  return (
    <StoryState initialValue={false}>
      {(input) => (
        <>
          <Button label="Open the sheet" onPress={() => input.onChange(true)} />
          {input.value && (
            <Sheet title="Settle on mat" onClose={() => input.onChange(false)}>
              <Text>Count to three between treats.</Text>
            </Sheet>
          )}
        </>
      )}
    </StoryState>
  );
}
