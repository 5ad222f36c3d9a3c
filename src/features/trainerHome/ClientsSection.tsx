import { router } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useNowMs, useToday } from "@/device/clock";
import { computeClientNeeds, formatClientNeeds, sortClientsByNeed } from "@/domain/coaching/clientNeeds";
import { computeAdherence, formatAdherenceCounts } from "@/domain/progress/adherence";
import type { Summary } from "@/domain/records/progress";
import { routes } from "@/domain/routes";
import { joinDetails } from "@/domain/text";
import { AdherencePill } from "./AdherencePill";
import { useClientSummaries } from "./useClientSummaries";

const INITIAL_ROW_COUNT = 10;
const PAGE_ROW_COUNT = 20;

function ClientRow({ summary }: { summary: Summary }): ReactElement {
  const today = useToday(summary.timezone);
  const needsText = formatClientNeeds(computeClientNeeds(summary, today));
  return (
    <Row
      leading={<Avatar name={summary.dogName} />}
      title={summary.dogName}
      subtitle={joinDetails([summary.householdName, formatAdherenceCounts(computeAdherence(summary, today))])}
      trailing={<AdherencePill summary={summary} />}
      onPress={() => router.push(needsText ? routes.briefing(summary.id) : routes.dogTraining(summary.id))}
    >
      {needsText !== "" && (
        <Text variant="label" color="caution">
          {needsText}
        </Text>
      )}
    </Row>
  );
}

export function ClientsSection(): ReactElement {
  const { data: summaries, status } = useClientSummaries();
  const nowMs = useNowMs();
  const sortedSummaries = useMemo(() => sortClientsByNeed(summaries, nowMs), [summaries, nowMs]);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hasClients = summaries.length > 0;
  const caption = (
    <Text variant="detail" color="faint">
      Practice, last 7 days
    </Text>
  );
  return (
    <Section title="Clients" testID="clients" hasBand={hasClients} trailing={hasClients && caption}>
      <LoadState status={status} />
      {status === "ready" && !hasClients && (
        <EmptyState
          icon="dog"
          message="No clients yet. Add a family to give their dog a plan."
          action={{ label: "Add a client", icon: "plus", onPress: () => router.push(routes.newClient) }}
        />
      )}
      <View>
        {sortedSummaries.slice(0, rowCount).map((summary) => (
          <ClientRow key={summary.id} summary={summary} />
        ))}
      </View>
      {summaries.length > rowCount && (
        <Button
          label={`Show more (${summaries.length - rowCount})`}
          variant="secondary"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Section>
  );
}
