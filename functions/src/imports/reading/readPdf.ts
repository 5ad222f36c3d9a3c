import { getDocumentProxy } from "unpdf";
import { AppError } from "@/domain/errors";
import { LIMITS } from "@/domain/limits";
import { createRefusal } from "../refusals";
import { joinLines } from "../structure/joinLines";
import type { Paragraph } from "../structure/line";
import { restoreDrawnBullets } from "./drawnBullets";
import { joinPages } from "./joinPages";
import { convertPdfPages, type PdfPage } from "./pdfPages";
import type { TextRun } from "./pdfRows";
import { assertWithinPageLimit } from "./textLength";

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;

/** The sine of the least angle to either axis at which text is a watermark. */
const MIN_WATERMARK_SLOPE = 0.35;

async function extractPage(document: PdfDocument, pageNumber: number): Promise<PdfPage> {
  const page = await document.getPage(pageNumber);
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const runs = items.flatMap((item): TextRun[] => {
    if (!("str" in item) || item.str.trim() === "") return [];
    const [scaleX, skewY, , , pdfX, pdfY] = item.transform;
    const scale = Math.hypot(scaleX, skewY);
    if (Math.min(Math.abs(scaleX), Math.abs(skewY)) > MIN_WATERMARK_SLOPE * scale) return [];
    const [x, y] = viewport.convertToViewportPoint(pdfX, pdfY);
    const fontSize = Math.round(scale * 2) / 2;
    return [{ text: item.str, x, y, width: item.width, fontSize, fontName: item.fontName }];
  });
  return { height: viewport.height, runs };
}

async function extractPages(bytes: Buffer): Promise<PdfPage[]> {
  let document: PdfDocument | undefined;
  try {
    // PDF.js takes ownership of the array, so it receives a copy.
    document = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
    if (document.numPages > LIMITS.handoutPageCount) throw createRefusal("tooManyPages");
    const pages: PdfPage[] = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1)
      pages.push(await extractPage(document, pageNumber));
    return pages;
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw createRefusal(error instanceof Error && error.name === "PasswordException" ? "locked" : "damaged");
  } finally {
    await document?.destroy();
  }
}

export async function readPdf(
  bytes: Buffer,
): Promise<{ paragraphs: Paragraph[]; textlessPageNumbers: number[] }> {
  const pages = await extractPages(bytes);
  assertWithinPageLimit(pages.map(({ runs }) => runs.map(({ text }) => text).join("")));
  const textlessPageNumbers = pages.flatMap(({ runs }, index) => (runs.length === 0 ? [index + 1] : []));
  const lines = textlessPageNumbers.length < pages.length ? joinPages(convertPdfPages(pages)) : [];
  // The dictionary of an image is never compressed, so it can be found without decoding the page.
  if (lines.length === 0 && /\/Subtype\s*\/Image/.test(bytes.toString("latin1")))
    throw createRefusal("scanned");
  return { paragraphs: restoreDrawnBullets(joinLines(lines)), textlessPageNumbers };
}
