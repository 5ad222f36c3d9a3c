import type { ReactElement } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { Section } from "@/components/ui/Section";
import { Heading, Text } from "@/components/ui/Text";
import type { InvitePreview } from "@/domain/callables/invites";
import { joinNames } from "@/domain/households/household";
import { formatInviteHeadline } from "@/domain/households/inviteText";
import { getFirstName } from "@/domain/text";

function Disclosure({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-12 py-4">
      <Avatar icon={icon} />
      <Text color="soft" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

function ClientDisclosures({ inviterName, dogs }: InvitePreview): ReactElement {
  const dogNames = joinNames(dogs.map((dog) => dog.name));
  return (
    <Section title={`What ${getFirstName(inviterName)} will see`} hasBand={false}>
      <Disclosure icon="dog" text={`The profile, routine, medication and history of ${dogNames}`} />
      <Disclosure
        icon="calendar-check"
        text="Who is in your household, and their logs, notes and questions"
      />
      <Disclosure icon="lock-outline" text="Nothing about any other dog. You can end the link at any time." />
    </Section>
  );
}

function HelperDisclosures({ dogs }: InvitePreview): ReactElement {
  const trainerNames = [...new Set(dogs.flatMap((dog) => dog.trainerName ?? []))];
  return (
    <Section title="As a helper" hasBand={false}>
      <Disclosure icon="calendar-check" text="You see the same daily list and log what you do" />
      <Disclosure
        icon="account-group-outline"
        text="Everyone in the household sees your name, logs and notes"
      />
      {trainerNames.length > 0 && (
        <Disclosure icon="school-outline" text={`So does each dog's trainer: ${joinNames(trainerNames)}`} />
      )}
    </Section>
  );
}

export function InviteHeadlineCard({ preview }: { preview: InvitePreview }): ReactElement {
  const { kind, inviterName, dogs } = preview;
  const dogNames = dogs.map((dog) => dog.name);
  return (
    <Card tone="hero">
      <Heading variant="title" color="spark">
        {formatInviteHeadline(kind, inviterName, dogNames)}
      </Heading>
      <Text color="on-hero">One daily list for practice, meals, walks and medication. Joining is free.</Text>
    </Card>
  );
}

/** What accepting the invite shares, and with whom. */
export function InviteDisclosures({ preview }: { preview: InvitePreview }): ReactElement {
  return preview.kind === "client" ? <ClientDisclosures {...preview} /> : <HelperDisclosures {...preview} />;
}
