import { useFocusEffect, useNavigation } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

/** While `isBlocked`, disables the focused screen's back swipe on iOS and the back button on Android. */
export function useBlockSystemBack(isBlocked: boolean): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (!isBlocked) return;
      navigation.setOptions({ gestureEnabled: false });
      const subscription =
        Platform.OS === "android" ? BackHandler.addEventListener("hardwareBackPress", () => true) : null;
      return () => {
        navigation.setOptions({ gestureEnabled: true });
        subscription?.remove();
      };
    }, [isBlocked, navigation]),
  );
}
