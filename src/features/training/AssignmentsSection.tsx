import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { TASK_KINDS } from "@/components/taskKinds";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/device/clock";
import type { Dog } from "@/domain/records/dog";
import type { Assignment } from "@/domain/records/plan";
import { joinDetails } from "@/domain/text";
import {
  countRunningExercises,
  getAssignmentState,
  listRunningAssignments,
  type AssignmentState,
} from "@/domain/training/assignments";
import { formatSchedule } from "@/domain/training/formatSchedule";
import { sortByTitle } from "@/domain/sorting";
import { ApplyProgramSheet } from "../programs/ApplyProgramSheet";
import { RowNote } from "../tasks/RowNote";
import { AssignmentActionsSheet } from "./AssignmentActionsSheet";
import { ShortPlanNote } from "./ShortPlanNote";
import { trainingRoutes } from "./trainingRoutes";

const INACTIVE_STATE_LABELS = { paused: "Paused", ended: "Ended" };

type AssignmentRowProps = {
  assignment: Assignment;
  state: AssignmentState;
  hasOpenQuestion: boolean;
  onPress: () => void;
};

function AssignmentRow({ assignment, state, hasOpenQuestion, onPress }: AssignmentRowProps): ReactElement {
  const formatter = useFormatter();
  const { kind, steps, currentStepIndex, endDate } = assignment;
  const tailoringText = joinDetails([
    kind === "exercise" && steps.length > 1 && `Step ${currentStepIndex + 1} of ${steps.length}`,
    assignment.hasCustomSteps && "Tailored",
    endDate && `Until ${formatter.formatDate(endDate, "short")}`,
  ]);
  return (
    <Row
      icon={TASK_KINDS[kind].icon}
      title={assignment.title}
      subtitle={formatSchedule(assignment, formatter, { hasDuration: kind === "exercise" })}
      trailing={state === "running" ? undefined : <Pill label={INACTIVE_STATE_LABELS[state]} />}
      onPress={onPress}
    >
      {tailoringText !== "" && (
        <Text variant="detail" color="faint">
          {tailoringText}
        </Text>
      )}
      {hasOpenQuestion && (
        <RowNote icon="message-question-outline" color="caution" text="Question to answer" />
      )}
    </Row>
  );
}

type AssignmentsSectionProps = { dog: Dog; assignments: Assignment[]; unansweredThreadIds: string[] };

export function AssignmentsSection({
  dog,
  assignments,
  unansweredThreadIds,
}: AssignmentsSectionProps): ReactElement {
  const today = useToday(dog.timezone);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isApplyingProgram, setIsApplyingProgram] = useState(false);
  const running = listRunningAssignments(assignments, today);
  const inactive = assignments.filter((assignment) => !running.includes(assignment));
  const selected = assignments.find((assignment) => assignment.id === selectedId);

  function hasOpenQuestion(assignment: Assignment): boolean {
    return dog.trainerId !== null && unansweredThreadIds.includes(assignment.id);
  }

  return (
    <Section title="Plan">
      <ShortPlanNote exerciseCount={countRunningExercises(assignments, today)} />
      <View>
        {assignments.length === 0 && (
          <EmptyState
            icon="paw"
            message={`Assign an exercise or apply a program to start ${dog.name}'s plan.`}
          />
        )}
        {[...sortByTitle(running), ...sortByTitle(inactive)].map((assignment) => (
          <AssignmentRow
            key={assignment.id}
            assignment={assignment}
            state={getAssignmentState(assignment, today)}
            hasOpenQuestion={hasOpenQuestion(assignment)}
            onPress={() => setSelectedId(assignment.id)}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-8">
        <Button
          label="Apply a program"
          variant="secondary"
          isCompact
          className="grow"
          onPress={() => setIsApplyingProgram(true)}
        />
        {running.length > 0 && (
          <Button
            label="Save as a program"
            variant="secondary"
            isCompact
            className="grow"
            onPress={() => router.push(trainingRoutes.newProgram(dog.id))}
          />
        )}
      </View>
      {selected && (
        <AssignmentActionsSheet
          dog={dog}
          assignment={selected}
          state={getAssignmentState(selected, today)}
          hasOpenQuestion={hasOpenQuestion(selected)}
          onClose={() => setSelectedId(null)}
        />
      )}
      {isApplyingProgram && <ApplyProgramSheet dog={dog} onClose={() => setIsApplyingProgram(false)} />}
    </Section>
  );
}
