import * as fs from "node:fs";
import { join } from "node:path";
import { deflateSync } from "node:zlib";

import sharp from "sharp";

import { CancelFlag } from "@/engine/cancelFlag";
import { compress } from "@/tests/support/engine";
import { richExif } from "@/tests/support/exif";
import {
  animatedPng,
  buildPng,
  chunk,
  dataIn,
  iccProfile,
  meanDifference,
  noise,
  photo,
  profileChunk,
  rgbaOf,
  text,
  typesOf,
  uint32,
} from "@/tests/support/png";

const SIZE = { width: 120, height: 90 };
/** Scaled to half on Small. */
const WIDE = { width: 3200, height: 8, pixel: (x, y) => photo(x / 9, y * 3) };
const halved = async (file) =>
  rgbaOf(
    await sharp(file, { autoOrient: true, ignoreIcc: true })
      .resize(1600, 1600, { fit: "inside" })
      .png()
      .toBuffer(),
  );

test("a photo becomes a much smaller PNG that looks the same and has no metadata", async () => {
  const file = buildPng({
    ...SIZE,
    level: 9,
    before: [chunk("eXIf", richExif())],
    after: [text("Author", "Ann")],
    trailer: "more",
  });
  const { output, status } = await compress(file);
  expect(status).toBe("done");
  expect(output.length).toBeLessThan(file.length / 2);
  expect(typesOf(output)).toEqual(["IHDR", "PLTE", "IDAT", "IEND"]);
  expect(meanDifference(await rgbaOf(file), await rgbaOf(output))).toBeLessThan(5);
});

test("transparent pixels stay transparent, opaque ones opaque, and the rest in between", async () => {
  const alphaAt = (x) => Math.max(0, Math.min(255, 4 * (x - 20)));
  const file = buildPng({
    ...SIZE,
    colourType: 6,
    pixel: (x, y) => [...photo(x, y), x === 20 && y === 5 ? 1 : alphaAt(x)],
  });
  const { output } = await compress(file);
  const [before, after] = [await rgbaOf(file), await rgbaOf(output)];
  const classes = ({ data }) =>
    data.filter((_, at) => at % 4 === 3).map((alpha) => (alpha % 255 ? 1 : alpha));
  expect(typesOf(output)).toContain("tRNS");
  expect(classes(after)).toEqual(classes(before));
  expect(meanDifference(before, after)).toBeLessThan(5);
});

test.each([1, 2, 3, 11, 256])("a picture of %i colours keeps every one exactly", async (count) => {
  const pixel = (x, y) => [(x + 7 * y) % count, 9, 200, 255 - (((x + 7 * y) % count) % 3) * 100];
  const file = buildPng({ width: 61, height: 50, colourType: 6, pixel });
  const { output } = await compress(file, { profile: "small" });
  expect(typesOf(output)).toContain("PLTE");
  expect(await rgbaOf(output)).toEqual(await rgbaOf(file));
});

test("a flat background and a tiny badge beside a photo keep their exact colours", async () => {
  const pixel = (x, y) =>
    x < 60 ? photo(x, y) : x > 100 && x < 104 && y < 3 ? [0, 255, 255] : [250, 249, 247];
  const { data } = await rgbaOf((await compress(buildPng({ ...SIZE, pixel }))).output);
  const at = (x, y) => [...data.subarray(4 * (y * 120 + x), 4 * (y * 120 + x) + 3)];
  expect(at(102, 1)).toEqual([0, 255, 255]);
  for (let y = 3; y < 90; y++) for (let x = 60; x < 120; x += 7) expect(at(x, y)).toEqual([250, 249, 247]);
});

test("a small photo on a large background gets as many colours as it would alone", async () => {
  const pixel = (x, y) => (x < 40 && y < 40 ? photo(x, y) : [255, 255, 255]);
  const paletteBytes = async (side) => {
    const { output } = await compress(buildPng({ width: side, height: side, pixel }), { profile: "small" });
    return dataIn(output, "PLTE").length;
  };
  expect(await paletteBytes(300)).toBeGreaterThan(0.7 * (await paletteBytes(40)));
});

test("a gradient that must share the palette with a photo shows no bands", async () => {
  const pixel = (x, y) =>
    y < 64
      ? [40 + (x >> 1), 60 + (x >> 1), 90 + (x >> 1)]
      : [0, 1, 2].map((channel) => 255 * noise(x, y, channel));
  const { data } = await rgbaOf(
    (await compress(buildPng({ width: 200, height: 128, pixel }), { profile: "small" })).output,
  );
  const columns = Array.from({ length: 200 }, (_, x) =>
    Array.from({ length: 60 }, (_, y) => data[4 * (y * 200 + x) + 1]),
  );
  const paletteStep = 100 / new Set(columns.flat()).size;
  const drifts = columns.map((column, x) => column.reduce((sum, green) => sum + green) / 60 - pixel(x, 0)[1]);
  // The eye averages neighbouring pixels. At the edge of a band, that average is off by half a step.
  const seen = drifts.slice(10, 190).map((drift, at) => Math.abs(drift + drifts[at + 11]) / 2);
  expect(paletteStep).toBeGreaterThan(4);
  expect(Math.max(...seen)).toBeLessThan(paletteStep / 4);
});

