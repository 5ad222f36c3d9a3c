import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { printer } from "./printer";

const mockMoveFile = jest.fn();

jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: function (...segments: string[]) {
    const uri = segments.join("/");
    return { uri, move: (destination: { uri: string }) => mockMoveFile(uri, destination.uri) };
  },
}));

test("it prints on the paper size of the device's region", async () => {
  await printer.printDocument("<p>Plan</p>");
  expect(printAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: "<p>Plan</p>", width: 595, height: 842 }),
  );
});

test("closing the print dialog is not an error", async () => {
  const error = Object.assign(new Error("Printing did not complete"), { code: "ERR_PRINT_INCOMPLETE" });
  jest.mocked(printAsync).mockRejectedValueOnce(error);
  await expect(printer.printDocument("<p>Plan</p>")).resolves.toBeUndefined();
});

test("a failed print job rejects", async () => {
  const error = Object.assign(new Error("Printing job failed"), { code: "ERR_PRINTING_JOB_FAILED" });
  jest.mocked(printAsync).mockRejectedValueOnce(error);
  await expect(printer.printDocument("<p>Plan</p>")).rejects.toBe(error);
});

test("the shared PDF is named after the title, without path characters", async () => {
  jest
    .mocked(printToFileAsync)
    .mockResolvedValueOnce({ uri: "file:///cache/Print/1234.pdf", numberOfPages: 2 });

  await printer.sharePdf?.("<p>Plan</p>", "AC/DC's plan");

  const expectedUri = "file:///cache/ACDC's plan.pdf";
  expect(mockMoveFile).toHaveBeenCalledWith("file:///cache/Print/1234.pdf", expectedUri);
  expect(shareAsync).toHaveBeenCalledWith(
    expectedUri,
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
});
