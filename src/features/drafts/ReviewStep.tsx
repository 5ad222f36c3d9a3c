import { useState, type ReactElement } from "react";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { LoadState } from "@/components/ui/LoadState";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { TextField } from "@/components/ui/TextField";
import { combineStatuses } from "@/domain/loadStatus";
import { bodySchema } from "@/domain/records/fields";
import type { Draft } from "@/domain/records/session";
import { ConfirmSheet } from "../forms/ConfirmSheet";
import { useAction } from "../forms/useAction";
import { PrivateNotesSection } from "../sessions/PrivateNotesSection";
import { SessionHeading } from "../sessions/SessionHeading";
import { useVoiceNote } from "../voiceNotes/useVoiceNote";
import { VoiceNotePlayer } from "../voiceNotes/VoiceNotePlayer";
import { AssessmentsSection } from "./AssessmentsSection";
import { LONG_TEXT_STYLE } from "./longTextStyle";
import { PlanChangesSection } from "./PlanChangesSection";
import { useDraftContext } from "./useDraftContext";
import { useDraftReview } from "./useDraftReview";
import type { WriteUp } from "./writeUp";

export function ReviewStep({ writeUp, draft }: { writeUp: WriteUp; draft: Draft }): ReactElement {
  const { sessionId, summary, session } = writeUp;
  const review = useDraftReview(draft);
  const { content, changeContent } = review;
  const context = useDraftContext(summary, content);
  const { durationMs } = useVoiceNote(sessionId);
  const confirmation = useAction(review.confirmDraft);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const status = combineStatuses(review, context);

  const footer = status === "ready" && (
    <>
      <ErrorBanner message={confirmation.error} />
      <Button
        label="Confirm and send"
        icon="check"
        isBusy={confirmation.isRunning}
        onPress={confirmation.run}
      />
    </>
  );
  const discardButton = (
    <IconButton
      icon="trash-can-outline"
      variant="plain"
      label="Discard the draft"
      onPress={() => setIsDiscarding(true)}
    />
  );
  return (
    <Screen title="Review the draft" headerAction={discardButton} footer={footer}>
      <SessionHeading dogName={summary.dogName} session={session} />
      <Banner icon="eye-off-outline" message="The family sees nothing until you confirm." />
      <LoadState status={status} />
      {status === "ready" && (
        <>
          <AssessmentsSection
            assessments={content.assessments}
            context={context}
            onChange={(assessments) => changeContent({ assessments })}
          />
          <PlanChangesSection
            changes={content.assignmentChanges}
            context={context}
            onChange={(assignmentChanges) => changeContent({ assignmentChanges })}
          />
          <Section title="Recap for the family">
            <TextField
              label="Recap"
              isLabelHidden
              placeholder="What went well, and what to focus on until next time"
              multiline
              style={LONG_TEXT_STYLE}
              value={content.recap}
              error={bodySchema.safeParse(content.recap).error?.issues[0]?.message}
              onChange={(recap) => changeContent({ recap })}
            />
          </Section>
          <PrivateNotesSection sessionId={sessionId} transcript={draft.transcript} />
          {durationMs !== undefined && <VoiceNotePlayer sessionId={sessionId} durationMs={durationMs} />}
        </>
      )}
      {isDiscarding && (
        <ConfirmSheet
          title="Discard this draft?"
          message="Your notes stay, so you can add to them and start a new draft."
          confirmLabel="Discard"
          isDestructive
          onConfirm={review.discardDraft}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Screen>
  );
}
