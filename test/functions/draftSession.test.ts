import { randomUUID } from "node:crypto";
import { afterEach, expect, test, vi } from "vitest";
import {
  discardDraftCallable,
  draftSessionCallable,
  startManualDraftCallable,
} from "@/domain/callables/drafts";
import { collections } from "@/domain/collections";
import { MINUTE_MS } from "@/domain/dates";
import { createEmulatorServices } from "../../dev/functions/services";
import { runScheduledFunction } from "../../dev/runner/emulators";
import { seedElement, seedRoutineItem } from "../../dev/seed/plans";
import { seedAssistantConsent, seedSession, seedVisit, type SeededVisit } from "../../dev/seed/sessions";
import { seedTrainer } from "../../dev/seed/users";
import { assistantStandIn } from "../../dev/standIns/assistant/assistant";
import { FAULT_MARKERS } from "../../dev/standIns/assistant/faults";
import type { Assistant } from "../../functions/src/assistant/assistant";
import { commitWrites, getRecord, listRecords, updateRecord } from "../../functions/src/core/database";
import { draftSession } from "../../functions/src/drafts/draftSession";
import { callAs, runHandlerAs } from "../support/server";

const EMPTY_CONTENT = { assessments: [], assignmentChanges: [], recap: "Well done." };

afterEach(() => vi.restoreAllMocks());

async function seedConsentedVisit() {
  const visit = await seedVisit();
  await seedAssistantConsent(visit.trainer);
  return visit;
}

function buildInput({ session }: Pick<SeededVisit, "session">, overrides = {}) {
  return {
    sessionId: session.id,
    requestId: randomUUID(),
    notes: "Sit is at level 3.",
    audio: null,
    ...overrides,
  };
}

function runWithAssistant(
  visit: SeededVisit,
  assistant: Partial<Assistant>,
  { input = {}, nowMs = Date.now() } = {},
) {
  const services = { ...createEmulatorServices(), assistant: { ...assistantStandIn, ...assistant } };
  return runHandlerAs(visit.trainer, draftSession, buildInput(visit, input), { services, nowMs });
}

async function readOutcome({ trainer, session }: SeededVisit) {
  const draft = await getRecord(collections.drafts(trainer.id), session.id);
  const account = await getRecord(collections.accounts, trainer.id);
  return { ...draft, creditsUsed: account.assistantCreditsUsed };
}

function setCreditsUsed({ trainer }: SeededVisit, assistantCreditsUsed: number) {
  return commitWrites((writer) =>
    updateRecord(writer, collections.accounts, trainer.id, { assistantCreditsUsed }),
  );
}

test("a draft costs one credit however often its request is repeated", async () => {
  const visit = await seedConsentedVisit();
  const input = buildInput(visit);

  await Promise.all([1, 2].map(() => callAs(visit.trainer, draftSessionCallable, input)));
  await callAs(visit.trainer, draftSessionCallable, input);

  expect(await readOutcome(visit)).toMatchObject({
    state: "ready",
    assessments: [{ skillId: visit.skill.id, level: 3 }],
    creditsUsed: 1,
  });
});

test("a recording is transcribed and drafted for one credit", async () => {
  const visit = await seedConsentedVisit();
  const audio = { base64: btoa("Sit is at level 4."), mimeType: "audio/mp4" };
  const transcribe = async ({ bytes }: { bytes: Uint8Array }) => Buffer.from(bytes).toString();

  await runWithAssistant(visit, { transcribe }, { input: { notes: "", audio } });

  expect(await readOutcome(visit)).toMatchObject({
    transcript: "Sit is at level 4.",
    assessments: [{ level: 4 }],
    creditsUsed: 1,
  });
});

test.each(["failing", "malformed"] as const)("a %s assistant fails the draft at no cost", async (fault) => {
  const visit = await seedConsentedVisit();

  await callAs(visit.trainer, draftSessionCallable, buildInput(visit, { notes: FAULT_MARKERS[fault] }));

  expect(await readOutcome(visit)).toMatchObject({ state: "failed", creditsUsed: 0 });
});

test("a slow assistant fails the draft at the timeout", async () => {
  const visit = await seedConsentedVisit();
  const timeout = new AbortController();
  vi.spyOn(AbortSignal, "timeout").mockReturnValue(timeout.signal);

  await runWithAssistant(visit, { draftSession: () => new Promise(() => timeout.abort()) });

  expect(await readOutcome(visit)).toMatchObject({ state: "failed", creditsUsed: 0 });
});

