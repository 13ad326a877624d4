import { clean, compress } from "@/tests/support/engine";
import { ALPHA, auxiliary, buildHeif, swatch } from "@/tests/support/heif";
import { pagePdf } from "@/tests/support/pdf";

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
