import { useDocuments } from "@/data/useQuery";
import { useNowMs, useToday } from "@/device/clock";
import { listNamedElementIds, type DraftContext } from "@/domain/coaching/resolveDraft";
import { collections } from "@/domain/collections";
import { combineStatuses, type LoadStatus } from "@/domain/loadStatus";
import type { SkillLevel, Summary } from "@/domain/records/progress";
import type { DraftContent } from "@/domain/records/session";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useSkillProgress } from "../progress/useSkillProgress";
import { useAssignments } from "../training/useAssignments";

export type ReviewContext = DraftContext & {
  skillLevels: SkillLevel[];
  status: LoadStatus;
  /** The named elements that are absent from `elements` only because they have not loaded. */
  loadingElementIds: string[];
};

/** Reads the dog's current plan and levels, and only those elements that `content` names. */
export function useDraftContext(summary: Summary, content: DraftContent): ReviewContext {
  const { userId } = useCurrentUser();
  const assignments = useAssignments(summary.id);
  const progress = useSkillProgress(summary.id);
  const elementIds = listNamedElementIds(content);
  const elements = useDocuments(
    elementIds.map((id) => ({ collection: collections.elements(userId), id })),
    { keepOffline: true },
  );
  return {
    authorId: userId,
    today: useToday(summary.timezone),
    nowMs: useNowMs(),
    elements: elements.flatMap(({ data }) => data ?? []),
    assignments: assignments.data,
    skillLevels: progress.skills,
    status: combineStatuses(assignments, progress),
    loadingElementIds: elementIds.filter((_, index) => elements[index]?.status !== "ready"),
  };
}