test.each([
  ["across", (x) => x],
  ["down", (_, y) => y],
  ["in rings", (x, y) => 2 * Math.hypot(x - 150, y - 150)],
])(
  "a logo with a gradient %s and a shadow is no larger on a lower profile, and has no bands",
  async (_, along) => {
    const pixel = (x, y) => {
      const outside = Math.hypot(x - 150, y - 150) - 90;
      const level = Math.round(along(x, y) * 0.8);
      return outside < 0
        ? [level, 240 - level, 90, 255]
        : [0, 0, 0, Math.round(120 * Math.exp(-((outside / 25) ** 2)))];
    };
    const file = buildPng({ width: 300, height: 300, colourType: 6, pixel });
    const [high, small] = [
      await compress(file, { profile: "high" }),
      await compress(file, { profile: "small" }),
    ];
    expect(typesOf(small.output)).toContain("PLTE");
    expect(small.outBytes).toBeLessThanOrEqual(high.outBytes);
    const [before, after] = [await rgbaOf(file), await rgbaOf(small.output)];
    expect(
      after.data.reduce((most, level, at) => Math.max(most, Math.abs(level - before.data[at])), 0),
    ).toBeLessThanOrEqual(4);
  },
);

test("a gradient that the palette comes close to gets no noise, so its rows stay alike", async () => {
  const file = buildPng({ width: 600, height: 40, level: 0, pixel: (x) => [x / 2.4, 255 - x / 3.1, x / 5] });
  const { data } = await rgbaOf((await compress(file)).output);
  expect(data.subarray(4 * 600)).toEqual(data.subarray(0, -4 * 600));
});

test("a gradient in two directions, which no palette comes close to, is dithered", async () => {
  const file = buildPng({ width: 256, height: 256, level: 0, pixel: (x, y) => [x, y, 128] });
  const { data } = await rgbaOf((await compress(file)).output);
  const reds = Array.from({ length: 256 }, (_, x) => data[4 * (256 * 100 + x)]);
  expect(reds.filter((red, x) => red < reds[x - 1]).length).toBeGreaterThan(20);
});

test("fine grain is not taken for a gradient, and shrinks on a lower profile", async () => {
  const file = buildPng({ width: 200, height: 60, colourType: 0, pixel: (x, y) => [x + 3 * noise(x, y, 0)] });
  const [high, small] = [
    await compress(file, { profile: "high" }),
    await compress(file, { profile: "small" }),
  ];
  expect(dataIn(small.output, "PLTE").length).toBeLessThan(dataIn(high.output, "PLTE").length / 2);
});

test.each([
  [255, 100],
  [255, 0],
  [100, 255],
])("among very many colours of alpha %i, a lone pixel keeps its alpha of %i", async (usual, lone) => {
  const colourAt = (x, y) => [0, 1, 2].map((channel) => 255 * noise(x, y, channel));
  const pixel = (x, y) => [...colourAt(x, y), x === 9 && y === 148 ? lone : usual];
  const { output } = await compress(buildPng({ width: 150, height: 150, colourType: 6, pixel }));
  expect(typesOf(output)).toContain("PLTE");
  expect((await rgbaOf(output)).data[4 * (150 * 148 + 9) + 3]).toBe(lone);
});

test("a lower profile gives a grey photo fewer levels and fewer bytes", async () => {
  const file = buildPng({ ...SIZE, colourType: 0, pixel: (x, y) => photo(x, y).slice(0, 1) });
  const [high, balanced, small] = await Promise.all(
    ["high", "balanced", "small"].map((profile) => compress(file, { profile })),
  );
  expect(high.outBytes).toBeGreaterThan(balanced.outBytes);
  expect(balanced.outBytes).toBeGreaterThan(small.outBytes);
});