test("the schedule fails a draft whose function died", async () => {
  const visit = await seedConsentedVisit();
  await new Promise((resolveWhenCalled) => {
    const assistant = { draftSession: () => new Promise(() => resolveWhenCalled(null)) };
    void runWithAssistant(visit, assistant, { nowMs: Date.now() - 3 * MINUTE_MS });
  });

  await runScheduledFunction("failOverdueDrafts");

  expect(await readOutcome(visit)).toMatchObject({ state: "failed", creditsUsed: 0 });
});

test("output that names another trainer's skill fails the draft", async () => {
  const visit = await seedConsentedVisit();
  const foreignSkill = await seedElement((await seedTrainer()).id, { type: "skill" });
  const assessments = [{ skillId: foreignSkill.id, level: 2, comment: "" }];

  await runWithAssistant(visit, { draftSession: async () => ({ ...EMPTY_CONTENT, assessments }) });

  expect(await readOutcome(visit)).toMatchObject({ state: "failed", assessments: [], creditsUsed: 0 });
});

test("output that names a medication fails the draft", async () => {
  const visit = await seedConsentedVisit();
  const medication = await seedRoutineItem(visit.dog, {
    kind: "medication",
    title: "Fluoxetine",
    dose: "20 mg",
  });
  const assignmentChanges = [{ elementId: medication.id, changes: { active: false } }];

  await runWithAssistant(visit, { draftSession: async () => ({ ...EMPTY_CONTENT, assignmentChanges }) });

  expect(await readOutcome(visit)).toMatchObject({ state: "failed", assignmentChanges: [] });
});

test("nothing reaches the assistant without consent", async () => {
  const assistant = { draftSession: vi.fn() };

  await expect(runWithAssistant(await seedVisit(), assistant)).rejects.toMatchObject({ code: "forbidden" });

  expect(assistant.draftSession).not.toHaveBeenCalled();
});

test("of simultaneous drafts, only one gets the last credit", async () => {
  const visit = await seedConsentedVisit();
  const sessions = [
    visit.session,
    await seedSession(visit.dog, -1, "09:00"),
    await seedSession(visit.dog, -2, "09:00"),
  ];
  await setCreditsUsed(visit, 299);

  await Promise.allSettled(sessions.map((session) => runWithAssistant({ ...visit, session }, {})));

  const drafts = await listRecords({ collection: collections.drafts(visit.trainer.id) });
  expect(drafts.filter(({ state }) => state !== "failed")).toMatchObject([{ state: "ready" }]);
  expect(await getRecord(collections.accounts, visit.trainer.id)).toMatchObject({
    assistantCreditsUsed: 300,
  });
});

test("writing by hand works with no credits left", async () => {
  const visit = await seedVisit();
  await setCreditsUsed(visit, 300);

  await callAs(visit.trainer, startManualDraftCallable, buildInput(visit));

  expect(await readOutcome(visit)).toMatchObject({ state: "ready", creditsUsed: 300 });
});

test("a result that arrives after the trainer chose to write by hand is dropped at no cost", async () => {
  const visit = await seedConsentedVisit();

  await runWithAssistant(visit, {
    async draftSession() {
      await callAs(visit.trainer, startManualDraftCallable, buildInput(visit));
      return EMPTY_CONTENT;
    },
  });

  expect(await readOutcome(visit)).toMatchObject({ state: "ready", recap: "", creditsUsed: 0 });
});

test("an oversized recording is refused with the limit", async () => {
  const audio = { base64: "A".repeat(8_000_004), mimeType: "audio/mp4" };

  await expect(runWithAssistant(await seedConsentedVisit(), {}, { input: { audio } })).rejects.toMatchObject({
    userMessage: "A voice note can be up to 10 minutes.",
  });
});

test("a recording of the maximum size is accepted", async () => {
  const visit = await seedConsentedVisit();
  const audio = { base64: "A".repeat(8_000_000), mimeType: "audio/mp4" };

  await callAs(visit.trainer, draftSessionCallable, buildInput(visit, { audio }));

  expect(await readOutcome(visit)).toMatchObject({ state: "ready" });
});

test.each([startManualDraftCallable, draftSessionCallable])(
  "$name after a discarded draft keeps the transcript",
  async (callable) => {
    const visit = await seedConsentedVisit();
    const ids = { sessionId: visit.session.id, requestId: randomUUID() };
    const audio = { base64: btoa("audio"), mimeType: "audio/mp4" };
    await runWithAssistant(visit, { transcribe: async () => "Spoken notes." }, { input: { ...ids, audio } });
    await callAs(visit.trainer, discardDraftCallable, ids);

    await callAs(visit.trainer, callable, buildInput(visit));

    expect(await readOutcome(visit)).toMatchObject({ state: "ready", transcript: "Spoken notes." });
  },
);
