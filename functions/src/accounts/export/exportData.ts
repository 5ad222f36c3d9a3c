import { exportDataCallable, type ExportCursor } from "@/domain/callables/accounts";
import { collections } from "@/domain/collections";
import { queryOwnedHouseholds } from "@/domain/queries/accounts";
import { findRecord, listRecords } from "../../core/database";
import { requireAccount, type Caller } from "../../core/guards";
import { defineHandler } from "../../core/handler";
import { listExportSections } from "./exportSections";
import { serializeSections, type PageLimits } from "./serializeSections";

/** Keeps a call to about a second, so that the progress bar advances and a phone parses little at a time. */
const PAGE_LIMITS: PageLimits = { maxTextLength: 1_000_000, maxSectionCount: 120 };

const START_CURSOR: ExportCursor = { sectionKey: "", afterId: null };

/** Opens the JSON object with the members that need no paging. */
async function serializeHeader({ userId, profile, account }: Caller, nowMs: number): Promise<string> {
  const households = await listRecords(queryOwnedHouseholds(userId));
  const availability = await Promise.all(
    households.map(({ id }) => findRecord(collections.availability, id)),
  );
  const header = {
    exportedAt: new Date(nowMs).toISOString(),
    profile,
    account,
    availability: availability.filter((record) => record !== null),
  };
  const members = Object.entries(header).map(([key, value]) => `"${key}": ${JSON.stringify(value)}`);
  return `{\n${members.join(",\n")}`;
}

/** Access is worked out again for each page, so a cursor can only select among the caller's own sections. */
export const exportData = defineHandler(exportDataCallable, requireAccount, async ({ cursor }, caller) => {
  const sections = await listExportSections(caller.userId);
  const header = cursor ? "" : await serializeHeader(caller, caller.nowMs);
  const { text, nextCursor } = await serializeSections(sections, cursor ?? START_CURSOR, PAGE_LIMITS);
  if (!nextCursor) return { text: `${header}${text}\n}\n`, nextCursor, completedFraction: 1 };
  const completedCount = sections.findIndex(({ key }) => key === nextCursor.sectionKey);
  return { text: `${header}${text}`, nextCursor, completedFraction: completedCount / sections.length };
});
