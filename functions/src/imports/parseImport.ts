import { logger } from "firebase-functions";
import { parseImportCallable } from "@/domain/callables/methodology";
import { collections } from "@/domain/collections";
import { AppError } from "@/domain/errors";
import { assertAssistantAllowed, chargeCredit } from "../assistant/credits";
import { findRecord, getRecord, runTransaction, setRecord, updateRecord } from "../core/database";
import { requireAccount } from "../core/guards";
import { defineHandler } from "../core/handler";
import { hashText } from "../core/tokens";
import { proposeElements } from "./proposeElements";
import { readHandout } from "./reading/readHandout";

/** Resolves to false when the user has not imported this file before. */
function reopenImport(userId: string, importId: string): Promise<boolean> {
  const imports = collections.imports(userId);
  return runTransaction(async (transaction) => {
    const existing = await findRecord(imports, importId, transaction);
    if (existing?.state === "done") updateRecord(transaction, imports, importId, { state: "review" });
    return existing !== null;
  });
}

function throwProposalFailure(error: unknown): never {
  if (error instanceof AppError) throw error;
  logger.warn("proposeElements failed", error);
  throw new AppError(
    "unavailable",
    "The assistant couldn't finish this handout. No credit was used. Try again.",
  );
}

export const parseImport = defineHandler(
  parseImportCallable,
  requireAccount,
  async ({ fileName, contentBase64, usesAssistant }, caller) => {
    const { userId, nowMs } = caller;
    const assistant = usesAssistant ? caller.services.assistant : undefined;
    const importId = hashText(`${assistant ? "assistant" : "splitter"}:${contentBase64}`);
    // Reading comes before the credit check, so that an unreadable file never leads to the paywall.
    const { handout, textlessPageNumbers } = await readHandout(
      fileName,
      Buffer.from(contentBase64, "base64"),
    );
    if (await reopenImport(userId, importId)) return { importId };

    if (assistant) assertAssistantAllowed(caller, nowMs);
    const proposals = await proposeElements(handout, assistant).catch(throwProposalFailure);

    await runTransaction(async (transaction) => {
      const account = await getRecord(collections.accounts, userId, transaction);
      if (await findRecord(collections.imports(userId), importId, transaction)) return;
      if (assistant) chargeCredit(transaction, account, nowMs);
      setRecord(transaction, collections.imports(userId), {
        id: importId,
        fileName,
        state: "review",
        proposalCount: proposals.length,
        textlessPageNumbers,
        createdAt: nowMs,
      });
      for (const [position, content] of proposals.entries())
        setRecord(transaction, collections.proposals(userId, importId), {
          ...content,
          id: String(position),
          position,
        });
    });
    return { importId };
  },
);
