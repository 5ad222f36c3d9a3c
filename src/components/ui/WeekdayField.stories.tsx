import type { ReactElement } from "react";
import { StoryState } from "../StoryState";
import { WeekdayField } from "./WeekdayField";

export default { title: "UI/WeekdayField" };

export function Default(): ReactElement {
  return (
    <StoryState initialValue={[1, 3, 5]}>{(input) => <WeekdayField label="Days" {...input} />}</StoryState>
  );
}
