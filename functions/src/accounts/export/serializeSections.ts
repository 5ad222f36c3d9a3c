import type { ExportCursor } from "@/domain/callables/accounts";
import type { ExportRecords, ExportSection } from "./exportSections";

export type PageLimits = { maxTextLength: number; maxSectionCount: number };

type SerializedPage = { text: string; nextCursor: ExportCursor | null };

type OpenSection = { key: string; startAfterId: string | null; records: ExportRecords };

/** Most sections are short or empty, so their round trips dominate a trainer's export. */
export const CONCURRENT_SECTION_COUNT = 12;

/** Yields `sections` in order, opening them in concurrent batches and only as far as the consumer reads. */
async function* openSections(sections: ExportSection[], cursor: ExportCursor): AsyncIterable<OpenSection> {
  for (let index = 0; index < sections.length; index += CONCURRENT_SECTION_COUNT) {
    const batch = sections.slice(index, index + CONCURRENT_SECTION_COUNT);
    yield* await Promise.all(
      batch.map(async ({ key, openRecords }) => {
        const startAfterId = key === cursor.sectionKey ? cursor.afterId : null;
        return { key, startAfterId, records: await openRecords(startAfterId) };
      }),
    );
  }
}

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

  const pageSections = remainingSections.slice(0, maxSectionCount);
  for await (const { key, startAfterId, records } of openSections(pageSections, cursor)) {
    let afterId = startAfterId;
    if (afterId === null) text += `,\n${JSON.stringify(key)}: [`;
    for await (const record of records) {
      text += `${afterId === null ? "" : ","}\n  ${JSON.stringify(record)}`;
      afterId = record.id;
      if (text.length >= maxTextLength) return { text, nextCursor: { sectionKey: key, afterId } };
    }
    text += "]";
  }
  const nextSection = remainingSections[maxSectionCount];
  return { text, nextCursor: nextSection ? { sectionKey: nextSection.key, afterId: null } : null };
}
