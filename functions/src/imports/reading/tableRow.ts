import { createListMarkerParser } from "@/domain/methodology/listMarkers";
import { findLabelKind } from "../structure/labels";

export function isBareNumber(text: string): boolean {
  return /^\d{1,2}$/.test(text);
}

/** Formats a table row as one line. A first cell that holds a step number, a marker or a label stays one. */
export function joinCells([firstCell = "", ...otherCells]: string[]): string {
  if (otherCells.length === 0) return firstCell;
  const rest = otherCells.join(" | ");
  if (isBareNumber(firstCell)) return `${firstCell}\t${rest}`;
  const isMarker =
    /^\(?\w{1,4}[.)]$/.test(firstCell) || createListMarkerParser()(`${firstCell}\t`)?.text === "";
  if (isMarker || firstCell.endsWith(":")) return `${firstCell}\t${rest}`;
  const isLabel = findLabelKind(firstCell) !== null || /^step \d+$/i.test(firstCell);
  return `${firstCell}${isLabel ? ": " : " | "}${rest}`;
}
