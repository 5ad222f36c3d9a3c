import { useEffect, useState } from "react";
import { useDocument } from "@/data/useQuery";
import { saveRecord } from "@/data/writes";
import { collections } from "@/domain/collections";
import { isMessageUnread } from "@/domain/questions/messages";
import type { Message } from "@/domain/records/thread";
import { useCurrentUser } from "../account/CurrentUserContext";
import { showErrorToast } from "../forms/useAction";
import { useIsScreenVisible } from "../shell/useIsScreenVisible";

/**
 * Advances the user's read mark over `messages` (newest first) while the screen is visible. Returns the
 * mark's `readAt` from when the thread was opened, or null until it has loaded.
 */
export function useMarkThreadRead(threadKey: string, messages: Message[]): number | null {
  const { userId } = useCurrentUser();
  const isScreenVisible = useIsScreenVisible();
  const readMark = useDocument(collections.readMarks(userId), threadKey, { keepOffline: true });
  const readAt = readMark.status === "ready" ? (readMark.data?.readAt ?? 0) : null;
  const [initialReadAt, setInitialReadAt] = useState(readAt);
  if (initialReadAt === null && readAt !== null) setInitialReadAt(readAt);
  const newestUnreadAt = messages.find(
    (message) => readAt !== null && isMessageUnread(message, userId, readAt),
  )?.createdAt;

  useEffect(() => {
    if (!isScreenVisible || newestUnreadAt === undefined) return;
    saveRecord(
      collections.readMarks(userId),
      { id: threadKey, readAt: newestUnreadAt },
      "Marking messages as read",
    ).catch(showErrorToast);
  }, [isScreenVisible, newestUnreadAt, threadKey, userId]);

  return initialReadAt;
}
