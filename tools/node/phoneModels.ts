import type { Sharp } from "sharp";

import { fractionOf } from "@/engine/codec/decoding";
import { type Bounds, fitted, type PixelSize } from "@/engine/codec/size";
import type { CodecFormat } from "@/engine/ports";

import { encode, openPicture } from "./sharp";

/** Three channels, or four with alpha. */
export interface Pixels extends PixelSize {
  readonly channels: 3 | 4;
  readonly data: Uint8Array;
  /** Of Android's bitmap for these pixels and of those that led to it, none of which is freed on the way. */
  readonly bitmapBytes: number;
  /** Whether Apple's encoder would write them as one channel. */
  readonly isGrey?: boolean;
}

/** What expo-image-manipulator does on one kind of phone: its resampling, quality scale and Huffman tables. */
export interface PhoneModel {
  readonly skipsPixels: boolean;
  decode(file: string | Uint8Array, bounds: Bounds): Promise<Pixels>;
  encode(pixels: Pixels, format: CodecFormat, setting: number): Promise<Buffer>;
}

const MAX_JPEG_DIVISOR = 8;
const BITMAP_BYTES_PER_PIXEL = 4;
/** Past this, Android is taken to end the app. It is a choice, since each phone has a limit of its own. */
const BITMAP_BUDGET_BYTES = 340_000_000;
/**
 * Apple's settings, and libjpeg's qualities for them. The inner points are from users' reports, of tables
 * (pqina/filepond#376) and of file sizes (fengyuanchen/compressorjs#132); the ends are assumed.
 */
const APPLE_SCALE = [
  [0, 20],
  [0.3, 50],
  [0.5, 80],
  [0.85, 95],
  [1, 100],
];

function withBitmap({ width, height }: PixelSize, heldBytes: number): number {
  const bytes = heldBytes + width * height * BITMAP_BYTES_PER_PIXEL;
  if (bytes > BITMAP_BUDGET_BYTES) throw new Error(`Out of memory: ${bytes} bytes of bitmaps`);
  return bytes;
}

async function pixelsOf(picture: Sharp, { width, height }: PixelSize, bitmapBytes = 0): Promise<Pixels> {
  const { data, info } = await picture
    .resize(width, height, { fit: "fill" })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width, height, channels: info.channels === 4 ? 4 : 3, data, bitmapBytes };
}

const pictureOf = ({ data, width, height, channels }: Pixels): Sharp =>
  openPicture(data, { width, height, channels });

/** Each new pixel mixes the four around one point, which `placeOf` gives for either axis. */
function sampled(from: Pixels, size: PixelSize, placeOf: (index: number, ratio: number) => number): Pixels {
  const { channels, data: source } = from;
  const bitmapBytes = withBitmap(size, from.bitmapBytes);
  const places = (side: keyof PixelSize): number[] =>
    Array.from({ length: size[side] }, (_, index) =>
      Math.max(0, Math.min(from[side] - 1, placeOf(index, from[side] / size[side]))),
    );
  const data = new Uint8ClampedArray(size.width * size.height * channels);
  const columns = places("width");
  const sums = new Float64Array(4);
  const add = (x: number, y: number, share: number): void => {
    const at = (y * from.width + x) * channels;
    // A bitmap's colours are multiplied by their alpha.
    const weight = channels === 4 ? share * source[at + 3] : share;
    for (let channel = 0; channel < 3; channel++) sums[channel] += weight * source[at + channel];
    sums[3] += weight;
  };
  let at = 0;
  for (const y of places("height")) {
    for (const x of columns) {
      const [across, down] = [x % 1, y % 1];
      sums.fill(0);
      add(Math.floor(x), Math.floor(y), (1 - across) * (1 - down));
      add(Math.ceil(x), Math.floor(y), across * (1 - down));
      add(Math.floor(x), Math.ceil(y), (1 - across) * down);
      add(Math.ceil(x), Math.ceil(y), across * down);
      for (let channel = 0; channel < 3; channel++) data[at++] = sums[channel] / sums[3];
      if (channels === 4) data[at++] = sums[3];
    }
  }
  return { ...size, channels, data: new Uint8Array(data.buffer), bitmapBytes };
}

/** Android's `Bitmap.createScaledBitmap`: bilinear, however far it shrinks. */
export function resized(from: Pixels, size: PixelSize): Pixels {
  if (size.width === from.width && size.height === from.height) return from;
  return sampled(from, size, (index, ratio) => (index + 0.5) * ratio - 0.5);
}

/** Skia's `inSampleSize`: one pixel of each square, and the rest are left out. */
function thinned(from: Pixels, step: number): Pixels {
  if (step === 1) return from;
  const size = { width: Math.floor(from.width / step), height: Math.floor(from.height / step) };
  return sampled(from, size, (index) => index * step + step / 2);
}

const android: PhoneModel = {
  skipsPixels: true,
  /** As Glide's Downsampler: by a power of two, of which libjpeg averages up to 8, and then bilinear. */
  async decode(file, bounds) {
    const { format, autoOrient: whole } = await openPicture(file).metadata();
    const size = fitted(whole, bounds);
    const step = 2 ** Math.floor(Math.log2(Math.min(whole.width / size.width, whole.height / size.height)));
    const divisor = format === "jpeg" ? Math.min(step, MAX_JPEG_DIVISOR) : 1;
    const fraction = fractionOf(whole, divisor);
    const decoded = await pixelsOf(openPicture(file), fraction, withBitmap(fraction, 0));
    const sample = thinned(decoded, step / divisor);
    return resized(sample, fitted(sample, bounds));
  },
  encode: (pixels, format, setting) =>
    encode(pictureOf(pixels), format, {
      quality: Math.max(1, Math.trunc(setting * 100)),
      optimiseCoding: true,
    }),
};

const ios: PhoneModel = {
  skipsPixels: false,
  async decode(file, bounds) {
    const { autoOrient: whole, channels } = await openPicture(file).metadata();
    return { ...(await pixelsOf(openPicture(file), fitted(whole, bounds))), isGrey: channels <= 2 };
  },
  encode(pixels, format, setting) {
    const above = APPLE_SCALE.findIndex(([point], index) => index > 0 && point >= setting);
    const [[low, lowQuality], [high, highQuality]] = APPLE_SCALE.slice(above - 1);
    const quality = Math.round(lowQuality + ((highQuality - lowQuality) * (setting - low)) / (high - low));
    const picture = pictureOf(pixels).toColourspace(pixels.isGrey ? "b-w" : "srgb");
    return encode(picture, format, { quality, optimiseCoding: false });
  },
};

export const PHONE_MODELS = { ios, android };

export function chosenPhoneModel(): PhoneModel | undefined {
  const name = process.env.PHONE_CODEC;
  if (!name) return undefined;
  if (name !== "ios" && name !== "android") throw new Error("PHONE_CODEC must be ios or android.");
  return PHONE_MODELS[name];
}
