import type { ReactElement } from "react";
import { goBack } from "@/components/navigation";
import { EmptyState } from "@/components/ui/EmptyState";
import type { IconName } from "@/components/ui/Icon";
import { LoadState } from "@/components/ui/LoadState";
import { Screen } from "@/components/ui/Screen";
import type { LoadStatus } from "@/domain/loadStatus";

type MissingRecordScreenProps = {
  title: string;
  status: LoadStatus;
  message: string;
  icon?: IconName;
  backHref?: string;
};

/** Replaces a screen whose record is loading, failed to load or, when `status` is "ready", does not exist. */
export function MissingRecordScreen({
  title,
  status,
  message,
  icon = "calendar-remove-outline",
  backHref,
}: MissingRecordScreenProps): ReactElement {
  return (
    <Screen title={title} backHref={backHref}>
      <LoadState status={status} />
      {status === "ready" && (
        <EmptyState
          icon={icon}
          message={message}
          action={{ label: "Go back", onPress: () => goBack(backHref) }}
        />
      )}
    </Screen>
  );
}
