import { createId } from "@/data/ids";

/** One row of a StepsField. */
export type StepDraft = { id: string; text: string };

export function createDraft(text: string): StepDraft {
  return { id: createId(), text };
}

export function createDrafts(steps: string[]): StepDraft[] {
  return (steps.length === 0 ? [""] : steps).map(createDraft);
}

export function isFilled({ text }: StepDraft): boolean {
  return text.trim() !== "";
}

export function listFilledSteps(drafts: StepDraft[]): string[] {
  return drafts.filter(isFilled).map(({ text }) => text);
}
