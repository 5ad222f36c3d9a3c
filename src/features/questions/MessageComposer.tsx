import type { ReactElement } from "react";
import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import { createId } from "@/data/ids";
import { useLocalValue } from "@/data/useLocalValue";
import { saveRecord } from "@/data/writes";
import { collections } from "@/domain/collections";
import { createMessage, getThreadKey } from "@/domain/questions/messages";
import type { Dog } from "@/domain/records/dog";
import { noteSchema } from "@/domain/records/fields";
import type { Assignment } from "@/domain/records/plan";
import type { Message } from "@/domain/records/thread";
import { getFirstName } from "@/domain/text";
import { sizes } from "@/theme/dimensions";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useAction } from "../forms/useAction";
import { openPaywall } from "../paywall/paywallRequest";

function getPrompt(dog: Dog, userId: string): string {
  if (dog.trainerId === userId) return "Write to the family";
  if (dog.trainerName === null) return "Write to the household";
  return `Ask ${getFirstName(dog.trainerName)} a question`;
}

type MessageComposerProps = {
  dog: Dog;
  assignment: Pick<Assignment, "id" | "title">;
  seenMessages: Message[];
};

export function MessageComposer({ dog, assignment, seenMessages }: MessageComposerProps): ReactElement {
  const { userId, account, author } = useCurrentUser();
  // Stored on the device, so that a half-written message survives leaving the screen.
  const [draft = "", setDraft] = useLocalValue<string>(`messageDraft:${getThreadKey(dog.id, assignment.id)}`);
  const { data: text = "", error: validationError } = noteSchema.safeParse(draft);
  const prompt = getPrompt(dog, userId);

  const sending = useAction(async () => {
    const canWrite = dog.memberIds.includes(userId) || account.planTier === "pro";
    if (!canWrite && !(await openPaywall("Replying to clients needs Treatpouch Pro."))) return;
    const context = { messageId: createId(), author, nowMs: Date.now(), seenMessages };
    await saveRecord(
      collections.messages(dog.id),
      createMessage(assignment.id, text, context),
      `Your message about ${assignment.title}`,
    );
    setDraft(undefined);
  });

  return (
    <TextField
      label={prompt}
      isLabelHidden
      placeholder={prompt}
      multiline
      style={{ minHeight: sizes.target }}
      value={draft}
      onChange={setDraft}
      error={validationError?.issues[0]?.message ?? sending.error ?? undefined}
      control={
        <IconButton icon="send" label="Send" variant="plain" isDisabled={text === ""} onPress={sending.run} />
      }
    />
  );
}
