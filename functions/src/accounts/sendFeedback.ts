import { logger } from "firebase-functions/logger";
import { sendFeedbackCallable } from "@/domain/callables/accounts";
import { DAY_MS } from "@/domain/dates";
import { AppError } from "@/domain/errors";
import { feedbackCollection } from "@/domain/records/accountRecords";
import { commitWrites, findRecord, setRecord } from "../core/database";
import { requireAccount } from "../core/guards";
import { defineHandler } from "../core/handler";
import { tryConsumeRateLimit } from "../core/rateLimit";
import { hashText } from "../core/tokens";

const MAX_DAILY_FEEDBACK_COUNT = 20;

export const sendFeedback = defineHandler(
  sendFeedbackCallable,
  requireAccount,
  async ({ feedbackId, text }, { userId, profile, account, services: { mail }, nowMs }) => {
    // The text is part of the id, so that an edit made before a retry is stored too.
    const id = hashText(`${userId}:${feedbackId}:${text}`);
    if (await findRecord(feedbackCollection, id)) return null;
    const rateLimit = { key: `feedback:${userId}`, maxCount: MAX_DAILY_FEEDBACK_COUNT, windowMs: DAY_MS };
    if (!(await tryConsumeRateLimit(rateLimit, nowMs))) {
      throw new AppError(
        "limitExceeded",
        `You can send ${MAX_DAILY_FEEDBACK_COUNT} messages a day. Try again tomorrow.`,
      );
    }
    await commitWrites((writer) =>
      setRecord(writer, feedbackCollection, { id, userId, text, createdAt: nowMs }),
    );
    // The feedback is stored by now, so a mail failure is logged for the operator and not shown to the sender.
    await mail
      ?.send({
        to: mail.feedbackAddress,
        replyTo: profile.email,
        subject: "Treatpouch feedback",
        text: `${text}\n\nFrom ${profile.displayName} (${account.role}, ${account.planTier})`,
      })
      .catch((error: unknown) => logger.error(`Mail.send failed for feedback id ${id}`, error));
    return null;
  },
);
