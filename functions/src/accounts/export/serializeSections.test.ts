import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { CONCURRENT_SECTION_COUNT, serializeSections } from "./serializeSections";

const START_CURSOR = { sectionKey: "", afterId: null };

function createRecordsByKey(sectionCount) {
  const keys = Array.from({ length: sectionCount }, (_, index) => `section${String(index).padStart(3, "0")}`);
  return Object.fromEntries(keys.map((key) => [key, [{ id: `${key}Record` }]]));
}

function createSections(recordsByKey) {
  return Object.entries(recordsByKey).map(([key, records]) => ({
    key,
    openRecords: vi.fn(async (afterId) => records.filter(({ id }) => afterId === null || id > afterId)),
  }));
}

/** Reads every page, asking `getSections` for the sections before each, and parses the joined text. */
async function parseAllPages(getSections, limits) {
  const pages = [];
  let cursor = START_CURSOR;
  while (cursor) {
    const page = await serializeSections(getSections(pages.length), cursor, limits);
    pages.push(page.text);
    cursor = page.nextCursor;
  }
  return JSON.parse(`{"header": 1${pages.join("")}}`);
}

test("the pages join to the same JSON under any limits", async () => {
  const records = fc
    .array(fc.string({ unit: "binary" }), { maxLength: 9 })
    .map((notes) => notes.map((note, index) => ({ id: `id${index}`, note })));
  const limits = fc.record({
    maxTextLength: fc.integer({ min: 1, max: 300 }),
    maxSectionCount: fc.integer({ min: 1, max: 4 }),
  });
  await fc.assert(
    fc.asyncProperty(records, records, records, limits, async (a, b, c, pageLimits) => {
      expect(await parseAllPages(() => createSections({ a, b, c }), pageLimits)).toEqual({
        header: 1,
        a,
        b,
        c,
      });
    }),
    { seed: 6 },
  );
});

test("the JSON stays valid when a half-exported section disappears", async () => {
  const logs = [{ id: "log1" }, { id: "log2" }];
  const notices = [{ id: "notice1" }];

  const result = await parseAllPages(
    (pageIndex) => createSections(pageIndex === 0 ? { logs, notices } : { notices }),
    { maxTextLength: 1, maxSectionCount: 10 },
  );

  expect(result).toEqual({ header: 1, logs: [{ id: "log1" }], notices });
});

test("sections keep their order across batches", async () => {
  const recordsByKey = createRecordsByKey(2 * CONCURRENT_SECTION_COUNT + 1);

  const result = await parseAllPages(() => createSections(recordsByKey), {
    maxTextLength: 10_000,
    maxSectionCount: 100,
  });

  expect(Object.entries(result)).toEqual(Object.entries({ header: 1, ...recordsByKey }));
});

test("a full page opens no section beyond its current batch", async () => {
  const sections = createSections(createRecordsByKey(3 * CONCURRENT_SECTION_COUNT));

  await serializeSections(sections, START_CURSOR, { maxTextLength: 1, maxSectionCount: 100 });

  const openedSections = sections.filter(({ openRecords }) => openRecords.mock.calls.length > 0);
  expect(openedSections).toHaveLength(CONCURRENT_SECTION_COUNT);
});
