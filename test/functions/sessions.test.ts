import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { archiveDogCallable } from "@/domain/callables/dogs";
import {
  bookSessionCallable,
  cancelSessionCallable,
  markFlagsSeenCallable,
  moveSessionCallable,
  recordUnbookedSessionCallable,
} from "@/domain/callables/sessions";
import { collections } from "@/domain/collections";
import { DAY_MS, MINUTE_MS } from "@/domain/dates";
import { createUndoLog } from "@/domain/day/createLog";
import type { Dog } from "@/domain/records/dog";
import { MAX_FLAG_COUNT } from "@/domain/records/seenFlag";
import { seedClientFamily } from "../../dev/seed/dogs";
import { seedHistory } from "../../dev/seed/history";
import { seedRecord, seedRoutineItem } from "../../dev/seed/plans";
import { seedDraft, seedQuickEntry, seedSession } from "../../dev/seed/sessions";
import type { SeededUser } from "../../dev/seed/users";
import { setPlanTier } from "../../functions/src/accounts/setPlanTier";
import {
  commitWrites,
  deleteRecord,
  getRecord,
  listRecords,
  updateRecord,
} from "../../functions/src/core/database";
import { updateDogAccess } from "../../functions/src/dogs/dogRecords";
import { updateLogFlag, updateQuickEntryFlag } from "../../functions/src/sessions/updateFlags";
import { callAs } from "../support/server";

async function listNoticeTitles(user: SeededUser) {
  const notices = await listRecords({
    collection: collections.notices(user.id),
    orderBy: ["createdAt", "asc"],
  });
  return notices.map(({ title }) => title);
}

async function listSummaryIds(dog: Dog, field: "flags" | "upcomingSessions") {
  return (await getRecord(collections.summaries, dog.id))[field].map(({ id }) => id);
}

function getTimes(dayOffset: number) {
  const start = Date.now() + dayOffset * DAY_MS;
  return { start, end: start + 60 * MINUTE_MS };
}

describe("booking", () => {
  test("a repeated booking stores one session and sends one notice", async () => {
    const { trainer, helper, dog } = await seedClientFamily();
    const input = { sessionId: randomUUID(), dogId: dog.id, ...getTimes(2) };

    await callAs(trainer, bookSessionCallable, input);
    await callAs(trainer, bookSessionCallable, input);

    expect(await listSummaryIds(dog, "upcomingSessions")).toEqual([input.sessionId]);
    expect(await listNoticeTitles(helper)).toEqual(["Session booked"]);
  });

  test("moving a session reorders the upcoming sessions", async () => {
    const { trainer, dog } = await seedClientFamily();
    const first = await seedSession(dog, 1, "10:00");
    const second = await seedSession(dog, 2, "10:00");

    await callAs(trainer, moveSessionCallable, { sessionId: first.id, ...getTimes(5) });

    expect(await listSummaryIds(dog, "upcomingSessions")).toEqual([second.id, first.id]);
  });

  test("a session that ends before it starts is refused", async () => {
    const { trainer, dog } = await seedClientFamily();
    const input = { sessionId: randomUUID(), dogId: dog.id, start: Date.now(), end: Date.now() - MINUTE_MS };

    await expect(callAs(trainer, bookSessionCallable, input)).rejects.toMatchObject({
      userMessage: "The end has to be after the start.",
    });
  });

  test("recording an unbooked session sends no notice", async () => {
    const { trainer, owner, dog } = await seedClientFamily();

    await callAs(trainer, recordUnbookedSessionCallable, {
      sessionId: randomUUID(),
      dogId: dog.id,
      end: Date.now(),
    });

    expect(await listNoticeTitles(owner)).toEqual([]);
  });

  test("a trainer whose Pro has lapsed can still cancel", async () => {
    const { trainer, owner, dog } = await seedClientFamily();
    const session = await seedSession(dog, 1, "10:00");
    await setPlanTier(trainer.id, "free");

    await callAs(trainer, cancelSessionCallable, { sessionId: session.id });

    expect(await listSummaryIds(dog, "upcomingSessions")).toEqual([]);
    expect(await listNoticeTitles(owner)).toEqual(["Session booked", "Session canceled"]);
  });

  test("ending the trainer link cancels upcoming sessions and discards open drafts", async () => {
    const { trainer, dog } = await seedClientFamily();
    const upcoming = await seedSession(dog, 1, "10:00");
    const draft = await seedDraft(dog, await seedSession(dog, -1, "10:00"));

    await commitWrites((writer) => updateDogAccess(writer, dog.id, { trainerId: null }));

    await expect
      .poll(() => getRecord(collections.sessions(trainer.id), upcoming.id))
      .toMatchObject({ status: "cancelled" });
    expect(await getRecord(collections.drafts(trainer.id), draft.id)).toMatchObject({ state: "discarded" });
  });

  test("the trainer gets a notice when the family deletes a dog with an upcoming session", async () => {
    const { trainer, owner, dog } = await seedClientFamily();
    await seedSession(dog, 1, "10:00");

    await callAs(owner, archiveDogCallable, { dogId: dog.id });

    await expect.poll(() => listNoticeTitles(trainer)).toEqual(["Biscuit's sessions are canceled"]);
  });
});

