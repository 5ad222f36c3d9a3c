import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useAuthState } from "@/data/auth/authState";
import { routes } from "@/domain/routes";
import { AppStack } from "../shell/AppStack";

/** Wraps Welcome and the sign-in screens, which all leave the history as soon as someone is signed in. */
export function SignedOutLayout(): ReactElement {
  return useAuthState().status === "signedIn" ? <Redirect href={routes.start} /> : <AppStack />;
}
