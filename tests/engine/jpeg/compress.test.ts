import * as fs from "node:fs";
import { join } from "node:path";

import sharp from "sharp";

import { compress } from "@/tests/support/engine";
import { ascii, exifBlock, richExif, short } from "@/tests/support/exif";
import {
  builtInProfile,
  exifSegment,
  meanDifference,
  orientationSegment,
  partsOf,
  photo,
  profileSegment,
  samplesOf,
  scene,
  segment,
  viewOf,
  withSegments,
} from "@/tests/support/jpeg";

const ADOBE_RGB_HINT = exifSegment(exifBlock({ exif: [short(0xa001, 0xffff)], interop: [ascii(1, "R03")] }));

/** Has `change` rewrite each file that the codec makes. */
const codecThat = (change) => (host, sandbox) => ({
  ...host,
  codec: {
    ...host.codec,
    async convert(conversion, output) {
      await host.codec.convert(conversion, output);
      const path = join(sandbox, output);
      fs.writeFileSync(path, await change(fs.readFileSync(path), conversion));
    },
  },
});
const toDisplayP3 = codecThat((jpeg) => sharp(jpeg).withIccProfile("p3").jpeg({ quality: 70 }).toBuffer());

async function expectSameLook(result, original) {
  expect(result.length).toBeLessThan(original.length);
  expect(meanDifference(await viewOf(result), await viewOf(original))).toBeLessThan(3);
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])("orientation %d is turned into the pixels", async (orientation) => {
  const original = withSegments(await photo(), orientationSegment(orientation));
  const { output } = await compress(original);
  const { width, exif } = await sharp(output).metadata();
  expect({ width, exif }).toEqual({ width: orientation > 4 ? 64 : 96, exif: undefined });
  await expectSameLook(output, original);
});

test.each([
  ["high", 4096],
  ["balanced", 2560],
  ["small", 1600],
])("%s has the codec decode straight to %d pixels", async (profile, side) => {
  const asked = [];
  const adapt = codecThat((jpeg, conversion) => (asked.push(conversion), jpeg));
  const { output } = await compress(await photo(4200, 42), { profile, adapt });
  expect((await sharp(output).metadata()).width).toBe(side);
  expect(asked).toMatchObject([{ maxWidth: side, maxHeight: side }]);
});

test("a result holds no metadata, neither the original's nor the codec's", async () => {
  const adapt = codecThat((jpeg) => withSegments(jpeg, exifSegment(richExif()), segment(0xed, "SECRET")));
  const { output, notes } = await compress(withSegments(await photo(), exifSegment(richExif())), { adapt });
  expect(partsOf(output).segments.filter(({ marker }) => marker > 0xe0)).toEqual([]);
  expect(notes).toEqual([]);
});

test("a file is taken for what its bytes are, whatever its name", async () => {
  expect(await compress(await photo(), { name: "IMG_1.HEIC" })).toMatchObject({
    kind: "jpeg",
    status: "done",
  });
});

describe("colours", () => {
  test("a Display P3 picture looks the same", async () => {
    const original = withSegments(await photo(), profileSegment(await builtInProfile("p3")));
    expect(meanDifference(await viewOf(original), await viewOf(await photo()))).toBeGreaterThan(4);
    await expectSameLook((await compress(original)).output, original);
  });

  test("a profile that the codec embeds stays", async () => {
    const original = await photo();
    await expectSameLook((await compress(original, { adapt: toDisplayP3 })).output, original);
  });

  const inks = (width, options = {}) =>
    scene(width, 64)
      .withIccProfile("cmyk")
      .toColourspace("cmyk")
      .jpeg({ quality: 95, ...options })
      .toBuffer();

  test("a CMYK picture with a profile keeps its inks and the profile", async () => {
    const original = await inks(2000);
    const { output } = await compress(original, { profile: "small" });
    const { space, width, icc } = await sharp(output).metadata();
    expect({ space, width }).toEqual({ space: "cmyk", width: 1600 });
    expect(icc.equals(await builtInProfile("cmyk"))).toBe(true);
    await expectSameLook(output, original);
  });

  test("a CMYK picture whose inks cannot be parted keeps its bytes", async () => {
    const original = await inks(2000, { progressive: true });
    const { notes, output } = await compress(original, { profile: "small" });
    expect(notes).toEqual(["coloursKept"]);
    expect(output.equals(original)).toBe(true);
  });

  test("a CMYK picture with no profile looks as the device shows it", async () => {
    const original = await scene().toColourspace("cmyk").jpeg({ quality: 95 }).toBuffer();
    await expectSameLook((await compress(original)).output, original);
  });

  test("a grey picture stays one channel, with its own profile", async () => {
    const profile = Buffer.from(await builtInProfile("srgb")).fill("GRAY", 16, 20);
    const grey = await scene().toColourspace("b-w").jpeg({ quality: 95 }).toBuffer();
    const { output } = await compress(withSegments(grey, profileSegment(profile)));
    expect(await sharp(output).metadata()).toMatchObject({ channels: 1, icc: profile });
    expect(output.length).toBeLessThan(grey.length * 0.7);
    expect(meanDifference(await samplesOf(output), await samplesOf(grey))).toBeLessThan(8);
  });

  test("a camera's Adobe RGB hint is carried over with the samples", async () => {
    const original = withSegments(await photo(), ADOBE_RGB_HINT);
    const { output } = await compress(original);
    expect((await sharp(output).metadata()).exif.includes("R03")).toBe(true);
    await expectSameLook(output, original);
  });

  test("the bytes are kept where the codec converts samples that it cannot know", async () => {
    const original = withSegments(await photo(2600, 16), ADOBE_RGB_HINT);
    expect(await compress(original, { adapt: toDisplayP3 })).toMatchObject({
      notes: ["coloursKept"],
      output: original,
    });
  });
});

describe("wear", () => {
  test.each([60, 71])("a picture of quality %d shrinks with the same pixels", async (quality) => {
    const original = await photo(320, 240, { quality });
    const { output } = await compress(original);
    expect(output.length).toBeLessThan(original.length);
    expect((await samplesOf(output)).equals(await samplesOf(original))).toBe(true);
  });

  test.each([0, 0.18])(
    "compressing a result again keeps its bytes, with a codec finer by %d",
    async (finer) => {
      const adapt = (host) => {
        const convert = (asked, output) =>
          host.codec.convert({ ...asked, quality: asked.quality + finer }, output);
        return { ...host, codec: { ...host.codec, convert } };
      };
      const { output } = await compress(await photo(320, 240, { quality: 98 }), { adapt });
      expect(await compress(output, { adapt })).toMatchObject({ notes: ["alreadyOptimal"], output });
    },
  );
});

test.each([0, 0.5])("a codec file cut to %d of its length fails the row", async (share) => {
  const adapt = codecThat((jpeg) => jpeg.subarray(0, jpeg.length * share));
  expect(await compress(await photo(), { adapt })).toMatchObject({
    status: "failed",
    reason: "codecFailed",
    output: null,
  });
});
