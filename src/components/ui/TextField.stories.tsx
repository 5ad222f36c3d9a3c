import type { ReactElement } from "react";
import { StoryState } from "../StoryState";
import { TextField } from "./TextField";

export default { title: "UI/TextField" };

export function Default(): ReactElement {
  return <StoryState initialValue="Biscuit">{(input) => <TextField label="Name" {...input} />}</StoryState>;
}

export function Multiline(): ReactElement {
  return (
    <StoryState initialValue="">
      {(input) => (
        <TextField label="Note" hint="Everyone in the household can read it." multiline {...input} />
      )}
    </StoryState>
  );
}

export function WithError(): ReactElement {
  return (
    <StoryState initialValue="">
      {(input) => <TextField label="Name" error="Enter a name." {...input} />}
    </StoryState>
  );
}
