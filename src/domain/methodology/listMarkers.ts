export type MarkerStyle = "step" | "number" | "letter" | "roman" | "bullet";

/** A line that starts with a list marker. `ordinal` counts from 1 and is null for a bullet. */
export type MarkedLine = { style: MarkerStyle; ordinal: number | null; text: string };

const NUMBER_WORDS = "one two three four five six seven eight nine ten eleven twelve".split(" ");
const ROMAN_NUMERALS = "i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx".split(" ");
const LETTERS = [..."abcdefghijklmnopqrstuvwxyz"];
const CIRCLED_NUMBERS = [..."①②③④⑤⑥⑦⑧⑨⑩"];

/** Each pattern captures the ordinal, either as digits or as one of `symbols`. */
const ORDERED_MARKERS: { style: MarkerStyle; pattern: RegExp; symbols: string[]; needsSequence?: boolean }[] =
  [
    // "Step 1:" and "STEP TWO -", but not "Step 3 is the hardest".
    {
      style: "step",
      pattern: /^(?:[Ss]tep|STEP)\s*#?(\d{1,3}|[A-Za-z]{3,6})(?:\s*[:.)–—-]+(?!\d)\s*|\s+(?=[A-Z])|$)/,
      symbols: NUMBER_WORDS,
    },
    // "1." "1)" "(1)" "1:" and "1.Sit", but not "1.5 cups" or "10:30".
    { style: "number", pattern: /^[([#]?(\d{1,3}) ?(?:\.\)|\.-|[.):\]/])(?:\s+|(?=[A-Z])|$)/, symbols: [] },
    // "1 - Sit" and a number before a tab, but not "2 - 3 times" or "5-minute".
    { style: "number", pattern: /^(\d{1,3})(?: ?[–—-]\s+(?=[^\d\s])|\t\s*|\uFE0F?\u20E3\s*)/, symbols: [] },
    { style: "number", pattern: /^#(\d{1,3})\s+/, symbols: [] },
    { style: "number", pattern: /^([①-⑩])\s*/, symbols: CIRCLED_NUMBERS },
    { style: "letter", pattern: /^\(?([a-z])[.)]\s+/i, symbols: LETTERS, needsSequence: true },
    { style: "roman", pattern: /^\(?([ivx]{1,5})[.)]\s+/i, symbols: ROMAN_NUMERALS, needsSequence: true },
    // "1 Ask for a sit", but not "1 Main Street".
    {
      style: "number",
      pattern: /^(\d{1,2}) +(?=[A-Z][a-z]+(?:,? [a-z\d"“]|\.|$))/,
      symbols: [],
      needsSequence: true,
    },
  ];

/** Word's Symbol and Wingdings bullets arrive as private-use characters, and its second-level bullet as "o". */
const BULLET_PATTERN =
  /^(?:(?:[*-] )?\[[ xX]?\]\s+|[•◦▪▫■□●○◆◇‣⁃·∙➢➤➔►▶▸→⇒»✓✔✅☐☑❑❖★\uF000-\uF8FF]\uFE0F?\s*|🐾\s*|(?:--|->|=>|[*+>−–—-])\s+|-(?=[A-Za-z])|o(?:\t|\s+(?=[A-Z]))\s*)/;

function parseOrdinal(symbol: string, symbols: string[]): number {
  return /^\d+$/.test(symbol) ? Number(symbol) : symbols.indexOf(symbol.toLowerCase()) + 1;
}

/**
 * Creates a parser for the consecutive, trimmed lines of one text. An ambiguous marker counts only
 * when it starts or continues a sequence, so that the initial in "J. Smith" stays text.
 */
export function createListMarkerParser(): (line: string) => MarkedLine | null {
  const lastOrdinals = new Map<MarkerStyle, number>();
  return (line) => {
    for (const { style, pattern, symbols, needsSequence } of ORDERED_MARKERS) {
      const [marker, symbol = ""] = pattern.exec(line) ?? [];
      const ordinal = parseOrdinal(symbol, symbols);
      if (marker === undefined || ordinal === 0) continue;
      const isInSequence = ordinal === 1 || ordinal - 1 === lastOrdinals.get(style);
      if (needsSequence && !isInSequence) continue;
      lastOrdinals.set(style, ordinal);
      return { style, ordinal, text: line.slice(marker.length) };
    }
    const bullet = BULLET_PATTERN.exec(line);
    return bullet && { style: "bullet", ordinal: null, text: line.slice(bullet[0].length) };
  };
}
