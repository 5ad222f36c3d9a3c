import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { createId } from "@/data/ids";
import { useToday } from "@/device/clock";
import { findSessionForNotes } from "@/domain/coaching/briefingPeriod";
import { formatSessionStart } from "@/domain/coaching/sessionTimes";
import { getLocalDate } from "@/domain/dates";
import type { Dog } from "@/domain/records/dog";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useTodaysSessions } from "../sessions/useTodaysSessions";
import { useUnbookedNotes, type UnbookedNote } from "../sessions/useUnbookedNotes";
import { useClientSummary } from "../trainerHome/useClientSummaries";
import { useRecentSessions } from "./useBriefing";

/** Includes the notes that were started for a dog which has since been merged into this one. */
function useDogUnbookedNotes(dogId: string): UnbookedNote[] {
  const dogIds = [dogId, ...(useClientSummary(dogId).data?.mergedDogIds ?? [])];
  return useUnbookedNotes().unbookedNotes.filter((note) => dogIds.includes(note.dogId));
}

function openNotes(sessionId: string, dogId: string): void {
  router.push(`${routes.sessionNotes(sessionId)}?dogId=${dogId}`);
}

export function AddNotesButton({ dog }: { dog: Dog }): ReactElement {
  const { timezone } = useCurrentUser().profile;
  const today = useToday(timezone);
  const recentSessions = useRecentSessions(dog);
  // Today's sessions are the ones that are known offline.
  const todaysSessions = useTodaysSessions().data.filter(({ dogId }) => dogId === dog.id);
  const todaysNote = useDogUnbookedNotes(dog.id).find(
    (note) => getLocalDate(note.startedAt, timezone) === today,
  );

  function chooseSessionId(): string {
    const session = findSessionForNotes([...recentSessions.data, ...todaysSessions], Date.now());
    return session?.id ?? todaysNote?.sessionId ?? createId();
  }

  return (
    <Button
      label="Add session notes"
      icon="microphone-outline"
      isDisabled={recentSessions.status === "loading" && todaysSessions.length === 0}
      onPress={() => openNotes(chooseSessionId(), dog.id)}
    />
  );
}

export function UnbookedNoteRows({ dogId }: { dogId: string }): ReactElement | null {
  const { timezone } = useCurrentUser().profile;
  const formatter = useFormatter();
  const notes = useDogUnbookedNotes(dogId);
  if (notes.length === 0) return null;
  return (
    <View>
      {notes.map(({ sessionId, startedAt }) => (
        <Row
          key={sessionId}
          icon="note-text-outline"
          title="Unfinished notes"
          subtitle={formatSessionStart(startedAt, timezone, formatter)}
          onPress={() => openNotes(sessionId, dogId)}
        />
      ))}
    </View>
  );
}
