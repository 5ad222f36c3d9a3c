import { Redirect, router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { LoadState } from "@/components/ui/LoadState";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { useToday } from "@/device/clock";
import { routes } from "@/domain/routes";
import { getFirstName } from "@/domain/text";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useEvictLostDogs } from "../dogs/useEvictLostDogs";
import { useMemberDogs } from "../dogs/useMemberDogs";
import { MethodologySection } from "../methodology/MethodologySection";
import { SessionRow } from "../sessions/SessionRow";
import { useTodaysSessions } from "../sessions/useTodaysSessions";
import { MainScreen } from "../shell/MainScreen";
import { ClientsSection } from "./ClientsSection";
import { InboxCards } from "./InboxCards";
import { TodayCard } from "./TodayCard";
import { useClientSummaries } from "./useClientSummaries";

function OwnDogsSection(): ReactElement {
  const { data: dogs } = useMemberDogs();
  return (
    <Section>
      <Row
        icon="paw"
        title="My own dogs"
        subtitle={dogs.map((dog) => dog.name).join(", ") || "Keep a daily list for your own dog too"}
        onPress={() => router.push(routes.today)}
      />
    </Section>
  );
}

function TrainerHome(): ReactElement {
  const { profile } = useCurrentUser();
  const { formatDate } = useFormatter();
  const today = useToday(profile.timezone);
  const { data: summaries } = useClientSummaries();
  const sessions = useTodaysSessions();
  useEvictLostDogs(summaries);
  return (
    <MainScreen overline={formatDate(today, "full")} title={`Hello, ${getFirstName(profile.displayName)}`}>
      {summaries.length > 0 && (
        <>
          <LoadState status={sessions.status} />
          {sessions.status === "ready" && <TodayCard sessions={sessions.data} summaries={summaries} />}
          <InboxCards summaries={summaries} />
          {sessions.data.length > 0 && (
            <Section title="Today's sessions" testID="todays-sessions">
              <View>
                {sessions.data.map((session) => (
                  <SessionRow key={session.id} session={session} />
                ))}
              </View>
            </Section>
          )}
        </>
      )}
      <ClientsSection />
      <MethodologySection />
      <OwnDogsSection />
    </MainScreen>
  );
}

export function TrainerHomeScreen(): ReactElement {
  return useCurrentUser().account.role === "trainer" ? <TrainerHome /> : <Redirect href={routes.today} />;
}
