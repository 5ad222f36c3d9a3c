import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { acceptInviteCallable } from "@/domain/callables/invites";
import { collections } from "@/domain/collections";
import { DAY_MS } from "@/domain/dates";
import { planTasks } from "@/domain/day/planTasks";
import { createEmulatorServices } from "../../dev/functions/services";
import { getDogDate, seedDog, seedFamily } from "../../dev/seed/dogs";
import { seedInvite, seedInvitedClient } from "../../dev/seed/invites";
import { seedAssignment, seedRecord } from "../../dev/seed/plans";
import { buildElement } from "../../dev/seed/records";
import { createTestEmail, seedTrainer, seedUser } from "../../dev/seed/users";
import { listMailTo } from "../../dev/standIns/mail/mail";
import { setPlanTier } from "../../functions/src/accounts/setPlanTier";
import { getRecord } from "../../functions/src/core/database";
import { readPlan } from "../../functions/src/days/readPlan";
import { acceptInvite } from "../../functions/src/invites/acceptInvite";
import { cancelInvite } from "../../functions/src/invites/cancelInvite";
import { createInvite } from "../../functions/src/invites/createInvite";
import { emailInvite, getClientInviteLink } from "../../functions/src/invites/deliverInvite";
import { eraseUserInvites } from "../../functions/src/invites/eraseUserInvites";
import { consumeDailyQuota } from "../../functions/src/invites/inviteLimits";
import { previewInvite } from "../../functions/src/invites/previewInvite";
import { removeHouseholdMember } from "../../functions/src/households/membership";
import { callAs, runHandlerAs } from "../support/server";

function previewSignedOut({ token }, nowMs = Date.now()) {
  return runHandlerAs(null, previewInvite, { token }, { nowMs });
}

function acceptAs(user, { token }, nowMs = Date.now()) {
  return runHandlerAs(user, acceptInvite, { token }, { nowMs });
}

test("a signed-out preview names the inviter and the dogs, and nothing else", async () => {
  const { invite, dog } = await seedInvitedClient();
  expect(await previewSignedOut(invite)).toEqual({
    status: "pending",
    kind: "client",
    inviterName: "Dana Whitfield",
    dogs: [{ id: dog.id, name: "Biscuit", trainerName: "Dana Whitfield" }],
    createdAt: invite.createdAt,
  });
});

test("a truncated token previews as unknown", async () => {
  const { invite } = await seedInvitedClient();
  expect(await previewSignedOut({ token: invite.token.slice(0, 20) })).toEqual({
    status: "unknown",
    kind: null,
  });
});

test("accepting a client invite gives every dog to the new owner, in their time zone", async () => {
  const { invite, household, dog, trainer } = await seedInvitedClient();
  const secondDog = await seedDog(household, { trainer, name: "Juno" });
  const owner = await seedUser({ timezone: "Asia/Tokyo" });

  await acceptAs(owner, invite, Date.parse("2020-03-01T16:00Z"));

  const access = { ownerId: owner.id, memberIds: [owner.id], timezone: "Asia/Tokyo" };
  const dogAccess = { ...access, trainerId: trainer.id, joinedOn: "2020-03-02" };
  expect(await getRecord(collections.households, household.id)).toMatchObject({
    ...access,
    trainerIds: [trainer.id],
    pendingInvites: [],
  });
  for (const { id } of [dog, secondDog]) {
    expect(await getRecord(collections.dogs, id)).toMatchObject(dogAccess);
    expect(await getRecord(collections.summaries, id)).toMatchObject(dogAccess);
  }
});

test("a family whose date is behind the trainer's has the plan on the day they join", async () => {
  const trainer = await seedTrainer({ timezone: "Pacific/Kiritimati" });
  const { invite, dog } = await seedInvitedClient({ trainer });
  await seedAssignment(dog, buildElement());
  const owner = await seedUser({ timezone: "Pacific/Pago_Pago" });

  await acceptAs(owner, invite);

  const today = getDogDate(owner);
  expect(planTasks(await readPlan(dog.id, today), today)).toMatchObject([{ title: "Settle on mat" }]);
});

test.each([
  { role: "family", planTier: "free" },
  { role: "trainer", planTier: "pro" },
] as const)("accepting keeps the role $role and the tier $planTier", async (account) => {
  const { invite } = await seedInvitedClient();
  const user = await seedUser(account);
  await acceptAs(user, invite);
  expect(await getRecord(collections.accounts, user.id)).toMatchObject(account);
});

test("of two people racing for one invite, one wins", async () => {
  const { invite, dog } = await seedInvitedClient();
  const users = await Promise.all([seedUser(), seedUser()]);

  const results = await Promise.allSettled(
    users.map((user) => callAs(user, acceptInviteCallable, { token: invite.token })),
  );

  const winners = users.filter((_, index) => results[index].status === "fulfilled");
  expect(winners).toHaveLength(1);
  expect(results.find((result) => result.status === "rejected").reason.userMessage).toContain("already used");
  expect((await getRecord(collections.dogs, dog.id)).memberIds).toEqual([winners[0].id]);
});

test("a repeat by the same person returns the first response", async () => {
  const { invite } = await seedInvitedClient();
  const owner = await seedUser();
  const firstResponse = await acceptAs(owner, invite);
  expect(await acceptAs(owner, invite)).toEqual(firstResponse);
});

test("a removed helper cannot rejoin with the invite that they used", async () => {
  const { household, dog } = await seedFamily();
  const invite = await seedInvite(household);
  const walker = await seedUser();
  await acceptAs(walker, invite);
  await removeHouseholdMember(household.id, walker.id);

  await acceptAs(walker, invite);

  expect((await getRecord(collections.dogs, dog.id)).memberIds).not.toContain(walker.id);
});

