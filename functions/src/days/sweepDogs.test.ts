import { expect, test, vi } from "vitest";
import { buildQuery } from "../core/database";
import { generateDogTasks } from "./generateDogTasks";
import { sweepDogs } from "./sweepDogs";

vi.mock("firebase-functions/logger", () => ({ logger: { error: vi.fn() } }));
vi.mock("../core/database", () => ({ buildQuery: vi.fn() }));
vi.mock("./generateDogTasks", () => ({ generateDogTasks: vi.fn() }));

function mockDueDogs(dogIds: string[]) {
  const firstPage = {
    get: async () => ({ empty: false, docs: dogIds.map((id) => ({ id })) }),
    startAfter: () => ({ get: async () => ({ empty: true }) }),
  };
  vi.mocked(buildQuery).mockReturnValue({ select: () => ({ limit: () => firstPage }) });
}

test("a dog whose tasks cannot be generated does not block the other dogs of its batch", async () => {
  mockDueDogs(["biscuit", "failing", "juno"]);
  const generatedDogIds = [];
  vi.mocked(generateDogTasks).mockImplementation(async (dogIds) => {
    if (dogIds.includes("failing")) throw new Error("Invalid yearHistories document");
    generatedDogIds.push(...dogIds);
  });

  await sweepDogs(0);

  expect(generatedDogIds).toEqual(["biscuit", "juno"]);
});
