import type { ReactElement } from "react";
import type { InputProps } from "@/components/ui/FieldFrame";
import { Stepper } from "@/components/ui/Stepper";
import { formatLevel, LEVEL_NAMES } from "@/domain/progress/skillLevels";

const LEVELS = LEVEL_NAMES.map((_, level) => level);

export function LevelField({
  minLevel = 0,
  ...input
}: InputProps<number> & { minLevel?: number }): ReactElement {
  return <Stepper {...input} values={LEVELS.slice(minLevel)} formatValue={formatLevel} />;
}
