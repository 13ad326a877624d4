import * as fc from "fast-check";

import { forwardDct, inverseDct, inverseFactors, NATURAL_ORDER } from "@/engine/jpeg/coefficients/dct";
import { Cancelled } from "@/engine/outcomes";
import { forEachRow } from "@/engine/pdf/images/layers/grid";

import { compress } from "../../../support/engine";
import { MARKS, paperwork, scanPdf, SHEET, SHEET_PX } from "../../../support/paperwork";
import { readPdf, renderPage, textContent } from "../../../support/pdf";
import {
  colourShift,
  compressed,
  draw,
  flateObject,
  jpegObject,
  photo,
  pixels,
  predictedObject,
  randomFrom,
  renderWithPdfJs,
} from "../../../support/pdfImages";

const SMALL = { profile: "small" };
const filtersOf = ({ images }) => images.map(({ filter }) => filter).sort();
const LAYERED = ["/CCITTFaxDecode", "/DCTDecode", "/DCTDecode"];

let sheet, image, input, result, before, after;
const view = (bytes) => renderPage(bytes, 0, SHEET_PX[0] / SHEET[0] + 1e-9);
beforeAll(async () => {
  sheet = await paperwork();
  image = await jpegObject(sheet);
  input = scanPdf([image]);
  result = await compressed(input, SMALL);
  [before, after] = [await view(input), await view(result.output)];
});

const colourAt = ({ width, data }, x, y) => [...data.subarray(4 * (y * width + x), 4 * (y * width + x) + 3)];
const toneAt = (page, x, y) => colourAt(page, x, y)[1];

function samplesIn(page, [left, top, width, height]) {
  return Array.from({ length: width * height }, (_, at) =>
    colourAt(page, left + (at % width), top + Math.floor(at / width)),
  );
}

/** How alike a mark is pixel by pixel, from -1 to 1, and how far its mean colour has moved. */
function likeness(box, page = after) {
  const [one, other] = [before, page].map((each) => samplesIn(each, box));
  const mean = (list, channel) => list.reduce((sum, colour) => sum + colour[channel], 0) / list.length;
  const [a, b] = [one, other].map((list) => {
    const middle = mean(list, 1);
    return list.map((colour) => colour[1] - middle);
  });
  const dot = (x, y) => x.reduce((sum, value, at) => sum + value * y[at], 0);
  const tint = Math.max(...[0, 1, 2].map((channel) => Math.abs(mean(one, channel) - mean(other, channel))));
  return { correlation: dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b)), tint };
}

describe("a scanned page on Small", () => {
  test("is one-bit print at 250 dpi over paper at 100, and says so", () => {
    expect(result.images.map(({ width }) => width).sort()).toEqual([300, 750, 94]);
    expect(filtersOf(result)).toEqual(LAYERED);
    expect(result.step).toEqual({
      dpi: 100,
      holdsFor: "all",
      printDpi: 250,
      pages: { sharp: 1, plain: 0 },
      isBelowProfile: false,
    });
  });

  test.each(Object.keys(MARKS))("keeps its %s", (name) => {
    const { correlation, tint } = likeness(MARKS[name]);
    expect(correlation).toBeGreaterThan(0.87);
    expect(tint).toBeLessThan(14);
  });

  test("has no break in a hairline between bold strokes, and loses no decimal point", () => {
    const darkestNear = (x, y) => Math.min(...[-1, 0, 1].map((down) => toneAt(after, x, y + down)));
    for (let x = 46; x < 298; x++) expect(darkestNear(x, 250)).toBeLessThan(180);
    for (let x = 420; x < 690; x += 28) expect(darkestNear(x, 258)).toBeLessThan(150);
  });

  test("keeps light print on a band, and dark print on a grey strip, sharp", () => {
    const count = (page, name, isPrint) =>
      samplesIn(page, MARKS[name]).filter(([, green]) => isPrint(green)).length;
    for (const [name, isPrint] of [
      ["white print on a band", (tone) => tone > 170],
      ["black print on a grey strip", (tone) => tone < 60],
    ]) {
      expect(count(after, name, isPrint) / count(before, name, isPrint)).toBeGreaterThan(0.85);
    }
  });

  test("keeps a signature blue", () => {
    const ink = samplesIn(after, MARKS.signature).filter(([, green]) => green < 110);
    expect(ink.length).toBeGreaterThan(500);
    expect(ink.filter(([red, , blue]) => blue < red + 50).length).toBeLessThan(ink.length / 20);
  });

  test.each(["photo", "pale stamp"])("leaves its %s whole to the paper", async (name) => {
    const plain = await compress(scanPdf([image], { content: `/Faint gs ${draw("Im", ...SHEET)}` }), SMALL);
    const [paper] = (await compressed(plain.output, SMALL)).images;
    const alone = scanPdf([
      { ...image, entries: image.entries.replace("750", "300").replace("1000", "400"), data: paper.data },
    ]);
    const [left, top, width, height] = MARKS[name];
    const inner = [left + 20, top + 20, width - 70, height - 40];
    const [layers, flat] = [after, await view(alone)].map((page) => samplesIn(page, inner).flat());
    expect(layers.reduce((most, sample, at) => Math.max(most, Math.abs(sample - flat[at])), 0)).toBeLessThan(
      4,
    );
  });

  test("looks the same in a second viewer", async () => {
    expect(await colourShift(input, result.output, { render: renderWithPdfJs })).toBeLessThan(30);
  });

  test("is not changed by a second run", async () => {
    expect((await compressed(result.output, SMALL)).images).toEqual(result.images);
  });

  test("keeps its OCR text, its layer and its tag", async () => {
    const content = `${draw("Im", ...SHEET)} 3 Tr ${textContent("Recognised")}`;
    const inLayer = { ...image, entries: `${image.entries} /OC 4 0 R /StructParent 7` };
    const resources = "/XObject << /Im 10 0 R >> /Font << /F1 3 0 R >>";
    const row = await compressed(
      scanPdf([inLayer], { content, resources }, { 4: "<< /Type /OCG /Name (A) >>" }),
      SMALL,
    );
    expect(filtersOf(row)).toEqual(LAYERED);
    expect((await readPdf(row.output)).texts).toEqual(["Recognised"]);
    expect(row.output.toString("latin1")).toMatch(/\/Form[^]{0,200}\/OC \d+ 0 R[^]{0,40}\/StructParent 7/);
  });
});

