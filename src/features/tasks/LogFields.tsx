import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { OUTCOME_LABELS } from "@/components/taskKinds";
import { Button } from "@/components/ui/Button";
import { Choice, type ChoiceOption } from "@/components/ui/Choice";
import { DateField } from "@/components/ui/DateField";
import { DurationStepper } from "@/components/ui/Stepper";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { TimeField } from "@/components/ui/TimeField";
import { useToday } from "@/device/clock";
import type { LogFormValues } from "@/domain/day/logForm";
import type { Dog } from "@/domain/records/dog";
import { outcomeSchema, type LogInput, type LogStatus, type Task } from "@/domain/records/task";
import { Field } from "../forms/Field";
import type { AppForm } from "../forms/useAppForm";
import { FlagToggle } from "./FlagToggle";

const STATUS_OPTIONS: ChoiceOption<LogStatus>[] = [
  { value: "done", label: "Done" },
  { value: "partial", label: "Partial" },
  { value: "skipped", label: "Skipped" },
];
const OUTCOME_OPTIONS = outcomeSchema.options.map((value) => ({ value, label: OUTCOME_LABELS[value] }));
const INITIAL_DURATION_MIN = 10;

type FormProps = { form: AppForm<LogFormValues, LogInput>; dog: Dog; task: Task };

function DurationField({ form }: Pick<FormProps, "form">): ReactElement {
  return (
    <Field form={form} name="durationMin">
      {({ value, onChange }) =>
        value === null ? (
          <Button
            label="Add a duration"
            icon="timer-outline"
            variant="secondary"
            isCompact
            onPress={() => onChange(INITIAL_DURATION_MIN)}
          />
        ) : (
          <DurationStepper label="Duration" value={value} onChange={onChange} />
        )
      }
    </Field>
  );
}

function DoneAtFields({ form, dog, task }: FormProps): ReactElement {
  const { formatDate, formatTime } = useFormatter();
  const today = useToday(dog.timezone);
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded) {
    return (
      <>
        <Field form={form} name="doneDate">
          {(input) => <DateField label="Which day?" {...input} />}
        </Field>
        <Field form={form} name="doneTime">
          {(input) => (
            <TimeField
              label="What time?"
              referenceTime={task.scheduledTime ?? form.formState.defaultValues?.doneTime}
              {...input}
            />
          )}
        </Field>
      </>
    );
  }
  const { doneDate, doneTime } = form.getValues();
  return (
    <View className="flex-row items-center gap-8">
      <Text className="flex-1">
        {doneDate === today ? "Today" : formatDate(doneDate, "medium")} at {formatTime(doneTime)}
      </Text>
      <Button label="Change time" variant="secondary" isCompact onPress={() => setIsExpanded(true)} />
    </View>
  );
}

export function LogFields({
  form,
  dog,
  task,
  replacesNote,
}: FormProps & { replacesNote: boolean }): ReactElement {
  const { kind } = task;
  const isSkipped = useWatch({ control: form.control, name: "status" }) === "skipped";
  return (
    <>
      <Field form={form} name="status">
        {(input) => <Choice label="Status" isLabelHidden options={STATUS_OPTIONS} {...input} />}
      </Field>
      {!isSkipped && kind === "exercise" && (
        <Field form={form} name="outcome">
          {(input) => <Choice label="How did it go?" options={OUTCOME_OPTIONS} {...input} />}
        </Field>
      )}
      {!isSkipped && kind !== "medication" && <DurationField form={form} />}
      <Field form={form} name="note">
        {(input) => (
          <TextField
            label="Note"
            hint={replacesNote ? "This replaces your earlier note." : undefined}
            multiline
            {...input}
          />
        )}
      </Field>
      <Field form={form} name="isFlagged">
        {(input) => <FlagToggle dog={dog} {...input} />}
      </Field>
      <DoneAtFields form={form} dog={dog} task={task} />
    </>
  );
}
