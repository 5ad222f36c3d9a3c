import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { TASK_KINDS } from "@/components/taskKinds";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useQuery } from "@/data/useQuery";
import { useToday } from "@/device/clock";
import { queryRecaps } from "@/domain/queries/sessions";
import type { Dog } from "@/domain/records/dog";
import type { Assignment } from "@/domain/records/plan";
import { routes } from "@/domain/routes";
import { getFirstName } from "@/domain/text";
import { listRunningAssignments } from "@/domain/training/assignments";
import { formatSchedule } from "@/domain/training/formatSchedule";
import { sortByTitle } from "@/domain/sorting";
import { useCurrentUser } from "../account/CurrentUserContext";
import { UnreadMessagePill } from "../questions/UnreadMessagePill";
import { NextSessionRow } from "../sessions/NextSessionRow";

function ExerciseRow({ dog, assignment }: { dog: Dog; assignment: Assignment }): ReactElement {
  const formatter = useFormatter();
  const { id, kind, title } = assignment;
  return (
    <Row
      icon={TASK_KINDS[kind].icon}
      title={title}
      subtitle={formatSchedule(assignment, formatter, { hasDuration: kind === "exercise" })}
      onPress={() => router.push(routes.exercise(dog.id, id))}
    >
      {dog.trainerId !== null && <UnreadMessagePill dogId={dog.id} assignmentId={id} />}
    </Row>
  );
}

function SelfTrainingRows({ dog }: { dog: Dog }): ReactElement {
  return (
    <>
      <Row
        icon="school-outline"
        title={`Train ${dog.name} yourself`}
        subtitle="Exercises, levels, milestones"
        onPress={() => router.push(routes.dogTraining(dog.id))}
      />
      <Row
        icon="book-open-variant"
        title="Your methodology"
        subtitle="Starter exercises and your own"
        onPress={() => router.push(routes.library)}
      />
    </>
  );
}

function RecapsRow({ dog }: { dog: Dog }): ReactElement | null {
  // A family keeps its recaps after the link to its trainer has ended.
  const { data: keptRecaps } = useQuery(dog.trainerId === null ? queryRecaps(dog.id, 1) : null);
  if (dog.trainerId === null && keptRecaps.length === 0) return null;
  return (
    <Row
      icon="text-box-outline"
      title="Session recaps"
      subtitle="What you covered together"
      onPress={() => router.push(routes.recaps(dog.id))}
    />
  );
}

export function TrainingSection({ dog, assignments }: { dog: Dog; assignments: Assignment[] }): ReactElement {
  const isOwner = useCurrentUser().userId === dog.ownerId;
  const runningAssignments = sortByTitle(listRunningAssignments(assignments, useToday(dog.timezone)));
  const trainerName = dog.trainerName === null ? null : getFirstName(dog.trainerName);
  return (
    <Section title="Training" trailing={trainerName !== null && <Pill label={`From ${trainerName}`} />}>
      {runningAssignments.length === 0 && (
        <Text color="soft">
          {trainerName === null ? "No exercises yet." : `Exercises appear here as ${trainerName} adds them.`}
        </Text>
      )}
      <View>
        {runningAssignments.map((assignment) => (
          <ExerciseRow key={assignment.id} dog={dog} assignment={assignment} />
        ))}
        <NextSessionRow dog={dog} />
        {isOwner && dog.trainerId === null && <SelfTrainingRows dog={dog} />}
        {isOwner && <RecapsRow dog={dog} />}
      </View>
    </Section>
  );
}
