import { z } from "zod";
import { defineCallable } from "../callable";
import { LIMITS } from "../limits";
import { OVERSIZED_HANDOUT_MESSAGE } from "../methodology/handoutFile";
import { elementContentSchema } from "../records/element";
import { countSchema, idSchema } from "../records/fields";

const MAX_FILE_NAME_LENGTH = 255;
const MAX_BASE64_LENGTH = Math.ceil(LIMITS.handoutBytes / 3) * 4;

/** Reads a handout into proposals. The file's content determines `importId`, so a repeat costs no credit. */
export const parseImportCallable = defineCallable({
  name: "parseImport",
  input: z.object({
    fileName: z.string().trim().min(1).max(MAX_FILE_NAME_LENGTH),
    contentBase64: z.string().max(MAX_BASE64_LENGTH, OVERSIZED_HANDOUT_MESSAGE),
    /** When false, or when the server has no assistant, the handout is split by its headings at no credit. */
    usesAssistant: z.boolean(),
  }),
  output: z.object({ importId: idSchema }),
  dedicated: { timeoutSeconds: 180, memory: "2GiB", concurrency: 2 },
});

/** Saves the accepted proposals as elements and ends the review. An unedited proposal that is already an element is skipped. */
export const finishImportCallable = defineCallable({
  name: "finishImport",
  input: z.object({
    importId: idSchema,
    accepted: z
      .array(z.object({ proposalId: idSchema, editedContent: elementContentSchema.nullable() }))
      .max(LIMITS.handoutProposalCount),
  }),
  output: z.object({ addedCount: countSchema }),
});

/** Adds the starter elements that the caller lacks and leaves the others unchanged. */
export const addStarterLibraryCallable = defineCallable({
  name: "addStarterLibrary",
  input: z.object({}),
  output: z.object({ addedCount: countSchema }),
});
