import type { Page } from "@playwright/test";
import { EMPTY_AVAILABILITY, replaceWindows } from "@/domain/arranging/availability";
import { collections } from "@/domain/collections";
import { ALL_WEEKDAYS } from "@/domain/dates";
import { seedFamily } from "../../dev/seed/dogs";
import { seedAssignment, seedRecord } from "../../dev/seed/plans";
import { buildElement } from "../../dev/seed/records";
import { parseWindows } from "../unit/arranging";
import { dragHandle } from "./dragHandle";
import { expect, getButton, getField, getVisibleText, test } from "./fixtures";

/** Biscuit has the 15-minute exercises Recall and Settle, and the household has `windowTexts` every day. */
async function seedOwner(...windowTexts: string[]) {
  const { owner, dog } = await seedFamily();
  for (const title of ["Recall", "Settle"]) {
    await seedAssignment(dog, buildElement({ id: title, title }), { durationMin: 15 });
  }
  const availability = replaceWindows(EMPTY_AVAILABILITY, ALL_WEEKDAYS, parseWindows(...windowTexts));
  await seedRecord(collections.availability, { ...availability, id: dog.householdId });
  return owner;
}

async function acceptAndOpenToday(page: Page) {
  await getButton(page, "Use this plan").click();
  await page.getByRole("tab", { name: "Today" }).click();
}

test("check 3: with 18:00–19:00 free, two 15-minute exercises are arranged at 18:00 and 18:25", async ({
  openApp,
}) => {
  const page = await openApp(await seedOwner(), "/plan");

  await getButton(page, "Arrange my day").click();
  await getButton(page, "Add my free time").click();
  await getField(page, "From").fill("18:00");
  await getField(page, "Until").fill("7 pm");
  await getButton(page, "Save").click();
  await acceptAndOpenToday(page);

  await expect(page.getByTestId("task-row")).toHaveText([/Recall.*18:00/, /Settle.*18:25/]);
});

test("dragging within a window swaps two exercises", async ({ openApp }) => {
  const page = await openApp(await seedOwner("18:00-19:00"), "/plan");
  await getButton(page, "Arrange my day").click();

  await dragHandle(page, getButton(page, "Move Recall"), getButton(page, "Move Settle"));
  await expect(getVisibleText(page, "18:25 · 15 min · Set by you")).toBeVisible();
  await acceptAndOpenToday(page);

  await expect(page.getByTestId("task-row")).toHaveText([/Settle.*18:00/, /Recall.*18:25/]);
});

test("dragging moves an exercise to another window", async ({ openApp }) => {
  const page = await openApp(await seedOwner("07:00-08:00", "18:00-19:00"), "/plan");
  await getButton(page, "Arrange my day").click();

  await dragHandle(
    page,
    getButton(page, "Move Recall"),
    page.getByRole("heading", { name: "Free 18:00–19:00" }),
  );
  await expect(getVisibleText(page, "18:00 · 15 min · Set by you")).toBeVisible();
  await acceptAndOpenToday(page);

  await expect(page.getByTestId("task-row")).toHaveText([/Settle.*07:00/, /Recall.*18:00/]);
});

test("overlapping free times merge and are copied to another day", async ({ openApp }) => {
  const page = await openApp(await seedOwner("18:00-19:00"), "/plan");

  await getButton(page, /Free time/).click();
  await getButton(page, /Saturday/).click();
  await getButton(page, "Add more free time").click();
  await getField(page, "From").last().fill("18:30");
  await getField(page, "Until").last().fill("20:00");
  await page.getByRole("checkbox", { name: "Sunday" }).click();
  await getButton(page, "Save").click();

  await expect(getButton(page, /18:00–20:00/)).toHaveText([/Saturday/, /Sunday/]);
});

test("in manual mode only the time that the owner sets is planned", async ({ openApp }) => {
  const page = await openApp(await seedOwner("18:00-19:00"), "/plan");
  await getButton(page, /Free time/).click();
  await page.getByRole("switch", { name: "I set times by hand" }).click();
  await getButton(page, "Back").click();
  await expect(getButton(page, "Set times")).toBeVisible();
  await expect(getButton(page, "Arrange my day")).toHaveCount(0);

  await getButton(page, "Set times").click();
  await getButton(page, /Settle/).click();
  await getField(page, "Time").fill("7.30 pm");
  await getButton(page, "Set this time").click();
  await acceptAndOpenToday(page);

  await expect(page.getByTestId("task-row")).toHaveText([/Settle.*19:30/, /Recall.*Any time/]);
});

test("a drop into a window without room is refused, and the row returns", async ({ openApp }) => {
  const page = await openApp(await seedOwner("07:00-08:00", "18:00-18:10"), "/plan");
  await getButton(page, "Arrange my day").click();
  const heading = page.getByRole("heading", { name: "Free 18:00–18:10" });

  await dragHandle(page, getButton(page, "Move Recall"), heading);

  await expect(page.getByRole("status")).toHaveText("There isn't enough free time there for Recall.");
  await expect
    .poll(
      async () => (await heading.boundingBox())!.y - (await getButton(page, "Move Recall").boundingBox())!.y,
    )
    .toBeGreaterThan(0);
});
