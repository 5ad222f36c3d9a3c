import { routes } from "@/domain/routes";
import { getDogDate, seedClientFamily, seedDog, seedFamily, seedHousehold } from "../../dev/seed/dogs";
import { seedHistory } from "../../dev/seed/history";
import { seedAssignment, seedElement } from "../../dev/seed/plans";
import { seedQuickEntry, seedSession, seedVisit } from "../../dev/seed/sessions";
import {} from "../../dev/seed/users";
import { setPlanTier } from "../../functions/src/accounts/setPlanTier";
import { signUpAs } from "./authSteps";
import { expect, getButton, getField, getVisibleText, REFUSED_REQUEST_ERROR, test } from "./fixtures";

test("check 1: a new trainer's Home shows empty clients and an empty methodology", async ({ openApp }) => {
  const page = await openApp(null);

  await getButton(page, "I'm a dog trainer").click();
  await signUpAs(page, "Dana Whitfield");

  await expect(page.getByRole("heading", { name: "Hello, Dana" })).toBeVisible();
  await expect(getVisibleText(page, "No clients yet.")).toBeVisible();
  await expect(getVisibleText(page, "Your methodology is empty.")).toBeVisible();
});

test("Home lists clients by need, with adherence or On paper", async ({ openApp }) => {
  const { trainer, owner, dog } = await seedVisit({ ageDays: 3 });
  await seedHistory(dog, (_, daysAgo) => (daysAgo > 0 ? { by: owner } : null));
  await seedDog(await seedHousehold({ name: "Brandt", trainer }), { name: "Archie", trainer });
  const flagged = await seedClientFamily({ name: "Ziggy", trainer });
  await seedQuickEntry(flagged.dog, flagged.owner);

  const page = await openApp(trainer);

  await expect(page.getByTestId("clients").getByRole("button")).toHaveText([
    /Ziggy.*no practice scheduled1 flagged note$/,
    /Biscuit.*3 of 4, 1 still to do today75%/,
    /Archie.*not on the app yetOn paper/,
  ]);
});

test("a session booked from the week view shows on the family's Today", async ({ openApp }) => {
  const { trainer, owner, dog } = await seedClientFamily();
  await seedClientFamily({ name: "Juno", trainer });
  const page = await openApp(trainer, routes.sessions);

  await getButton(page, "Book a session").click();
  await getButton(page, "Choose a dog").click();
  await getField(page, "Search dogs and families").fill("bisc");
  await getButton(page, new RegExp(dog.name)).click();
  await getField(page, "Start time").fill("6.30 pm");
  await getButton(page, "Book session").click();

  await expect(getButton(page, /Biscuit 18:30–19:30/)).toBeVisible();
  const ownerPage = await openApp(owner);
  await expect(getVisibleText(ownerPage, "Next session with Dana")).toBeVisible();
  await expect(getVisibleText(ownerPage, /at 18:30$/)).toBeVisible();
});

test("the family's next session follows a move and a cancellation", async ({ openApp }) => {
  const { trainer, owner, dog } = await seedClientFamily();
  const session = await seedSession(dog, 1, "10:00");
  const page = await openApp(trainer, routes.session(session.id));
  const ownerPage = await openApp(owner);

  await getButton(page, "Move session").click();
  await getField(page, "Date").fill(getDogDate(dog, 3));
  await getField(page, "Start time").fill("16:15");
  await getButton(page, "Save new time").click();
  await expect(getVisibleText(ownerPage, /at 16:15$/)).toBeVisible();

  await getButton(page, "Cancel session").click();
  await getButton(page, "Yes, cancel it").click();
  await expect(getVisibleText(page, "This session was canceled.")).toBeVisible();
  await expect(getVisibleText(ownerPage, "Next session with Dana")).toHaveCount(0);
});

test("booking without Pro opens the paywall", async ({ openApp, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(REFUSED_REQUEST_ERROR);
  const { trainer, dog } = await seedClientFamily();
  await setPlanTier(trainer.id, "free");
  const page = await openApp(trainer, routes.bookSession(dog.id));

  await getField(page, "Start time").fill("18:00");
  await getButton(page, "Book session").click();

  await expect(getVisibleText(page, "Working with clients needs Treatpouch Pro.")).toBeVisible();
});

test("the briefing covers the days since the last session", async ({ openApp }) => {
  const { trainer, owner, dog } = await seedVisit({ ageDays: 6 });
  await seedSession(dog, -4, "10:00");
  await seedSession(dog, 0, "18:00");
  await seedHistory(dog, (_, daysAgo) => (daysAgo > 0 ? { by: owner, outcome: "easy" } : null));
  await seedQuickEntry(dog, owner, { kind: "appetite", note: "Skipped breakfast.", isFlagged: false });
  const page = await openApp(trainer);

  await getButton(page, "Read the briefing").click();

  await expect(getVisibleText(page, "4 of 5 practices")).toBeVisible();
  await expect(page.getByRole("img", { name: /^Settle on mat, .*: Done$/ })).toHaveCount(4);
  await expect(getVisibleText(page, "Settle on mat: ready for step 2")).toBeVisible();
  await expect(getVisibleText(page, "Skipped breakfast.")).toBeVisible();
});

test("a flag older than the briefing's period stays until it is marked as seen", async ({ openApp }) => {
  const { trainer, owner, dog } = await seedClientFamily({ ageDays: 40 });
  const { note } = await seedQuickEntry(dog, owner, { date: getDogDate(dog, -35) });
  const page = await openApp(trainer, routes.briefing(dog.id));
  await expect(page.getByText(note, { exact: true })).toBeVisible();

  await getButton(page, "Mark as seen").click();

  await expect(page.getByText(note, { exact: true })).toHaveCount(0);
});

test("a self-trainer reads the briefing without session controls", async ({ openApp }) => {
  const { owner, dog } = await seedFamily({ ageDays: 1 });
  await seedAssignment(dog, await seedElement(owner.id));
  await seedHistory(dog, () => ({ by: owner, outcome: "tooHard" }));

  const page = await openApp(owner, routes.briefing(dog.id));

  await expect(getVisibleText(page, "Settle on mat: try an easier step")).toBeVisible();
  await expect(getButton(page, "Add session notes")).toHaveCount(0);
});
