import type { ReactElement } from "react";
import { StoryState } from "./StoryState";
import { TimezoneField } from "./TimezoneField";

export default { title: "Shared/TimezoneField" };

export function Default(): ReactElement {
  return (
    <StoryState initialValue="Europe/London">
      {(input) => <TimezoneField label="Time zone" {...input} />}
    </StoryState>
  );
}
