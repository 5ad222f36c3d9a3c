import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { goBack } from "@/components/navigation";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Heading, Text } from "@/components/ui/Text";
import { showToast } from "@/components/ui/Toast";
import { callServer } from "@/data/callServer";
import { shareLink } from "@/device/share";
import {
  cancelInviteCallable,
  getInviteLinkCallable,
  type InviteLink,
  type InviteReference,
} from "@/domain/callables/invites";
import { useCapabilities } from "../account/useCapabilities";
import { ConfirmSheet } from "../forms/ConfirmSheet";
import { RequestFallback } from "../forms/RequestFallback";
import { showErrorToast, useAction } from "../forms/useAction";
import { useRequest } from "../forms/useRequest";
import { CopyableLink } from "./CopyableLink";
import { EmailInviteSection } from "./EmailInviteSection";
import { useCreateInvite } from "./useCreateInvite";
import { useInviteExpiry } from "./useInviteExpiry";

const SCREEN_TITLE = "Invite";

async function shareInvite({ headline, url }: InviteLink): Promise<void> {
  const result = await shareLink({ message: `${headline} on Treatpouch.`, url });
  if (result === "copied") showToast({ message: "Link copied. Paste it into a message." });
}

type InviteDetailsProps = { reference: InviteReference; link: InviteLink; hasMail: boolean };

function InviteDetails({ reference, link, hasMail }: InviteDetailsProps): ReactElement {
  const { isExpired, expiryText } = useInviteExpiry(link);
  const createInvite = useCreateInvite(reference.householdId);
  const [openSheet, setOpenSheet] = useState<"resend" | "cancel" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function resendInvite(): Promise<void> {
    const href = await createInvite({ label: link.label, replacedInviteId: reference.inviteId });
    closeSheet();
    router.replace(href);
    showToast({ message: "Here's a new link to share." });
  }

  async function cancelInvite(): Promise<void> {
    await callServer(cancelInviteCallable, reference);
    closeSheet();
    goBack();
  }

  const resend = useAction(resendInvite);
  const footer = isExpired ? (
    <>
      <ErrorBanner message={resend.error} />
      <Button label="Resend invite" isBusy={resend.isRunning} onPress={resend.run} />
    </>
  ) : (
    <Button
      label="Share link"
      icon="share-variant-outline"
      onPress={() => shareInvite(link).catch(showErrorToast)}
    />
  );
  return (
    <Screen title={link.label ? `${SCREEN_TITLE} for ${link.label}` : SCREEN_TITLE} footer={footer}>
      <Card tone="hero">
        <Heading variant="title" color="spark">
          {isExpired ? "This link has expired" : "Ready to share"}
        </Heading>
        <Text color="on-hero">
          {isExpired
            ? "Resend the invite to get a new link."
            : `${expiryText}, for one person. Joining is free.`}
        </Text>
      </Card>
      {!isExpired && <CopyableLink url={link.url} />}
      {!isExpired && hasMail && <EmailInviteSection reference={reference} contactEmail={link.contactEmail} />}
      <Section>
        <View>
          {!isExpired && (
            <Row icon="refresh" title="Resend with a new link" onPress={() => setOpenSheet("resend")} />
          )}
          <Row icon="link-variant-off" title="Cancel this invite" onPress={() => setOpenSheet("cancel")} />
        </View>
      </Section>
      {openSheet === "resend" && (
        <ConfirmSheet
          title="Make a new link?"
          message="The earlier link stops working, along with any printed QR code."
          confirmLabel="Make a new link"
          onConfirm={resendInvite}
          onClose={closeSheet}
        />
      )}
      {openSheet === "cancel" && (
        <ConfirmSheet
          title="Cancel this invite?"
          message="The link stops working at once. You can invite them again later."
          confirmLabel="Cancel invite"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={cancelInvite}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

/** Shares, emails, resends or cancels one client or helper invite. */
export function ShareInviteScreen(): ReactElement {
  const { householdId, inviteId } = useLocalSearchParams<InviteReference>();
  const reference = { householdId, inviteId };
  const hasMail = useCapabilities()?.hasMail ?? false;
  const request = useRequest(inviteId, async () => ({
    link: await callServer(getInviteLinkCallable, reference),
  }));
  if (request.data?.link)
    return <InviteDetails reference={reference} link={request.data.link} hasMail={hasMail} />;
  return (
    <Screen title={SCREEN_TITLE}>
      {request.data ? (
        <EmptyState
          icon="link-variant-off"
          message="This invite has been used or canceled."
          action={{ label: "Go back", onPress: goBack }}
        />
      ) : (
        <RequestFallback request={request} />
      )}
    </Screen>
  );
}
