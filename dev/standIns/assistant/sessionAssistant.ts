import { LEVEL_NAMES } from "@/domain/progress/skillLevels";
import { ASSIGNABLE_ELEMENT_TYPES } from "@/domain/records/element";
import type { Assignment, AssignmentChanges } from "@/domain/records/plan";
import type { DraftContent } from "@/domain/records/session";
import { normalizeSearchText } from "@/domain/typedInput";
import type { DraftRequest, SessionAssistant } from "../../../functions/src/drafts/sessionAssistant";
import { runWithFaults } from "./faults";

// Each sentence is about the longest skill title and the longest exercise title that it names.

export const SAMPLE_TRANSCRIPT =
  "This is a sample transcript, because the development assistant cannot hear your recording.";

const NUMBER_WORDS = ["zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten"];
const PRIVATE_PATTERN = /^ (private|note to self) /;
const IMPROVED_PATTERN = / (improved|improving|better|great|solid) /;
const REGRESSED_PATTERN = / (worse|regressed|slipped|struggled|struggling) /;

/** Lower-case words and digits between single spaces, with a space at each end for whole-word matching. */
function normalizeWords(text: string): string {
  const words = normalizeSearchText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
  return ` ${words.map((word) => (NUMBER_WORDS.includes(word) ? NUMBER_WORDS.indexOf(word) : word)).join(" ")} `;
}

/** Returns each named subject with the words of its sentences, without its own title. */
function collectMentions<Subject extends { title: string }>(
  sentences: string[],
  subjects: Subject[],
): [Subject, string][] {
  const candidates = subjects
    .map((subject) => ({ subject, title: normalizeWords(subject.title) }))
    .sort((first, second) => second.title.length - first.title.length);
  const mentions = new Map<Subject, string>();
  for (const words of sentences.map(normalizeWords)) {
    const match = candidates.find(({ title }) => words.includes(title));
    if (match)
      mentions.set(match.subject, (mentions.get(match.subject) ?? "") + words.replace(match.title, " "));
  }
  return [...mentions];
}

function findNumber(words: string, pattern: RegExp): number | null {
  const digits = pattern.exec(words)?.[1];
  return digits === undefined ? null : Number(digits);
}

function parseLevel(words: string, currentLevel: number): number | null {
  const statedLevel = findNumber(words, / level ([0-5]) /);
  if (statedLevel !== null) return statedLevel;
  const namedLevel = LEVEL_NAMES.findIndex((name) => words.includes(normalizeWords(name)));
  if (namedLevel !== -1) return namedLevel;
  if (REGRESSED_PATTERN.test(words)) return Math.max(0, currentLevel - 1);
  return IMPROVED_PATTERN.test(words) ? Math.min(LEVEL_NAMES.length - 1, currentLevel + 1) : null;
}

function parseChanges(words: string, assignment: Assignment | undefined): AssignmentChanges {
  const changes: AssignmentChanges = {};
  const countedWords = words.replace(" once ", " 1 times ").replace(" twice ", " 2 times ");
  const frequencyPerDay = findNumber(countedWords, / ([1-6]) ?(?:times|x) (?:a day|per day|daily) /);
  const durationMin = findNumber(words, / ([1-9]\d?) ?min/);
  const stepNumber = findNumber(words, / step ([1-9]\d?) /);
  const currentStepIndex = assignment?.currentStepIndex ?? 0;
  if (frequencyPerDay !== null) changes.frequencyPerDay = frequencyPerDay;
  if (durationMin !== null) changes.durationMin = durationMin;
  if (/ (next|harder) step /.test(words)) changes.currentStepIndex = currentStepIndex + 1;
  if (/ (easier step|back a step) /.test(words)) changes.currentStepIndex = Math.max(0, currentStepIndex - 1);
  if (stepNumber !== null) changes.currentStepIndex = stepNumber - 1;
  if (assignment?.active && / (pause|stop|drop) /.test(words)) changes.active = false;
  if (!assignment?.active && / (add|assign|start|introduce|resume) /.test(words)) changes.active = true;
  return changes;
}

function draftFromNotes({ dogName, notes, elements, assignments, skillLevels }: DraftRequest): DraftContent {
  const sentences = notes
    .split(/(?<=[.!?])\s+|\n+/)
    .map((sentence) => sentence.trim())
    .filter((sentence) => sentence !== "" && !PRIVATE_PATTERN.test(normalizeWords(sentence)));
  const skills = elements.filter((element) => element.type === "skill");
  const assignmentsById = new Map(assignments.map((assignment) => [assignment.id, assignment]));
  const unassignedElements = elements.filter(
    (element) => ASSIGNABLE_ELEMENT_TYPES.includes(element.type) && !assignmentsById.has(element.id),
  );
  return {
    assessments: collectMentions(sentences, skills).flatMap(([{ id }, words]) => {
      const level = parseLevel(words, skillLevels.find((skill) => skill.id === id)?.level ?? 0);
      return level === null ? [] : [{ skillId: id, level, comment: "" }];
    }),
    assignmentChanges: collectMentions(sentences, [...assignments, ...unassignedElements])
      .map(([{ id }, words]) => ({ elementId: id, changes: parseChanges(words, assignmentsById.get(id)) }))
      .filter(({ changes }) => Object.keys(changes).length > 0),
    recap: `Thank you for your work with ${dogName}. Here is what we covered:\n\n${sentences.join("\n")}`,
  };
}

export const sessionAssistantStandIn: SessionAssistant = {
  transcribe: async () => SAMPLE_TRANSCRIPT,
  draftSession: (request, signal) => runWithFaults(request.notes, signal, () => draftFromNotes(request)),
};
