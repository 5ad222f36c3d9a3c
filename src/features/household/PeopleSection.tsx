import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { callServer } from "@/data/callServer";
import { removeMemberCallable } from "@/domain/callables/households";
import type { Household, PendingInvite } from "@/domain/records/household";
import { joinDetails } from "@/domain/text";
import { useCurrentUser } from "../account/CurrentUserContext";
import { ConfirmSheet } from "../forms/ConfirmSheet";
import { inviteRoutes } from "../invites/inviteRoutes";
import { useInviteExpiry } from "../invites/useInviteExpiry";

type Member = { id: string; name: string };

function PendingInviteRow({
  householdId,
  invite,
}: {
  householdId: string;
  invite: PendingInvite;
}): ReactElement {
  const { isExpired, expiryText } = useInviteExpiry(invite);
  return (
    <Row
      leading={
        <Avatar
          icon={isExpired ? "clock-outline" : "email-outline"}
          tone={isExpired ? "caution" : "neutral"}
        />
      }
      title={invite.label || "A helper"}
      subtitle={joinDetails(["Invited", expiryText])}
      onPress={() => router.push(inviteRoutes.share({ householdId, inviteId: invite.id }))}
    />
  );
}

export function PeopleSection({ household }: { household: Household }): ReactElement {
  const { userId } = useCurrentUser();
  const [memberToRemove, setMemberToRemove] = useState<Member | null>(null);
  const isOwner = household.ownerId === userId;
  const members = household.memberIds.map((id) => ({ id, name: household.memberNames[id] ?? "" }));
  return (
    <Section title="People" hasBand={false}>
      <View>
        {members.map((member) => (
          <Row
            key={member.id}
            leading={<Avatar name={member.name} tone="good" />}
            title={member.name}
            subtitle={joinDetails([
              member.id === household.ownerId ? "Owner" : "Helper",
              member.id === userId && "You",
            ])}
            control={
              isOwner &&
              member.id !== userId && (
                <IconButton
                  icon="account-minus-outline"
                  label={`Remove ${member.name}`}
                  onPress={() => setMemberToRemove(member)}
                />
              )
            }
          />
        ))}
        {isOwner &&
          household.pendingInvites.map((invite) => (
            <PendingInviteRow key={invite.id} householdId={household.id} invite={invite} />
          ))}
      </View>
      {memberToRemove && (
        <ConfirmSheet
          title={`Remove ${memberToRemove.name}?`}
          message="They'll lose your dogs' lists, reminders and calendar entries. What they logged stays, with their name."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() =>
            callServer(removeMemberCallable, { householdId: household.id, memberId: memberToRemove.id })
          }
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </Section>
  );
}
