import type { Page } from "@playwright/test";
import { getButton } from "./fixtures";

export async function chooseHandout(page: Page, name: string, content: string | Buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    getButton(page, "Choose a file").click(),
  ]);
  await fileChooser.setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(content) });
}
