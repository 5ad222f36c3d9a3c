import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { Avatar } from "@/components/ui/Avatar";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { getLocalDate } from "@/domain/dates";
import type { Draft } from "@/domain/records/session";
import { routes } from "@/domain/routes";
import { joinDetails } from "@/domain/text";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useClientSummary } from "../trainerHome/useClientSummaries";
import { useOpenDrafts } from "./useOpenDrafts";

const STATE_LABELS: Partial<Record<Draft["state"], string>> = {
  generating: "Being drafted",
  ready: "Ready to review",
  failed: "Try again or write by hand",
};

function DraftRow({ draft }: { draft: Draft }): ReactElement | null {
  const { profile } = useCurrentUser();
  const { formatDate } = useFormatter();
  const { data: summary } = useClientSummary(draft.dogId);
  if (!summary) return null;
  const date = formatDate(getLocalDate(draft.updatedAt, profile.timezone), "medium");
  return (
    <Row
      leading={<Avatar name={summary.dogName} />}
      title={summary.dogName}
      subtitle={joinDetails([STATE_LABELS[draft.state], `started ${date}`])}
      onPress={() => router.push(routes.sessionNotes(draft.id))}
    />
  );
}

export function DraftsScreen(): ReactElement {
  const { data: drafts, status } = useOpenDrafts();
  const oldestFirst = [...drafts].sort((first, second) => first.updatedAt - second.updatedAt);
  return (
    <Screen title="Drafts to confirm">
      <LoadState status={status} />
      {status === "ready" && drafts.length === 0 && (
        <EmptyState
          icon="file-check-outline"
          message="Nothing to confirm. A draft waits here after you add notes to a session."
          action={{ label: "See your sessions", onPress: () => router.dismissTo(routes.sessions) }}
        />
      )}
      <View>
        {oldestFirst.map((draft) => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </View>
    </Screen>
  );
}
