import { doc, getDoc, setDoc, updateDoc } from "firebase/firestore";
import { afterAll, describe, expect, test } from "vitest";
import * as documents from "./documents";
import { createRulesEnvironment, isAllowed, type Actor } from "./environment";

const { clients, seedDocuments, cleanUp } = await createRulesEnvironment("demo-rules-conditions");
afterAll(cleanUp);

function canRead(actor: Actor, path: string) {
  return isAllowed(getDoc(doc(clients[actor], path)));
}

function canSet(actor: Actor, path: string, fields: object) {
  return isAllowed(setDoc(doc(clients[actor], path), fields));
}

const LOG_PATH = "dogs/biscuit/logs/id1";
const ROUTINE_PATH = "dogs/biscuit/routineItems/id1";
const MESSAGE_PATH = "dogs/biscuit/messages/id1";

const AUTHORED_RECORDS = [
  { path: LOG_PATH, buildFields: documents.buildLogFields },
  { path: "dogs/biscuit/quickEntries/id1", buildFields: documents.buildQuickEntryFields },
  { path: MESSAGE_PATH, buildFields: documents.buildMessageFields },
];

describe.each(AUTHORED_RECORDS)("$path", ({ path, buildFields }) => {
  test("an identical resend passes", async () => {
    await seedDocuments({ [path]: buildFields("helper") });
    expect(await canSet("helper", path, buildFields("helper"))).toBe(true);
  });

  test("nobody writes under another author's id", async () => {
    await seedDocuments({ [path]: null });
    expect(await canSet("owner", path, buildFields("helper"))).toBe(false);
  });

  test("the owner cannot replace a helper's record", async () => {
    await seedDocuments({ [path]: buildFields("helper") });
    expect(await canSet("owner", path, buildFields("owner"))).toBe(false);
  });
});

const OWNER_RECORDS: { path: string; fields: object; isExisting?: boolean }[] = [
  { path: "users/owner", fields: documents.PROFILE, isExisting: true },
  { path: "dogs/biscuit", fields: documents.DOG, isExisting: true },
  { path: "users/owner/readMarks/id1", fields: { readAt: 1 } },
  { path: "users/owner/elements/id1", fields: documents.ELEMENT },
  { path: "users/owner/programs/id1", fields: documents.PROGRAM },
  { path: "users/owner/proposalReviews/id1", fields: documents.PROPOSAL_REVIEW },
  { path: "users/owner/sessionNotes/id1", fields: documents.SESSION_NOTES },
  { path: "users/owner/draftEdits/id1", fields: documents.DRAFT_EDIT },
  { path: "availability/home", fields: documents.AVAILABILITY },
  { path: ROUTINE_PATH, fields: documents.ROUTINE_ITEM },
  { path: "dogs/biscuit/schedules/current", fields: documents.SCHEDULE },
  ...AUTHORED_RECORDS.map(({ path, buildFields }) => ({ path, fields: buildFields("owner") })),
];

describe.each(OWNER_RECORDS)("the fields of $path", ({ path, fields, isExisting }) => {
  /** Lists the fields that the rules let the owner set to `invalidValue`. */
  async function listFieldsAccepting(invalidValue: unknown) {
    await seedDocuments({ [path]: isExisting ? fields : null });
    const acceptingFields = [];
    for (const name of Object.keys(fields)) {
      if (await canSet("owner", path, { ...fields, [name]: invalidValue })) acceptingFields.push(name);
    }
    return acceptingFields;
  }

  test("valid fields pass", async () => {
    await seedDocuments({ [path]: isExisting ? fields : null });
    expect(await canSet("owner", path, fields)).toBe(true);
  });

  test("an unknown field is refused", async () => {
    await seedDocuments({ [path]: isExisting ? fields : null });
    expect(await canSet("owner", path, { ...fields, planTier: "pro" })).toBe(false);
  });

  test("no field accepts a value of the wrong type", async () => {
    expect(await listFieldsAccepting(new Date())).toEqual([]);
  });

  test("no field accepts 20,001 characters", async () => {
    expect(await listFieldsAccepting("x".repeat(20_001))).toEqual([]);
  });

  test("no field accepts a list of 400 items", async () => {
    expect(await listFieldsAccepting(Array(400).fill("meal"))).toEqual([]);
  });
});

