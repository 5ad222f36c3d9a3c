import { z } from "zod";
import { idSchema } from "./records/fields";
import { roleSchema } from "./records/user";

/** The values of the `mode` parameter in Firebase's email action links. */
export const authLinkModeSchema = z.enum(["signIn", "resetPassword"]);
export type AuthLinkMode = z.infer<typeof authLinkModeSchema>;

const AUTH_LINK_PATHS: Record<AuthLinkMode, string> = {
  signIn: "/email-link",
  resetPassword: "/reset-password",
};

/** What a link carries to the device that opens it. It never holds the address or the name. */
export const authLinkIntentSchema = z.object({
  role: roleSchema.optional(),
  inviteToken: idSchema.optional(),
  next: z.literal("deleteAccount").optional(),
});
export type AuthLinkIntent = z.infer<typeof authLinkIntentSchema>;

export function createContinueUrl(publicUrl: string, mode: AuthLinkMode, intent: AuthLinkIntent): string {
  const url = new URL(AUTH_LINK_PATHS[mode], publicUrl);
  for (const [name, value] of Object.entries(intent)) {
    if (value) url.searchParams.set(name, value);
  }
  return url.href;
}

function parseQueryString(url: string): Record<string, string> {
  return Object.fromEntries(new URLSearchParams(/\?(.*)/.exec(url)?.[1]));
}

/**
 * Converts a Firebase email action link to the in-app route that handles it, with the link's code and the
 * intent from its continue URL. Returns null when `actionLink` is not a sign-in or password reset link.
 */
export function convertActionLinkToHref(actionLink: string): string | null {
  const { continueUrl = "", ...actionParams } = parseQueryString(actionLink);
  const { data: mode } = authLinkModeSchema.safeParse(actionParams.mode);
  if (!mode) return null;
  return `${AUTH_LINK_PATHS[mode]}?${new URLSearchParams({ ...parseQueryString(continueUrl), ...actionParams })}`;
}
