import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { ErrorBanner } from "@/components/ui/Banner";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { findSignedInEmail } from "@/data/auth/authUser";
import { callServer } from "@/data/callServer";
import { deleteAccountCallable } from "@/domain/callables/accounts";
import { hasErrorCode } from "@/domain/errors";
import { routes } from "@/domain/routes";
import { signOutOfDevice } from "../account/signOutOfDevice";
import { EmailSentBanner } from "../auth/AuthFormScreen";
import { useAction } from "../forms/useAction";
import { useRequest } from "../forms/useRequest";
import { MessageScreen } from "../shell/MessageScreen";
import { resetNavigation } from "../shell/resetNavigation";
import { ConfirmDeletionSheet } from "./ConfirmDeletionSheet";
import { DeletionConsequences } from "./DeletionConsequences";

function AccountDeletedScreen(): ReactElement {
  return (
    <MessageScreen
      icon="paw"
      title="Your account is deleted"
      message="Thank you for using Treatpouch. We're removing the last of your data now."
      footer={<Button label="Done" onPress={() => resetNavigation(routes.welcome)} />}
    />
  );
}

/** Works signed in or out, and stays on screen while the account's records disappear. */
export function DeleteAccountScreen(): ReactElement {
  const { verifiedBy } = useLocalSearchParams<{ verifiedBy?: string }>();
  const { data: identity } = useRequest("signedInEmail", async () => ({ email: await findSignedInEmail() }));
  const [step, setStep] = useState<"explaining" | "confirming" | "deleted">("explaining");
  const [sentEmail, setSentEmail] = useState<string | null>(null);

  async function deleteAccount(): Promise<void> {
    await callServer(deleteAccountCallable, {});
    await signOutOfDevice();
    setStep("deleted");
  }

  // `verifiedBy` only skips the password prompt. The server decides whether the sign-in is recent enough.
  const verifiedDeletion = useAction(() =>
    deleteAccount().catch((error: unknown) => {
      if (hasErrorCode(error, "recentSignInRequired")) router.setParams({ verifiedBy: undefined });
      throw error;
    }),
  );

  function showSentEmail(email: string): void {
    setSentEmail(email);
    setStep("explaining");
  }

  if (step === "deleted") return <AccountDeletedScreen />;
  const footer = (
    <>
      {sentEmail ? <EmailSentBanner email={sentEmail} /> : <ErrorBanner message={verifiedDeletion.error} />}
      {verifiedBy === "link" && identity?.email ? (
        <>
          <Text
            variant="detail"
            color="soft"
          >{`You're deleting ${identity.email}. This can't be undone.`}</Text>
          <Button
            label="Delete my account"
            variant="danger"
            isBusy={verifiedDeletion.isRunning}
            onPress={verifiedDeletion.run}
          />
        </>
      ) : (
        <Button label="Continue" variant="danger" isBusy={!identity} onPress={() => setStep("confirming")} />
      )}
    </>
  );
  return (
    <Screen title="Delete account" footer={footer}>
      <DeletionConsequences />
      {step === "confirming" && identity && (
        <ConfirmDeletionSheet
          signedInEmail={identity.email}
          onSignedIn={deleteAccount}
          onLinkSent={showSentEmail}
          onClose={() => setStep("explaining")}
        />
      )}
    </Screen>
  );
}
