import { exportDataCallable } from "@/domain/callables/accounts";
import type { SeededUser } from "../../dev/seed/users";
import { callAs } from "./server";

/** Resolves to the text of each page of the user's export, from `startCursor` to the end. */
export async function downloadExportPages(user: SeededUser, startCursor = null) {
  const pages: string[] = [];
  let cursor = startCursor;
  do {
    const page = await callAs(user, exportDataCallable, { cursor });
    pages.push(page.text);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}
