import { readFileSync } from "node:fs";

import { flateStream, pagePdf, renderPage, searchableText } from "@/tests/support/pdf";

import { rewritten } from "./support";

const font = readFileSync(require.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"));

function pdfWithFont(bytes, catalog = "") {
  const objects = {
    3: "<< /Type /Font /Subtype /TrueType /BaseFont /Inter /Encoding /WinAnsiEncoding /FontDescriptor 4 0 R >>",
    4: "<< /Type /FontDescriptor /FontName /Inter /Flags 32 /FontFile2 5 0 R >>",
    5: flateStream(`/Length1 ${bytes.length}`, bytes),
  };
  return pagePdf([{}], { objects, catalog });
}

test("a TrueType font loses the tables that no viewer reads, and draws the same", async () => {
  const pdf = pdfWithFont(font);
  const output = await rewritten(pdf);
  expect(output.length).toBeLessThan(pdf.length * 0.8);
  expect(searchableText(output)).not.toContain("GPOS");
  const { data } = await renderPage(pdf, 0, 2);
  expect((await renderPage(output, 0, 2)).data.equals(data)).toBe(true);
  expect((await renderPage(pdfWithFont("no font"), 0, 2)).data.equals(data)).toBe(false);
});

test.each([
  ["in a form", pdfWithFont(font, "/AcroForm << /Fields [] >>")],
  ["that is shorter than its directory says", pdfWithFont(font.subarray(0, 50_000))],
])("a font %s is left as it is", async (_, pdf) => {
  expect(searchableText(await rewritten(pdf))).toContain("GPOS");
});
