import { shareAsync } from "expo-sharing";
import { eraseExportFile, shareExportFile, writeExportFile } from "./exportFile";

const mockFile = {
  uri: "file:///cache/export.json",
  exists: true,
  create: jest.fn(),
  write: jest.fn(),
  delete: jest.fn(),
};
jest.mock("expo-file-system", () => ({ File: jest.fn(() => mockFile), Paths: { cache: "file:///cache" } }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

async function* generateChunks() {
  yield "{";
  yield "}";
}

beforeEach(() => jest.clearAllMocks());

test("chunks are appended in order to an emptied file", async () => {
  await writeExportFile(generateChunks());

  expect(mockFile.create).toHaveBeenCalledWith({ overwrite: true });
  expect(mockFile.write.mock.calls).toEqual([
    ["{", { append: true }],
    ["}", { append: true }],
  ]);
});

test("the file opens in the share sheet as JSON", async () => {
  await shareExportFile();

  expect(shareAsync).toHaveBeenCalledWith(mockFile.uri, { mimeType: "application/json", UTI: "public.json" });
});

test.each([
  [true, 1],
  [false, 0],
])("erasing with exists=%s deletes %i files", async (exists, expectedCount) => {
  mockFile.exists = exists;

  await eraseExportFile();

  expect(mockFile.delete).toHaveBeenCalledTimes(expectedCount);
});
