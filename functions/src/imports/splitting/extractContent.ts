import type { ElementContent } from "@/domain/records/element";
import type { HandoutBlock } from "../handoutAssistant";
import { findLabelKind, parseInlineLabel, type LabelKind } from "../structure/labels";

/** A block with the kind of the label or lead-in that introduces it. */
type LabeledBlock = { block: HandoutBlock; kind: LabelKind | null; heading?: HandoutBlock };

/** A lead-in or a title that announces a list of things rather than of actions. */
const ITEM_LEAD_IN_PATTERN =
  /\b(?:need|bring|includes?|including|such as|examples?|signs|signals|symptoms|avoid|tips|mistakes|remember|in mind|(?:look|watch)(?: out)? for)\b[^.!?]*:$/i;
const ITEM_TITLE_PATTERN =
  /\b(?:signs|(?:stress|calming) signals|symptoms|body language|checklist|shopping list|foods|contents)\b/i;
const MAX_LEAD_IN_LENGTH = 200;

function findLeadInKind(text: string): LabelKind | null {
  if (!text.endsWith(":")) return null;
  const lastLine = text.slice(text.lastIndexOf("\n") + 1).slice(-MAX_LEAD_IN_LENGTH);
  if (/\bsteps\b[^.!?]*:$/i.test(lastLine)) return findLabelKind(lastLine) ?? "steps";
  return findLabelKind(lastLine) ?? (ITEM_LEAD_IN_PATTERN.test(lastLine) ? "note" : null);
}

/** "Steps" applies until the next label. Any other label applies to the one block after it. */
function labelBlocks(blocks: HandoutBlock[]): LabeledBlock[] {
  let nextKind: LabelKind | null = null;
  return blocks.map((block, index) => {
    const previous = blocks[index - 1];
    const heading = previous?.type === "heading" ? previous : undefined;
    if (block.type === "heading") {
      nextKind = findLabelKind(block.text) ?? "note";
      return { block, kind: null };
    }
    const text = block.type === "paragraph" ? block.text : "";
    const ownKind = parseInlineLabel(text)?.kind ?? null;
    const kind = ownKind ?? nextKind;
    const continuesSuccess = kind === "success" && text.endsWith(":");
    nextKind = continuesSuccess ? kind : (findLeadInKind(text) ?? (nextKind === "steps" ? nextKind : null));
    return { block, kind, heading: ownKind === null ? heading : undefined };
  });
}

function selectStepBlocks(title: string, labeledBlocks: LabeledBlock[]): LabeledBlock[] {
  const lists = labeledBlocks.filter(({ block }) => block.type === "list");
  const declaredLists = lists.filter(({ kind }) => kind === "steps");
  const unlabeledLists = ITEM_TITLE_PATTERN.test(title) ? [] : lists.filter(({ kind }) => kind === null);
  const candidates = declaredLists.length > 0 ? declaredLists : unlabeledLists;
  const orderedLists = candidates.filter(({ block }) => block.type === "list" && block.isOrdered);
  const stepLists = orderedLists.length > 0 ? orderedLists : candidates;
  const [firstList] = stepLists;
  // Paragraphs are steps only where the author put them under a "Steps" label.
  if (!firstList) return labeledBlocks.filter(({ kind }) => kind === "steps");
  if (declaredLists.length > 0) return stepLists;
  // Without that label, the steps end at the next sub-heading.
  const following = labeledBlocks.slice(labeledBlocks.indexOf(firstList));
  const headingIndex = following.findIndex(({ block }) => block.type === "heading");
  const blocksBeforeHeading = new Set(headingIndex === -1 ? following : following.slice(0, headingIndex));
  return stepLists.filter((list) => blocksBeforeHeading.has(list));
}

function formatBlock(block: HandoutBlock): string {
  return block.type === "list" ? block.items.map((item) => `• ${item}`).join("\n") : block.text;
}

function formatCriteria(block: HandoutBlock): string {
  if (block.type !== "list") return parseInlineLabel(block.text)?.content ?? block.text;
  return block.items.length > 1 ? formatBlock(block) : block.items.join("");
}

/** Sorts the blocks of one section into steps and success criteria. Every other block stays in the body. */
export function extractContent(
  title: string,
  blocks: HandoutBlock[],
): Omit<ElementContent, "type" | "title"> {
  const labeledBlocks = labelBlocks(blocks);
  const stepBlocks = selectStepBlocks(title, labeledBlocks);
  const criteriaBlocks = labeledBlocks.filter(({ kind }) => kind === "success");
  const extractedBlocks = new Set(
    [...stepBlocks, ...criteriaBlocks].flatMap(({ block, heading }) => [block, heading]),
  );
  return {
    body: blocks
      .filter((block) => !extractedBlocks.has(block))
      .map(formatBlock)
      .join("\n\n"),
    steps: stepBlocks.flatMap(({ block }) => (block.type === "list" ? block.items : block.text.split("\n"))),
    successCriteria: criteriaBlocks.map(({ block }) => formatCriteria(block)).join("\n"),
  };
}
