import { convertTimeToMinutes, type LocalTime } from "../dates";
import { listActiveLogs } from "../day/foldLogs";
import type { RoutineItem, Slot } from "../records/plan";
import type { Log } from "../records/task";

/** One time field of a form. `slotId` is the slot that it was opened with; null for an added field. */
export type SlotInput = { slotId: string | null; time: LocalTime | null };

type Timed = { time: LocalTime | null };

function getSortMinute({ time }: Timed): number {
  return convertTimeToMinutes(time ?? "24:00");
}

function sortByTime<Item extends Timed>(items: Item[]): Item[] {
  return [...items].sort((first, second) => getSortMinute(first) - getSortMinute(second));
}

/**
 * The item's slots, and those that were logged today and removed by an earlier edit. A slot that an earlier edit
 * moved from one time to another has the time of its log.
 */
export function listReusableSlots(item: RoutineItem, todayLogs: Log[]): Slot[] {
  const slotsById = new Map(item.slots.map((slot) => [slot.id, slot]));
  for (const { task } of listActiveLogs(todayLogs).filter((log) => log.task.sourceId === item.id)) {
    const slot = slotsById.get(task.slotId);
    if (!slot || (slot.time !== null && task.scheduledTime !== null))
      slotsById.set(task.slotId, { id: task.slotId, time: task.scheduledTime });
  }
  return [...slotsById.values()];
}

type Pair = [input: SlotInput, slot: Slot];

function sumDistances(pairs: Pair[]): number {
  return pairs.reduce((sum, [input, slot]) => sum + Math.abs(getSortMinute(input) - getSortMinute(slot)), 0);
}

/** Pairs every element of the shorter list, keeping both orders, with the least total change in time. */
function pairInOrder(inputs: SlotInput[], slots: Slot[]): Pair[] {
  const [input, ...laterInputs] = inputs;
  const [slot, ...laterSlots] = slots;
  if (!input || !slot) return [];
  const paired: Pair[] = [[input, slot], ...pairInOrder(laterInputs, laterSlots)];
  if (inputs.length === slots.length) return paired;
  const skipped =
    inputs.length > slots.length ? pairInOrder(laterInputs, slots) : pairInOrder(inputs, laterSlots);
  return sumDistances(skipped) < sumDistances(paired) ? skipped : paired;
}

function pairUnchanged(inputs: SlotInput[], slots: Slot[]): Pair[] {
  return inputs.flatMap((input): Pair[] => {
    const matches = slots.filter((slot) => slot.time === input.time);
    // Times are unique, but several slots can be untimed.
    const slot = matches.find(({ id }) => id === input.slotId) ?? (input.time === null ? null : matches[0]);
    return slot ? [[input, slot]] : [];
  });
}

/**
 * Gives each of `inputs` its permanent slot id, and returns the slots in time order. A slot's id ties it to
 * its logs, so a new id is created only when the item has more times than `reusableSlots`: removing a time and
 * adding another moves a dose and never adds one.
 */
export function assignSlotIds(
  inputs: SlotInput[],
  reusableSlots: Slot[],
  createSlotId: () => string,
): Slot[] {
  const sortedInputs = sortByTime(inputs);
  const unchangedPairs = pairUnchanged(sortedInputs, reusableSlots);
  const changedInputs = sortedInputs.filter((input) => !unchangedPairs.some((pair) => pair[0] === input));
  const freeSlots = sortByTime(reusableSlots).filter(
    (slot) => !unchangedPairs.some((pair) => pair[1] === slot),
  );
  // When slots are dropped, they are the ones whose fields the user removed.
  const editedSlots = freeSlots.filter(({ id }) => changedInputs.some(({ slotId }) => slotId === id));
  const candidates = editedSlots.length === changedInputs.length ? editedSlots : freeSlots;
  const slotsByInput = new Map([...unchangedPairs, ...pairInOrder(changedInputs, candidates)]);
  return sortedInputs.map((input) => ({
    id: slotsByInput.get(input)?.id ?? createSlotId(),
    time: input.time,
  }));
}
