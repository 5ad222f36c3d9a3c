import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { SectionList, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import { Screen } from "@/components/ui/Screen";
import { SCREEN_CONTENT_STYLE } from "@/components/ui/ScreenFrame";
import { Heading, Text } from "@/components/ui/Text";
import { buildInbox } from "@/domain/questions/inbox";
import { getThreadKey } from "@/domain/questions/messages";
import { routes } from "@/domain/routes";
import { useClientSummaries } from "../trainerHome/useClientSummaries";
import { InboxRow } from "./InboxRow";

/** The order comes from the summaries that Trainer Home has loaded, so only rendered rows read their thread. */
export function InboxScreen(): ReactElement {
  const summaries = useClientSummaries();
  const { unanswered, answered } = useMemo(() => buildInbox(summaries.data), [summaries.data]);
  const sections = [
    { key: "unanswered", title: "Waiting for you", data: unanswered },
    { key: "answered", title: "Answered", data: answered },
  ].filter(({ data }) => data.length > 0);
  const isAllAnswered = unanswered.length === 0 && answered.length > 0;

  return (
    <Screen title="Questions" isScrollable={false}>
      <SectionList
        sections={sections}
        keyExtractor={({ summary, threadId }) => getThreadKey(summary.id, threadId)}
        initialNumToRender={10}
        windowSize={2}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        renderItem={({ item }) => <InboxRow {...item} />}
        renderSectionHeader={({ section }) => (
          <View className="flex-row items-center justify-between gap-12 pb-4 pt-16">
            <Heading className="shrink">{section.title}</Heading>
            <Text variant="detail" color="faint">
              {section.data.length}
            </Text>
          </View>
        )}
        ListHeaderComponent={
          isAllAnswered ? <Banner tone="good" message="Every question has an answer." /> : null
        }
        ListEmptyComponent={
          summaries.status === "ready" ? (
            <EmptyState
              icon="message-text-outline"
              message="No questions yet. When a family asks about an exercise, it shows up here."
              action={{
                label: "See your clients",
                variant: "secondary",
                onPress: () => router.dismissTo(routes.clients),
              }}
            />
          ) : (
            <LoadState status={summaries.status} />
          )
        }
      />
    </Screen>
  );
}
