import { expect, test } from "vitest";
import { buildAssignment, buildPlan, buildRoutineItem } from "../../../dev/seed/records";
import { parseWindows } from "../../../test/unit/arranging";
import { ALL_WEEKDAYS } from "../dates";
import { createLog } from "../day/createLog";
import { foldDay } from "../day/foldLogs";
import { planTasks } from "../day/planTasks";
import { EMPTY_SCHEDULE, type Plan } from "../records/plan";
import { acceptArrangement, listWeekDates, type Arrangement } from "./acceptArrangement";
import { EMPTY_AVAILABILITY, replaceWindows } from "./availability";
import { findConflict, hasStalePlacement } from "./findConflict";
import { listDateItems, type ArrangingContext } from "./listItems";
import { pruneSchedule } from "./pruneSchedule";

const MONDAY = "2027-03-01";
const TUESDAY = "2027-03-02";
const NEXT_MONDAY = "2027-03-08";
const ARRANGED = { Recall: "18:00", Settle: "18:25" };
const UNTIMED = { Recall: null, Settle: null };
const RECALL_AT_SEVEN = { [MONDAY]: { Recall_1: { time: "07:00", isHandPlaced: true } } };

function createAvailability(windowText: string) {
  return replaceWindows(EMPTY_AVAILABILITY, ALL_WEEKDAYS, parseWindows(windowText));
}

/** Biscuit has two 15-minute exercises, and the household is free from 18:00 to 19:00. */
function buildContext(planOverrides: Partial<Plan> = {}): ArrangingContext {
  const assignments = ["Recall", "Settle"].map((title) =>
    buildAssignment({ id: title, title, durationMin: 15 }),
  );
  return {
    dog: { id: "biscuit", name: "Biscuit", plan: buildPlan({ assignments, ...planOverrides }), logs: [] },
    otherDogs: [],
    availability: createAvailability("18:00-19:00"),
  };
}

function acceptPreview(context: ArrangingContext, overrides: Partial<Arrangement> = {}): ArrangingContext {
  const schedule = acceptArrangement(
    context,
    { scope: "weekday", date: MONDAY, editsByDate: {}, everyDayEdits: {}, scopesByDate: {}, ...overrides },
    MONDAY,
  );
  return { ...context, dog: { ...context.dog, plan: { ...context.dog.plan, schedule } } };
}

function logRecall(context: ArrangingContext): ArrangingContext {
  const task = planTasks(context.dog.plan, MONDAY).find(({ title }) => title === "Recall")!;
  const author = { authorId: "sam", authorName: "Sam" };
  const log = createLog(task, {}, { logId: "log", author, nowMs: 0, seenLogs: [] });
  return { ...context, dog: { ...context.dog, logs: [log] } };
}

/** The times that Today shows on `date`. */
function getTimesByTitle({ dog }: ArrangingContext, date: string) {
  const logs = dog.logs.filter((log) => log.date === date);
  return Object.fromEntries(
    foldDay(planTasks(dog.plan, date), logs).map((task) => [task.title, task.scheduledTime]),
  );
}

function listTimes(context: ArrangingContext, dates: string[]) {
  return dates.map((date) => getTimesByTitle(context, date));
}

test("an arrangement holds for its weekday from then on", () => {
  const context = acceptPreview(buildContext());
  expect(listTimes(context, [MONDAY, TUESDAY, NEXT_MONDAY])).toEqual([ARRANGED, UNTIMED, ARRANGED]);
});

test("'this day only' leaves the following weeks alone", () => {
  const context = acceptPreview(buildContext(), { scope: "date" });
  expect(listTimes(context, [MONDAY, NEXT_MONDAY])).toEqual([ARRANGED, UNTIMED]);
});

test("the whole week can be arranged at once", () => {
  const context = acceptPreview(buildContext(), { scope: "week" });
  expect(listTimes(context, listWeekDates(NEXT_MONDAY))).toEqual(Array(7).fill(ARRANGED));
});

