import type { ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useAppFonts } from "@/components/useAppFonts";
import { MessageScreen } from "./MessageScreen";
import { useHideSplashScreen } from "./useHideSplashScreen";

/** Addressed to the operator who built the app, so it names the variables. */
export function MissingConfigurationScreen({
  variableNames,
}: {
  variableNames: string[];
}): ReactElement | null {
  const areFontsReady = useAppFonts();
  useHideSplashScreen(areFontsReady);
  if (!areFontsReady) return null;
  return (
    <SafeAreaProvider>
      <MessageScreen
        icon="cog-outline"
        title="This build isn't configured"
        message="These variables are missing or invalid. Set them in .env, as .env.example shows, and build again."
      >
        <Card>
          {variableNames.map((name) => (
            <Text key={name} variant="captionStrong" selectable>
              {name}
            </Text>
          ))}
        </Card>
      </MessageScreen>
    </SafeAreaProvider>
  );
}
