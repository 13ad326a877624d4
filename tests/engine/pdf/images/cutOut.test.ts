import { compress } from "../../../support/engine";
import { renderPage } from "../../../support/pdf";
import {
  colourShift,
  compressed,
  draw,
  flateObject,
  imagePdf,
  jpegObject,
  packed,
  photo,
  pixels,
  renderWithPdfJs,
} from "../../../support/pdfImages";

const SMALL = { profile: "small" };
const SIDE = 900;
const [RGB, GREY] = ["/ColorSpace /DeviceRGB", "/ColorSpace /DeviceGray"];
const MASKED = `${RGB} /SMask 5 0 R`;
const ON_WHITE = { content: draw("Im", 144) };

/** A disc, and rings that are thinner than a pixel of the result. */
const cover = pixels(SIDE, SIDE, 1, (x, y) => {
  const radius = Math.hypot(x - 450, y - 450);
  return 255 * (radius < 300 ? 250 - radius : radius < 440 ? 2 - Math.abs((radius % 14) - 7) : 0);
});
const alphaAt = (x, y) => cover.data[y * SIDE + x] / 255;
const texture = photo(SIDE, SIDE, 3, { grain: 60 }).data;
const paleAt = (x, y, c) => 215 + 0.15 * texture[3 * (y * SIDE + x) + c];
const overBlack = pixels(SIDE, SIDE, 3, (x, y, c) => (alphaAt(x, y) > 0 ? paleAt(x, y, c) : 0));
const blended = (matte, colourAt = paleAt) =>
  pixels(SIDE, SIDE, 3, (x, y, c) => colourAt(x, y, c) * alphaAt(x, y) + matte * (1 - alphaAt(x, y)));
const inverse = pixels(SIDE, SIDE, 1, (x, y) => 255 - 255 * alphaAt(x, y));
const stencil = packed(
  pixels(SIDE, SIDE, 1, (x, y) => (alphaAt(x, y) > 0 ? 0 : 255)),
  1,
);

async function darkest(bytes) {
  return (await renderPage(bytes, 0, 3)).data.reduce((least, sample) => Math.min(least, sample));
}

test.each([
  ["with black under its clear pixels", () => [flateObject(overBlack, MASKED), flateObject(cover)]],
  [
    "under an inverted mask",
    () => [flateObject(overBlack, MASKED), flateObject(inverse, `${GREY} /Decode [1 0]`)],
  ],
  [
    "under a stencil",
    () => [flateObject(overBlack, `${RGB} /Mask 5 0 R`), flateObject(stencil, "/ImageMask true", 1)],
  ],
  [
    "that hides only its last row and column, as Office rounds a size up,",
    () => {
      const isShown = (x, y) => Math.max(x, y) < SIDE - 1;
      return [
        flateObject(
          pixels(SIDE, SIDE, 3, (x, y, c) => (isShown(x, y) ? paleAt(x, y, c) : 0)),
          MASKED,
        ),
        flateObject(pixels(SIDE, SIDE, 1, (x, y) => (isShown(x, y) ? 255 : 0))),
      ];
    },
  ],
  ["as a JPEG", async () => [await jpegObject(overBlack, MASKED), flateObject(cover)]],
  ["with a matte", () => [flateObject(blended(0), MASKED), flateObject(cover, `${GREY} /Matte [0 0 0]`)]],
  [
    "as a JPEG with a matte",
    async () => [await jpegObject(blended(0), MASKED), flateObject(cover, `${GREY} /Matte [0 0 0]`)],
  ],
])("a pale cut-out %s shrinks and gets no dark rim", async (_title, build) => {
  const [image, mask] = await build();
  const { output, images } = await compressed(imagePdf(image, { 5: mask }, ON_WHITE), SMALL);
  expect(images[0].width).toBe(200);
  expect(await darkest(output)).toBeGreaterThan(200);
});

test("a mask never shrinks alone, which would show the black that a flat, tiny picture hides", async () => {
  const white = pixels(SIDE, SIDE, 1, (x, y) => (alphaAt(x, y) > 0 ? 255 : 0));
  const input = imagePdf(flateObject(white, `${GREY} /SMask 5 0 R`), { 5: flateObject(cover) }, ON_WHITE);
  const { output, images } = await compressed(input, SMALL);
  expect(images.map(({ width }) => width)).toEqual([200, 200]);
  expect(await darkest(output)).toBeGreaterThan(240);
});

