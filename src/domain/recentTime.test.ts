import { expect, test } from "vitest";
import { createFormatter } from "./formatter";
import { formatRecentTime } from "./recentTime";

const context = {
  today: "2027-01-07",
  timezone: "America/New_York",
  formatter: createFormatter({ locale: "en-US", uses24HourClock: true, firstWeekday: 0, weightUnit: "lb" }),
};

test.each([
  ["2027-01-08T03:05:00Z", "22:05"],
  ["2027-01-07T03:05:00Z", "Wed"],
  ["2027-01-01T12:00:00Z", "Fri"],
  ["2026-12-31T12:00:00Z", "Dec 31"],
  ["2026-01-07T12:00:00Z", "January 7, 2026"],
  ["2030-01-07T12:00:00Z", ""],
])("formats %s as %j", (isoText, expected) => {
  expect(formatRecentTime(Date.parse(isoText), context)).toBe(expected);
});
