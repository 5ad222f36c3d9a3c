import { beforeAll, describe, expect, test } from "vitest";
import { collections } from "@/domain/collections";
import { seedClientFamily } from "../../dev/seed/dogs";
import { seedUser, type SeededUser } from "../../dev/seed/users";
import { setPlanTier } from "../../functions/src/accounts/setPlanTier";
import { commitWrites, deleteRecord } from "../../functions/src/core/database";
import { allHandlers } from "../../functions/src/createFunctions";
import { seedCallableScenario, type CallableScenario } from "../support/callableScenario";
import { CALLABLE_TABLE } from "../support/callableTable";
import { callAs } from "../support/server";

const OVERSIZED_TEXT = "x".repeat(100_001);

let scenario: CallableScenario;
let userWithoutAccount: SeededUser;

beforeAll(async () => {
  scenario = await seedCallableScenario(await seedClientFamily());
  userWithoutAccount = await seedUser();
  await commitWrites((writer) => deleteRecord(writer, collections.accounts, userWithoutAccount.id));
});

/** Lists the copies of `input` in which one value that satisfies `shouldReplace`, at any depth, is replaced. */
function listVariants(
  input: unknown,
  shouldReplace: (value: unknown) => boolean,
  replacement: unknown,
): unknown[] {
  if (typeof input !== "object" || input === null) return shouldReplace(input) ? [replacement] : [];
  return Object.entries(input).flatMap(([key, value]) =>
    listVariants(value, shouldReplace, replacement).map((variant) =>
      Object.assign(structuredClone(input), { [key]: variant }),
    ),
  );
}

test("the table has a row for every callable", () => {
  expect(CALLABLE_TABLE.map((row) => row.name).sort()).toEqual(
    allHandlers.map(({ callable }) => callable.name).sort(),
  );
});

// A row's refusals run before its valid call and with the same input, so each is refused for the stated reason.
describe.each(CALLABLE_TABLE)(
  "$name",
  ({ callable, caller, refusedActors, needs, expectedErrorCode, buildInput }) => {
    function getOutcome(user: SeededUser | null, input: unknown = buildInput(scenario)) {
      return callAs(user, callable, input).then(
        () => "success",
        (error) => error.code ?? error.message,
      );
    }

    async function expectInvalidInputs(inputs: unknown[]) {
      for (const input of inputs) {
        expect(await getOutcome(scenario.users[caller], input), JSON.stringify(input).slice(0, 300)).toBe(
          "invalidInput",
        );
      }
    }

    test("signed out", async () => {
      expect(await getOutcome(null)).toBe(needs === "nothing" ? "success" : "unauthenticated");
    });

    if (needs !== "nothing" && needs !== "signIn") {
      test("signed in without an account", async () => {
        expect(await getOutcome(userWithoutAccount)).toBe("unauthenticated");
      });
    }

    test.each(refusedActors)("as %s", async (actor) => {
      expect(await getOutcome(scenario.users[actor])).toBe("forbidden");
    });

    if (needs === "pro") {
      test("without Pro", async ({ onTestFinished }) => {
        const user = scenario.users[caller];
        onTestFinished(() => setPlanTier(user.id, "pro"));
        await setPlanTier(user.id, "free");
        expect(await getOutcome(user)).toBe("proRequired");
      });
    }

    test("with malformed input", async () => {
      await expectInvalidInputs([null, [], ...listVariants(buildInput(scenario), () => true, [["nested"]])]);
    });

    test("with oversized input", async () => {
      await expectInvalidInputs([
        OVERSIZED_TEXT,
        ...listVariants(buildInput(scenario), (value) => typeof value === "string", OVERSIZED_TEXT),
      ]);
    });

    test(`as ${caller} with valid input`, async () => {
      expect(await getOutcome(scenario.users[caller])).toBe(expectedErrorCode ?? "success");
    });
  },
);
