/** JPEG files for tests, written and read with no help from the engine. */
import sharp from "sharp";

import { appleMakerNote, exifBlock, iptcBlock, photoshopBlock, richExif, short, xmpPacket } from "./exif";
import { codedJpeg } from "./jpegBlocks";

const bytesOf = (part) => (typeof part === "string" ? Buffer.from(part, "latin1") : Buffer.from(part));
export const joined = (...parts) => Buffer.concat(parts.map(bytesOf));

function uint32s(...values) {
  const bytes = Buffer.alloc(4 * values.length);
  values.forEach((value, index) => bytes.writeUInt32BE(value, 4 * index));
  return bytes;
}

export function segment(marker, ...parts) {
  const body = joined(...parts);
  return joined([0xff, marker, (body.length + 2) >> 8, (body.length + 2) & 0xff], body);
}

export const exifSegment = (block) => segment(0xe1, "Exif\0\0", block);
export const xmpSegment = (packet) => segment(0xe1, "http://ns.adobe.com/xap/1.0/\0", packet);
const isoSegment = (...parts) => segment(0xe2, "urn:iso:std:iso:ts:21496:-1\0", ...parts);
export const profileSegment = (profile) => segment(0xe2, "ICC_PROFILE\0\x01\x01", profile);
export const orientationSegment = (value) => exifSegment(exifBlock({ main: [short(0x0112, value)] }));

/** Puts segments right after the start marker. */
export const withSegments = (jpeg, ...segments) => joined(jpeg.subarray(0, 2), ...segments, jpeg.subarray(2));

