import { useEffect, useEffectEvent, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { LiveText } from "@/components/ui/LiveText";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { usePalette } from "@/theme/usePalette";
import { useCapabilities } from "../account/useCapabilities";
import { CreditsLeft } from "../assistant/CreditsLeft";
import { SessionHeading } from "../sessions/SessionHeading";
import { useUnbookedNotes } from "../sessions/useUnbookedNotes";
import { useRecorder } from "../voiceNotes/useRecorder";
import { useVoiceNote } from "../voiceNotes/useVoiceNote";
import { VoiceNoteCard } from "../voiceNotes/VoiceNoteCard";
import { LONG_TEXT_STYLE } from "./longTextStyle";
import { useDraftActions } from "./useDraftActions";
import { useSessionNotes } from "./useSessionNotes";
import type { WriteUp } from "./writeUp";

function GeneratingCard(): ReactElement {
  const palette = usePalette();
  return (
    <Card tone="good" className="items-center py-32">
      <ActivityIndicator aria-label="Drafting" size="large" color={palette.action} />
      <LiveText announcesOnMount variant="heading" className="text-center">
        Drafting from your notes
      </LiveText>
      <Text color="soft" className="text-center">
        You can leave this screen. The draft will be waiting on Home.
      </Text>
    </Card>
  );
}

export function NotesStep({ writeUp }: { writeUp: WriteUp }): ReactElement {
  const { sessionId, summary, session, draft } = writeUp;
  const hasAssistant = useCapabilities()?.hasAssistant ?? true;
  const notes = useSessionNotes(sessionId);
  const recorder = useRecorder(sessionId);
  const voiceNote = useVoiceNote(sessionId);
  const { assistantDraft, manualDraft, consentSheet } = useDraftActions(writeUp, notes.value);
  const isGenerating = draft?.state === "generating";
  const hasFailed = draft?.state === "failed";

  const { addUnbookedNote, removeUnbookedNote } = useUnbookedNotes();
  const hasContent = notes.value !== "" || recorder.isActive || voiceNote.durationMs !== undefined;
  const updateUnbookedNotes = useEffectEvent(() => {
    if (hasContent && !session) addUnbookedNote(sessionId, summary.id);
    if (!hasContent && notes.isLoaded) removeUnbookedNote(sessionId);
  });
  useEffect(() => updateUnbookedNotes(), [hasContent, notes.isLoaded]);

  const footer = (
    <>
      <ErrorBanner message={manualDraft.error ?? assistantDraft.error} />
      {hasAssistant && !isGenerating && (
        <Button
          label={hasFailed ? "Try the assistant again" : "Draft with assistant"}
          icon="creation"
          isBusy={assistantDraft.isRunning}
          isDisabled={recorder.isActive}
          onPress={assistantDraft.run}
        />
      )}
      <Button
        label="Write by hand"
        variant={hasAssistant ? "secondary" : "primary"}
        isBusy={manualDraft.isRunning}
        isDisabled={recorder.isActive}
        onPress={manualDraft.run}
      />
    </>
  );
  const editor = (
    <>
      {hasFailed && (
        <Banner
          tone="caution"
          message="The assistant couldn't finish this draft. Your notes are safe, and no credit was used."
        />
      )}
      <VoiceNoteCard sessionId={sessionId} recorder={recorder} />
      <TextField
        label="Notes"
        hint="Saved as you type. Only you can see them."
        multiline
        style={LONG_TEXT_STYLE}
        value={notes.value}
        error={notes.error}
        onChange={notes.setValue}
        onBlur={notes.flush}
      />
      {hasAssistant && <CreditsLeft />}
    </>
  );
  return (
    <Screen title="Session notes" footer={footer}>
      <SessionHeading dogName={summary.dogName} session={session} />
      {isGenerating ? <GeneratingCard /> : editor}
      {consentSheet}
    </Screen>
  );
}
