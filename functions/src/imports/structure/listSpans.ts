import type { MarkerStyle } from "@/domain/methodology/listMarkers";
import type { Paragraph } from "./line";

/** Finds the paragraphs that lie between two consecutive items of one ordered list. */
export function findParagraphsInsideLists(paragraphs: Paragraph[]): Set<Paragraph> {
  const insideParagraphs = new Set<Paragraph>();
  const lastItems = new Map<MarkerStyle, { index: number; ordinal: number }>();
  for (const [index, { marker, headingLevel }] of paragraphs.entries()) {
    if (!marker && headingLevel !== null) lastItems.clear();
    if (!marker || marker.ordinal === null) continue;
    const lastItem = lastItems.get(marker.style);
    if (lastItem?.ordinal === marker.ordinal - 1) {
      for (const paragraph of paragraphs.slice(lastItem.index + 1, index)) insideParagraphs.add(paragraph);
    }
    lastItems.set(marker.style, { index, ordinal: marker.ordinal });
  }
  return insideParagraphs;
}
