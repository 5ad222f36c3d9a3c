import { z } from "zod";
import { LIMITS } from "../limits";
import {
  bodySchema,
  countSchema,
  dateSchema,
  durationSchema,
  epochMsSchema,
  idSchema,
  noteSchema,
  shortTextSchema,
  stepsSchema,
  timeSchema,
  titleSchema,
  weekdaysSchema,
  type WithId,
} from "./fields";
import { taskKindSchema } from "./task";

/** "once", "interval" and "monthly" count from the item's `startDate`. */
export const recurrenceSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("once") }),
  z.object({ type: z.literal("daily") }),
  z.object({ type: z.literal("weekdays"), daysOfWeek: weekdaysSchema }),
  z.object({ type: z.literal("interval"), intervalDays: z.int().min(2).max(366) }),
  z.object({ type: z.literal("monthly") }),
]);
export type Recurrence = z.infer<typeof recurrenceSchema>;

/** One occurrence per day. `id` is permanent, so editing `time` keeps the task and its logs. */
export const slotSchema = z.object({ id: idSchema.max(36), time: timeSchema.nullable() });
export type Slot = z.infer<typeof slotSchema>;

/** A meal, walk, medication, management reminder or custom task, written by the owner. */
export const routineItemSchema = z
  .object({
    kind: taskKindSchema.exclude(["exercise"]),
    title: titleSchema,
    /** Null unless `kind` is "medication". */
    dose: shortTextSchema.nullable(),
    note: noteSchema,
    slots: z.array(slotSchema).min(1, "Add at least one time.").max(LIMITS.timesPerDay),
    durationMin: durationSchema.nullable(),
    recurrence: recurrenceSchema,
    startDate: dateSchema,
    endDate: dateSchema.nullable(),
  })
  .refine((item) => item.endDate === null || item.endDate >= item.startDate, {
    path: ["endDate"],
    error: "The last day can't be before the first day.",
  });
export type RoutineItem = WithId<z.infer<typeof routineItemSchema>>;

/** How often and for how long an element is practiced. */
export const assignmentScheduleSchema = z.object({
  frequencyPerDay: z.int().min(1).max(LIMITS.practicesPerDay),
  daysOfWeek: weekdaysSchema,
  durationMin: durationSchema,
});
export type AssignmentSchedule = z.infer<typeof assignmentScheduleSchema>;

/** Holds a copy of the element's text, because families cannot read the methodology. */
export const assignmentSchema = z.object({
  ...assignmentScheduleSchema.shape,
  elementId: idSchema,
  kind: taskKindSchema.extract(["exercise", "management"]),
  title: titleSchema,
  body: bodySchema,
  steps: stepsSchema,
  successCriteria: noteSchema,
  /** True when `steps` were tailored to the dog. */
  hasCustomSteps: z.boolean(),
  note: noteSchema,
  currentStepIndex: countSchema.max(LIMITS.stepCount - 1),
  active: z.boolean(),
  startDate: dateSchema,
  endDate: dateSchema.nullable(),
  createdBy: idSchema,
  updatedAt: epochMsSchema,
});
export type Assignment = WithId<z.infer<typeof assignmentSchema>>;

/** The fields of an assignment that its author can change. */
export const assignmentChangesSchema = assignmentSchema
  .pick({
    frequencyPerDay: true,
    daysOfWeek: true,
    durationMin: true,
    steps: true,
    note: true,
    currentStepIndex: true,
    active: true,
    endDate: true,
  })
  .partial();
export type AssignmentChanges = z.infer<typeof assignmentChangesSchema>;

/** A null `time` that is not hand-placed means that auto-arrange found no free time. */
const placementSchema = z.object({ time: timeSchema.nullable(), isHandPlaced: z.boolean() });
export type Placement = z.infer<typeof placementSchema>;

/** Placements by slot key (see `getSlotKey`). */
const placementsSchema = z.record(z.string(), placementSchema);
export type Placements = z.infer<typeof placementsSchema>;

export const scheduleSchema = z.object({
  placementsByWeekday: z.record(z.string(), placementsSchema),
  /** "This day only" arrangements, which replace the weekday's. */
  placementsByDate: z.record(z.string(), placementsSchema),
  restDates: z.array(dateSchema).max(LIMITS.restDayCount),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const EMPTY_SCHEDULE: Schedule = { placementsByWeekday: {}, placementsByDate: {}, restDates: [] };

/** Everything that determines a dog's tasks. */
export type Plan = { routineItems: RoutineItem[]; assignments: Assignment[]; schedule: Schedule };
