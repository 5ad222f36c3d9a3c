import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { LoadState } from "@/components/ui/LoadState";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { useDocuments } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import { combineStatuses } from "@/domain/loadStatus";
import type { Summary } from "@/domain/records/progress";
import { routes } from "@/domain/routes";
import { getFirstName } from "@/domain/text";

export function OpenQuestionsSection({ summary }: { summary: Summary }): ReactElement | null {
  const collection = collections.threads(summary.id);
  const results = useDocuments(summary.unansweredThreadIds.map((id) => ({ collection, id })));
  if (results.length === 0) return null;
  const threads = results.flatMap(({ data }) => data ?? []);
  return (
    <Section title="Open questions">
      <LoadState status={combineStatuses(...results)} />
      <View>
        {threads.map(({ id, title, lastMessage }) => (
          <Row
            key={id}
            icon="comment-question-outline"
            title={title}
            subtitle={`${getFirstName(lastMessage.authorName)}: ${lastMessage.text}`}
            onPress={() => router.push(routes.questionThread(summary.id, id))}
          />
        ))}
      </View>
    </Section>
  );
}
