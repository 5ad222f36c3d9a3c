import type { ProgramResult } from "@/domain/callables/training";
import type { Program } from "@/domain/records/program";
import { formatCount } from "@/domain/text";

export const NO_PROGRAMS_MESSAGE =
  "A program is a set of exercises and milestones that you give a dog in one tap.";

function formatContents(assignmentCount: number, milestoneCount: number): string {
  return [
    assignmentCount > 0 && formatCount(assignmentCount, "exercise"),
    milestoneCount > 0 && formatCount(milestoneCount, "milestone"),
  ]
    .filter(Boolean)
    .join(" and ");
}

export function describeProgram({ assignments, milestones }: Program): string {
  return formatContents(assignments.length, milestones.length);
}

export function describeMissingElements(missingCount: number): string {
  return `Left out ${formatCount(missingCount, "exercise that isn't", "exercises that aren't")} in your methodology.`;
}

export function describeProgramResult({
  assignmentCount,
  milestoneCount,
  missingCount,
}: ProgramResult): string {
  const addedText = formatContents(assignmentCount, milestoneCount);
  const resultText = addedText ? `Added ${addedText}.` : "There was nothing new to add.";
  return missingCount > 0 ? `${resultText} ${describeMissingElements(missingCount)}` : resultText;
}
