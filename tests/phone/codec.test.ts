import sharp from "sharp";

import { launch, photo, PLATFORMS, writeFile } from "./launch";

const LINE_GAP = 23;

/** White, with black lines one pixel wide that run down it, or across it. */
function lined(width, height, isAcross) {
  const pixels = Buffer.alloc(width * height, 255).map((white, at) =>
    (isAcross ? Math.floor(at / width) : at % width) % LINE_GAP === 11 ? 0 : white,
  );
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

async function convert({ phone, host }, bytes, conversion) {
  await writeFile(host, "in", bytes);
  await host.codec.convert({ input: "in", maxWidth: 9999, maxHeight: 9999, ...conversion }, "out");
  return phone.readSandbox("out");
}

/** How much of each line's ink is left, where averaging leaves all of it. */
async function inkOfLines(picture, sourcePx, isAcross) {
  const { data, info } = await sharp(picture).greyscale().raw().toBuffer({ resolveWithObject: true });
  const [length, stride] = isAcross ? [info.height, info.width] : [info.width, 1];
  const ratio = sourcePx / length;
  const inks = Array(Math.floor(sourcePx / LINE_GAP)).fill(0);
  for (let i = 0; i < length; i++) {
    const line = Math.floor(((i + 0.5) * ratio) / LINE_GAP);
    if (line < inks.length) inks[line] += (ratio * (255 - data[i * stride])) / 255;
  }
  return inks;
}

function qualityOf({ host }, path) {
  const { readHeader } = jest.requireActual("@/engine/jpeg/header");
  const read = async (job) => (await readHeader(await job.open(path), job)).quality;
  return jest.requireActual("@/engine/job").withJob(host, {}, read);
}

afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)("the codec on %s", (platform) => {
  it.each([
    ["png", 1150, 575, false],
    ["png", 1151, 576, false],
    ["png", 1150, 600, true],
    ["png", 1150, 400, true],
    ["png", 1151, 230, false],
    ["png", 1151, 288, true],
    ["png", 1151, 560, false],
    ["jpeg", 1151, 576, false],
    ["jpeg", 1150, 600, true],
    ["jpeg", 1151, 230, true],
  ])("keeps every one-pixel line of a %s shrunk from %i to %i", async (format, fromPx, toPx, isAcross) => {
    const source = isAcross ? lined(41, fromPx, true) : lined(fromPx, 41, false);
    const bytes = await source.toFormat(format, format === "jpeg" ? { quality: 100 } : {}).toBuffer();
    const box = { maxWidth: toPx, maxHeight: toPx };
    const result = await convert(launch({ platform }), bytes, { ...box, format: "png", quality: 1 });
    const { width, height } = await sharp(result).metadata();
    const shortPx = Math.round((41 * toPx) / fromPx);
    expect([width, height]).toEqual(isAcross ? [shortPx, toPx] : [toPx, shortPx]);
    expect(Math.min(...(await inkOfLines(result, fromPx, isAcross)))).toBeGreaterThan(0.6);
  });

  it("shrinks a sideways JPEG to its upright shape", async () => {
    const bytes = await sharp((await photo("")).bytes)
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const box = { maxWidth: 51, maxHeight: 100, format: "jpeg", quality: 0.7 };
    const result = await convert(launch({ platform }), bytes, box);
    expect(await sharp(result).metadata()).toMatchObject({ width: 51, height: 68 });
  });

  it("writes the libjpeg quality that it is asked for, and leaves no probe behind", async () => {
    const app = launch({ platform });
    const { bytes } = await photo("", 32, 32);
    for (const quality of [0.4, 0.5, 0.57, 0.7, 0.85, 0.95]) {
      await convert(app, bytes, { format: "jpeg", quality });
      expect(await qualityOf(app, "out")).toBe(quality);
    }
    expect(app.phone.appFiles()).toHaveLength(2);
  });

  it("measures a quality once, and again if the disk was full", async () => {
    const app = launch({ platform });
    const conversion = { input: "in", format: "jpeg", maxWidth: 9, maxHeight: 9, quality: 0.7 };
    await writeFile(app.host, "in", (await photo("", 32, 32)).bytes);
    app.phone.leaveRoom(10);
    await expect(app.host.codec.convert(conversion, "out")).rejects.toMatchObject({ reason: "noSpace" });
    app.phone.leaveRoom(1e9);
    await app.host.codec.convert(conversion, "out");
    const manipulate = jest.spyOn(jest.requireMock("expo-image-manipulator").ImageManipulator, "manipulate");
    await app.host.codec.convert(conversion, "out");
    expect([manipulate.mock.calls.length, await qualityOf(app, "out")]).toEqual([1, 0.7]);
  });
});

it("lets Android's decoder take the largest fraction of a JPEG that is averaged, to spare memory", async () => {
  const app = launch({ platform: "android" });
  const manipulate = jest.spyOn(jest.requireMock("expo-image-manipulator").ImageManipulator, "manipulate");
  const box = { maxWidth: 70, maxHeight: 70, format: "png", quality: 1 };
  await convert(app, (await photo("", 323, 241)).bytes, box);
  expect(manipulate.mock.calls.map(([, bounds]) => bounds)).toEqual([{ maxWidth: 81, maxHeight: 61 }]);
});

it.each([
  [{ chromaSubsampling: "4:2:0" }, 1],
  [{ chromaSubsampling: "4:2:0", progressive: true }, 1],
  [{ chromaSubsampling: "4:4:4", progressive: true }, 6],
])("on Android, halves a JPEG of odd sides with no blur: %j, orientation %i", async (coding, orientation) => {
  const source = lined(321, 241, false).toColourspace("srgb").withMetadata({ orientation });
  const bytes = await source.jpeg({ quality: 100, ...coding }).toBuffer();
  const box = { maxWidth: 161, maxHeight: 161, format: "png", quality: 1 };
  const app = launch({ platform: "android" });
  const { width, height } = await sharp(await convert(app, bytes, box)).metadata();
  expect([width, height]).toEqual(orientation === 6 ? [121, 161] : [161, 121]);
  expect(app.phone.mostBitmapBytes).toBe(161 * 121 * 4);
  expect(
    Math.min(...(await inkOfLines(app.phone.readSandbox("out"), 322, orientation === 6))),
  ).toBeGreaterThan(0.85);
});

it.each([
  ["ios", 1],
  ["android", 3],
])("on %s, a grey picture comes back with %i channels", async (platform, channels) => {
  const bytes = await lined(64, 48, false).toColourspace("b-w").png().toBuffer();
  for (const format of ["jpeg", "png"]) {
    const result = await convert(launch({ platform }), bytes, { format, quality: 0.7 });
    expect(await sharp(result).metadata()).toMatchObject({ channels });
  }
});
