import { z } from "zod";
import { collections, defineCollection } from "@/domain/collections";
import { MINUTE_MS } from "@/domain/dates";
import { noticeSchema } from "@/domain/records/user";
import { commitWrites, findRecord, runTransaction, updateRecord } from "../core/database";
import type { PushGateway } from "../services";

/** Ends the retries of a failing gateway. An older notice is only in the in-app list. */
export const MAX_PUSH_AGE_MS = 60 * MINUTE_MS;
/** APNs and FCM refuse a payload above 4 KB. */
const MAX_PUSH_BODY_LENGTH = 300;

const pushableNoticeSchema = noticeSchema.extend({ isPushClaimed: z.boolean().default(false) });

function truncateBody(body: string): string {
  const characters = Array.from(body);
  return characters.length > MAX_PUSH_BODY_LENGTH
    ? `${characters.slice(0, MAX_PUSH_BODY_LENGTH).join("")}…`
    : body;
}

/**
 * Sends a notice through `gateway` unless its recipient has muted its kind. The notice is claimed before it
 * is sent, so a repeated event sends nothing; a failed send releases the claim for the retry.
 */
export async function pushNotice(
  gateway: PushGateway,
  userId: string,
  noticeId: string,
  nowMs: number,
): Promise<void> {
  const notices = defineCollection(collections.notices(userId).path, pushableNoticeSchema);
  const claimedNotice = await runTransaction(async (transaction) => {
    const [notice, profile] = await Promise.all([
      findRecord(notices, noticeId, transaction),
      findRecord(collections.profiles, userId, transaction),
    ]);
    if (!notice || notice.isPushClaimed || nowMs - notice.createdAt > MAX_PUSH_AGE_MS) return null;
    if (!profile || profile.mutedNoticeKinds.includes(notice.kind)) return null;
    updateRecord(transaction, notices, noticeId, { isPushClaimed: true });
    return notice;
  });
  if (!claimedNotice) return;
  const { title, body, href, dogId } = claimedNotice;
  try {
    await gateway.send({ id: noticeId, userId, title, body: truncateBody(body), href, dogId });
  } catch (error) {
    await commitWrites((writer) => updateRecord(writer, notices, noticeId, { isPushClaimed: false }));
    throw error;
  }
}
