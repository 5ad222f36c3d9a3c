import { LIMITS } from "@/domain/limits";
import { createRefusal } from "../refusals";

/** The capacity of a densely set page, for formats that have no fixed pages. */
const PAGE_CAPACITY = { characterCount: 6_000, lineCount: 150 };

/** Refuses more text than fits on the maximum number of pages. */
export function assertWithinPageLimit(lineTexts: string[]): void {
  const characterCount = lineTexts.reduce((sum, text) => sum + text.length, 0);
  const pageCount = Math.max(
    characterCount / PAGE_CAPACITY.characterCount,
    lineTexts.length / PAGE_CAPACITY.lineCount,
  );
  if (pageCount > LIMITS.handoutPageCount) throw createRefusal("tooManyPages");
}
