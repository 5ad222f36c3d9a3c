import { randomUUID } from "node:crypto";
import { DEFAULT_SESSION_DURATION_MIN } from "@/domain/coaching/sessionTimes";
import { collections } from "@/domain/collections";
import { getEpochMs, MINUTE_MS, type LocalTime } from "@/domain/dates";
import { getCoachId, type Dog } from "@/domain/records/dog";
import type { MethodElement } from "@/domain/records/element";
import type { Draft, TrainingSession } from "@/domain/records/session";
import type { QuickEntry } from "@/domain/records/task";
import { commitWrites, getRecord, updateRecord } from "../../functions/src/core/database";
import { buildEmptyDraft } from "../../functions/src/drafts/draftRecords";
import { createSession } from "../../functions/src/sessions/createSession";
import { getDogDate, seedClientFamily, type DogOptions, type SeededFamily } from "./dogs";
import { seedAssignment, seedElement, seedRecord } from "./plans";
import type { SeededUser } from "./users";

/** Books an hour at `time`, `dayOffset` days from the dog's today. */
export async function seedSession(dog: Dog, dayOffset: number, time: LocalTime): Promise<TrainingSession> {
  const id = randomUUID();
  const start = getEpochMs(getDogDate(dog, dayOffset), time, dog.timezone);
  const end = start + DEFAULT_SESSION_DURATION_MIN * MINUTE_MS;
  await createSession(getCoachId(dog), dog, { id, start, end }, Date.now());
  return getRecord(collections.sessions(getCoachId(dog)), id);
}

/** Defaults to an empty draft that is ready for review. */
export function seedDraft(
  dog: Dog,
  session: TrainingSession,
  overrides: Partial<Draft> = {},
): Promise<Draft> {
  const draft = buildEmptyDraft(session, null, {
    state: "ready",
    requestId: randomUUID(),
    updatedAt: Date.now(),
  });
  return seedRecord(collections.drafts(getCoachId(dog)), { ...draft, ...overrides });
}

/** Defaults to a reaction that was flagged just now. */
export function seedQuickEntry(
  dog: Dog,
  author: SeededUser,
  overrides: Partial<QuickEntry> = {},
): Promise<QuickEntry> {
  return seedRecord(collections.quickEntries(dog.id), {
    id: randomUUID(),
    authorId: author.id,
    authorName: author.displayName,
    kind: "reaction",
    date: getDogDate(dog),
    note: "Barked at the mail carrier.",
    isFlagged: true,
    createdAt: Date.now(),
    ...overrides,
  });
}

export function seedAssistantConsent(user: SeededUser): Promise<void> {
  return commitWrites((writer) =>
    updateRecord(writer, collections.profiles, user.id, { assistantConsentAt: Date.now() }),
  );
}

export type SeededVisit = SeededFamily & {
  trainer: SeededUser;
  session: TrainingSession;
  skill: MethodElement;
  activity: MethodElement;
};

/** A client family after a session at 09:00 today. "Settle on mat" is assigned, and the skill "Sit" has no level. */
export async function seedVisit(options: DogOptions = {}): Promise<SeededVisit> {
  const family = await seedClientFamily(options);
  const [skill, activity, session] = await Promise.all([
    seedElement(family.trainer.id, { type: "skill", title: "Sit", steps: [] }),
    seedElement(family.trainer.id),
    seedSession(family.dog, 0, "09:00"),
  ]);
  await seedAssignment(family.dog, activity);
  return { ...family, session, skill, activity };
}
