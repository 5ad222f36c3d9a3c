import { LIMITS } from "@/domain/limits";
import type { ElementContent } from "@/domain/records/element";

/** Leaves room for " (part 100)". */
const MAX_BASE_TITLE_LENGTH = LIMITS.titleLength - 12;

/** Splits `text` at a line break or, failing that, at a space. */
function splitText(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  let remainder = text;
  while (remainder.length > maxLength) {
    const window = remainder.slice(0, maxLength);
    const breakIndexes = [window.lastIndexOf("\n"), window.lastIndexOf(" ")];
    const endIndex = breakIndexes.find((index) => index > maxLength / 2) ?? maxLength;
    chunks.push(remainder.slice(0, endIndex).trimEnd());
    remainder = remainder.slice(endIndex).trimStart();
  }
  return [...chunks, remainder];
}

/** Continues text that exceeds an element's limits in further parts, so that none of it is cut off. */
export function fitToLimits(content: ElementContent): ElementContent[] {
  const [title = "", ...titleOverflow] = splitText(content.title, MAX_BASE_TITLE_LENGTH);
  const bodies = splitText([...titleOverflow, content.body].join("\n\n").trim(), LIMITS.bodyLength);
  const criteria = splitText(content.successCriteria, LIMITS.noteLength);
  const steps = content.steps.flatMap((step) => splitText(step, LIMITS.noteLength));
  const partCount = Math.max(bodies.length, criteria.length, Math.ceil(steps.length / LIMITS.stepCount));
  return Array.from({ length: partCount }, (_, index) => ({
    type: content.type,
    title: index === 0 ? title : `${title} (part ${index + 1})`,
    body: bodies[index] ?? "",
    steps: steps.slice(index * LIMITS.stepCount, (index + 1) * LIMITS.stepCount),
    successCriteria: criteria[index] ?? "",
  }));
}
