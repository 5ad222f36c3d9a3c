import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { routes } from "@/domain/routes";

export function LegalLinks({ caption }: { caption: string }): ReactElement {
  return (
    <View>
      <Text variant="detail" color="faint" className="text-center">
        {caption}
      </Text>
      <View className="flex-row justify-center">
        <Button label="Terms" variant="plain" isCompact onPress={() => router.push(routes.terms)} />
        <Button label="Privacy" variant="plain" isCompact onPress={() => router.push(routes.privacy)} />
      </View>
    </View>
  );
}

export function SignUpLegalLinks(): ReactElement {
  return <LegalLinks caption="By creating an account, you agree to our terms." />;
}
