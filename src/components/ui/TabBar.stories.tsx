import type { ReactElement } from "react";
import { StoryState } from "../StoryState";
import { TabBar } from "./TabBar";

export default { title: "UI/TabBar" };

export function TwoTabs(): ReactElement {
  return (
    <StoryState initialValue="today">
      {(input) => (
        <TabBar
          tabs={[
            { name: "today", label: "Today", icon: "calendar-check" },
            { name: "progress", label: "Progress", icon: "chart-line" },
          ]}
          selectedName={input.value}
          onSelect={input.onChange}
        />
      )}
    </StoryState>
  );
}
