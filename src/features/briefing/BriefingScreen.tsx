import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { IconButton } from "@/components/ui/IconButton";
import { LoadState } from "@/components/ui/LoadState";
import { Screen } from "@/components/ui/Screen";
import { Heading, Text } from "@/components/ui/Text";
import { isCompleted } from "@/domain/day/foldLogs";
import type { Dog } from "@/domain/records/dog";
import { routes } from "@/domain/routes";
import { formatCount, joinDetails } from "@/domain/text";
import { DogRoute } from "../dogs/DogRoute";
import { FlaggedNotes, NotesSection } from "./HomeNotes";
import { OpenQuestionsSection } from "./OpenQuestionsSection";
import { PracticeSection } from "./PracticeSection";
import { AddNotesButton, UnbookedNoteRows } from "./SessionNotesLinks";
import { SkillsSection } from "./SkillsSection";
import { useBriefing, type Briefing } from "./useBriefing";

const TITLE = "Briefing";

function PeriodLine({ briefing: { startDate, exerciseTasks } }: { briefing: Briefing }): ReactElement {
  const { formatDate } = useFormatter();
  const counts = `${exerciseTasks.filter(isCompleted).length} of ${formatCount(exerciseTasks.length, "practice")}`;
  return (
    <Text color="soft">
      {joinDetails([`Since ${formatDate(startDate, "short")}`, exerciseTasks.length > 0 && counts])}
    </Text>
  );
}

function DogBriefing({ dog }: { dog: Dog }): ReactElement {
  const briefing = useBriefing(dog);
  const { status, summary, notes } = briefing;
  const planButton = (
    <IconButton
      icon="clipboard-text-outline"
      variant="plain"
      label="Open the training plan"
      onPress={() => router.push(routes.dogTraining(dog.id))}
    />
  );
  return (
    <Screen
      title={TITLE}
      headerAction={planButton}
      footer={dog.trainerId !== null && <AddNotesButton dog={dog} />}
    >
      <View>
        <Heading variant="display">{dog.name}</Heading>
        {status === "ready" && dog.joinedOn !== null && <PeriodLine briefing={briefing} />}
      </View>
      <UnbookedNoteRows dogId={dog.id} />
      <LoadState status={status} />
      {status === "ready" && summary && (
        <>
          <FlaggedNotes notes={notes.flagged} summary={summary} />
          <NotesSection title="Quick entries" notes={notes.quickEntries} />
          <PracticeSection briefing={briefing} summary={summary} />
          <OpenQuestionsSection summary={summary} />
          <SkillsSection dogId={dog.id} />
          <NotesSection title="Notes on tasks" notes={notes.logNotes} />
        </>
      )}
    </Screen>
  );
}

export function BriefingScreen(): ReactElement {
  return (
    <DogRoute title={TITLE} access="coach">
      {(dog) => <DogBriefing dog={dog} />}
    </DogRoute>
  );
}
