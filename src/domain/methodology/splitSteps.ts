import { createListMarkerParser } from "./listMarkers";

/**
 * Splits pasted `text` into steps. In a marked list each marker starts a step and wrapped lines are joined;
 * without markers each line is a step.
 */
export function splitSteps(text: string): string[] {
  const parseMarker = createListMarkerParser();
  const steps: string[] = [];
  let isInsideListItem = false;
  for (const line of text.split(/\r\n|\r|\n/).map((rawLine) => rawLine.trim())) {
    const markedLine = parseMarker(line);
    if (markedLine) {
      steps.push(markedLine.text);
      isInsideListItem = true;
    } else if (line === "") isInsideListItem = false;
    else steps.push(isInsideListItem ? `${steps.pop()} ${line}`.trim() : line);
  }
  return steps.filter((step) => step !== "");
}
