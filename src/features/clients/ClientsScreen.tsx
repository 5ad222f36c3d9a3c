import { router } from "expo-router";
import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { FlatList, Keyboard, View } from "react-native";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import { SCREEN_CONTENT_STYLE } from "@/components/ui/ScreenFrame";
import { SearchField } from "@/components/ui/SearchField";
import { useNowMs } from "@/device/clock";
import { getClientStatus, type Client } from "@/domain/households/clients";
import { routes } from "@/domain/routes";
import { formatCount } from "@/domain/text";
import { matchesSearch } from "@/domain/typedInput";
import { MainScreen } from "../shell/MainScreen";
import { ClientListRow } from "./ClientListRow";
import { useClients } from "./useClients";

const ADD_CLIENT_BUTTON: ButtonProps = {
  label: "Add a client",
  icon: "plus",
  onPress: () => router.push(routes.newClient),
};

function ClientList({ clients }: { clients: Client[] }): ReactElement {
  const nowMs = useNowMs();
  const [searchText, setSearchText] = useState("");
  const deferredSearchText = useDeferredValue(searchText);
  const matches = useMemo(
    () => clients.filter((client) => matchesSearch(client.searchableText, deferredSearchText)),
    [clients, deferredSearchText],
  );
  return (
    <>
      <View className="px-16 pb-8">
        <SearchField label="Search families and dogs" value={searchText} onChange={setSearchText} />
      </View>
      <FlatList
        data={matches}
        keyExtractor={(client) => client.household.id}
        renderItem={({ item }) => (
          <ClientListRow client={item} status={getClientStatus(item.household, nowMs)} />
        )}
        ListEmptyComponent={<EmptyState icon="magnify" message="No family or dog matches that search." />}
        initialNumToRender={10}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      />
    </>
  );
}

export function ClientsScreen(): ReactElement {
  const { clients, status } = useClients();
  const hasClients = clients.length > 0;
  return (
    <MainScreen
      overline={hasClients ? formatCount(clients.length, "family", "families") : "Your families"}
      title="Clients"
      isScrollable={!hasClients}
      footer={hasClients && <Button {...ADD_CLIENT_BUTTON} />}
    >
      <LoadState status={status} />
      {hasClients && <ClientList clients={clients} />}
      {status === "ready" && !hasClients && (
        <EmptyState
          icon="dog"
          message="Add a family and their dog, give them a plan, and send one link."
          action={ADD_CLIENT_BUTTON}
        />
      )}
    </MainScreen>
  );
}
