import { startsWithLabel } from "../structure/labels";
import type { Line } from "../structure/line";
import {
  endsSentence,
  hasContactDetails,
  hasListMarker,
  hasTitlePrefix,
  isTitleShaped,
} from "../structure/textShape";

/** A line near the top or bottom edge of a page. */
export type EdgeLine = {
  line: Line;
  /** Whether the line lies in the page margin, apart from the body text. Unknown in a text file. */
  isInMargin?: boolean;
  isSmallPrint?: boolean;
};

/** `top` and `bottom` are ordered from the page's edge inward. */
export type Page = { lines: Line[]; top: EdgeLine[]; bottom: EdgeLine[] };

/** The most lines that a header or a footer can have. */
export const EDGE_LINE_COUNT = 3;

const MAX_RUNNING_TEXT_LENGTH = 250;
const PAGE_NUMBER_PATTERN = /^[\s[(–—-]*\d{1,3}(?: ?(?:\/|of) ?\d{1,3})?[\s\])–—-]*$/;
const PAGE_LABEL_PATTERN =
  /(?:^|[|·•,–—-] ?)(?:page|p\.) ?\d+(?: ?(?:\/|of) ?\d+)?(?:$| ?[|·•–—-])|page \d+ of \d+$/i;
const CONTINUATION_PATTERN =
  /(?:\(|[,–—-] ?|^)(?:continued|cont['’]d|cont\.)(?: (?:on|from) (?:the )?(?:next |previous )?page(?: \d+)?| overleaf)?[.…)]*$/i;

/** Ignores digits, which change from page to page, except in a title such as "Exercise 2". */
function getRepeatKey({ line, isInMargin, isSmallPrint }: EdgeLine): string {
  const isTitle = line.headingLevel !== null || (!isInMargin && !isSmallPrint && hasTitlePrefix(line.text));
  return `${line.headingLevel} ${isTitle ? line.text : line.text.replace(/\d+/g, "#")}`;
}

function isRunningText({ line: { text }, isInMargin, isSmallPrint }: EdgeLine, isRepeated: boolean): boolean {
  if (text.length > MAX_RUNNING_TEXT_LENGTH) return false;
  if (PAGE_NUMBER_PATTERN.test(text)) return true;
  if (isRepeated && isInMargin && isSmallPrint) return true;
  if (hasListMarker(text) || startsWithLabel(text)) return false;
  if (PAGE_LABEL_PATTERN.test(text) || CONTINUATION_PATTERN.test(text)) return true;
  if (isRepeated)
    return Boolean(isInMargin || isSmallPrint) || hasContactDetails(text) || !endsSentence(text);
  return Boolean(isInMargin && (hasContactDetails(text) || (isSmallPrint && !endsSentence(text))));
}

/** `edges` holds the same edge of every page. */
function findRunningLines(edges: EdgeLine[][]): Line[] {
  const pageCounts = new Map<string, number>();
  for (const edge of edges) {
    for (const key of new Set(edge.map(getRepeatKey))) pageCounts.set(key, (pageCounts.get(key) ?? 0) + 1);
  }
  return edges.flatMap((edge) => {
    const bodyIndex = edge.findIndex(
      (item) => !isRunningText(item, pageCounts.get(getRepeatKey(item)) !== 1),
    );
    return edge.slice(0, bodyIndex === -1 ? edge.length : bodyIndex).map(({ line }) => line);
  });
}

/** Concatenates `pages` without their headers, footers and page numbers. */
export function joinPages(pages: Page[]): Line[] {
  const runningLines = new Set([
    ...findRunningLines(pages.map((page) => page.top)),
    ...findRunningLines(pages.map((page) => page.bottom)),
  ]);

  // A header is the handout's only title when the first page has no other.
  const header = pages[0]?.top[0];
  const firstText = pages[0]?.lines.find((line) => !runningLines.has(line));
  const hasOtherTitle =
    firstText &&
    !startsWithLabel(firstText.text) &&
    (firstText.headingLevel !== null || (isTitleShaped(firstText.text) && !hasListMarker(firstText.text)));
  if (
    header &&
    !header.isSmallPrint &&
    !hasOtherTitle &&
    !PAGE_LABEL_PATTERN.test(header.line.text) &&
    isTitleShaped(header.line.text)
  )
    runningLines.delete(header.line);

  const lines: Line[] = [];
  for (const page of pages) {
    const [firstLine, ...otherLines] = page.lines.filter((line) => !runningLines.has(line));
    if (!firstLine) continue;
    // A paragraph can continue across a page break.
    lines.push(
      { ...firstLine, hasGapBefore: lines.length === 0 || firstLine.headingLevel !== null },
      ...otherLines,
    );
  }
  return lines;
}
