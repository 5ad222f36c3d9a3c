import { z } from "zod";
import { defineCallable } from "../callable";
import { countSchema, idSchema, levelSchema, noteSchema } from "../records/fields";
import { assignmentChangesSchema } from "../records/plan";
import { milestoneGoalSchema } from "../records/progress";
import { MAX_MILESTONE_COUNT } from "../training/milestones";
import { scheduledElementsSchema } from "../training/programs";

const MAX_DOG_ID_COUNT = 1_000;

/** Copies the caller's elements into the dog's plan. An assignment that is already running is left as it is. */
export const assignElementsCallable = defineCallable({
  name: "assignElements",
  input: z.object({ dogId: idSchema, assignments: scheduledElementsSchema.min(1) }),
  output: z.null(),
});

export const updateAssignmentCallable = defineCallable({
  name: "updateAssignment",
  input: z.object({ dogId: idSchema, assignmentId: idSchema, changes: assignmentChangesSchema }),
  output: z.null(),
});

export const removeAssignmentCallable = defineCallable({
  name: "removeAssignment",
  input: z.object({ dogId: idSchema, assignmentId: idSchema }),
  output: z.null(),
});

const assignedCopySchema = z.object({
  dogId: idSchema,
  dogName: z.string(),
  householdName: z.string(),
  hasCustomSteps: z.boolean(),
  /** True when the copy differs from the element in more than its tailored steps. */
  isOutdated: z.boolean(),
});
export type AssignedCopy = z.infer<typeof assignedCopySchema>;

export const listAssignedCopiesCallable = defineCallable({
  name: "listAssignedCopies",
  input: z.object({ elementId: idSchema }),
  output: z.array(assignedCopySchema),
});

/** Copies the element's text to every dog that uses it. Tailored steps change only for `replaceStepsDogIds`. */
export const updateAssignedCopiesCallable = defineCallable({
  name: "updateAssignedCopies",
  input: z.object({ elementId: idSchema, replaceStepsDogIds: z.array(idSchema).max(MAX_DOG_ID_COUNT) }),
  output: z.object({ updatedCount: countSchema }),
});

const programResultSchema = z.object({
  assignmentCount: countSchema,
  milestoneCount: countSchema,
  /** The program's entries whose element was deleted or is no longer of an assignable type. */
  missingCount: countSchema,
});
export type ProgramResult = z.infer<typeof programResultSchema>;

/** Adds what the dog lacks of a program, and counts what was added. */
export const applyProgramCallable = defineCallable({
  name: "applyProgram",
  input: z.object({ dogId: idSchema, programId: idSchema }),
  output: programResultSchema,
});

export const levelInputSchema = z.object({ level: levelSchema, comment: noteSchema });

export const setSkillLevelCallable = defineCallable({
  name: "setSkillLevel",
  input: levelInputSchema.extend({ dogId: idSchema, skillId: idSchema }),
  output: z.null(),
});

export const removeSkillLevelCallable = defineCallable({
  name: "removeSkillLevel",
  input: z.object({ dogId: idSchema, skillId: idSchema }),
  output: z.null(),
});

/** Adds or edits a milestone. The caller makes `milestoneId`, so a repeated call adds one milestone. */
export const saveMilestoneCallable = defineCallable({
  name: "saveMilestone",
  input: z.object({ dogId: idSchema, milestoneId: idSchema, goal: milestoneGoalSchema }),
  output: z.null(),
});

export const tickMilestoneCallable = defineCallable({
  name: "tickMilestone",
  input: z.object({ dogId: idSchema, milestoneId: idSchema, isTicked: z.boolean() }),
  output: z.null(),
});

export const moveMilestoneCallable = defineCallable({
  name: "moveMilestone",
  input: z.object({
    dogId: idSchema,
    milestoneId: idSchema,
    targetIndex: countSchema.max(MAX_MILESTONE_COUNT),
  }),
  output: z.null(),
});

export const deleteMilestoneCallable = defineCallable({
  name: "deleteMilestone",
  input: z.object({ dogId: idSchema, milestoneId: idSchema }),
  output: z.null(),
});
