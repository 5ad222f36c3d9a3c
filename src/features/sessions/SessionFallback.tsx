import type { ReactElement } from "react";
import { goBack } from "@/components/navigation";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import { Screen } from "@/components/ui/Screen";
import type { LoadStatus } from "@/domain/loadStatus";

/** Shown in place of a session that is loading, could not be loaded or, when `status` is "ready", does not exist. */
export function SessionFallback({ title, status }: { title: string; status: LoadStatus }): ReactElement {
  return (
    <Screen title={title}>
      <LoadState status={status} />
      {status === "ready" && (
        <EmptyState
          icon="calendar-remove-outline"
          message="We couldn't find this session."
          action={{ label: "Go back", onPress: goBack }}
        />
      )}
    </Screen>
  );
}
