import { clean, compress, inSandbox, originalOf, requestFor } from "@/tests/support/engine";
import { ascii, exifBlock, POSITION, rational } from "@/tests/support/exif";
import { ALPHA, auxiliary, box, buildHeif, exifItem, picture } from "@/tests/support/heif";
import { exifSegment, photo, withSegments } from "@/tests/support/jpeg";
import { buildPdf } from "@/tests/support/pdf";
import { animatedPng, buildPng, chunk } from "@/tests/support/png";
import { runFiles } from "@/tools/node/runFiles";

const located = exifBlock({ gps: POSITION });
const sequence = (...tracks) =>
  buildHeif([picture(1)], { brands: "msf1mif1hevc", after: [box("moov", ...tracks)] });

describe("no compressed copy holds a location", () => {
  test.each([
    [
      "metadataOnly",
      async (exif) =>
        withSegments(await photo(2600, 64, { quality: 5, optimiseCoding: true }), exifSegment(exif)),
    ],
    ["animationKept", (exif) => animatedPng({ after: [chunk("eXIf", exif)] })],
    ["coloursKept", (exif) => buildPng({ before: [chunk("cICP", [9, 16, 0, 1]), chunk("eXIf", exif)] })],
    [
      "transparencyKept",
      (exif) => buildHeif([picture(1), auxiliary(2, 1, ALPHA, 100), exifItem(3, 1, exif)]),
    ],
  ])("a picture that is not coded again is cleaned: %s", async (note, make) => {
    for (const exif of [located, exifBlock({ main: [ascii(0x013b, "Artist")] })]) {
      const original = await make(exif);
      const { notes, output } = await compress(original);
      expect(notes).toEqual([note]);
      expect(output.length).toBeLessThan(original.length);
      expect(output.equals((await clean(original)).output)).toBe(true);
    }
  });

  test("a PDF that would not shrink loses its location all the same, and keeps its author", async () => {
    const tiny = (key) =>
      buildPdf(
        { 1: "<</Pages 2 0 R>>", 2: "<</Kids[3 0 R]>>", 3: "<</MediaBox[0 0 9 9]>>" },
        { trailer: `/Info<</Author(Ann)/${key}(A)>>` },
      );
    expect((await compress(tiny("Copy"))).notes).toContain("alreadyOptimal");
    const { present } = await clean((await compress(tiny("City"))).output);
    expect(present).toContain("author");
    expect(present).not.toContain("location");
  });

  test("a sequence cannot be cleaned, so it is skipped only if it holds one", async () => {
    const skipped = await compress(sequence(box("udta", box("\xa9xyz", "+10.5+020.5/"))));
    expect(skipped).toMatchObject({ status: "skipped", output: null });
    const dated = sequence(box("udta", "2026"));
    expect(await compress(dated)).toMatchObject({ notes: ["animationKept"], output: dated });
  });
});

describe("a position that is blank", () => {
  const zeros = [
    ascii(1, "\0"),
    rational(2, 0, 0, 0, 0, 0, 0),
    ascii(3, "\0"),
    rational(4, 0, 0, 0, 0, 0, 0),
  ];
  const noFix = [rational(2, 0, 1, 0, 1, 0, 1)];

  test.each([
    ["zeros on Android", zeros, true, { present: true, removed: true, note: "locationHidden" }],
    ["zeros elsewhere", zeros, false, { present: false, removed: false, note: null }],
    ["no fix on Android", noFix, true, { present: false, note: "locationMayBeHidden" }],
    ["no block on Android", undefined, true, { present: false, note: "locationMayBeHidden" }],
  ])("%s", async (_, gps, locationMayBeHidden, finding) => {
    const bytes = withSegments(await photo(), exifSegment(exifBlock({ gps })));
    const [row] = await inSandbox((host, sandbox) =>
      runFiles(host, [{ ...originalOf(sandbox, bytes), locationMayBeHidden }], requestFor("clean")),
    );
    expect(row.findings[0]).toMatchObject({ category: "location", ...finding });
  });
});
