import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { RecencyLabel } from "@/components/RecencyLabel";
import { Avatar } from "@/components/ui/Avatar";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { InboxEntry } from "@/domain/questions/inbox";
import { getAuthorLabel } from "@/domain/questions/messages";
import { routes } from "@/domain/routes";
import { joinDetails } from "@/domain/text";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useRecentTime } from "../account/useRecentTime";
import { useThread } from "./useThread";

export const InboxRow = memo(function InboxRow({
  summary,
  threadId,
  lastMessageAt,
}: InboxEntry): ReactElement {
  const { userId } = useCurrentUser();
  const formatRecentTime = useRecentTime();
  const { data: thread, isUnread } = useThread(summary.id, threadId);
  const preview = thread && `${getAuthorLabel(thread.lastMessage, userId)}: ${thread.lastMessage.text}`;
  return (
    <Row
      testID="inbox-thread"
      leading={<Avatar name={summary.dogName} />}
      title={summary.dogName}
      trailing={<RecencyLabel timeLabel={formatRecentTime(lastMessageAt)} isUnread={isUnread} />}
      onPress={() => router.push(routes.questionThread(summary.id, threadId))}
    >
      <Text variant="detail" color="faint" numberOfLines={1}>
        {joinDetails([thread?.title, summary.householdName])}
      </Text>
      <Text variant="detail" color="soft" numberOfLines={2}>
        {preview}
      </Text>
    </Row>
  );
});
