import { z } from "zod";
import { LIMITS } from "@/domain/limits";
import { elementContentSchema, type ElementContent } from "@/domain/records/element";
import { runWithTimeout } from "../assistant/runWithTimeout";
import type { Handout, HandoutAssistant } from "./handoutAssistant";
import { createRefusal } from "./refusals";
import { splitHandout } from "./splitting/splitHandout";

const ASSISTANT_TIMEOUT_MS = 120_000;

const proposalsSchema = z.array(elementContentSchema).min(1);

/** Uses the splitter when `assistant` is undefined. Rejects when the assistant fails, times out or returns malformed output. */
export async function proposeElements(
  handout: Handout,
  assistant: HandoutAssistant | undefined,
  timeoutMs = ASSISTANT_TIMEOUT_MS,
): Promise<ElementContent[]> {
  const output = assistant
    ? await runWithTimeout(timeoutMs, (signal) => assistant.proposeElements(handout, signal))
    : splitHandout(handout);
  const proposals = proposalsSchema.parse(output);
  if (proposals.length > LIMITS.handoutProposalCount) throw createRefusal("tooManySections");
  return proposals;
}
