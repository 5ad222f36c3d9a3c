import type { ExportCursor } from "@/domain/callables/accounts";
import type { ExportSection } from "./exportSections";

export type PageLimits = { maxTextLength: number; maxSectionCount: number };

type SerializedPage = { text: string; nextCursor: ExportCursor | null };

/** Serializes `sections` from `cursor` onward as `,"key": [records]` members, until a limit is reached. */
export async function serializeSections(
  sections: ExportSection[],
  cursor: ExportCursor,
  { maxTextLength, maxSectionCount }: PageLimits,
): Promise<SerializedPage> {
  const remainingSections = sections.filter(({ key }) => key >= cursor.sectionKey);
  // The caller can lose access to a dog between two pages, which leaves that section's array open.
  const isOpenSectionRemoved = cursor.afterId !== null && remainingSections[0]?.key !== cursor.sectionKey;
  let text = isOpenSectionRemoved ? "]" : "";

  for (const [index, { key, readRecords }] of remainingSections.entries()) {
    if (index === maxSectionCount) return { text, nextCursor: { sectionKey: key, afterId: null } };
    let afterId = key === cursor.sectionKey ? cursor.afterId : null;
    if (afterId === null) text += `,\n${JSON.stringify(key)}: [`;
    for await (const record of readRecords(afterId)) {
      text += `${afterId === null ? "" : ","}\n  ${JSON.stringify(record)}`;
      afterId = record.id;
      if (text.length >= maxTextLength) return { text, nextCursor: { sectionKey: key, afterId } };
    }
    text += "]";
  }
  return { text, nextCursor: null };
}
