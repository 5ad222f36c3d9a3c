import type { HandoutBlock } from "../handoutAssistant";
import { INFERRED_LEVELS } from "../structure/headings";
import { findLabelKind } from "../structure/labels";
import { endsSentence, hasContactDetails, hasTitlePrefix } from "../structure/textShape";
import { extractContent } from "./extractContent";

/** The text of one future element. `title` is null for text before the first heading. */
export type Section = { title: string | null; level: number; blocks: HandoutBlock[] };

type Heading = Extract<HandoutBlock, { type: "heading" }>;

/** Names the business, the course or the document rather than one exercise. */
const DOCUMENT_TITLE_PATTERN =
  /\b(?:handouts?|homework|worksheet|class|course|academy|school|llc|ltd|dog training|\d{4})\b|^(?:week|lesson|session) \d+$/i;
const SUBTITLE_PATTERN = /^(?:an?|for|from|with|by|prepared|written|(?:teach|help)(?:ing)? your)\b/i;
const STAGE_PATTERN = /^(?:stage|phase|level|part|day) (?:\d+|one|two|three|four|five)\b/i;

function createParagraph(text: string | null): HandoutBlock[] {
  return text === null ? [] : [{ type: "paragraph", text }];
}

function hasSteps({ title, blocks }: Section): boolean {
  return extractContent(title ?? "", blocks).steps.length > 0;
}

/** A label stays inside the section that it follows, unless its level shows a topic of its own, such as "Safety". */
function isTitle({ text, level }: Heading, sectionLevel: number, deepestLabelLevel: number): boolean {
  const labelKind = findLabelKind(text);
  if (labelKind !== "note") return labelKind === null;
  return level <= sectionLevel && level < deepestLabelLevel && level < INFERRED_LEVELS.uppercase;
}

function splitAtTitles(blocks: HandoutBlock[]): Section[] {
  const deepestLabelLevel = blocks
    .filter((block): block is Heading => block.type === "heading" && findLabelKind(block.text) !== null)
    .reduce((deepest, { level }) => Math.max(deepest, level), 0);
  const sections: Section[] = [];
  for (const block of blocks) {
    if (block.type === "heading" && isTitle(block, sections.at(-1)?.level ?? Infinity, deepestLabelLevel))
      sections.push({ title: block.text, level: block.level, blocks: [] });
    else if (sections.length === 0) sections.push({ title: null, level: Infinity, blocks: [block] });
    else sections.at(-1)?.blocks.push(block);
  }
  return sections;
}

/** Whether the heading of `section` only describes `parent`, the heading directly above it. */
function isSubtitle(section: Section, parent: Section, next: Section | undefined): boolean {
  const title = section.title ?? "";
  if (parent.blocks.length > 0 || section.level < parent.level || hasTitlePrefix(title)) return false;
  if (DOCUMENT_TITLE_PATTERN.test(parent.title ?? "")) return false;
  if (DOCUMENT_TITLE_PATTERN.test(title) || /^by\b/i.test(title)) return true;
  // A byline is set smaller than the headings after it.
  if (next && parent.level < next.level && next.level < section.level) return !hasSteps(section);
  const isOnlyChild = !next || next.level <= parent.level;
  const isUnstyled = section.level === INFERRED_LEVELS.plain && parent.level < INFERRED_LEVELS.uppercase;
  return isOnlyChild && (isUnstyled || SUBTITLE_PATTERN.test(title));
}

/** Moves subtitles, and sub-headings without steps, into the exercise above them. */
function mergeSubsections(sections: Section[]): Section[] {
  const exercises = new Set(sections.filter(hasSteps));
  const merged: Section[] = [];
  for (const [index, section] of sections.entries()) {
    const parent = merged.at(-1);
    const { title, level, blocks } = section;
    const isNested = parent && (level > parent.level || title?.endsWith("?")) && !hasTitlePrefix(title ?? "");
    const isNote = isNested && exercises.has(parent) && !exercises.has(section);
    if (parent && (isNote || isSubtitle(section, parent, sections[index + 1]))) {
      const heading: HandoutBlock[] =
        isNote && title ? [{ type: "heading", level, text: title }] : createParagraph(title);
      parent.blocks.push(...heading, ...blocks);
      if (exercises.has(section)) exercises.add(parent);
    } else merged.push(section);
  }
  return merged;
}

/** Turns "Stage 2: Outdoors" under "Recall" into "Recall: Stage 2: Outdoors". */
function qualifyStageTitles(sections: Section[]): Section[] {
  let parentTitle: string | null = null;
  return sections.map((section) => {
    const isStage = STAGE_PATTERN.test(section.title ?? "");
    if (!isStage) parentTitle = section.title;
    return isStage && parentTitle ? { ...section, title: `${parentTitle}: ${section.title}` } : section;
  });
}

function isLetterhead({ title, blocks }: Section): boolean {
  if (title === null) return blocks.every(({ type }) => type !== "list");
  return blocks.every(
    (block) => block.type === "paragraph" && hasContactDetails(block.text) && !endsSentence(block.text),
  );
}

/** Keeps a heading without text, or a letterhead, in the body of the nearest section. */
function mergeFragments(sections: Section[]): Section[] {
  const merged: Section[] = [];
  let fragments: HandoutBlock[] = [];
  for (const [index, section] of sections.entries()) {
    const { title, blocks } = section;
    if (blocks.length === 0) {
      const isInNextTitle = sections[index + 1]?.title?.startsWith(`${title}: `);
      if (!isInNextTitle) fragments.push(...createParagraph(title));
    } else if (index === 0 && isLetterhead(section)) {
      fragments.push(
        ...createParagraph(title),
        ...blocks.flatMap((block) => ("text" in block ? createParagraph(block.text) : [])),
      );
    } else {
      merged.push({ ...section, blocks: [...fragments, ...blocks] });
      fragments = [];
    }
  }
  const lastSection = merged.pop() ?? { title: null, level: Infinity, blocks: [] };
  return [...merged, { ...lastSection, blocks: [...lastSection.blocks, ...fragments] }];
}

/** Splits `blocks` into one section for each exercise or topic. No text is dropped. */
export function buildSections(blocks: HandoutBlock[]): Section[] {
  return mergeFragments(qualifyStageTitles(mergeSubsections(splitAtTitles(blocks))));
}