test("accepting twice stores the same schedule", () => {
  const context = acceptPreview(buildContext(), { scope: "week", editsByDate: RECALL_AT_SEVEN });
  expect(acceptPreview(context, { scope: "week" })).toEqual(context);
});

test("an item that did not fit is flagged", () => {
  const { dog } = acceptPreview({ ...buildContext(), availability: createAvailability("18:00-18:20") });
  expect(planTasks(dog.plan, MONDAY).map((task) => task.hasNoFreeTime)).toEqual([false, true]);
});

test("a hand-placed item survives new free time", () => {
  const context = acceptPreview(buildContext(), { editsByDate: RECALL_AT_SEVEN });
  const rearranged = acceptPreview({ ...context, availability: createAvailability("12:00-13:00") });
  expect(getTimesByTitle(rearranged, MONDAY)).toEqual({ Recall: "07:00", Settle: "12:00" });
});

test("arranging the week keeps a 'this day only' time on that date alone", () => {
  const context = acceptPreview(buildContext(), { scope: "date", editsByDate: RECALL_AT_SEVEN });
  const times = listTimes(acceptPreview(context, { scope: "week" }), [MONDAY, NEXT_MONDAY]);
  expect(times).toEqual([{ Recall: "07:00", Settle: "18:00" }, ARRANGED]);
});

test.each(["weekday", "week"] as const)(
  "Monday's 'this day only' edit stays on its date when Tuesday is saved by %s",
  (scope) => {
    const context = acceptPreview(buildContext(), {
      scope,
      date: TUESDAY,
      editsByDate: RECALL_AT_SEVEN,
      scopesByDate: { [MONDAY]: "date" },
    });
    const [monday, nextMonday] = listTimes(context, [MONDAY, NEXT_MONDAY]);
    expect(monday.Recall).toBe("07:00");
    expect(nextMonday.Recall).not.toBe("07:00");
  },
);

test.each([
  ["weekday", "18:00"],
  ["date", "07:00"],
] as const)(
  "an exercise hand-placed by %s stays at %s when a rest day is arranged and then cancelled",
  (scope, time) => {
    const routineItems = [buildRoutineItem({ kind: "walk", title: "Walk", times: [null] })];
    const editsByDate = { [MONDAY]: { Recall_1: { time, isHandPlaced: true } } };
    const setRestDates = ({ dog }, restDates) =>
      buildContext({ routineItems, schedule: { ...dog.plan.schedule, restDates } });
    const arranged = acceptPreview(buildContext({ routineItems }), { scope, editsByDate });

    const rearranged = acceptPreview(setRestDates(arranged, [MONDAY]), { scope: "week" });

    expect(getTimesByTitle(setRestDates(rearranged, []), MONDAY).Recall).toBe(time);
  },
);

test.each(["week", "date"] as const)(
  "saved by %s, an every-day time reaches a weekday that also has a one-day edit",
  (scope) => {
    const everyDayEdits = { Settle_1: { time: "17:00", isHandPlaced: true } };
    const context = acceptPreview(buildContext(), {
      scope,
      date: MONDAY,
      editsByDate: { [MONDAY]: { ...RECALL_AT_SEVEN[MONDAY], ...everyDayEdits } },
      everyDayEdits,
      scopesByDate: { [MONDAY]: "date" },
    });
    expect(getTimesByTitle(context, NEXT_MONDAY)).toEqual({ Recall: "18:00", Settle: "17:00" });
  },
);

test("a logged item stays put today and follows the new arrangement next week", () => {
  const logged = logRecall(acceptPreview(buildContext()));
  const context = acceptPreview({ ...logged, availability: createAvailability("12:00-13:00") });
  expect(listTimes(context, [MONDAY, NEXT_MONDAY])).toEqual([
    { Recall: "18:00", Settle: "12:00" },
    { Recall: "12:00", Settle: "12:25" },
  ]);
});

test("arranging on a rest day still times the exercises of the following weeks", () => {
  const context = acceptPreview(buildContext({ schedule: { ...EMPTY_SCHEDULE, restDates: [MONDAY] } }));
  expect(listTimes(context, [MONDAY, NEXT_MONDAY])).toEqual([{}, ARRANGED]);
});

