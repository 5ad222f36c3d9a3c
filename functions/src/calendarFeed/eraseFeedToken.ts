import { feedTokensCollection } from "@/domain/records/calendarFeed";
import { commitWrites, deleteRecord } from "../core/database";

/** Stops a user's calendar link at once. */
export function eraseFeedToken(userId: string): Promise<void> {
  return commitWrites((writer) => deleteRecord(writer, feedTokensCollection, userId));
}
