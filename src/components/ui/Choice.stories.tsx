import type { ReactElement } from "react";
import { StoryState } from "../StoryState";
import { Choice } from "./Choice";

export default { title: "UI/Choice" };

export function Default(): ReactElement {
  return (
    <StoryState initialValue="done">
      {(input) => (
        <Choice
          label="Status"
          options={[
            { value: "done", label: "Done" },
            { value: "skipped", label: "Skipped" },
          ]}
          {...input}
        />
      )}
    </StoryState>
  );
}
