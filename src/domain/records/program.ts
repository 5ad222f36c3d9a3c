import { z } from "zod";
import { LIMITS } from "../limits";
import { epochMsSchema, idSchema, titleSchema, type WithId } from "./fields";
import { assignmentScheduleSchema } from "./plan";
import { milestoneGoalSchema } from "./progress";

/** A saved set of assignments and milestones that is applied to a dog in one call. */
export const programSchema = z.object({
  title: titleSchema,
  assignments: z.array(assignmentScheduleSchema.extend({ elementId: idSchema })).max(LIMITS.programItemCount),
  milestones: z.array(milestoneGoalSchema).max(LIMITS.programItemCount),
  updatedAt: epochMsSchema,
});
export type Program = WithId<z.infer<typeof programSchema>>;
