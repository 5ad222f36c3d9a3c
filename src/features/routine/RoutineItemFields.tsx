import type { ReactElement } from "react";
import { DurationStepper } from "@/components/ui/Stepper";
import { TextField } from "@/components/ui/TextField";
import { Toggle } from "@/components/ui/Toggle";
import { DEFAULT_WALK_DURATION_MIN, type RoutineKind } from "@/domain/routine/routineDefaults";
import { Field } from "../forms/Field";
import { RecurrenceFields, type RoutineFieldsProps } from "./RecurrenceFields";
import { SlotFields } from "./SlotFields";

const DEFAULT_TASK_DURATION_MIN = 15;

const EXAMPLES: Record<RoutineKind, { title: string; note: string }> = {
  meal: { title: "Evening snack", note: "One cup, in the puzzle feeder" },
  walk: { title: "Sniffy walk", note: "Take the long line" },
  medication: { title: "The name on the label", note: "Give it with food" },
  management: { title: "Close the front blinds", note: "Before the mail comes" },
  custom: { title: "Brush teeth", note: "The brush is by the sink" },
};

type DurationFieldProps = { value: number | null; onChange: (durationMin: number | null) => void };

function OptionalDurationField({ value, onChange }: DurationFieldProps): ReactElement {
  return (
    <>
      <Toggle
        label="Set time aside for it"
        value={value !== null}
        onChange={(hasDuration) => onChange(hasDuration ? DEFAULT_TASK_DURATION_MIN : null)}
      />
      {value !== null && <DurationStepper label="Duration" value={value} onChange={onChange} />}
    </>
  );
}

export function RoutineItemFields({ form, original, today }: RoutineFieldsProps): ReactElement {
  const { kind } = original;
  return (
    <>
      <Field form={form} name="title">
        {(input) => (
          <TextField
            label="Name"
            placeholder={EXAMPLES[kind].title}
            autoCorrect={kind !== "medication"}
            {...input}
          />
        )}
      </Field>
      {kind === "medication" && (
        <Field form={form} name="dose">
          {(input) => (
            <TextField
              label="Dose"
              placeholder="As your vet prescribed it"
              autoCapitalize="none"
              autoCorrect={false}
              {...input}
            />
          )}
        </Field>
      )}
      <SlotFields form={form} kind={kind} />
      {kind === "walk" && (
        <Field form={form} name="durationMin">
          {({ value, onChange }) => (
            <DurationStepper
              label="Duration"
              value={value ?? DEFAULT_WALK_DURATION_MIN}
              onChange={onChange}
            />
          )}
        </Field>
      )}
      {kind === "custom" && (
        <Field form={form} name="durationMin">
          {({ value, onChange }) => <OptionalDurationField value={value} onChange={onChange} />}
        </Field>
      )}
      <RecurrenceFields form={form} original={original} today={today} />
      <Field form={form} name="note">
        {(input) => (
          <TextField label="Note (optional)" placeholder={EXAMPLES[kind].note} multiline {...input} />
        )}
      </Field>
    </>
  );
}
