import { isBareNumber, joinCells } from "./tableRow";

/** A run of text in one font. Coordinates are in points from the top left corner; `y` is the baseline. */
export type TextRun = {
  text: string;
  x: number;
  y: number;
  width: number;
  fontSize: number;
  fontName: string;
};

/** The runs that share a baseline within one column. */
export type TextRow = { text: string; x: number; y: number; fontSize: number; runs: TextRun[] };

/** Horizontal distances between runs, as multiples of the font size. */
const GAPS = { word: 0.12, afterStepNumber: 0.6, cell: 2, maxAfterMarker: 5 };
const MAX_MARKER_LENGTH = 3;

/** Returns the value of `property` that covers the most characters. `runs` must not be empty. */
export function findDominantValue<Property extends "fontSize" | "fontName">(
  runs: TextRun[],
  property: Property,
): TextRun[Property] {
  const characterCounts = new Map<TextRun[Property], number>();
  for (const run of runs)
    characterCounts.set(run[property], (characterCounts.get(run[property]) ?? 0) + run.text.length);
  return [...characterCounts].reduce((most, entry) => (entry[1] > most[1] ? entry : most))[0];
}

function joinRuns(runs: TextRun[]): string {
  const cells: string[] = [];
  for (const [index, run] of runs.entries()) {
    const previous = runs[index - 1];
    const gap = previous ? (run.x - previous.x - previous.width) / run.fontSize : Infinity;
    const isAfterStepNumber = index === 1 && isBareNumber(cells[0] ?? "") && /^\P{Ll}/u.test(run.text);
    if (gap > (isAfterStepNumber ? GAPS.afterStepNumber : GAPS.cell)) cells.push(run.text);
    else cells.push(`${cells.pop()}${gap > GAPS.word ? " " : ""}${run.text}`);
  }
  return joinCells(cells);
}

function createRow(runs: TextRun[]): TextRow {
  const fontSize = findDominantValue(runs, "fontSize");
  const x = runs.reduce((left, run) => Math.min(left, run.x), Infinity);
  const y = runs.find((run) => run.fontSize === fontSize)?.y ?? 0;
  return { text: joinRuns(runs), x, y, fontSize, runs };
}

function sharesBaseline(first: TextRun | TextRow, second: TextRun | TextRow): boolean {
  return Math.abs(first.y - second.y) < 0.6 * Math.max(first.fontSize, second.fontSize);
}

function groupConsecutiveRuns(runs: TextRun[]): TextRow[] {
  const groups: TextRun[][] = [];
  for (const [index, run] of runs.entries()) {
    const previous = runs[index - 1];
    if (previous && sharesBaseline(previous, run) && run.x > previous.x - run.fontSize)
      groups.at(-1)?.push(run);
    else groups.push([run]);
  }
  return groups.map(createRow);
}

/** Some programs draw all list markers before or after the text that they belong to. */
function attachDetachedMarkers(rows: TextRow[]): TextRow[] {
  const markersByRow = new Map<TextRow, TextRow>();
  for (const marker of rows.filter(({ text }) => text.length <= MAX_MARKER_LENGTH)) {
    const maxX = marker.x + GAPS.maxAfterMarker * marker.fontSize;
    const itemRow = rows.find((row) => sharesBaseline(row, marker) && row.x > marker.x && row.x < maxX);
    if (itemRow && itemRow.text.length > MAX_MARKER_LENGTH) markersByRow.set(itemRow, marker);
  }
  const attachedMarkers = new Set(markersByRow.values());
  return rows
    .filter((row) => !attachedMarkers.has(row))
    .map((row) => createRow([...(markersByRow.get(row)?.runs ?? []), ...row.runs]));
}

export function getRightEdge({ runs }: TextRow): number {
  return runs.reduce((right, { x, width }) => Math.max(right, x + width), 0);
}

/** Returns the left edge of the second column, or Infinity when no two of `sortedRows` are side by side. */
function findSecondColumnX(sortedRows: TextRow[]): number {
  return sortedRows.reduce((columnX, row, index) => {
    const next = sortedRows[index + 1];
    if (!next || next.y - row.y > row.fontSize) return columnX;
    const [left, right] = row.x < next.x ? [row, next] : [next, row];
    return getRightEdge(left) < right.x ? Math.min(columnX, right.x) : columnX;
  }, Infinity);
}

/** Groups the runs of one page into rows in reading order. A complex layout keeps the file's own order. */
export function buildRows(runs: TextRun[]): TextRow[] {
  const rows = attachDetachedMarkers(groupConsecutiveRuns(runs));
  const sortedRows = [...rows].sort((first, second) => first.y - second.y);
  const secondColumnX = findSecondColumnX(sortedRows);
  const secondColumn = sortedRows.filter((row) => row.x >= secondColumnX);
  const [top, bottom] = [secondColumn[0], secondColumn.at(-1)];
  if (!top || !bottom) return sortedRows;
  const otherRows = sortedRows.filter((row) => row.x < secondColumnX);
  const spanningRowY =
    otherRows.find((row) => row.y >= top.y && getRightEdge(row) > secondColumnX)?.y ?? Infinity;
  if (spanningRowY <= bottom.y || findSecondColumnX(secondColumn) !== Infinity) return rows;
  return [
    ...otherRows.filter(({ y }) => y < spanningRowY),
    ...secondColumn,
    ...otherRows.filter(({ y }) => y >= spanningRowY),
  ];
}
