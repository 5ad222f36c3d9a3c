import { expect, test } from "vitest";
import { createPhoneUrl } from "./phoneNumber";

test.each([
  ["(555) 010-4567", "tel:5550104567"],
  ["555.010.4567 ext. 12", "tel:5550104567"],
  ["+44 (0)20 7946 0000", "tel:+442079460000"],
  ["(+44) 20 7946 0000", "tel:+442079460000"],
  ["24h line: 555–010–4567", "tel:5550104567"],
  ["555 010 4567 or 555 010 9999", "tel:5550104567"],
  ["555 010 4567 / 555 010 9999", null],
  ["ask Sam", null],
])("%s dials %s", (text, expectedUrl) => {
  expect(createPhoneUrl(text)).toBe(expectedUrl);
});
