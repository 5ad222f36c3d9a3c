import type { HTMLElement } from "node-html-parser";
import { createLine, type Line } from "../structure/line";
import { joinCells } from "./tableRow";

const LIST_INDENT = 4;

function isList(element: HTMLElement): boolean {
  return element.tagName === "OL" || element.tagName === "UL";
}

function isEmphasized(element: HTMLElement, text: string): boolean {
  const boldText = element
    .querySelectorAll("strong")
    .map((strong) => strong.text)
    .join("");
  return boldText.replace(/\s/g, "").includes(text.replace(/\s/g, ""));
}

/** A manual line break inside the paragraph starts a new line. */
function convertParagraph(element: HTMLElement): Line[] {
  const headingLevel = /^H[1-6]$/.test(element.tagName) ? Number(element.tagName[1]) : null;
  const texts = element.text.split("\n");
  return texts.map((text, index) =>
    createLine(text, {
      headingLevel,
      isEmphasized: isEmphasized(element, text),
      hasGapBefore: !texts[index - 1]?.trim(),
    }),
  );
}

function convertList(list: HTMLElement, indent: number): Line[] {
  return list.children.flatMap((item, index) => {
    // mammoth appends footnotes and endnotes as an ordered list, which must not become steps.
    if (/^(?:foot|end)note-/.test(item.id)) return createLine(item.text, { hasGapBefore: true });
    const nestedLists = item.children.filter(isList);
    for (const nestedList of nestedLists) nestedList.remove();
    const nestedLines = nestedLists.flatMap((nestedList) => convertList(nestedList, indent + LIST_INDENT));
    if (item.text.trim() === "") return nestedLines;
    const marker = list.tagName === "OL" ? `${index + 1}.` : "•";
    const layout = { indent, hasGapBefore: true, isEmphasized: isEmphasized(item, item.text) };
    return [createLine(`${marker} ${item.text}`, layout), ...nestedLines];
  });
}

/** A row of one-paragraph cells is one line. Any other table is page layout and is read cell by cell. */
function convertTableRow(row: HTMLElement): Line[] {
  const cells = row.children.filter((cell) => cell.text.trim() !== "");
  const isDataRow =
    cells.length > 1 && cells.every(({ children }) => children.length === 1 && children[0]?.tagName === "P");
  if (!isDataRow) return cells.flatMap(convertElement);
  return [createLine(joinCells(cells.map((cell) => cell.text.trim())), { hasGapBefore: true })];
}

function convertElement(element: HTMLElement): Line[] {
  if (isList(element)) return convertList(element, 0);
  if (element.tagName === "TR") return convertTableRow(element);
  return /^(?:P|H[1-6])$/.test(element.tagName)
    ? convertParagraph(element)
    : element.children.flatMap(convertElement);
}

/** Converts the HTML that mammoth produces into lines. */
export function convertHtmlToLines(root: HTMLElement): Line[] {
  for (const noteLink of root.querySelectorAll('a[href^="#footnote-"], a[href^="#endnote-"]'))
    noteLink.remove();
  return root.children.flatMap(convertElement).filter(({ text }) => text !== "");
}
