import { SplashScreen } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { KeyboardProvider } from "@/components/ui/keyboard";
import { ToastHost } from "@/components/ui/Toast";
import { useAppFonts } from "@/components/useAppFonts";
import { useAuthState } from "@/data/auth/authState";
import { AppStack } from "./AppStack";
import { FormatterProvider } from "./FormatterProvider";

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  const areFontsReady = useAppFonts();
  const isReady = useAuthState().status !== "loading" && areFontsReady;

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <KeyboardProvider>
      <FormatterProvider clockFormat="device">
        <View className="flex-1 bg-page">
          <StatusBar style="auto" />
          <AppStack />
          <ToastHost />
        </View>
      </FormatterProvider>
    </KeyboardProvider>
  );
}
