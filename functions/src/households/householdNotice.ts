import type { Caller } from "../core/guards";
import type { RequestContext } from "../core/handler";
import { createNotices, type NoticeEvent } from "../notices/createNotices";

type HouseholdEvent = Pick<NoticeEvent, "eventKey" | "title" | "body" | "href"> & { recipientId: string };

/** Tells one person about a change that `actor` made to a household. */
export function createHouseholdNotice(
  { recipientId, ...content }: HouseholdEvent,
  actor: Caller & RequestContext,
): Promise<void> {
  return createNotices(
    { ...content, kind: "household", recipientIds: [recipientId], dogId: null, actorIds: [actor.userId] },
    actor.nowMs,
  );
}
