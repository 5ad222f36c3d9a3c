import type { LocalDate } from "../dates";
import type { RoutineItem } from "../records/plan";

function getSortKey({ slots, title, id }: RoutineItem): string {
  return `${slots[0]?.time ?? "24:00"} ${title.toLowerCase()} ${id}`;
}

/** The items that have not ended before `today`, ordered by their first time of day. */
export function listCurrentItems(items: RoutineItem[], today: LocalDate): RoutineItem[] {
  return items
    .filter(({ endDate }) => endDate === null || endDate >= today)
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}
