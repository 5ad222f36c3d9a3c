import { use, type ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import type { LoadStatus } from "@/domain/loadStatus";
import { usePalette } from "@/theme/usePalette";
import { EmptyState } from "./EmptyState";
import { ShellContext } from "./ShellContext";

/** The loading or failed state of a list or screen. Renders nothing when `status` is "ready". */
export function LoadState({ status }: { status: LoadStatus }): ReactElement | null {
  const palette = usePalette();
  const { retryLoading } = use(ShellContext);
  if (status === "ready") return null;
  if (status === "failed") {
    return (
      <EmptyState
        icon="cloud-off-outline"
        message="We couldn't load this. It will appear once we can connect."
        action={retryLoading && { label: "Try again", variant: "secondary", onPress: retryLoading }}
      />
    );
  }
  return (
    <View className="items-center py-32">
      <ActivityIndicator aria-label="Loading" size="large" color={palette.action} />
    </View>
  );
}
