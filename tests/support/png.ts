import { deflateSync } from "node:zlib";

import sharp from "sharp";

import { iptcBlock, richExif, withExifPrefix, xmpPacket } from "./exif";

const SIGNATURE = Buffer.from("\x89PNG\r\n\x1a\n", "latin1");
const CHANNELS = { 0: 1, 2: 3, 3: 1, 4: 2, 6: 4 };
/** The pass of each pixel in an 8 × 8 tile. */
const ADAM7 = [
  "16462646",
  "77777777",
  "56565656",
  "77777777",
  "36463646",
  "77777777",
  "56565656",
  "77777777",
];
const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  for (let bit = 0; bit < 8; bit++) byte = byte & 1 ? 0xedb88320 ^ (byte >>> 1) : byte >>> 1;
  return byte;
});

const join = (parts) =>
  Buffer.concat(
    parts.map((part) => (typeof part === "string" ? Buffer.from(part, "latin1") : Buffer.from(part))),
  );

export const uint32 = (...values) =>
  join(values.map((value) => [value >>> 24, value >>> 16, value >>> 8, value]));

/** Each part is text or bytes. */
export function chunk(type, ...parts) {
  const body = join([type, ...parts]);
  const crc = body.reduce((sum, byte) => CRC_TABLE[(sum ^ byte) & 255] ^ (sum >>> 8), -1);
  return join([uint32(body.length - 4), body, uint32(~crc)]);
}

export function chunksOf(file) {
  const chunks = [];
  for (let at = SIGNATURE.length; at < file.length; at += 12 + file.readUInt32BE(at)) {
    const data = file.subarray(at + 8, at + 8 + file.readUInt32BE(at));
    chunks.push({ type: file.toString("latin1", at + 4, at + 8), data });
  }
  return chunks;
}

export const typesOf = (file) => chunksOf(file).map(({ type }) => type);
export const dataIn = (file, type) =>
  join(chunksOf(file).flatMap((each) => (each.type === type ? [each.data] : [])));

/** Even-looking numbers from 0 to 1 that are the same on every run. */
export function noise(x, y, channel = 0) {
  const value = Math.sin(x * 12.9898 + y * 78.233 + channel * 37.719) * 43758.5453;
  return value - Math.floor(value);
}

/** Soft colour with a little grain. */
export const photo = (x, y) =>
  [x / 23, y / 17, (x + y) / 41].map((phase, channel) =>
    Math.round(125 + 110 * Math.sin(phase) + 6 * noise(x, y, channel)),
  );

function packRow(samples, depth) {
  const row = Buffer.alloc(Math.ceil((samples.length * depth) / 8));
  samples.forEach((sample, index) => {
    if (depth === 16) row.writeUInt16BE(sample, 2 * index);
    else row[(index * depth) >> 3] |= sample << (8 - depth - ((index * depth) & 7));
  });
  return row;
}

/** One row under the given filter, as the PNG specification words it. */
export function filterRow(filter, row, above, pixelBytes) {
  const filtered = row.map((value, at) => {
    const [left, up, corner] = [row[at - pixelBytes] ?? 0, above[at] ?? 0, above[at - pixelBytes] ?? 0];
    const gap = (each) => Math.abs(left + up - corner - each);
    const paeth = [left, up, corner].reduce((best, each) => (gap(each) < gap(best) ? each : best));
    return value - [0, left, up, (left + up) >> 1, paeth][filter];
  });
  return join([[filter], filtered]);
}

/** The rows take each filter in turn. */
function scanlines({ width, height, depth, colourType, interlaced, pixel }) {
  const lines = [];
  for (const pass of interlaced ? "1234567" : "1") {
    let above = [];
    for (let y = 0; y < height; y++) {
      const columns = [...Array(width).keys()].filter((x) => !interlaced || ADAM7[y % 8][x % 8] === pass);
      if (columns.length === 0) continue;
      const row = packRow(
        columns.flatMap((x) => pixel(x, y)),
        depth,
      );
      lines.push(filterRow(lines.length % 5, row, above, Math.ceil((CHANNELS[colourType] * depth) / 8)));
      above = row;
    }
  }
  return join(lines);
}