/** Colour gradients with grain and a red corner at the top left, as a sharp pipeline. */
export function scene(width = 96, height = 64) {
  const pixels = Buffer.alloc(width * height * 3);
  for (let at = 0, seed = 1; at < width * height; at++) {
    const [x, y] = [(at % width) / width, Math.floor(at / width) / height];
    seed = (seed * 48271) % 0x7fffffff;
    const colour = x < 0.25 && y < 0.25 ? [220, 30, 30] : [30 + 90 * x, 60 + 160 * y, 220 - 170 * x];
    colour.forEach((value, channel) => (pixels[3 * at + channel] = value + (seed % 24)));
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export const photo = (width = 96, height = 64, options = {}) =>
  scene(width, height)
    .jpeg({ quality: 95, optimiseCoding: false, ...options })
    .toBuffer();

/** The bytes of one of sharp's built-in profiles: "srgb", "p3" or "cmyk". */
export async function builtInProfile(name) {
  return (await sharp(await scene(8, 8).withIccProfile(name).jpeg().toBuffer()).metadata()).icc;
}

/** The decoded samples, with no orientation or profile applied. Any warning from the decoder is an error. */
export async function samplesOf(jpeg) {
  const { space } = await sharp(jpeg).metadata();
  const picture = sharp(jpeg, { ignoreIcc: true, failOn: "warning" });
  return picture.pipelineColourspace(space).toColourspace(space).raw().toBuffer();
}

/** As a gallery shows it: upright, in sRGB, and small enough that grain does not count. */
export const viewOf = (jpeg) =>
  sharp(jpeg, { autoOrient: true }).resize(16, 16, { fit: "fill" }).toColourspace("srgb").raw().toBuffer();

export function meanDifference(a, b) {
  return a.reduce((sum, value, at) => sum + Math.abs(value - b[at]), 0) / a.length;
}

/** The first picture's segments, each scan with its coded data, and the bytes after its end. */
export function partsOf(jpeg) {
  const segments = [];
  let at = 2;
  while (jpeg[at + 1] !== 0xd9) {
    const marker = jpeg[at + 1];
    let end = at + 2 + jpeg.readUInt16BE(at + 2);
    while (marker === 0xda && !(jpeg[end] === 0xff && jpeg[end + 1] > 0 && jpeg[end + 1] >> 3 !== 0x1a))
      end++;
    segments.push({ marker, start: at, body: jpeg.subarray(at + 4, end) });
    at = end;
  }
  return { segments, trailer: jpeg.subarray(at + 2) };
}

export const codingOf = (jpeg) =>
  partsOf(jpeg).segments.flatMap(({ marker, body }) => (marker < 0xe0 ? [body] : []));

/** `main` with a multi-picture index, followed by the pictures. A picture's type 0x010001 marks a preview. */
export function withPictures(main, pictures) {
  const count = 1 + pictures.length;
  const index = (entries) =>
    segment(
      0xe2,
      "MPF\0MM\0*\0\0\0\x08\0\x01\xb0\x02\0\x07",
      uint32s(16 * count, 26, 0),
      uint32s(...entries),
    );
  let start = main.length + index(new Array(4 * count).fill(0)).length;
  const entries = [0x030000, start, 0, 0];
  for (const { bytes, type = 0 } of pictures) {
    entries.push(type, bytes.length, start - 10, 0);
    start += bytes.length;
  }
  return joined(withSegments(main, index(entries)), ...pictures.map(({ bytes }) => bytes));
}

/** Every picture that a big-endian multi-picture index lists, cut out by its offset and length. */
export function indexedPictures(jpeg) {
  const index = partsOf(jpeg).segments.find(({ body }) => body.toString("latin1", 0, 4) === "MPF\0");
  const tiff = index.body.subarray(4);
  const entry = tiff.indexOf(bytesOf("\xb0\x02\0\x07"));
  return Array.from({ length: tiff.readUInt32BE(entry + 4) / 16 }, (_, number) => {
    const at = tiff.readUInt32BE(entry + 8) + 16 * number;
    const start = number === 0 ? 0 : index.start + 8 + tiff.readUInt32BE(at + 8);
    return jpeg.subarray(start, start + tiff.readUInt32BE(at + 4));
  });
}

export const ISO_PARAMETERS = joined(
  Buffer.alloc(4),
  [0x40],
  uint32s(0, 1, 2, 1, 0, 1, 2, 1, 1, 1, 1, 64, 1, 64),
);

/** The segments that tie a main picture and its gain map together, in each maker's way. */
const GAIN_MAP_STYLES = {
  ultraHdr: (secret) => ({
    main: [xmpSegment(xmpPacket({ "hdrgm:Version": "1.0", "xmp:CreatorTool": secret }))],
    map: [xmpSegment(xmpPacket({ "hdrgm:Version": "1.0", "hdrgm:GainMapMax": "2.5", "tiff:Model": secret }))],
  }),
  apple: (secret) => ({
    main: [exifSegment(exifBlock({ exif: [appleMakerNote(secret)] }))],
    map: [xmpSegment(xmpPacket({ "HDRGainMap:HDRGainMapVersion": "65536", "tiff:Model": secret }))],
  }),
  iso: (secret) => ({ main: [isoSegment(Buffer.alloc(4))], map: [isoSegment(ISO_PARAMETERS, secret)] }),
};

/** An HDR photo. `before` lists pictures to put between it and its gain map. */
export async function hdrPhoto(style, { secret = "SECRET", before = [], size = [96, 64] } = {}) {
  const segments = GAIN_MAP_STYLES[style](secret);
  const map = withSegments(await scene(24, 16).toColourspace("b-w").jpeg().toBuffer(), ...segments.map);
  const main = withSegments(await photo(...size), ...segments.main);
  return { map, file: withPictures(main, [...before, { bytes: map }]) };
}

/** Small files that between them reach every part of the JPEG code. */
export async function samples() {
  const iptc = photoshopBlock({ 0x0404: iptcBlock({ 80: "Author", 90: "City" }) });
  const rich = withSegments(
    await photo(40, 24),
    segment(0xe0, "JFIF\0\x01\x01\0\0\x01\0\x01\x01\x01abc"),
    exifSegment(richExif({ orientation: 6 })),
    xmpSegment(xmpPacket({ "dc:creator": ["Author"] })),
    profileSegment(await builtInProfile("p3")),
    segment(0xed, iptc),
    segment(0xfe, "Comment"),
  );
  const blockAt = (channel, x, y) => [9 * x - 7 * y + channel, 5, -1, 0, 0, 1];
  const hdr = await Promise.all(
    Object.keys(GAIN_MAP_STYLES).map((style) => hdrPhoto(style, { size: [32, 16] })),
  );
  return [
    joined(rich, "trailer"),
    await photo(40, 24, { progressive: true }),
    codedJpeg({ width: 24, height: 17, sampling: [[1, 1]], blockAt }),
    codedJpeg({
      width: 33,
      height: 20,
      sampling: [
        [2, 1],
        [1, 1],
        [1, 1],
      ],
      restartInterval: 2,
      blockAt,
    }),
    withSegments(
      codedJpeg({ width: 24, height: 16, sampling: new Array(4).fill([1, 1]), blockAt }),
      segment(0xee, "Adobe\0\x64\0\0\0\0\x02"),
    ),
    ...hdr.map(({ file }) => file),
  ].map((bytes) => new Uint8Array(bytes));
}
