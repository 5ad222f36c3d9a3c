import { randomUUID } from "node:crypto";
import { beforeAll, describe, expect, test, vi } from "vitest";
import {
  completeSignUpCallable,
  deleteAccountCallable,
  sendAuthLinkCallable,
  sendFeedbackCallable,
} from "@/domain/callables/accounts";
import { setCalendarLinkCallable } from "@/domain/callables/calendarFeed";
import { leaveHouseholdCallable } from "@/domain/callables/households";
import { acceptInviteCallable, createInviteCallable } from "@/domain/callables/invites";
import { bookSessionCallable } from "@/domain/callables/sessions";
import { collections } from "@/domain/collections";
import { DAY_MS, MINUTE_MS } from "@/domain/dates";
import { queryMemberDogs, queryMemberHouseholds } from "@/domain/queries/dogs";
import { accountDeletions } from "@/domain/records/accountRecords";
import { getLoopbackUrl, PORTS, PROJECT_ID } from "../../dev/ports";
import { runScheduledFunction } from "../../dev/runner/emulators";
import { seedFamily } from "../../dev/seed/dogs";
import { seedInvitedClient } from "../../dev/seed/invites";
import { seedUser, type SeededUser } from "../../dev/seed/users";
import { findAuthUser } from "../../functions/src/accounts/authUsers";
import { deleteAccount, recordAccountDeletion } from "../../functions/src/accounts/deletion/deleteAccount";
import { findRecord, getRecord, listRecords } from "../../functions/src/core/database";
import { seedActiveClient } from "../support/activeClient";
import { callAs, fetchTokens, runHandlerAs } from "../support/server";

// `expect.poll` cannot be used in a hook.
const POLL_OPTIONS = { timeout: 60_000, interval: 100 };

