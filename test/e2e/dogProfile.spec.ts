import { queryOpenEndedRoutineItems } from "@/domain/queries/day";
import { queryOwnedDogs } from "@/domain/queries/dogs";
import { getDogDate, seedDog, seedFamily, seedHousehold } from "../../dev/seed/dogs";
import { seedTrainer, seedUser } from "../../dev/seed/users";
import { listRecords } from "../../functions/src/core/database";
import { expect, getButton, getField, getVisibleText, REFUSED_REQUEST_ERROR, test } from "./fixtures";

test("check 2: a new family adds Biscuit with a meal at 07:30, and Today shows it", async ({ openApp }) => {
  const page = await openApp(await seedUser());

  await getButton(page, "Add your dog").click();
  await getField(page, "Name").fill("Biscuit");
  await page.getByRole("switch", { name: "Breakfast" }).click();
  await getField(page, "Breakfast time").fill("7:30");
  await getButton(page, "Add dog").click();

  await expect(page.getByRole("heading", { name: "Biscuit" })).toBeVisible();
  await expect(page.getByTestId("task-row")).toHaveText([/Breakfast.*07:30/]);
});

test("check 7: a free family's second own dog shows the paywall and is not created", async ({
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(REFUSED_REQUEST_ERROR);
  const { owner } = await seedFamily();
  const page = await openApp(owner);

  await getButton(page, "Biscuit, switch dog").click();
  await getButton(page, "Add a dog").click();
  await getField(page, "Name").fill("Juno");
  await getButton(page, "Add dog").click();

  await expect(getVisibleText(page, "Adding a second dog needs Treatpouch Pro.")).toBeVisible();
  expect(await listRecords(queryOwnedDogs(owner.id))).toMatchObject([{ name: "Biscuit" }]);
});

test("case 18: a helper reads the weight that the owner typed as 12,5", async ({ openApp }) => {
  const { owner, helper, dog } = await seedFamily();
  const page = await openApp(owner, `/dogs/${dog.id}/profile`);

  await getButton(page, "Edit profile").click();
  await getField(page, "Weight in kg (optional)").fill("12,5");
  await getButton(page, "Save").click();

  await expect(getVisibleText(await openApp(helper, `/dogs/${dog.id}/profile`), "12.5 kg")).toBeVisible();
});

test("a birth date in the future gets a message and keeps the form", async ({ openApp }) => {
  const { owner, dog } = await seedFamily();
  const page = await openApp(owner, `/dogs/${dog.id}/edit-profile`);

  await getField(page, "Triggers").fill("Bikes");
  await getField(page, "Birth date (optional)").fill(getDogDate(dog, 1));
  await getButton(page, "Save").click();

  await expect(page.getByRole("alert")).toHaveText("A birth date can't be in the future.");
  await expect(getField(page, "Triggers")).toHaveValue("Bikes");
});

test("deleting a dog removes it for its owner and its helper", async ({ openApp }) => {
  const { owner, helper } = await seedFamily();
  const helperPage = await openApp(helper);
  await expect(helperPage.getByRole("heading", { name: "Biscuit" })).toBeVisible();
  const page = await openApp(owner, "/plan");

  await getButton(page, /Profile and safety card/).click();
  await getButton(page, "Delete Biscuit").click();
  await getButton(page, "Delete").click();

  await expect(getButton(page, "Add your dog")).toBeVisible();
  await expect(getButton(helperPage, "Add your dog")).toBeVisible();
  await expect(getVisibleText(page, /Can't sync/i)).toHaveCount(0);
});

test("a trainer without Pro buys it, and the medication typed for a dog on paper is saved", async ({
  openApp,
}) => {
  const trainer = await seedTrainer({ planTier: "free" });
  const dog = await seedDog(await seedHousehold({ trainer }), { trainer });
  const page = await openApp(trainer, `/dogs/${dog.id}/profile`);

  await getButton(page, "Add medication").click();
  await getField(page, "Name").fill("Fluoxetine");
  await getField(page, "Dose").fill("20 mg");
  await getButton(page, "Save").click();
  await getButton(page, "Get Pro").click();

  await expect(getVisibleText(page, "20 mg · 08:00 · Every day")).toBeVisible();
  await expect
    .poll(() => listRecords(queryOpenEndedRoutineItems(dog.id)))
    .toMatchObject([{ title: "Fluoxetine" }]);
});
