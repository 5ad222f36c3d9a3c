import { expect, test } from "vitest";
import { EMPTY_SCHEDULE } from "../records/plan";
import { addRestRange, createRestRangeSchema, listRestRanges, removeRestRange } from "./restDays";

const TODAY = "2027-03-10";
const RANGE = { startDate: "2027-03-10", endDate: "2027-03-14" };
const SCHEDULE = addRestRange(EMPTY_SCHEDULE, RANGE);

test("overlapping ranges become one", () => {
  const schedule = addRestRange(SCHEDULE, { startDate: "2027-03-13", endDate: "2027-03-16" });
  expect(listRestRanges(schedule, TODAY)).toEqual([{ startDate: "2027-03-10", endDate: "2027-03-16" }]);
});

test("a range in progress is listed from today", () => {
  expect(listRestRanges(SCHEDULE, "2027-03-12")).toEqual([
    { startDate: "2027-03-12", endDate: "2027-03-14" },
  ]);
});

test("removing a range keeps the others", () => {
  const schedule = addRestRange(SCHEDULE, { startDate: "2027-03-20", endDate: "2027-03-20" });
  expect(removeRestRange(schedule, RANGE).restDates).toEqual(["2027-03-20"]);
});

test.each([
  { startDate: "2027-03-09", endDate: "2027-03-10", field: "startDate" },
  { startDate: "2027-03-12", endDate: "2027-03-11", field: "endDate" },
  { startDate: "2027-03-10", endDate: "2028-03-10", field: "endDate" },
])("rejects $startDate to $endDate at $field", ({ field, ...range }) => {
  expect(createRestRangeSchema(TODAY).safeParse(range).error?.issues).toMatchObject([{ path: [field] }]);
});
