import { isIndentedUnder, type Paragraph } from "../structure/line";

const INDENT_TOLERANCE = 0.2;

function isBodyText({ marker, headingLevel, isEmphasized }: Paragraph): boolean {
  return marker === null && headingLevel === null && !isEmphasized;
}

/** Groups consecutive unmarked paragraphs of equal indent. Every other paragraph is a group of its own. */
function groupByIndent(paragraphs: Paragraph[]): Paragraph[][] {
  const groups: Paragraph[][] = [];
  for (const [index, paragraph] of paragraphs.entries()) {
    const previous = paragraphs[index - 1];
    const isAligned = previous && Math.abs(previous.indent - paragraph.indent) < INDENT_TOLERANCE;
    if (isAligned && isBodyText(previous) && isBodyText(paragraph)) groups.at(-1)?.push(paragraph);
    else groups.push([paragraph]);
  }
  return groups;
}

/** Browsers print bullets as shapes, which leaves only the indent of such a list in the text of a PDF. */
export function restoreDrawnBullets(paragraphs: Paragraph[]): Paragraph[] {
  const bodyIndent = paragraphs
    .filter(isBodyText)
    .reduce((least, { indent }) => Math.min(least, indent), Infinity);
  return groupByIndent(paragraphs).flatMap((group, index, groups) => {
    const [first, second] = group;
    const previous = groups[index - 1]?.at(-1);
    if (!first || !second || !previous || !isIndentedUnder(first, previous)) return group;
    // Spaced paragraphs at the body's own indent are prose under an outdented heading.
    if (second.hasGapBefore && first.indent - bodyIndent < INDENT_TOLERANCE) return group;
    return group.map((paragraph): Paragraph => ({
      ...paragraph,
      marker: { style: "bullet", ordinal: null },
    }));
  });
}
