import { writeFileSync } from "node:fs";

import sharp from "sharp";

import { clean, compress } from "@/tests/support/engine";
import { richExif } from "@/tests/support/exif";
import * as heif from "@/tests/support/heif";
import { placeFor } from "@/tools/node/files";

const { auxiliary, buildHeif, CORNERS, exifItem, grid, nclx, picture, swatch } = heif;

/** The colour in the middle of each quarter, in sRGB. */
async function expectQuarters(jpeg, colours) {
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  const found = [0, 1, 2, 3].flatMap((quarter) => {
    const [x, y] = [info.width * (quarter & 1 ? 0.75 : 0.25), info.height * (quarter & 2 ? 0.75 : 0.25)];
    const at = 3 * (Math.floor(y) * info.width + Math.floor(x));
    return [...data.subarray(at, at + 3)];
  });
  expect(Math.max(...colours.flat().map((value, i) => Math.abs(value - found[i])))).toBeLessThan(6);
}

test("with no HEIC encoder the result is a JPEG, noted, with no metadata and no trace of the gain map", async () => {
  const { output, outUri, notes } = await compress(heif.phonePhoto(), { name: "photo.heic" });
  expect([notes, outUri.split("/").pop()]).toEqual([["heicToJpeg"], "photo-compressed.jpg"]);
  const { format, width, height, exif, xmp } = await sharp(output).metadata();
  expect([format, width, height, exif, xmp]).toEqual(["jpeg", 64, 128, undefined, undefined]);
  expect(output.toString("latin1")).not.toMatch(/SECRET|gainmap|MPF/i);
});

test.each([
  ["turned", [heif.irot(3)], [2, 0, 3, 1]],
  ["mirrored", [heif.imir(1)], [1, 0, 3, 2]],
])("a %s picture comes out upright, whatever its Exif says", async (_, properties, order) => {
  const { output } = await compress(
    buildHeif([picture(1, { properties }), exifItem(2, 1, richExif({ orientation: 3 }))]),
  );
  await expectQuarters(
    output,
    order.map((corner) => CORNERS[corner]),
  );
});

test("a 10-bit picture keeps its colours", async () => {
  await expectQuarters(
    (await compress(buildHeif([picture(1, { depth: 10 })], { brands: "heixmif1" }))).output,
    CORNERS,
  );
});

test.each(["a profile on the tiles", "a code"])("Display P3 given by %s keeps its colours", async (way) => {
  const inP3 = await sharp(Buffer.from(CORNERS.flat()), { raw: { width: 4, height: 1, channels: 3 } })
    .withIccProfile("p3")
    .png()
    .toBuffer();
  const values = await sharp(inP3, { ignoreIcc: true }).raw().toBuffer();
  const paint = (x, y) => [...values.subarray(3 * ((x >> 5) + 2 * (y >> 5)))];
  const colour =
    way === "a code" ? [nclx(12)] : [nclx(2), heif.iccProfile((await sharp(inP3).metadata()).icc)];
  const { output } = await compress(buildHeif([grid(2, [1]), picture(1, { hidden: true, paint, colour })]));
  await expectQuarters(output, CORNERS);
});

test("a long picture is shrunk to the profile's side", async () => {
  const tile = swatch(0, 90, { hidden: true });
  const tiles = Array.from({ length: 100 }, (_, i) => ({ ...tile, id: i + 1 }));
  const bytes = buildHeif([
    grid(
      101,
      tiles.map(({ id }) => id),
      { side: 32 },
    ),
    ...tiles,
  ]);
  expect(await sharp((await compress(bytes, { profile: "small" })).output).metadata()).toMatchObject({
    width: 1600,
    height: 16,
  });
});

test("a result that is compressed again keeps its bytes", async () => {
  const { output } = await compress(heif.phonePhoto());
  expect(await compress(output)).toMatchObject({ notes: ["alreadyOptimal"], output });
});

const transparent = [picture(1), auxiliary(2, 1, heif.ALPHA, 100)];

test.each([
  ["transparencyKept", buildHeif(transparent)],
  ["severalPicturesKept", buildHeif([picture(1), swatch(2, 20)])],
  ["coloursKept", buildHeif([picture(1, { depth: 10, colour: [nclx(9, 16)] })])],
  ["animationKept", buildHeif([picture(1)], { brands: "msf1mif1hevc", after: [heif.box("moov")] })],
])("what a JPEG would lose keeps the original bytes: %s", async (note, bytes) => {
  expect(await compress(bytes)).toMatchObject({ status: "done", notes: [note], output: bytes });
});

test("an alternative coding of the same picture is not a second picture", async () => {
  const { notes } = await compress(buildHeif([picture(1), swatch(2, 20)], { groups: [["altr", 1, 2]] }));
  expect(notes).toEqual(["heicToJpeg"]);
});

test("a picture that the decoder refuses fails with a reason", async () => {
  const broken = { ...picture(1), data: Buffer.from("\0\0\0\x04junk") };
  expect(await compress(buildHeif([broken]))).toMatchObject({ status: "failed", reason: "codecFailed" });
});

describe("with a HEIC encoder", () => {
  const giving = (bytes) => ({
    adapt: (host, sandbox) => ({
      ...host,
      codec: {
        writesHeic: true,
        convert: async (_, output) => writeFileSync(placeFor(sandbox, output), bytes),
      },
    }),
  });
  const upright = picture(1, { height: 128 });
  const padding = { after: [heif.box("free", Buffer.alloc(50_000))] };
  const photo = heif.phonePhoto(padding);

  test("the result stays a HEIC, without what the encoder added", async () => {
    const coded = buildHeif([upright, exifItem(2, 1, richExif())]);
    const { output, outUri, notes } = await compress(photo, giving(coded));
    expect([notes, outUri.split(".").pop()]).toEqual([[], "heic"]);
    expect(await heif.decodeHeif(output)).toEqual(await heif.decodeHeif(coded));
    expect((await clean(output)).present).toEqual([]);
  });

  test.each([
    ["cut off", buildHeif([upright]).subarray(0, -10)],
    ["of another shape", buildHeif([picture(1, { width: 128 })])],
  ])("a result that is %s is not given", async (_, coded) => {
    expect(await compress(photo, giving(coded))).toMatchObject({ status: "failed", reason: "codecFailed" });
  });

  test("a gain of a few percent is not worth coding it again", async () => {
    const result = buildHeif([upright], { after: [heif.box("free", Buffer.alloc(500))] });
    expect(await compress(result, giving(buildHeif([upright])))).toMatchObject({
      notes: ["alreadyOptimal"],
      output: result,
    });
  });

  test.each([
    ["keeps", transparent, []],
    ["drops", [picture(1)], ["transparencyKept"]],
  ])("transparency survives an encoder that %s it", async (_, items, notes) => {
    const result = await compress(buildHeif(transparent, padding), giving(buildHeif(items)));
    expect(result.notes).toEqual(notes);
    expect(result.output.includes(transparent[1].data)).toBe(true);
  });
});
