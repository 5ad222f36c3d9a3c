import { Document, Packer, Paragraph } from "docx";
import { PDFDocument, StandardFonts } from "pdf-lib";

type PdfOptions = { header?: string; footer?: (pageNumber: number) => string };

/** Typesets one line per string: "# " starts a large heading, "! " a bold line, and "" leaves a gap. */
export async function createPdf(pages: string[][], { header, footer }: PdfOptions = {}) {
  const document = await PDFDocument.create();
  const regular = await document.embedFont(StandardFonts.Helvetica);
  const bold = await document.embedFont(StandardFonts.HelveticaBold);
  for (const [pageIndex, lines] of pages.entries()) {
    const page = document.addPage([612, 792]);
    if (header) page.drawText(header, { x: 72, y: 755, size: 9, font: regular });
    if (footer) page.drawText(footer(pageIndex + 1), { x: 72, y: 36, size: 9, font: regular });
    for (const [lineIndex, line] of lines.entries()) {
      page.drawText(line.replace(/^[#!] /, "").trim(), {
        x: line.startsWith(" ") ? 86 : 72,
        y: 700 - 16 * lineIndex,
        size: line.startsWith("# ") ? 16 : 11,
        font: /^[#!] /.test(line) ? bold : regular,
      });
    }
  }
  return Buffer.from(await document.save());
}

export function createDocx(paragraphs: string[]) {
  return Packer.toBuffer(
    new Document({ sections: [{ children: paragraphs.map((text) => new Paragraph(text)) }] }),
  );
}

export const MAT_STEPS = [
  "Put the mat down in a quiet room and drop a treat on it whenever your dog looks at it or steps toward it.",
  "Wait for a down, then feed five treats between the front paws, one at a time, and keep your voice low.",
  "Count to three between treats.",
];

/** Two exercises with a header and a footer. The second step is cut by the page break. */
export function createTwoPagePdf() {
  const pages = [
    [
      "# Settle on a mat",
      "",
      "A mat gives your dog a place to switch off.",
      "",
      "! Steps",
      "1. Put the mat down in a quiet room and drop a treat on it whenever your dog",
      "   looks at it or steps toward it.",
      "2. Wait for a down, then feed five treats between the front paws, one at a",
    ],
    [
      "   time, and keep your voice low.",
      "3. Count to three between treats.",
      "",
      "! Success criteria",
      "Lies down on the mat in 4 of 5 tries.",
      "",
      "# Hand touch",
      "",
      "1. Hold out your palm.",
      "2. Mark the nose touch and feed.",
    ],
  ];
  return createPdf(pages, { header: "Good Dog Studio", footer: (pageNumber) => `Page ${pageNumber} of 2` });
}
