import { expect, test } from "vitest";
import { parseInviteToken } from "./inviteLinks";

const TOKEN = "0123456789abcdef0123456789abcdef";
const LINK = `https://app.example.com/invite/${TOKEN}`;

test.each([
  ["a clean link", LINK],
  ["a link inside a message", `Hi Sam! Here it is: ${LINK}. And bring a mat`],
  ["a link followed by a word of hexadecimal letters", `${LINK} added`],
  ["a link in capitals with spaces around it", `  ${LINK.toUpperCase()}\n`],
  ["a link in angle brackets", `<${LINK}>`],
  ["a link with tracking parameters", `${LINK}/?utm_source=mail#top`],
  ["a link wrapped in a quoted reply", `> ${LINK.slice(0, 45)}\r\n> ${LINK.slice(45)}`],
  ["a link with a zero-width space", `${LINK.slice(0, 45)}\u200b${LINK.slice(45)}`],
  [
    "a link inside a mail scanner's redirect",
    `https://scan.example.com/?url=${encodeURIComponent(LINK)}&id=1`,
  ],
  ["an app link", `treatpouch://invite/${TOKEN}`],
  ["a bare token with a full stop", `${TOKEN}.`],
])("parses %s", (_, text) => {
  expect(parseInviteToken(text)).toBe(TOKEN);
});

test.each([
  ["empty text", ""],
  ["a truncated link", LINK.slice(0, -1)],
  ["a calendar link", `https://example.com/calendarFeed/${TOKEN}.ics`],
])("finds no token in %s", (_, text) => {
  expect(parseInviteToken(text)).toBeNull();
});
