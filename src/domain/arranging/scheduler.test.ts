import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  buildDayItem,
  dayArbitrary,
  getTimesByKey,
  measureGapMin,
  parseWindows,
  PROPERTY_OPTIONS,
} from "../../../test/unit/arranging";
import { convertTimeToMinutes } from "../dates";
import { isTimed, type DayItem } from "./dayItem";
import type { TimeWindow } from "./intervals";
import { arrangeItems, countFreeMinutes } from "./scheduler";

function arrangeTimes(items: DayItem[], ...windowTexts: string[]) {
  return getTimesByKey(arrangeItems(items, parseWindows(...windowTexts)));
}

function buildDinner(time: string) {
  return buildDayItem("dinner", { kind: "meal", mode: "fixed", time, durationMin: null });
}

function buildWalk(key: string, durationMin = 30) {
  return buildDayItem(key, { kind: "walk", durationMin });
}

const SETTLE = buildDayItem("settle");
const RECALL = buildDayItem("recall");
const SETTLE_REPEAT = buildDayItem("settleRepeat", { sourceId: "settle" });

test("items start at the window's beginning with 10 minutes between them", () => {
  expect(arrangeTimes([SETTLE, RECALL], "18:00-19:00")).toEqual({ settle: "18:00", recall: "18:25" });
});

test("an item can fill its window exactly", () => {
  expect(arrangeTimes([SETTLE], "18:00-18:15")).toEqual({ settle: "18:00" });
});

test("an item that fits nowhere stays untimed", () => {
  expect(arrangeTimes([SETTLE, RECALL], "18:00-18:39")).toEqual({ settle: "18:00", recall: null });
});

test("items keep the gap on both sides of a meal", () => {
  expect(arrangeTimes([buildDinner("18:25"), SETTLE, RECALL], "18:00-19:00")).toEqual({
    settle: "18:00",
    dinner: "18:25",
    recall: "18:35",
  });
});

test.each(["17:55", "18:15"])("a meal at %s takes nothing from the window 18:00-18:15", (time) => {
  expect(arrangeTimes([buildDinner(time), SETTLE], "18:00-18:15").settle).toBe("18:00");
});

test("a fixed walk that runs into the window delays its first item", () => {
  const walk: DayItem = { ...buildWalk("walk"), mode: "fixed", time: "17:45" };
  expect(arrangeTimes([walk, SETTLE], "18:00-19:00").settle).toBe("18:25");
});

test("repeats of one exercise go to different windows", () => {
  expect(arrangeTimes([SETTLE, SETTLE_REPEAT], "07:00-08:00", "18:00-19:00")).toEqual({
    settle: "07:00",
    settleRepeat: "18:00",
  });
});

test("a repeat avoids the window of a hand-placed one", () => {
  const handPlaced: DayItem = { ...SETTLE, mode: "handPlaced", time: "07:30" };
  expect(arrangeTimes([handPlaced, SETTLE_REPEAT], "07:00-08:00", "18:00-19:00").settleRepeat).toBe("18:00");
});

test("two walks go to the first and the last of three windows", () => {
  const walks = [buildWalk("first"), buildWalk("second")];
  expect(arrangeTimes(walks, "07:00-08:00", "09:00-10:00", "18:00-19:00")).toEqual({
    first: "07:00",
    second: "18:00",
  });
});

test("a short day drops a repeat before it drops an exercise", () => {
  expect(arrangeTimes([SETTLE, SETTLE_REPEAT, RECALL], "18:00-18:40")).toEqual({
    settle: "18:00",
    recall: "18:25",
    settleRepeat: null,
  });
});

test("a walk does not displace an exercise", () => {
  expect(arrangeTimes([buildWalk("walk", 45), SETTLE], "18:00-18:45")).toEqual({
    settle: "18:00",
    walk: null,
  });
});

test("an exercise leaves a walk the only window that is long enough", () => {
  expect(arrangeTimes([SETTLE, buildWalk("walk", 45)], "12:30-13:15", "18:00-18:30")).toEqual({
    walk: "12:30",
    settle: "18:00",
  });
});

test("the minutes left exclude items and the gaps between them", () => {
  const windows = parseWindows("18:00-19:00");
  expect(countFreeMinutes(arrangeItems([SETTLE, RECALL], windows), windows[0]!)).toBe(20);
});

describe("for any day", () => {
  type Result = { items: DayItem[]; windows: TimeWindow[]; arranged: DayItem[]; scheduled: DayItem[] };

  function assertProperty(checkResult: (result: Result) => void) {
    const property = fc.property(dayArbitrary, ({ items, windows }) => {
      const arranged = arrangeItems(items, windows);
      const scheduled = arranged.filter(isTimed).filter(({ mode }) => mode === "auto");
      checkResult({ items, windows, arranged, scheduled });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  }

  test("nothing overlaps", () => {
    assertProperty(({ arranged, scheduled }) => {
      for (const item of scheduled) {
        for (const other of arranged.filter((candidate) => candidate !== item && isTimed(candidate))) {
          expect(measureGapMin(item, other)).toBeGreaterThanOrEqual(0);
          expect(item.time).not.toBe(other.time);
        }
      }
    });
  });

  test("nothing leaves its window", () => {
    assertProperty(({ windows, scheduled }) => {
      for (const { time, durationMin } of scheduled) {
        const endMinute = convertTimeToMinutes(time!) + durationMin!;
        expect(
          windows.some(({ start, end }) => start <= time! && endMinute <= convertTimeToMinutes(end)),
        ).toBe(true);
      }
    });
  });

  test("nothing is lost", () => {
    assertProperty(({ items, arranged }) => {
      const removeTime = (item: DayItem) => ({ ...item, time: null });
      expect(arranged.map(removeTime)).toEqual(items.map(removeTime));
    });
  });

  test("fixed, logged and hand-placed items are not moved", () => {
    assertProperty(({ items, arranged }) => {
      const isPinned = ({ mode }: DayItem) => mode !== "auto";
      expect(arranged.filter(isPinned)).toEqual(items.filter(isPinned));
    });
  });

  test("arranging twice changes nothing", () => {
    assertProperty(({ windows, arranged }) => expect(arrangeItems(arranged, windows)).toEqual(arranged));
  });
});
