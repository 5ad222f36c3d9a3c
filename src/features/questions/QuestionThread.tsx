import { useEffect, type ReactElement } from "react";
import type { ScrollView } from "react-native";
import { Button } from "@/components/ui/Button";
import { LoadState } from "@/components/ui/LoadState";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { usePagedQuery } from "@/data/usePagedQuery";
import { queryLatestMessages } from "@/domain/queries/questions";
import { getThreadKey, isMessageUnread, listMessageRecipientIds } from "@/domain/questions/messages";
import type { Dog } from "@/domain/records/dog";
import type { Assignment } from "@/domain/records/plan";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useRecentTime } from "../account/useRecentTime";
import { MessageBubble } from "./MessageBubble";
import { MessageComposer } from "./MessageComposer";
import { useMarkThreadRead } from "./useMarkThreadRead";

/** Keeps the composer near the exercise's steps. */
const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 20;

type QuestionThreadProps = {
  dog: Dog;
  assignment: Pick<Assignment, "id" | "title">;
  /** When given, it is scrolled to its end each time the newest message changes. */
  scrollView?: ScrollView | null;
};

/** An exercise's live thread as a Section. Renders nothing when it is empty and the user has nobody to ask. */
export function QuestionThread({ dog, assignment, scrollView }: QuestionThreadProps): ReactElement | null {
  const { userId } = useCurrentUser();
  const formatRecentTime = useRecentTime();
  const messages = usePagedQuery((limit) => queryLatestMessages(dog.id, assignment.id, limit), {
    firstPageSize: FIRST_PAGE_SIZE,
    pageSize: PAGE_SIZE,
    cacheName: assignment.id,
    keepOffline: true,
  });
  const initialReadAt = useMarkThreadRead(getThreadKey(dog.id, assignment.id), messages.data);
  const hasRecipients = listMessageRecipientIds(dog, userId).length > 0;
  const newestMessageId = messages.data[0]?.id;

  useEffect(() => {
    if (newestMessageId !== undefined) scrollView?.scrollToEnd({ animated: false });
  }, [newestMessageId, scrollView]);

  if (!hasRecipients && messages.data.length === 0) return null;

  return (
    <Section title="Questions">
      {messages.hasMore && (
        <Button label="Show earlier messages" variant="plain" isCompact onPress={messages.loadMore} />
      )}
      <LoadState status={messages.status} />
      {[...messages.data].reverse().map((message) => (
        <MessageBubble
          key={message.id}
          message={message}
          timeLabel={formatRecentTime(message.createdAt)}
          isUnread={initialReadAt !== null && isMessageUnread(message, userId, initialReadAt)}
        />
      ))}
      {hasRecipients ? (
        <MessageComposer dog={dog} assignment={assignment} seenMessages={messages.data} />
      ) : (
        <Text variant="detail" color="faint">
          {dog.name} has no trainer now. These messages are yours to keep.
        </Text>
      )}
    </Section>
  );
}
