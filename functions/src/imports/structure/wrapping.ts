import { isIndentedUnder, type Line } from "./line";
import { endsSentence, hasListMarker, startsInLowercase } from "./textShape";

/** How one document wraps its lines, measured where a line starts in lowercase and so continues another. */
export type Wrapping = {
  /** Whether a list item's later lines start under its marker, without a hanging indent. */
  hasFlushListItems: boolean;
  /** Whether the first word of `next` would not have fit on `line`. */
  isLineFull: (line: Line, next: Line) => boolean;
  /** Whether `line` is too short to have been wrapped. */
  isLineShort: (line: Line) => boolean;
  /** Appends `nextText` to `text`, which ends with `lastLine`. */
  joinText: (text: string, lastLine: Line, nextText: string) => string;
};

const MAX_WORD_LENGTH = 30;
/** In a proportional font, a full line can have this fraction of the usual character count. */
const MIN_FULL_LINE_RATIO = 0.92;
/** A capitalized word can be this much wider than its character count suggests. */
const MAX_WORD_WIDTH_RATIO = 1.3;
const MAX_SHORT_LINE_RATIO = 0.7;
const MAX_SHORT_LINE_LENGTH = 40;
const LOWERCASE_MARKER_PATTERN = /^\(?(?:[a-z]|[ivx]+)[.)]\s/;
const WORD_ENDING_PATTERN = /^(?:\w?ing|ed|ers?|ly|[ts]ions?|ments?|ness|able|ful)$/;

export function measureWrapping(lines: Line[]): Wrapping {
  const wraps = lines.flatMap((line, index) => {
    const next = lines[index + 1];
    const isWrapped =
      next && !next.hasGapBefore && startsInLowercase(next.text) && !LOWERCASE_MARKER_PATTERN.test(next.text);
    return isWrapped ? [{ line, next }] : [];
  });
  const lengths = wraps.map(({ line }) => line.text.length).sort((first, second) => first - second);
  const medianLength = lengths[Math.floor(lengths.length / 2)] ?? Infinity;
  const words = new Set(lines.flatMap(({ text }) => text.toLowerCase().match(/\p{L}+/gu) ?? []));

  function isLineFull({ text, spareWidth = 0 }: Line, next: Line): boolean {
    const requiredWidth = ` ${next.text.split(" ", 1)[0]}`.length;
    const hasRoom = endsSentence(text) && spareWidth > requiredWidth * MAX_WORD_WIDTH_RATIO;
    return !hasRoom && text.length + requiredWidth > medianLength * MIN_FULL_LINE_RATIO;
  }

  /** Keeps the hyphen of "high-value" and removes the one in "train-ing". */
  function joinText(text: string, lastLine: Line, nextText: string): string {
    const wordStart = /(\p{L}+|\d)[-‐]$/u.exec(lastLine.text.slice(-MAX_WORD_LENGTH))?.[1];
    if (text === "") return nextText;
    if (wordStart === undefined) return `${text} ${nextText}`;
    const wordEnd = /^\p{Ll}+/u.exec(nextText)?.[0];
    const isOneWord =
      wordEnd !== undefined &&
      (text.endsWith("‐") ||
        WORD_ENDING_PATTERN.test(wordEnd) ||
        words.has(`${wordStart}${wordEnd}`.toLowerCase()));
    return `${isOneWord ? text.slice(0, -1) : text}${nextText}`;
  }

  return {
    hasFlushListItems: wraps.some(
      ({ line, next }) => hasListMarker(line.text) && !isIndentedUnder(next, line),
    ),
    isLineFull,
    isLineShort: ({ text }) =>
      text.length < Math.min(MAX_SHORT_LINE_LENGTH, medianLength * MAX_SHORT_LINE_RATIO),
    joinText,
  };
}
