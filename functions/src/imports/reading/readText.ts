import { LIMITS } from "@/domain/limits";
import { createRefusal } from "../refusals";
import { joinLines } from "../structure/joinLines";
import { createLine, type Line, type Paragraph } from "../structure/line";
import { hasListMarker } from "../structure/textShape";
import { EDGE_LINE_COUNT, joinPages, type Page } from "./joinPages";
import { assertWithinPageLimit } from "./textLength";

const TAB_WIDTH = 4;
/** A form feed, or a line such as "Page 1 of 2" in text that was copied out of a paged document. */
const PAGE_BREAK_PATTERN = /\f|^[ \t–—-]{0,100}page \d+(?: of \d+)?[ \t–—-]*$/im;
const HORIZONTAL_RULE_PATTERN = /^[-=_*~─━═][-=_*~─━═ ]{2,}$/;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw createRefusal("notUtf8");
  }
}

/** Reads the markup that people type in plain text: "## Title", "== Title ==" and "**Title**". */
function parseLine(rawLine: string, hasGapBefore: boolean): Line {
  const indent = rawLine.replaceAll("\t", " ".repeat(TAB_WIDTH)).search(/\S/);
  const line = createLine(rawLine, { indent, hasGapBefore });
  const [, hashes, headingText] = /^(#{1,6})\s(.+?)(?: #{1,6})?$/.exec(line.text) ?? [];
  if (hashes && headingText)
    return { ...line, text: headingText, headingLevel: hashes.length, hasGapBefore: true };
  const emphasizedText = /^([*_=-])\1{1,20} ?([^*_= -][^*_=]{0,200}?) ?\1{2,21}$/.exec(line.text)?.[2];
  return emphasizedText ? { ...line, text: emphasizedText, isEmphasized: true } : line;
}

function parsePage(pageText: string): Page {
  const lines: Line[] = [];
  let hasGapBefore = true;
  for (const rawLine of pageText.split("\n")) {
    const line = parseLine(rawLine, hasGapBefore);
    const isRule = HORIZONTAL_RULE_PATTERN.test(line.text);
    const underlinedLine = isRule && !hasGapBefore ? lines.at(-1) : undefined;
    // A rule directly below the last item of a list separates sections.
    if (underlinedLine && (underlinedLine.hasGapBefore || !hasListMarker(underlinedLine.text)))
      underlinedLine.headingLevel = line.text.startsWith("=") ? 1 : 2;
    hasGapBefore = isRule || line.text === "";
    if (!hasGapBefore) lines.push(line);
  }
  const edgeLines = lines.map((line) => ({ line }));
  return {
    lines,
    top: edgeLines.slice(0, EDGE_LINE_COUNT),
    bottom: edgeLines.slice(-EDGE_LINE_COUNT).reverse(),
  };
}

export function readText(bytes: Uint8Array): Paragraph[] {
  const text = decodeText(bytes);
  // NUL is valid UTF-8 but never part of a handout's text.
  if (text.includes("\0")) throw createRefusal("notText");
  const rawLines = text.split(/\r*\n|[\r\v\u0085\u2028\u2029]/);
  assertWithinPageLimit(rawLines);
  const pageTexts = rawLines
    .join("\n")
    .split(PAGE_BREAK_PATTERN)
    .filter((pageText) => pageText.trim() !== "");
  if (pageTexts.length > LIMITS.handoutPageCount) throw createRefusal("tooManyPages");
  return joinLines(joinPages(pageTexts.map(parsePage)));
}
