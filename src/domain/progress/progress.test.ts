import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { buildAssignment, buildPlan, buildRoutineItem } from "../../../dev/seed/records";
import { addDays, listDates } from "../dates";
import { planTasks } from "../day/planTasks";
import { EMPTY_SCHEDULE, type Plan } from "../records/plan";
import type { CountsByDate, DayCounts } from "../records/dayCounts";
import type { TaskStatus } from "../records/task";
import { computeAdherence, formatAdherenceCounts, sumPractice } from "./adherence";
import { countDay } from "./dayCounts";
import { computeStreak, isStreakDay, summarizeHistory } from "./streak";
import { describeChartDays, listChartDays } from "./streakChart";

const TODAY = "2027-03-15";
const JOINED_ON = "2026-01-01";
const PROPERTY_OPTIONS = { seed: 20270315, numRuns: 300 };

/** A day of `taskCount` exercises. */
function buildDay(completedCount: number, taskCount: number): DayCounts {
  return {
    taskCount,
    completedCount,
    loggedCount: completedCount,
    exerciseCount: taskCount,
    completedExerciseCount: completedCount,
    pendingExerciseCount: taskCount - completedCount,
    isRestDay: false,
  };
}

const COMPLETE = buildDay(2, 2);
const MISSED = buildDay(0, 2);
const EMPTY = buildDay(0, 0);

/** Dates `days` consecutively, so that the last is TODAY. */
function buildHistory(days: DayCounts[]): CountsByDate {
  return Object.fromEntries(days.map((day, index) => [addDays(TODAY, index + 1 - days.length), day]));
}

function completePlan(plan: Plan, startDate: string, endDate: string): CountsByDate {
  return Object.fromEntries(
    listDates(startDate, endDate).map((date) => {
      const tasks = planTasks(plan, date).map((task) => ({ ...task, status: "done" as const }));
      return [date, countDay(tasks, plan.schedule.restDates.includes(date))];
    }),
  );
}

function getCurrentStreak(days: DayCounts[]) {
  return computeStreak(buildHistory(days), TODAY).current;
}

function getAdherence(days: DayCounts[]) {
  return computeAdherence({ countsByDate: buildHistory(days), joinedOn: JOINED_ON }, TODAY);
}

const partlyDoneDay = fc.tuple(fc.nat(8), fc.nat(8)).map(([done, pending]) => buildDay(done, done + pending));
// Mostly complete days, so that streaks often outlast the summary's window.
const anyDay = fc.oneof({ arbitrary: fc.constant(COMPLETE), weight: 20 }, partlyDoneDay, fc.constant(EMPTY));
const anyDays = fc.array(anyDay, { minLength: 1, maxLength: 120, size: "max" });

