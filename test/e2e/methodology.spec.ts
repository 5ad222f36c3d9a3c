import type { Page } from "@playwright/test";
import { collections } from "@/domain/collections";
import { routes } from "@/domain/routes";
import { seedFamily } from "../../dev/seed/dogs";
import { seedAssignment, seedElement } from "../../dev/seed/plans";
import { buildElement } from "../../dev/seed/records";
import { seedTrainer, seedUser } from "../../dev/seed/users";
import { commitWrites, getRecord, listRecords, setRecord } from "../../functions/src/core/database";
import { dragHandle } from "./dragHandle";
import { expect, getButton, getField, getVisibleText, test } from "./fixtures";

function getLinkGroup(page: Page, name: string) {
  return page.getByRole("group", { name, exact: true });
}

test("a pasted numbered list becomes the steps of a new activity", async ({ openApp }) => {
  const page = await openApp(await seedTrainer(), routes.methodology);
  await getButton(page, "New activity").click();
  await getField(page, "Title").fill("Hand touch");
  await getField(page, "Step 1").fill("1. Hold out\n   your palm.\n2. Mark the touch.");
  await getButton(page, "Add a step").click();
  await getField(page, "Step 3").pressSequentially("Feed.");
  await getField(page, "Success criteria").fill("4 of 5 tries.");
  await getButton(page, "Save").click();

  await expect(page.getByTestId("exercise-step")).toHaveText([
    "1Hold out your palm.",
    "2Mark the touch.",
    "3Feed.",
  ]);
  await getButton(page, "Back").click();
  await expect(getButton(page, /Hand touch/)).toContainText("3 steps");
});

test("a step is reordered without dragging", async ({ openApp }) => {
  const trainer = await seedTrainer();
  const element = await seedElement(trainer.id, { steps: ["Feed.", "Mark."] });
  const page = await openApp(trainer, routes.element(element.id));
  await getButton(page, "Edit").click();
  await expect(getField(page, "Step 1")).toBeEditable();
  await getButton(page, "Move step 2").click();
  await getButton(page, "Move up").click();
  await getButton(page, "Save").click();
  await expect(page.getByTestId("exercise-step")).toHaveText(["1Mark.", "2Feed."]);
});

test("a step is reordered by dragging its handle", async ({ openApp }) => {
  const trainer = await seedTrainer();
  const element = await seedElement(trainer.id, { steps: ["Feed.", "Mark."] });
  const page = await openApp(trainer, `${routes.element(element.id)}/edit`);
  await expect(getField(page, "Step 1")).toBeEditable();
  await dragHandle(page, getButton(page, "Move step 1"), getButton(page, "Move step 2"));
  await expect(getField(page, "Step 1")).toHaveValue("Mark.");
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a link is walked from both ends", async ({ openApp }) => {
  const trainer = await seedTrainer();
  const activity = await seedElement(trainer.id, { title: "Mat game" });
  await seedElement(trainer.id, { type: "skill", title: "Relaxing", steps: [] });
  const page = await openApp(trainer, routes.element(activity.id));
  await getButton(page, "Add a link").click();
  await getButton(page, /^Relaxing/).click();
  await getButton(page, /^Trains/).click();

  await getLinkGroup(page, "Trains").getByText("Relaxing").click();
  await getLinkGroup(page, "Trained by").getByText("Mat game").click();
  await expect(page.getByRole("heading", { name: "Mat game" })).toBeVisible();
});

test("a loop of requires is refused", async ({ openApp }) => {
  const trainer = await seedTrainer();
  const focus = await seedElement(trainer.id, { type: "capability", title: "Focus" });
  await seedElement(trainer.id, { title: "Recall", links: [{ relation: "requires", targetId: focus.id }] });
  const page = await openApp(trainer, routes.element(focus.id));
  await getButton(page, "Add a link").click();
  await page.getByRole("dialog").getByText("Recall").click();
  await getButton(page, /^Requires/).click();
  await expect(page.getByRole("alert")).toHaveText(
    "That would make a loop: “Recall” already requires “Focus”.",
  );
});

test("deleting an element removes its links and keeps assigned copies", async ({ openApp }) => {
  const { owner, dog } = await seedFamily();
  const element = await seedElement(owner.id);
  await seedElement(owner.id, {
    title: "Cafe visit",
    links: [{ relation: "requires", targetId: element.id }],
  });
  const assignment = await seedAssignment(dog, element);
  const page = await openApp(owner, routes.element(element.id));
  await getButton(page, "Delete").click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();

  await expect(page).toHaveURL(routes.library);
  await expect
    .poll(() => listRecords({ collection: collections.elements(owner.id) }))
    .toMatchObject([{ title: "Cafe visit", links: [] }]);
  expect(await getRecord(collections.assignments(dog.id), assignment.id)).toEqual(assignment);
});

test("a self-trainer adds the starter library with one tap and finds it in all six tabs", async ({
  openApp,
}) => {
  const page = await openApp(await seedUser(), routes.library);
  await getButton(page, "Add the starter library").click();
  const titlesByTab = {
    Activities: "Teach a marker word",
    Skills: "Come when called",
    States: "Overexcited",
    Capabilities: "Can eat outdoors",
    Management: "Clear counters and floors",
    Health: "Protect nap time",
  };
  for (const [name, title] of Object.entries(titlesByTab)) {
    await page.getByRole("tab", { name }).click();
    await expect(getVisibleText(page, title)).toBeVisible();
  }
});

async function seedNumberedElements(userId: string, count: number) {
  await commitWrites((writer) => {
    for (let number = 1; number <= count; number += 1) {
      const element = buildElement({
        id: `game-${number}`,
        title: `Game ${number}`,
        updatedAt: count - number,
      });
      setRecord(writer, collections.elements(userId), element);
    }
  });
}

test("a tab loads more elements as it scrolls", async ({ openApp }) => {
  const trainer = await seedTrainer();
  await seedNumberedElements(trainer.id, 60);
  const page = await openApp(trainer, routes.methodology);
  await getButton(page, /^Game 1 /).hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 2_000);
      return getVisibleText(page, "Game 60").count();
    })
    .toBe(1);
});

test("search finds one element among 2,000, in any tab", async ({ openApp }) => {
  const trainer = await seedTrainer();
  await seedNumberedElements(trainer.id, 1_999);
  await seedElement(trainer.id, { type: "skill", title: "Café manners" });
  const page = await openApp(trainer, routes.methodology);
  await getField(page, "Search your methodology").fill("cafe");
  await expect(page.getByTestId("element-list").getByRole("button")).toHaveText([/Café manners/]);
});