const DOCUMENTS_URL = `${getLoopbackUrl(PORTS.test.firestore)}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

/** A query without a collection id returns every document, whatever collections exist. */
async function listDocumentsContaining(texts: string[]) {
  const response = await fetch(`${DOCUMENTS_URL}:runQuery`, {
    method: "POST",
    headers: { authorization: "Bearer owner" },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  const documents = (await response.json()).map(({ document }) => JSON.stringify(document));
  return documents.filter((document) => texts.some((text) => document.includes(text)));
}

function listDocumentsNaming(user: SeededUser) {
  return listDocumentsContaining([user.id, user.displayName, user.email]);
}

/** Adds the records that only callables and triggers write. */
async function seedClientWithServerRecords() {
  const client = await seedActiveClient();
  const { trainer, owner, helper, household, dog } = client;
  for (const user of [trainer, owner, helper]) {
    await callAs(user, sendFeedbackCallable, { feedbackId: randomUUID(), text: "Hello" });
    await callAs(user, setCalendarLinkCallable, { isEnabled: true });
    await callAs(null, sendAuthLinkCallable, { mode: "signIn", email: user.email, intent: {} });
  }
  await seedInvitedClient({ trainer });
  await callAs(owner, acceptInviteCallable, { token: (await seedInvitedClient({ trainer })).invite.token });
  await callAs(owner, createInviteCallable, { householdId: household.id, inviteId: randomUUID() });
  const start = Date.now() + DAY_MS;
  await callAs(trainer, bookSessionCallable, {
    sessionId: randomUUID(),
    dogId: dog.id,
    start,
    end: start + 60 * MINUTE_MS,
  });
  await vi.waitFor(async () => {
    const notices = await listRecords({ collection: collections.notices(trainer.id) });
    expect(notices.map(({ kind }) => kind)).toEqual(expect.arrayContaining(["flag", "message"]));
  }, POLL_OPTIONS);
  return client;
}

async function deleteAndWait(user: SeededUser) {
  await callAs(user, deleteAccountCallable, {});
  await vi.waitUntil(async () => !(await findRecord(accountDeletions, user.id)), POLL_OPTIONS);
}

/** Registers a hook that deletes the account of `role`. The returned object is filled in by that hook. */
function setUpDeletedAccount(role: "trainer" | "owner" | "helper") {
  const client = {} as Awaited<ReturnType<typeof seedActiveClient>>;
  beforeAll(async () => {
    Object.assign(client, await seedClientWithServerRecords());
    expect(await listDocumentsNaming(client[role])).not.toEqual([]);
    await deleteAndWait(client[role]);
  });
  return client;
}

describe("after a trainer deletes their account", () => {
  const client = setUpDeletedAccount("trainer");

  test("no document has their id, name or email", async () => {
    expect(await listDocumentsNaming(client.trainer)).toEqual([]);
  });

  test("their family gets a notice", async () => {
    const notices = await listRecords({ collection: collections.notices(client.owner.id) });
    expect(notices.map(({ title }) => title)).toContain("Your trainer has left Treatpouch");
  });

  test("their family keeps the dog, the plan and the recap", async () => {
    const { dog, assignment } = client;
    expect(await getRecord(collections.dogs, dog.id)).toMatchObject({ archived: false, trainerId: null });
    expect(await getRecord(collections.assignments(dog.id), assignment.id)).toMatchObject({
      active: true,
      steps: assignment.steps,
    });
    expect(await getRecord(collections.recaps(dog.id), "session1")).toMatchObject({
      text: "Recap for the owner",
    });
  });
});

describe("after an owner deletes their account", () => {
  const client = setUpDeletedAccount("owner");

  test("no document has their id, name or email", async () => {
    expect(await listDocumentsNaming(client.owner)).toEqual([]);
  });

  test("their helper has no household and no dog", async () => {
    expect(await listRecords(queryMemberHouseholds(client.helper.id))).toEqual([]);
    expect(await listRecords(queryMemberDogs(client.helper.id))).toEqual([]);
  });

  test("nothing is left beneath their dog", async () => {
    expect(await listDocumentsContaining([`dogs/${client.dog.id}`])).toEqual([]);
  });
});

describe("after a helper deletes their account", () => {
  const client = setUpDeletedAccount("helper");

  test("no document has their id, name or email", async () => {
    expect(await listDocumentsNaming(client.helper)).toEqual([]);
  });

  test("their log stays without their name or note", async () => {
    const logs = await listRecords({ collection: collections.logs(client.dog.id) });
    expect(logs.filter((log) => log.task.kind === "meal")).toMatchObject([
      { status: "done", authorName: "Someone", note: "" },
    ]);
  });
});

test("a helper's records are anonymized in a household that they left earlier", async () => {
  const { helper, household } = await seedClientWithServerRecords();
  await callAs(helper, leaveHouseholdCallable, { householdId: household.id });

  await deleteAndWait(helper);

  expect(await listDocumentsNaming(helper)).toEqual([]);
});

test("the scheduled job finishes a deletion whose request was interrupted", async () => {
  const { owner } = await seedFamily();
  await recordAccountDeletion(owner.id, Date.now());

  await runScheduledFunction("resumeAccountDeletions");

  await expect.poll(() => findRecord(accountDeletions, owner.id)).toBeNull();
  expect(await listDocumentsContaining([owner.id, owner.email])).toEqual([]);
  expect(await findAuthUser({ uid: owner.id })).toBeNull();
});

test("a sign-in older than ten minutes deletes nothing", async () => {
  const user = await seedUser();

  const deletion = runHandlerAs(user, deleteAccount, {}, { nowMs: Date.now() + 11 * MINUTE_MS });

  await expect(deletion).rejects.toMatchObject({ code: "recentSignInRequired" });
  expect(await findRecord(accountDeletions, user.id)).toBeNull();
});

test("a leftover ID token cannot read the dog once the call has returned", async () => {
  const { helper, dog } = await seedFamily();
  const { idToken } = await fetchTokens(helper);
  const readDog = () =>
    fetch(`${DOCUMENTS_URL}/dogs/${dog.id}`, { headers: { authorization: `Bearer ${idToken}` } });
  expect((await readDog()).status).toBe(200);

  await callAs({ idToken }, deleteAccountCallable, {});

  expect((await readDog()).status).toBe(403);
});

test("a leftover ID token cannot create the account again", async () => {
  const user = await seedUser();
  const tokens = await fetchTokens(user);
  await deleteAndWait(user);

  const signUp = callAs(tokens, completeSignUpCallable, {
    role: "family",
    displayName: "Sam",
    timezone: "UTC",
  });

  await expect(signUp).rejects.toMatchObject({ code: "unauthenticated" });
});
