import type { ElementContent, ElementType } from "@/domain/records/element";
import type { HandoutAssistant } from "../../../functions/src/imports/handoutAssistant";
import { splitHandout } from "../../../functions/src/imports/splitting/splitHandout";
import { runWithFaults } from "./faults";

/** `name` matches a title that states its type. `topic` matches the subject of a section without steps. */
const TYPE_RULES: { type: ElementType; name: RegExp; topic: RegExp }[] = [
  {
    type: "management",
    name: /\bmanag(?:ement|ing)\b/i,
    topic: /\b(?:gates?|crate|pen|prevent\w*|blinds|window film|out of reach|barriers?)\b/i,
  },
  {
    type: "health",
    name: /\b(?:health|well-?being)\b/i,
    topic: /\b(?:vet|pain|sleep|rest|diet|nutrition|foods|medication|teeth|weight|vaccin\w+)\b/i,
  },
  {
    type: "state",
    name: /\bstates?\b/i,
    topic:
      /\b(?:stress\w*|fear\w*|anxi\w+|(?:over-?)?arous\w+|frustrat\w+|threshold|body language|calm\w*|relaxed)\b/i,
  },
  {
    type: "capability",
    name: /\bcapabilit(?:y|ies)\b/i,
    topic: /\b(?:impulse control|self-control|focus|confidence|resilience|tolerance|ability)\b/i,
  },
  {
    type: "skill",
    name: /^skill\b/i,
    topic: /\b(?:sit|down|stay|recall|heel|leave it|loose[ -]leash|on cue)\b/i,
  },
  {
    type: "activity",
    name: /^(?:activity|exercise|game)\b/i,
    topic: /\b(?:games?|practi[cs]e|play|scatter)\b/i,
  },
];

function inferType({ type, title, body, steps }: ElementContent): ElementType {
  const namedRule = TYPE_RULES.find(({ name }) => name.test(title));
  if (namedRule || steps.length > 0) return namedRule?.type ?? type;
  const topicRule =
    TYPE_RULES.find(({ topic }) => topic.test(title)) ?? TYPE_RULES.find(({ topic }) => topic.test(body));
  return topicRule?.type ?? type;
}

/** Assigns a type by keywords to each proposal of the product's own splitter. */
export const handoutAssistantStandIn: HandoutAssistant = {
  proposeElements: (handout, signal) =>
    runWithFaults(JSON.stringify(handout), signal, () =>
      splitHandout(handout).map((content) => ({ ...content, type: inferType(content) })),
    ),
};
