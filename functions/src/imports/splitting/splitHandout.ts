import type { ElementContent } from "@/domain/records/element";
import type { Handout } from "../handoutAssistant";
import { extractContent } from "./extractContent";
import { fitToLimits } from "./fitToLimits";
import { buildSections } from "./sections";

/** Turns "loose_leash-walking.pdf" into "Loose leash walking". */
function convertFileNameToTitle(fileName: string): string {
  const words = fileName
    .replace(/\.\w+$/, "")
    .replace(/[\s_-]+/g, " ")
    .trim();
  return words === "" ? "Handout" : `${words.charAt(0).toUpperCase()}${words.slice(1)}`;
}

/** Splits a handout by its own headings. A section with steps is an activity; any other is management advice. */
export function splitHandout({ fileName, blocks }: Handout): ElementContent[] {
  return buildSections(blocks).flatMap((section) => {
    const title = section.title?.replace(/ ?:$/, "") || convertFileNameToTitle(fileName);
    const content = extractContent(title, section.blocks);
    return fitToLimits({ type: content.steps.length > 0 ? "activity" : "management", title, ...content });
  });
}
