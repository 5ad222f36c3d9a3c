import type { ReactElement } from "react";
import { StoryState } from "../StoryState";
import { TimeField } from "./TimeField";

export default { title: "UI/TimeField" };

export function Default(): ReactElement {
  return (
    <StoryState<string | null> initialValue="07:30">
      {(input) => <TimeField label="Time" {...input} />}
    </StoryState>
  );
}
