import type { ReactElement } from "react";
import { StoryState } from "../StoryState";
import { Toggle } from "./Toggle";

export default { title: "UI/Toggle" };

export function Default(): ReactElement {
  return (
    <StoryState initialValue={true}>{(input) => <Toggle label="Flag for Dana" {...input} />}</StoryState>
  );
}
