import type { HandoutBlock } from "../handoutAssistant";
import { resolveHeadings } from "./headings";
import { parseInlineLabel, startsWithLabel } from "./labels";
import { isIndentedUnder, type Paragraph } from "./line";
import { findParagraphsInsideLists } from "./listSpans";
import { endsSentence, isTitleShaped } from "./textShape";

/** A list that can still receive items. The layout of its earlier items shows where its last item ends. */
type OpenList = {
  /** Shared with the list's block. */
  items: string[];
  lastItem: Paragraph;
  hasDescribedItems: boolean;
  hasUnindentedItemLines: boolean;
};

function isNextItem(paragraph: Paragraph, { lastItem }: OpenList): boolean {
  const { marker } = paragraph;
  if (!marker || marker.style !== lastItem.marker?.style) return false;
  // Markdown allows every item to be numbered 1.
  const restartsNumbering = marker.ordinal === 1 && lastItem.marker.ordinal !== 1;
  return !restartsNumbering && !isIndentedUnder(paragraph, lastItem);
}

/** Whether the last item is only a caption, such as "Step 1: Get the mat", that a paragraph goes on to describe. */
function isLastItemCaption({ items, lastItem }: OpenList): boolean {
  return items.at(-1) === lastItem.text && isTitleShaped(lastItem.text);
}

function belongsToLastItem(paragraph: Paragraph, list: OpenList, isInsideList: boolean): boolean {
  if (!isInsideList && parseInlineLabel(paragraph.text)?.kind === "success") return false;
  if (isIndentedUnder(paragraph, list.lastItem)) return true;
  const isAttached = !paragraph.hasGapBefore && !startsWithLabel(paragraph.text);
  if (isAttached && list.hasUnindentedItemLines) return true;
  if (paragraph.marker) return isInsideList || list.lastItem.text.endsWith(":");
  if (isInsideList) return !paragraph.hasGapBefore || isTitleShaped(list.lastItem.text);
  return list.hasDescribedItems && isLastItemCaption(list);
}

function appendToLastItem(paragraph: Paragraph, list: OpenList): void {
  const { text, marker, hasGapBefore } = paragraph;
  list.hasUnindentedItemLines ||= !hasGapBefore && !isIndentedUnder(paragraph, list.lastItem);
  list.hasDescribedItems ||= !marker && isLastItemCaption(list);
  const itemText = list.items.pop() ?? "";
  if (marker) list.items.push(`${itemText}\n• ${text}`);
  else list.items.push(`${itemText}${endsSentence(itemText) ? " " : "\n"}${text}`);
}

function appendParagraph(blocks: HandoutBlock[], { text, hasGapBefore }: Paragraph): void {
  const lastBlock = blocks.at(-1);
  if (lastBlock?.type === "paragraph" && !hasGapBefore && !startsWithLabel(text))
    lastBlock.text += `\n${text}`;
  else blocks.push({ type: "paragraph", text });
}

/** Groups paragraphs into headings, paragraphs and lists. A nested list becomes part of its parent item. */
export function buildBlocks(unresolvedParagraphs: Paragraph[]): HandoutBlock[] {
  const paragraphs = resolveHeadings(unresolvedParagraphs);
  const paragraphsInsideLists = findParagraphsInsideLists(paragraphs);
  const blocks: HandoutBlock[] = [];
  let list: OpenList | null = null;
  for (const paragraph of paragraphs) {
    const { text, marker, headingLevel } = paragraph;
    const isInsideList = paragraphsInsideLists.has(paragraph);
    if (headingLevel !== null) {
      blocks.push({ type: "heading", level: headingLevel, text });
      list = null;
    } else if (list && isNextItem(paragraph, list)) {
      list.items.push(text);
      list.lastItem = paragraph;
    } else if (list && belongsToLastItem(paragraph, list, isInsideList)) {
      appendToLastItem(paragraph, list);
    } else if (marker) {
      list = { items: [text], lastItem: paragraph, hasDescribedItems: false, hasUnindentedItemLines: false };
      blocks.push({ type: "list", isOrdered: marker.ordinal !== null, items: list.items });
    } else {
      appendParagraph(blocks, paragraph);
      if (!isInsideList) list = null;
    }
  }
  return blocks;
}
