import { unzipSync, zipSync } from "fflate";
import mammoth from "mammoth";
import { parse } from "node-html-parser";
import { AppError } from "@/domain/errors";
import { LIMITS } from "@/domain/limits";
import { createRefusal } from "../refusals";
import { joinLines } from "../structure/joinLines";
import type { Paragraph } from "../structure/line";
import { convertHtmlToLines } from "./docxLines";
import { assertWithinPageLimit } from "./textLength";

/** Word stores a password-protected document in a stream of this name, outside any ZIP archive. */
const ENCRYPTED_STREAM_NAME = Buffer.from("EncryptedPackage", "utf16le");
/** Several times the markup of a heavily formatted page. mammoth needs about 30 times the markup in memory. */
const MAX_XML_BYTES_PER_PAGE = 100_000;

const STYLE_MAP = [
  "p[style-name='Title'] => h1:fresh",
  "p[style-name='List Number'] => ol > li:fresh",
  "p[style-name='List Bullet'] => ul > li:fresh",
  "u => strong",
];

/** Repacks the XML parts without compression, so that mammoth cannot inflate more than the checked sizes. */
function repackXmlParts(bytes: Buffer): Buffer {
  let unpackedByteCount = 0;
  const xmlParts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpackedByteCount += originalSize;
      if (unpackedByteCount > LIMITS.handoutUnpackedBytes) throw createRefusal("tooLargeUnpacked");
      const isXml = /\.(?:xml|rels)$/.test(name);
      if (isXml && originalSize > LIMITS.handoutPageCount * MAX_XML_BYTES_PER_PAGE)
        throw createRefusal("tooManyPages");
      return isXml;
    },
  });
  return Buffer.from(zipSync(xmlParts, { level: 0 }));
}

async function convertToHtml(bytes: Buffer): Promise<string> {
  try {
    const { value: html } = await mammoth.convertToHtml(
      { buffer: repackXmlParts(bytes) },
      {
        styleMap: STYLE_MAP,
        includeEmbeddedStyleMap: false,
        convertImage: mammoth.images.imgElement(async () => ({ src: "" })),
      },
    );
    return html;
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw createRefusal(bytes.includes(ENCRYPTED_STREAM_NAME) ? "locked" : "damaged");
  }
}

export async function readDocx(bytes: Buffer): Promise<Paragraph[]> {
  const root = parse(await convertToHtml(bytes));
  const lines = convertHtmlToLines(root);
  if (lines.length === 0 && root.querySelector("img")) throw createRefusal("scanned");
  assertWithinPageLimit(lines.map(({ text }) => text));
  return joinLines(lines);
}
