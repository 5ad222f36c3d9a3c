import { createLog } from "@/domain/day/createLog";
import { planTasks } from "@/domain/day/planTasks";
import { createDogProfile } from "@/domain/records/dog";
import { elementSchema } from "@/domain/records/element";
import { EMPTY_SCHEDULE, routineItemSchema } from "@/domain/records/plan";
import { logSchema } from "@/domain/records/task";
import { buildElement, buildPlan, buildRoutineItem } from "../../dev/seed/records";

export const DOG_ACCESS = {
  householdId: "home",
  ownerId: "owner",
  memberIds: ["owner", "helper"],
  trainerId: "trainer",
  archived: false,
};
export const DOG = { ...createDogProfile("Biscuit"), ...DOG_ACCESS };
export const HOUSEHOLD = { ownerId: "owner", memberIds: ["owner", "helper"], trainerIds: ["trainer"] };

/** Everyone has Pro except the family, so that no refusal in the table is due to the tier. */
export const BASE_DOCUMENTS = {
  "accounts/stranger": { role: "family", planTier: "pro" },
  "accounts/helper": { role: "family", planTier: "free" },
  "accounts/owner": { role: "family", planTier: "free" },
  "accounts/trainer": { role: "trainer", planTier: "pro" },
  "accounts/otherTrainer": { role: "trainer", planTier: "pro" },
  "households/home": HOUSEHOLD,
  "dogs/biscuit": DOG,
};

export const PROFILE = {
  displayName: "Sam",
  email: "sam@treatpouch.test",
  timezone: "Europe/London",
  clockFormat: "device",
  reminderKinds: ["medication"],
  mutedNoticeKinds: [],
  assistantConsentAt: null,
  noticesReadAt: 0,
};
export const ELEMENT = elementSchema.parse(buildElement());
export const PROGRAM = { title: "Puppy basics", assignments: [], milestones: [], updatedAt: 1 };
export const PROPOSAL_REVIEW = {
  importId: "import1",
  proposalId: "proposal1",
  decision: "accepted",
  editedContent: null,
};
export const SESSION_NOTES = { text: "Settled quickly.", updatedAt: 1 };
export const DRAFT_EDIT = {
  assessments: [],
  assignmentChanges: [],
  recap: "Good work.",
  requestId: "request1",
  updatedAt: 1,
};
export const AVAILABILITY = { windows: [{ weekday: 1, start: "18:00", end: "19:00" }], isManual: false };
export const ROUTINE_ITEM = routineItemSchema.parse(buildRoutineItem());
export const SCHEDULE = EMPTY_SCHEDULE;

export function buildLogFields(authorId: string) {
  const [task] = planTasks(buildPlan({ routineItems: [buildRoutineItem()] }), "2027-03-01");
  return logSchema.parse(
    createLog(task, {}, { logId: "log1", author: { authorId, authorName: "Name" }, nowMs: 1, seenLogs: [] }),
  );
}

export function buildQuickEntryFields(authorId: string) {
  return {
    authorId,
    authorName: "Name",
    kind: "note",
    date: "2027-03-01",
    note: "Calm day.",
    isFlagged: false,
    createdAt: 1,
  };
}

export function buildMessageFields(authorId: string) {
  return { authorId, authorName: "Name", threadId: "settle", text: "Should we stop?", createdAt: 1 };
}
