import type { ReactElement } from "react";
import { View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import type { ScreenProps } from "@/components/ui/Screen";
import { Heading, Text } from "@/components/ui/Text";
import { FormScreen } from "../forms/FormContainers";
import type { FormStatus } from "../forms/useAppForm";

type AuthFormScreenProps = ScreenProps & {
  heading: string;
  introduction: string;
  form: FormStatus;
  submitLabel: string;
};

/** A credentials form. It holds nothing worth saving, so leaving it asks no discard question. */
export function AuthFormScreen({
  heading,
  introduction,
  form,
  children,
  ...screenProps
}: AuthFormScreenProps): ReactElement {
  return (
    <FormScreen {...screenProps} form={{ ...form, hasUnsavedChanges: false }}>
      <View className="gap-4 pb-8">
        <Heading variant="display">{heading}</Heading>
        <Text color="soft">{introduction}</Text>
      </View>
      {children}
    </FormScreen>
  );
}

/** Renders nothing until an email has been sent. The text is the same whether or not `email` has an account. */
export function EmailSentBanner({ email }: { email: string | null }): ReactElement | null {
  if (email === null) return null;
  return (
    <Banner
      tone="good"
      icon="email-check-outline"
      announcesOnMount
      message={`We emailed ${email}. Open the message on any device to continue.`}
    />
  );
}