test.each([
  ["grey", async () => jpegObject(await paperwork({ channels: 1 }))],
  ["deflated", async () => flateObject(sheet)],
  ["deflated behind row filters", async () => predictedObject(sheet)],
  ["of only 150 dpi", async () => jpegObject(await paperwork({ scale: 0.6 }))],
])("a scan that is %s is layered too", async (_title, build) => {
  const row = await compressed(scanPdf([await build()]), SMALL);
  expect(filtersOf(row)).toEqual(LAYERED);
  expect(row.step.printDpi).toBeGreaterThanOrEqual(200);
  expect(likeness([40, 300, 660, 200], await view(row.output)).correlation).toBeGreaterThan(0.85);
});

const withEntries = (entries) => ({ ...image, entries: `${image.entries} ${entries}` });
const speckle = randomFrom(3);
test.each([
  ["on Balanced", () => input, { profile: "balanced" }],
  ["on High", () => input, { profile: "high" }],
  ["that is a photo", async () => scanPdf([await jpegObject(photo(...SHEET_PX))])],
  [
    "that is blank",
    async () => scanPdf([await jpegObject(pixels(...SHEET_PX, 1, () => 235 + 8 * speckle()))]),
  ],
  [
    "that would be larger in layers",
    async () => scanPdf([await jpegObject(pixels(...SHEET_PX, 1, () => (speckle() < 0.06 ? 0 : 250)))]),
  ],
  ["that is drawn translucent", () => scanPdf([image], { content: `/Faint gs ${draw("Im", ...SHEET)}` })],
  ["with a decode table", () => scanPdf([withEntries("/Decode [0 0.9 0 1 0 1]")])],
  ["with a soft mask", () => scanPdf([withEntries("/SMask 4 0 R")], {}, { 4: flateObject(photo(4, 4, 1)) })],
  ["that is a small figure", () => scanPdf([image], { size: [595, 842] })],
])("a picture %s stays a plain JPEG", async (_title, build, options = SMALL) => {
  const row = await compressed(await build(), options);
  expect(filtersOf(row).filter((filter) => filter !== "/FlateDecode")).toEqual(["/DCTDecode"]);
  expect(row.step.printDpi).toBeNull();
});

test("each of several pages gets its own layers", async () => {
  const other = await jpegObject(await paperwork({ seed: 2 }));
  const pages = scanPdf([image, other]);
  const row = await compressed(pages, SMALL);
  expect(row.step.pages).toEqual({ sharp: 2, plain: 0 });
  for (const index of [0, 1]) expect(await colourShift(pages, row.output, { index })).toBeLessThan(20);
});

test.each([
  ["a dark table", () => 25 + 12 * speckle()],
  ["a woven cloth", (x, y) => (x % 14 < 7 && y % 14 < 7 ? 150 : 50)],
])("a sheet that was photographed on %s is layered", async (_title, tableAt) => {
  const [width, height] = [2 * SHEET_PX[0], 2 * SHEET_PX[1]];
  const onTable = pixels(width, height, 3, (x, y, channel) => {
    const isSheet = x >= 300 && x < 300 + sheet.width && y >= 500 && y < 500 + sheet.height;
    return isSheet ? 0.7 * sheet.data[3 * ((y - 500) * sheet.width + x - 300) + channel] : tableAt(x, y);
  });
  const size = SHEET.map((side) => 2 * side);
  const row = await compress(
    scanPdf([await jpegObject(onTable)], { size, content: draw("Im", ...size) }),
    SMALL,
  );
  expect(row.step).toMatchObject({ printDpi: 250, pages: { sharp: 1, plain: 0 } });
});

test("work on a grid pauses between rows, and so can be cancelled", async () => {
  const job = { isDue: () => true, checkpoint: () => Promise.reject(new Cancelled()) };
  const work = jest.fn();
  await expect(forEachRow({ columns: 9, rows: 9, job }, work)).rejects.toThrow(Cancelled);
  expect(work).toHaveBeenCalledTimes(1);
});

test("the two transforms undo each other", () => {
  const factors = inverseFactors(new Uint16Array(64).fill(64));
  const property = fc.property(fc.uint8Array({ minLength: 64, maxLength: 64 }), (samples) => {
    const [exact, block, back] = [new Float64Array(64), new Int32Array(64), new Uint8ClampedArray(64)];
    forwardDct(
      Int16Array.from(samples, (sample) => sample - 128),
      exact,
    );
    NATURAL_ORDER.forEach((at, index) => (block[at] = (exact[at] / 64) * factors[index]));
    inverseDct(block, 0xff, back, 0, 8);
    expect(Math.max(...[...back].map((sample, at) => Math.abs(sample - samples[at])))).toBeLessThanOrEqual(3);
  });
  fc.assert(property, { seed: 1 });
  expect([...NATURAL_ORDER.subarray(0, 7), NATURAL_ORDER[62]]).toEqual([0, 1, 8, 16, 9, 2, 3, 62]);
});
