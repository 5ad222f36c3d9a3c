import type { Page } from "@playwright/test";
import { routes } from "@/domain/routes";
import { seedClientFamily, seedDog, seedHousehold } from "../../dev/seed/dogs";
import { seedHistory } from "../../dev/seed/history";
import { seedInvite, seedInvitedClient } from "../../dev/seed/invites";
import { seedAssignment, seedRoutineItem } from "../../dev/seed/plans";
import { buildElement } from "../../dev/seed/records";
import { seedTrainer } from "../../dev/seed/users";
import { expect, getButton, getField, getVisibleText, test } from "../e2e/fixtures";
import { inspectScreen, LONG_DOG_NAME, LONG_PERSON_NAME } from "./inspectScreen";

async function inspectWhenShown(page: Page, text: string, name: string) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await inspectScreen(page, `households-${name}`);
}

async function inspectSheet(page: Page, buttonName: string | RegExp, name: string) {
  await getButton(page, buttonName).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await inspectScreen(page, `households-${name}`);
  await getButton(page, "Close").click();
}

test("a trainer's first client", async ({ openApp }) => {
  const page = await openApp(await seedTrainer(), routes.clients);
  await inspectWhenShown(page, "Add a family", "clients-empty");
  await getButton(page, "Add a client").click();
  await inspectWhenShown(page, "Their dog", "client-new");
  await getField(page, "Family name").fill("Okafor");
  await getField(page, "Dog's name").fill("Juno");
  await getButton(page, "Add client").click();
  await inspectWhenShown(page, "No plan yet", "client-not-invited");
  await inspectSheet(page, "Rename", "client-rename");
  await inspectSheet(page, "Remove this client", "client-remove");
  await getButton(page, "Invite the family").click();
  await inspectWhenShown(page, "Or send it by email", "share");
  await inspectSheet(page, "Resend with a new link", "share-resend");
  await inspectSheet(page, "Cancel this invite", "share-cancel");
});

test("a trainer's clients in every state", async ({ openApp }) => {
  const { trainer, owner, household, dog } = await seedClientFamily({ ageDays: 3 });
  for (const trainedDog of [dog, await seedDog(household, { trainer, name: LONG_DOG_NAME })]) {
    await seedAssignment(trainedDog, buildElement());
    await seedHistory(trainedDog, (_, daysAgo) => (daysAgo === 1 ? null : { by: owner }));
  }
  for (const [name, ageDays] of [
    [LONG_PERSON_NAME, 15],
    ["Tanaka", 1],
  ] as const) {
    const client = await seedHousehold({ trainer, name });
    await seedDog(client, { trainer, name: "Mochi" });
    await seedInvite(client, { ageDays });
  }
  const page = await openApp(trainer, routes.clients);
  await inspectWhenShown(page, "Tanaka", "clients");
  await getButton(page, /^Maximiliana/).click();
  await inspectWhenShown(page, "No plan yet", "client-expired");
  await getButton(page, "Back").click();
  await getButton(page, /^Rivera/).click();
  await inspectWhenShown(page, "Settle on mat", "client-joined");
  await inspectSheet(page, "End the training link", "client-end-link");
  await getButton(page, "Add a dog").click();
  await inspectWhenShown(page, "Dog's name", "client-add-dog");
});

test("an invite as its recipient sees it", async ({ openApp }) => {
  const family = await seedClientFamily();
  const client = await seedInvitedClient({ trainer: await seedTrainer({ displayName: LONG_PERSON_NAME }) });
  await seedRoutineItem(family.dog, { kind: "medication", title: "Fluoxetine", dose: "20 mg" });
  await seedRoutineItem(client.dog, {
    kind: "medication",
    title: "Fluoxetine",
    dose: "10 mg",
    times: ["08:00", "20:00"],
  });
  await seedRoutineItem(client.dog, {
    kind: "medication",
    title: "Flea tablet",
    recurrence: { type: "monthly" },
  });

  const signedOutPage = await openApp(null, routes.invite(client.invite.token));
  await inspectWhenShown(signedOutPage, "will see", "invite-client");
  await signedOutPage.goto(routes.invite((await seedInvite(family.household)).token));
  await inspectWhenShown(signedOutPage, "As a helper", "invite-helper");
  await signedOutPage.goto(routes.invite("truncated"));
  await inspectWhenShown(signedOutPage, "couldn't find", "invite-unknown");
  await signedOutPage.goto(routes.pasteInvite);
  await getButton(signedOutPage, "Continue").click();
  await expect(signedOutPage.getByRole("alert")).toHaveText("Paste your invite link.");
  await getField(signedOutPage, "Invite link").fill("https://app.treatpouch.test/inv");
  await inspectWhenShown(signedOutPage, "isn't a whole invite link", "invite-paste");

  const page = await openApp(family.owner, routes.invite(client.invite.token));
  await inspectWhenShown(page, "already in your list", "invite-merge");
  await getButton(page, "Accept invite").click();
  await inspectWhenShown(page, "Check the medication", "invite-medication");
});

test("the Household tab and the calendar link", async ({ openApp }) => {
  const { owner, helper, household } = await seedClientFamily({ breed: "Beagle" });
  await seedInvite(household, { label: LONG_PERSON_NAME, ageDays: 15 });
  await seedInvite(household);
  await seedHousehold({ owner: helper, name: helper.displayName });

  const page = await openApp(owner, routes.household);
  await inspectWhenShown(page, "Trains Biscuit", "tab-owner");
  await inspectSheet(page, "Invite a helper", "tab-invite");
  await inspectSheet(page, "Remove Priya Nair", "tab-remove");
  await inspectSheet(page, /^End the link/, "tab-end-link");
  await inspectSheet(page, /^Time zone/, "tab-time-zone");
  await inspectScreen(page, "households-tab-owner-end");
  await getButton(page, /^Maximiliana/).click();
  await inspectWhenShown(page, "This link has expired", "share-expired");
  await page.goto(routes.calendarLink);
  await inspectWhenShown(page, "refresh slowly", "calendar-off");
  await page.getByRole("switch").click();
  await inspectWhenShown(page, "Your link", "calendar-on");
  await inspectSheet(page, /^Rotate link/, "calendar-rotate");

  const helperPage = await openApp(helper, routes.household);
  await inspectWhenShown(helperPage, "Trains Biscuit", "tab-helper");
  await inspectSheet(helperPage, "Leave this household", "tab-leave");
  await getButton(helperPage, /You're the owner/).click();
  await inspectWhenShown(helperPage, "Working with a trainer?", "tab-no-dog");
});
