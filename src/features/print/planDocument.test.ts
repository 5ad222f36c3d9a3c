import { parse } from "node-html-parser";
import { renderSVG } from "uqr";
import { expect, test } from "vitest";
import { createLog } from "@/domain/day/createLog";
import { planTasks } from "@/domain/day/planTasks";
import { createFormatter } from "@/domain/formatter";
import { EMPTY_SCHEDULE, type Plan } from "@/domain/records/plan";
import type { Log } from "@/domain/records/task";
import { planPrintedWeek } from "@/domain/training/printedWeek";
import { buildAssignment, buildPlan, buildRoutineItem } from "../../../dev/seed/records";
import { renderPlanDocument, type PlanDocument } from "./planDocument";

const MONDAY = "2027-03-01";

function renderPlan(
  plan: Partial<Plan>,
  { logs = [], ...overrides }: Partial<PlanDocument> & { logs?: Log[] } = {},
) {
  return parse(
    renderPlanDocument({
      dog: { name: "Biscuit", trainerName: "Dana Whitfield" },
      week: planPrintedWeek(buildPlan(plan), logs, MONDAY),
      inviteUrl: null,
      formatter: createFormatter({
        locale: "en-GB",
        uses24HourClock: true,
        firstWeekday: 1,
        weightUnit: "kg",
      }),
      ...overrides,
    }),
  );
}

function countBoxesByDay(plan: Partial<Plan>) {
  const dayCards = renderPlan(plan).querySelectorAll(".card").slice(0, 7);
  return dayCards.map((card) => card.querySelectorAll(".box").length);
}

test("each task has a box on its own day", () => {
  const assignments = [buildAssignment({ daysOfWeek: [1, 3, 5], frequencyPerDay: 2 })];
  expect(countBoxesByDay({ assignments, routineItems: [buildRoutineItem()] })).toEqual([3, 1, 3, 1, 3, 1, 1]);
});

test("a rest day has no exercise", () => {
  const schedule = { ...EMPTY_SCHEDULE, restDates: ["2027-03-02"] };
  expect(countBoxesByDay({ assignments: [buildAssignment()], schedule })).toEqual([1, 0, 1, 1, 1, 1, 1]);
});

test("an assignment that has ended gets no instructions", () => {
  expect(renderPlan({ assignments: [buildAssignment({ endDate: "2027-02-28" })] }).text).not.toContain(
    "Settle on mat",
  );
});

test("a dose that was given today is printed as done", () => {
  const routineItems = [buildRoutineItem({ kind: "medication", title: "Fluoxetine", dose: "20 mg" })];
  const [dose] = planTasks(buildPlan({ routineItems }), MONDAY);
  const author = { authorId: "sam", authorName: "Sam Rivera" };
  const log = createLog(dose!, {}, { logId: "log", author, nowMs: 1, seenLogs: [] });

  const firstTask = renderPlan({ routineItems }, { logs: [log] }).querySelector(".task");

  expect(firstTask?.text.replace(/\s+/g, " ").trim()).toBe("✓ Fluoxetine · 20 mg Done by Sam 07:30");
});

test("a medication's note is printed", () => {
  const routineItems = [
    buildRoutineItem({ kind: "medication", title: "Carprofen", note: "Give with food." }),
  ];
  expect(renderPlan({ routineItems }).querySelector(".callout")?.text).toBe("Carprofen: Give with food.");
});

test("markup in any text stays text", () => {
  const text = `</title><img src="x"> Sit & "stay"`;
  const assignment = buildAssignment({
    title: text,
    body: text,
    steps: [text],
    successCriteria: text,
    note: text,
  });

  const document = renderPlan(
    { assignments: [assignment], routineItems: [buildRoutineItem({ title: text, dose: text })] },
    { dog: { name: text, trainerName: text } },
  );

  expect(document.querySelectorAll("img")).toHaveLength(0);
  expect(document.querySelector(".assignment h3")?.text).toBe(text);
});

test("the QR code encodes the invite link", () => {
  const inviteUrl = "https://app.treatpouch.test/invite/abc123";
  const expectedPath = parse(renderSVG(inviteUrl, { ecc: "M", border: 4 })).querySelector("path")!;
  expect(renderPlan({}, { inviteUrl }).querySelector("path")?.attributes.d).toBe(expectedPath.attributes.d);
});