describe("streak", () => {
  test.each([
    [4, 5, true],
    [7, 9, false],
    [0, 0, false],
  ])("%i of %i tasks makes a streak day: %s", (completedCount, taskCount, expected) => {
    expect(isStreakDay(buildDay(completedCount, taskCount))).toBe(expected);
  });

  test("a partial task counts as completed and a skipped one does not", () => {
    const statuses: TaskStatus[] = ["done", "partial", "skipped", "pending"];
    const plan = buildPlan({ assignments: [buildAssignment({ frequencyPerDay: 4 })] });
    const tasks = planTasks(plan, TODAY).map((task, index) => ({ ...task, status: statuses[index]! }));
    expect(countDay(tasks, false)).toMatchObject({
      completedCount: 2,
      loggedCount: 3,
      pendingExerciseCount: 1,
    });
  });

  test("an exercise that was skipped on a rest day is not counted", () => {
    const [exercise] = planTasks(buildPlan({ assignments: [buildAssignment()] }), TODAY);
    expect(countDay([{ ...exercise, status: "skipped" }], true)).toMatchObject({
      taskCount: 0,
      exerciseCount: 0,
    });
  });

  test("an unfinished today does not break it", () => {
    expect(getCurrentStreak([COMPLETE, COMPLETE, MISSED])).toBe(2);
  });

  test("today adds as soon as it reaches 80%", () => {
    expect(getCurrentStreak([COMPLETE, buildDay(4, 5)])).toBe(2);
  });

  test("a missed day resets it and keeps the best", () => {
    const history = buildHistory([COMPLETE, COMPLETE, MISSED, COMPLETE]);
    expect(computeStreak(history, TODAY)).toEqual({ current: 1, best: 2 });
  });

  test("case 14: tasks only on 1, 3 and 5 March give a streak of 3 and 100% adherence on the 6th", () => {
    const plan = buildPlan({ assignments: [buildAssignment({ daysOfWeek: [1, 3, 5] })] });
    const countsByDate = completePlan(plan, "2027-03-01", "2027-03-06");
    expect(computeStreak(countsByDate, "2027-03-06").current).toBe(3);
    expect(computeAdherence({ countsByDate, joinedOn: JOINED_ON }, "2027-03-06")).toMatchObject({
      scheduledCount: 3,
      percent: 100,
    });
  });

  test("case 15: five rest days with care logged take a streak of 12 to 18 and count no exercise", () => {
    const plan = buildPlan({
      routineItems: [buildRoutineItem(), buildRoutineItem({ id: "pill", kind: "medication", dose: "20 mg" })],
      assignments: [buildAssignment()],
      schedule: { ...EMPTY_SCHEDULE, restDates: listDates("2027-03-10", "2027-03-14") },
    });
    const history = completePlan(plan, "2027-02-26", "2027-03-15");
    expect(computeStreak(history, "2027-03-09").current).toBe(12);
    expect(computeStreak(history, "2027-03-15").current).toBe(18);
    expect(sumPractice(history, "2027-03-10", "2027-03-14").scheduledCount).toBe(0);
  });

  test("it equals the number of streak days after the last missed day", () => {
    fc.assert(
      fc.property(anyDays, (days) => {
        const lastMissIndex = days
          .slice(0, -1)
          .findLastIndex((day) => day.taskCount > 0 && !isStreakDay(day));
        expect(getCurrentStreak(days)).toBe(days.slice(lastMissIndex + 1).filter(isStreakDay).length);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("inserting a day without tasks before today changes nothing", () => {
    fc.assert(
      fc.property(anyDays, fc.nat(), (days, offset) => {
        const index = offset % days.length;
        expect(getCurrentStreak([...days.slice(0, index), EMPTY, ...days.slice(index)])).toBe(
          getCurrentStreak(days),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("completing a day late never shortens it", () => {
    fc.assert(
      fc.property(anyDays, fc.nat(), (days, offset) => {
        const repairedDays = days.map((day, index) => (index === offset % days.length ? COMPLETE : day));
        expect(getCurrentStreak(repairedDays)).toBeGreaterThanOrEqual(getCurrentStreak(days));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("summarizeHistory", () => {
  test("its window gives the same streak as the whole history, on later days too", () => {
    fc.assert(
      fc.property(anyDays, fc.nat(3), (days, elapsedDays) => {
        const history = buildHistory(days);
        const { countsByDate, streakBeforeWindow } = summarizeHistory(history, JOINED_ON, TODAY);
        const readDate = addDays(TODAY, elapsedDays);
        expect(computeStreak(countsByDate, readDate, streakBeforeWindow).current).toBe(
          computeStreak(history, readDate).current,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("days before the family joined have no effect", () => {
    fc.assert(
      fc.property(anyDays, anyDays, (earlierDays, days) => {
        const joinedOn = addDays(TODAY, 1 - days.length);
        expect(summarizeHistory(buildHistory([...earlierDays, ...days]), joinedOn, TODAY)).toEqual(
          summarizeHistory(buildHistory(days), joinedOn, TODAY),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("it holds 35 days of a 400-day streak", () => {
    const summary = summarizeHistory(buildHistory(Array(400).fill(COMPLETE)), JOINED_ON, TODAY);
    expect(Object.keys(summary.countsByDate)).toHaveLength(35);
    expect(summary).toMatchObject({ streakBeforeWindow: 365, bestStreak: 400 });
  });

  test("it reports the last date with a log", () => {
    const { lastLoggedDate } = summarizeHistory(buildHistory([COMPLETE, MISSED, MISSED]), JOINED_ON, TODAY);
    expect(lastLoggedDate).toBe("2027-03-13");
  });
});

describe("adherence", () => {
  test("it shows its counts and what remains today", () => {
    const adherence = getAdherence([...Array(6).fill(COMPLETE), MISSED]);
    expect(adherence.percent).toBe(86);
    expect(formatAdherenceCounts(adherence)).toBe("12 of 14, 2 still to do today");
  });

  test("it has no percentage when nothing was scheduled", () => {
    expect(getAdherence([EMPTY]).percent).toBeNull();
  });

  test("a family on paper is never at 0%", () => {
    const { countsByDate } = summarizeHistory(buildHistory([MISSED, MISSED]), null, TODAY);
    expect(computeAdherence({ countsByDate, joinedOn: null }, TODAY)).toMatchObject({
      isOnPaper: true,
      percent: null,
    });
  });

  test("it totals exactly today and the six days before", () => {
    fc.assert(
      fc.property(anyDays, (days) => {
        const week = days.slice(-7);
        expect(getAdherence(days)).toMatchObject({
          completedCount: week.reduce((sum, day) => sum + day.completedExerciseCount, 0),
          scheduledCount: week.reduce((sum, day) => sum + day.exerciseCount, 0),
        });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("streak chart", () => {
  const days = listChartDays(buildHistory([{ ...COMPLETE, isRestDay: true }, EMPTY, buildDay(1, 4)]), TODAY);

  test("each day has its completed share", () => {
    expect(days.slice(-4).map((day) => day.completedFraction)).toEqual([null, 1, null, 0.25]);
  });

  test("its text alternative counts streak days and rest days", () => {
    expect(describeChartDays(days)).toBe("Last 14 days: 1 day with at least 80% done, 1 rest day.");
  });
});
