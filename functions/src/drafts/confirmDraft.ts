import { confirmDraftCallable } from "@/domain/callables/drafts";
import { listNamedElementIds, resolveDraft, type DraftContext } from "@/domain/coaching/resolveDraft";
import { collections } from "@/domain/collections";
import { getLocalDate } from "@/domain/dates";
import { AppError } from "@/domain/errors";
import type { DraftContent, TrainingSession } from "@/domain/records/session";
import { routes } from "@/domain/routes";
import { getFirstName } from "@/domain/text";
import { findRecord, runTransaction, setRecord, updateRecord, type Transaction } from "../core/database";
import { requirePro, requireSessionTrainer, type DogCaller, type SessionCaller } from "../core/guards";
import { defineHandler, type RequestContext } from "../core/handler";
import { createNotices } from "../notices/createNotices";
import { getClientSummary } from "../sessions/getClientSummary";
import { clearFlags } from "../sessions/markFlagsSeen";
import { computeUpcomingSessions } from "../sessions/upcomingSessions";
import { readSkillProgress, writeSkillProgress } from "../training/skillProgress";
import { readSessionDraft } from "./draftRecords";

type ConfirmContext = SessionCaller & DogCaller & RequestContext;

async function readDraftContext(
  transaction: Transaction,
  content: DraftContent,
  { userId, dog, nowMs }: ConfirmContext,
): Promise<DraftContext> {
  const ids = listNamedElementIds(content);
  const [elements, assignments] = await Promise.all([
    Promise.all(ids.map((id) => findRecord(collections.elements(userId), id, transaction))),
    Promise.all(ids.map((id) => findRecord(collections.assignments(dog.id), id, transaction))),
  ]);
  return {
    elements: elements.filter((element) => element !== null),
    assignments: assignments.filter((assignment) => assignment !== null),
    authorId: userId,
    today: getLocalDate(nowMs, dog.timezone),
    nowMs,
  };
}

async function publishDraft(
  transaction: Transaction,
  session: TrainingSession,
  content: DraftContent,
  context: ConfirmContext,
): Promise<void> {
  const { userId, profile, dog, nowMs } = context;
  const doneSession: TrainingSession = { ...session, status: "done", updatedAt: nowMs };
  const [summary, progress, draftContext, upcomingSessions] = await Promise.all([
    getClientSummary(transaction, userId, dog.id),
    readSkillProgress(dog.id, transaction),
    readDraftContext(transaction, content, context),
    computeUpcomingSessions(transaction, userId, doneSession, nowMs),
  ]);
  const { levelChanges, assignments } = resolveDraft(content, draftContext);

  writeSkillProgress(transaction, progress, levelChanges, nowMs);
  for (const assignment of assignments) setRecord(transaction, collections.assignments(dog.id), assignment);
  setRecord(transaction, collections.recaps(dog.id), {
    id: session.id,
    trainerId: userId,
    trainerName: profile.displayName,
    sessionStart: session.start,
    text: content.recap,
    createdAt: nowMs,
  });
  setRecord(transaction, collections.sessions(userId), doneSession);
  updateRecord(transaction, collections.drafts(userId), session.id, {
    ...content,
    state: "confirmed",
    updatedAt: nowMs,
  });
  updateRecord(transaction, collections.summaries, dog.id, { upcomingSessions });
  // A flag raised after the session ended was not discussed in it.
  clearFlags(transaction, summary, (flag) => flag.createdAt <= session.end, nowMs);
}

/** Helpers cannot read a recap, so they are told only of a changed plan. */
async function notifyHousehold(content: DraftContent, context: ConfirmContext): Promise<void> {
  const { userId, profile, dog, session, nowMs } = context;
  const trainerName = getFirstName(profile.displayName);
  const memberIds = dog.memberIds.filter((memberId) => memberId !== userId);
  const event = {
    eventKey: `recap:${dog.id}:${session.id}`,
    kind: "recap" as const,
    dogId: dog.id,
    actorIds: [userId],
  };
  const recapNotice = {
    ...event,
    recipientIds: memberIds.filter((memberId) => memberId === dog.ownerId),
    title: `${trainerName} sent a session recap`,
    body: `See how ${dog.name} did and what comes next.`,
    href: routes.recaps(dog.id),
  };
  const planNotice = {
    ...event,
    recipientIds: memberIds.filter((memberId) => memberId !== dog.ownerId),
    title: `${trainerName} updated ${dog.name}'s plan`,
    body: "The daily list has the changes.",
    href: routes.today,
  };
  await createNotices(recapNotice, nowMs);
  if (content.assignmentChanges.length > 0) await createNotices(planNotice, nowMs);
}

export const confirmDraft = defineHandler(
  confirmDraftCallable,
  requirePro(requireSessionTrainer),
  async ({ requestId, content }, context) => {
    const confirmedContent = await runTransaction(async (transaction) => {
      const { session, draft } = await readSessionDraft(transaction, context);
      if (draft?.requestId !== requestId) throw new AppError("conflict");
      if (draft.state === "confirmed") return draft;
      if (draft.state !== "ready") throw new AppError("conflict");
      await publishDraft(transaction, session, content, context);
      return content;
    });
    await notifyHousehold(confirmedContent, context);
    return null;
  },
);
