import { expect, test } from "vitest";
import { formatTimezoneName } from "./timezoneName";
import { searchTimezones } from "./timezones";

test.each([
  ["new york ", "America/New_York"],
  ["São Paulo", "America/Sao_Paulo"],
  ["germany", "Europe/Berlin"],
  ["Pacific", "America/Los_Angeles"],
  ["europe/london", "Europe/London"],
])('searching "%s" finds %s', (searchText, timezone) => {
  expect(searchTimezones(searchText)).toContain(timezone);
});

test.each([
  ["America/Argentina/Buenos_Aires", "Buenos Aires"],
  ["Etc/GMT+5", "UTC-5"],
  ["UTC", "UTC"],
])("%s is named %s", (timezone, name) => {
  expect(formatTimezoneName(timezone)).toBe(name);
});
