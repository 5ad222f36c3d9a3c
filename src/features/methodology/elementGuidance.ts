import type { ElementType } from "@/domain/records/element";

type Guidance = { noun: string; exampleTitle: string; emptyMessage: string };

/** In the order of the tabs. */
export const ELEMENT_GUIDANCE: Record<ElementType, Guidance> = {
  activity: {
    noun: "activity",
    exampleTitle: "Relax on a mat",
    emptyMessage: "No activities yet. These are the exercises that get practiced step by step.",
  },
  skill: {
    noun: "skill",
    exampleTitle: "Come when called",
    emptyMessage: "No skills yet. A skill is what a dog learns, tracked from level 0 to 5.",
  },
  state: {
    noun: "behavioral state",
    exampleTitle: "Overexcited",
    emptyMessage: "No behavioral states yet. Describe how a dog feels, and what that looks like.",
  },
  capability: {
    noun: "capability",
    exampleTitle: "Can eat outdoors",
    emptyMessage: "No capabilities yet. These are the foundations that skills build on.",
  },
  management: {
    noun: "management strategy",
    exampleTitle: "Close the front blinds",
    emptyMessage: "No management strategies yet. They set a dog up to succeed, and can be daily reminders.",
  },
  health: {
    noun: "health note",
    exampleTitle: "Protect nap time",
    emptyMessage: "No health and well-being notes yet. Rest, food and comfort all shape behavior.",
  },
};

export const ORDERED_ELEMENT_TYPES = Object.keys(ELEMENT_GUIDANCE) as ElementType[];
