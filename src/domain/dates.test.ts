import { IANAZone } from "luxon";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import {
  getEpochMs,
  getLocalDate,
  getNextMidnightMs,
  getWeekStart,
  isValidTimezone,
  listDates,
} from "./dates";

test("the local date is the household's, not UTC's", () => {
  expect(getLocalDate(Date.parse("2027-06-11T04:30:00Z"), "America/Los_Angeles")).toBe("2027-06-10");
});

test("a wall-clock time inside the spring clock change moves forward", () => {
  expect(getEpochMs("2027-03-14", "02:30", "America/New_York")).toBe(Date.parse("2027-03-14T07:30:00Z"));
});

test("the next midnight is 23 hours after the start of the spring clock-change day", () => {
  expect(getNextMidnightMs(Date.parse("2027-03-14T05:00:00Z"), "America/New_York")).toBe(
    Date.parse("2027-03-15T04:00:00Z"),
  );
});

test("a day whose midnight is skipped starts at 01:00", () => {
  const startMs = getNextMidnightMs(Date.parse("2027-03-13T18:00:00Z"), "America/Havana");
  expect([getLocalDate(startMs - 1, "America/Havana"), getLocalDate(startMs, "America/Havana")]).toEqual([
    "2027-03-13",
    "2027-03-14",
  ]);
});

test.each([
  [0, "2027-03-07"],
  [1, "2027-03-01"],
  [6, "2027-03-06"],
])("with first weekday %i, the week of Sunday 7 March starts on %s", (firstWeekday, expected) => {
  expect(getWeekStart("2027-03-07", firstWeekday)).toBe(expected);
});

test("a reversed date range is empty", () => {
  expect(listDates("2027-03-02", "2027-02-27")).toEqual([]);
});

describe("on a phone whose zone data predates Europe/Kyiv", () => {
  beforeEach(() => {
    IANAZone.resetCache();
    vi.spyOn(IANAZone, "isValidZone").mockImplementation((timezone) => timezone !== "Europe/Kyiv");
  });

  afterEach(() => {
    vi.restoreAllMocks();
    IANAZone.resetCache();
  });

  test("the zone is valid", () => {
    expect(isValidTimezone("Europe/Kyiv")).toBe(true);
  });

  test("a wall-clock time converts with the zone's rules", () => {
    expect(getEpochMs("2027-07-01", "08:00", "Europe/Kyiv")).toBe(Date.parse("2027-07-01T05:00Z"));
  });

  test("the local date follows the zone's rules", () => {
    expect(getLocalDate(Date.parse("2027-07-01T21:30Z"), "Europe/Kyiv")).toBe("2027-07-02");
  });
});
