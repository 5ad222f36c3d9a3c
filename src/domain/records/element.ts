import { z } from "zod";
import { LIMITS } from "../limits";
import {
  bodySchema,
  epochMsSchema,
  idSchema,
  noteSchema,
  stepsSchema,
  titleSchema,
  type WithId,
} from "./fields";

export const elementTypeSchema = z.enum(["skill", "state", "activity", "capability", "management", "health"]);
export type ElementType = z.infer<typeof elementTypeSchema>;

export const ASSIGNABLE_ELEMENT_TYPES: readonly ElementType[] = ["activity", "management", "health"];

export const elementLinkSchema = z.object({
  relation: z.enum(["requires", "trains", "helpsWith"]),
  targetId: idSchema,
});
export type ElementLink = z.infer<typeof elementLinkSchema>;

/** The text of an element, as a trainer writes it or an import proposes it. */
export const elementContentSchema = z.object({
  type: elementTypeSchema,
  title: titleSchema,
  body: bodySchema,
  steps: stepsSchema,
  successCriteria: noteSchema,
});
export type ElementContent = z.infer<typeof elementContentSchema>;

export const elementSchema = z.object({
  ...elementContentSchema.shape,
  /** Outgoing links only; incoming links are derived. */
  links: z.array(elementLinkSchema).max(LIMITS.linkCount),
  sourceImportId: idSchema.nullable(),
  updatedAt: epochMsSchema,
});
export type MethodElement = WithId<z.infer<typeof elementSchema>>;
