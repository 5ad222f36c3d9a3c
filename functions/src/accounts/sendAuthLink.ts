import { getAuth } from "firebase-admin/auth";
import { convertActionLinkToHref, createContinueUrl } from "@/domain/authLinks";
import { sendAuthLinkCallable } from "@/domain/callables/accounts";
import { MINUTE_MS } from "@/domain/dates";
import { AppError } from "@/domain/errors";
import { allowAnyone } from "../core/guards";
import { defineHandler, type RequestContext } from "../core/handler";
import { tryConsumeRateLimit } from "../core/rateLimit";
import type { MailMessage } from "../services";
import { findAuthUser } from "./authUsers";

const RATE_LIMIT_WINDOW_MS = 60 * MINUTE_MS;
const MAX_LINKS_PER_EMAIL = 4;
const MAX_LINKS_PER_IP_ADDRESS = 30;

const CLOSING_TEXT = "If you didn't ask for this, you can ignore this email.";

type LinkRequest = { email: string; continueUrl: string; publicUrl: string };
type MailContent = Pick<MailMessage, "subject" | "text">;

async function assertWithinRateLimits(email: string, { ipAddress, nowMs }: RequestContext): Promise<void> {
  const limits = [
    ...(ipAddress ? [{ key: `authLinkIp:${ipAddress}`, maxCount: MAX_LINKS_PER_IP_ADDRESS }] : []),
    { key: `authLinkEmail:${email}`, maxCount: MAX_LINKS_PER_EMAIL },
  ];
  for (const limit of limits) {
    if (await tryConsumeRateLimit({ ...limit, windowMs: RATE_LIMIT_WINDOW_MS }, nowMs)) continue;
    throw new AppError(
      "limitExceeded",
      `We can send ${limit.maxCount} links an hour. Use the newest one in your inbox, or try again later.`,
    );
  }
}

/** Moves a Firebase action link to the public address, where it opens the app or the web build. */
function createPublicLink(actionLink: string, publicUrl: string): string {
  const href = convertActionLinkToHref(actionLink);
  if (href === null) throw new Error("The generated action link has no supported mode parameter");
  return `${publicUrl}${href}`;
}

async function createSignInMail({ email, continueUrl, publicUrl }: LinkRequest): Promise<MailContent> {
  const actionLink = await getAuth().generateSignInWithEmailLink(email, {
    url: continueUrl,
    handleCodeInApp: true,
  });
  return {
    subject: "Sign in to Treatpouch",
    text: `Open this link to sign in. It works once.\n\n${createPublicLink(actionLink, publicUrl)}`,
  };
}

/** An unknown address gets a message too, so that a mail failure or delay cannot identify accounts. */
async function createResetMail({ email, continueUrl, publicUrl }: LinkRequest): Promise<MailContent> {
  const subject = "Reset your Treatpouch password";
  if (!(await findAuthUser({ email }))) {
    return {
      subject,
      text: "This address has no Treatpouch account. You may have signed up with another one.",
    };
  }
  const actionLink = await getAuth().generatePasswordResetLink(email, { url: continueUrl });
  return {
    subject,
    text: `Open this link to choose a new password. It works once.\n\n${createPublicLink(actionLink, publicUrl)}`,
  };
}

export const sendAuthLink = defineHandler(
  sendAuthLinkCallable,
  allowAnyone,
  async ({ mode, email, intent }, context) => {
    const { mail, getPublicUrl } = context.services;
    if (!mail) return { isSent: false };
    await assertWithinRateLimits(email, context);
    const publicUrl = getPublicUrl();
    const createMail = mode === "signIn" ? createSignInMail : createResetMail;
    const { subject, text } = await createMail({
      email,
      publicUrl,
      continueUrl: createContinueUrl(publicUrl, mode, intent),
    });
    await mail.send({ to: email, subject, text: `${text}\n\n${CLOSING_TEXT}` });
    return { isSent: true };
  },
);
