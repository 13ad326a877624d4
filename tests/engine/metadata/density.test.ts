import { writeFileSync } from "node:fs";

import sharp from "sharp";

import { clean, compress } from "@/tests/support/engine";
import { ascii, exifBlock, rational, short } from "@/tests/support/exif";
import { buildHeif, exifItem, grid, picture, swatch } from "@/tests/support/heif";
import { exifSegment, partsOf, photo, scene, segment, withSegments } from "@/tests/support/jpeg";
import { placeFor } from "@/tools/node/files";

const jfif = (unit, across, down = across) =>
  segment(0xe0, "JFIF\0\x01\x02", [unit, across >> 8, across & 255, down >> 8, down & 255, 0, 0]);

const block = (across, down = across, unit = 2, ...more) =>
  exifBlock({
    main: [
      ascii(0x13b, "Ann"),
      rational(0x11a, 10 * across, 10),
      rational(0x11b, down, 1),
      short(0x128, unit),
      ...more,
    ],
    littleEndian: true,
  });
const exif = (...values) => exifSegment(block(...values));

/** Dots to the inch, as each of the two places gives them. Our Exif blocks are big-endian. */
function densitiesOf(file) {
  const found = {};
  const jfifAt = file.indexOf("JFIF\0");
  if (jfifAt > 0 && file[jfifAt + 7] === 1) found.jfif = [8, 10].map((at) => file.readUInt16BE(jfifAt + at));
  const tiff = file.subarray(file.indexOf("MM\0*"));
  if (!tiff.includes("011a0005", "hex")) return found;
  found.exif = ["011a0005", "011b0005"].map((entry) => {
    const at = tiff.readUInt32BE(tiff.indexOf(entry, "hex") + 8);
    return tiff.readUInt32BE(at) / tiff.readUInt32BE(at + 4);
  });
  return found;
}

test.each([
  ["in Exif", [exif(300)], { exif: [300, 300] }],
  ["by the centimetre", [exif(118, 59, 3)], { exif: [299.72, 149.86] }],
  ["twice", [jfif(1, 300), exif(300)], { jfif: [300, 300] }],
  ["in two ways that disagree", [jfif(1, 96), exif(300)], { jfif: [96, 96], exif: [300, 300] }],
  ["as a camera's default", [exif(72)], {}],
  ["with no unit", [exif(300, 300, 1)], {}],
])("Clean keeps the print size of a JPEG that gives it %s", async (_, segments, densities) => {
  const { output } = await clean(withSegments(await photo(), ...segments));
  expect(densitiesOf(output)).toEqual(densities);
  expect(await clean(output)).toMatchObject({ present: [], output });
});

describe("Compress halves the density with the pixels", () => {
  const long = () => scene(3200, 64).jpeg({ quality: 95 });

  test.each([
    ["from JFIF", [jfif(1, 300)], [150, 150]],
    ["from JFIF, by the centimetre", [jfif(2, 118)], [150, 150]],
    ["from Exif, which comes first", [jfif(1, 96), exif(600)], [300, 300]],
    ["from JFIF, where Exif has only its default", [jfif(1, 300), exif(72)], [150, 150]],
    ["and turns it with them", [exif(200, 100, 2, short(0x112, 6))], [50, 100]],
  ])("%s", async (_, segments, density) => {
    const { output } = await compress(withSegments(await long().toBuffer(), ...segments), {
      profile: "small",
    });
    expect(densitiesOf(output)).toEqual({ jfif: density });
    expect(partsOf(output).segments[0].marker).toBe(0xe0);
    expect((await sharp(output).metadata()).density).toBe(density[0]);
  });

  test.each([
    ["grey", () => long().toColourspace("b-w"), { jfif: [150, 150] }],
    ["CMYK", () => long().toColourspace("cmyk").withIccProfile("cmyk"), { exif: [150, 150] }],
  ])("in %s", async (_, make, densities) => {
    const { output } = await compress(withSegments(await make().toBuffer(), exif(300)), { profile: "small" });
    expect(densitiesOf(output)).toEqual(densities);
  });
});

test("Compress keeps the density of a JPEG that it only packs better", async () => {
  const { output, notes } = await compress(withSegments(await photo(400, 300, { quality: 50 }), exif(300)));
  expect([densitiesOf(output), notes]).toEqual([{ exif: [300, 300] }, []]);
});

describe("a HEIC keeps its print size", () => {
  const strip = (count, ...more) => {
    const tiles = Array.from({ length: count }, (_, i) => ({
      ...swatch(0, 90, { hidden: true }),
      id: i + 1,
    }));
    return buildHeif([
      grid(
        101,
        tiles.map(({ id }) => id),
        { side: 32 },
      ),
      ...tiles,
      ...more,
    ]);
  };

  test("in Clean", async () => {
    const { output } = await clean(buildHeif([picture(1), exifItem(2, 1, block(350))]));
    expect(densitiesOf(output)).toEqual({ exif: [350, 350] });
    expect(await clean(output)).toMatchObject({ present: [], output });
  });

  test("as a smaller JPEG", async () => {
    const { output } = await compress(strip(100, exifItem(102, 101, block(350))), { profile: "small" });
    expect(densitiesOf(output)).toEqual({ jfif: [175, 175] });
  });

  test.each([
    ["no Exif", []],
    ["a density of its own", [exifItem(102, 101, block(96))]],
  ])("from a HEIC encoder that writes %s", async (_, items) => {
    const convert = (sandbox) => async (_, path) =>
      writeFileSync(placeFor(sandbox, path), strip(4, ...items));
    const adapt = (host, sandbox) => ({ ...host, codec: { writesHeic: true, convert: convert(sandbox) } });
    const original = strip(4, exifItem(102, 101, Buffer.concat([block(350), Buffer.alloc(9000)])));
    const { output, notes } = await compress(original, { adapt });
    expect([densitiesOf(output), notes]).toEqual([{ exif: [350, 350] }, []]);
    expect(await clean(output)).toMatchObject({ present: [], output });
  });
});
