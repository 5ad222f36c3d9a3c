import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import type { RequestState } from "./useRequest";

/** The loading or failed state of a request whose `data` is still null. */
export function RequestFallback({ request }: { request: RequestState<unknown> }): ReactElement {
  if (request.error === null) return <LoadState status="loading" />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      message={request.error}
      action={{ label: "Try again", variant: "secondary", onPress: request.retry }}
    />
  );
}
