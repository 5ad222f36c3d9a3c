import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import { Screen } from "@/components/ui/Screen";
import type { Client } from "@/domain/households/clients";
import { routes } from "@/domain/routes";
import { useClients } from "./useClients";

/** Finds the client that the route's `householdId` names, and renders the screen once it has loaded. */
export function ClientRoute({
  children: renderScreen,
}: {
  children: (client: Client) => ReactElement;
}): ReactElement {
  const { householdId } = useLocalSearchParams<{ householdId: string }>();
  const { clients, status } = useClients();
  const client = clients.find(({ household }) => household.id === householdId);
  if (client) return renderScreen(client);
  return (
    <Screen title="Client" backHref={routes.clients}>
      <LoadState status={status} />
      {status === "ready" && (
        <EmptyState
          icon="dog"
          message="This client isn't here now. If they've just joined, you'll find them in your client list."
          action={{ label: "See all clients", onPress: () => router.dismissTo(routes.clients) }}
        />
      )}
    </Screen>
  );
}