// The server copies these ids into tasks and summaries, whose schemas would reject them.
test.each([{ path: ROUTINE_PATH, buildFields: () => documents.ROUTINE_ITEM }, ...AUTHORED_RECORDS])(
  "an invalid document id beside $path is refused",
  async ({ path, buildFields }) => {
    const invalidPath = `${path} copy`;
    await seedDocuments({ [invalidPath]: null });
    expect(await canSet("owner", invalidPath, buildFields("owner"))).toBe(false);
  },
);

describe("values at the edge of what the app's schemas accept", () => {
  test.each([
    ["200 accented characters", { title: "é".repeat(200) }, true],
    ["100 emoji", { title: "🐶".repeat(100) }, true],
    ["a title with a newline", { title: "Pill,\nwith food" }, true],
    ["a leap day", { startDate: "2028-02-29" }, true],
    ["the months 08 and 09", { startDate: "2027-08-09", endDate: "2027-09-08" }, true],
    ["201 characters", { title: "x".repeat(201) }, false],
    ["a blank title", { title: " \u00a0" }, false],
    ["a day that does not exist", { startDate: "2027-02-30" }, false],
    ["an end before the start", { endDate: "2026-12-31" }, false],
    ["an exercise, which only the server assigns", { kind: "exercise" }, false],
  ])("%s", async (_, change, expected) => {
    await seedDocuments();
    expect(await canSet("owner", ROUTINE_PATH, { ...documents.ROUTINE_ITEM, ...change })).toBe(expected);
  });
});

describe("a client who has not joined", () => {
  const paperDog = { "dogs/biscuit": { ...documents.DOG, ownerId: "trainer", memberIds: [] } };

  test("their trainer writes the routine with Pro", async () => {
    await seedDocuments(paperDog);
    expect(await canSet("trainer", ROUTINE_PATH, documents.ROUTINE_ITEM)).toBe(true);
  });

  test("their trainer cannot write the routine without Pro", async () => {
    await seedDocuments({ ...paperDog, "accounts/trainer": { planTier: "free" } });
    expect(await canSet("trainer", ROUTINE_PATH, documents.ROUTINE_ITEM)).toBe(false);
  });
});

describe("after Pro lapses", () => {
  const lapsedAccount = { "accounts/trainer": { planTier: "free" }, [MESSAGE_PATH]: null };

  test("the trainer still reads logs", async () => {
    await seedDocuments(lapsedAccount);
    expect(await canRead("trainer", LOG_PATH)).toBe(true);
  });

  test("the trainer cannot reply", async () => {
    await seedDocuments(lapsedAccount);
    expect(await canSet("trainer", MESSAGE_PATH, documents.buildMessageFields("trainer"))).toBe(false);
  });
});

describe("lost access", () => {
  test.each([
    ["a removed helper", "helper", { memberIds: ["owner"] }],
    ["a trainer whose link ended", "trainer", { trainerId: null }],
    ["a helper of a deleted dog", "helper", { archived: true }],
  ] as const)("%s cannot read logs", async (_, actor, change) => {
    await seedDocuments({ "dogs/biscuit": { ...documents.DOG, ...change } });
    expect(await canRead(actor, LOG_PATH)).toBe(false);
  });

  test("a deleted account's token cannot read its methodology", async () => {
    await seedDocuments({ "accounts/trainer": null });
    expect(await canRead("trainer", "users/trainer/elements/id1")).toBe(false);
  });
});

test("an owner cannot change who has access to the dog", async () => {
  await seedDocuments();
  expect(
    await isAllowed(updateDoc(doc(clients.owner, "dogs/biscuit"), { memberIds: ["owner", "stranger"] })),
  ).toBe(false);
});

test("a dog's new trainer cannot read the previous trainer's recap", async () => {
  await seedDocuments({ "dogs/biscuit/recaps/id1": { trainerId: "otherTrainer" } });
  expect(await canRead("trainer", "dogs/biscuit/recaps/id1")).toBe(false);
});

test.each(["ready", "confirmed"])(
  "the owner cannot read a %s draft, its transcript or its notes",
  async (state) => {
    const privateDocuments = {
      "accounts/trainer/drafts/session1": { dogId: "biscuit", state, transcript: "Private." },
      "users/trainer/sessionNotes/session1": documents.SESSION_NOTES,
      "users/trainer/draftEdits/session1": documents.DRAFT_EDIT,
    };
    await seedDocuments(privateDocuments);
    expect(await Promise.all(Object.keys(privateDocuments).map((path) => canRead("owner", path)))).toEqual([
      false,
      false,
      false,
    ]);
  },
);
