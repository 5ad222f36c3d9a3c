import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import { AppError } from "@/domain/errors";
import { validateHandoutFile } from "@/domain/methodology/handoutFile";
import type { ElementContent } from "@/domain/records/element";
import { proposeElements } from "../functions/src/imports/proposeElements";
import { readHandout } from "../functions/src/imports/reading/readHandout";
import { handoutAssistantStandIn } from "./standIns/assistant/handoutAssistant";

/** The output has no field for success criteria, so they end the body. */
function formatProposal({ type, title, body, steps, successCriteria }: ElementContent): object {
  const criteriaText = successCriteria && `Success criteria: ${successCriteria}`;
  return { type, title, body: [body, criteriaText].filter(Boolean).join("\n\n"), steps };
}

async function printProposals(fileArgument: string | undefined): Promise<void> {
  if (!fileArgument) throw new Error("Usage: npm run -s handout -- FILE");
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? ".", fileArgument);
  const fileName = path.basename(filePath);
  validateHandoutFile(fileName, (await stat(filePath)).size);
  const { handout, textlessPageNumbers } = await readHandout(fileName, await readFile(filePath));
  const proposals = await proposeElements(handout, handoutAssistantStandIn);
  if (textlessPageNumbers.length > 0) console.warn(`Pages without text: ${textlessPageNumbers.join(", ")}`);
  console.log(JSON.stringify(proposals.map(formatProposal), null, 2));
}

printProposals(process.argv[2]).catch((error: Error) => {
  console.error(error instanceof AppError ? error.userMessage : error.message);
  process.exitCode = 1;
});
