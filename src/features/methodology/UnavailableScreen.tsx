import type { ReactElement } from "react";
import { goBack } from "@/components/navigation";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import { Screen } from "@/components/ui/Screen";
import type { LoadStatus } from "@/domain/loadStatus";
import { useMethodologyHref } from "./methodologyRoutes";

type UnavailableScreenProps = { title: string; status: LoadStatus; message: string };

/** Replaces a screen whose record is loading, failed to load or, when `status` is "ready", does not exist. */
export function UnavailableScreen({ title, status, message }: UnavailableScreenProps): ReactElement {
  const backHref = useMethodologyHref();
  return (
    <Screen title={title} backHref={backHref}>
      <LoadState status={status} />
      {status === "ready" && (
        <EmptyState
          icon="book-open-variant"
          message={message}
          action={{ label: "Go back", variant: "secondary", onPress: () => goBack(backHref) }}
        />
      )}
    </Screen>
  );
}
