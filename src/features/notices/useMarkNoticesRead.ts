import { useEffect, useState } from "react";
import type { QueryResult } from "@/data/useQuery";
import { updateRecord } from "@/data/writes";
import { collections } from "@/domain/collections";
import type { Notice } from "@/domain/records/user";
import { useCurrentUser } from "../account/CurrentUserContext";
import { showErrorToast } from "../forms/useAction";
import { useIsScreenVisible } from "../shell/useIsScreenVisible";

/**
 * Advances `profile.noticesReadAt` over `notices` (newest first) while the screen is visible. Returns its
 * value from when the screen was opened.
 */
export function useMarkNoticesRead(notices: QueryResult<Notice[]>): number {
  const { userId, profile, account } = useCurrentUser();
  const [initialReadAt] = useState(profile.noticesReadAt);
  const isLive = notices.status === "ready" && notices.staleSince === null;
  // The notice that set `latestNoticeAt` may have been deleted, and the bell's dot has to clear regardless.
  const seenThrough = isLive ? account.latestNoticeAt : (notices.data[0]?.createdAt ?? 0);
  const shouldAdvance = useIsScreenVisible() && seenThrough > profile.noticesReadAt;

  useEffect(() => {
    if (!shouldAdvance) return;
    updateRecord(
      collections.profiles,
      userId,
      { noticesReadAt: seenThrough },
      "Marking notices as read",
    ).catch(showErrorToast);
  }, [shouldAdvance, seenThrough, userId]);

  return initialReadAt;
}
