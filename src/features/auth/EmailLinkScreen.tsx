import { useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { z } from "zod";
import { Screen } from "@/components/ui/Screen";
import { findSignedInEmail } from "@/data/auth/authUser";
import { requestedLinkEmail, signInWithLink, type AuthLinkParams } from "@/data/auth/emailLinks";
import { emailSchema } from "@/domain/records/fields";
import { routes } from "@/domain/routes";
import { Field } from "../forms/Field";
import { RequestFallback } from "../forms/RequestFallback";
import { useAppForm } from "../forms/useAppForm";
import { useRequest } from "../forms/useRequest";
import { settingsRoutes } from "../settings/settingsRoutes";
import { resetNavigation } from "../shell/resetNavigation";
import { AuthFormScreen } from "./AuthFormScreen";
import { EmailField } from "./credentialFields";
import { NewLinkButton } from "./NewLinkButton";

type KnownEmails = { signedInEmail: string | null; requestedEmail: string | null };

async function readKnownEmails(): Promise<KnownEmails> {
  return { signedInEmail: await findSignedInEmail(), requestedEmail: await requestedLinkEmail.read() };
}

function LinkSignInForm({
  params,
  signedInEmail,
  requestedEmail,
}: KnownEmails & { params: AuthLinkParams }): ReactElement {
  const knownEmail = signedInEmail ?? requestedEmail;
  const form = useAppForm({
    schema: z.object({ email: emailSchema }),
    defaultValues: { email: knownEmail ?? "" },
    async onSubmit({ email }) {
      await signInWithLink(email, params);
      resetNavigation(
        params.next === "deleteAccount" ? `${settingsRoutes.deleteAccount}?verifiedBy=link` : routes.start,
      );
    },
  });
  const submitKnownEmail = useEffectEvent(() => {
    if (knownEmail) form.submit();
  });
  useEffect(() => submitKnownEmail(), []);

  return (
    <AuthFormScreen
      title="Sign in"
      heading="Almost there"
      introduction="Which address did this link go to?"
      form={form}
      submitLabel="Continue"
      footer={form.submitError && <NewLinkButton linkMode="signIn" />}
    >
      {/* Switching accounts here would skip the sign-out warning about unsent writes. */}
      <Field form={form} name="email">
        {(input) => <EmailField readOnly={signedInEmail !== null} onSubmitEditing={form.submit} {...input} />}
      </Field>
    </AuthFormScreen>
  );
}

/** Signs in at once on the device that asked for the link, and asks for the address on any other. */
export function EmailLinkScreen(): ReactElement {
  const params = useLocalSearchParams<AuthLinkParams>();
  const request = useRequest(`emailLink:${params.oobCode}`, readKnownEmails);
  if (request.data) return <LinkSignInForm params={params} {...request.data} />;
  return (
    <Screen title="Sign in">
      <RequestFallback request={request} />
    </Screen>
  );
}
