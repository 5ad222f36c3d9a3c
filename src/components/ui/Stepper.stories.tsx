import type { ReactElement } from "react";
import { StoryState } from "../StoryState";
import { DurationStepper } from "./Stepper";

export default { title: "UI/Stepper" };

export function Duration(): ReactElement {
  return (
    <StoryState initialValue={5}>{(input) => <DurationStepper label="Duration" {...input} />}</StoryState>
  );
}
