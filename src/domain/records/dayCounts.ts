import { z } from "zod";

// The order is part of the stored format.
const COUNT_NAMES = [
  "taskCount",
  "completedCount",
  "loggedCount",
  "exerciseCount",
  "completedExerciseCount",
  "pendingExerciseCount",
] as const;

/** "Completed" is done or partial, and "logged" is done, partial or skipped. */
export type DayCounts = Record<(typeof COUNT_NAMES)[number], number> & { isRestDay: boolean };
export type CountsByDate = Record<string, DayCounts>;

type StoredDay = [date: string, isRestDay: boolean, ...counts: number[]];

function encodeCounts(countsByDate: CountsByDate): string {
  const days = Object.entries(countsByDate).map(([date, day]): StoredDay => [
    date,
    day.isRestDay,
    ...COUNT_NAMES.map((name) => day[name]),
  ]);
  return JSON.stringify(days);
}

function decodeCounts(json: string): CountsByDate {
  const countsByDate: CountsByDate = {};
  for (const [date, isRestDay, ...counts] of JSON.parse(json) as StoredDay[]) {
    const day = { isRestDay } as DayCounts;
    COUNT_NAMES.forEach((name, index) => (day[name] = counts[index] ?? 0));
    countsByDate[date] = day;
  }
  return countsByDate;
}

/** Stored as one JSON string. Firestore wraps every value on the wire, which makes a map several times larger. */
export const countsByDateCodec = z.codec(z.string(), z.custom<CountsByDate>(), {
  decode: decodeCounts,
  encode: encodeCounts,
});
