import { describe, expect, test } from "vitest";
import { buildInbox } from "./inbox";
import { createMessage, isMessageUnread, listMessageRecipientIds } from "./messages";
import {
  getLatestIncomingAt,
  getOtherAuthorMessageAt,
  summarizeMessages,
  updateThreadIndex,
} from "./threads";

function buildMessage(authorId: string, createdAt: number, receivedAt = createdAt) {
  return {
    id: `message${createdAt}`,
    authorId,
    authorName: authorId,
    threadId: "settle",
    text: "Hello",
    createdAt,
    receivedAt,
  };
}

describe("createMessage", () => {
  const context = { messageId: "reply", author: { authorId: "dana", authorName: "Dana" }, nowMs: 1_000 };

  test("uses the device's clock when it is ahead of every seen message", () => {
    expect(
      createMessage("settle", "Hi", { ...context, seenMessages: [buildMessage("sam", 500)] }).createdAt,
    ).toBe(1_000);
  });

  test("sorts after a seen message from a clock that runs ahead", () => {
    expect(
      createMessage("settle", "Hi", { ...context, seenMessages: [buildMessage("sam", 9_000)] }).createdAt,
    ).toBe(9_001);
  });
});

describe("isMessageUnread", () => {
  test.each([
    { name: "another person's message after the mark", readerId: "dana", readAt: 4, expected: true },
    { name: "another person's message at the mark", readerId: "dana", readAt: 5, expected: false },
    { name: "the reader's own message", readerId: "sam", readAt: 0, expected: false },
  ])("is $expected for $name", ({ readerId, readAt, expected }) => {
    expect(isMessageUnread(buildMessage("sam", 5), readerId, readAt)).toBe(expected);
  });
});

describe("listMessageRecipientIds", () => {
  test.each([
    { name: "a family's message", trainerId: "dana", authorId: "sam", expected: ["dana"] },
    { name: "a trainer's message", trainerId: "dana", authorId: "dana", expected: ["sam", "priya"] },
    { name: "a dog without a trainer", trainerId: null, authorId: "priya", expected: ["sam"] },
    { name: "a trainer who is also a member", trainerId: "priya", authorId: "priya", expected: ["sam"] },
  ])("gives $expected for $name", ({ trainerId, authorId, expected }) => {
    expect(listMessageRecipientIds({ trainerId, memberIds: ["sam", "priya"] }, authorId)).toEqual(expected);
  });
});

describe("summarizeMessages", () => {
  test("a thread is unanswered while its last message is the family's", () => {
    const question = buildMessage("sam", 2);
    expect(summarizeMessages([question, buildMessage("dana", 1)], "dana")).toEqual({
      lastMessage: question,
      isUnanswered: true,
    });
  });

  test("one reply answers every earlier question", () => {
    const reply = buildMessage("dana", 3);
    expect(summarizeMessages([reply, buildMessage("priya", 2), buildMessage("sam", 1)], "dana")).toEqual({
      lastMessage: reply,
      isUnanswered: false,
    });
  });

  test("a question that sorts before a reply but arrived after it is unanswered", () => {
    const offlineQuestion = buildMessage("sam", 1, 3);
    expect(summarizeMessages([buildMessage("dana", 2), offlineQuestion], "dana")).toEqual({
      lastMessage: offlineQuestion,
      isUnanswered: true,
    });
  });

  test("a reply written offline does not answer a newer question", () => {
    expect(
      summarizeMessages([buildMessage("sam", 2), buildMessage("dana", 1, 3)], "dana")?.isUnanswered,
    ).toBe(true);
  });

  test("a dog without a trainer has no unanswered thread", () => {
    expect(summarizeMessages([buildMessage("sam", 1)], null)?.isUnanswered).toBe(false);
  });
});

describe("updateThreadIndex", () => {
  const thread = { id: "settle", title: "Settle", lastMessage: buildMessage("sam", 500), isUnanswered: true };
  const index = { unansweredThreadIds: ["settle"], lastMessageAtByThreadId: { settle: 500 } };

  test("is idempotent", () => {
    expect(updateThreadIndex(index, "settle", thread)).toEqual(index);
  });

  test("removes a deleted thread", () => {
    expect(updateThreadIndex(index, "settle", null)).toEqual({
      unansweredThreadIds: [],
      lastMessageAtByThreadId: {},
    });
  });

  test("drops the least recently active thread when the index is full", () => {
    const entries = Array.from({ length: 100 }, (_, entryIndex) => [`thread${entryIndex}`, entryIndex]);
    const fullIndex = { unansweredThreadIds: [], lastMessageAtByThreadId: Object.fromEntries(entries) };
    expect(updateThreadIndex(fullIndex, "settle", thread).lastMessageAtByThreadId).toEqual({
      ...Object.fromEntries(entries.slice(1)),
      settle: 500,
    });
  });
});

describe("buildInbox", () => {
  const names = { dogName: "Biscuit", householdName: "Rivera" };
  const inbox = buildInbox([
    { ...names, id: "first", unansweredThreadIds: ["sit"], lastMessageAtByThreadId: { sit: 4, stay: 1 } },
    { ...names, id: "second", unansweredThreadIds: ["down"], lastMessageAtByThreadId: { down: 2, heel: 3 } },
  ]);

  test("puts the longest wait first", () => {
    expect(inbox.unanswered.map(({ threadId }) => threadId)).toEqual(["down", "sit"]);
  });

  test("puts the most recent answered thread first", () => {
    expect(inbox.answered.map(({ threadId }) => threadId)).toEqual(["heel", "stay"]);
  });
});

test("a reply counts as incoming although the reader's offline follow-up is newer", () => {
  const messages = [buildMessage("sam", 3), buildMessage("dana", 2), buildMessage("sam", 1)];
  const [lastMessage] = messages;
  const thread = { lastMessage, otherAuthorMessageAt: getOtherAuthorMessageAt(messages, lastMessage) };
  expect(getLatestIncomingAt(thread, "sam")).toBe(2);
});
