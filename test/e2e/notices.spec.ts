import { routes } from "@/domain/routes";
import { seedDog, seedFamily } from "../../dev/seed/dogs";
import { PUSH_OPT_IN_KEY } from "../../dev/standIns/push/testOptIn";
import { createNotices } from "../../functions/src/notices/createNotices";
import { expect, getButton, getVisibleText, test } from "./fixtures";

/** Biscuit is the dog that the app selects by itself; the notice is about Juno. */
async function seedTwoDogFamily() {
  const { owner, household } = await seedFamily({ ageDays: 1 });
  const juno = await seedDog(household, { name: "Juno" });
  const content = {
    title: "Session booked",
    body: "Juno's session is on Friday.",
    href: routes.today,
    dogId: juno.id,
  };
  return {
    owner,
    notifyOwner: () =>
      createNotices(
        { ...content, kind: "session", eventKey: "booked", recipientIds: [owner.id], actorIds: [] },
        Date.now(),
      ),
  };
}

test("a notice opens its screen with its dog selected", async ({ openApp }) => {
  const { owner, notifyOwner } = await seedTwoDogFamily();
  await notifyOwner();
  const page = await openApp(owner);
  await expect(getButton(page, "Biscuit, switch dog")).toBeVisible();

  await getButton(page, "Notices, some unread").click();
  await page.getByTestId("notice").click();

  await expect(getButton(page, "Juno, switch dog")).toBeVisible();
});

test("a notice is marked new until the list has been opened", async ({ openApp }) => {
  const { owner, notifyOwner } = await seedTwoDogFamily();
  const page = await openApp(owner);
  await notifyOwner();

  await getButton(page, "Notices, some unread").click();
  await expect(page.getByTestId("notice")).toContainText("New");
  await getButton(page, "Back").click();
  await getButton(page, "Notices").click();

  await expect(page.getByTestId("notice")).not.toContainText("New");
});

test("a push shows in the app and opens its screen", async ({ openApp }) => {
  const { owner, notifyOwner } = await seedTwoDogFamily();
  const page = await openApp(owner, routes.plan, {
    preparePage: (newPage) =>
      newPage.addInitScript((key) => localStorage.setItem(key, "true"), PUSH_OPT_IN_KEY),
  });
  await page.waitForResponse(/\/push\/messages/);

  await notifyOwner();
  await expect(getVisibleText(page, "Session booked")).toBeVisible();
  await getButton(page, "Open").click();

  await expect(page).toHaveURL(routes.today);
  await expect(getButton(page, "Juno, switch dog")).toBeVisible();
});
