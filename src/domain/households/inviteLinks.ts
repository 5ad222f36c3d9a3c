/** Matches a token after the invite path, also where a mail service has percent-encoded the link. */
const LINKED_TOKEN_PATTERN = /invite(?:\/|%2f)([0-9a-f]{32})/;
const BARE_TOKEN_PATTERN = /^\W*([0-9a-f]{32})\W*$/;

/** Finds the token in a pasted link or message. Returns null when `text` holds none. */
export function parseInviteToken(text: string): string | null {
  // Mail and chat apps wrap long links with line breaks, quote marks and zero-width characters.
  const compactText = text.replace(/[\s>\u00ad\u200b-\u200f]/g, "").toLowerCase();
  return (LINKED_TOKEN_PATTERN.exec(compactText) ?? BARE_TOKEN_PATTERN.exec(compactText))?.[1] ?? null;
}

export function isInviteExpired({ expiresAt }: { expiresAt: number }, nowMs: number): boolean {
  return nowMs >= expiresAt;
}
