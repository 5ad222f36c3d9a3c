import type { ReactElement } from "react";
import { goBack } from "@/components/navigation";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import { Screen } from "@/components/ui/Screen";
import type { LoadStatus } from "@/domain/loadStatus";

/** Shown for a task or exercise that is still loading, failed to load or does not exist. */
export function NotInPlanScreen({ title, status }: { title: string; status: LoadStatus }): ReactElement {
  return (
    <Screen title={title}>
      <LoadState status={status} />
      {status === "ready" && (
        <EmptyState
          icon="calendar-remove-outline"
          message="This is no longer in the plan."
          action={{ label: "Go back", onPress: goBack }}
        />
      )}
    </Screen>
  );
}
