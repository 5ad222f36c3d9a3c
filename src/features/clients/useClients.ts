import { useMemo } from "react";
import { useQuery } from "@/data/useQuery";
import { listClients, type Client } from "@/domain/households/clients";
import { combineStatuses, type LoadStatus } from "@/domain/loadStatus";
import { queryClientHouseholds } from "@/domain/queries/dogs";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useClientSummaries } from "../trainerHome/useClientSummaries";

export function useClients(): { clients: Client[]; status: LoadStatus } {
  const households = useQuery(queryClientHouseholds(useCurrentUser().userId), { keepOffline: true });
  const summaries = useClientSummaries();
  const status = combineStatuses(households, summaries);
  const clients = useMemo(
    () => (status === "ready" ? listClients(households.data, summaries.data) : []),
    [status, households.data, summaries.data],
  );
  return { clients, status };
}