/** `pixel(x, y)` gives the samples; `coded` replaces the zlib stream; `before` and `after` are chunks around it. */
export function buildPng(options = {}) {
  const shape = {
    width: 48,
    height: 32,
    depth: 8,
    colourType: 2,
    interlaced: false,
    pixel: photo,
    ...options,
  };
  const { before = [], after = [], trailer = "", idatBytes = Infinity, level = 0 } = options;
  const coded = options.coded ?? deflateSync(scanlines(shape), { level });
  const parts = [];
  for (let at = 0; at < coded.length; at += idatBytes)
    parts.push(chunk("IDAT", coded.subarray(at, at + idatBytes)));
  const coding = [shape.depth, shape.colourType, 0, 0, Number(shape.interlaced)];
  const header = chunk("IHDR", uint32(shape.width, shape.height), coding);
  return join([SIGNATURE, header, ...before, ...parts, ...after, options.end ?? chunk("IEND"), trailer]);
}

export function animatedPng({ before = [], after = [] } = {}) {
  const frame = (sequence) => chunk("fcTL", uint32(sequence, 48, 32, 0, 0), [0, 1, 0, 10, 0, 0]);
  const second = dataIn(buildPng({ pixel: (x, y) => photo(y, x) }), "IDAT");
  return buildPng({
    before: [chunk("acTL", uint32(2, 0)), ...before, frame(0)],
    after: [frame(1), chunk("fdAT", uint32(2), second), ...after],
  });
}

export const text = (keyword, value) => chunk("tEXt", keyword, [0], value);
export const packedText = (keyword, value) => chunk("zTXt", keyword, [0, 0], deflateSync(value));
export const xmpChunk = (packet, isPacked = false) =>
  chunk("iTXt", "XML:com.adobe.xmp", [0, Number(isPacked), 0, 0, 0], isPacked ? deflateSync(packet) : packet);
export const profileChunk = (name, profile) => chunk("iCCP", name, [0, 0], deflateSync(profile));

/** As ImageMagick stores a JPEG's blocks. */
export function rawProfile(name, block) {
  const hex = Buffer.from(block).toString("hex").replace(/.{72}/g, "$&\n");
  return packedText(`Raw profile type ${name}`, `\n${name}\n${String(block.length).padStart(8)}\n${hex}\n`);
}

/** One of sharp's own profiles: "p3" or "srgb". */
export async function iccProfile(name) {
  return (await sharp(await sharp(buildPng()).withIccProfile(name).png().toBuffer()).metadata()).icc;
}

/** The stored numbers as upright RGBA, read by libvips with no colour conversion. */
export async function rgbaOf(file) {
  const picture = sharp(file, { autoOrient: true, ignoreIcc: true }).toColourspace("srgb").ensureAlpha();
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** In levels of 255, with colours weighed by their alpha. */
export function meanDifference(first, second) {
  const shown = ({ data }, at) => (at % 4 === 3 ? data[at] : (data[at] * data[at | 3]) / 255);
  return (
    first.data.reduce((sum, _, at) => sum + Math.abs(shown(first, at) - shown(second, at)), 0) /
    first.data.length
  );
}

export async function samples() {
  const small = { width: 24, height: 16, level: 6 };
  const metadata = [
    chunk("eXIf", richExif({ orientation: 6 })),
    xmpChunk(xmpPacket({ "dc:creator": ["Someone"] }), true),
    rawProfile("exif", withExifPrefix(richExif())),
    rawProfile("iptc", iptcBlock({ 90: "Paris" })),
    text("Software", "Editor"),
    chunk("pHYs", uint32(5669, 5669), [1]),
  ];
  const palette = [chunk("PLTE", [255, 0, 0, 0, 255, 0, 0, 0, 255, 9, 9, 9]), chunk("tRNS", [0, 128])];
  return [
    buildPng({
      ...small,
      before: [profileChunk("Mine", await iccProfile("p3")), ...metadata],
      trailer: "more",
    }),
    buildPng({ ...small, colourType: 6, interlaced: true, pixel: (x, y) => [...photo(x, y), 11 * x] }),
    buildPng({
      ...small,
      colourType: 3,
      depth: 2,
      before: palette,
      idatBytes: 9,
      pixel: (x, y) => [(x ^ y) & 3],
    }),
    buildPng({
      ...small,
      colourType: 0,
      depth: 16,
      before: [chunk("tRNS", [0, 0])],
      pixel: (x, y) => [x * y * 150],
    }),
    buildPng({
      ...small,
      width: 2600,
      height: 2,
      before: [chunk("gAMA", uint32(55_000))],
      pixel: (x) => [x >> 4, 0, 9],
    }),
    animatedPng({ after: [chunk("tIME", [7, 232, 1, 2, 3, 4, 5])] }),
  ];
}
