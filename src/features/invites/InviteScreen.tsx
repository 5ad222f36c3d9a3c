import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, type ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { useAuthState } from "@/data/auth/authState";
import { parseInviteToken } from "@/domain/households/inviteLinks";
import { routes } from "@/domain/routes";
import { DismissInviteButton, InviteFrame } from "./InviteFrame";
import { InvitePreviewLoader } from "./InvitePreviewLoader";
import { inviteRoutes } from "./inviteRoutes";
import { InviteDisclosures, InviteHeadlineCard } from "./InviteSummary";

/** Unlike Redirect, `dismissTo` reuses an account layout that is already in the stack. */
function AcceptInviteRedirect({ token }: { token: string }): null {
  useFocusEffect(useCallback(() => router.dismissTo(inviteRoutes.accept(token)), [token]));
  return null;
}

function SignedOutInvite({ token }: { token: string }): ReactElement {
  // Both buttons replace this screen, because the start route opens it again after sign-in.
  const footer = (
    <>
      <Button label="Create account" onPress={() => router.replace(routes.signUp("family"))} />
      <Button label="Sign in" variant="secondary" onPress={() => router.replace(routes.signIn)} />
      <DismissInviteButton token={token} />
    </>
  );
  return (
    <InvitePreviewLoader token={token} shouldHold>
      {(preview) => (
        <InviteFrame footer={footer}>
          <InviteHeadlineCard preview={preview} />
          <InviteDisclosures preview={preview} />
        </InviteFrame>
      )}
    </InvitePreviewLoader>
  );
}

/** The public route that an invite link opens. */
export function InviteScreen(): ReactElement {
  const params = useLocalSearchParams<{ token: string }>();
  const isSignedIn = useAuthState().status === "signedIn";
  // A chat app can include the punctuation that follows a link.
  const token = parseInviteToken(params.token) ?? params.token;
  return isSignedIn ? <AcceptInviteRedirect token={token} /> : <SignedOutInvite token={token} />;
}
