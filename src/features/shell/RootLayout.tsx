import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { View } from "react-native";
import { GestureRoot } from "@/components/ui/GestureRoot";
import { KeyboardProvider } from "@/components/ui/keyboard";
import { ToastHost } from "@/components/ui/Toast";
import { useAppFonts } from "@/components/useAppFonts";
import { useAuthState } from "@/data/auth/authState";
import { useCancelRemindersOnSignOut } from "../reminders/useCancelRemindersOnSignOut";
import { AppStack } from "./AppStack";
import { FormatterProvider } from "./FormatterProvider";
import { useHideSplashScreen } from "./useHideSplashScreen";

export function RootLayout(): ReactElement | null {
  useCancelRemindersOnSignOut();
  const areFontsReady = useAppFonts();
  const isReady = useAuthState().status !== "loading" && areFontsReady;
  useHideSplashScreen(isReady);

  if (!isReady) return null;
  return (
    <GestureRoot>
      <KeyboardProvider>
        <FormatterProvider clockFormat="device">
          <View className="flex-1 bg-page">
            <StatusBar style="auto" />
            <AppStack />
            <ToastHost />
          </View>
        </FormatterProvider>
      </KeyboardProvider>
    </GestureRoot>
  );
}
