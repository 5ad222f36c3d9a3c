import type { Summary } from "../records/progress";

type InboxSummary = Pick<
  Summary,
  "id" | "dogName" | "householdName" | "unansweredThreadIds" | "lastMessageAtByThreadId"
>;

export type InboxEntry = { summary: InboxSummary; threadId: string; lastMessageAt: number };

function createEntries(summary: InboxSummary, threadIds: string[]): InboxEntry[] {
  return threadIds.map((threadId) => ({
    summary,
    threadId,
    lastMessageAt: summary.lastMessageAtByThreadId[threadId] ?? 0,
  }));
}

function listAnsweredThreadIds({ lastMessageAtByThreadId, unansweredThreadIds }: InboxSummary): string[] {
  return Object.keys(lastMessageAtByThreadId).filter((threadId) => !unansweredThreadIds.includes(threadId));
}

/** Orders unanswered threads by longest wait, and answered ones by most recent message. */
export function buildInbox(summaries: InboxSummary[]): { unanswered: InboxEntry[]; answered: InboxEntry[] } {
  return {
    unanswered: summaries
      .flatMap((summary) => createEntries(summary, summary.unansweredThreadIds))
      .sort((first, second) => first.lastMessageAt - second.lastMessageAt),
    answered: summaries
      .flatMap((summary) => createEntries(summary, listAnsweredThreadIds(summary)))
      .sort((first, second) => second.lastMessageAt - first.lastMessageAt),
  };
}