test.each([
  ["photo", SIZE],
  ["scaled photo", WIDE],
  [
    "grey photo with a profile",
    {
      ...SIZE,
      colourType: 0,
      before: [profileChunk("icc", "grey")],
      pixel: (x, y) => photo(x, y).slice(0, 1),
    },
  ],
])("a %s that was compressed is already optimal", async (_, shape) => {
  const { output } = await compress(buildPng(shape), { profile: "small" });
  expect(await compress(output, { profile: "small" })).toMatchObject({ output, notes: ["alreadyOptimal"] });
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  "orientation %i comes out upright, scaled or not",
  async (orientation) => {
    const before = [chunk("eXIf", richExif({ orientation }))];
    const file = buildPng({ before, interlaced: true, pixel: (x, y) => [(x >> 2) * 20, (y >> 1) * 15, 0] });
    const { output } = await compress(file);
    expect(typesOf(output)).not.toContain("eXIf");
    expect(await rgbaOf(output)).toEqual(await rgbaOf(file));

    const wide = buildPng({ ...WIDE, before });
    const [wanted, scaled] = [
      await halved(wide),
      await rgbaOf((await compress(wide, { profile: "small" })).output),
    ];
    expect([scaled.width, scaled.height]).toEqual(orientation > 4 ? [4, 1600] : [1600, 4]);
    expect(meanDifference(wanted, scaled)).toBeLessThan(5);
  },
);

test("an orientation that follows the picture stays there, alone", async () => {
  const { output } = await compress(buildPng({ after: [chunk("eXIf", richExif({ orientation: 6 }))] }));
  expect(typesOf(output).slice(-3)).toEqual(["IDAT", "eXIf", "IEND"]);
  expect(output.includes("SECRET")).toBe(false);
});

test.each([
  ["as it is", SIZE, rgbaOf],
  ["scaled", WIDE, halved],
])("a picture %s keeps its numbers, profile and gamma", async (_, shape, expected) => {
  const before = [profileChunk("icc", await iccProfile("p3")), chunk("gAMA", uint32(55_000))];
  const file = buildPng({ ...shape, before });
  const { output } = await compress(file, { profile: "small" });
  expect(output.length).toBeLessThan(file.length);
  for (const type of ["iCCP", "gAMA"]) expect(dataIn(output, type)).toEqual(dataIn(file, type));
  expect(meanDifference(await expected(file), await rgbaOf(output))).toBeLessThan(5);
});

test.each([
  ["p3", "srgb"],
  ["p3", "p3"],
  ["srgb", "p3"],
])("with a codec that converts to %s, a picture in %s keeps its colours", async (codecSpace, space) => {
  const adapt = (host, sandbox) => {
    const convert = async ({ input, maxWidth }, output) => {
      const converted = sharp(join(sandbox, input)).resize(maxWidth).withIccProfile(codecSpace);
      fs.writeFileSync(join(sandbox, output), await converted.png().toBuffer());
    };
    return { ...host, codec: { writesHeic: false, convert } };
  };
  const file = buildPng({
    ...WIDE,
    pixel: () => [200, 70, 40],
    before: [profileChunk("icc", await iccProfile(space))],
  });
  const { output } = await compress(file, { profile: "small", adapt });
  const [before, after] = await Promise.all([file, output].map((each) => sharp(each).raw().toBuffer()));
  expect(after.length).toBe(before.length / 4);
  for (const channel of [0, 1, 2]) expect(Math.abs(after[channel] - before[channel])).toBeLessThan(3);
});

test.each([0, 4])(
  "colour type %i stays grey under a grey profile, which a palette may not have",
  async (colourType) => {
    const pixel = (x, y) => [(x >> 3) * 16, 255 - (y >> 4) * 40].slice(0, colourType ? 2 : 1);
    const file = buildPng({ ...SIZE, colourType, pixel, before: [profileChunk("icc", "grey")] });
    const { output } = await compress(file);
    expect(output.length).toBeLessThan(file.length);
    expect(dataIn(output, "IHDR")[9]).toBe(colourType);
    expect(await rgbaOf(output)).toEqual(await rgbaOf(file));
  },
);

test("a scaled picture keeps its size in print", async () => {
  const { output } = await compress(buildPng({ ...WIDE, before: [chunk("pHYs", uint32(6000, 4000), [1])] }), {
    profile: "small",
  });
  expect(dataIn(output, "pHYs").subarray(0, 8)).toEqual(uint32(3000, 2000));
});

test.each([
  ["an animation", animatedPng(), "animationKept"],
  ["an HDR picture", buildPng({ before: [chunk("cICP", [9, 16, 0, 1])] }), "coloursKept"],
  [
    "a black and white scan",
    buildPng({
      width: 2600,
      height: 40,
      depth: 1,
      colourType: 0,
      coded: deflateSync(Buffer.alloc(326 * 40)),
    }),
    "alreadyOptimal",
  ],
])("%s keeps its bytes, with a note", async (_, file, note) => {
  expect(await compress(file)).toMatchObject({ status: "done", output: file, notes: [note] });
});

test.each([0.1, 0.5, 0.8])("Cancel holds at %f of the way through", async (fraction) => {
  const cancel = new CancelFlag();
  const reached = [];
  let now = 0;
  const clock = jest.spyOn(Date, "now").mockImplementation(() => (now += 5));
  const onProgress = (progress) => {
    reached.push(progress);
    if (progress >= fraction) cancel.raise();
  };
  const row = await compress(buildPng(SIZE), { cancel, onProgress }).finally(() => clock.mockRestore());
  expect(row).toMatchObject({ status: "cancelled", outUri: null });
  expect(Math.max(...reached)).toBeLessThan(fraction + 0.05);
});
