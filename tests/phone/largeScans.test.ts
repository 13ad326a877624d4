import sharp from "sharp";

import { launch, writeFile } from "./launch";

const A1 = [7016, 9933];
const A0 = [9933, 14043];

/** A JPEG of even grey, written as its codes: in each block, a difference of zero and an end, of one bit each. */
function blankScan([width, height]) {
  const segment = (marker, ...body) => [0xff, marker, 0, body.length + 2, ...body];
  const oneCode = [1, ...Array(15).fill(0), 0];
  return Buffer.concat([
    Buffer.from([
      ...[0xff, 0xd8],
      ...segment(0xdb, 0, ...Array(64).fill(1)),
      ...segment(0xc0, 8, height >> 8, height & 255, width >> 8, width & 255, 1, 1, 0x11, 0),
      ...segment(0xc4, 0x00, ...oneCode, 0x10, ...oneCode),
      ...segment(0xda, 1, 1, 0, 0, 63, 0),
    ]),
    Buffer.alloc(Math.ceil((Math.ceil(width / 8) * Math.ceil(height / 8)) / 4)),
    Buffer.from([0xff, 0xd9]),
  ]);
}

async function shrink({ phone, host }, sheet, [maxWidth, maxHeight]) {
  await writeFile(host, "in", blankScan(sheet));
  await host.codec.convert({ input: "in", format: "jpeg", quality: 0.7, maxWidth, maxHeight }, "out");
  const { width, height } = await sharp(phone.readSandbox("out")).metadata();
  return [width, height];
}

describe("on Android, a scan at 300 dpi", () => {
  it.each([
    ["A1", A1, [3508, 4967], 70],
    ["A0", A0, [4967, 7022], 140],
    ["A0", A0, [2484, 3511], 35],
  ])("of %s, %j, is shrunk to %j in one bitmap of %i MB", async (_name, sheet, goal, megabytes) => {
    const app = launch({ platform: "android" });
    expect(await shrink(app, sheet, goal)).toEqual(goal);
    expect(Math.round(app.phone.mostBitmapBytes / 1e6)).toBe(megabytes);
    expect(app.phone.appFiles()).toHaveLength(2);
  });

  it("is refused before it is decoded, where only the whole of it would do", async () => {
    const app = launch({ platform: "android" });
    await expect(shrink(app, A1, [4678, 6622])).rejects.toMatchObject({ reason: "codecFailed" });
    expect(app.phone.mostBitmapBytes).toBeLessThan(1e6);
  });

  it("runs the stand-in out of memory when it is decoded whole", async () => {
    const { decode } = jest.requireActual("@/tools/node/phoneModels").PHONE_MODELS.android;
    await expect(decode(blankScan(A0), { maxWidth: 4967, maxHeight: 7022 })).rejects.toThrow("Out of memory");
  });
});
