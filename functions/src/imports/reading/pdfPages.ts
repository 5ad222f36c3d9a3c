import { createLine, type Line } from "../structure/line";
import { startsInLowercase } from "../structure/textShape";
import { EDGE_LINE_COUNT, type EdgeLine, type Page } from "./joinPages";
import { buildRows, findDominantValue, getRightEdge, type TextRow, type TextRun } from "./pdfRows";

export type PdfPage = { height: number; runs: TextRun[] };

type Typography = {
  bodyFontSize: number;
  bodyFontName: string;
  /** From the largest to the smallest. */
  headingFontSizes: number[];
  /** The baseline distance above which a row starts a paragraph, as a multiple of the font size. */
  paragraphSpacing: number;
};

const MAX_HEADING_LEVEL = 6;
const MIN_HEADING_SIZE_INCREASE_POINTS = 1;
const MAX_LINE_SPACING = 1.6;
const PARAGRAPH_SPACING_RATIO = 1.2;
const MAX_INDENT_POINTS = 72;
const MARGIN_POINTS = 62;
/** A header or a footer lies within this distance of its edge. */
const EDGE_ZONE_POINTS = 120;
/** The least distance between margin text and body text, as a multiple of the body font size. */
const MIN_MARGIN_SPACING = 1.8;

function getSpacing(row: TextRow, previous: TextRow | undefined): number {
  return previous ? (row.y - previous.y) / row.fontSize : Infinity;
}

/** Text can be set larger than the dominant size without being a heading. */
function isProse(rows: TextRow[]): boolean {
  const proseRows = rows.filter(({ text }) => text.endsWith(".") || startsInLowercase(text));
  return rows.some(({ text }) => text.endsWith(".")) && proseRows.length >= Math.max(2, rows.length / 2);
}

function measureSpareWidth(row: TextRow, pageRows: TextRow[]): number {
  const columnRows = pageRows.filter(
    ({ x, fontSize }) => fontSize === row.fontSize && Math.abs(x - row.x) < MAX_INDENT_POINTS,
  );
  const columnRightEdge = Math.max(...columnRows.map(getRightEdge));
  const characterWidth = (getRightEdge(row) - row.x) / row.text.length;
  return (columnRightEdge - getRightEdge(row)) / characterWidth;
}

function measureTypography(pageRows: TextRow[][]): Typography {
  const rows = pageRows.flat();
  const runs = rows.flatMap((row) => row.runs);
  const bodyFontSize = findDominantValue(runs, "fontSize");
  const spacings = rows
    .map((row, index) => getSpacing(row, rows[index - 1]))
    .filter((spacing) => spacing >= 1)
    .sort((first, second) => first - second);
  // A low percentile is the spacing inside a paragraph even when most paragraphs have one line.
  const lineSpacing = Math.min(spacings[Math.floor(spacings.length / 10)] ?? Infinity, MAX_LINE_SPACING);
  return {
    bodyFontSize,
    bodyFontName: findDominantValue(runs, "fontName"),
    headingFontSizes: [...new Set(rows.map((row) => row.fontSize))]
      .filter((fontSize) => fontSize >= bodyFontSize + MIN_HEADING_SIZE_INCREASE_POINTS)
      .filter((fontSize) => !isProse(rows.filter((row) => row.fontSize === fontSize)))
      .sort((first, second) => second - first),
    paragraphSpacing: lineSpacing * PARAGRAPH_SPACING_RATIO,
  };
}

function convertRow(row: TextRow, previous: TextRow | undefined, typography: Typography): Line {
  const sizeIndex = typography.headingFontSizes.indexOf(row.fontSize);
  const characterWidth = typography.bodyFontSize / 2;
  return createLine(row.text, {
    indent: row.x / characterWidth,
    headingLevel: sizeIndex === -1 ? null : Math.min(sizeIndex + 1, MAX_HEADING_LEVEL),
    isEmphasized:
      row.fontSize >= typography.bodyFontSize &&
      row.runs.every((run) => run.fontName !== typography.bodyFontName),
    hasGapBefore: getSpacing(row, previous) > typography.paragraphSpacing,
  });
}

function convertPage(rows: TextRow[], height: number, typography: Typography): Page {
  const entries = rows
    .map((row, index) => ({
      row,
      line: { ...convertRow(row, rows[index - 1], typography), spareWidth: measureSpareWidth(row, rows) },
    }))
    .filter(({ line }) => line.text !== "");

  function listEdgeLines(edgeY: number): EdgeLine[] {
    const fromEdge = entries
      .map((entry) => ({ ...entry, distance: Math.abs(entry.row.y - edgeY) }))
      .sort((first, second) => first.distance - second.distance);
    const marginEntries = fromEdge.filter(({ distance }) => distance <= MARGIN_POINTS);
    const marginGap = (fromEdge[marginEntries.length]?.distance ?? 0) - (marginEntries.at(-1)?.distance ?? 0);
    const isMarginSeparate = marginGap >= MIN_MARGIN_SPACING * typography.bodyFontSize;
    return fromEdge
      .slice(0, EDGE_LINE_COUNT)
      .filter(({ distance }) => distance <= EDGE_ZONE_POINTS)
      .map(({ row, line, distance }) => ({
        line,
        isInMargin: isMarginSeparate && distance <= MARGIN_POINTS,
        isSmallPrint: row.fontSize < typography.bodyFontSize,
      }));
  }

  return { lines: entries.map(({ line }) => line), top: listEdgeLines(0), bottom: listEdgeLines(height) };
}

/** Derives headings, gaps and indents from the geometry of `pages`, of which at least one must have text. */
export function convertPdfPages(pages: PdfPage[]): Page[] {
  const pageRows = pages.map(({ runs }) => buildRows(runs));
  const typography = measureTypography(pageRows);
  return pages.map(({ height }, index) => convertPage(pageRows[index] ?? [], height, typography));
}
