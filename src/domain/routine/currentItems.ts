import type { LocalDate } from "../dates";
import type { RoutineItem } from "../records/plan";
import { sortByText } from "../sorting";

function getSortKey({ slots, title, id }: RoutineItem): string {
  return `${slots[0]?.time ?? "24:00"} ${title} ${id}`;
}

/** The items that have not ended before `today`, ordered by their first time of day. */
export function listCurrentItems(items: RoutineItem[], today: LocalDate): RoutineItem[] {
  const currentItems = items.filter(({ endDate }) => endDate === null || endDate >= today);
  return sortByText(currentItems, getSortKey);
}
