import { collections } from "../collections";
import type { QueryOf } from "../query";
import type { Notice } from "../records/user";

/** Newest first. */
export function queryLatestNotices(userId: string, limit: number): QueryOf<Notice> {
  return { collection: collections.notices(userId), orderBy: ["createdAt", "desc"], limit };
}
