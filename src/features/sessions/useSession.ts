import { useDocument } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import { combineStatuses, type LoadStatus } from "@/domain/loadStatus";
import { idSchema } from "@/domain/records/fields";
import type { Draft, TrainingSession } from "@/domain/records/session";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useTodaysSessions } from "./useSessionsBetween";

type SessionResult = {
  session: TrainingSession | null;
  draft: Draft | null;
  status: LoadStatus;
  isValidId: boolean;
};

/** A session with its draft. Today's sessions are available offline even if they were never opened. */
export function useSession(sessionId: string): SessionResult {
  const { userId } = useCurrentUser();
  const documentId = idSchema.safeParse(sessionId).data ?? null;
  const session = useDocument(collections.sessions(userId), documentId, { keepOffline: true });
  const draft = useDocument(collections.drafts(userId), documentId, { keepOffline: true });
  const { data: todaysSessions } = useTodaysSessions();
  return {
    session: session.data ?? todaysSessions.find(({ id }) => id === sessionId) ?? null,
    draft: draft.data,
    status: combineStatuses(session, draft),
    isValidId: documentId !== null,
  };
}
