import { Timestamp } from "firebase-admin/firestore";
import { z } from "zod";
import { defineCollection } from "@/domain/collections";
import { findRecord, runTransaction, setRecord } from "./database";
import { hashText } from "./tokens";

// `expiresAt` is a Timestamp because a Firestore TTL policy deletes the document by it.
const rateLimits = defineCollection(
  "rateLimits",
  z.object({ count: z.int(), expiresAt: z.custom<Timestamp>((value) => value instanceof Timestamp) }),
);

export type RateLimit = { key: string; maxCount: number; windowMs: number };

/** Counts one use in a fixed window and resolves to false when `maxCount` was already reached. */
export function tryConsumeRateLimit({ key, maxCount, windowMs }: RateLimit, nowMs: number): Promise<boolean> {
  // The key is hashed because it can hold an email address or a user id.
  const id = hashText(key);
  return runTransaction(async (transaction) => {
    const stored = await findRecord(rateLimits, id, transaction);
    const window =
      stored && stored.expiresAt.toMillis() > nowMs
        ? stored
        : { id, count: 0, expiresAt: Timestamp.fromMillis(nowMs + windowMs) };
    if (window.count >= maxCount) return false;
    setRecord(transaction, rateLimits, { ...window, count: window.count + 1 });
    return true;
  });
}
