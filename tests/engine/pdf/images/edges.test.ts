import sharp from "sharp";

import { jpegImage, pagePdf, renderPage } from "../../../support/pdf";
import {
  compressed,
  draw,
  flateObject,
  imagePdf,
  jpegObject,
  jpegOf,
  packed,
  photo,
  pixels,
  randomFrom,
} from "../../../support/pdfImages";

const SMALL = { profile: "small" };
const FLOOR = { targetBytes: 1 };
/** On the page of 144 pt: 400 dpi, and modules of a quarter of a millimetre. */
const SIDE = 800;
const MODULE = 4;
const MODULES = SIDE / MODULE;

const random = randomFrom(11);
const bits = Array.from({ length: MODULES * MODULES }, () => random() < 0.5);
const isSquareDark = (x, y) => bits[Math.floor(y / MODULE) * MODULES + Math.floor(x / MODULE)];
const isBarDark = (x) => isSquareDark(x, 0);
const code = (isDark, dark = [0, 0, 0], light = [255, 255, 255]) =>
  pixels(SIDE, SIDE, dark.length, (x, y, c) => (isDark(x, y) ? dark : light)[c]);
const squares = code(isSquareDark);
const grey = code(isSquareDark, [0], [255]);

async function smoothed(picture) {
  const pipeline = sharp(picture.data, { raw: picture }).blur(0.8);
  return {
    ...picture,
    data: await (picture.channels === 1 ? pipeline.extractChannel(0) : pipeline).raw().toBuffer(),
  };
}

/** Beside small pictures that use up what a file's smallest may keep. */
function besideSmallOnes(image, objects = {}) {
  const numbers = Array.from({ length: 9 }, (_, at) => 10 + at);
  const small = numbers.map((seed) => [seed, flateObject(photo(46, 46, 1, { seed, grain: 900 }))]);
  const resources = `/XObject << /Im 4 0 R ${numbers.map((number) => `/S${number} ${number} 0 R`).join(" ")} >>`;
  const pages = [
    { size: [144, 200], content: draw("Im", 144), resources },
    { size: [144, 144], content: numbers.map((number) => draw(`S${number}`, 40)).join(" "), resources },
  ];
  return pagePdf(pages, { objects: { 4: image, ...Object.fromEntries(small), ...objects } });
}

/** Draws the page at the picture's own resolution. Gives a pixel's green, counted from the picture's top. */
async function viewOf(bytes) {
  const { width, height, data } = await renderPage(bytes, 0, SIDE / 144 + 1e-9);
  return (x, y) => data[4 * ((height - SIDE + y) * width + x) + 1];
}

async function misreadModules(bytes, isDark, fromModule = 0) {
  const greenAt = await viewOf(bytes);
  let misread = 0;
  for (let y = fromModule * MODULE + 2; y < SIDE; y += MODULE) {
    for (let x = 2; x < SIDE; x += MODULE) {
      if (isDark(x, y) ? greenAt(x, y) > 96 : greenAt(x, y) < 160) misread++;
    }
  }
  return misread;
}

const underMask = (entries) => async () => [
  flateObject(
    pixels(SIDE, SIDE, 3, () => 0),
    "/ColorSpace /DeviceRGB /SMask 5 0 R",
  ),
  { 5: flateObject(await smoothed(code(isSquareDark, [255], [0])), `/ColorSpace /DeviceGray ${entries}`) },
];

describe.each([
  ["on Small", SMALL],
  ["at the floor", FLOOR],
])("%s, every module of a barcode still reads", (_step, options) => {
  test.each([
    ["exact", () => [flateObject(squares)]],
    ["smoothly scaled", async () => [flateObject(await smoothed(squares))]],
    ["as a JPEG", async () => [await jpegObject(squares, undefined, { quality: 75 })]],
    ["of bars, as a JPEG", async () => [await jpegObject(code(isBarDark))], isBarDark],
    [
      "in colours, as a JPEG",
      async () => [await jpegObject(code(isSquareDark, [20, 30, 140], [255, 250, 200]))],
    ],
    ["in inks", async () => [flateObject(code(isSquareDark, [0, 0, 0, 255], [0, 0, 0, 0]))]],
    [
      "under an inverting /Decode",
      async () => [await jpegObject(code(isSquareDark, [255], [0]), "/ColorSpace /DeviceGray /Decode [1 0]")],
    ],
    ["as a soft mask", underMask("")],
    ["as a soft mask with a matte", underMask("/Matte [0 0 0]")],
  ])("%s", async (_title, build, isDark = isSquareDark) => {
    const { output } = await compressed(besideSmallOnes(...(await build())), options);
    expect(await misreadModules(output, isDark)).toBe(0);
  });

  test("below a photo, in one picture", async () => {
    const ticket = { ...squares, data: Buffer.from(squares.data) };
    ticket.data.set(photo(SIDE, 640).data);
    const { output } = await compressed(besideSmallOnes(await jpegObject(ticket)), options);
    expect(await misreadModules(output, isSquareDark, 164)).toBe(0);
  });
});

test("a JPEG of two tones becomes those two, at a fraction of its bytes", async () => {
  const image = await jpegObject(grey);
  const { output, images } = await compressed(besideSmallOnes(image), SMALL);
  expect(images[0]).toMatchObject({ width: SIDE, filter: "/FlateDecode", family: "/Indexed" });
  expect(images[0].data.length).toBeLessThan(image.data.length / 10);
  const greenAt = await viewOf(output);
  expect(new Set(Array.from({ length: 100 }, (_, at) => greenAt(2 + MODULE * at, 2)))).toEqual(
    new Set([0, 255]),
  );
});

