import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/device/clock";
import { computeClientNeeds, formatClientNeeds } from "@/domain/coaching/clientNeeds";
import type { Summary } from "@/domain/records/progress";
import { routes } from "@/domain/routes";
import { useClientSummary } from "../trainerHome/useClientSummaries";
import { PrivateNotesSection } from "./PrivateNotesSection";
import { SessionActions } from "./SessionActions";
import { SessionFallback } from "./SessionFallback";
import { SessionHeading } from "./SessionHeading";
import { useSession } from "./useSession";

function ClientLinks({ summary }: { summary: Summary }): ReactElement {
  const needsText = formatClientNeeds(computeClientNeeds(summary, useToday(summary.timezone)));
  return (
    <View>
      <Row
        icon="text-box-search-outline"
        title="Briefing"
        subtitle={needsText || "How things have gone at home"}
        onPress={() => router.push(routes.briefing(summary.id))}
      />
      <Row
        icon="paw"
        title="Training plan"
        subtitle="Exercises, skills and milestones"
        onPress={() => router.push(routes.dogTraining(summary.id))}
      />
      <Row
        icon="account-group-outline"
        title={summary.householdName}
        subtitle={summary.joinedOn === null ? "Not on the app yet" : "Client"}
        onPress={() => router.push(routes.client(summary.householdId))}
      />
    </View>
  );
}

export function SessionScreen(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const { session, draft, status } = useSession(sessionId);
  const { data: summary, status: summaryStatus } = useClientSummary(session?.dogId);
  if (!session) return <SessionFallback title="Session" status={status} />;

  const isPlanned = session.status === "planned";
  const hasReadyDraft = draft?.state === "ready";
  const mainButton = isPlanned ? (
    <Button
      label={hasReadyDraft ? "Review the draft" : "Add session notes"}
      icon={hasReadyDraft ? "file-check-outline" : "microphone-outline"}
      onPress={() => router.push(routes.sessionNotes(session.id))}
    />
  ) : (
    <Button
      label="Book another session"
      icon="plus"
      onPress={() => router.push(routes.bookSession(session.dogId))}
    />
  );
  return (
    <Screen title="Session" backHref={routes.sessions} footer={summary && mainButton}>
      <SessionHeading dogName={summary?.dogName ?? session.dogName} session={session} />
      {session.status === "cancelled" && (
        <Banner icon="calendar-remove-outline" message="This session was canceled." />
      )}
      {summary && <ClientLinks summary={summary} />}
      {!summary && summaryStatus === "ready" && (
        <Banner message={`${session.dogName} is no longer your client.`} />
      )}
      {draft?.state === "confirmed" && (
        <Section title="Recap">
          <Text selectable>{draft.recap}</Text>
        </Section>
      )}
      <PrivateNotesSection sessionId={session.id} transcript={draft?.transcript ?? null} />
      {isPlanned && <SessionActions session={session} canMove={summary !== null} />}
    </Screen>
  );
}
