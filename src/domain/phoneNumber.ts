const NUMBER_PATTERN = /\+?(?:[\s().\u2010-\u2015/-]*\d){5,}/;
/** The longest international number (ITU-T E.164). */
const MAX_DIGIT_COUNT = 15;

/**
 * Builds a `tel:` URL from the first number in `text`, without any extension or the "(0)" that follows a country
 * code. Returns null when `text` holds no number, or several that cannot be told apart.
 */
export function createPhoneUrl(text: string): string | null {
  const normalizedText = text.normalize("NFKC").replace(/(\+\d+)\s*\(0\)/, "$1");
  const number = NUMBER_PATTERN.exec(normalizedText)?.[0].replace(/[^\d+]/g, "");
  return number && number.replace("+", "").length <= MAX_DIGIT_COUNT ? `tel:${number}` : null;
}
