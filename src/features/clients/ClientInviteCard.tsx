import { router } from "expo-router";
import type { ReactElement } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Heading, Text } from "@/components/ui/Text";
import { useNowMs } from "@/device/clock";
import { getClientStatus, type Client } from "@/domain/households/clients";
import { joinNames } from "@/domain/households/household";
import type { PendingInvite } from "@/domain/records/household";
import { useAction } from "../forms/useAction";
import { inviteRoutes } from "../invites/inviteRoutes";
import { useCreateInvite } from "../invites/useCreateInvite";
import { useInviteExpiry } from "../invites/useInviteExpiry";
import { CLIENT_STATUS_LABELS } from "./clientStatusLabels";

function CreateInviteButton({ householdId, label }: { householdId: string; label: string }): ReactElement {
  const createInvite = useCreateInvite(householdId);
  const creation = useAction(async () => router.push(await createInvite()));
  return (
    <>
      <ErrorBanner message={creation.error} />
      <Button label={label} variant="spark" isBusy={creation.isRunning} onPress={creation.run} />
    </>
  );
}

function PendingInviteActions({
  householdId,
  invite,
}: {
  householdId: string;
  invite: PendingInvite;
}): ReactElement {
  const { isExpired, expiryText } = useInviteExpiry(invite);
  return (
    <>
      <Text color="on-hero">{expiryText}</Text>
      {isExpired ? (
        <CreateInviteButton householdId={householdId} label="Resend invite" />
      ) : (
        <Button
          label="Share invite"
          variant="spark"
          onPress={() => router.push(inviteRoutes.share({ householdId, inviteId: invite.id }))}
        />
      )}
    </>
  );
}

/** The client's name with who has joined or, until then, the next step of their invite. */
export function ClientInviteCard({ client }: { client: Client }): ReactElement {
  const { title, household, summaries } = client;
  const status = getClientStatus(household, useNowMs());
  const invite = household.pendingInvites.find(({ kind }) => kind === "client");
  const memberNames = household.memberIds.flatMap((memberId) => household.memberNames[memberId] ?? []);

  function renderDetails(): ReactElement {
    if (status === "joined") return <Text color="on-hero">{joinNames(memberNames)}</Text>;
    if (summaries.length === 0) return <Text color="on-hero">Add a dog before you invite them.</Text>;
    if (invite) return <PendingInviteActions householdId={household.id} invite={invite} />;
    return (
      <>
        <Text color="on-hero">One link brings your plan into their app, free for them.</Text>
        <CreateInviteButton householdId={household.id} label="Invite the family" />
      </>
    );
  }

  return (
    <Card tone="hero">
      <Text variant="label" color="on-hero">
        {CLIENT_STATUS_LABELS[status]}
      </Text>
      <Heading variant="title" color="spark">
        {title}
      </Heading>
      {renderDetails()}
    </Card>
  );
}
