import type { ReactElement } from "react";
import { StoryState } from "../StoryState";
import { SearchField } from "./SearchField";

export default { title: "UI/SearchField" };

export function Default(): ReactElement {
  return (
    <StoryState initialValue="">{(input) => <SearchField label="Search clients" {...input} />}</StoryState>
  );
}
