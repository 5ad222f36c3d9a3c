import { validateHandoutFile } from "@/domain/methodology/handoutFile";
import type { Handout } from "../handoutAssistant";
import { createRefusal } from "../refusals";
import { buildBlocks } from "../structure/buildBlocks";
import type { Paragraph } from "../structure/line";

type FileText = { paragraphs: Paragraph[]; textlessPageNumbers?: number[] };

/** The PDF and DOCX libraries load on first use, so that the other functions start quickly. */
async function readFileText(fileName: string, bytes: Buffer): Promise<FileText> {
  const format = validateHandoutFile(fileName, bytes.length);
  if (bytes.length === 0) return { paragraphs: [] };
  switch (format) {
    case "pdf":
      return (await import("./readPdf")).readPdf(bytes);
    case "docx":
      return { paragraphs: await (await import("./readDocx")).readDocx(bytes) };
    case "txt":
      return { paragraphs: (await import("./readText")).readText(bytes) };
  }
}

/** Reads a file into headings, paragraphs and lists. Throws an AppError that names the cause when it cannot. */
export async function readHandout(
  fileName: string,
  bytes: Buffer,
): Promise<{ handout: Handout; textlessPageNumbers: number[] }> {
  const { paragraphs, textlessPageNumbers = [] } = await readFileText(fileName, bytes);
  if (paragraphs.length === 0) throw createRefusal("empty");
  return { handout: { fileName, blocks: buildBlocks(paragraphs) }, textlessPageNumbers };
}
