import { AppError } from "../errors";
import { LIMITS } from "../limits";

export const HANDOUT_MIME_TYPES = {
  pdf: "application/pdf",
  docx: "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
  txt: "text/plain",
} as const;

export type HandoutFormat = keyof typeof HANDOUT_MIME_TYPES;

export const HANDOUT_MEGABYTES = LIMITS.handoutBytes / 2 ** 20;

export const OVERSIZED_HANDOUT_MESSAGE = `This file is too large: the limit is ${HANDOUT_MEGABYTES} MB. Remove some pictures or split it.`;

/** Returns the format that the extension of `fileName` names. Throws for an unsupported or oversized file. */
export function validateHandoutFile(fileName: string, byteCount: number): HandoutFormat {
  const formats = Object.keys(HANDOUT_MIME_TYPES) as HandoutFormat[];
  const format = formats.find((extension) => fileName.toLowerCase().endsWith(`.${extension}`));
  if (!format)
    throw new AppError("invalidInput", "This file type isn't supported. Choose a PDF, DOCX or TXT file.");
  if (byteCount > LIMITS.handoutBytes) throw new AppError("invalidInput", OVERSIZED_HANDOUT_MESSAGE);
  return format;
}
