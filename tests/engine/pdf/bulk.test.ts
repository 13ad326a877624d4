import { compress } from "../../support/engine";
import { flateStream, pagePdf, stream } from "../../support/pdf";
import { draw, imagePdf, jpegObject, photo, randomFrom } from "../../support/pdfImages";

const random = randomFrom(1);
const noise = (length) => Buffer.from(Array.from({ length }, () => 256 * random()));
const drawing = flateStream(
  "",
  Array.from({ length: 9000 }, () => `${(99 * random()).toFixed(2)} ${(99 * random()).toFixed(2)} l`).join(
    " ",
  ),
);
const jpeg2000 = stream("/Subtype /Image /Width 500 /Height 500 /Filter /JPXDecode", noise(40_000));
const about = (bytes) => expect.closeTo(bytes, -4);

test.each([
  ["drawings", () => pagePdf([{ content: drawing }])],
  ["pictures", () => imagePdf(jpeg2000)],
  [
    "attachments",
    () => {
      const entries =
        "/Annots [<< /Subtype /FileAttachment /Rect [0 0 9 9] /FS << /F (a.bin) /EF << /F 4 0 R >> >> >>]";
      return pagePdf([{ content: "", entries }], {
        objects: { 4: stream("/Type /EmbeddedFile", noise(40_000)) },
      });
    },
  ],
])("a file that stays large names its %s, with their size", async (cause, build) => {
  const { bulk, outBytes } = await compress(build());
  expect(bulk).toEqual({ cause, bytes: about(outBytes) });
});

test("a file that shrinks well needs no reason, unless it misses its target", async () => {
  const input = imagePdf(await jpegObject(photo(800, 800, 3, { grain: 120 })));
  expect((await compress(input)).bulk).toBeNull();
  expect((await compress(input, { targetBytes: 100 })).bulk).toMatchObject({ cause: "pictures" });
});

test.each([
  ["balanced", 150, "picturesForSmall", { profile: "small" }],
  ["small", 100, "picturesForTarget", { targetBytes: 1 }],
])("on %s, a page of %i dpi is said to be %s, and is", async (profile, dpi, cause, lower) => {
  const image = await jpegObject(photo(8 * dpi, 8 * dpi, 3, { grain: 80 }), undefined, {
    quality: 50,
    progressive: true,
  });
  const input = imagePdf(image, {}, { size: [576, 576], content: draw("Im", 576) });
  const row = await compress(input, { profile });
  expect(row.bulk).toEqual({ cause, bytes: about(row.outBytes) });
  expect(row.notes).not.toContain("pdfImagesSmall");
  expect((await compress(input, lower)).outBytes).toBeLessThan(0.8 * row.outBytes);
});

test("a dpi is stated for all pictures only where none stays finer", async () => {
  const shrinking = await jpegObject(photo(800, 800, 3, { grain: 120 }));
  const page = {
    content: `${draw("Im", 144)} ${draw("Kept", 72)}`,
    resources: "/XObject << /Im 4 0 R /Kept 5 0 R >>",
  };
  expect((await compress(imagePdf(shrinking))).step).toMatchObject({ dpi: 150, holdsFor: "all" });
  expect((await compress(imagePdf(shrinking, { 5: jpeg2000 }, page))).step).toMatchObject({
    dpi: 150,
    holdsFor: "some",
  });
  expect((await compress(imagePdf(jpeg2000))).step).toMatchObject({ holdsFor: "none" });
});
