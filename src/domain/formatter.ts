import { addDays, ALL_WEEKDAYS, getLocalTime, type LocalDate, type LocalTime } from "./dates";

export type LocaleSettings = {
  locale: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  weightUnit: "kg" | "lb";
};

const DATE_STYLES = {
  /** Thursday, January 7 */
  full: { weekday: "long", day: "numeric", month: "long" },
  /** Thu, Jan 7 */
  medium: { weekday: "short", day: "numeric", month: "short" },
  /** Jan 7 */
  short: { day: "numeric", month: "short" },
  /** January 7, 2027 */
  withYear: { day: "numeric", month: "long", year: "numeric" },
  /** January 2027 */
  month: { month: "long", year: "numeric" },
  weekdayLong: { weekday: "long" },
  weekdayShort: { weekday: "short" },
  weekdayNarrow: { weekday: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
type WeekdayStyle = Extract<DateStyle, `weekday${string}`>;

const REFERENCE_SUNDAY = "2023-01-01";

export type Formatter = LocaleSettings & {
  /** The stored weekday numbers in the order that the device shows them. */
  orderedWeekdays: number[];
  formatDate: (date: LocalDate, style: DateStyle) => string;
  formatTime: (time: LocalTime) => string;
  formatEpochTime: (epochMs: number, timezone: string) => string;
  formatWeekday: (weekday: number, style: WeekdayStyle) => string;
  /** Formats "Every day" or "Mon, Wed, Fri". */
  formatWeekdays: (weekdays: number[]) => string;
};

export function createFormatter(settings: LocaleSettings): Formatter {
  // Constructing an Intl.DateTimeFormat is slow on Hermes, so each is built once, on first use.
  const formats = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();
  const timeOptions: Intl.DateTimeFormatOptions = settings.uses24HourClock
    ? { hour: "2-digit", minute: "2-digit", hourCycle: "h23" }
    : { hour: "numeric", minute: "2-digit", hourCycle: "h12" };
  const orderedWeekdays = ALL_WEEKDAYS.map((offset) => (settings.firstWeekday + offset) % 7);

  function formatUtc(isoText: string, options: Intl.DateTimeFormatOptions): string {
    const format =
      formats.get(options) ?? new Intl.DateTimeFormat(settings.locale, { ...options, timeZone: "UTC" });
    formats.set(options, format);
    return format.format(new Date(isoText));
  }

  function formatDate(date: LocalDate, style: DateStyle): string {
    return formatUtc(date, DATE_STYLES[style]);
  }

  function formatTime(time: LocalTime): string {
    // The no-break space keeps "PM" on the line of its time.
    return formatUtc(`${REFERENCE_SUNDAY}T${time}:00Z`, timeOptions).replace(" ", "\u00A0");
  }

  function formatWeekday(weekday: number, style: WeekdayStyle): string {
    return formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
  }

  function formatWeekdays(weekdays: number[]): string {
    const selected = orderedWeekdays.filter((weekday) => weekdays.includes(weekday));
    if (selected.length === ALL_WEEKDAYS.length) return "Every day";
    return selected.map((weekday) => formatWeekday(weekday, "weekdayShort")).join(", ");
  }

  return {
    ...settings,
    orderedWeekdays,
    formatDate,
    formatTime,
    formatEpochTime: (epochMs, timezone) => formatTime(getLocalTime(epochMs, timezone)),
    formatWeekday,
    formatWeekdays,
  };
}
