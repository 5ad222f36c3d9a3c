import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { Client, ClientStatus } from "@/domain/households/clients";
import { joinNames } from "@/domain/households/household";
import { routes } from "@/domain/routes";
import { joinDetails } from "@/domain/text";
import { AdherencePill } from "../trainerHome/AdherencePill";
import { CLIENT_STATUS_LABELS } from "./clientStatusLabels";

type ClientListRowProps = { client: Client; status: ClientStatus };

export const ClientListRow = memo(function ClientListRow({
  client,
  status,
}: ClientListRowProps): ReactElement {
  const { title, household, summaries } = client;
  const rowProps = {
    title,
    leading: <Avatar name={title} />,
    onPress: () => router.push(routes.client(household.id)),
  };

  if (status === "joined" && summaries.length > 1) {
    return (
      <Row {...rowProps} trailing={null}>
        {summaries.map((summary) => (
          <View key={summary.id} className="flex-row items-center gap-12 pt-2">
            <Text variant="detail" color="faint" className="flex-1">
              {summary.dogName}
            </Text>
            <AdherencePill summary={summary} />
          </View>
        ))}
      </Row>
    );
  }
  const dogNames = joinNames(summaries.map((summary) => summary.dogName));
  return (
    <Row
      {...rowProps}
      subtitle={joinDetails([dogNames, CLIENT_STATUS_LABELS[status]])}
      trailing={summaries[0] && <AdherencePill summary={summaries[0]} />}
    />
  );
});
