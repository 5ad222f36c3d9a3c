import type { MethodElement } from "@/domain/records/element";
import type { Assignment } from "@/domain/records/plan";
import type { SkillLevel } from "@/domain/records/progress";

export type DraftRequest = {
  dogName: string;
  notes: string;
  elements: MethodElement[];
  assignments: Assignment[];
  skillLevels: SkillLevel[];
};

export type SessionAssistant = {
  transcribe: (audio: { bytes: Uint8Array; mimeType: string }, signal: AbortSignal) => Promise<string>;
  /** Resolves to a `draftContentSchema` value. */
  draftSession: (request: DraftRequest, signal: AbortSignal) => Promise<unknown>;
};