test.each(["once", "monthly"] as const)(
  "a long '%s' task takes the free time of its own date only",
  (type) => {
    const vet = buildRoutineItem({
      kind: "custom",
      title: "Vet",
      times: ["18:00"],
      durationMin: 60,
      recurrence: { type },
      startDate: MONDAY,
    });
    const context = acceptPreview(buildContext({ routineItems: [vet] }));
    expect(listTimes(context, [MONDAY, NEXT_MONDAY])).toEqual([{ ...UNTIMED, Vet: "18:00" }, ARRANGED]);
  },
);

test("nothing is laid over a dose that falls on this weekday only in some weeks", () => {
  const pill = buildRoutineItem({
    kind: "medication",
    title: "Pill",
    times: ["18:00"],
    recurrence: { type: "interval", intervalDays: 2 },
    startDate: TUESDAY,
  });
  const context = acceptPreview(buildContext({ routineItems: [pill] }));
  expect(getTimesByTitle(context, NEXT_MONDAY)).toEqual({ Pill: "18:00", Recall: "18:10", Settle: "18:35" });
});

test.each(["meal", "medication", "management"] as const)("an untimed %s item stays untimed", (kind) => {
  const { dog } = acceptPreview(buildContext({ routineItems: [buildRoutineItem({ kind, times: [null] })] }));
  expect(planTasks(dog.plan, MONDAY).at(-1)).toMatchObject({
    kind,
    scheduledTime: null,
    hasNoFreeTime: false,
  });
});

test.each([
  { scope: "weekday", date: MONDAY },
  { scope: "date", date: NEXT_MONDAY },
] as const)("a second dog avoids the minutes that the first has by $scope", (arrangement) => {
  const biscuit = acceptPreview(buildContext(), arrangement);
  const plan = buildPlan({
    assignments: [buildAssignment({ id: "Recall", title: "Recall", durationMin: 10 })],
  });
  const juno = acceptPreview({
    ...biscuit,
    dog: { id: "juno", name: "Juno", plan, logs: [] },
    otherDogs: [biscuit.dog],
  });
  expect(getTimesByTitle(juno, NEXT_MONDAY)).toEqual({ Recall: "18:50" });
});

test("manual mode saves the owner's times and adds none", () => {
  const context = buildContext();
  const manual = { ...context, availability: { ...context.availability, isManual: true } };
  const { dog } = acceptPreview(manual, { editsByDate: RECALL_AT_SEVEN });
  expect(planTasks(dog.plan, NEXT_MONDAY)).toMatchObject([
    { title: "Recall", scheduledTime: "07:00" },
    { title: "Settle", scheduledTime: null, hasNoFreeTime: false },
  ]);
});

test.each([
  ["07:15", undefined],
  ["07:20", "Breakfast"],
  ["18:25", undefined],
])("a 15-minute exercise set to %s conflicts with %s", (time, expectedTitle) => {
  const context = acceptPreview(buildContext({ routineItems: [buildRoutineItem()] }));
  const recall = listDateItems(context, MONDAY, {}).find(({ title }) => title === "Recall")!;
  expect(findConflict(context, {}, [MONDAY], { ...recall, time })?.item.title).toBe(expectedTitle);
});

test.each([
  ["18:10", true],
  ["18:15", false],
])("a meal added at %s after arranging makes a placement stale: %s", (time, expected) => {
  const { schedule } = acceptPreview(buildContext()).dog.plan;
  const context = buildContext({ schedule, routineItems: [buildRoutineItem({ times: [time] })] });
  expect(hasStalePlacement(context, MONDAY)).toBe(expected);
});

test("pruning removes only past dates", () => {
  const schedule = {
    placementsByWeekday: { 1: {} },
    placementsByDate: { [MONDAY]: {}, [TUESDAY]: {} },
    restDates: [MONDAY, TUESDAY],
  };
  expect(pruneSchedule(schedule, TUESDAY)).toEqual({
    placementsByWeekday: { 1: {} },
    placementsByDate: { [TUESDAY]: {} },
    restDates: [TUESDAY],
  });
});
