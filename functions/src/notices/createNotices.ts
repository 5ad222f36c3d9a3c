import { collections } from "@/domain/collections";
import type { Notice } from "@/domain/records/user";
import { findRecord, runTransaction, setRecord, updateRecord } from "../core/database";
import { hashText } from "../core/tokens";

export type NoticeEvent = Omit<Notice, "id" | "createdAt"> & {
  /** Identifies the event, such as `message:${messageId}`. A recipient gets one notice per key. */
  eventKey: string;
  recipientIds: string[];
};

/** Adds a notice to each recipient's in-app list. The `sendPush` trigger delivers it from there. */
export async function createNotices(
  { eventKey, recipientIds, ...content }: NoticeEvent,
  nowMs: number,
): Promise<void> {
  const noticeId = hashText(eventKey);
  await Promise.all(
    recipientIds.map((userId) =>
      runTransaction(async (transaction) => {
        const [account, existingNotice] = await Promise.all([
          findRecord(collections.accounts, userId, transaction),
          findRecord(collections.notices(userId), noticeId, transaction),
        ]);
        if (!account || existingNotice) return;
        // Strictly increasing, so that a new notice's `createdAt` always exceeds the reader's `noticesReadAt`.
        const createdAt = Math.max(nowMs, account.latestNoticeAt + 1);
        setRecord(transaction, collections.notices(userId), { ...content, id: noticeId, createdAt });
        updateRecord(transaction, collections.accounts, userId, { latestNoticeAt: createdAt });
      }),
    ),
  );
}
