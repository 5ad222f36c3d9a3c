import type { ReactElement } from "react";
import { View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Heading, Text } from "@/components/ui/Text";

const CONSEQUENCES: { icon: IconName; text: string }[] = [
  { icon: "account-outline", text: "Your profile, methodology, imports, sessions and messages are deleted." },
  {
    icon: "dog",
    text: "Dogs you own are deleted with their history. Your helpers and trainer lose the household.",
  },
  { icon: "account-group-outline", text: "In other households, your logs stay without your name or notes." },
  {
    icon: "clipboard-text-outline",
    text: "Families you train keep their plans and recaps. Clients who aren't on the app are deleted.",
  },
];

export function DeletionConsequences(): ReactElement {
  return (
    <>
      <Heading variant="title">Delete your Treatpouch account</Heading>
      <Text color="soft">
        Your access ends at once. Your data is usually gone within minutes, and always within 30 days.
      </Text>
      <Banner
        tone="caution"
        message="If you pay for Pro, billing continues until you cancel it in the store where you subscribed."
      />
      {CONSEQUENCES.map(({ icon, text }) => (
        <View key={icon} className="flex-row gap-12">
          <Icon name={icon} />
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
    </>
  );
}
