import type { MarkedLine } from "@/domain/methodology/listMarkers";

/** One non-blank line of a handout, with the layout that its file format reveals. */
export type Line = {
  text: string;
  /** The distance from the left edge, in character widths. */
  indent: number;
  /** Set when a style, a font size or markup declares a heading; 1 is the highest level. */
  headingLevel: number | null;
  /** Whether the whole line is bold or in another font than the body text. */
  isEmphasized: boolean;
  hasGapBefore: boolean;
  /** The unused width at the end of the line, in character widths. Only a PDF reveals it. */
  spareWidth?: number;
};

/** Wrapped lines after joining. `text` excludes the list marker. */
export type Paragraph = Line & { marker: Omit<MarkedLine, "text"> | null };

const MIN_NESTED_INDENT = 1.5;
/** A larger offset is another column or centered text. */
const MAX_NESTED_INDENT = 16;

export function createLine(text: string, layout: Partial<Omit<Line, "text">> = {}): Line {
  const cleanText = text
    .normalize("NFC")
    .replace(/[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g, "")
    .replace(/[^\S\t]+/g, " ")
    .trim();
  return {
    text: cleanText,
    indent: 0,
    headingLevel: null,
    isEmphasized: false,
    hasGapBefore: false,
    ...layout,
  };
}

export function isInOtherColumn(line: Line, other: Line): boolean {
  return Math.abs(line.indent - other.indent) > MAX_NESTED_INDENT;
}

export function isIndentedUnder(line: Line, parent: Line): boolean {
  return line.indent - parent.indent >= MIN_NESTED_INDENT && !isInOtherColumn(line, parent);
}
