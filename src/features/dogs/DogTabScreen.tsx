import { useState, type ReactElement } from "react";
import type { TabScreenProps } from "@/components/ui/TabScreen";
import { MainScreen } from "../shell/MainScreen";
import { DogSwitcherSheet } from "./DogSwitcherSheet";

/** A family tab's screen, whose title opens the dog switcher. */
export function DogTabScreen({
  children,
  ...screenProps
}: Omit<TabScreenProps, "titleAction">): ReactElement {
  const [isSwitching, setIsSwitching] = useState(false);
  return (
    <MainScreen
      {...screenProps}
      titleAction={{ label: `${screenProps.title}, switch dog`, onPress: () => setIsSwitching(true) }}
    >
      {children}
      {isSwitching && <DogSwitcherSheet onClose={() => setIsSwitching(false)} />}
    </MainScreen>
  );
}
