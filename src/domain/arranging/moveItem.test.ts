import fc from "fast-check";
import { expect, test } from "vitest";
import {
  buildDayItem,
  dayArbitrary,
  getTimesByKey,
  measureGapMin,
  parseWindows,
  PROPERTY_OPTIONS,
} from "../../../test/unit/arranging";
import { isMovable, isTimed, type DayItem } from "./dayItem";
import { clearItemTime, listMoves, moveItem, type ArrangedDay } from "./moveItem";
import { arrangeItems } from "./scheduler";

const EXERCISES = [buildDayItem("settle"), buildDayItem("recall")];

function buildDay(items: DayItem[], ...windowTexts: string[]): ArrangedDay {
  const windows = parseWindows(...windowTexts);
  return { windows, items: arrangeItems(items, windows) };
}

function moveFirstItem(day: ArrangedDay, windowIndex: number, index: number) {
  return moveItem(day, day.items[0]!, { window: day.windows[windowIndex]!, index });
}

test("moving within a window swaps the times", () => {
  const items = moveFirstItem(buildDay(EXERCISES, "18:00-19:00"), 0, 1);
  expect(getTimesByKey(items!)).toEqual({ recall: "18:00", settle: "18:25" });
});

test("moving to another window closes the gap in the first", () => {
  const items = moveFirstItem(buildDay(EXERCISES, "07:00-08:00", "18:00-19:00"), 1, 0);
  expect(getTimesByKey(items!)).toEqual({ recall: "07:00", settle: "18:00" });
});

test("only the moved item becomes hand-placed", () => {
  const items = moveFirstItem(buildDay(EXERCISES, "18:00-19:00"), 0, 1);
  expect(items?.map(({ mode }) => mode)).toEqual(["handPlaced", "auto"]);
});

test("an item dropped below a meal starts after it", () => {
  const dinner = buildDayItem("dinner", { mode: "fixed", time: "18:30", durationMin: null });
  const items = moveFirstItem(buildDay([buildDayItem("settle"), dinner], "18:00-19:00"), 0, 1);
  expect(getTimesByKey(items!)).toEqual({ dinner: "18:30", settle: "18:40" });
});

test("a move into a window without room is refused", () => {
  expect(moveFirstItem(buildDay(EXERCISES, "07:00-08:00", "18:00-18:10"), 1, 0)).toBeNull();
});

test("clearing a time gives the minutes to an item that did not fit", () => {
  const day = buildDay(EXERCISES, "18:00-18:20");
  expect(getTimesByKey(clearItemTime(day, day.items[0]!))).toEqual({ settle: null, recall: "18:00" });
});

test("only the moves that fit are listed", () => {
  const day = buildDay(EXERCISES, "07:00-08:00", "12:00-12:10", "18:00-19:00");
  expect(listMoves(day, day.items[0]!)).toMatchObject([
    { direction: "later" },
    { direction: "otherWindow", window: { start: "18:00" } },
  ]);
});

function assertForEveryMove(checkMove: (day: ArrangedDay, movedItems: DayItem[]) => void) {
  const property = fc.property(dayArbitrary, ({ items, windows }) => {
    const day = { windows, items: arrangeItems(items, windows) };
    for (const item of day.items.filter(isMovable)) {
      listMoves(day, item).forEach((move) => checkMove(day, moveItem(day, item, move)!));
    }
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 150 });
}

test("no move creates an overlap", () => {
  assertForEveryMove((day, movedItems) => {
    const shiftedItems = movedItems.filter(
      (item, index) => isTimed(item) && item.time !== day.items[index]?.time,
    );
    for (const item of shiftedItems) {
      const others = movedItems.filter((other) => other !== item && isTimed(other));
      expect(others.filter((other) => measureGapMin(item, other) < 0)).toEqual([]);
    }
  });
});

test("arranging after a move changes nothing", () => {
  assertForEveryMove(({ windows }, movedItems) =>
    expect(arrangeItems(movedItems, windows)).toEqual(movedItems),
  );
});
