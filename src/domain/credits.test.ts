import { expect, test } from "vitest";
import { getCreditBalance } from "./credits";

const account = {
  planTier: "free",
  assistantCreditsUsed: 20,
  creditsPeriodStart: "2027-01-31",
  createdAt: Date.parse("2027-01-31T10:00Z"),
} as const;

test("used credits stay used until the period ends", () => {
  expect(getCreditBalance(account, Date.parse("2027-02-27T23:59Z")).remainingCount).toBe(0);
});

test("a short month renews on its last day without shifting the next renewal", () => {
  expect(getCreditBalance(account, Date.parse("2027-02-28T00:00Z"))).toMatchObject({
    remainingCount: 20,
    renewsOn: "2027-03-31",
  });
});

test("the balance is not negative after Pro lapses", () => {
  expect(getCreditBalance({ ...account, assistantCreditsUsed: 150 }, account.createdAt).remainingCount).toBe(
    0,
  );
});