describe("flags", () => {
  async function seedFlaggedLog() {
    const family = await seedClientFamily();
    await seedRoutineItem(family.dog);
    const [log] = await seedHistory(family.dog, () => ({
      by: family.owner,
      isFlagged: true,
      note: "Left half.",
    }));
    await expect.poll(() => listSummaryIds(family.dog, "flags")).toEqual([log.id]);
    return { ...family, log };
  }

  test("a repeated event raises one flag and one notice", async () => {
    const { trainer, dog, log } = await seedFlaggedLog();

    await updateLogFlag(dog.id, log, Date.now());

    expect(await listSummaryIds(dog, "flags")).toEqual([log.id]);
    expect(await listNoticeTitles(trainer)).toEqual(["Sam flagged a note about Biscuit"]);
  });

  test("an undo clears the flag, and a late repeat of the log's event does not raise it", async () => {
    const { dog, log } = await seedFlaggedLog();
    const author = { authorId: log.authorId, authorName: log.authorName };
    const undo = createUndoLog(log, { logId: randomUUID(), author, nowMs: Date.now(), seenLogs: [log] });

    await seedRecord(collections.logs(dog.id), undo);
    await expect.poll(() => listSummaryIds(dog, "flags")).toEqual([]);
    await updateLogFlag(dog.id, log, Date.now());

    expect(await listSummaryIds(dog, "flags")).toEqual([]);
  });

  async function seedEditedLog(dog: Dog, log, changes) {
    const fields = { id: randomUUID(), loggedAt: log.loggedAt + 1, seenLogIds: [log.id], ...changes };
    const editedLog = await seedRecord(collections.logs(dog.id), { ...log, ...fields });
    await updateLogFlag(dog.id, editedLog, Date.now());
    return editedLog;
  }

  test("a corrected note replaces its flag", async () => {
    const { dog, log } = await seedFlaggedLog();
    const editedLog = await seedEditedLog(dog, log, { note: "Left a third." });
    expect(await listSummaryIds(dog, "flags")).toEqual([editedLog.id]);
  });

  test("switching a log's flag off clears it", async () => {
    const { dog, log } = await seedFlaggedLog();
    await seedEditedLog(dog, log, { isFlagged: false });
    expect(await listSummaryIds(dog, "flags")).toEqual([]);
  });

  test("editing only a flagged log's duration sends no second notice", async () => {
    const { trainer, dog, log } = await seedFlaggedLog();
    await seedEditedLog(dog, log, { durationMin: 10 });
    expect(await listNoticeTitles(trainer)).toHaveLength(1);
  });

  test("a repeated event does not raise a flag that was marked as seen", async () => {
    const { trainer, dog, log } = await seedFlaggedLog();

    await callAs(trainer, markFlagsSeenCallable, { dogId: dog.id, flagIds: [log.id] });
    await updateLogFlag(dog.id, log, Date.now());

    expect(await listSummaryIds(dog, "flags")).toEqual([]);
  });

  test("an entry written offline before flags were marked as seen is raised when it arrives", async () => {
    const { trainer, helper, dog, log } = await seedFlaggedLog();
    await callAs(trainer, markFlagsSeenCallable, { dogId: dog.id, flagIds: [log.id] });

    const entry = await seedQuickEntry(dog, helper, { createdAt: Date.now() - DAY_MS });

    await expect.poll(() => listSummaryIds(dog, "flags")).toEqual([entry.id]);
  });

  test("an event that arrives after its author's account was deleted sends no notice", async () => {
    const { trainer, helper, dog } = await seedClientFamily();
    await commitWrites((writer) => deleteRecord(writer, collections.accounts, helper.id));
    const entry = await seedQuickEntry(dog, helper);

    await updateQuickEntryFlag(dog.id, entry, Date.now());

    expect(await listNoticeTitles(trainer)).toEqual([]);
  });

  test("a full summary drops its oldest flag", async () => {
    const { owner, dog } = await seedClientFamily();
    const flags = Array.from({ length: MAX_FLAG_COUNT }, (_, index) => ({
      id: `flag${index}`,
      createdAt: index,
    }));
    await commitWrites((writer) => updateRecord(writer, collections.summaries, dog.id, { flags }));
    const entry = await seedQuickEntry(dog, owner);

    await updateQuickEntryFlag(dog.id, entry, Date.now());

    const keptIds = flags
      .slice(1)
      .map(({ id }) => id)
      .reverse();
    expect(await listSummaryIds(dog, "flags")).toEqual([entry.id, ...keptIds]);
  });
});
