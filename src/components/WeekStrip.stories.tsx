import type { ReactElement } from "react";
import { StoryState } from "./StoryState";
import { WeekStrip } from "./WeekStrip";

export default { title: "Shared/WeekStrip" };

export function Default(): ReactElement {
  return (
    <StoryState initialValue="2027-01-07">
      {(input) => <WeekStrip today="2027-01-07" selectedDate={input.value} onSelect={input.onChange} />}
    </StoryState>
  );
}
