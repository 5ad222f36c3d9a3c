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
  /** The edits that the owner chose for every day. They are in `editsByDate` too. */
  everyDayEdits: Placements;
  /** The scope that was selected when the owner left an edited date. Other dates use `scope`. */
  scopesByDate: Record<LocalDate, ArrangementScope>;
};

export function listWeekDates(startDate: LocalDate): LocalDate[] {
  return listDates(startDate, addDays(startDate, 6));
}

/** The scope of the edits of `date`. Choosing the whole week does not widen an earlier choice for that date. */
export function getEditScope(
  { scope, date: previewedDate, scopesByDate }: Arrangement,
  date: LocalDate,
): ArrangementScope {
  return date === previewedDate && scope !== "week" ? scope : (scopesByDate[date] ?? scope);
}

/**
 * Keeps the stored placement of a logged item, and that of a hand-placed item which `items` lacks. They apply
 * again when the log is undone or the rest day is cancelled.
 */
function createDatePlacements(items: DayItem[], storedPlacements: Placements): Placements {
  const keptEntries = Object.entries(storedPlacements).filter(([key, { isHandPlaced }]) => {
    const item = items.find((candidate) => candidate.key === key);
    return item ? item.mode === "logged" : isHandPlaced;
  });
  return { ...Object.fromEntries(keptEntries), ...convertItemsToPlacements(items) };
}

function arePlacementsEqual(keys: string[], first: Placements, second: Placements): boolean {
  return keys.every(
    (key) => first[key]?.time === second[key]?.time && first[key]?.isHandPlaced === second[key]?.isHandPlaced,
  );
}

/** Returns the dog's schedule with `arrangement` applied. Each saved date gets exactly its preview. */
export function acceptArrangement(
  context: ArrangingContext,
  arrangement: Arrangement,
  today: LocalDate,
): Schedule {
  const { scope, date: previewedDate, editsByDate, everyDayEdits } = arrangement;
  const isEveryWeekdaySaved = scope === "week" || Object.keys(everyDayEdits).length > 0;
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
    const editScope = getEditScope(arrangement, date);
    if (editScope === "date" && !isEveryWeekdaySaved) continue;

    // Arranging the week does not extend a "this day only" time, stored or not, to the following weeks.
    const weekdayEditsByScope = {
      date: everyDayEdits,
      week: edits,
      weekday: { ...edits, ...convertItemsToPlacements(items) },
    };
    const weekdayEdits = weekdayEditsByScope[editScope];
    const weekdayPlacements = convertItemsToPlacements(arrangeWeekday(context, date, weekdayEdits));
    placementsByWeekday[getWeekday(date)] = weekdayPlacements;
    const absentKeys = Object.keys(datePlacements).filter((key) => !items.some((item) => item.key === key));
    const movableKeys = items.filter(isMovable).map(({ key }) => key);
    if (arePlacementsEqual([...movableKeys, ...absentKeys], datePlacements, weekdayPlacements)) {
      delete placementsByDate[date];
    }
  }
  return { ...schedule, placementsByWeekday, placementsByDate };
}
