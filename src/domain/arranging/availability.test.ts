import { expect, test } from "vitest";
import { parseWindows } from "../../../test/unit/arranging";
import { createFormatter } from "../formatter";
import { EMPTY_AVAILABILITY, freeTimeFormSchema, listWindows, replaceWindows } from "./availability";
import { formatWindow } from "./describeAvailability";

function parseForm(windowText: string) {
  return freeTimeFormSchema.safeParse({ windows: parseWindows(windowText), weekdays: [1] });
}

test("overlapping and touching windows merge", () => {
  const windows = parseWindows("18:30-19:30", "07:00-08:00", "18:00-19:00", "19:30-20:00", "18:10-18:20");

  expect(replaceWindows(EMPTY_AVAILABILITY, [1], windows).windows).toEqual([
    { weekday: 1, start: "07:00", end: "08:00" },
    { weekday: 1, start: "18:00", end: "20:00" },
  ]);
});

test("copying replaces the windows of the chosen days only", () => {
  const mornings = replaceWindows(EMPTY_AVAILABILITY, [1, 2, 3], parseWindows("07:00-08:00"));
  const availability = replaceWindows(mornings, [1, 2], parseWindows("18:00-19:00"));

  expect([1, 2, 3].map((weekday) => listWindows(availability, weekday))).toEqual([
    parseWindows("18:00-19:00"),
    parseWindows("18:00-19:00"),
    parseWindows("07:00-08:00"),
  ]);
});

test.each(["19:00-18:00", "18:00-18:00"])("reports the window %s at its end field", (windowText) => {
  expect(parseForm(windowText).error?.issues).toMatchObject([
    { path: ["windows", 0, "end"], message: "The end has to be after the start." },
  ]);
});

test("a malformed start does not also mark the end", () => {
  expect(parseForm("soon-18:00").error?.issues).toMatchObject([{ path: ["windows", 0, "start"] }]);
});

test("a window can last until midnight", () => {
  expect(parseForm("22:00-00:00").data?.windows).toEqual(parseWindows("22:00-23:59"));
});

test.each([
  ["18:00-19:00", true, /^18:00–19:00$/],
  ["18:00-19:00", false, /^6:00–7:00\sPM$/],
  ["11:00-13:00", false, /^11:00\sAM–1:00\sPM$/],
])("formats %s when uses24HourClock is %s", (windowText, uses24HourClock, expected) => {
  const formatter = createFormatter({ locale: "en-US", uses24HourClock, firstWeekday: 0, weightUnit: "lb" });
  expect(formatWindow(parseWindows(windowText)[0]!, formatter)).toMatch(expected);
});
