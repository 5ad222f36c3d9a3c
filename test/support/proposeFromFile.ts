import { proposeElements } from "../../functions/src/imports/proposeElements";
import { readHandout } from "../../functions/src/imports/reading/readHandout";

/** Reads `content` and splits it without an assistant. */
export async function proposeFromFile(fileName: string, content: string | Uint8Array) {
  const { handout } = await readHandout(fileName, Buffer.from(content));
  return proposeElements(handout, undefined);
}
