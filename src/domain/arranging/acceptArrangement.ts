import { addDays, getWeekday, listDates, type LocalDate } from "../dates";
import { getPlacements } from "../day/planTasks";
import type { Placements, Schedule } from "../records/plan";
import { arrangeDate, arrangeWeekday } from "./arrangeDay";
import { convertItemsToPlacements, isMovable, type DayItem } from "./dayItem";
import type { ArrangingContext } from "./listItems";

export type ArrangementScope = "weekday" | "date" | "week";

export type Arrangement = {
  scope: ArrangementScope;
  /** The previewed date. */
  date: LocalDate;
  /** The owner's changes. Each edited date is saved along with `date`. */
  editsByDate: Record<LocalDate, Placements>;
};

export function listWeekDates(startDate: LocalDate): LocalDate[] {
  return listDates(startDate, addDays(startDate, 6));
}

/** A logged item keeps its stored placement, which applies again if the log is undone. */
function createDatePlacements(items: DayItem[], storedPlacements: Placements): Placements {
  const loggedEntries = Object.entries(storedPlacements).filter(([key]) =>
    items.some((item) => item.key === key && item.mode === "logged"),
  );
  return { ...Object.fromEntries(loggedEntries), ...convertItemsToPlacements(items) };
}

function arePlacementsEqual(items: DayItem[], first: Placements, second: Placements): boolean {
  return items.every(
    ({ key }) =>
      first[key]?.time === second[key]?.time && first[key]?.isHandPlaced === second[key]?.isHandPlaced,
  );
}

/** Returns the dog's schedule with `arrangement` applied. Each saved date gets exactly its preview. */
export function acceptArrangement(
  context: ArrangingContext,
  { scope, date: previewedDate, editsByDate }: Arrangement,
  today: LocalDate,
): Schedule {
  const { schedule } = context.dog.plan;
  const placementsByWeekday = { ...schedule.placementsByWeekday };
  const placementsByDate = { ...schedule.placementsByDate };
  // Edited dates go last, so that they decide a weekday that is listed twice.
  const dates = [
    ...(scope === "week" ? listWeekDates(today) : []),
    previewedDate,
    ...Object.keys(editsByDate),
  ];

  for (const date of dates) {
    const edits = editsByDate[date] ?? {};
    const { items } = arrangeDate(context, date, edits);
    const datePlacements = createDatePlacements(items, getPlacements(schedule, date));
    placementsByDate[date] = datePlacements;
    if (scope === "date") continue;

    // Arranging the week does not extend an earlier "this day only" time to the following weeks.
    const weekdayEdits = scope === "week" ? edits : { ...edits, ...convertItemsToPlacements(items) };
    const weekdayPlacements = convertItemsToPlacements(arrangeWeekday(context, date, weekdayEdits));
    placementsByWeekday[getWeekday(date)] = weekdayPlacements;
    if (arePlacementsEqual(items.filter(isMovable), datePlacements, weekdayPlacements)) {
      delete placementsByDate[date];
    }
  }
  return { ...schedule, placementsByWeekday, placementsByDate };
}
