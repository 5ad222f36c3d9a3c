import type { Filter } from "@/domain/query";
import * as documents from "./documents";
import type { Actor } from "./environment";

export const OPERATIONS = ["get", "list", "create", "update", "delete"] as const;
export type Operation = (typeof OPERATIONS)[number];

export type AccessRow = {
  documentPath: string;
  /** A valid document. A function builds it with the acting user as its author. */
  fields: object | ((actor: Actor) => object);
  /** A valid change to the document. */
  change: object;
  /** Filters to try for "list", besides none. */
  listFilters?: Filter[][];
  /** An operation that is absent is allowed to nobody. */
  allowed: Partial<Record<Operation, Actor[]>>;
};

const MEMBERS: Actor[] = ["helper", "owner"];
const DOG_READERS: Actor[] = [...MEMBERS, "trainer"];
const SERVER_FIELDS = { fields: { value: 1 }, change: { value: 2 } };

function allowReads(actors: Actor[]) {
  return { get: actors, list: actors };
}

function describeTrainerRecord(collectionId: string, fields: object, change: object): AccessRow {
  const allowed = Object.fromEntries(OPERATIONS.map((operation) => [operation, ["trainer"]]));
  return { documentPath: `users/trainer/${collectionId}/id1`, fields, change, allowed };
}

function describeServerRecord(collectionPath: string, readers: Actor[]): AccessRow {
  return { documentPath: `${collectionPath}/id1`, ...SERVER_FIELDS, allowed: allowReads(readers) };
}

/** The document is named after and refers to the trainer, who still gets no access. */
function describeSecretRecord(collectionId: string): AccessRow {
  return {
    documentPath: `${collectionId}/trainer`,
    fields: { userId: "trainer" },
    change: { value: 2 },
    listFilters: [[["userId", "==", "trainer"]]],
    allowed: {},
  };
}

const MEMBER_FILTERS = MEMBERS.map((member): Filter[] => [["memberIds", "array-contains", member]]);
const DOG_FILTERS = [...MEMBER_FILTERS, [["trainerId", "==", "trainer"]] as Filter[]].map(
  (filters): Filter[] => [...filters, ["archived", "==", false]],
);

export const ACCESS_TABLE: AccessRow[] = [
  {
    documentPath: "users/owner",
    fields: documents.PROFILE,
    change: { displayName: "Samuel" },
    allowed: { get: ["owner"], update: ["owner"] },
  },
  describeTrainerRecord("readMarks", { readAt: 1 }, { readAt: 2 }),
  describeTrainerRecord("elements", documents.ELEMENT, { title: "Down" }),
  describeTrainerRecord("programs", documents.PROGRAM, { title: "Teen basics" }),
  describeTrainerRecord("proposalReviews", documents.PROPOSAL_REVIEW, { decision: "rejected" }),
  describeTrainerRecord("sessionNotes", documents.SESSION_NOTES, { text: "Barked once." }),
  describeTrainerRecord("draftEdits", documents.DRAFT_EDIT, { recap: "Great work." }),

  {
    documentPath: "accounts/owner",
    fields: documents.BASE_DOCUMENTS["accounts/owner"],
    change: { planTier: "pro", role: "trainer" },
    allowed: { get: ["owner"] },
  },
  describeServerRecord("accounts/owner/notices", ["owner"]),
  ...["imports", "imports/import1/proposals", "sessions", "drafts"].map((path) =>
    describeServerRecord(`accounts/trainer/${path}`, ["trainer"]),
  ),

  {
    documentPath: "households/home",
    fields: documents.HOUSEHOLD,
    change: { memberIds: ["owner", "helper", "stranger"] },
    listFilters: [...MEMBER_FILTERS, [["trainerIds", "array-contains", "trainer"]]],
    allowed: allowReads(DOG_READERS),
  },
  {
    documentPath: "availability/home",
    fields: documents.AVAILABILITY,
    change: { isManual: true },
    allowed: { get: MEMBERS, create: ["owner"], update: ["owner"] },
  },
  {
    documentPath: "dogs/biscuit",
    fields: documents.DOG,
    change: { name: "Waffle" },
    listFilters: DOG_FILTERS,
    allowed: { ...allowReads(DOG_READERS), update: ["owner"] },
  },
  {
    documentPath: "summaries/biscuit",
    fields: documents.DOG_ACCESS,
    change: { bestStreak: 30 },
    listFilters: DOG_FILTERS,
    allowed: allowReads(DOG_READERS),
  },
  {
    documentPath: "dogs/biscuit/routineItems/id1",
    fields: documents.ROUTINE_ITEM,
    change: { title: "Brunch" },
    allowed: { ...allowReads(DOG_READERS), create: ["owner"], update: ["owner"], delete: ["owner"] },
  },
  {
    documentPath: "dogs/biscuit/schedules/current",
    fields: documents.SCHEDULE,
    change: { restDates: ["2027-03-10"] },
    allowed: { ...allowReads(DOG_READERS), create: ["owner"], update: ["owner"] },
  },
  {
    documentPath: "dogs/biscuit/logs/id1",
    fields: documents.buildLogFields,
    change: { status: "skipped" },
    allowed: { ...allowReads(DOG_READERS), create: MEMBERS },
  },
  {
    documentPath: "dogs/biscuit/quickEntries/id1",
    fields: documents.buildQuickEntryFields,
    change: { note: "Busy day." },
    allowed: { ...allowReads(DOG_READERS), create: MEMBERS },
  },
  {
    documentPath: "dogs/biscuit/messages/id1",
    fields: documents.buildMessageFields,
    change: { text: "Never mind." },
    allowed: { ...allowReads(DOG_READERS), create: DOG_READERS },
  },
  ...["assignments", "tasks", "threads", "skillLevels", "milestones", "badges"].map((collectionId) =>
    describeServerRecord(`dogs/biscuit/${collectionId}`, DOG_READERS),
  ),
  {
    documentPath: "dogs/biscuit/recaps/id1",
    fields: { trainerId: "trainer" },
    change: { text: "Edited." },
    listFilters: [[["trainerId", "==", "trainer"]]],
    allowed: allowReads(["owner", "trainer"]),
  },
  describeServerRecord("dogs/biscuit/yearHistories", []),

  ...["feedStates", "seenFlags"].map((collectionId) =>
    describeServerRecord(`dogs/biscuit/${collectionId}`, []),
  ),
  ...["googleCalendars", "googleEventLinks"].map((collectionId) =>
    describeServerRecord(`accounts/trainer/${collectionId}`, []),
  ),
  ...[
    "invites",
    "feedTokens",
    "googleGrants",
    "googleAuthRequests",
    "draftJobs",
    "feedback",
    "accountDeletions",
    "rateLimits",
  ].map(describeSecretRecord),
];
