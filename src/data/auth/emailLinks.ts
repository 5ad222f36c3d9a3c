import Constants from "expo-constants";
import {
  sendPasswordResetEmail,
  sendSignInLinkToEmail,
  signInWithEmailLink,
  type ActionCodeSettings,
} from "firebase/auth";
import { Platform } from "react-native";
import { z } from "zod";
import {
  authLinkIntentSchema,
  createContinueUrl,
  type AuthLinkIntent,
  type AuthLinkMode,
} from "@/domain/authLinks";
import { sendAuthLinkCallable } from "@/domain/callables/accounts";
import { routes } from "@/domain/routes";
import { callServer } from "../callServer";
import { defineDeviceValue } from "../deviceValue";
import { getFirebase } from "../firebase";
import { heldInviteToken } from "../heldInvite";
import { getServices } from "../services";
import { assertLinkHasCode, hasAuthErrorCode, runAuthRequest } from "./authErrors";
import { findSignedInEmail } from "./authUser";
import { findPendingSignUp, pendingSignUp } from "./pendingSignUp";

/** The query parameters of an opened link. */
export type AuthLinkParams = Record<string, string>;

/** The address that this device last requested a sign-in link for. Another device has to ask for it. */
export const requestedLinkEmail = defineDeviceValue("requestedLinkEmail", z.string());

/** Makes Firebase's own link open this app. Firebase rejects an app id that the project has not registered. */
function getNativeAppSettings(): Pick<ActionCodeSettings, "iOS" | "android"> {
  const { ios, android } = Constants.expoConfig ?? {};
  if (Platform.OS === "ios" && ios?.bundleIdentifier) return { iOS: { bundleId: ios.bundleIdentifier } };
  if (Platform.OS === "android" && android?.package) return { android: { packageName: android.package } };
  return {};
}

async function sendLinkThroughFirebase(
  mode: AuthLinkMode,
  email: string,
  intent: AuthLinkIntent,
): Promise<void> {
  const { auth } = getFirebase();
  const { publicUrl } = getServices();
  if (mode === "signIn") {
    const url = createContinueUrl(publicUrl, mode, intent);
    return sendSignInLinkToEmail(auth, email, { url, handleCodeInApp: true, ...getNativeAppSettings() });
  }
  try {
    await sendPasswordResetEmail(auth, email, { url: `${publicUrl}${routes.signIn}` });
  } catch (error) {
    // A project without enumeration protection reports an unknown address, which the screen must not show.
    if (!hasAuthErrorCode(error, "auth/user-not-found")) throw error;
  }
}

/** Sends a link that carries `intent` and any held invite, through the server's Mail or else Firebase. */
export async function requestAuthLink(
  mode: AuthLinkMode,
  email: string,
  intent: AuthLinkIntent = {},
): Promise<void> {
  const inviteToken = await heldInviteToken.read();
  const linkIntent = inviteToken ? { ...intent, inviteToken } : intent;
  const { isSent } = await callServer(sendAuthLinkCallable, { mode, email, intent: linkIntent });
  if (!isSent) await runAuthRequest(() => sendLinkThroughFirebase(mode, email, linkIntent));
  if (mode === "signIn") await requestedLinkEmail.write(email);
}

/** Saves the link's invite and role on this device, where the start route and sign-up read them. */
export async function saveLinkIntent(email: string, params: AuthLinkParams): Promise<void> {
  const { role, inviteToken } = authLinkIntentSchema.safeParse(params).data ?? {};
  if (inviteToken) await heldInviteToken.write(inviteToken);
  if (role) await pendingSignUp.write({ ...(await findPendingSignUp(email)), email, role });
}

/** For the user who is already signed in, this renews the sign-in time that account deletion checks. */
export async function signInWithLink(email: string, params: AuthLinkParams): Promise<void> {
  assertLinkHasCode(params.oobCode);
  const mismatchMessage = (await findSignedInEmail())
    ? "This link is for a different account. Sign out in Settings, then open it again."
    : "This link was sent to a different address. Enter the one that received it.";
  await saveLinkIntent(email, params);
  const link = `${getServices().publicUrl}?${new URLSearchParams(params)}`;
  await runAuthRequest(() => signInWithEmailLink(getFirebase().auth, email, link), {
    "auth/invalid-email": mismatchMessage,
  });
  await requestedLinkEmail.clear();
}
