import { collections } from "@/domain/collections";
import { routes } from "@/domain/routes";
import { seedTrainer } from "../../dev/seed/users";
import { listRecords } from "../../functions/src/core/database";
import { createTwoPagePdf, MAT_STEPS } from "../support/handoutFiles";
import { seedAssistantUser, seedReview } from "../support/imports";
import { chooseHandout } from "./chooseHandout";
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  REFUSED_REQUEST_ERROR,
  setOnline,
  test,
} from "./fixtures";

const HANDOUT = "Sit\n1. Lure.\n2. Feed.\n\nDown\n1. Lower.\n2. Mark.\n\nSpin\n1. Circle.\n2. Pay.";

test("check 11: a 2-page handout shows proposals, and rejecting all saves no elements", async ({
  openApp,
}) => {
  const trainer = await seedTrainer();
  const page = await openApp(trainer, routes.methodology);
  await getButton(page, "Import a handout").click();
  await chooseHandout(page, "mat.pdf", await createTwoPagePdf());
  await getButton(page, "Allow the assistant").click();

  await expect(page.getByTestId("proposal").getByRole("heading")).toHaveText([
    "Settle on a mat",
    "Hand touch",
  ]);
  await expect(page.getByTestId("proposal").first().getByTestId("exercise-step")).toContainText(MAT_STEPS);
  await getButton(page, "Reject all").click();
  await getButton(page, "Finish without saving").click();

  await expect(getVisibleText(page, "No activities yet")).toBeVisible();
  expect(await listRecords({ collection: collections.elements(trainer.id) })).toEqual([]);
});

test("a review is left and resumed, and saves only what was accepted, as edited", async ({ openApp }) => {
  const trainer = await seedAssistantUser();
  const page = await openApp(trainer, await seedReview(trainer, HANDOUT));
  await getButton(page, "Reject Sit").click();
  await getButton(page, "Edit Down").click();
  await getField(page, "Title").fill("Lie down");
  await getButton(page, "Save and accept").click();
  await expect(getVisibleText(page, "2 of 3 reviewed")).toBeVisible();

  await page.goto(routes.methodology);
  await getButton(page, /Finish your review/).click();
  await getButton(page, "Accept the rest").click();
  await getButton(page, "Save 2 to your methodology").click();

  await expect(getButton(page, /Activity · 2 steps/)).toContainText(["Lie down", "Spin"]);
  await expect(getButton(page, /Activity · 2 steps/)).toHaveCount(2);
});

test("a damaged file is refused with its cause and costs no credit", async ({
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(REFUSED_REQUEST_ERROR);
  const page = await openApp(await seedAssistantUser(), routes.importHandout);
  await chooseHandout(page, "broken.pdf", "%PDF-1.7 cut off");
  await expect(page.getByRole("alert")).toContainText("This file is damaged");
  await expect(getVisibleText(page, "20 of 20 assistant credits left")).toBeVisible();
});

test("importing offline says so", async ({ openApp }) => {
  const page = await openApp(await seedAssistantUser(), routes.importHandout);
  await expect(getVisibleText(page, "assistant credits left")).toBeVisible();
  await setOnline(page, false);
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await getButton(page, "Choose a file").click();
  await expect(page.getByRole("alert")).toContainText("You're offline");
});

test("with no credits left, the import goes on after buying Pro", async ({
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(REFUSED_REQUEST_ERROR);
  const page = await openApp(await seedAssistantUser({ creditsUsed: 20 }), routes.importHandout);
  await chooseHandout(page, "basics.txt", HANDOUT);
  await getButton(page, /^Get Pro/).click();
  await expect(getVisibleText(page, "0 of 3 reviewed")).toBeVisible();
});

test("with the assistant switched off, a handout is split without consent", async ({ openApp }) => {
  const page = await openApp(await seedTrainer(), routes.importHandout);
  await page.getByRole("switch", { name: "Use the assistant" }).click();
  await chooseHandout(page, "basics.txt", HANDOUT);
  await expect(getVisibleText(page, "0 of 3 reviewed")).toBeVisible();
});
