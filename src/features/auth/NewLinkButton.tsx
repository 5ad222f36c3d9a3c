import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { useAuthState } from "@/data/auth/authState";
import type { AuthLinkMode } from "@/domain/authLinks";
import { routes } from "@/domain/routes";
import { resetNavigation } from "../shell/resetNavigation";

/** The way forward from a link that failed. Someone who is signed in needs no new link. */
export function NewLinkButton({ linkMode }: { linkMode: AuthLinkMode }): ReactElement {
  if (useAuthState().status === "signedIn") {
    return <Button label="Back to Treatpouch" variant="secondary" onPress={resetNavigation} />;
  }
  return (
    <Button
      label="Get a new link"
      variant="secondary"
      onPress={() => router.replace(`${routes.signIn}?linkMode=${linkMode}`)}
    />
  );
}
