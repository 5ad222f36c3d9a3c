import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { BrandMark } from "@/components/BrandMark";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { Heading, Text } from "@/components/ui/Text";
import { routes } from "@/domain/routes";

export function WelcomeScreen(): ReactElement {
  const footer = (
    <>
      <Button label="I have a dog" onPress={() => router.push(routes.signUp("family"))} />
      <Button
        label="I'm a dog trainer"
        variant="spark"
        onPress={() => router.push(routes.signUp("trainer"))}
      />
      <View className="flex-row flex-wrap justify-evenly">
        <Button label="Sign in" variant="plain" onPress={() => router.push(routes.signIn)} />
        <Button label="I have an invite" variant="plain" onPress={() => router.push(routes.pasteInvite)} />
      </View>
    </>
  );
  return (
    <ScreenFrame footer={footer}>
      <Card tone="hero" className="mt-16 grow">
        <View className="grow items-center justify-center">
          <BrandMark size={240} />
        </View>
        <View className="gap-8 p-8">
          <Heading level={1} variant="display" color="spark">
            Treatpouch
          </Heading>
          <Text color="on-hero">
            Practice, meals, walks and medication in one daily list, shared by your dog&apos;s family and
            trainer.
          </Text>
        </View>
      </Card>
    </ScreenFrame>
  );
}
