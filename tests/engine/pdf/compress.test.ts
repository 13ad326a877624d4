import sharp from "sharp";

import { CancelFlag } from "@/engine/cancelFlag";

import { compress } from "../../support/engine";
import { jpegImage, pagePdf, readPdf, textContent, textPdf } from "../../support/pdf";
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
    expect(await compress(scan)).toMatchObject({
      notes: [],
      step: { dpi: 150, printDpi: null, isBelowProfile: false },
    });
  });
});

describe("target size", () => {
  test("a profile that fits is kept", async () => {
    const row = await compress(scan, { profile: "high", targetBytes: sizes.high });
    expect(row).toMatchObject({
      status: "done",
      step: { dpi: 200, isBelowProfile: false },
      outBytes: sizes.high,
    });
  });

  test.each([0.9, 0.6, 0.35, 0.2, 0.1])(
    "a target of %d of High's size is met, and three quarters used",
    async (share) => {
      const targetBytes = Math.round(sizes.high * share);
      const row = await compress(scan, { profile: "high", targetBytes });
      expect(row).toMatchObject({ status: "done", step: { isBelowProfile: true } });
      expect(row.outBytes / targetBytes).toBeGreaterThanOrEqual(0.75);
    },
  );

  test.each(["high", "balanced", "small"])("from %s, only the floor of 72 dpi misses", async (profile) => {
    const missed = await compressed(scan, { profile, targetBytes: 1000 });
    expect(missed).toMatchObject({ status: "targetMissed", step: { dpi: 72 }, images: [{ width: 144 }] });
    expect(await colourShift(scan, missed.output)).toBeLessThan(12);
    expect((await compress(scan, { profile, targetBytes: missed.outBytes })).status).toBe("done");
  });

  test("lower steps are not named where they change nothing", async () => {
    expect(await compress(textPdf(50), { targetBytes: 100 })).toMatchObject({
      status: "targetMissed",
      step: { dpi: 150, isBelowProfile: false },
    });
  });
});

describe("a page with no real size", () => {
  const widthOn = async (page, [width, height], options, more = "") => {
    const image = await jpegObject(photo(width, height, 1, { grain: 0 }));
    const content = draw("Im", ...page) + more;
    const { images, output } = await compressed(imagePdf(image, {}, { size: page, content }), options);
    expect((await readPdf(output)).sizes).toEqual([page]);
    return images[0].width;
  };

  test.each([
    ["one pixel a point", [2000, 1000]],
    ["96 pixels an inch", [1500, 750]],
  ])("at %s, it is sized as its photo would be, and by a target as if it were A4", async (_title, page) => {
    expect(await widthOn(page, [2000, 1000], { profile: "small" })).toBe(1600);
    expect(await widthOn(page, [2000, 1000], { targetBytes: 100 })).toBe(842);
  });

  test.each([
    ["an A2 poster", [1684, 1191], [1684, 1191], ""],
    ["a page at another density", [1800, 900], [2000, 1000], ""],
    ["a page that also shows text", [2000, 1000], [2000, 1000], ` ${textContent("Sale")}`],
  ])("%s is taken at its word", async (_title, page, size, more) => {
    expect(await widthOn(page, size, { targetBytes: 100 }, more)).toBe(size[0]);
  });
});

describe("a long scan", () => {
  let input;
  beforeAll(async () => {
    const pages = Array.from({ length: 24 }, (_, seed) => jpegObject(photo(400, 400, 3, { seed })));
    input = scanOf(await Promise.all(pages), [144, 144]);
  });

  test("progress moves in small steps and never back, across all the tries", async () => {
    const seen = [0];
    await compress(input, { targetBytes: 1000, onProgress: (fraction) => seen.push(fraction) });
    const moves = seen.slice(1).map((fraction, at) => fraction - seen[at]);
    expect(Math.min(...moves)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...moves)).toBeLessThan(0.2);
    expect(seen.pop()).toBeGreaterThan(0.7);
  });

  test("cancel between its images gives no result", async () => {
    const cancel = new CancelFlag();
    const row = await compress(input, { cancel, onProgress: (fraction) => fraction > 0.3 && cancel.raise() });
    expect(row).toMatchObject({ status: "cancelled", output: null });
  });
});
