import { Document, Packer } from "docx";
import { zipSync } from "fflate";
import { PDFDocument, PDFHexString } from "pdf-lib";
import { expect, test } from "vitest";
import { LIMITS } from "@/domain/limits";
import { createPdf, createTwoPagePdf } from "../../../../test/support/handoutFiles";
import { readHandout } from "./readHandout";

const ONE_PIXEL_PNG =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==";

async function createScannedPdf() {
  const document = await PDFDocument.create();
  document.addPage().drawImage(await document.embedPng(ONE_PIXEL_PNG));
  return document.save();
}

async function createLockedPdf() {
  const document = await PDFDocument.create();
  const hash = PDFHexString.of("ab".repeat(32));
  const { context } = document;
  context.trailerInfo.Encrypt = context.obj({ Filter: "Standard", V: 1, R: 2, O: hash, U: hash, P: -4 });
  context.trailerInfo.ID = context.obj([hash, hash]);
  return document.save({ useObjectStreams: false });
}

test.each([
  ["photo.jpg", /type isn't supported/, () => "Sit"],
  ["large.pdf", /15 MB/, () => Buffer.alloc(LIMITS.handoutBytes + 1)],
  ["zero-bytes.pdf", /is empty/, () => ""],
  ["blank.txt", /is empty/, () => " \r\n\t"],
  ["blank.pdf", /is empty/, () => createPdf([[]])],
  ["blank.docx", /is empty/, () => Packer.toBuffer(new Document({ sections: [{ children: [] }] }))],
  ["scan.pdf", /is a scan/, createScannedPdf],
  ["locked.pdf", /password/, createLockedPdf],
  ["locked.docx", /password/, () => Buffer.from("EncryptedPackage", "utf16le")],
  ["truncated.pdf", /damaged/, async () => (await createTwoPagePdf()).subarray(0, 600)],
  ["not-a-zip.docx", /damaged/, () => "Sit"],
  ["long.pdf", /200 pages/, () => createPdf(Array(201).fill(["Sit."]))],
  ["form-feeds.txt", /200 pages/, () => "Sit.\f".repeat(201)],
  ["long.txt", /200 pages/, () => "Sit. ".repeat(300_000)],
  [
    "inflated.docx",
    /100 MB/,
    () => zipSync({ "word/media/photo.bmp": new Uint8Array(LIMITS.handoutUnpackedBytes + 1) }, { level: 1 }),
  ],
  ["latin1.txt", /UTF-8/, () => Buffer.from("Café manners", "latin1")],
  ["utf16.txt", /UTF-8/, () => Buffer.from("Sit", "utf16le")],
])("%s is refused with a message that matches %s", async (fileName, expectedMessage, createContent) => {
  await expect(readHandout(fileName, Buffer.from(await createContent()))).rejects.toMatchObject({
    code: "invalidInput",
    userMessage: expect.stringMatching(expectedMessage),
  });
});
