import type { Page } from "@playwright/test";
import { extractText } from "unpdf";
import { listDates } from "@/domain/dates";
import { routes } from "@/domain/routes";
import { getDogDate } from "../../dev/seed/dogs";
import { seedInvitedClient } from "../../dev/seed/invites";
import { seedAssignment, seedElement, seedRoutineItem } from "../../dev/seed/plans";
import { setPlanTier } from "../../functions/src/accounts/setPlanTier";
import { expect, getButton, getVisibleText, setOnline, test } from "./fixtures";

type PrintWindow = Window & { printedHtml?: string };

/** Headless Chromium has no print dialog, so this records the document that would be sent to it. */
function recordPrintCalls(page: Page) {
  return page.addInitScript(() => {
    window.print = () => {
      (window.top as PrintWindow).printedHtml = `<!doctype html>${document.documentElement.outerHTML}`;
    };
  });
}

/** Prints from a dog's training page, and returns the text of the PDF that Chromium makes of it. */
async function printToPdfText(page: Page) {
  await getButton(page, "Print plan").click();
  await getButton(page, "Print or save as PDF").click();
  const printedHtml = await page.waitForFunction(() => (window as PrintWindow).printedHtml);
  const pdfPage = await page.context().newPage();
  await pdfPage.setContent((await printedHtml.jsonValue())!);
  const pdf = await pdfPage.pdf({ path: test.info().outputPath("plan.pdf") });
  const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
  return text.replace(/\s+/g, " ");
}

test("check 12: the printed PDF lists the next 7 days of tasks with the exercise steps", async ({
  openApp,
}) => {
  const { trainer, dog } = await seedInvitedClient();
  const element = await seedElement(trainer.id, { title: "Settle <b>on</b> mat" });
  await Promise.all([seedAssignment(dog, element), seedRoutineItem(dog)]);
  const page = await openApp(trainer, routes.dogTraining(dog.id), { preparePage: recordPrintCalls });

  const text = await printToPdfText(page);

  const dayPattern = /day,? (\d+) \w+ Breakfast 07:30 Settle <b>on<\/b> mat 5\smin/g;
  const expectedDays = listDates(getDogDate(dog), getDogDate(dog, 6)).map((date) => Number(date.slice(8)));
  expect([...text.matchAll(dayPattern)].map((match) => Number(match[1]))).toEqual(expectedDays);
  for (const expectedText of [...element.steps, element.successCriteria])
    expect(text).toContain(expectedText);
});

test("the PDF carries the pending invite, also after Pro lapses", async ({ openApp }) => {
  const { trainer, dog, invite } = await seedInvitedClient();
  await setPlanTier(trainer.id, "free");
  const page = await openApp(trainer, routes.dogTraining(dog.id), { preparePage: recordPrintCalls });

  const text = await printToPdfText(page);

  expect(text.replaceAll(" ", "")).toContain(routes.invite(invite.token));
});

test("the plan of a dog on paper prints offline", async ({ openApp }) => {
  const { trainer, dog } = await seedInvitedClient();
  await seedRoutineItem(dog);
  const page = await openApp(trainer, routes.dogTraining(dog.id), { preparePage: recordPrintCalls });
  await expect(getVisibleText(page, "Breakfast")).toBeVisible();
  await setOnline(page, false);

  expect(await printToPdfText(page)).toContain("Breakfast 07:30");
});
