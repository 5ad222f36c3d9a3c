import type { ReactElement } from "react";
import { DurationStepper, Stepper } from "@/components/ui/Stepper";
import { WeekdayField } from "@/components/ui/WeekdayField";
import { LIMITS } from "@/domain/limits";
import { weekdaysSchema } from "@/domain/records/fields";
import type { AssignmentSchedule } from "@/domain/records/plan";
import { formatFrequency } from "@/domain/text";

const FREQUENCIES = Array.from({ length: LIMITS.practicesPerDay }, (_, index) => index + 1);

type AssignmentScheduleFieldsProps = {
  value: AssignmentSchedule;
  onChange: (schedule: AssignmentSchedule) => void;
  /** False for a management or health reminder, whose tasks have no duration. */
  hasDuration?: boolean;
};

/** Frequency, days and duration. It shows its own error while no day is selected. */
export function AssignmentScheduleFields({
  value: { frequencyPerDay, daysOfWeek, durationMin },
  onChange,
  hasDuration = true,
}: AssignmentScheduleFieldsProps): ReactElement {
  function changeSchedule(changes: Partial<AssignmentSchedule>): void {
    onChange({ frequencyPerDay, daysOfWeek, durationMin, ...changes });
  }

  return (
    <>
      <Stepper
        label="How often"
        values={FREQUENCIES}
        formatValue={formatFrequency}
        value={frequencyPerDay}
        onChange={(value) => changeSchedule({ frequencyPerDay: value })}
      />
      <WeekdayField
        label="Days"
        value={daysOfWeek}
        error={weekdaysSchema.safeParse(daysOfWeek).error?.issues[0]?.message}
        onChange={(value) => changeSchedule({ daysOfWeek: value })}
      />
      {hasDuration && (
        <DurationStepper
          label="Duration"
          value={durationMin}
          onChange={(value) => changeSchedule({ durationMin: value })}
        />
      )}
    </>
  );
}
