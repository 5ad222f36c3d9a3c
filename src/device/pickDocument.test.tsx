import { getDocumentAsync } from "expo-document-picker";
import { pickDocument } from "./pickDocument";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({ base64: async () => `base64 of ${uri}` })),
}));

test("reads the picked file from its cached copy", async () => {
  const asset = { name: "mat.pdf", size: 12, uri: "file:///cache/mat.pdf", lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const document = await pickDocument(["application/pdf"]);
  expect(document).toMatchObject({ name: "mat.pdf", byteCount: 12 });
  expect(await document?.readBase64()).toBe("base64 of file:///cache/mat.pdf");
});

test("resolves to null when the picker is canceled", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickDocument(["application/pdf"])).toBeNull();
});
