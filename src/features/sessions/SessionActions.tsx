import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Section";
import { callServer } from "@/data/callServer";
import { cancelSessionCallable, moveSessionCallable } from "@/domain/callables/sessions";
import { getLocalDate, getLocalTime, MINUTE_MS } from "@/domain/dates";
import { LIMITS } from "@/domain/limits";
import type { TrainingSession } from "@/domain/records/session";
import { useCurrentUser } from "../account/CurrentUserContext";
import { ConfirmSheet } from "../forms/ConfirmSheet";
import { FormSheet } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";
import { useVoiceNote } from "../voiceNotes/useVoiceNote";
import { convertToSessionTimes, sessionFormSchema } from "./sessionForm";
import { SessionTimeFields } from "./SessionTimeFields";

type SheetProps = { session: TrainingSession; onClose: () => void };

function MoveSheet({ session, onClose }: SheetProps): ReactElement {
  const { timezone } = useCurrentUser().profile;
  const form = useAppForm({
    schema: sessionFormSchema,
    defaultValues: {
      dogId: session.dogId,
      date: getLocalDate(session.start, timezone),
      time: getLocalTime(session.start, timezone),
      // A change made in Google Calendar can give a session any length.
      durationMin: Math.min(Math.ceil((session.end - session.start) / MINUTE_MS), LIMITS.durationMin),
    },
    async onSubmit(values) {
      await callServer(moveSessionCallable, {
        sessionId: session.id,
        ...convertToSessionTimes(values, timezone),
      });
      onClose();
    },
  });
  return (
    <FormSheet title="Move the session" form={form} submitLabel="Save new time" onClose={onClose}>
      <SessionTimeFields form={form} sessionId={session.id} />
    </FormSheet>
  );
}

function CancelSheet({ session, onClose }: SheetProps): ReactElement {
  const voiceNote = useVoiceNote(session.id);

  async function cancelSession(): Promise<void> {
    await callServer(cancelSessionCallable, { sessionId: session.id });
    await voiceNote.erase();
  }

  return (
    <ConfirmSheet
      title="Cancel this session?"
      message="If the family is expecting it, we tell them in the app. Any draft or voice note is discarded, and typed notes stay."
      confirmLabel="Yes, cancel it"
      cancelLabel="Keep it"
      isDestructive
      onConfirm={cancelSession}
      onClose={onClose}
    />
  );
}

export function SessionActions({
  session,
  canMove,
}: {
  session: TrainingSession;
  canMove: boolean;
}): ReactElement {
  const [openSheet, setOpenSheet] = useState<"move" | "cancel" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Section>
      {canMove && (
        <Button
          label="Move session"
          icon="calendar-edit"
          variant="secondary"
          onPress={() => setOpenSheet("move")}
        />
      )}
      <Button label="Cancel session" variant="danger" onPress={() => setOpenSheet("cancel")} />
      {openSheet === "move" && <MoveSheet session={session} onClose={closeSheet} />}
      {openSheet === "cancel" && <CancelSheet session={session} onClose={closeSheet} />}
    </Section>
  );
}
