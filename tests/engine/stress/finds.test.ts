import { clean, compress } from "@/tests/support/engine";
import { ALPHA, auxiliary, buildHeif, swatch } from "@/tests/support/heif";
import { buildPdf, bytesOf, pageObjects, pagePdf } from "@/tests/support/pdf";

function unendedAlphaType() {
  const file = buildHeif([swatch(1, 10), auxiliary(2, 1, ALPHA, 20)]);
  file[file.indexOf(ALPHA) + ALPHA.length] = 9;
  return file;
}

// Viewers still show each of these, and would show less of it once rewritten.
test.each([
  ["a PDF object that is only the word stream", () => pagePdf([{}], { objects: { 3: "stream" } })],
  ["a PDF array that a dictionary's bracket closes", () => pagePdf([{ entries: "/CropBox [0 0 9 9 >>" }])],
  [
    "a packed PDF object that ends only in the next one",
    () => pagePdf([{}], { xref: "stream", objects: { 3: "<< /Widths <<", 4: ">> >>" } }),
  ],
  ["a HEIF alpha plane whose type has no end", unendedAlphaType],
])("%s is refused as damaged", async (_, build) => {
  for (const process of [compress, clean])
    expect(await process(build())).toMatchObject({ reason: "damaged" });
});

test("a PDF whose page content has an entry of an unknown type is skipped, not emptied", async () => {
  const base = buildPdf(pageObjects()).toString("latin1");
  const dict = `/Type /XRef /W [1 1 0] /Index [101 1] /Size 103 /Root 1 0 R /Prev ${base.indexOf("xref")} /Length 2`;
  const pdf = bytesOf(
    `${base}102 0 obj <<${dict}>> stream\n99\nendstream endobj\nstartxref\n${base.length}\n%%EOF`,
  );
  for (const process of [compress, clean]) expect(await process(pdf)).toMatchObject({ reason: "brokenXref" });
});
