import { expect, test } from "vitest";
import { proposeElements } from "../../../functions/src/imports/proposeElements";
import { readHandout } from "../../../functions/src/imports/reading/readHandout";
import { FAULT_MARKERS } from "./faults";
import { handoutAssistantStandIn } from "./handoutAssistant";

async function proposeFromText(text, timeoutMs?) {
  const { handout } = await readHandout("handout.txt", Buffer.from(text));
  return proposeElements(handout, handoutAssistantStandIn, timeoutMs);
}

test.each([
  ["activity", "Sit\n1. Lure.\n2. Feed."],
  ["skill", "Recall\n\nComes on the first call."],
  ["state", "Signs of stress\n- Yawning\n- Panting"],
  ["capability", "Impulse control\n\nWaits for what they want."],
  ["management", "Baby gates\n\nClose one before guests arrive."],
  ["health", "Sleep\n\nPuppies need plenty."],
])("proposes the type %s", async (type, text) => {
  expect(await proposeFromText(text)).toMatchObject([{ type }]);
});

test("a slow assistant is abandoned at the timeout", async () => {
  await expect(proposeFromText(FAULT_MARKERS.slow, 20)).rejects.toThrow(/timeout/i);
});