test("a faint shadow does not darken the lettering beside it", async () => {
  const shadowed = pixels(SIDE, SIDE, 1, (x, y) => (alphaAt(x, y) > 0 ? 255 : 12));
  const input = imagePdf(flateObject(overBlack, MASKED), { 5: flateObject(shadowed) }, ON_WHITE);
  expect(await darkest((await compressed(input, SMALL)).output)).toBeGreaterThan(175);
});

describe("a matte", () => {
  const vivid = (x, y, c) => texture[3 * (y * SIDE + x) + c];
  const withMatte = (level, image = flateObject(blended(255 * level, vivid), MASKED), mask = cover) =>
    imagePdf(image, { 5: flateObject(mask, `${GREY} /Matte [${level} ${level} ${level}]`) });
  const hasMatte = (bytes) => Buffer.from(bytes).includes("/Matte");

  test.each([
    ["black", 0, "PDFium", renderPage],
    ["white", 1, "PDFium", renderPage],
    ["black", 0, "pdf.js", renderWithPdfJs],
  ])(
    "of %s (%d) is taken out, and the picture draws as without it in %s",
    async (_name, level, _viewer, render) => {
      const { output, images } = await compressed(withMatte(level));
      expect(images).toMatchObject([{ width: 300, softMask: images[1].ref }, { width: 300 }]);
      expect(hasMatte(output)).toBe(false);
      const straight = imagePdf(flateObject(pixels(SIDE, SIDE, 3, vivid), MASKED), { 5: flateObject(cover) });
      expect(await colourShift(straight, output, { render })).toBeLessThan(8);
    },
  );

  test("under a picture that is all one colour, shrinks for its mask's sake", async () => {
    const black = flateObject(
      pixels(SIDE / 2, SIDE / 2, 3, () => 0),
      MASKED,
    );
    expect(black.data.length).toBeLessThan(2048);
    const input = withMatte(0, black, photo(SIDE / 2, SIDE / 2, 1));
    const { output, images } = await compressed(input, SMALL);
    expect(images.map(({ width }) => width)).toEqual([200, 200]);
    expect(await colourShift(input, output)).toBeLessThan(4);
  });

  test("stays with a picture that cannot shrink, while another that shares its mask does", async () => {
    const image = flateObject(blended(0, vivid), MASKED);
    const objects = {
      5: flateObject(cover, `${GREY} /Matte [0 0 0]`),
      6: flateObject(blended(0), `${MASKED} /Decode [1 0 1 0 1 0]`),
    };
    const page = {
      content: `${draw("Im", 144)} ${draw("Kept", 72)}`,
      resources: "/XObject << /Im 4 0 R /Kept 6 0 R >>",
    };
    const { output, images } = await compressed(imagePdf(image, objects, page));
    const pairs = images
      .filter(({ softMask }) => softMask)
      .map(({ width, softMask }) => [width, images.find(({ ref }) => ref === softMask).width]);
    expect(pairs).toEqual([
      [300, 300],
      [SIDE, SIDE],
    ]);
    expect(hasMatte(output)).toBe(true);
  });

  test("stays where its mask has another size", async () => {
    const { images } = await compressed(withMatte(0, undefined, photo(400, 400, 1)));
    expect(images.map(({ width }) => width)).toEqual([SIDE, 400]);
  });

  test("does not keep a target from being met closely", async () => {
    const input = withMatte(0, undefined, photo(SIDE, SIDE, 1));
    const atSmall = await compress(input, SMALL);
    const row = await compress(input, { targetBytes: Math.round(1.2 * atSmall.outBytes) });
    expect(row.status).toBe("done");
    expect(row.outBytes).toBeGreaterThan(0.9 * atSmall.outBytes);
  });
});

test("a tablet's page of handwriting, which is nearly blank at 360 dpi, shrinks with its mask", async () => {
  const [width, height] = [1500, 2100];
  const strokes = pixels(width, height, 1, (x, y) =>
    y % 100 < 60
      ? 255 * (2.5 - Math.abs((y % 100) - 30 - 25 * Math.sin(x / 11 + y / 400) * Math.sin(x / 37)))
      : 0,
  );
  const ink = pixels(width, height, 3, (x, y, c) =>
    c === 2 && y > 1500 && strokes.data[y * width + x] ? 200 : 0,
  );
  const page = { size: [300, 420], content: draw("Im", 300, 420) };
  const input = imagePdf(flateObject(ink, MASKED), { 5: flateObject(strokes) }, page);
  const { output, images } = await compressed(input);
  expect(images.map((image) => image.width)).toEqual([625, 625]);
  expect(output.length).toBeLessThan(input.length * 0.3);
  expect(await colourShift(input, output)).toBeLessThan(14);
});
