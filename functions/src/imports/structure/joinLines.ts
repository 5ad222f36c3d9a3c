import { createListMarkerParser, type MarkedLine } from "@/domain/methodology/listMarkers";
import { findLabelKind, startsWithLabel } from "./labels";
import { isIndentedUnder, type Line, type Paragraph } from "./line";
import { endsMidPhrase, endsSentence, hasTitlePrefix, isTitleShaped, startsInLowercase } from "./textShape";
import { measureWrapping, type Wrapping } from "./wrapping";

/** An unpunctuated line of at least this length is a cut sentence rather than a short step or a title. */
const CUT_LINE_LENGTH = { listItem: 40, paragraph: 60 };

/** The paragraph being built and its most recent line. */
type JoinContext = { paragraph: Paragraph; lastLine: Line; wrapping: Wrapping };

/** Detects a wrapped line that only resembles a list item, as in "…count to" followed by "5. Then feed." */
function isFalseMarker(
  marked: MarkedLine,
  line: Line,
  { paragraph, lastLine, wrapping }: JoinContext,
): boolean {
  if (line.hasGapBefore || line.headingLevel !== lastLine.headingLevel) return false;
  if (endsSentence(lastLine.text)) return false;
  const isLastLineFull = wrapping.isLineFull(lastLine, line);
  const isSameStyle = paragraph.marker?.style === marked.style;
  if (marked.ordinal === null)
    return isLastLineFull && !isSameStyle && /^[–—]/.test(line.text) && startsInLowercase(marked.text);
  if (marked.ordinal === 1 || !paragraph.marker) return false;
  const isOutOfSequence = isSameStyle && marked.ordinal - 1 !== paragraph.marker.ordinal;
  return (
    isIndentedUnder(line, paragraph) ||
    (isLastLineFull && isOutOfSequence && !isIndentedUnder(paragraph, line))
  );
}

function continuesListItem(line: Line, { paragraph, lastLine, wrapping }: JoinContext): boolean {
  const isHanging = isIndentedUnder(line, paragraph);
  if (!isHanging && isTitleShaped(line.text) && line.text.length < CUT_LINE_LENGTH.listItem) return false;
  const isLastLineFull = wrapping.isLineFull(lastLine, line);
  if (endsSentence(lastLine.text)) return isLastLineFull && (isHanging || wrapping.hasFlushListItems);
  const isCaption = lastLine.text.length < CUT_LINE_LENGTH.listItem && /^\p{Lu}/u.test(line.text);
  return isLastLineFull || !isCaption;
}

function continuesPlainText(line: Line, { lastLine, wrapping }: JoinContext): boolean {
  if (isIndentedUnder(line, lastLine)) return false;
  if (isTitleShaped(line.text) && line.text.length < CUT_LINE_LENGTH.listItem) return false;
  const isCutSentence = !endsSentence(lastLine.text) && lastLine.text.length >= CUT_LINE_LENGTH.paragraph;
  return isCutSentence || wrapping.isLineFull(lastLine, line);
}

function continuesParagraph(line: Line, context: JoinContext): boolean {
  const { paragraph, lastLine } = context;
  if (paragraph.text === "") return true;
  if (line.headingLevel !== lastLine.headingLevel) return false;
  if (line.headingLevel !== null) return !line.hasGapBefore && !startsWithLabel(line.text);

  const isSentenceCut =
    !endsSentence(lastLine.text) && (startsInLowercase(line.text) || endsMidPhrase(lastLine.text));
  const isLastLineLong = lastLine.text.length >= CUT_LINE_LENGTH.listItem;
  if (line.hasGapBefore) return isSentenceCut && isLastLineLong && startsInLowercase(line.text);
  const isAfterSubheading = !paragraph.marker && !isLastLineLong && findLabelKind(lastLine.text) !== null;
  if (isAfterSubheading) return false;
  if (isSentenceCut) return true;
  if (startsWithLabel(line.text) || hasTitlePrefix(line.text)) return false;
  if (line.isEmphasized !== lastLine.isEmphasized) return false;
  return paragraph.marker ? continuesListItem(line, context) : continuesPlainText(line, context);
}

function appendLine(line: Line, { paragraph, wrapping }: JoinContext): void {
  if (paragraph.text === "") paragraph.headingLevel = line.headingLevel;
  // Discards a first-line indent.
  if (!paragraph.marker) paragraph.indent = Math.min(paragraph.indent, line.indent);
  paragraph.isEmphasized &&= line.isEmphasized;
  paragraph.text = wrapping.joinText(paragraph.text, line.text);
}

/** Joins wrapped lines into paragraphs and separates each list marker from its text. */
export function joinLines(lines: Line[]): Paragraph[] {
  const wrapping = measureWrapping(lines);
  const parseMarker = createListMarkerParser();
  const paragraphs: Paragraph[] = [];
  for (const [index, line] of lines.entries()) {
    const paragraph = paragraphs.at(-1);
    const lastLine = lines[index - 1];
    const context = paragraph && lastLine && { paragraph, lastLine, wrapping };
    const marked = parseMarker(line.text);
    if (context && (marked ? isFalseMarker(marked, line, context) : continuesParagraph(line, context))) {
      appendLine(line, context);
    } else {
      const marker = marked && { style: marked.style, ordinal: marked.ordinal };
      paragraphs.push({ ...line, text: marked?.text ?? line.text, marker });
    }
  }
  return paragraphs
    .filter(({ text }) => text !== "")
    .map((paragraph) => ({ ...paragraph, text: paragraph.text.replace(/\s+/g, " ") }));
}
