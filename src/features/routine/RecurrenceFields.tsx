import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useFormatter } from "@/components/FormatterContext";
import { Banner } from "@/components/ui/Banner";
import { Choice, type ChoiceOption } from "@/components/ui/Choice";
import { DateField } from "@/components/ui/DateField";
import { TextField } from "@/components/ui/TextField";
import { WeekdayField } from "@/components/ui/WeekdayField";
import type { LocalDate } from "@/domain/dates";
import type { Recurrence, RoutineItem } from "@/domain/records/plan";
import { previewDueDates } from "@/domain/routine/applyRoutineForm";
import type { RoutineFormValues } from "@/domain/routine/routineForm";
import { Field } from "../forms/Field";
import type { AppForm } from "../forms/useAppForm";

const RECURRENCE_OPTIONS: ChoiceOption<Recurrence["type"]>[] = [
  { value: "daily", label: "Daily" },
  { value: "weekdays", label: "Some days" },
  { value: "once", label: "Just once" },
  { value: "interval", label: "Every few days" },
  { value: "monthly", label: "Monthly" },
];

export type RoutineFieldsProps = {
  form: AppForm<RoutineFormValues>;
  original: RoutineItem;
  today: LocalDate;
};

function DueDatesPreview({ form, original, today }: RoutineFieldsProps): ReactElement | null {
  const { formatDate } = useFormatter();
  const dueDates = useWatch({
    control: form.control,
    compute: (values: RoutineFormValues) => previewDueDates(original, values, today),
  });
  if (dueDates.length === 0) return null;
  const dateTexts = dueDates.map((date) => (date === today ? "today" : formatDate(date, "medium")));
  return <Banner tone="good" icon="calendar-sync-outline" message={`Due ${dateTexts.join(", then ")}.`} />;
}

export function RecurrenceFields({ form, original, today }: RoutineFieldsProps): ReactElement {
  const type = useWatch({ control: form.control, name: "recurrenceType" });
  return (
    <>
      <Field form={form} name="recurrenceType">
        {(input) => <Choice label="Repeats" options={RECURRENCE_OPTIONS} {...input} />}
      </Field>
      {type === "weekdays" && (
        <Field form={form} name="daysOfWeek">
          {(input) => <WeekdayField label="Days" {...input} />}
        </Field>
      )}
      {type === "interval" && (
        <Field form={form} name="intervalDays">
          {(input) => <TextField label="Every how many days?" inputMode="numeric" {...input} />}
        </Field>
      )}
      {type === "once" ? (
        <Field form={form} name="date">
          {(input) => <DateField label="Date" {...input} />}
        </Field>
      ) : (
        <>
          <Field form={form} name="startDate">
            {(input) => <DateField label="First day" {...input} />}
          </Field>
          <Field form={form} name="endDate">
            {(input) => <DateField label="Last day (optional)" isClearable {...input} />}
          </Field>
        </>
      )}
      {(type === "interval" || type === "monthly") && (
        <DueDatesPreview form={form} original={original} today={today} />
      )}
    </>
  );
}
