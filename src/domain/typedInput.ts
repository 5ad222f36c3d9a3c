import { convertMinutesToTime, convertTimeToMinutes, type LocalTime } from "./dates";

const TIME_PATTERN = /^(\d{1,2})(?:\s*[:.,h\s]?\s*(\d{2}))?\s*(?:h|([ap])\.?\s*(?:m\.?)?)?$/;

/** Parses "7:30", "7.30 pm", "0730" or "7pm". Returns null when `text` is not a time of day. */
export function parseTypedTime(text: string): LocalTime | null {
  const match = TIME_PATTERN.exec(text.normalize("NFKC").trim().toLowerCase());
  if (!match) return null;
  const [, hourText, minuteText = "0", meridiem] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (hour > 23 || minute > 59 || (meridiem === "a" && hour > 12)) return null;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === "p" ? 12 : 0) : hour;
  return convertMinutesToTime(hourOfDay * 60 + minute);
}

/** On a 12-hour clock, "8:05" is the one of 8:05 AM and 8:05 PM that is nearer to `referenceTime`. */
export function parseTypedTimeNear(text: string, referenceTime: LocalTime): LocalTime | null {
  const time = parseTypedTime(text);
  const afternoonTime = parseTypedTime(`${text} pm`);
  // The suffix parses only where `text` has none. A leading zero marks a 24-hour time.
  if (time === null || afternoonTime === null || text.trim().startsWith("0")) return time;
  const getDistanceMin = (candidate: LocalTime): number =>
    Math.abs(convertTimeToMinutes(candidate) - convertTimeToMinutes(referenceTime));
  return getDistanceMin(afternoonTime) < getDistanceMin(time) ? afternoonTime : time;
}

/** Lower-cases and removes accents and repeated whitespace, so that search matches text as people type it. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
}

/** True when every word of `searchText` occurs in `text`. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(searchText)
    .split(" ")
    .every((word) => normalizedText.includes(word));
}
