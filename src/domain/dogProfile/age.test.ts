import { expect, test } from "vitest";
import { formatAge } from "./age";

test.each([
  ["2027-03-10", "Newborn"],
  ["2027-01-04", "10 weeks"],
  ["2026-11-15", "4 months"],
  ["2025-03-16", "23 months"],
  ["2025-03-15", "2 years"],
])("on 15 March 2027 a dog born on %s is %s", (birthDate, expected) => {
  expect(formatAge(birthDate, "2027-03-15")).toBe(expected);
});
