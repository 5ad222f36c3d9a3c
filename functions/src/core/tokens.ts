import { createHash, randomBytes } from "node:crypto";

/** 128 random bits as hexadecimal text, which survives being pasted, mailed and used as a document id. */
export function createToken(): string {
  return randomBytes(16).toString("hex");
}

export function hashText(text: string): string {
  return createHash("sha256").update(text).digest("hex");
}
