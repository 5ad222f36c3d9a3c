import fc from "fast-check";
import { expect, test } from "vitest";
import { serializeSections } from "./serializeSections";

function createSections(recordsByKey) {
  return Object.entries(recordsByKey).map(([key, records]) => ({
    key,
    readRecords: (afterId) => records.filter(({ id }) => afterId === null || id > afterId),
  }));
}

/** Reads every page, asking `getSections` for the sections before each, and parses the joined text. */
async function parseAllPages(getSections, limits) {
  const pages = [];
  let cursor = { sectionKey: "", afterId: null };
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
