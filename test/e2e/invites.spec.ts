import { routes } from "@/domain/routes";
import { seedFamily } from "../../dev/seed/dogs";
import { seedInvite, seedInvitedClient } from "../../dev/seed/invites";
import { seedAssignment, seedRoutineItem } from "../../dev/seed/plans";
import { buildElement } from "../../dev/seed/records";
import { seedUser } from "../../dev/seed/users";
import { signUpAs } from "./authSteps";
import { expect, getButton, getField, getVisibleText, setOnline, test } from "./fixtures";

async function seedInviteWithPlan() {
  const client = await seedInvitedClient();
  await seedAssignment(client.dog, buildElement());
  return { ...client, invitePath: routes.invite(client.invite.token) };
}

test("check 8: a family that signs up from a trainer's invite lands on Today with the plan and no paywall", async ({
  openApp,
}) => {
  const { invitePath } = await seedInviteWithPlan();
  const page = await openApp(null, invitePath);
  await expect(
    getVisibleText(page, "Dana Whitfield invites you to follow the plan for Biscuit"),
  ).toBeVisible();
  await expect(getVisibleText(page, "What Dana will see")).toBeVisible();

  await getButton(page, "Create account").click();
  await signUpAs(page, "Sam Rivera");

  await expect(getButton(page, "Log Settle on mat")).toBeVisible();
  await expect(page).toHaveURL(routes.today);
  // The start route would reopen an invite that was still held.
  await page.goto(routes.start);
  await expect(getButton(page, "Log Settle on mat")).toBeVisible();
});

test("check 9: an invite that was used once says so when opened again, signed in or out", async ({
  openApp,
}) => {
  const { invitePath } = await seedInviteWithPlan();
  const ownerPage = await openApp(await seedUser(), invitePath);
  await getButton(ownerPage, "Accept invite").click();
  await expect(getButton(ownerPage, "Log Settle on mat")).toBeVisible();

  await ownerPage.goto(invitePath);
  const signedOutPage = await openApp(null, invitePath);

  for (const page of [ownerPage, signedOutPage])
    await expect(
      getVisibleText(page, "This invite was already used. Ask your trainer to resend it."),
    ).toBeVisible();
});

test("an existing account that signs in with a held invite is asked, and can decline", async ({
  openApp,
}) => {
  const user = await seedUser();
  const { invitePath } = await seedInviteWithPlan();
  const page = await openApp(null, invitePath);
  await getButton(page, "Sign in").click();
  await getField(page, "Email").fill(user.email);
  await getField(page, "Password").fill(user.password);
  await getButton(page, "Sign in").click();
  await expect(getButton(page, "Accept invite")).toBeVisible();

  await getButton(page, "Not now").click();

  await expect(getButton(page, "Add your dog")).toBeVisible();
});

test("an expired helper invite says to ask the owner", async ({ openApp }) => {
  const { household } = await seedFamily();
  const invite = await seedInvite(household, { ageDays: 15 });
  const page = await openApp(null, routes.invite(invite.token));
  await expect(
    getVisibleText(page, "This invite has expired. Ask the dog's owner to resend it."),
  ).toBeVisible();
});

test("a link pasted with the message around it brings the plan", async ({ openApp }) => {
  const { invitePath } = await seedInviteWithPlan();
  const page = await openApp(await seedUser());
  await getButton(page, "I have an invite link").click();

  await getField(page, "Invite link").fill(
    `Hi Sam! Here it is: https://app.treatpouch.test${invitePath}. See you`,
  );
  await getButton(page, "Continue").click();
  await getButton(page, "Accept invite").click();

  await expect(getButton(page, "Log Settle on mat")).toBeVisible();
  await expect(page.getByRole("tablist", { includeHidden: true })).toHaveCount(1);
});

test("accepting an invite offline says so", async ({ openApp }) => {
  const { invitePath } = await seedInviteWithPlan();
  const page = await openApp(await seedUser(), invitePath);
  await expect(getButton(page, "Accept invite")).toBeVisible();

  await setOnline(page, false);
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await getButton(page, "Accept invite").click();

  await expect(getVisibleText(page, "You're offline. Connect and try again.")).toBeVisible();
});

test("an owner merges the arriving dog into their own and sees the medication that differs", async ({
  openApp,
}) => {
  const { owner, dog } = await seedFamily();
  const client = await seedInviteWithPlan();
  await seedRoutineItem(dog, { kind: "medication", title: "Fluoxetine", dose: "20 mg" });
  await seedRoutineItem(client.dog, { kind: "medication", title: "Fluoxetine", dose: "10 mg" });
  const page = await openApp(owner, client.invitePath);

  await expect(page.getByRole("radio", { name: "Yes, this is my Biscuit" })).toBeChecked();
  await getButton(page, "Accept invite").click();
  await expect(getVisibleText(page, "10 mg")).toBeVisible();
  await getButton(page, "Go to Today").click();

  await expect(getButton(page, "Log Settle on mat")).toBeVisible();
  await expect(getVisibleText(page, "20 mg")).toBeVisible();
  await expect(getVisibleText(page, "10 mg")).toHaveCount(0);
});
