import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { useQueries, type QueryResult } from "@/data/useQuery";
import type { Client } from "@/domain/households/clients";
import { hasFamilyJoined } from "@/domain/households/household";
import { queryActiveAssignments } from "@/domain/queries/day";
import type { Assignment } from "@/domain/records/plan";
import { routes } from "@/domain/routes";
import { AdherencePill } from "../trainerHome/AdherencePill";
import { ClientInviteCard } from "./ClientInviteCard";
import { ClientRoute } from "./ClientRoute";
import { RemoveClientSheet, RenameClientSheet } from "./ClientSheets";

function isPlanEmpty(assignments: QueryResult<Assignment[]> | undefined): boolean {
  return assignments?.status === "ready" && assignments.data.length === 0;
}

function describePlan(assignments: QueryResult<Assignment[]> | undefined): string | undefined {
  return isPlanEmpty(assignments) ? "No plan yet" : assignments?.data.map(({ title }) => title).join(", ");
}

function ClientDetails({ client }: { client: Client }): ReactElement {
  const { household, summaries } = client;
  const assignmentResults = useQueries(summaries.map(({ id }) => queryActiveAssignments(id)));
  const [openSheet, setOpenSheet] = useState<"rename" | "remove" | null>(null);
  const dogWithoutPlan = summaries.find((_, index) => isPlanEmpty(assignmentResults[index]));
  const hasJoined = hasFamilyJoined(household);

  const footer = dogWithoutPlan && (
    <Button
      label={`Assign a plan to ${dogWithoutPlan.dogName}`}
      onPress={() => router.push(routes.assignElement(dogWithoutPlan.id))}
    />
  );
  return (
    <Screen title="Client" backHref={routes.clients} footer={footer}>
      <ClientInviteCard client={client} />
      <Section title="Dogs" hasBand={false}>
        <View>
          {summaries.map((summary, index) => (
            <Row
              key={summary.id}
              leading={<Avatar name={summary.dogName} />}
              title={summary.dogName}
              subtitle={describePlan(assignmentResults[index])}
              trailing={hasJoined ? <AdherencePill summary={summary} /> : undefined}
              onPress={() => router.push(routes.dogTraining(summary.id))}
            />
          ))}
          <Row
            icon="plus"
            title="Add a dog"
            onPress={() => router.push(`${routes.client(household.id)}/add-dog`)}
          />
        </View>
      </Section>
      <Section>
        <View>
          <Row icon="pencil-outline" title="Rename" onPress={() => setOpenSheet("rename")} />
          <Row
            icon={hasJoined ? "link-variant-off" : "trash-can-outline"}
            title={hasJoined ? "End the training link" : "Remove this client"}
            onPress={() => setOpenSheet("remove")}
          />
        </View>
      </Section>
      {openSheet === "rename" && <RenameClientSheet client={client} onClose={() => setOpenSheet(null)} />}
      {openSheet === "remove" && <RemoveClientSheet client={client} onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}

export function ClientScreen(): ReactElement {
  return <ClientRoute>{(client) => <ClientDetails client={client} />}</ClientRoute>;
}
