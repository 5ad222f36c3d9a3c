import { createListMarkerParser, type MarkedLine } from "@/domain/methodology/listMarkers";
import { findLabelKind, parseInlineLabel, startsWithLabel } from "./labels";
import { isIndentedUnder, isInOtherColumn, type Line, type Paragraph } from "./line";
import { endsMidPhrase, endsSentence, hasTitlePrefix, isTitleShaped, startsInLowercase } from "./textShape";
import { measureWrapping, type Wrapping } from "./wrapping";

/** An unpunctuated line of at least this length is a cut sentence rather than a title. */
const MIN_CUT_SENTENCE_LENGTH = 60;

/** The paragraph being built and its most recent line. `nextOrdinal` follows the last numbered item. */
type JoinContext = { paragraph: Paragraph; lastLine: Line; wrapping: Wrapping; nextOrdinal: number };

/** Detects a wrapped line that only resembles a list item, as in "…count to" followed by "5. Then feed." */
function isFalseMarker(
  marked: MarkedLine,
  line: Line,
  { paragraph, lastLine, wrapping, nextOrdinal }: JoinContext,
): boolean {
  if (line.hasGapBefore || line.headingLevel !== lastLine.headingLevel) return false;
  if (endsSentence(lastLine.text)) return false;
  const isLastLineFull = wrapping.isLineFull(lastLine, line);
  const isSameStyle = paragraph.marker?.style === marked.style;
  if (marked.ordinal === null)
    return isLastLineFull && !isSameStyle && /^[–—]/.test(line.text) && startsInLowercase(marked.text);
  if (marked.ordinal === 1) return false;
  const isLastLineCut = isLastLineFull || endsMidPhrase(lastLine.text);
  if (!paragraph.marker) return isLastLineCut;
  const isOutOfSequence = marked.style === "number" && marked.ordinal !== nextOrdinal;
  return (
    isIndentedUnder(line, paragraph) ||
    (isLastLineCut && isOutOfSequence && !isIndentedUnder(paragraph, line))
  );
}

function resemblesHeading(line: Line, wrapping: Wrapping): boolean {
  return wrapping.isLineShort(line) && (isTitleShaped(line.text) || findLabelKind(line.text) !== null);
}

function continuesListItem(line: Line, { paragraph, lastLine, wrapping }: JoinContext): boolean {
  const isHanging = isIndentedUnder(line, paragraph);
  if (!isHanging && resemblesHeading(line, wrapping)) return false;
  const isLastLineFull = wrapping.isLineFull(lastLine, line);
  if (endsSentence(lastLine.text))
    return isLastLineFull && (isHanging || wrapping.hasFlushListItems || isInOtherColumn(line, paragraph));
  const isCaption = wrapping.isLineShort(lastLine) && /^\p{Lu}/u.test(line.text);
  return isLastLineFull || !isCaption;
}

function continuesPlainText(line: Line, { lastLine, wrapping }: JoinContext): boolean {
  if (isIndentedUnder(line, lastLine) || resemblesHeading(line, wrapping)) return false;
  const isCutSentence = !endsSentence(lastLine.text) && lastLine.text.length >= MIN_CUT_SENTENCE_LENGTH;
  return isCutSentence || wrapping.isLineFull(lastLine, line);
}

function continuesParagraph(line: Line, context: JoinContext): boolean {
  const { paragraph, lastLine, wrapping } = context;
  if (paragraph.text === "") return true;
  if (line.headingLevel !== lastLine.headingLevel) return false;
  if (line.headingLevel !== null) return !line.hasGapBefore && !startsWithLabel(line.text);

  const isLastLineShort = wrapping.isLineShort(lastLine);
  const continuesSentence = !endsSentence(lastLine.text) && startsInLowercase(line.text);
  if (line.hasGapBefore) return continuesSentence && !isLastLineShort;
  if (continuesSentence)
    return paragraph.marker !== null || !isLastLineShort || wrapping.isLineFull(lastLine, line);
  if (endsMidPhrase(lastLine.text)) return true;
  const inlineKind = parseInlineLabel(line.text)?.kind;
  // After a full line, "Tip: …" is the next sentence of the same paragraph.
  const isInlineLabel =
    inlineKind === "note" ? !wrapping.isLineFull(lastLine, line) : inlineKind !== undefined;
  const isLabel = isInlineLabel || (line.text.endsWith(":") && startsWithLabel(line.text));
  if (isLabel || hasTitlePrefix(line.text) || line.isEmphasized !== lastLine.isEmphasized) return false;
  return paragraph.marker ? continuesListItem(line, context) : continuesPlainText(line, context);
}

function appendLine(line: Line, { paragraph, lastLine, wrapping }: JoinContext): void {
  if (paragraph.text === "") paragraph.headingLevel = line.headingLevel;
  // Discards a first-line indent.
  if (!paragraph.marker) paragraph.indent = Math.min(paragraph.indent, line.indent);
  paragraph.isEmphasized &&= line.isEmphasized;
  paragraph.text = wrapping.joinText(paragraph.text, lastLine, line.text);
}

/** Joins wrapped lines into paragraphs and separates each list marker from its text. */
export function joinLines(lines: Line[]): Paragraph[] {
  const wrapping = measureWrapping(lines);
  const parseMarker = createListMarkerParser();
  const paragraphs: Paragraph[] = [];
  let nextOrdinal = 1;
  for (const [index, line] of lines.entries()) {
    const paragraph = paragraphs.at(-1);
    const lastLine = lines[index - 1];
    const context = paragraph && lastLine && { paragraph, lastLine, wrapping, nextOrdinal };
    const marked = parseMarker(line.text);
    if (context && (marked ? isFalseMarker(marked, line, context) : continuesParagraph(line, context))) {
      appendLine(line, context);
    } else {
      const marker = marked && { style: marked.style, ordinal: marked.ordinal };
      paragraphs.push({ ...line, text: marked?.text ?? line.text, marker });
      if (marker?.style === "number") nextOrdinal = Number(marker.ordinal) + 1;
    }
  }
  return paragraphs
    .filter(({ text }) => text !== "")
    .map((paragraph) => ({ ...paragraph, text: paragraph.text.replace(/\s+/g, " ") }));
}
