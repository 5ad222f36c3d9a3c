import { shareAsync } from "expo-sharing";
import { writeJsonFile } from "./jsonFile";

const mockFile = { uri: "file:///cache/export.json", create: jest.fn(), write: jest.fn(), delete: jest.fn() };
jest.mock("expo-file-system", () => ({ File: jest.fn(() => mockFile), Paths: { cache: "file:///cache" } }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

async function* generateChunks(error?: Error) {
  yield "{";
  if (error) throw error;
  yield "}";
}

beforeEach(() => jest.clearAllMocks());

test("chunks are appended in order", async () => {
  await writeJsonFile("export.json", generateChunks());

  expect(mockFile.write.mock.calls).toEqual([
    ["{", { append: true }],
    ["}", { append: true }],
  ]);
});

test("the finished file opens in the share sheet", async () => {
  const shareFile = await writeJsonFile("export.json", generateChunks());

  await shareFile();

  expect(shareAsync).toHaveBeenCalledWith(mockFile.uri, { mimeType: "application/json", UTI: "public.json" });
});

test("a failed download leaves no partial file", async () => {
  await expect(writeJsonFile("export.json", generateChunks(new Error("offline")))).rejects.toThrow("offline");

  expect(mockFile.delete).toHaveBeenCalled();
});
