import { describe, expect, test } from "vitest";
import {
  addStarterLibraryCallable,
  finishImportCallable,
  parseImportCallable,
} from "@/domain/callables/methodology";
import { collections } from "@/domain/collections";
import { starterElements } from "@/domain/methodology/starterLibrary";
import { queryProposals } from "@/domain/queries/methodology";
import { createEmulatorServices } from "../../dev/functions/services";
import { seedElement } from "../../dev/seed/plans";
import { seedUser } from "../../dev/seed/users";
import { FAULT_MARKERS } from "../../dev/standIns/assistant/faults";
import { getRecord, listRecords } from "../../functions/src/core/database";
import { parseImport } from "../../functions/src/imports/parseImport";
import { createDocx, createTwoPagePdf, MAT_STEPS } from "../support/handoutFiles";
import { createImportInput, seedAssistantUser } from "../support/imports";
import { callAs, runHandlerAs } from "../support/server";

const HANDOUT = "Sit\n1. Lure.\n2. Feed.\n\nDown\n1. Lower.\n2. Mark.";

function importHandout(user, content: string | Buffer = HANDOUT, fileName?: string) {
  return callAs(user, parseImportCallable, createImportInput(content, fileName));
}

async function getCreditsUsed(user) {
  return (await getRecord(collections.accounts, user.id)).assistantCreditsUsed;
}

function listElements(user) {
  return listRecords({ collection: collections.elements(user.id) });
}

function listImports(user) {
  return listRecords({ collection: collections.imports(user.id) });
}

describe("parseImport", () => {
  test("reads a PDF into proposals", async () => {
    const user = await seedAssistantUser();
    const { importId } = await importHandout(user, await createTwoPagePdf(), "mat.PDF");
    expect(await listRecords(queryProposals(user.id, importId))).toMatchObject([
      { title: "Settle on a mat", steps: MAT_STEPS },
      { title: "Hand touch" },
    ]);
  });

  test("reads a DOCX into proposals", async () => {
    const user = await seedAssistantUser();
    const { importId } = await importHandout(user, await createDocx(HANDOUT.split("\n")), "basics.docx");
    expect(await listRecords(queryProposals(user.id, importId))).toMatchObject([
      { title: "Sit" },
      { title: "Down" },
    ]);
  });

  test("charges one credit for simultaneous and later repeats of a file", async () => {
    const user = await seedAssistantUser();
    await Promise.all([importHandout(user), importHandout(user)]);
    await importHandout(user);
    expect(await getCreditsUsed(user)).toBe(1);
  });

  test.each([
    ["an unreadable file", "", "invalidInput"],
    ["a failing assistant", FAULT_MARKERS.failing, "unavailable"],
    ["malformed assistant output", FAULT_MARKERS.malformed, "unavailable"],
  ])("charges and stores nothing for %s", async (_, content, code) => {
    const user = await seedAssistantUser();
    await expect(importHandout(user, content)).rejects.toMatchObject({ code });
    expect([await getCreditsUsed(user), await listImports(user)]).toEqual([0, []]);
  });

  test.each([
    ["free", 20, "proRequired"],
    ["pro", 300, "limitExceeded"],
  ] as const)(
    "keeps a %s account to %i credits under simultaneous calls",
    async (planTier, allowance, code) => {
      const user = await seedAssistantUser({ planTier, creditsUsed: allowance - 1 });
      const results = await Promise.allSettled(
        ["Sit.", "Down.", "Stay."].map((text) => importHandout(user, text)),
      );
      const errorCodes = results.flatMap((result) =>
        result.status === "rejected" ? [result.reason.code] : [],
      );
      expect(errorCodes).toEqual([code, code]);
      expect(await getCreditsUsed(user)).toBe(allowance);
    },
  );

  test("refuses to use the assistant without consent", async () => {
    await expect(importHandout(await seedUser())).rejects.toMatchObject({ code: "forbidden" });
  });

  test("splits by headings, without consent or a credit, when no assistant is handed in", async () => {
    const user = await seedUser();
    await runHandlerAs(user, parseImport, createImportInput(HANDOUT), { services: createEmulatorServices() });
    expect([await getCreditsUsed(user), await listImports(user)]).toMatchObject([0, [{ proposalCount: 2 }]]);
  });
});

describe("finishImport", () => {
  const accepted = [{ proposalId: "1", editedContent: null }];

  test("saves only the accepted proposals, once, when called twice", async () => {
    const user = await seedAssistantUser();
    const { importId } = await importHandout(user);
    await callAs(user, finishImportCallable, { importId, accepted });
    await callAs(user, finishImportCallable, { importId, accepted });
    expect(await listElements(user)).toMatchObject([{ title: "Down", sourceImportId: importId }]);
  });

  test("a second review does not duplicate a proposal that was saved", async () => {
    const user = await seedAssistantUser();
    for (const proposalIds of [["0"], ["0", "1"]]) {
      const { importId } = await importHandout(user);
      const accepted = proposalIds.map((proposalId) => ({ proposalId, editedContent: null }));
      await callAs(user, finishImportCallable, { importId, accepted });
    }
    expect((await listElements(user)).map(({ title }) => title)).toEqual(["Sit", "Down"]);
  });

  test("a finished file can be reviewed again at no credit", async () => {
    const user = await seedAssistantUser();
    const { importId } = await importHandout(user);
    await callAs(user, finishImportCallable, { importId, accepted: [] });
    await importHandout(user);
    expect([await getCreditsUsed(user), await listImports(user)]).toMatchObject([1, [{ state: "review" }]]);
  });
});

describe("addStarterLibrary", () => {
  test("adds each element once when called twice", async () => {
    const user = await seedUser();
    await Promise.all([1, 2].map(() => callAs(user, addStarterLibraryCallable, {})));
    expect(await listElements(user)).toHaveLength(starterElements.length);
  });

  test("keeps the user's edits to a starter element", async () => {
    const user = await seedUser();
    const editedElement = await seedElement(user.id, { ...starterElements[0], title: "My marker" });
    await callAs(user, addStarterLibraryCallable, {});
    expect(await getRecord(collections.elements(user.id), editedElement.id)).toEqual(editedElement);
  });
});
