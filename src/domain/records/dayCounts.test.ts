import { expect, test } from "vitest";
import { countsByDateCodec } from "./dayCounts";

const storedText = '[["2027-03-01",true,10,8,9,4,2,1]]';
const countsByDate = {
  "2027-03-01": {
    isRestDay: true,
    taskCount: 10,
    completedCount: 8,
    loggedCount: 9,
    exerciseCount: 4,
    completedExerciseCount: 2,
    pendingExerciseCount: 1,
  },
};

test("format version 1 decodes", () => {
  expect(countsByDateCodec.decode(storedText)).toEqual(countsByDate);
});

test("counts encode as format version 1", () => {
  expect(countsByDateCodec.encode(countsByDate)).toBe(storedText);
});
