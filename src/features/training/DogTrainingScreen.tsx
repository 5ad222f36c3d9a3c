import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { LoadState } from "@/components/ui/LoadState";
import { Screen } from "@/components/ui/Screen";
import { Heading, Text } from "@/components/ui/Text";
import { useDocument } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import { combineStatuses } from "@/domain/loadStatus";
import type { Dog } from "@/domain/records/dog";
import { routes } from "@/domain/routes";
import { joinDetails } from "@/domain/text";
import { DogRoute } from "../dogs/DogRoute";
import { useSkillProgress } from "../progress/useSkillProgress";
import { NextSessionRow } from "../sessions/NextSessionRow";
import { AdherenceCard } from "./AdherenceCard";
import { AssignmentsSection } from "./AssignmentsSection";
import { ClientRoutineSection } from "./ClientRoutineSection";
import { MilestonesSection } from "./MilestonesSection";
import { SkillLevelsSection } from "./SkillLevelsSection";
import { TrainingLinksSection } from "./TrainingLinksSection";
import { trainingRoutes } from "./trainingRoutes";
import { useAssignments } from "./useAssignments";

const TITLE = "Training";

function DogTraining({ dog }: { dog: Dog }): ReactElement {
  const summary = useDocument(collections.summaries, dog.id, { keepOffline: true });
  const assignments = useAssignments(dog.id);
  const skillProgress = useSkillProgress(dog.id);
  const status = combineStatuses(summary, assignments, skillProgress);
  const isClientDog = dog.trainerId !== null;
  return (
    <Screen
      title={TITLE}
      backHref={isClientDog ? routes.clients : routes.plan}
      headerAction={
        <IconButton
          icon="printer-outline"
          label="Print plan"
          variant="plain"
          onPress={() => router.push(trainingRoutes.printPlan(dog.id))}
        />
      }
      footer={
        <Button
          label="Assign exercises"
          icon="plus"
          onPress={() => router.push(routes.assignElement(dog.id))}
        />
      }
    >
      <View>
        <Heading variant="display">{dog.name}</Heading>
        <Text color="soft">
          {joinDetails([isClientDog ? dog.householdName : "Trained by you", dog.breed])}
        </Text>
      </View>
      <LoadState status={status} />
      {status === "ready" && summary.data && (
        <>
          <AdherenceCard summary={summary.data} />
          <NextSessionRow dog={dog} />
          <AssignmentsSection
            dog={dog}
            assignments={assignments.data}
            unansweredThreadIds={summary.data.unansweredThreadIds}
          />
          {dog.joinedOn === null && <ClientRoutineSection dog={dog} />}
          <SkillLevelsSection dog={dog} skills={skillProgress.skills} />
          <MilestonesSection dog={dog} skills={skillProgress.skills} milestones={skillProgress.milestones} />
          <TrainingLinksSection dog={dog} />
        </>
      )}
    </Screen>
  );
}

/** A dog's page for its trainer or self-trainer. */
export function DogTrainingScreen(): ReactElement {
  return (
    <DogRoute title={TITLE} access="coach">
      {(dog) => <DogTraining key={dog.id} dog={dog} />}
    </DogRoute>
  );
}
