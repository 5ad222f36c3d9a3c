import { createListMarkerParser } from "@/domain/methodology/listMarkers";

const MAX_TITLE_LENGTH = 90;
const MAX_TITLE_WORD_COUNT = 14;
/** Patterns that end in `$` are tested on this many characters, so that their cost is constant. */
const SUFFIX_LENGTH = 12;

export function countWords(text: string): number {
  return text.split(/\s+/).length;
}

export function endsSentence(text: string): boolean {
  return /[.!?…:。]["'”’)\]]*$/.test(text.slice(-SUFFIX_LENGTH));
}

/** Whether `text` ends in a comma or a word that cannot end a sentence or a title. */
export function endsMidPhrase(text: string): boolean {
  return /(?:[,;&(/–—]|\s(?:a|an|the|and|or|but|of|your|their|then|say|until|when|if))$/.test(
    text.slice(-SUFFIX_LENGTH),
  );
}

export function startsInLowercase(text: string): boolean {
  return /^["'“‘(]?\p{Ll}/u.test(text);
}

export function hasListMarker(text: string): boolean {
  return createListMarkerParser()(text) !== null;
}

/** Whether `text` is short, capitalized and neither a sentence nor a table row. */
export function isTitleShaped(text: string): boolean {
  return (
    text.length <= MAX_TITLE_LENGTH &&
    countWords(text) <= MAX_TITLE_WORD_COUNT &&
    /\p{L}/u.test(text) &&
    !text.includes(" | ") &&
    !startsInLowercase(text) &&
    !endsSentence(text) &&
    !endsMidPhrase(text)
  );
}

/** Matches "Exercise 2", "Game: Find it" and "Week 3 - Recall". */
export function hasTitlePrefix(text: string): boolean {
  return /^(?:exercise|activity|game|skill|management|health|lesson|week|chapter|module)(?:\s*#?\d+\s*(?:[:.)–—-]|$)|:\s)/i.test(
    text,
  );
}

/** Matches a copyright notice, a web or email address, or a phone number. */
export function hasContactDetails(text: string): boolean {
  return /©|\(c\) \d{4}|copyright|rights reserved|www\.|https?:|\w@\w|\w\.(?:com|org|net|co\.uk)\b|\d{3}[ .-]\d{4}\b/i.test(
    text,
  );
}
