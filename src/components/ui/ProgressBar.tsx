import type { ReactElement } from "react";
import { View } from "react-native";

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  isOnHero?: boolean;
};

export function ProgressBar({ fraction, label, isOnHero = false }: ProgressBarProps): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`overflow-hidden rounded-full ${isOnHero ? "h-4 bg-hero-track" : "h-band bg-well"}`}
    >
      <View
        className={`h-full rounded-full ${isOnHero ? "bg-spark" : "bg-action"}`}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
