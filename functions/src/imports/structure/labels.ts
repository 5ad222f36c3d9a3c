import { countWords } from "./textShape";

/** What a sub-heading inside an exercise introduces. */
export type LabelKind = "steps" | "success" | "note";

const MAX_LABEL_WORD_COUNT = 10;

const LABEL_PHRASES: Record<LabelKind, string[]> = {
  steps: [
    "(?:the |training |teaching |practice )?steps(?: to follow)?",
    "step[ -]by[ -]step(?: \\w+)?",
    "(?:the )?(?:instructions|directions|method|procedure|process|protocol|plan|training plan)",
    "the (?:exercise|game)",
    "how[ -]to",
    "how (?:to|do i|do you|you|we) (?:teach|train|do|play|practi[cs]e|start|build)(?: it| this(?: \\w+)?)?",
    "(?:teach|train|practi[cs]|build)(?:e|ing)? (?:it|this|the (?:behaviou?r|cue))",
    "what (?:to|you|should i|do i) do|here's how|getting started|try this|practi[cs]e",
    "(?:follow|try) these steps",
  ],
  success: [
    "success(?: criteri(?:a|on)| looks like| is| means| check)?",
    "(?:pass )?criteri(?:a|on)(?: for success| to move on)?",
    "what success looks like|signs of success",
    "(?:you're |you are )?(?:ready to move on|move on|done|ready|finished) when",
    "when to move on|ready to move on",
    "(?:how )?(?:you'll|you will|you|to) know (?:it's|it is) working(?: when)?",
  ],
  note: [
    "(?:the |your |our )?(?:goal|aim|objective|purpose)s?",
    "overview|introduction|background|summary|description|prerequisites?|benefits|examples?",
    "(?:what |things )?you(?:'ll| will)? need|what to bring",
    "(?:equipment|materials|supplies|tools|kit|time)(?: needed| required)?",
    "set[ -]?up|preparation|before you (?:start|begin)",
    "(?:\\w+ |trainer's )?(?:tips?|notes?|hints?)(?: (?:and|&) \\w+| for success)?",
    "troubleshooting|(?:common )?(?:mistakes|problems|pitfalls|questions)(?: to avoid)?|faqs?",
    "remember|important|warning|caution|safety|avoid|key points|do|don't|do'?s and don'ts",
    "homework|duration|frequency|difficulty|how (?:often|long|it works|it helps)|(?:verbal )?cue|hand signal",
    "variations?|progressions?|next steps?|what's next|going further|mak(?:e|ing) it (?:harder|easier)",
    "why(?: (?:it|this|we|teach|train|do|use)\\b.*)?|(?:what )?if .+|when to use .+|about this .+",
    "what (?:it is|is it|to (?:avoid|expect|watch for|look for))",
  ],
};

const SUCCESS_SENTENCE_PATTERN =
  /^(?:success (?:is|means|looks like)|(?:you(?:['’]re| are) )?(?:ready to )?move on (?:when|once))\b/i;

const LABEL_PATTERNS = Object.entries(LABEL_PHRASES).map(([kind, phrases]) => ({
  kind: kind as LabelKind,
  pattern: new RegExp(`^(?:${phrases.join("|")}) ?(?:[:?!…]|\\.{3})?$`, "i"),
}));

/** Classifies `text` that consists of a label alone, such as "Steps" or "You will need:". */
export function findLabelKind(text: string): LabelKind | null {
  if (countWords(text) > MAX_LABEL_WORD_COUNT || /[^.]\.$/.test(text.slice(-2))) return null;
  const normalizedText = text.replaceAll("’", "'");
  return LABEL_PATTERNS.find(({ pattern }) => pattern.test(normalizedText))?.kind ?? null;
}

/** Splits `text` such as "Success criteria: 4 of 5 tries" into its label's kind and the rest. */
export function parseInlineLabel(text: string): { kind: LabelKind; content: string } | null {
  const [prefix, label = ""] = /^(.{2,40}?)(?: ?:| [–—-])\s+/.exec(text) ?? [];
  const kind = findLabelKind(label);
  if (prefix && kind) return { kind, content: text.slice(prefix.length) };
  const isSuccessSentence = SUCCESS_SENTENCE_PATTERN.test(text) && findLabelKind(text) === null;
  return isSuccessSentence ? { kind: "success", content: text } : null;
}

export function startsWithLabel(text: string): boolean {
  return findLabelKind(text) !== null || parseInlineLabel(text) !== null;
}
