import type { ReactElement } from "react";
import { Banner } from "@/components/ui/Banner";
import { SHORT_PLAN_EXERCISE_COUNT } from "@/domain/training/assignments";

/** Advice that blocks nothing. Renders nothing for a short plan. */
export function ShortPlanNote({ exerciseCount }: { exerciseCount: number }): ReactElement | null {
  if (exerciseCount <= SHORT_PLAN_EXERCISE_COUNT) return null;
  return (
    <Banner
      icon="lightbulb-on-outline"
      message={`That's ${exerciseCount} active exercises. Families follow short plans better, so consider keeping it to ${SHORT_PLAN_EXERCISE_COUNT}.`}
    />
  );
}
