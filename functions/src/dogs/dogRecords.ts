import { collections } from "@/domain/collections";
import { getLocalDate, getNextMidnightMs } from "@/domain/dates";
import { FUTURE_BIRTH_DATE_MESSAGE } from "@/domain/dogProfile/profileForm";
import { AppError } from "@/domain/errors";
import { hasFamilyJoined } from "@/domain/households/household";
import { summarizeHistory } from "@/domain/progress/streak";
import type { Dog, DogAccess, DogProfile } from "@/domain/records/dog";
import type { Household } from "@/domain/records/household";
import { setRecord, updateRecord, type Writer } from "../core/database";

export type NewDog = {
  dogId: string;
  profile: DogProfile;
  household: Household;
  /** The trainer who adds a client's dog; null when the owner adds their own. */
  trainer: { id: string; displayName: string } | null;
};

/** Writes a dog together with its summary. */
export function writeNewDog(
  writer: Writer,
  { dogId, profile, household, trainer }: NewDog,
  nowMs: number,
): Dog {
  const today = getLocalDate(nowMs, household.timezone);
  if (profile.birthDate && profile.birthDate > today)
    throw new AppError("invalidInput", FUTURE_BIRTH_DATE_MESSAGE);
  const access: DogAccess = {
    householdId: household.id,
    householdName: household.name,
    ownerId: household.ownerId,
    memberIds: household.memberIds,
    trainerId: trainer?.id ?? null,
    trainerName: trainer?.displayName ?? null,
    timezone: household.timezone,
    joinedOn: hasFamilyJoined(household) ? today : null,
    archived: false,
  };
  const dog: Dog = {
    ...profile,
    ...access,
    id: dogId,
    origin: trainer ? "client" : "own",
    isSelfTrained: false,
    createdAt: nowMs,
  };
  setRecord(writer, collections.dogs, dog);
  setRecord(writer, collections.summaries, {
    ...access,
    ...summarizeHistory({}, access.joinedOn, today),
    id: dogId,
    dogName: profile.name,
    badgeCodes: [],
    nextMilestoneTitle: null,
    flags: [],
    unansweredThreadIds: [],
    lastMessageAtByThreadId: {},
    upcomingSessions: [],
    mergedDogIds: [],
    generatedThrough: today,
    nextSweepAt: getNextMidnightMs(nowMs, household.timezone),
  });
  return dog;
}

/** The only way to change access fields: the dog and its summary change in the same commit. */
export function updateDogAccess(writer: Writer, dogId: string, changes: Partial<DogAccess>): void {
  updateRecord(writer, collections.dogs, dogId, changes);
  updateRecord(
    writer,
    collections.summaries,
    dogId,
    changes.archived ? { ...changes, nextSweepAt: null } : changes,
  );
}