describe("a drawing of two tones", () => {
  const isLine = (x, y) => y < 600 && Math.sin(x / 9 + 3 * Math.sin(y / 31)) + Math.sin(y / 7 + x / 43) > 1.3;
  const drawing = (mark) =>
    pixels(SIDE, SIDE, 3, (x, y, c) => (isLine(x, y) ? 0 : y === 700 && x > 300 && x < 340 ? mark[c] : 255));

  test("keeps its pixels", async () => {
    const { images } = await compressed(besideSmallOnes(await jpegObject(drawing([0, 0, 0]))));
    expect(images[0]).toMatchObject({ width: SIDE, family: "/Indexed" });
  });

  test.each([
    ["faint", [225, 225, 225]],
    ["coloured", [200, 0, 0]],
  ])("with one %s mark is not taken for one", async (_title, mark) => {
    const { images } = await compressed(besideSmallOnes(await jpegObject(drawing(mark))));
    expect(images[0]).toMatchObject({ width: 300, filter: "/DCTDecode" });
  });
});

test("a photo that is as busy as a barcode still shrinks", async () => {
  const blotches = pixels(
    SIDE,
    SIDE,
    1,
    (x, y) => 128 + 120 * Math.sin(x / 3 + y / 9) * Math.sin(y / 2 + x / 7),
  );
  expect((await compressed(besideSmallOnes(await jpegObject(blotches)), SMALL)).images[0].width).toBe(200);
});

describe("small pictures", () => {
  const thumbnail = async (seed) => jpegImage(await jpegOf(photo(150, 150, 3, { seed })), 150, 150);
  const sheetOf = async (count) => {
    const numbers = Array.from({ length: count }, (_, at) => 10 + at);
    const objects = Object.fromEntries(
      await Promise.all(numbers.map(async (at) => [at, await thumbnail(at)])),
    );
    const resources = `/XObject << ${numbers.map((at) => `/S${at} ${at} 0 R`).join(" ")} >>`;
    return pagePdf([{ content: numbers.map((at) => draw(`S${at}`, 24)).join(" "), resources }], { objects });
  };

  test("one keeps its detail, since a few kB do not matter", async () => {
    expect((await compressed(await sheetOf(1), SMALL)).images).toMatchObject([{ width: 150 }]);
  });

  test("many together do matter, and shrink", async () => {
    const { images } = await compressed(await sheetOf(30), SMALL);
    expect(images.filter(({ width }) => width === 34).length).toBeGreaterThanOrEqual(27);
  });
});

describe("a one-bit soft mask", () => {
  const lettering = (width, height, isSet) =>
    imagePdf(
      flateObject(
        pixels(2, 2, 3, () => 0),
        "/ColorSpace /DeviceRGB /SMask 5 0 R",
      ),
      {
        5: flateObject(
          packed(
            pixels(width, height, 1, (x, y) => (isSet(x, y) ? 255 : 0)),
            1,
          ),
          "/ColorSpace /DeviceGray",
          1,
        ),
      },
      { content: draw("Im", 144, (144 * height) / width) },
    );

  test("of 10,000 dpi shrinks to 400, and each pixel is the share that was set", async () => {
    const isSet = (x, y) => (x < 10_000 ? Math.sin(x / 90 + 9 * Math.sin(y / 200)) > 0 : (x + y) % 2 === 0);
    const { output, images } = await compressed(lettering(20_003, 500, isSet), SMALL);
    expect(images[1]).toMatchObject({ width: 800, height: 20, filter: "/FlateDecode" });
    const { data, height } = await renderPage(output, 0, 800 / 144);
    const coverageAt = (x) => 255 - data[4 * (800 * (height - 10) + x)];
    for (let x = 0; x < 799; x += 7) {
      let set = 0;
      for (let at = 0; at < 625; at++) set += isSet(25 * x + (at % 25), 250 + Math.floor(at / 25));
      expect(Math.abs(coverageAt(x) - (255 * set) / 625)).toBeLessThan(x < 400 ? 28 : 2);
    }
  });

  test("of 600 dpi keeps every pixel", async () => {
    const { images } = await compressed(
      lettering(1200, 1200, (x, y) => isSquareDark(x % SIDE, y >> 1)),
      SMALL,
    );
    expect(images[1].width).toBe(1200);
  });
});

test("a barcode that will not shrink is not said to shrink on a lower step", async () => {
  const beside = pixels(SIDE, SIDE, 3, (x, y) => (x < 400 ? (isSquareDark(x, y) ? 0 : 255) : (x + y) / 8));
  const { bulk } = await compressed(
    imagePdf(await jpegObject(beside, undefined, { quality: 50, progressive: true })),
  );
  expect(bulk.cause).toBe("pictures");
});

test.each([
  [true, null],
  [false, 250],
])(
  "a label that fills its page, with a barcode: %s, has its print layered at %s",
  async (hasCode, printDpi) => {
    const isDark = (x, y) => (y < 200 ? hasCode && isBarDark(x) : y % 50 < 4 || x % 50 < 4);
    const label = await jpegObject(pixels(SIDE, SIDE, 3, (x, y) => (isDark(x, y) ? 0 : 255)));
    const input = imagePdf(label, {}, { size: [144, 144], content: draw("Im", 144) });
    expect((await compressed(input, SMALL)).step.printDpi).toBe(printDpi);
  },
);
