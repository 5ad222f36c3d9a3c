import { DateTime, IANAZone } from "luxon";

/** A calendar date without a zone, as "YYYY-MM-DD". String order equals date order. */
export type LocalDate = string;
/** A wall-clock time, as "HH:mm". String order equals time order. */
export type LocalTime = string;

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
/** Stored weekdays are always 0 (Sunday) to 6 (Saturday), whichever day a device's week starts on. */
export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** The zones that IANA has added since 2017, each with an older zone that has the same rules today. */
const OLDER_EQUIVALENT_TIMEZONES = new Map([
  ["America/Ciudad_Juarez", "America/Denver"],
  ["America/Coyhaique", "Etc/GMT+3"],
  ["America/Nuuk", "America/Godthab"],
  ["America/Punta_Arenas", "Etc/GMT+3"],
  ["Asia/Qostanay", "Asia/Aqtobe"],
  ["Europe/Kyiv", "Europe/Kiev"],
  ["Pacific/Kanton", "Pacific/Enderbury"],
]);

/** A phone uses the zone data of its operating system, which can be older than a household's `timezone`. */
function resolveTimezone(timezone: string): string {
  const equivalent = OLDER_EQUIVALENT_TIMEZONES.get(timezone);
  return equivalent && !IANAZone.create(timezone).isValid ? equivalent : timezone;
}

export function isValidTimezone(timezone: string): boolean {
  return IANAZone.create(resolveTimezone(timezone)).isValid;
}

export function getLocalDate(epochMs: number, timezone: string): LocalDate {
  return formatWallClock(epochMs, timezone).slice(0, 10);
}

export function getLocalTime(epochMs: number, timezone: string): LocalTime {
  return formatWallClock(epochMs, timezone).slice(11, 16);
}

/** A zone conversion goes through Intl and is slow, and screens ask for the current minute on every render. */
const latestWallClocks = new Map<string, { minute: number; isoText: string }>();

/** The result is exact to the minute. */
function formatWallClock(epochMs: number, timezone: string): string {
  const minute = Math.floor(epochMs / MINUTE_MS);
  const latest = latestWallClocks.get(timezone);
  if (latest?.minute === minute) return latest.isoText;
  const isoText = DateTime.fromMillis(epochMs, { zone: resolveTimezone(timezone) }).toISO();
  if (isoText === null) throw new RangeError(`Invalid epochMs ${epochMs} or timezone "${timezone}"`);
  latestWallClocks.set(timezone, { minute, isoText });
  return isoText;
}

export function getEpochMs(date: LocalDate, time: LocalTime, timezone: string): number {
  return DateTime.fromISO(`${date}T${time}`, { zone: resolveTimezone(timezone) }).toMillis();
}

export function getNextMidnightMs(epochMs: number, timezone: string): number {
  return getEpochMs(addDays(getLocalDate(epochMs, timezone), 1), "00:00", timezone);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Clamps to the end of a shorter month: 31 January plus one month is 28 February. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return getLocalDate(DateTime.fromISO(date, { zone: "utc" }).plus({ months: monthCount }).toMillis(), "utc");
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Counts calendar-month boundaries and ignores the day of the month. */
export function countMonthsBetween(startDate: LocalDate, endDate: LocalDate): number {
  const start = new Date(startDate);
  const end = new Date(endDate);
  return (end.getUTCFullYear() - start.getUTCFullYear()) * 12 + end.getUTCMonth() - start.getUTCMonth();
}

export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

/** Both ends are inclusive. The result is empty when `endDate` precedes `startDate`. */
export function listDates(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  const dateCount = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return Array.from({ length: dateCount }, (_, index) => addDays(startDate, index));
}

export function convertTimeToMinutes(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function convertMinutesToTime(minuteOfDay: number): LocalTime {
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}
