import { collections } from "@/domain/collections";
import type { LocalDate } from "@/domain/dates";
import { listMedicationDifferences } from "@/domain/households/medicationDifferences";
import { mergeMilestones, mergeSkillLevels } from "@/domain/households/mergeProgress";
import { queryAllDogDrafts, queryAllDogSessions } from "@/domain/queries/households";
import type { Dog } from "@/domain/records/dog";
import type { MedicationDifference } from "@/domain/records/invite";
import type { Assignment } from "@/domain/records/plan";
import type { Draft, Recap, TrainingSession } from "@/domain/records/session";
import type { Message } from "@/domain/records/thread";
import { getAssignmentState } from "@/domain/training/assignments";
import { listRecords, setRecord, updateRecord, type Transaction } from "../core/database";
import { readPlan } from "../days/readPlan";
import { updateDogAccess } from "../dogs/dogRecords";
import { EMPTY_TRAINER_FIELDS } from "../households/membership";
import { readSkillProgress, writeSkillProgress, type SkillProgress } from "../training/skillProgress";

/** The trainer's record of a dog and the owner's record of the same dog. */
export type DogPair = { arrivingDog: Dog; ownDog: Dog };

type MergeRecords = DogPair & {
  trainerId: string;
  arrivingProgress: SkillProgress;
  ownProgress: SkillProgress;
  assignments: Assignment[];
  recaps: Recap[];
  messages: Message[];
  sessions: TrainingSession[];
  drafts: Draft[];
  medicationDifferences: MedicationDifference[];
};

/** An ended assignment is returned unchanged, because `startDate` may not be after `endDate`. */
function resetStartDate(assignment: Assignment, today: LocalDate): Assignment {
  return getAssignmentState(assignment, today) === "ended" ? assignment : { ...assignment, startDate: today };
}

/** Starter elements have the same id in every account, and only a running assignment replaces the owner's. */
function selectMergedAssignments(arriving: Assignment[], own: Assignment[], today: LocalDate): Assignment[] {
  const ownIds = new Set(own.map(({ id }) => id));
  return arriving
    .filter((assignment) => !ownIds.has(assignment.id) || getAssignmentState(assignment, today) === "running")
    .map((assignment) => resetStartDate(assignment, today));
}

/** Separate from `writeMerge`, because a transaction has to finish all its reads before its first write. */
export async function readMerge(
  transaction: Transaction,
  { arrivingDog, ownDog }: DogPair,
  trainerId: string,
  today: LocalDate,
): Promise<MergeRecords> {
  const arrivingPlan = await readPlan(arrivingDog.id, today, transaction);
  const ownPlan = await readPlan(ownDog.id, today, transaction);
  const assignments = await listRecords({ collection: collections.assignments(arrivingDog.id) }, transaction);
  const ownAssignments = await listRecords({ collection: collections.assignments(ownDog.id) }, transaction);
  return {
    arrivingDog,
    ownDog,
    trainerId,
    arrivingProgress: await readSkillProgress(arrivingDog.id, transaction),
    ownProgress: await readSkillProgress(ownDog.id, transaction),
    assignments: selectMergedAssignments(assignments, ownAssignments, today),
    recaps: await listRecords({ collection: collections.recaps(arrivingDog.id) }, transaction),
    messages: await listRecords({ collection: collections.messages(arrivingDog.id) }, transaction),
    sessions: await listRecords(queryAllDogSessions(trainerId, arrivingDog.id), transaction),
    drafts: await listRecords(queryAllDogDrafts(trainerId, arrivingDog.id), transaction),
    medicationDifferences: listMedicationDifferences(
      arrivingPlan.routineItems,
      ownPlan.routineItems,
      today,
    ).map((difference) => ({ ...difference, dogId: ownDog.id, dogName: ownDog.name })),
  };
}

/** Puts the training records on the owner's dog, whose profile, routine, medication and history stay. */
export function writeMerge(transaction: Transaction, merge: MergeRecords, nowMs: number): void {
  const { trainerId, arrivingProgress, ownProgress } = merge;
  const { id: dogId, name: dogName } = merge.ownDog;
  const { trainerName, householdName } = merge.arrivingDog;
  updateDogAccess(transaction, dogId, { trainerId, trainerName, householdName });

  for (const assignment of merge.assignments)
    setRecord(transaction, collections.assignments(dogId), assignment);
  for (const recap of merge.recaps) setRecord(transaction, collections.recaps(dogId), recap);
  for (const message of merge.messages) setRecord(transaction, collections.messages(dogId), message);
  for (const { id } of merge.sessions)
    updateRecord(transaction, collections.sessions(trainerId), id, { dogId, dogName });
  for (const { id } of merge.drafts) updateRecord(transaction, collections.drafts(trainerId), id, { dogId });

  const hasSameTrainer = merge.ownDog.trainerId === trainerId;
  if (!hasSameTrainer) updateRecord(transaction, collections.summaries, dogId, EMPTY_TRAINER_FIELDS);
  const keptSessions = hasSameTrainer ? ownProgress.summary.upcomingSessions : [];
  updateRecord(transaction, collections.summaries, dogId, {
    mergedDogIds: [...ownProgress.summary.mergedDogIds, merge.arrivingDog.id],
    upcomingSessions: [...keptSessions, ...arrivingProgress.summary.upcomingSessions].sort(
      (first, second) => first.start - second.start,
    ),
  });

  const skillLevels = mergeSkillLevels(ownProgress.skillLevels, arrivingProgress.skillLevels);
  const milestones = mergeMilestones(ownProgress.milestones, arrivingProgress.milestones);
  for (const skillLevel of skillLevels) setRecord(transaction, collections.skillLevels(dogId), skillLevel);
  for (const milestone of milestones) setRecord(transaction, collections.milestones(dogId), milestone);
  writeSkillProgress(transaction, { summary: ownProgress.summary, skillLevels, milestones }, [], nowMs);
}
