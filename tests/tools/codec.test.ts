import { execFileSync } from "node:child_process";
import * as fs from "node:fs";
import { join } from "node:path";

import sharp from "sharp";

import { inSandbox } from "@/tests/support/engine";
import { phonePhoto } from "@/tests/support/heif";

const plain = (width, height, channels = 3) =>
  sharp({ create: { width, height, channels, background: "#3a78" } });

function convert(bytes, format, side = 4096) {
  return inSandbox(async ({ codec }, sandbox) => {
    fs.writeFileSync(join(sandbox, "in"), bytes);
    await codec.convert({ input: "in", format, maxWidth: side, maxHeight: side, quality: 0.95 }, "new/out");
    return sharp(fs.readFileSync(join(sandbox, "new/out"))).metadata();
  });
}

test("a grey progressive JPEG comes out baseline, 4:2:0 and three-channel, as from a phone", async () => {
  const grey = await plain(40, 30).toColourspace("b-w").jpeg({ progressive: true }).toBuffer();
  expect(await convert(grey, "jpeg")).toMatchObject({
    width: 40,
    channels: 3,
    isProgressive: false,
    chromaSubsampling: "4:2:0",
  });
});

test("a 16-bit grey PNG with alpha comes out as 8-bit RGBA", async () => {
  const deep = await plain(40, 30, 4).toColourspace("grey16").png().toBuffer();
  expect(await convert(deep, "png")).toMatchObject({ channels: 4, depth: "uchar", isPalette: false });
});

test("a scan above 24 MP is shrunk", async () => {
  expect(await convert(await plain(7000, 4000).jpeg().toBuffer(), "jpeg", 700)).toMatchObject({
    width: 700,
    height: 400,
  });
});

describe("PHONE_CODEC", () => {
  const before = process.env;
  afterEach(() => void (process.env = before));

  async function jpegFrom(model) {
    process.env = { ...before, PHONE_CODEC: model };
    const png = await plain(64, 64).png().toBuffer();
    return inSandbox(async ({ codec }, sandbox) => {
      fs.writeFileSync(join(sandbox, "in"), png);
      await codec.convert({ input: "in", format: "jpeg", maxWidth: 20, maxHeight: 20, quality: 0.5 }, "out");
      return fs.readFileSync(join(sandbox, "out"));
    });
  }

  test("gives the same picture from either phone's model, with optimal Huffman tables from Android's", async () => {
    const [plainNode, ios, android] = [await jpegFrom(""), await jpegFrom("ios"), await jpegFrom("android")];
    expect(ios).toEqual(plainNode);
    expect(await sharp(android).raw().toBuffer()).toEqual(await sharp(ios).raw().toBuffer());
    expect(android.length).toBeLessThan(ios.length);
  });

  test("refuses any other name", () => expect(jpegFrom("iphone")).rejects.toThrow("ios or android"));
});

test("the bundled batch command decodes HEIC with no JIT", () =>
  inSandbox(async (_, sandbox) => {
    fs.writeFileSync(join(sandbox, "photo.heic"), phonePhoto());
    const words = [
      "tools/run.mjs",
      "batch",
      "compress",
      "--jitless",
      "--out",
      join(sandbox, "out"),
      join(sandbox, "photo.heic"),
    ];
    const { outUri } = JSON.parse(execFileSync(process.execPath, words, { encoding: "utf8" }));
    expect(await sharp(outUri).metadata()).toMatchObject({ format: "jpeg", width: 64, height: 128 });
  }));
