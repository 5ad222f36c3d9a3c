import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { Summary } from "@/domain/records/progress";
import { routes } from "@/domain/routes";
import { useOpenDrafts } from "../drafts/useOpenDrafts";

const DRAFTS_PATH = "/drafts";

function CountCard({ count, label, href }: { count: number; label: string; href: string }): ReactElement {
  return (
    <Card className="flex-1" onPress={() => router.push(href)}>
      <View>
        <Text variant="title">{count}</Text>
        <Text variant="label" color="soft">
          {label}
        </Text>
      </View>
    </Card>
  );
}

export function InboxCards({ summaries }: { summaries: Summary[] }): ReactElement {
  const { data: drafts } = useOpenDrafts();
  const onlyDraft = drafts.length === 1 ? drafts[0] : undefined;
  const questionCount = summaries.reduce((sum, summary) => sum + summary.unansweredThreadIds.length, 0);
  return (
    <View className="flex-row gap-12">
      <CountCard
        count={questionCount}
        label={questionCount === 1 ? "Question to answer" : "Questions to answer"}
        href={routes.questions}
      />
      <CountCard
        count={drafts.length}
        label={onlyDraft ? "Draft to confirm" : "Drafts to confirm"}
        href={onlyDraft ? routes.sessionNotes(onlyDraft.id) : DRAFTS_PATH}
      />
    </View>
  );
}
