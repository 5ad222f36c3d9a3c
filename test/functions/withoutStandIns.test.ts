import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { collections } from "@/domain/collections";
import { MINUTE_MS } from "@/domain/dates";
import { queryUserFeedback } from "@/domain/queries/accounts";
import { createEmulatorServices } from "../../dev/functions/services";
import { seedClientFamily } from "../../dev/seed/dogs";
import { seedInvitedClient } from "../../dev/seed/invites";
import { seedTrainer, seedUser, type SeededUser } from "../../dev/seed/users";
import { getRecord, listRecords } from "../../functions/src/core/database";
import { allHandlers } from "../../functions/src/createFunctions";
import { runHandlerAs } from "../support/server";

/** Runs a callable with no assistant, Mail, push gateway or Google client, as the production entry has it. */
function callWithoutStandIns(user: SeededUser | null, name: string, input: object) {
  const handler = allHandlers.find(({ callable }) => callable.name === name);
  return runHandlerAs(user, handler, input, { services: createEmulatorServices() });
}

async function seedSessionInProgress() {
  const client = await seedClientFamily();
  const draft = { sessionId: randomUUID(), requestId: randomUUID() };
  const start = Date.now() - MINUTE_MS;
  await callWithoutStandIns(client.trainer, "bookSession", {
    ...draft,
    dogId: client.dog.id,
    start,
    end: start + 60 * MINUTE_MS,
  });
  return { ...client, draft };
}

test("the server reports no optional service", async () => {
  expect(await callWithoutStandIns(null, "getCapabilities", {})).toEqual({
    hasAssistant: false,
    hasMail: false,
    hasGoogleCalendar: false,
  });
});

test("drafting with the assistant points to writing by hand", async () => {
  const { trainer, draft } = await seedSessionInProgress();

  await expect(
    callWithoutStandIns(trainer, "draftSession", { ...draft, notes: "Good sits", audio: null }),
  ).rejects.toThrow(/by hand/);
});

test("a session written up by hand reaches the family as a recap and an in-app notice", async () => {
  const { trainer, owner, dog, draft } = await seedSessionInProgress();
  const content = { assessments: [], assignmentChanges: [], recap: "Good sits" };

  await callWithoutStandIns(trainer, "startManualDraft", draft);
  await callWithoutStandIns(trainer, "confirmDraft", { ...draft, content });

  expect(await getRecord(collections.recaps(dog.id), draft.sessionId)).toMatchObject({ text: "Good sits" });
  expect(await listRecords({ collection: collections.notices(owner.id) })).toContainEqual(
    expect.objectContaining({ kind: "recap" }),
  );
});

test("a handout is split by its own headings at no credit", async () => {
  const trainer = await seedTrainer();
  const handout =
    "Settle on mat\n\n1. Put the mat down.\n2. Treat a down.\n\nHand touch\n\n1. Offer a palm.\n2. Treat a touch.\n";

  const { importId } = await callWithoutStandIns(trainer, "parseImport", {
    fileName: "handout.txt",
    contentBase64: Buffer.from(handout).toString("base64"),
    usesAssistant: true,
  });

  expect(await listRecords({ collection: collections.proposals(trainer.id, importId) })).toMatchObject([
    { title: "Settle on mat" },
    { title: "Hand touch" },
  ]);
  expect(await getRecord(collections.accounts, trainer.id)).toMatchObject({ assistantCreditsUsed: 0 });
});

test("an invite can be shared as a link but not emailed", async () => {
  const { trainer, household, invite } = await seedInvitedClient();
  const reference = { householdId: household.id, inviteId: invite.id };

  expect(await callWithoutStandIns(trainer, "getInviteLink", reference)).toMatchObject({
    url: expect.stringContaining(invite.token),
  });
  await expect(
    callWithoutStandIns(trainer, "emailInvite", { ...reference, email: trainer.email }),
  ).rejects.toThrow(/Share the link/);
});

test("sign-in links are left for Firebase to send", async () => {
  const input = { mode: "signIn", email: "sam@treatpouch.test", intent: {} };

  expect(await callWithoutStandIns(null, "sendAuthLink", input)).toEqual({ isSent: false });
});

test("feedback is stored", async () => {
  const user = await seedUser();

  await callWithoutStandIns(user, "sendFeedback", { feedbackId: randomUUID(), text: "Hello" });

  expect(await listRecords(queryUserFeedback(user.id))).toMatchObject([{ text: "Hello" }]);
});
