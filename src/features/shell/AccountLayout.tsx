import { Redirect } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { LoadState } from "@/components/ui/LoadState";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { ShellContext, type Shell } from "@/components/ui/ShellContext";
import { retrySync } from "@/data/accountData";
import { AccountStoreProvider } from "@/data/AccountStoreProvider";
import { useAuthState } from "@/data/auth/authState";
import { useDocument } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import { combineStatuses } from "@/domain/loadStatus";
import { routes } from "@/domain/routes";
import { CurrentUserContext } from "../account/CurrentUserContext";
import { FinishSignUpScreen } from "../auth/FinishSignUpScreen";
import { HeldNotesSync } from "../drafts/HeldNotesSync";
import { ReminderBanner } from "../reminders/ReminderBanner";
import { AccountEffects } from "./AccountEffects";
import { AppStack } from "./AppStack";
import { FormatterProvider } from "./FormatterProvider";
import { SyncBanner } from "./SyncBanner";

const SHELL: Shell = {
  banner: (
    <>
      <SyncBanner />
      <ReminderBanner />
    </>
  ),
  retryLoading: retrySync,
};

function CurrentUserGate({ userId }: { userId: string }): ReactElement {
  const profileResult = useDocument(collections.profiles, userId, { keepOffline: true });
  const accountResult = useDocument(collections.accounts, userId, { keepOffline: true });
  const profile = profileResult.data;
  const account = accountResult.data;
  const currentUser = useMemo(
    () =>
      profile &&
      account && { userId, profile, account, author: { authorId: userId, authorName: profile.displayName } },
    [userId, profile, account],
  );

  if (!currentUser) {
    const status = combineStatuses(profileResult, accountResult);
    if (status === "ready") return <FinishSignUpScreen />;
    return (
      <ScreenFrame>
        <LoadState status={status} />
      </ScreenFrame>
    );
  }
  return (
    <CurrentUserContext value={currentUser}>
      <FormatterProvider clockFormat={currentUser.profile.clockFormat}>
        <AppStack />
        <AccountEffects />
        <HeldNotesSync />
      </FormatterProvider>
    </CurrentUserContext>
  );
}

/** Wraps every route that needs a signed-in user with a finished account. */
export function AccountLayout(): ReactElement {
  const authState = useAuthState();
  if (authState.status !== "signedIn") return <Redirect href={routes.welcome} />;
  return (
    <AccountStoreProvider key={authState.userId}>
      <ShellContext value={SHELL}>
        <CurrentUserGate userId={authState.userId} />
      </ShellContext>
    </AccountStoreProvider>
  );
}
