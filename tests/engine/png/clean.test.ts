import { inflateSync } from "node:zlib";

import * as fc from "fast-check";
import sharp from "sharp";

import { clean } from "@/tests/support/engine";
import {
  ascii,
  exifBlock,
  iptcBlock,
  POSITION,
  richExif,
  withExifPrefix,
  xmpPacket,
} from "@/tests/support/exif";
import {
  animatedPng,
  buildPng,
  chunk,
  dataIn,
  iccProfile,
  packedText,
  profileChunk,
  rawProfile,
  rgbaOf,
  text,
  typesOf,
  uint32,
  xmpChunk,
} from "@/tests/support/png";

const PLAIN = buildPng();
const EXIF = exifBlock({ main: [ascii(0x010f, "Maker")], gps: POSITION });
const PLACED = xmpPacket({ "exif:GPSLatitude": "48,51N" });

test.each([
  ["eXIf", chunk("eXIf", EXIF), ["location", "device"]],
  ["a raw Exif profile", rawProfile("exif", withExifPrefix(EXIF)), ["location", "device", "xmp"]],
  ["a raw IPTC profile", rawProfile("iptc", iptcBlock({ 80: "Ann" })), ["author", "xmp"]],
  ["a raw XMP profile", rawProfile("xmp", Buffer.from(PLACED)), ["location", "xmp"]],
  ["XMP", xmpChunk(PLACED), ["location", "xmp"]],
  ["compressed XMP", xmpChunk(PLACED, true), ["location", "xmp"]],
  ["an author", packedText("Author", "Ann"), ["author"]],
  ["a creation time", text("Creation Time", "2024"), ["dates"]],
  ["ImageMagick's date", text("date:modify", "2024"), ["dates"]],
  ["ImageMagick's position", text("exif:GPSLatitude", "48/1"), ["location"]],
  ["ImageMagick's camera", text("exif:Model", "X100"), ["device"]],
  ["software", text("Software", "Editor"), ["software"]],
  ["a comment", text("Comment", "Hello"), ["xmp"]],
  ["tIME", chunk("tIME", [7, 232, 1, 2, 3, 4, 5]), ["dates"]],
  ["a private chunk", chunk("caBX", "credentials"), ["xmp"]],
])("%s is reported and removed, before or after the picture", async (_, extra, categories) => {
  for (const place of ["before", "after"]) {
    const { present, output } = await clean(buildPng({ [place]: [extra] }));
    expect(present).toEqual(categories);
    expect(output).toEqual(PLAIN);
  }
});

test("a file with nothing to remove gives an identical copy", async () => {
  expect(await clean(PLAIN)).toMatchObject({
    status: "done",
    present: [],
    notes: ["alreadyClean"],
    output: PLAIN,
  });
});

test("the coded picture, transparency and colour chunks are copied as they are", async () => {
  const before = [
    chunk("gAMA", uint32(55_000)),
    chunk("cHRM", uint32(31270, 32900, 64000, 33000, 30000, 60000, 15000, 6000)),
    chunk("cICP", [12, 13, 0, 1]),
    profileChunk("ICC Profile", await iccProfile("p3")),
    chunk("sBIT", [8, 8, 8]),
    chunk("tRNS", [0, 1, 0, 2, 0, 3]),
    chunk("pHYs", uint32(5669, 5669), [1]),
  ];
  const shape = { interlaced: true, idatBytes: 100 };
  const { output, notes } = await clean(buildPng({ ...shape, before: [text("Author", "Ann"), ...before] }));
  expect(output).toEqual(buildPng({ ...shape, before }));
  expect(notes).toEqual(["profileStays"]);
});

test("a profile keeps its bytes and loses its name", async () => {
  const profile = await iccProfile("p3");
  const { output, present } = await clean(buildPng({ before: [profileChunk("Ann's monitor", profile)] }));
  expect(present).toEqual(["xmp"]);
  expect(output.includes("Ann")).toBe(false);
  expect((await sharp(output).metadata()).icc).toEqual(profile);
});

test("an animation keeps its frames", async () => {
  const { output } = await clean(
    animatedPng({ before: [text("Author", "Ann")], after: [text("Title", "Hi")] }),
  );
  expect(output).toEqual(animatedPng());
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])("orientation %i shows the same after cleaning", async (orientation) => {
  const file = buildPng({ before: [chunk("eXIf", richExif({ orientation }))] });
  const { output, widthPx } = await clean(file);
  expect(await rgbaOf(output)).toEqual(await rgbaOf(file));
  expect(widthPx).toBe(orientation > 4 ? 32 : 48);
  expect(dataIn(output, "IDAT")).toEqual(dataIn(file, "IDAT"));
  expect(typesOf(output).includes("eXIf")).toBe(orientation !== 1);
});

const HIDING_PLACES = [
  (marker) => text("Comment", marker),
  (marker) => text(marker, ""),
  (marker) => packedText("Title", marker),
  (marker) => xmpChunk(xmpPacket({ "dc:creator": [marker] }), true),
  (marker) => rawProfile("exif", richExif({ secret: marker })),
  (marker) => chunk("eXIf", richExif({ secret: marker, orientation: 6 })),
  (marker) => profileChunk(marker, Buffer.alloc(128)),
  ...["prVt", "sPLT", "hIST", "tIME", "PLTE", "IHDR", "tRNS", "gAMA", "sRGB", "pHYs", "acTL", "fdAT"].map(
    (type) => (marker) => chunk(type, marker),
  ),
];

test("a marker planted anywhere is reported and gone, and cleaning again changes nothing", () => {
  const places = fc.array(fc.constantFrom(...HIDING_PLACES), { maxLength: 4 });
  return fc.assert(
    fc.asyncProperty(
      fc.uuid(),
      places,
      places,
      fc.boolean(),
      fc.boolean(),
      async (marker, before, after, inEnd, inTrailer) => {
        const file = buildPng({
          width: 4,
          height: 4,
          before: before.map((plant) => plant(marker)),
          after: after.map((plant) => plant(marker)),
          end: chunk("IEND", inEnd ? marker : ""),
          trailer: inTrailer ? marker : "",
        });
        const { output, present } = await clean(file);
        expect(present.length > 0).toBe(before.length + after.length > 0 || inEnd || inTrailer);
        expect(typesOf(output).filter((type) => !/IHDR|IDAT|IEND|eXIf|iCCP/.test(type))).toEqual([]);
        expect(Buffer.concat([output, inflateSync(dataIn(output, "IDAT"))]).includes(marker)).toBe(false);
        expect(await clean(output)).toMatchObject({ output, present: [] });
      },
    ),
    { seed: 4, numRuns: 80 },
  );
});
