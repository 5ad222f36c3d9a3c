import { LIMITS } from "@/domain/limits";
import { findLabelKind, parseInlineLabel, startsWithLabel } from "./labels";
import { isIndentedUnder, type Paragraph } from "./line";
import { findParagraphsInsideLists } from "./listSpans";
import { countWords, hasContactDetails, hasTitlePrefix, isTitleShaped } from "./textShape";

/** Headings that are inferred from their text rank below the six levels that a file can declare. */
export const INFERRED_LEVELS = { uppercase: 7, emphasized: 8, plain: 9 };

const MAX_PUNCTUATED_TITLE_WORD_COUNT = 5;
/** The number of paragraphs that can separate a title from its own list. */
const NEIGHBOR_COUNT = 12;
const LEAD_IN_PATTERN = /\b(?:this|these|follow(?:s|ing)|here|you|includes?|are|is|like|as|then|now|for)\b/i;

/** Both arrays start with the nearest paragraph. */
type Neighbors = { preceding: Paragraph[]; following: Paragraph[] };

function listNeighbors(paragraphs: Paragraph[], index: number): Neighbors {
  return {
    preceding: paragraphs.slice(Math.max(0, index - NEIGHBOR_COUNT), index).reverse(),
    following: paragraphs.slice(index + 1, index + 1 + NEIGHBOR_COUNT),
  };
}

function isUppercase(text: string): boolean {
  return /\p{Lu}{2}/u.test(text) && !/\p{Ll}/u.test(text);
}

/** A lead paragraph or a callout can have a heading's font size. */
function isSentence({ text, marker }: Paragraph): boolean {
  const isLong = countWords(text) > MAX_PUNCTUATED_TITLE_WORD_COUNT;
  return text.length > LIMITS.titleLength || (text.endsWith(".") && (isLong || marker !== null));
}

function hasOwnList(title: Paragraph, following: Paragraph[]): boolean {
  // Bullets directly below a plain numbered line are details of that step.
  const countsBullets = title.isEmphasized || isUppercase(title.text) || following[0]?.marker === null;
  const [first, second] = following.filter(
    ({ marker }) => marker && (countsBullets || marker.ordinal !== null),
  );
  if (first?.marker?.style === "bullet") return true;
  return first?.marker?.ordinal === 1 && second?.marker?.ordinal === 2;
}

/** Finds "1. Sit" and "2. Down" where they number exercises, each with its own list, rather than steps. */
function findNumberedTitles(paragraphs: Paragraph[]): Set<Paragraph> {
  const titles = new Set<Paragraph>();
  for (const [index, paragraph] of paragraphs.entries()) {
    const { marker, text } = paragraph;
    if (marker?.ordinal !== titles.size + 1 || marker.style === "step" || !isTitleShaped(text)) continue;
    if (hasOwnList(paragraph, listNeighbors(paragraphs, index).following)) titles.add(paragraph);
  }
  return titles.size > 1 ? titles : new Set();
}

function isPlainTitle({ marker, text, headingLevel }: Paragraph): boolean {
  return !marker && !startsWithLabel(text) && (headingLevel !== null || isTitleShaped(text));
}

/** Whether `neighbors`, ordered from the nearest, reach a list before they reach a title. */
function reachesListFirst(neighbors: Paragraph[]): boolean {
  return Boolean(neighbors.find((neighbor) => neighbor.marker || isPlainTitle(neighbor))?.marker);
}

/** Accepts "Sit:" or "Leave it!" between two exercises, but not "Try this:" or a closing "Have fun!". */
function isPunctuatedTitle({ text, isEmphasized }: Paragraph, { preceding, following }: Neighbors): boolean {
  if (!/[:!?]["”]?$/.test(text.slice(-2)) || !isTitleShaped(text.replace(/[:!?"”]/g, ""))) return false;
  if (text.endsWith(":") && LEAD_IN_PATTERN.test(text)) return false;
  if (preceding.length === 0) return true;
  if (isEmphasized || isUppercase(text)) return !following.slice(0, 1).some(isPlainTitle);
  const isShort = countWords(text) <= MAX_PUNCTUATED_TITLE_WORD_COUNT;
  return (
    isShort && reachesListFirst(following) && (reachesListFirst(preceding) || preceding.every(isPlainTitle))
  );
}

function isLowercaseTitle({ text, hasGapBefore }: Paragraph, next: Paragraph): boolean {
  return hasGapBefore && next.marker !== null && isTitleShaped(text.toUpperCase());
}

function inferHeadingLevel(paragraph: Paragraph, neighbors: Neighbors, isInsideList: boolean): number | null {
  const [previous] = neighbors.preceding;
  const [next] = neighbors.following;
  if (!next) return null;
  const { text } = paragraph;
  const isLabel = findLabelKind(text) !== null;
  if (parseInlineLabel(text) || hasContactDetails(text)) return null;
  const isTitle =
    isTitleShaped(text) || isPunctuatedTitle(paragraph, neighbors) || isLowercaseTitle(paragraph, next);
  if (!isLabel && !isTitle) return null;
  if (isUppercase(text)) return INFERRED_LEVELS.uppercase;
  if (paragraph.isEmphasized) return INFERRED_LEVELS.emphasized;
  if (hasTitlePrefix(text)) return INFERRED_LEVELS.plain;
  if (isInsideList) return null;
  if (isLabel || !previous) return INFERRED_LEVELS.plain;

  if (previous.marker && isIndentedUnder(paragraph, previous)) return null;
  // "Age: 8 weeks and up" under a title is a detail of that exercise.
  if (text.includes(": ") && !previous.marker && isTitleShaped(previous.text)) return null;
  const startsNewList = next.marker !== null && (previous.marker !== null || !isTitleShaped(previous.text));
  const followsSentence = previous.text.endsWith(".") && !isTitleShaped(next.text);
  return paragraph.hasGapBefore || startsNewList || followsSentence ? INFERRED_LEVELS.plain : null;
}

/** Sets `headingLevel` on every heading and clears it elsewhere. A heading has no list marker. */
export function resolveHeadings(paragraphs: Paragraph[]): Paragraph[] {
  const numberedTitles = findNumberedTitles(paragraphs);
  const paragraphsInsideLists = findParagraphsInsideLists(
    paragraphs.filter((item) => !numberedTitles.has(item)),
  );

  function findHeadingLevel(paragraph: Paragraph, index: number): number | null {
    if (paragraph.marker?.style === "step" || paragraph.marker?.style === "bullet") return null;
    if (paragraph.headingLevel !== null) return isSentence(paragraph) ? null : paragraph.headingLevel;
    if (paragraph.marker) return numberedTitles.has(paragraph) ? INFERRED_LEVELS.emphasized : null;
    return inferHeadingLevel(
      paragraph,
      listNeighbors(paragraphs, index),
      paragraphsInsideLists.has(paragraph),
    );
  }

  return paragraphs.map((paragraph, index) => {
    const headingLevel = findHeadingLevel(paragraph, index);
    return { ...paragraph, headingLevel, marker: headingLevel === null ? paragraph.marker : null };
  });
}
