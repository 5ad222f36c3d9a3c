import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Heading, Text } from "@/components/ui/Text";

type HeroCardProps = {
  overline: string;
  title: string;
  detail: string;
  action?: { label: string; href: string };
};

export function HeroCard({ overline, title, detail, action }: HeroCardProps): ReactElement {
  return (
    <Card tone="hero">
      <View className="gap-2">
        <Text variant="label" color="on-hero">
          {overline}
        </Text>
        <Heading variant="display" color="spark" numberOfLines={2}>
          {title}
        </Heading>
        <Text variant="label" color="on-hero">
          {detail}
        </Text>
      </View>
      {action && (
        <Button
          label={action.label}
          variant="spark"
          className="mt-4"
          onPress={() => router.push(action.href)}
        />
      )}
    </Card>
  );
}
