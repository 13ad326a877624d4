import sharp from "sharp";

import { CancelFlag } from "@/engine/cancelFlag";

import { compress } from "../../support/engine";
import { jpegImage, pagePdf, textPdf } from "../../support/pdf";
import {
  colourShift,
  compressed,
  draw,
  flateObject,
  imagePdf,
  jpegObject,
  jpegOf,
  photo,
  samples,
} from "../../support/pdfImages";

const pixelsOf = (jpeg) => sharp(jpeg).raw().toBuffer();

function scanOf(images, [width, height]) {
  const pages = images.map((_, at) => ({
    size: [width, height],
    content: draw("Im", width, height),
    resources: `/XObject << /Im ${4 + at} 0 R >>`,
  }));
  return pagePdf(pages, { objects: Object.fromEntries(images.map((image, at) => [4 + at, image])) });
}

let scan;
const sizes = {};
beforeAll(async () => {
  scan = imagePdf(await jpegObject(photo(800, 800, 3, { grain: 120 })));
  for (const profile of ["high", "balanced", "small"])
    sizes[profile] = (await compress(scan, { profile })).outBytes;
});

describe("gain", () => {
  test("a JPEG that would gain little keeps every pixel", async () => {
    const image = await jpegObject(photo(320, 320), undefined, { quality: 75 });
    const { images } = await compressed(imagePdf(image));
    expect(images[0].data.length).toBeLessThan(image.data.length);
    expect((await pixelsOf(images[0].data)).equals(await pixelsOf(image.data))).toBe(true);
  });

  test("an image never grows, also where shrinking it would take more bytes", async () => {
    const image = await jpegObject(photo(500, 500, 3, { grain: 200 }), undefined, {
      quality: 8,
      progressive: true,
    });
    const { images } = await compressed(imagePdf(image), { profile: "high" });
    expect(images[0].data.equals(image.data)).toBe(true);
  });

  test.each(["high", "balanced", "small"])(
    "compressing a result again on %s changes no image",
    async (profile) => {
      for (const input of [scan, imagePdf(flateObject(photo(601, 433))), ...(await samples())]) {
        const first = await compressed(input, { profile });
        const second = await compressed(first.output, { profile });
        expect(second.images.map(({ data }) => data.toString("hex"))).toEqual(
          first.images.map(({ data }) => data.toString("hex")),
        );
        expect(second.outBytes).toBeLessThanOrEqual(first.outBytes);
      }
    },
  );

  test("a recoded photo carries none of its metadata", async () => {
    const jpeg = await jpegOf(photo(600, 600), {}, (picture) =>
      picture.withExif({ IFD0: { Artist: "Jo Secret" } }),
    );
    expect(jpeg.includes("Jo Secret")).toBe(true);
    expect((await compress(imagePdf(jpegImage(jpeg, 600, 600)))).output.includes("Jo Secret")).toBe(false);
  });
});

describe("notes", () => {
  test("a file with no images says so", async () => {
    expect((await compress(textPdf(3))).notes).toContain("pdfNoImages");
  });

  test("a file whose images are already small says so", async () => {
    const { notes } = await compress(imagePdf(await jpegObject(photo(200, 200), undefined, { quality: 60 })));
    expect(notes).toContain("pdfImagesSmall");
  });

  test("a file whose images shrank needs no note", async () => {
    expect(await compress(scan)).toMatchObject({ notes: [], step: "balanced" });
  });
});

describe("target size", () => {
  test.each(["high", "balanced", "small"])(
    "it stops at %s when that is the first step to fit",
    async (step) => {
      const row = await compress(scan, { profile: "high", targetBytes: sizes[step] });
      // The very size of a run at that profile, so this try started from the original.
      expect(row).toMatchObject({ status: "done", step, outBytes: sizes[step] });
    },
  );

  test("out of reach, it keeps the smallest of three steps", async () => {
    const row = await compress(scan, { profile: "high", targetBytes: 1000 });
    expect(row).toMatchObject({ status: "targetMissed", step: "small", outBytes: sizes.small });
  });

  test("it never goes below 72 dpi", async () => {
    const row = await compressed(scan, { profile: "small", targetBytes: 1000 });
    expect(row).toMatchObject({ status: "targetMissed", step: "floor", images: [{ width: 144 }] });
    expect(await colourShift(scan, row.output)).toBeLessThan(12);
  });

  test("lower steps are not named where they change nothing", async () => {
    expect(await compress(textPdf(50), { targetBytes: 100 })).toMatchObject({
      status: "targetMissed",
      step: "balanced",
    });
  });

  test("photos placed at one pixel per point fit a third of their size with all their pixels", async () => {
    const photos = await Promise.all(
      [1, 2].map((seed) => jpegObject(photo(1200, 900, 3, { seed, grain: 40 }))),
    );
    const input = scanOf(photos, [1200, 900]);
    const row = await compressed(input, { targetBytes: Math.round(input.length / 3) });
    expect(row).toMatchObject({ status: "done", images: [{ width: 1200 }, { width: 1200 }] });
  });
});

describe("a long scan", () => {
  let input;
  beforeAll(async () => {
    const pages = Array.from({ length: 8 }, (_, seed) => jpegObject(photo(600, 600, 3, { seed })));
    input = scanOf(await Promise.all(pages), [144, 144]);
  });

  test("progress moves in small steps and never back, across all the tries", async () => {
    const seen = [0];
    await compress(input, { targetBytes: 1000, onProgress: (fraction) => seen.push(fraction) });
    const moves = seen.slice(1).map((fraction, at) => fraction - seen[at]);
    expect(Math.min(...moves)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...moves)).toBeLessThan(0.2);
    expect(seen.pop()).toBeGreaterThan(0.8);
  });

  test("cancel between its images gives no result", async () => {
    const cancel = new CancelFlag();
    const row = await compress(input, { cancel, onProgress: (fraction) => fraction > 0.3 && cancel.raise() });
    expect(row).toMatchObject({ status: "cancelled", output: null });
  });
});
