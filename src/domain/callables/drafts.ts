import { z } from "zod";
import { defineCallable } from "../callable";
import { bodySchema, idSchema } from "../records/fields";
import { draftContentSchema } from "../records/session";

/** 6 MB of audio. Ten minutes at 32 kbit/s is 2.4 MB, and an encoder may exceed the requested bit rate. */
const MAX_AUDIO_BASE64_LENGTH = 8_000_000;

export const DRAFT_FUNCTION_TIMEOUT_SECONDS = 120;
export const EMPTY_NOTES_MESSAGE = "Type or record a few notes first.";

const audioSchema = z.object({
  base64: z
    .string()
    .min(1)
    .max(MAX_AUDIO_BASE64_LENGTH, "A voice note can be up to 10 minutes.")
    .pipe(z.base64()),
  mimeType: z.string().max(100).startsWith("audio/"),
});
export type EncodedAudio = z.infer<typeof audioSchema>;

const draftReferenceSchema = z.object({ sessionId: idSchema, requestId: idSchema });

/**
 * The outcome is the draft's state: "ready" or "failed". A call that repeats the `requestId` of a draft
 * that has not failed does nothing and costs nothing.
 */
export const draftSessionCallable = defineCallable({
  name: "draftSession",
  input: draftReferenceSchema
    .extend({ notes: bodySchema, audio: audioSchema.nullable() })
    .refine(({ notes, audio }) => notes !== "" || audio !== null, EMPTY_NOTES_MESSAGE),
  output: z.null(),
  dedicated: { timeoutSeconds: DRAFT_FUNCTION_TIMEOUT_SECONDS, memory: "1GiB", concurrency: 10 },
});

/** Starts an empty draft without the assistant. It replaces a draft that is generating, and keeps a ready one. */
export const startManualDraftCallable = defineCallable({
  name: "startManualDraft",
  input: draftReferenceSchema,
  output: z.null(),
});

export const discardDraftCallable = defineCallable({
  name: "discardDraft",
  input: draftReferenceSchema,
  output: z.null(),
});

export const recapTextSchema = bodySchema.min(1, "Write a few words for the family.");

/** Publishes `content`, the draft as its trainer edited it. A repeated call applies nothing. */
export const confirmDraftCallable = defineCallable({
  name: "confirmDraft",
  input: draftReferenceSchema.extend({ content: draftContentSchema.extend({ recap: recapTextSchema }) }),
  output: z.null(),
});
