import {
  Document,
  FootnoteReferenceRun,
  Header,
  Packer,
  PageBreak,
  Paragraph,
  Table,
  TableCell,
  TableRow,
  TextRun,
} from "docx";
import { expect, test } from "vitest";
import { proposeFromFile } from "../../../../test/support/proposeFromFile";

async function proposeFromDocx(children) {
  const document = new Document({
    numbering: { config: [{ reference: "steps", levels: [{ level: 0, format: "decimal", text: "%1." }] }] },
    footnotes: { 1: { children: [new Paragraph("Cheese works well.")] } },
    sections: [
      { headers: { default: new Header({ children: [new Paragraph("Good Dog Studio")] }) }, children },
    ],
  });
  return proposeFromFile("handout.docx", await Packer.toBuffer(document));
}

function createHeading(text) {
  return new Paragraph({ text, heading: "Heading1" });
}

function createStep(text, ...otherRuns) {
  return new Paragraph({
    children: [new TextRun(text), ...otherRuns],
    numbering: { reference: "steps", level: 0 },
  });
}

function createTable(rows) {
  const createCell = (text) => new TableCell({ children: [new Paragraph(text)] });
  return new Table({ rows: rows.map((cells) => new TableRow({ children: cells.map(createCell) })) });
}

test("a numbered list continues across a page break, without the header", async () => {
  const pageBreak = new Paragraph({ children: [new PageBreak()] });
  const proposals = await proposeFromDocx([
    createHeading("Sit & <stay>"),
    createStep("Lure."),
    pageBreak,
    createStep("Feed."),
  ]);
  expect(proposals).toMatchObject([{ title: "Sit & <stay>", body: "", steps: ["Lure.", "Feed."] }]);
});

test("bold lines and typed numbers work like heading and list styles", async () => {
  const children = ["Sit", "Down"].flatMap((text) => [
    new Paragraph({ children: [new TextRun({ text, bold: true })] }),
    new Paragraph("1) Lure."),
    new Paragraph("2) Feed."),
  ]);
  expect(await proposeFromDocx(children)).toMatchObject([
    { title: "Sit", steps: ["Lure.", "Feed."] },
    { title: "Down", steps: ["Lure.", "Feed."] },
  ]);
});

test("a table of numbered rows becomes steps", async () => {
  const table = createTable([
    ["1", "Lure."],
    ["2", "Feed."],
    ["Success criteria", "Sits on cue."],
  ]);
  expect(await proposeFromDocx([createHeading("Sit"), table])).toMatchObject([
    { steps: ["Lure.", "Feed."], successCriteria: "Sits on cue." },
  ]);
});

test("a footnote is kept in the body and is not a step", async () => {
  const proposals = await proposeFromDocx([
    createHeading("Sit"),
    createStep("Lure.", new FootnoteReferenceRun(1)),
  ]);
  expect(proposals).toMatchObject([{ body: "Cheese works well.", steps: ["Lure."] }]);
});
