import type { Page } from "@playwright/test";
import { getDogDate, seedClientFamily, seedFamily } from "../../dev/seed/dogs";
import { seedAssignment, seedRoutineItem } from "../../dev/seed/plans";
import { buildElement } from "../../dev/seed/records";
import { expect, getButton, getField, getVisibleText, test } from "../e2e/fixtures";
import { inspectScreen, LONG_DOG_NAME, LONG_TITLE } from "./inspectScreen";

async function seedFullPlan() {
  const family = await seedClientFamily({
    name: LONG_DOG_NAME,
    breed: "Nova Scotia duck tolling retriever",
    birthDate: "2023-05-04",
    weightKg: 18.5,
    notes: "Will do anything for cheese. Allergic to chicken.",
    safety: {
      triggers: "Bikes and skateboards",
      equipment: "Y-harness",
      vetName: "Dr. Okafor",
      vetPhone: "555 0142",
    },
  });
  const { dog } = family;
  await seedAssignment(dog, buildElement({ title: LONG_TITLE }));
  await seedAssignment(dog, buildElement({ id: "look", title: "Look at that" }), { frequencyPerDay: 2 });
  await seedRoutineItem(dog, { note: "One cup, in the puzzle feeder" });
  await seedRoutineItem(dog, { title: "Dinner", times: ["18:45"] });
  await seedRoutineItem(dog, { kind: "walk", title: "Sniffy walk", times: [null], durationMin: 120 });
  await seedRoutineItem(dog, {
    kind: "medication",
    title: "Amoxicillin",
    dose: "250 mg",
    times: ["08:00", "20:00"],
    endDate: getDogDate(dog, 9),
  });
  return family;
}

/** Scrolls to `text` first, which also waits for the screen that holds it. */
async function inspectAtText(page: Page, text: string | RegExp, name: string) {
  await getVisibleText(page, text).last().scrollIntoViewIfNeeded();
  await inspectScreen(page, `routine-${name}`);
}

test("an empty plan and the forms that fill it", async ({ openApp }) => {
  const page = await openApp((await seedFamily()).owner, "/plan");
  await inspectAtText(page, "Nothing planned", "plan-empty");
  await getButton(page, /Profile and safety card/).click();
  await inspectAtText(page, "Fill it in", "profile-empty");
  await getButton(page, "Back").click();
  await getButton(page, "Add a meal or walk").click();
  await page.getByRole("radio", { name: "Walk" }).click();
  await inspectAtText(page, "What is it?", "new-walk");
  await page.getByRole("radio", { name: "Medication" }).click();
  await page.getByRole("radio", { name: "Every few days" }).click();
  await getButton(page, "Save").click();
  await inspectAtText(page, "Enter a name.", "new-medication-errors");
  await inspectAtText(page, /^Due today/, "new-medication-interval");
  await page.goto("/dogs/new");
  await page.getByRole("switch", { name: "Breakfast" }).click();
  await inspectAtText(page, "Dinner", "new-dog");
});

test("a full plan and profile", async ({ openApp }) => {
  const page = await openApp((await seedFullPlan()).owner, "/plan");
  await inspectAtText(page, "Arrange my day", "plan");
  await getButton(page, "Add rest days").click();
  await inspectAtText(page, "Last day", "rest-days-sheet");
  await getButton(page, "Save").click();
  await inspectAtText(page, "1 rest day", "plan-end");
  await getButton(page, /Amoxicillin/).click();
  await inspectAtText(page, "Edit medication", "edit-medication");
  await getButton(page, "Delete Amoxicillin").click();
  await inspectAtText(page, "Delete Amoxicillin?", "delete-item");
  await getButton(page, "Cancel").click();
  await getButton(page, "Back").click();
  await getButton(page, /Profile and safety card/).click();
  await inspectAtText(page, "18.5 kg", "profile");
  await getButton(page, `Delete ${LONG_DOG_NAME}`).click();
  await inspectAtText(page, "This can't be undone.", "delete-dog");
  await getButton(page, "Cancel").click();
  await getButton(page, "Edit profile").click();
  await inspectAtText(page, "Breed (optional)", "edit-profile");
});

test("free time and arranging, with a 12-hour clock", async ({ openApp }) => {
  const page = await openApp((await seedFullPlan()).owner, "/plan", { locale: "en-US" });
  await getButton(page, "Arrange my day").click();
  await inspectAtText(page, "Add my free time", "arrange-empty");
  await getButton(page, "Add my free time").click();
  await getButton(page, "Add more free time").click();
  await getField(page, "From").last().fill("12:30");
  await getField(page, "Until").last().fill("12:50");
  await getField(page, "Until").last().blur();
  await inspectAtText(page, "When are you free?", "free-time-sheet");
  await getButton(page, "Save").click();
  await expect(getButton(page, "Move Sniffy walk")).toBeVisible();
  await expect(page.getByTestId("sortable-placeholder")).toHaveCount(0);
  await inspectAtText(page, "Use this plan", "arrange");
  await inspectAtText(page, "Amoxicillin", "arrange-end");
  await getButton(page, `Move ${LONG_TITLE}`).click();
  await inspectAtText(page, "Set this time", "move-sheet");
  await getButton(page, "Close").click();
  await getButton(page, "Change my free time").click();
  await inspectAtText(page, "A usual week", "free-time");
  await page.getByRole("switch", { name: "I set times by hand" }).click();
  await getButton(page, "Back").click();
  await inspectAtText(page, "Tap anything", "manual");
});
