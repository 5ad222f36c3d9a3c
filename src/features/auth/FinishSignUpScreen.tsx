import type { ReactElement } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Choice } from "@/components/ui/Choice";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { Heading } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { eraseIfAccountDeleted, findSignedInEmail } from "@/data/auth/authUser";
import {
  findPendingSignUp,
  pendingSignUp,
  signUpDetailsSchema,
  type SignUpDetails,
} from "@/data/auth/pendingSignUp";
import { callServer } from "@/data/callServer";
import { getDeviceTimezone } from "@/device/locale";
import { completeSignUpCallable } from "@/domain/callables/accounts";
import type { Role } from "@/domain/records/user";
import { eraseResidualDeviceData, signOutOfDevice } from "../account/signOutOfDevice";
import { Field } from "../forms/Field";
import { RequestFallback } from "../forms/RequestFallback";
import { useAppForm } from "../forms/useAppForm";
import { useRequest } from "../forms/useRequest";
import { SignUpLegalLinks } from "../legal/LegalLinks";

const ROLE_OPTIONS = [
  { value: "family", label: "I have a dog" },
  { value: "trainer", label: "I'm a dog trainer" },
] as const;

async function completeSignUp({ role, displayName }: Omit<SignUpDetails, "email">): Promise<void> {
  await callServer(completeSignUpCallable, { role, displayName, timezone: getDeviceTimezone() });
  await pendingSignUp.clear();
}

function DetailsForm({ initialRole }: { initialRole: Role }): ReactElement {
  const form = useAppForm({
    schema: signUpDetailsSchema.omit({ email: true }),
    defaultValues: { role: initialRole, displayName: "" },
    onSubmit: completeSignUp,
  });
  return (
    <>
      <Field form={form} name="displayName">
        {(input) => <TextField label="Your name" autoComplete="name" {...input} />}
      </Field>
      <Field form={form} name="role">
        {(input) => <Choice label="Which are you?" options={ROLE_OPTIONS} {...input} />}
      </Field>
      <ErrorBanner message={form.submitError} />
      <Button label="Finish" isBusy={form.isSubmitting} onPress={form.submit} />
      <SignUpLegalLinks />
    </>
  );
}

/** Completes the sign-up from this device's saved details, or reports that the form has to ask for them. */
async function resumeSignUp(): Promise<{ needsDetails: boolean; role: Role }> {
  const { role = "family", displayName } = (await findPendingSignUp(await findSignedInEmail())) ?? {};
  if (displayName) await completeSignUp({ role, displayName });
  else if (await eraseIfAccountDeleted()) await eraseResidualDeviceData();
  return { needsDetails: !displayName, role };
}

/** Shown while a signed-in user has no account record. */
export function FinishSignUpScreen(): ReactElement {
  const request = useRequest("finishSignUp", resumeSignUp);
  return (
    <ScreenFrame footer={<Button label="Sign out" variant="plain" onPress={signOutOfDevice} />}>
      <Heading level={1} variant="display" className="pt-32">
        Setting up your account
      </Heading>
      {request.data?.needsDetails ? (
        <DetailsForm initialRole={request.data.role} />
      ) : (
        <RequestFallback request={request} />
      )}
    </ScreenFrame>
  );
}
