import { expect, test } from "vitest";
import { convertMinutesToTime } from "./dates";
import { createFormatter } from "./formatter";
import { emailSchema } from "./records/fields";
import { matchesSearch, parseTypedTime, parseTypedTimeNear } from "./typedInput";

test.each([
  ["7:30", "07:30"],
  ["7.30 pm", "19:30"],
  [" 7:30PM ", "19:30"],
  ["7 p.m.", "19:00"],
  ["730", "07:30"],
  ["1930", "19:30"],
  ["19h30", "19:30"],
  ["12 am", "00:00"],
  ["12:15 pm", "12:15"],
  ["７：３０", "07:30"],
])("the typed time %j is %s", (text, expected) => {
  expect(parseTypedTime(text)).toBe(expected);
});

test.each(["", "25:00", "7:75", "7:3", "13 am", "soon"])("%j is not a time", (text) => {
  expect(parseTypedTime(text)).toBeNull();
});

test.each([true, false])("every displayed time parses back when uses24HourClock is %s", (uses24HourClock) => {
  const { formatTime } = createFormatter({
    locale: "en-US",
    uses24HourClock,
    firstWeekday: 0,
    weightUnit: "kg",
  });
  const times = Array.from({ length: 24 * 60 }, (_, minute) => convertMinutesToTime(minute));
  expect(times.map((time) => parseTypedTime(formatTime(time)))).toEqual(times);
});

test("an email with capitals and a trailing space equals the clean one", () => {
  expect(emailSchema.parse("Sam@Example.COM ")).toBe("sam@example.com");
});

test("search ignores case, accents, curly apostrophes and word order", () => {
  expect(matchesSearch("Zoë O'Brien", "  o’brien ZOE")).toBe(true);
});

test.each([
  ["8:05", "20:40", "20:05"],
  ["8:05 am", "20:40", "08:05"],
  ["08:05", "20:40", "08:05"],
  ["11", "12:00", "11:00"],
  ["12:30", "07:00", "12:30"],
  ["19:00", "07:00", "19:00"],
])('on a 12-hour clock, "%s" near %s is %s', (text, referenceTime, expectedTime) => {
  expect(parseTypedTimeNear(text, referenceTime)).toBe(expectedTime);
});
