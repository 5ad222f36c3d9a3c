import { useEffect, useSyncExternalStore, type ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createObservable } from "@/domain/observable";
import { spacing } from "@/theme/dimensions";
import { Button } from "./Button";
import { Text } from "./Text";

const VISIBLE_MS = 4_000;
const VISIBLE_WITH_ACTION_MS = 7_000;

/** The height of the focused screen's tab bar and pinned footer, above which the toast floats. */
export const toastClearance = createObservable(0);

type Toast = { message: string; action?: { label: string; onPress: () => void } };

const currentToast = createObservable<Toast | null>(null);

/** Shows a short message, replacing the previous one. */
export function showToast(toast: Toast): void {
  currentToast.setValue(toast);
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  currentToast.setValue(null);
}

export function ToastHost(): ReactElement | null {
  const toast = useSyncExternalStore(currentToast.subscribe, currentToast.getValue);
  const clearance = useSyncExternalStore(toastClearance.subscribe, toastClearance.getValue);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View
      className="absolute w-full max-w-column self-center px-16"
      style={{ bottom: insets.bottom + clearance + spacing[8], pointerEvents: action ? "auto" : "none" }}
    >
      <View role="status" className="min-h-field flex-row items-center rounded-button bg-soft p-4 pl-16">
        <Text variant="label" color="page" numberOfLines={3} className="flex-1 py-8 pr-12">
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="spark"
            isCompact
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}
