import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { AddButton } from "@/components/AddButton";
import { useFormatter } from "@/components/FormatterContext";
import { DateField } from "@/components/ui/DateField";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/device/clock";
import { countDaysBetween } from "@/domain/dates";
import type { Dog } from "@/domain/records/dog";
import type { Schedule } from "@/domain/records/plan";
import {
  addRestRange,
  createRestRangeSchema,
  listRestRanges,
  removeRestRange,
  type DateRange,
} from "@/domain/routine/restDays";
import { formatCount } from "@/domain/text";
import { useCurrentUser } from "../account/CurrentUserContext";
import { Field } from "../forms/Field";
import { FormSheet } from "../forms/FormContainers";
import { showErrorToast } from "../forms/useAction";
import { useAppForm } from "../forms/useAppForm";
import { saveSchedule } from "./saveSchedule";

const EXPLANATION = "Exercises pause. Meals, walks and medication carry on, and so does the streak.";

type RestDaysProps = { dog: Dog; schedule: Schedule };

function RestDaysSheet({ dog, schedule, onClose }: RestDaysProps & { onClose: () => void }): ReactElement {
  const today = useToday(dog.timezone);
  const form = useAppForm({
    schema: createRestRangeSchema(today),
    defaultValues: { startDate: today, endDate: today },
    async onSubmit(range) {
      await saveSchedule(dog, addRestRange(schedule, range));
      onClose();
    },
  });

  /** The last day follows the first until the user chooses one, so that a single day takes one choice. */
  function updateDefaultEndDate(startDate: string | null): void {
    if (startDate && !form.getFieldState("endDate").isDirty)
      form.resetField("endDate", { defaultValue: startDate });
  }

  return (
    <FormSheet title="Add rest days" form={form} submitLabel="Save" onClose={onClose}>
      <Text color="soft">{EXPLANATION}</Text>
      <Field form={form} name="startDate">
        {(input) => (
          <DateField
            label="First day"
            {...input}
            onChange={(startDate) => {
              input.onChange(startDate);
              updateDefaultEndDate(startDate);
            }}
          />
        )}
      </Field>
      <Field form={form} name="endDate">
        {(input) => <DateField label="Last day" {...input} />}
      </Field>
    </FormSheet>
  );
}

function RestRangeRow({ range, onRemove }: { range: DateRange; onRemove?: () => void }): ReactElement {
  const { formatDate } = useFormatter();
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  const startText = formatDate(range.startDate, "medium");
  const title = dayCount === 1 ? startText : `${startText} to ${formatDate(range.endDate, "medium")}`;
  return (
    <Row
      icon="sleep"
      title={title}
      subtitle={formatCount(dayCount, "rest day")}
      control={onRemove && <IconButton icon="close" label={`Cancel the rest, ${title}`} onPress={onRemove} />}
    />
  );
}

export function RestDaysSection({ dog, schedule }: RestDaysProps): ReactElement | null {
  const isOwner = useCurrentUser().userId === dog.ownerId;
  const ranges = listRestRanges(schedule, useToday(dog.timezone));
  const [isAdding, setIsAdding] = useState(false);
  if (!isOwner && ranges.length === 0) return null;

  function removeRange(range: DateRange): void {
    saveSchedule(dog, removeRestRange(schedule, range)).catch(showErrorToast);
  }

  const addButton = <AddButton accessibilityLabel="Add rest days" onPress={() => setIsAdding(true)} />;
  return (
    <Section title="Rest days" trailing={isOwner && addButton}>
      <Text color="soft">{EXPLANATION}</Text>
      <View>
        {ranges.map((range) => (
          <RestRangeRow
            key={range.startDate}
            range={range}
            onRemove={isOwner ? () => removeRange(range) : undefined}
          />
        ))}
      </View>
      {isAdding && <RestDaysSheet dog={dog} schedule={schedule} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
