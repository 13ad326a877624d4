import * as fc from "fast-check";
import sharp from "sharp";

import { memorySource } from "@/engine/bytes/sources";
import { blankInPlace, isBlankable } from "@/engine/metadata/inPlace";
import { unlessRefused } from "@/engine/outcomes";
import { inJob } from "@/tests/support/engine";
import { ascii, exifBlock, iptcBlock, POSITION, raw, richExif, short, xmpPacket } from "@/tests/support/exif";
import { exifSegment, joined, photo, scene, segment, withSegments, xmpSegment } from "@/tests/support/jpeg";
import { buildPng, chunk } from "@/tests/support/png";

async function blankedIn(job, bytes) {
  const { found, result, isPartial } = await blankInPlace(memorySource(bytes), job);
  // In pieces, so that some end inside a patch.
  const pieces = [];
  for (let at = 0; at < result.size; at += 97) pieces.push(await result.read(at, 97));
  return { categories: [...found.categories].sort(), output: Buffer.concat(pieces), isPartial };
}
const blanked = (bytes) => inJob((job) => blankedIn(job, bytes));
const pixelsOf = (bytes) => sharp(bytes, { failOn: "none", pages: -1 }).raw().toBuffer();

const SAMPLES = Buffer.from(Array.from({ length: 64 }, (_, at) => 3 * at + 1));
const SECRET_XMP = xmpPacket({ "photoshop:City": "SECRET" });
/** The latitude's degrees, minutes and seconds, in either byte order. */
const LATITUDE = /0\0{3}(\0{3})?\x01(\0{3}){1,2}3/;

function tiff({ main = [], data = SAMPLES, photometric = 1, ...parts } = {}) {
  const layout = [short(0x100, 8), short(0x101, 8), short(0x102, 8), short(0x106, photometric)];
  const strip = [{ tag: 0x111, pointee: data }, short(0x117, data.length)];
  return exifBlock({ main: [...layout, ...strip, ...main], ...parts });
}

const privateTiff = (littleEndian) =>
  tiff({
    main: [ascii(0x10e, "SECRET"), ascii(0x13b, "SECRET"), raw(0x83bb, iptcBlock({ 90: "SECRET" }))],
    exif: [ascii(0x9003, "SECRET"), raw(0x927c, "SECRET")],
    gps: POSITION,
    littleEndian,
  });

const webp = () =>
  scene()
    .withExif({ IFD0: { Artist: "SECRET" } })
    .withXmp(`${SECRET_XMP}`)
    .webp()
    .toBuffer();

const privateJpeg = async () =>
  withSegments(
    await photo(),
    exifSegment(richExif({ orientation: 6 })),
    xmpSegment(SECRET_XMP),
    segment(0xfe, "SECRET"),
  );

const privatePng = () =>
  buildPng({
    before: [
      chunk("eXIf", exifBlock({ main: [short(0x112, 6)], gps: POSITION })),
      chunk("tEXt", Buffer.from("Author\0SECRET")),
    ],
  });

test.each([
  ["a TIFF", () => privateTiff(false), "author dates device location xmp"],
  ["a little-endian TIFF", () => privateTiff(true), "author dates device location xmp"],
  ["a GeoTIFF", () => tiff({ main: [ascii(0x87b1, "SECRET")] }), "location"],
  ["a BigTIFF", () => scene().withXmp(`${SECRET_XMP}`).tiff({ bigtiff: true }).toBuffer(), "location xmp"],
  ["a WebP", webp, "author location xmp"],
  [
    "a JPEG that is cut off",
    async () => (await privateJpeg()).subarray(0, -900),
    "author dates device location software thumbnail xmp",
  ],
  ["a PNG that is cut off", () => privatePng().subarray(0, -12), "author location"],
])("%s loses what is private and no pixel, once", async (_, make, categories) => {
  const original = await make();
  expect(isBlankable(original)).toBe(true);
  const { output, ...found } = await blanked(original);
  expect(found).toEqual({ categories: categories.split(" "), isPartial: false });
  expect(output.length).toBe(original.length);
  expect(output.includes("SECRET")).toBe(false);
  expect(output.toString("latin1")).not.toMatch(LATITUDE);
  expect(await pixelsOf(output)).toEqual(await pixelsOf(original));
  expect((await sharp(output).metadata()).autoOrient).toEqual((await sharp(original).metadata()).autoOrient);
  expect(await blanked(output)).toEqual({ categories: [], output, isPartial: false });
});

test("a file with nothing private keeps its bytes", async () => {
  for (const output of [tiff(), await scene().tiff().toBuffer(), await scene().webp().toBuffer()]) {
    expect(await blanked(output)).toEqual({ categories: [], output, isPartial: false });
  }
});

test("a JPEG that ends inside its Exif block loses its position", async () => {
  const jpeg = withSegments(await photo(), exifSegment(joined(exifBlock({ gps: POSITION }), "more")));
  const original = jpeg.subarray(0, jpeg.indexOf("more"));
  expect(original.toString("latin1")).toMatch(LATITUDE);
  const { categories, output } = await blanked(original);
  expect(categories).toEqual(["location"]);
  expect(output.toString("latin1")).not.toMatch(LATITUDE);
});

test("a raw file keeps what it is developed by, and its preview loses its position too", async () => {
  const preview = withSegments(await photo(), exifSegment(richExif()));
  const { categories, output, isPartial } = await blanked(
    tiff({
      photometric: 32803,
      main: [ascii(0x110, "Model 7"), { tag: 0x201, pointee: preview }, short(0x202, preview.length)],
      exif: [raw(0x927c, "White balance")],
      gps: POSITION,
    }),
  );
  expect([categories, isPartial]).toEqual([expect.arrayContaining(["location"]), true]);
  for (const kept of ["Model 7", "White balance", SAMPLES]) expect(output.includes(kept)).toBe(true);
  expect(output.toString("latin1")).not.toMatch(LATITUDE);
  expect(await pixelsOf(output.subarray(output.indexOf("ffd8ff", "hex")))).toEqual(await pixelsOf(preview));
});

test.each([
  ["a tag that we do not know", () => tiff({ main: [raw(0x935c, "Layers")] })],
  ["bytes that nothing points to", () => joined(tiff(), "An old directory")],
  ["a WebP's trailer", async () => joined(await scene().webp().toBuffer(), "\x01 and more")],
])("%s stays, and the result is only partial", async (_, make) => {
  const output = await make();
  expect(await blanked(output)).toEqual({ categories: [], output, isPartial: true });
});

test("a false length does not reach the picture", async () => {
  const original = tiff({ main: [ascii(0x10e, "SECRET")] });
  original.writeUInt32BE(60, original.indexOf("010e0002", "hex") + 4);
  const { output, isPartial } = await blanked(original);
  expect([output.includes("SECRET"), isPartial]).toEqual([false, true]);
  expect(await pixelsOf(output)).toEqual(await pixelsOf(tiff()));
});

test("a damaged file is refused, or has nothing left to find", async () => {
  const files = fc.constantFrom(privateTiff(true), await webp(), await privateJpeg(), privatePng());
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });
  await inJob(async (job) => {
    const property = fc.asyncProperty(files, edits, async (file, changes) => {
      const bytes = Buffer.from(file);
      for (const [at, value] of changes) bytes[at % Math.min(bytes.length, 600)] = value;
      const first = await unlessRefused(blankedIn(job, bytes));
      const second = first && (await unlessRefused(blankedIn(job, first.output)));
      expect(second?.categories ?? []).toEqual([]);
    });
    await fc.assert(property, { seed: 3, numRuns: 3000 });
  });
});
