import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { collections, SCHEDULE_ID } from "@/domain/collections";
import { DAY_MS } from "@/domain/dates";
import { createLog, createUndoLog } from "@/domain/day/createLog";
import { sumPractice } from "@/domain/progress/adherence";
import { computeStreak } from "@/domain/progress/streak";
import { queryTasks } from "@/domain/queries/day";
import type { Dog } from "@/domain/records/dog";
import { EMPTY_SCHEDULE } from "@/domain/records/plan";
import type { Log } from "@/domain/records/task";
import { runScheduledFunction } from "../../dev/runner/emulators";
import { getDogDate, seedClientFamily, seedFamily } from "../../dev/seed/dogs";
import { seedHistory } from "../../dev/seed/history";
import { seedAssignment, seedElement, seedRecord, seedRoutineItem } from "../../dev/seed/plans";
import {
  commitWrites,
  deleteRecord,
  getRecord,
  listRecords,
  updateRecord,
} from "../../functions/src/core/database";
import { foldStoredTask } from "../../functions/src/days/foldStoredTask";
import { generateDogTasks } from "../../functions/src/days/generateDogTasks";

function listTasks(dog: Dog, dayOffset = 0) {
  return listRecords(queryTasks(dog.id, getDogDate(dog, dayOffset)));
}

function getSummary(dog: Dog) {
  return getRecord(collections.summaries, dog.id);
}

function markSweepOverdue(dog: Dog) {
  const fields = { generatedThrough: getDogDate(dog, -1), nextSweepAt: Date.now() - 1 };
  return commitWrites((writer) => updateRecord(writer, collections.summaries, dog.id, fields));
}

async function getStreak(dog: Dog) {
  const summary = await getSummary(dog);
  return computeStreak(summary.countsByDate, getDogDate(dog), summary.streakBeforeWindow).current;
}

function createOwnerContext(dog: Dog, seenLogs: Log[] = []) {
  return {
    logId: randomUUID(),
    author: { authorId: dog.ownerId, authorName: "Sam" },
    nowMs: Date.now(),
    seenLogs,
  };
}

async function seedLoggedBreakfast() {
  const { dog, owner } = await seedFamily();
  const item = await seedRoutineItem(dog);
  const [log] = await seedHistory(dog, () => ({ by: owner }));
  return { dog, item, log };
}

test("a plan change stores today's tasks", async () => {
  const { dog } = await seedFamily();
  await seedRoutineItem(dog);
  await expect
    .poll(() => listTasks(dog))
    .toMatchObject([{ title: "Breakfast", scheduledTime: "07:30", status: "pending" }]);
});

test("regenerating keeps a logged task whose plan item was deleted", async () => {
  const { dog, item } = await seedLoggedBreakfast();
  await commitWrites((writer) => deleteRecord(writer, collections.routineItems(dog.id), item.id));
  await generateDogTasks([dog.id], Date.now());
  expect(await listTasks(dog)).toMatchObject([{ title: "Breakfast", status: "done" }]);
});

test("case 10: a repeated event for an undone log leaves the stored task pending", async () => {
  const { dog, log } = await seedLoggedBreakfast();
  await seedRecord(collections.logs(dog.id), createUndoLog(log, createOwnerContext(dog, [log])));
  await foldStoredTask(dog.id, log, Date.now());
  expect(await listTasks(dog)).toMatchObject([{ status: "pending", loggedBy: null }]);
});

test("case 12: a late log repairs the streak from 2 to 7 and earns one 7-day badge", async () => {
  const { dog, owner } = await seedFamily({ ageDays: 6 });
  await seedRoutineItem(dog);
  await seedHistory(dog, (_, daysAgo) => (daysAgo === 2 ? null : { by: owner }));
  await expect.poll(() => getStreak(dog)).toBe(2);

  const [missedTask] = await listTasks(dog, -2);
  await seedRecord(collections.logs(dog.id), createLog(missedTask, {}, createOwnerContext(dog)));

  await expect.poll(() => getStreak(dog)).toBe(7);
  const badges = await listRecords({ collection: collections.badges(dog.id) });
  expect(badges.map((badge) => badge.code)).toEqual(["firstLog", "streak7"]);
});

test("case 13: raising the frequency leaves the past seven days at 100%", async () => {
  const { dog, owner, trainer } = await seedClientFamily({ ageDays: 7 });
  const element = await seedElement(trainer.id);
  await seedAssignment(dog, element);
  await seedHistory(dog, (_, daysAgo) => (daysAgo > 0 ? { by: owner } : null));

  await seedAssignment(dog, element, { frequencyPerDay: 3 });

  await expect.poll(() => listTasks(dog)).toHaveLength(3);
  const { countsByDate } = await getSummary(dog);
  expect(sumPractice(countsByDate, getDogDate(dog, -7), getDogDate(dog, -1))).toEqual({
    completedCount: 7,
    scheduledCount: 7,
    percent: 100,
  });
});

test("generation fills in the days that were missed", async () => {
  const { dog } = await seedFamily();
  await seedRoutineItem(dog);
  await generateDogTasks([dog.id], Date.now() + 3 * DAY_MS);
  const tasks = await listRecords(queryTasks(dog.id, getDogDate(dog, 1), getDogDate(dog, 9)));
  expect(tasks.map((task) => task.date)).toEqual([1, 2, 3].map((dayOffset) => getDogDate(dog, dayOffset)));
});

test("generateDailyTasks advances a dog whose day has turned", async () => {
  const { dog } = await seedFamily();
  await markSweepOverdue(dog);

  await runScheduledFunction("generateDailyTasks");

  const summary = await getSummary(dog);
  expect(summary.generatedThrough).toBe(getDogDate(dog));
  expect(summary.nextSweepAt).toBeGreaterThan(Date.now());
});

test("a day that is stored a second time, as after a time zone change, loses a deleted item's task", async () => {
  const { dog } = await seedFamily();
  const item = await seedRoutineItem(dog);
  await generateDogTasks([dog.id], Date.now() + DAY_MS);
  await commitWrites((writer) => deleteRecord(writer, collections.routineItems(dog.id), item.id));
  await generateDogTasks([dog.id], Date.now());

  await generateDogTasks([dog.id], Date.now() + DAY_MS);

  expect(await listTasks(dog, 1)).toEqual([]);
});

test("renaming a dog renames its summary", async () => {
  const { dog } = await seedFamily();
  await commitWrites((writer) => updateRecord(writer, collections.dogs, dog.id, { name: "Waffle" }));
  await expect.poll(async () => (await getSummary(dog)).dogName).toBe("Waffle");
});

test("a rest day that syncs after its midnight keeps the streak", async () => {
  const { dog, owner } = await seedFamily({ ageDays: 3 });
  await seedRoutineItem(dog);
  await seedAssignment(dog, await seedElement(owner.id));
  await seedHistory(dog, (task, daysAgo) =>
    daysAgo === 1 && task.kind === "exercise" ? null : { by: owner },
  );

  const restDates = [getDogDate(dog, -1)];
  await seedRecord(collections.schedules(dog.id), { ...EMPTY_SCHEDULE, id: SCHEDULE_ID, restDates });

  await expect.poll(() => getStreak(dog)).toBe(4);
});
