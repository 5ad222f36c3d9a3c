import type { ReactElement } from "react";
import { Pill } from "@/components/ui/Pill";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useDocument } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import { useCurrentUser } from "../account/CurrentUserContext";

type PrivateNotesSectionProps = { sessionId: string; transcript: string | null };

/** The trainer's typed notes and transcript, read-only; nothing when there are neither. */
export function PrivateNotesSection({
  sessionId,
  transcript,
}: PrivateNotesSectionProps): ReactElement | null {
  const { userId } = useCurrentUser();
  const text = useDocument(collections.sessionNotes(userId), sessionId, { keepOffline: true }).data?.text;
  if (!text && !transcript) return null;
  return (
    <Section title="Your notes" trailing={<Pill label="Only you" icon="lock-outline" />}>
      {text ? (
        <Text selectable color="soft">
          {text}
        </Text>
      ) : null}
      {transcript ? (
        <>
          <Text variant="label">Transcript</Text>
          <Text selectable color="soft">
            {transcript}
          </Text>
        </>
      ) : null}
    </Section>
  );
}
