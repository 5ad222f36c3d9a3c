import type { Printer } from "./printerTypes";

const FRAME_ID = "print-frame";

/** On the web expo-print ignores `html` and prints the app's page, so the document gets a frame of its own. */
async function printDocument(html: string): Promise<void> {
  // The frame stays until the next print, because mobile browsers return from print() before reading it.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement("iframe");
  frame.id = FRAME_ID;
  // Some browsers print a blank page for a frame with `display: none`.
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export const printer: Printer = { printDocument, sharePdf: null };
