import { expect, test, vi } from "vitest";
import { collections } from "@/domain/collections";
import type { Notice } from "@/domain/records/user";
import { routes } from "@/domain/routes";
import { seedRecord } from "../../dev/seed/plans";
import { seedUser } from "../../dev/seed/users";
import { listPushMessages } from "../../dev/standIns/push/push";
import { commitWrites, updateRecord } from "../../functions/src/core/database";
import { createNotices } from "../../functions/src/notices/createNotices";
import { MAX_PUSH_AGE_MS, pushNotice } from "../../functions/src/notices/pushNotice";

const CONTENT = { title: "Session booked", body: "See you on Friday.", href: routes.today, dogId: "biscuit" };
/** Too old for the emulator's own `sendPush`, so that only the test's calls can send the notice. */
const CREATED_AT = 1_000;

async function seedUnpushedNotice(overrides: Partial<Notice> = {}) {
  const user = await seedUser();
  const notice: Notice = {
    ...CONTENT,
    id: "notice",
    kind: "session",
    actorIds: [],
    createdAt: CREATED_AT,
    ...overrides,
  };
  await seedRecord(collections.notices(user.id), notice);
  const send = vi.fn();
  return { user, send, runPush: (nowMs = CREATED_AT) => pushNotice({ send }, user.id, notice.id, nowMs) };
}

test("sendPush delivers a new notice through the gateway", async () => {
  const user = await seedUser();

  await createNotices(
    { ...CONTENT, kind: "session", actorIds: [], eventKey: "booked", recipientIds: [user.id] },
    Date.now(),
  );

  await expect.poll(() => listPushMessages(user.id)).toMatchObject([CONTENT]);
});

test("simultaneous repeats of an event send one message", async () => {
  const { send, runPush } = await seedUnpushedNotice();

  await Promise.all([runPush(), runPush()]);

  expect(send).toHaveBeenCalledOnce();
});

test.each([
  { kind: "session" as const, expectedCount: 0 },
  { kind: "recap" as const, expectedCount: 1 },
])("with sessions muted, a $kind notice sends $expectedCount messages", async ({ kind, expectedCount }) => {
  const { user, send, runPush } = await seedUnpushedNotice({ kind });
  await commitWrites((writer) =>
    updateRecord(writer, collections.profiles, user.id, { mutedNoticeKinds: ["session"] }),
  );

  await runPush();

  expect(send).toHaveBeenCalledTimes(expectedCount);
});

test("the retry after a gateway failure sends the message", async () => {
  const { send, runPush } = await seedUnpushedNotice();
  send.mockRejectedValueOnce(new Error("Gateway timeout"));
  await expect(runPush()).rejects.toThrow("Gateway timeout");

  await runPush();

  expect(send).toHaveBeenCalledTimes(2);
});

test("a stale notice is not pushed", async () => {
  const { send, runPush } = await seedUnpushedNotice();

  await runPush(CREATED_AT + MAX_PUSH_AGE_MS + 1);

  expect(send).not.toHaveBeenCalled();
});

test("a long body is truncated between characters", async () => {
  const { send, runPush } = await seedUnpushedNotice({ body: "🐕".repeat(2_000) });

  await runPush();

  expect(send).toHaveBeenCalledWith(expect.objectContaining({ body: `${"🐕".repeat(300)}…` }));
});
