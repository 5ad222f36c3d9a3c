import { routes } from "@/domain/routes";
import { seedElement } from "../../dev/seed/plans";
import { seedTrainer, seedUser } from "../../dev/seed/users";
import { chooseHandout } from "../e2e/chooseHandout";
import { expect, getButton, getField, getVisibleText, test } from "../e2e/fixtures";
import { createTwoPagePdf } from "../support/handoutFiles";
import { inspectScreen, LONG_TITLE } from "./inspectScreen";

test("methodology list", async ({ openApp }) => {
  const trainer = await seedTrainer();
  const page = await openApp(trainer, routes.methodology);
  await expect(getButton(page, "Add the starter library")).toBeVisible();
  await inspectScreen(page, "methodology-empty");
  await getButton(page, "Add the starter library").click();
  await expect(getVisibleText(page, "Teach a marker word")).toBeVisible();
  await seedElement(trainer.id, { title: LONG_TITLE });
  await expect(getVisibleText(page, LONG_TITLE)).toBeVisible();
  await inspectScreen(page, "methodology-full");
  await getField(page, "Search your methodology").fill("leash");
  await expect(getVisibleText(page, "Loose-leash walking")).toBeVisible();
  await inspectScreen(page, "methodology-search");
  await getField(page, "Search your methodology").fill("xylophone");
  await expect(getVisibleText(page, "Nothing matches that.")).toBeVisible();
  await inspectScreen(page, "methodology-search-empty");
});

test("a self-trainer's first element", async ({ openApp }) => {
  const page = await openApp(await seedUser(), routes.library);
  await expect(getButton(page, "Add the starter library")).toBeVisible();
  await inspectScreen(page, "methodology-library");
  await getButton(page, "New activity").click();
  await getButton(page, "Save").click();
  await expect(getVisibleText(page, "Enter a title.")).toBeVisible();
  await inspectScreen(page, "methodology-new");
});

test("element", async ({ openApp }) => {
  const trainer = await seedTrainer();
  await seedElement(trainer.id, { type: "skill", title: "Relaxing" });
  const element = await seedElement(trainer.id, { title: LONG_TITLE });
  const page = await openApp(trainer, routes.element(element.id));
  await expect(getButton(page, "Delete")).toBeVisible();
  await inspectScreen(page, "methodology-element");
  await getButton(page, "Add a link").click();
  await getButton(page, /^Relaxing/).click();
  await inspectScreen(page, "methodology-link-meaning");
  await getButton(page, /^Trains/).click();
  await getButton(page, /^Remove link/).scrollIntoViewIfNeeded();
  await inspectScreen(page, "methodology-links");
  await getButton(page, "Delete").click();
  await inspectScreen(page, "methodology-delete");
  await getButton(page, "Cancel").click();
  await getButton(page, "Edit").click();
  await expect(getField(page, "Step 1")).toBeEditable();
  await inspectScreen(page, "methodology-edit");
  await getButton(page, "Move step 1").click();
  await inspectScreen(page, "methodology-move-step");
});

test("import and review", async ({ openApp }) => {
  const page = await openApp(await seedTrainer(), routes.importHandout);
  await expect(getVisibleText(page, "assistant credits left")).toBeVisible();
  await chooseHandout(page, "photo.jpg", "");
  await expect(page.getByRole("alert")).toBeVisible();
  await inspectScreen(page, "import-refused");

  let releaseRequest: () => void;
  const requestReleased = new Promise<void>((resolve) => (releaseRequest = resolve));
  await page.route("**/parseImport", (route) => requestReleased.then(() => route.continue()));
  await chooseHandout(page, `${LONG_TITLE}.pdf`, await createTwoPagePdf());
  await expect(getButton(page, "Allow the assistant")).toBeVisible();
  await inspectScreen(page, "import-consent");
  await getButton(page, "Allow the assistant").click();
  await expect(getVisibleText(page, "Step 2 of 2")).toBeVisible();
  await inspectScreen(page, "import-progress");
  releaseRequest();

  await expect(getButton(page, "Accept all")).toBeVisible();
  await inspectScreen(page, "import-review");
  await getButton(page, "Edit Hand touch").click();
  await expect(getField(page, "Step 1")).toBeEditable();
  await inspectScreen(page, "import-edit-proposal");
  await getButton(page, "Back").click();
  await getButton(page, "Accept Hand touch").click();
  await inspectScreen(page, "import-review-accepted");
  await getButton(page, "Save 1 to your methodology").click();
  await inspectScreen(page, "import-leave-out");
  await getButton(page, "Keep reviewing").click();
  await getButton(page, "Back").click();
  await expect(getButton(page, /Finish your review/)).toBeVisible();
  await inspectScreen(page, "import-pending");
});
