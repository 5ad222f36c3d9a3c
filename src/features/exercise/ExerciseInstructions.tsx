import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { Pill } from "@/components/ui/Pill";
import { Heading, Text } from "@/components/ui/Text";
import { ALL_WEEKDAYS } from "@/domain/dates";
import type { Dog } from "@/domain/records/dog";
import type { Assignment } from "@/domain/records/plan";
import { formatDuration, formatFrequency, getFirstName } from "@/domain/text";
import { LabeledCard } from "../tasks/LabeledCard";

export type ExerciseProps = { dog: Dog; assignment: Assignment };

type StepRowProps = { stepIndex: number; text: string; currentStepLabel: string | null };

/** A numbered step. It is highlighted when it has a `currentStepLabel`. */
export function StepRow({ stepIndex, text, currentStepLabel }: StepRowProps): ReactElement {
  const isCurrent = currentStepLabel !== null;
  return (
    <View
      testID="exercise-step"
      className={`-mx-8 flex-row gap-12 rounded-button p-8 ${isCurrent ? "bg-tint" : "bg-transparent"}`}
    >
      <View
        className={`min-h-32 min-w-32 items-center justify-center self-start rounded-full ${isCurrent ? "bg-action" : "bg-well"}`}
      >
        <Text variant="label" color={isCurrent ? "on-action" : "action"}>
          {stepIndex + 1}
        </Text>
      </View>
      <View className="flex-1 gap-2 pt-4">
        <Text>{text}</Text>
        {isCurrent && (
          <Text variant="label" color="action">
            {currentStepLabel}
          </Text>
        )}
      </View>
    </View>
  );
}

export function ExerciseInstructions({ dog, assignment }: ExerciseProps): ReactElement {
  const { formatWeekdays, formatDate } = useFormatter();
  const { steps, currentStepIndex, daysOfWeek, endDate } = assignment;
  const isExercise = assignment.kind === "exercise";
  const hasCurrentStep = isExercise && steps.length > 1;
  const trainerName =
    assignment.createdBy === dog.trainerId && dog.trainerName !== null ? getFirstName(dog.trainerName) : null;
  return (
    <>
      <Heading variant="display">{assignment.title}</Heading>
      <View className="flex-row flex-wrap gap-8">
        {!assignment.active && <Pill tone="caution" icon="pause" label="Paused" />}
        {isExercise && <Pill label={formatDuration(assignment.durationMin)} />}
        <Pill label={formatFrequency(assignment.frequencyPerDay)} />
        {daysOfWeek.length < ALL_WEEKDAYS.length && <Pill label={formatWeekdays(daysOfWeek)} />}
        {endDate !== null && <Pill label={`Until ${formatDate(endDate, "short")}`} />}
        {trainerName !== null && <Pill label={`From ${trainerName}`} />}
      </View>
      {assignment.body !== "" && <Text color="soft">{assignment.body}</Text>}
      <LabeledCard
        icon="message-text-outline"
        label={trainerName === null ? `Note for ${dog.name}` : `${trainerName}'s note for ${dog.name}`}
        text={assignment.note}
      />
      {steps.length > 0 && (
        <View>
          {steps.map((text, stepIndex) => (
            <StepRow
              key={stepIndex}
              stepIndex={stepIndex}
              text={text}
              currentStepLabel={
                hasCurrentStep && stepIndex === currentStepIndex ? `${dog.name} is on this step` : null
              }
            />
          ))}
        </View>
      )}
      <LabeledCard icon="flag-checkered" label="Success looks like" text={assignment.successCriteria} />
    </>
  );
}
