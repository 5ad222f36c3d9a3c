import { router } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { Draft } from "@/domain/records/session";
import { routes } from "@/domain/routes";
import { formatCount, joinDetails } from "@/domain/text";
import { showErrorToast } from "../forms/useAction";
import { PrivateNotesSection } from "../sessions/PrivateNotesSection";
import { SessionHeading } from "../sessions/SessionHeading";
import { useVoiceNote } from "../voiceNotes/useVoiceNote";
import type { WriteUp } from "./writeUp";

export function ConfirmedStep({ writeUp, draft }: { writeUp: WriteUp; draft: Draft }): ReactElement {
  const { sessionId, summary, session } = writeUp;
  const { erase } = useVoiceNote(sessionId);
  // Covers a Confirm whose response was lost, and one that was made on another device.
  useEffect(() => {
    erase().catch(showErrorToast);
  }, [erase]);

  const footer = (
    <>
      <Button label="Done" onPress={() => router.dismissTo(routes.trainerHome)} />
      <Button
        label="Book the next session"
        variant="secondary"
        onPress={() => router.replace(routes.bookSession(summary.id))}
      />
    </>
  );
  return (
    <Screen title="Session recap" footer={footer}>
      <SessionHeading dogName={summary.dogName} session={session} />
      <Banner
        tone="good"
        message={
          summary.joinedOn === null
            ? "Confirmed. The recap will be waiting when the family joins."
            : "Confirmed. The family has the recap and the plan."
        }
      />
      <Section title="Recap">
        <Text variant="detail" color="faint">
          {joinDetails([
            formatCount(draft.assessments.length, "skill level"),
            formatCount(draft.assignmentChanges.length, "plan change"),
          ])}
        </Text>
        <Text selectable>{draft.recap}</Text>
      </Section>
      <PrivateNotesSection sessionId={sessionId} transcript={draft.transcript} />
    </Screen>
  );
}
