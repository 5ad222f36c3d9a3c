import { useState } from "react";
import {
  getEditScope,
  listWeekDates,
  type Arrangement,
  type ArrangementScope,
} from "@/domain/arranging/acceptArrangement";
import { arrangeDate } from "@/domain/arranging/arrangeDay";
import { convertItemsToPlacements, type DayItem } from "@/domain/arranging/dayItem";
import { findConflict, type Conflict } from "@/domain/arranging/findConflict";
import type { ArrangingContext } from "@/domain/arranging/listItems";
import type { ArrangedDay } from "@/domain/arranging/moveItem";
import type { LocalDate, LocalTime } from "@/domain/dates";
import type { Placements } from "@/domain/records/plan";
import { parseUpcomingDate } from "@/domain/routine/upcomingDate";

export type TimeChoice = { time: LocalTime; isEveryDay: boolean };

export type ArrangementState = {
  arrangement: Arrangement;
  /** The preview of `arrangement.date`. */
  day: ArrangedDay;
  selectDate: (date: LocalDate) => void;
  selectScope: (scope: ArrangementScope) => void;
  /** Records the times and modes of `items` as edits of the previewed date. */
  editItems: (items: DayItem[]) => void;
  findTimeConflict: (item: DayItem, choice: TimeChoice) => Conflict | null;
  setItemTime: (item: DayItem, choice: TimeChoice) => void;
};

/** The unsaved state of the arranging screen. It stores only edits, so the preview follows live plan changes. */
export function useArrangement(
  context: ArrangingContext,
  initialDate: string | undefined,
  today: LocalDate,
): ArrangementState {
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const [scope, selectScope] = useState<ArrangementScope>("weekday");
  const [editsByDate, setEditsByDate] = useState<Arrangement["editsByDate"]>({});
  const [everyDayEdits, setEveryDayEdits] = useState<Placements>({});
  const [scopesByDate, setScopesByDate] = useState<Arrangement["scopesByDate"]>({});
  const date = parseUpcomingDate(selectedDate, today);
  const arrangement = { scope, date, editsByDate, everyDayEdits, scopesByDate };

  function selectDate(nextDate: LocalDate): void {
    setSelectedDate(nextDate);
    if (date in editsByDate) setScopesByDate({ ...scopesByDate, [date]: getEditScope(arrangement, date) });
    if (scope !== "week") selectScope(scopesByDate[nextDate] ?? scope);
  }

  function listChosenDates({ isEveryDay }: TimeChoice): LocalDate[] {
    return isEveryDay ? [date, ...listWeekDates(today)] : [date];
  }

  function addEdits(dates: LocalDate[], edits: Placements): void {
    const entries = dates.map((editedDate) => [editedDate, { ...editsByDate[editedDate], ...edits }]);
    setEditsByDate({ ...editsByDate, ...Object.fromEntries(entries) });
  }

  return {
    arrangement,
    day: arrangeDate(context, date, editsByDate[date]),
    selectDate,
    selectScope,
    editItems: (items) => addEdits([date], convertItemsToPlacements(items)),
    findTimeConflict: (item, choice) =>
      findConflict(context, editsByDate, listChosenDates(choice), { ...item, time: choice.time }),
    setItemTime(item, choice) {
      const edits = { [item.key]: { time: choice.time, isHandPlaced: true } };
      addEdits(listChosenDates(choice), edits);
      if (!choice.isEveryDay) return;
      selectScope("week");
      setEveryDayEdits({ ...everyDayEdits, ...edits });
    },
  };
}
