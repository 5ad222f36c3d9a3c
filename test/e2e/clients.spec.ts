import { routes } from "@/domain/routes";
import { seedClientFamily, seedDog, seedHousehold } from "../../dev/seed/dogs";
import { seedInvitedClient } from "../../dev/seed/invites";
import { seedElement } from "../../dev/seed/plans";
import { createTestEmail, seedTrainer } from "../../dev/seed/users";
import { listMailTo } from "../../dev/standIns/mail/mail";
import { expect, getButton, getField, getVisibleText, test } from "./fixtures";

test("a trainer adds a client with two dogs and emails the invite", async ({ openApp }) => {
  const email = createTestEmail();
  const page = await openApp(await seedTrainer(), routes.clients);
  await getButton(page, "Add a client").click();
  await getField(page, "Family name").fill("Okafor");
  await getField(page, "Email").fill(email);
  await getField(page, "Dog's name").fill("Juno");
  await getButton(page, "Add client").click();
  await expect(getButton(page, "Assign a plan to Juno")).toBeVisible();
  await getButton(page, "Add a dog").click();
  await getField(page, "Dog's name").fill("Mochi");
  await getButton(page, "Add dog").click();

  await getButton(page, "Invite the family").click();
  await getButton(page, "Send email").click();

  await expect
    .poll(() => listMailTo(email))
    .toMatchObject([{ subject: "Dana Whitfield invites you to follow the plan for Juno and Mochi" }]);
});

test("the client page leads to assigning a plan and back to the invite", async ({ openApp }) => {
  const { trainer, household } = await seedInvitedClient();
  await seedElement(trainer.id);
  const page = await openApp(trainer, routes.client(household.id));

  await getButton(page, "Assign a plan to Biscuit").click();
  await page.getByRole("checkbox", { name: "Settle on mat" }).click();
  await getButton(page, "Continue with 1").click();
  await getButton(page, "Add to the plan").click();

  await expect(getButton(page, "Share invite")).toBeVisible();
  await expect(getButton(page, /^Biscuit Settle on mat/)).toBeVisible();
});

test("resending a client invite stops the earlier link", async ({ openApp }) => {
  const { trainer, household, invite } = await seedInvitedClient();
  const page = await openApp(trainer, routes.client(household.id));
  await getButton(page, "Share invite").click();

  await getButton(page, "Resend with a new link").click();
  await getButton(page, "Make a new link").click();
  await expect(getVisibleText(page, "/invite/")).not.toContainText(invite.token);

  const familyPage = await openApp(null, routes.invite(invite.token));
  await expect(getVisibleText(familyPage, "replaced by a newer one")).toBeVisible();
});

test("the client list finds a family by its dog's name, typed without accents", async ({ openApp }) => {
  const { trainer } = await seedInvitedClient();
  await seedDog(await seedHousehold({ trainer, name: "Tanaka" }), { trainer, name: "Chloé" });
  const page = await openApp(trainer, routes.clients);
  await expect(getVisibleText(page, "Biscuit · Invited")).toBeVisible();

  await getField(page, "Search families and dogs").fill("chloe ");

  await expect(getVisibleText(page, "Rivera")).toHaveCount(0);
  await expect(getVisibleText(page, "Chloé · Not invited yet")).toBeVisible();
});

test("a trainer removes a client who never joined", async ({ openApp }) => {
  const { trainer } = await seedInvitedClient();
  const page = await openApp(trainer, routes.clients);
  await getButton(page, /^Rivera/).click();

  await getButton(page, "Remove this client").click();
  await getButton(page, "Remove client").click();

  await expect(getVisibleText(page, "Add a family and their dog")).toBeVisible();
});

test("when a trainer ends the link, the family's Household tab loses the trainer", async ({ openApp }) => {
  const { trainer, owner, household } = await seedClientFamily();
  const ownerPage = await openApp(owner, routes.household);
  await expect(getVisibleText(ownerPage, "Trains Biscuit")).toBeVisible();
  const trainerPage = await openApp(trainer, routes.client(household.id));

  await getButton(trainerPage, "End the training link").click();
  await getButton(trainerPage, "End link").click();

  await expect(getVisibleText(trainerPage, "Add a family and their dog")).toBeVisible();
  await expect(getVisibleText(ownerPage, "Working with a trainer?")).toBeVisible();
});
