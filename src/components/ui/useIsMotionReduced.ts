import { useSyncExternalStore } from "react";
import { AccessibilityInfo } from "react-native";
import { createObservable } from "@/domain/observable";

const isMotionReduced = createObservable(false);
void AccessibilityInfo.isReduceMotionEnabled().then(isMotionReduced.setValue);
AccessibilityInfo.addEventListener("reduceMotionChanged", isMotionReduced.setValue);

export function useIsMotionReduced(): boolean {
  return useSyncExternalStore(isMotionReduced.subscribe, isMotionReduced.getValue);
}
