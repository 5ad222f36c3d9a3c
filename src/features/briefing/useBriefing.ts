import { useMemo } from "react";
import { useDocument, useDocuments, useQuery, type QueryResult } from "@/data/useQuery";
import { useToday } from "@/device/clock";
import { getBriefingStart } from "@/domain/coaching/briefingPeriod";
import { groupHomeNotes, type HomeNotes } from "@/domain/coaching/homeNotes";
import { suggestStep, type StepSuggestion } from "@/domain/coaching/stepSuggestions";
import { collections } from "@/domain/collections";
import { addDays, getEpochMs, type LocalDate } from "@/domain/dates";
import { foldDay, type FoldedTask } from "@/domain/day/foldLogs";
import { combineStatuses, type LoadStatus } from "@/domain/loadStatus";
import { queryActiveAssignments, queryLogs, queryQuickEntries } from "@/domain/queries/day";
import { queryExerciseTasks, queryRecentSessions } from "@/domain/queries/sessions";
import type { Dog } from "@/domain/records/dog";
import type { Summary } from "@/domain/records/progress";
import type { TrainingSession } from "@/domain/records/session";
import { listRunningAssignments } from "@/domain/training/assignments";
import { sortByTitle } from "@/domain/sorting";

export type Briefing = {
  status: LoadStatus;
  summary: Summary | null;
  startDate: LocalDate;
  today: LocalDate;
  exerciseTasks: FoldedTask[];
  notes: HomeNotes;
  suggestions: StepSuggestion[];
};

/** The dog's latest sessions up to the end of today, newest first. A self-trained dog has none. */
export function useRecentSessions(dog: Dog): QueryResult<TrainingSession[]> {
  const endMs = getEpochMs(addDays(useToday(dog.timezone), 1), "00:00", dog.timezone);
  const query = dog.trainerId === null ? null : queryRecentSessions(dog.trainerId, dog.id, endMs);
  return useQuery(query);
}

export function useBriefing(dog: Dog): Briefing {
  const today = useToday(dog.timezone);
  const summary = useDocument(collections.summaries, dog.id);
  const assignments = useQuery(queryActiveAssignments(dog.id));
  const sessions = useRecentSessions(dog);
  const startDate = getBriefingStart(sessions.data, dog, today);
  const isPeriodKnown = sessions.status === "ready";
  const tasks = useQuery(isPeriodKnown ? queryExerciseTasks(dog.id, startDate, today) : null);
  const logs = useQuery(isPeriodKnown ? queryLogs(dog.id, startDate, today) : null);
  const entries = useQuery(isPeriodKnown ? queryQuickEntries(dog.id, startDate, today) : null);
  const status = combineStatuses(summary, assignments, sessions, tasks, logs, entries);

  // A flag that was never marked as seen is shown even when it is older than the period.
  const periodIds = new Set([...logs.data, ...entries.data].map(({ id }) => id));
  const unseenFlags = (status === "ready" && summary.data?.flags) || [];
  const olderFlagIds = unseenFlags.map(({ id }) => id).filter((id) => !periodIds.has(id));
  const olderLogs = useDocuments(olderFlagIds.map((id) => ({ collection: collections.logs(dog.id), id })));
  const olderEntries = useDocuments(
    olderFlagIds.map((id) => ({ collection: collections.quickEntries(dog.id), id })),
  );

  const exerciseTasks = useMemo(
    () =>
      foldDay(
        tasks.data,
        logs.data.filter((log) => log.task.kind === "exercise"),
      ),
    [tasks.data, logs.data],
  );
  const effectiveLogs = exerciseTasks.flatMap((task) => task.effectiveLog ?? []);
  return {
    status,
    summary: summary.data,
    startDate,
    today,
    exerciseTasks,
    notes: groupHomeNotes(
      [...logs.data, ...olderLogs.flatMap(({ data }) => data ?? [])],
      [...entries.data, ...olderEntries.flatMap(({ data }) => data ?? [])],
    ),
    suggestions: sortByTitle(listRunningAssignments(assignments.data, today)).flatMap(
      (assignment) => suggestStep(assignment, effectiveLogs) ?? [],
    ),
  };
}