test("an invite expires after exactly 14 days", async () => {
  const { invite } = await seedInvitedClient();
  const expiryMs = invite.createdAt + 14 * DAY_MS;
  expect(await previewSignedOut(invite, expiryMs - 1)).toMatchObject({ status: "pending" });
  await expect(acceptAs(await seedUser(), invite, expiryMs)).rejects.toThrow(
    "This invite has expired. Ask your trainer to resend it.",
  );
});

test("a trainer cannot accept their own invite, which stays usable", async () => {
  const { invite, trainer } = await seedInvitedClient();
  await expect(acceptAs(trainer, invite)).rejects.toThrow("an invite that you made");
  expect(await previewSignedOut(invite)).toMatchObject({ status: "pending" });
});

test("a member cannot use up a helper invite to their own household", async () => {
  const { household, helper } = await seedFamily();
  const invite = await seedInvite(household);
  await expect(acceptAs(helper, invite)).rejects.toThrow("already part of this household");
  expect(await previewSignedOut(invite)).toMatchObject({ status: "pending" });
});

test("a new client invite cancels the earlier one", async () => {
  const { invite, household } = await seedInvitedClient();
  await seedInvite(household);
  expect(await previewSignedOut(invite)).toEqual({ status: "cancelled", kind: "client" });
});

test("resending a helper invite cancels only that one", async () => {
  const { household, owner } = await seedFamily();
  const replacedInvite = await seedInvite(household);
  const otherInvite = await seedInvite(household);

  await runHandlerAs(owner, createInvite, {
    householdId: household.id,
    inviteId: randomUUID(),
    replacedInviteId: replacedInvite.id,
  });

  expect(await previewSignedOut(replacedInvite)).toMatchObject({ status: "cancelled" });
  expect(await previewSignedOut(otherInvite)).toMatchObject({ status: "pending" });
});

test("a cancelled invite cannot be accepted", async () => {
  const { invite, household, trainer } = await seedInvitedClient();
  await runHandlerAs(trainer, cancelInvite, { householdId: household.id, inviteId: invite.id });
  await expect(acceptAs(await seedUser(), invite)).rejects.toThrow("was canceled");
});

test("a repeated createInvite call returns the same link", async () => {
  const { invite, household, trainer } = await seedInvitedClient();
  const link = await runHandlerAs(trainer, createInvite, { householdId: household.id, inviteId: invite.id });
  expect(link).toEqual({ url: expect.stringContaining(`/invite/${invite.token}`) });
});

test("a client invite needs Pro", async () => {
  const { household, trainer } = await seedInvitedClient();
  await setPlanTier(trainer.id, "free");
  await expect(seedInvite(household)).rejects.toMatchObject({ code: "proRequired" });
});

test("a family can accept after the trainer's Pro has lapsed", async () => {
  const { invite, dog, trainer } = await seedInvitedClient();
  await setPlanTier(trainer.id, "free");
  expect(await acceptAs(await seedUser(), invite)).toMatchObject({ dogIds: [dog.id] });
});

test("the link for a printed plan is null once the invite has expired", async () => {
  const { invite, household, trainer } = await seedInvitedClient();
  const getLinkAt = (nowMs) =>
    runHandlerAs(trainer, getClientInviteLink, { householdId: household.id }, { nowMs });
  expect(await getLinkAt(invite.createdAt)).toEqual({ url: expect.stringContaining(invite.token) });
  expect(await getLinkAt(invite.expiresAt)).toBeNull();
});

test("the 101st invite of a day is refused with the limit", async () => {
  const { household, owner } = await seedFamily();
  for (let count = 0; count < 99; count += 1) await consumeDailyQuota("invites", owner.id, Date.now());
  await seedInvite(household);
  await expect(seedInvite(household)).rejects.toThrow("You can send 100 invites a day.");
});

test("the 51st member is refused with the limit", async () => {
  const { household } = await seedFamily();
  const extraMemberIds = Array.from({ length: 47 }, () => randomUUID());
  await seedRecord(collections.households, {
    ...household,
    memberIds: [...household.memberIds, ...extraMemberIds],
  });
  const firstInvite = await seedInvite(household);
  const secondInvite = await seedInvite(household);

  await acceptAs(await seedUser(), firstInvite);

  await expect(acceptAs(await seedUser(), secondInvite)).rejects.toThrow("up to 50 people");
});

test("an emailed invite has a one-line subject and the link on a line of its own", async () => {
  const { invite, household, trainer } = await seedInvitedClient({ name: "Bis\ncuit <3" });
  const email = createTestEmail();

  await runHandlerAs(trainer, emailInvite, {
    householdId: household.id,
    inviteId: invite.id,
    email: `${email.toUpperCase()} `,
  });

  const [message] = await listMailTo(email);
  expect(message.subject).toBe("Dana Whitfield invites you to follow the plan for Bis cuit <3");
  expect(message.text).toMatch(new RegExp(`^http\\S+/invite/${invite.token}$`, "m"));
});

test("emailing an invite without Mail says to share the link", async () => {
  const { invite, household, trainer } = await seedInvitedClient();
  const input = { householdId: household.id, inviteId: invite.id, email: createTestEmail() };
  await expect(
    runHandlerAs(trainer, emailInvite, input, { services: createEmulatorServices() }),
  ).rejects.toThrow("Share the link instead");
});

test("an invite stays used after the person who accepted it is erased", async () => {
  const { invite } = await seedInvitedClient();
  const owner = await seedUser();
  await acceptAs(owner, invite);
  await eraseUserInvites(owner.id);
  expect(await previewSignedOut(invite)).toMatchObject({ status: "used" });
});
