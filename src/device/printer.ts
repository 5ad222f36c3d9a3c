import { File, Paths } from "expo-file-system";
import { getLocales } from "expo-localization";
import { printAsync, printToFileAsync, type FilePrintOptions } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { Printer } from "./printerTypes";

// Sizes are in points. `margins` applies on iOS; Android reads the document's @page rule.
const LETTER_SIZE = { width: 612, height: 792 };
const A4_SIZE = { width: 595, height: 842 };
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };
const LETTER_REGION_CODES: (string | null)[] = ["US", "CA", "MX"];

/** In code points, which keeps a file name under 255 bytes. */
const MAX_FILE_NAME_LENGTH = 60;
/** iOS rejects with this code when the user closes the print dialog. */
const CANCELED_ERROR_CODE = "ERR_PRINT_INCOMPLETE";

function createPrintOptions(html: string): FilePrintOptions {
  const size = LETTER_REGION_CODES.includes(getLocales()[0].regionCode) ? LETTER_SIZE : A4_SIZE;
  return { html, margins: MARGINS, ...size };
}

async function printDocument(html: string): Promise<void> {
  try {
    await printAsync(createPrintOptions(html));
  } catch (error) {
    const isCanceled = error instanceof Error && "code" in error && error.code === CANCELED_ERROR_CODE;
    if (!isCanceled) throw error;
  }
}

function createFileName(title: string): string {
  const characters = Array.from(title.replace(/[\\/:*?"<>|#%[\]{}^`]/g, ""));
  return `${characters.slice(0, MAX_FILE_NAME_LENGTH).join("")}.pdf`;
}

async function sharePdf(html: string, title: string): Promise<void> {
  const { uri } = await printToFileAsync(createPrintOptions(html));
  // expo-print gives the file a UUID for a name, which the recipient would see.
  const namedFile = new File(Paths.cache, createFileName(title));
  await new File(uri).move(namedFile, { overwrite: true });
  await shareAsync(namedFile.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf", dialogTitle: title });
}

export const printer: Printer = { printDocument, sharePdf };
