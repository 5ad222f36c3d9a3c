import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { QUICK_ENTRY_KINDS, TASK_KINDS } from "@/components/taskKinds";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { callServer } from "@/data/callServer";
import { markFlagsSeenCallable } from "@/domain/callables/sessions";
import type { HomeNote } from "@/domain/coaching/homeNotes";
import type { Summary } from "@/domain/records/progress";
import { getFirstName, joinDetails } from "@/domain/text";
import { useAction } from "../forms/useAction";

const COLLAPSED_NOTE_COUNT = 3;

function getSubject(note: HomeNote): { label: string; icon: IconName } {
  if ("task" in note) return { label: note.task.title, icon: TASK_KINDS[note.task.kind].icon };
  return QUICK_ENTRY_KINDS[note.kind];
}

function FlagCard({ note, isUnseen }: { note: HomeNote; isUnseen: boolean }): ReactElement {
  const { formatDate } = useFormatter();
  const color = isUnseen ? "caution" : "soft";
  const authorName = getFirstName(note.authorName);
  return (
    <Card tone={isUnseen ? "caution" : "neutral"}>
      <View className="flex-row items-center gap-4">
        <Icon name="flag-outline" size="small" color={color} />
        <Text variant="label" color={color} className="flex-1">
          {joinDetails([
            authorName ? `Flagged by ${authorName}` : "Flagged",
            formatDate(note.date, "medium"),
            isUnseen && "New",
          ])}
        </Text>
      </View>
      <View>
        {note.note !== "" && <Text color={color}>{note.note}</Text>}
        <Text variant="detail" color={color}>
          {getSubject(note).label}
        </Text>
      </View>
    </Card>
  );
}

export function FlaggedNotes({ notes, summary }: { notes: HomeNote[]; summary: Summary }): ReactElement {
  const raisedFlags = summary.trainerId === null ? [] : summary.flags;
  const unseenIds = notes.map(({ id }) => id).filter((id) => raisedFlags.some((flag) => flag.id === id));
  const marking = useAction(() =>
    callServer(markFlagsSeenCallable, { dogId: summary.id, flagIds: unseenIds }),
  );
  return (
    <>
      {notes.map((note) => (
        <FlagCard key={note.id} note={note} isUnseen={unseenIds.includes(note.id)} />
      ))}
      <ErrorBanner message={marking.error} />
      {unseenIds.length > 0 && (
        <Button
          label="Mark as seen"
          icon="check"
          variant="secondary"
          isCompact
          isBusy={marking.isRunning}
          onPress={marking.run}
        />
      )}
    </>
  );
}

export function NotesSection({ title, notes }: { title: string; notes: HomeNote[] }): ReactElement | null {
  const { formatDate } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  if (notes.length === 0) return null;
  const shownNotes = isExpanded ? notes : notes.slice(0, COLLAPSED_NOTE_COUNT);
  return (
    <Section title={title}>
      <View>
        {shownNotes.map((note) => (
          <Row
            key={note.id}
            icon={getSubject(note).icon}
            title={getSubject(note).label}
            subtitle={joinDetails([getFirstName(note.authorName), formatDate(note.date, "medium")])}
          >
            {note.note !== "" && <Text color="soft">{note.note}</Text>}
          </Row>
        ))}
      </View>
      {shownNotes.length < notes.length && (
        <Button
          label={`Show all ${notes.length}`}
          variant="secondary"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
