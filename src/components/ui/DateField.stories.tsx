import type { ReactElement } from "react";
import { StoryState } from "../StoryState";
import { DateField } from "./DateField";

export default { title: "UI/DateField" };

export function Default(): ReactElement {
  return (
    <StoryState<string | null> initialValue="2025-04-12">
      {(input) => <DateField label="Birth date" isClearable {...input} />}
    </StoryState>
  );
}
