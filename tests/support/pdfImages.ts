import { execFileSync } from "node:child_process";

import { PDFDocument, PDFName, PDFRawStream } from "pdf-lib";
import sharp from "sharp";

import { compress } from "./engine";
import { flateStream, jpegImage, pagePdf, renderPage } from "./pdf";

const SPACES = { 1: "/DeviceGray", 3: "/DeviceRGB", 4: "/DeviceCMYK" };

/** `{ width, height, channels, data }`, with each sample from `sampleAt(x, y, channel)`. */
export function pixels(width, height, channels, sampleAt) {
  const data = new Uint8ClampedArray(width * height * channels);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++) for (let c = 0; c < channels; c++) data[at++] = sampleAt(x, y, c);
  }
  return { width, height, channels, data: Buffer.from(data.buffer) };
}

export function randomFrom(seed) {
  let state = seed;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

/** Smooth, unlike in each channel and corner, and grainy. */
export function photo(width, height, channels = 3, { seed = 1, grain = 16 } = {}) {
  const random = randomFrom(seed);
  const wave = (x, y, c) => Math.sin((x / width) * (3 + c) + seed) * Math.cos((y / height) * (5 - c) + c);
  return pixels(width, height, channels, (x, y, c) => 128 + 90 * wave(x, y, c) + grain * (random() - 0.5));
}

/** Rows of dark marks, like print, on white. */
export function lineArt(width, height, channels = 3) {
  const random = randomFrom(7);
  const marks = Array.from({ length: 1 << 16 }, () => (random() < 0.3 ? Math.floor(random() * 120) : 255));
  return pixels(width, height, channels, (x, y, c) =>
    y % 16 < 7 ? Math.max(marks[((x >> 1) * 131 + y * 977) & 0xffff], c * 40) : 255,
  );
}

const raw = ({ width, height, channels, data }) => sharp(data, { raw: { width, height, channels } });
const spaceOf = ({ channels }) => `/ColorSpace ${SPACES[channels]}`;

/** `edit` takes and gives a sharp pipeline. */
export function jpegOf(picture, options = {}, edit = (pipeline) => pipeline) {
  const pipeline = picture.channels === 1 ? raw(picture).toColourspace("b-w") : raw(picture);
  return edit(pipeline)
    .jpeg({ quality: 95, optimiseCoding: false, ...options })
    .toBuffer();
}

export async function jpegObject(picture, entries = spaceOf(picture), options = {}) {
  return jpegImage(await jpegOf(picture, options), picture.width, picture.height, entries);
}

export function flateObject(picture, entries = spaceOf(picture), bits = 8) {
  const { width, height, data } = picture;
  return flateStream(
    `/Subtype /Image /Width ${width} /Height ${height} /BitsPerComponent ${bits} ${entries}`,
    data,
  );
}

/** As a PNG holds it, each row the difference from the one above. */
export function predictedObject(picture) {
  const { width, height, channels, data } = picture;
  const rowBytes = width * channels;
  const filtered = Buffer.alloc((rowBytes + 1) * height, 2);
  data.forEach(
    (sample, at) => (filtered[at + Math.floor(at / rowBytes) + 1] = sample - (data[at - rowBytes] ?? 0)),
  );
  const parms = `/DecodeParms << /Predictor 15 /Colors ${channels} /Columns ${width} >>`;
  return flateObject({ ...picture, data: filtered }, `${spaceOf(picture)} ${parms}`);
}

/** The same picture with its samples cut to `bits` each, or widened to 16. */
export function packed(picture, bits) {
  const { width, height, channels, data } = picture;
  const rowBytes = Math.ceil((width * channels * bits) / 8);
  const bytes = Buffer.alloc(rowBytes * height);
  data.forEach((sample, index) => {
    const bit = (index % (width * channels)) * bits;
    const at = Math.floor(index / (width * channels)) * rowBytes + (bit >> 3);
    if (bits === 16) bytes.set([sample, 255 - sample], at);
    else bytes[at] |= (sample >> (8 - bits)) << (8 - bits - (bit & 7));
  });
  return { ...picture, data: bytes };
}

export const draw = (name, width, height = width) => `q ${width} 0 0 ${height} 0 0 cm /${name} Do Q`;
export const BLUE_GROUND = "0.2 0.4 0.9 rg 0 0 999 999 re f 0.9 0.1 0.1 rg";

/** One page of 144 pt, which the image (object 4) fills: 600 px make 300 dpi. */
export function imagePdf(image, objects = {}, page = {}) {
  const content = `${BLUE_GROUND} ${draw("Im", 144)}`;
  return pagePdf([{ size: [144, 144], content, resources: "/XObject << /Im 4 0 R >>", ...page }], {
    objects: { 4: image, ...objects },
  });
}

/** Every image stream in the file, as pdf-lib's own reader finds it. */
export async function imagesIn(bytes) {
  const { context } = await PDFDocument.load(new Uint8Array(bytes));
  const streams = context.enumerateIndirectObjects().filter(([, object]) => object instanceof PDFRawStream);
  const entry = (stream, key) => stream.dict.get(PDFName.of(key))?.toString();
  return streams
    .filter(([, stream]) => entry(stream, "Subtype") === "/Image")
    .map(([ref, stream]) => ({
      ref: ref.toString(),
      width: Number(entry(stream, "Width")),
      height: Number(entry(stream, "Height")),
      filter: entry(stream, "Filter"),
      space: entry(stream, "ColorSpace"),
      family: stream.dict.lookup(PDFName.of("ColorSpace"))?.get?.(0).toString(),
      softMask: entry(stream, "SMask"),
      data: Buffer.from(stream.contents),
    }));
}

/** The row of a compressed file, with its result's `images`. */
export async function compressed(bytes, options = {}) {
  const row = await compress(bytes, options);
  return { ...row, images: await imagesIn(row.output) };
}

const PDF_JS_SCRIPT = `
  import { readFileSync } from "node:fs";
  import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";
  const pdf = await getDocument({ data: new Uint8Array(readFileSync(0)), verbosity: 0 }).promise;
  const page = await pdf.getPage(1);
  const viewport = page.getViewport({ scale: 1 });
  const { canvas, context } = pdf.canvasFactory.create(viewport.width, viewport.height);
  await page.render({ canvas, viewport }).promise;
  const { width, height, data } = context.getImageData(0, 0, canvas.width, canvas.height);
  console.log(JSON.stringify({ width, height, data: [...data] }));`;

/** The first page. pdf.js is an ES module, which Jest cannot load. */
export async function renderWithPdfJs(bytes) {
  const output = execFileSync(process.execPath, ["--input-type=module", "-e", PDF_JS_SCRIPT], {
    input: bytes,
  });
  return JSON.parse(output.toString());
}

/** The most, of 255, by which any channel of any 8 px block differs between two files' pages. */
export async function colourShift(one, other, { index = 0, otherIndex = index, render = renderPage } = {}) {
  const [before, after] = [await render(one, index), await render(other, otherIndex)];
  const sums = new Float64Array(before.data.length);
  for (let at = 0; at < before.data.length; at++) {
    const [x, y] = [(at >> 2) % before.width, Math.floor((at >> 2) / before.width)];
    sums[((y >> 3) * before.width + (x >> 3)) * 4 + (at & 3)] += before.data[at] - after.data[at];
  }
  return sums.reduce((most, sum) => Math.max(most, Math.abs(sum) / 64), 0);
}

export async function samples() {
  const palette = photo(16, 16).data.toString("hex");
  const form = flateStream(
    "/Subtype /Form /BBox [0 0 20 20] /Matrix [1 0 0 1 0 0] /Resources << /XObject << /A 5 0 R /B 7 0 R >> >>",
    `(a(b)) Tj BI /W 1 /H 1 /BPC 8 /CS /G ID x EI ${draw("A", 12)} ${draw("B", 12)}`,
  );
  const objects = {
    4: await jpegObject(photo(72, 72)),
    5: flateObject(photo(56, 56, 1), `/ColorSpace [/Indexed /DeviceRGB 255 <${palette}>] /SMask 6 0 R`),
    6: predictedObject(photo(64, 64, 1)),
    7: flateObject(packed(photo(160, 160, 1, { grain: 250 }), 1), "/ImageMask true", 1),
    8: form,
    9: flateObject(photo(32, 32, 4)),
  };
  const page = {
    content: `${draw("Im", 12)} ${draw("Ink", 8)} /Form Do`,
    resources: "/XObject << /Im 4 0 R /Form 8 0 R /Ink 9 0 R >>",
    entries: "/Annots [<< /Subtype /Stamp /Rect [0 0 20 20] /AP << /N 8 0 R >> >>]",
  };
  return [pagePdf([page], { objects })];
}
