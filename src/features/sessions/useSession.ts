import { useDocument } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import { combineStatuses, type LoadStatus } from "@/domain/loadStatus";
import { idSchema } from "@/domain/records/fields";
import type { Draft, TrainingSession } from "@/domain/records/session";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useOpenDrafts } from "../drafts/useOpenDrafts";
import { useTodaysSessions } from "./useTodaysSessions";

type SessionResult = {
  session: TrainingSession | null;
  draft: Draft | null;
  status: LoadStatus;
  isValidId: boolean;
};

/** A session with its draft. What Trainer Home has loaded is available at once, and offline. */
export function useSession(sessionId: string): SessionResult {
  const { userId } = useCurrentUser();
  const documentId = idSchema.safeParse(sessionId).data ?? null;
  const session = useDocument(collections.sessions(userId), documentId, { keepOffline: true });
  const draft = useDocument(collections.drafts(userId), documentId, { keepOffline: true });
  const { data: todaysSessions } = useTodaysSessions();
  const { data: openDrafts } = useOpenDrafts();
  return {
    session: session.data ?? todaysSessions.find(({ id }) => id === sessionId) ?? null,
    draft: draft.data ?? openDrafts.find(({ id }) => id === sessionId) ?? null,
    status: combineStatuses(session, draft),
    isValidId: documentId !== null,
  };
}
