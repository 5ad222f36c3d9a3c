import { z } from "zod";
import type { LocalDate } from "../dates";
import { LIMITS } from "../limits";
import type { Assignment } from "../records/plan";
import { programSchema } from "../records/program";
import { milestoneGoalSchema, type Milestone } from "../records/progress";
import { listRunningAssignments } from "./assignments";
import { sortMilestones } from "./milestones";

export const scheduledElementsSchema = z
  .array(programSchema.shape.assignments.element)
  .max(LIMITS.programItemCount, `Choose ${LIMITS.programItemCount} or fewer at a time.`);
export type ScheduledElement = z.infer<typeof scheduledElementsSchema>[number];

/** The part of a program that its author edits. */
export const programContentSchema = z
  .object({
    title: programSchema.shape.title,
    assignments: scheduledElementsSchema,
    milestones: z
      .array(milestoneGoalSchema)
      .max(LIMITS.programItemCount, `Keep this to ${LIMITS.programItemCount} milestones or fewer.`),
  })
  .refine((program) => program.assignments.length + program.milestones.length > 0, {
    path: ["assignments"],
    error: "Add at least one exercise or milestone.",
  });
export type ProgramContent = z.infer<typeof programContentSchema>;

/** An untitled program with a dog's running assignments and all its milestones, without their tailoring. */
export function convertPlanToProgram(
  assignments: Assignment[],
  milestones: Milestone[],
  today: LocalDate,
): ProgramContent {
  return {
    title: "",
    assignments: listRunningAssignments(assignments, today).map(
      ({ elementId, frequencyPerDay, daysOfWeek, durationMin }) => ({
        elementId,
        frequencyPerDay,
        daysOfWeek,
        durationMin,
      }),
    ),
    milestones: sortMilestones(milestones).map(({ title, targets }) => ({ title, targets })),
  };
}
