import { hasText } from "../bytes/fields";
import { type Job, withJob } from "../job";
import { readHeader } from "../jpeg/header";
import { isSideways } from "../metadata/drawing";
import type { Codec, Conversion, Host } from "../ports";
import { type Bounds, fitted, type PixelSize, scaleToFit } from "./size";

/** The sizes to take a decoded picture through, one bilinear resize each. */
export type Resizes = (decoded: PixelSize) => PixelSize[];

export interface ResizingCodec extends Codec {
  convert(conversion: Conversion, output: string, resizes?: Resizes): Promise<void>;
}

const JPEG_SIGNATURE = "\xff\xd8";
/** libjpeg averages while it decodes, at these fractions of the size only. */
const JPEG_DIVISORS = [8, 4, 2];
/** Up to this ratio, a bilinear resize keeps three quarters of any one-pixel line. Near 2 it can lose it all. */
const MAX_STEP_RATIO = 1.5;
const UNBOUNDED: Bounds = { maxWidth: 0xffff, maxHeight: 0xffff };

/**
 * For a codec that shrinks by skipping pixels, as Android's does. It decodes a picture whole, or a JPEG at a
 * fraction that is averaged, and gets to the wanted size in steps to which every pixel contributes.
 */
export function averaging(host: Host & { readonly codec: ResizingCodec }): Codec["convert"] {
  return async (conversion, output) => {
    const jpeg = await withJob(host, {}, (job) => uprightJpegSize(conversion.input, job));
    const bounds = jpeg ? decodingBounds(jpeg, conversion) : UNBOUNDED;
    await host.codec.convert({ ...conversion, ...bounds }, output, (decoded) =>
      stepsBetween(decoded, fitted(jpeg ?? decoded, conversion)),
    );
  };
}

async function uprightJpegSize(path: string, job: Job): Promise<PixelSize | null> {
  const file = await job.open(path);
  if (!hasText(await file.read(0, JPEG_SIGNATURE.length), JPEG_SIGNATURE)) return null;
  const { width, height, drawing } = await readHeader(file, job);
  return isSideways(drawing.orientation) ? { width: height, height: width } : { width, height };
}

/** Rounded down, since the decoder takes a fraction only where the bounds leave room for none larger. */
function decodingBounds(size: PixelSize, wanted: Bounds): Bounds {
  const fractions = JPEG_DIVISORS.map((divisor) => ({
    maxWidth: Math.floor(size.width / divisor),
    maxHeight: Math.floor(size.height / divisor),
  }));
  return fractions.find((bounds) => scaleToFit(size, bounds) >= scaleToFit(size, wanted)) ?? UNBOUNDED;
}

function stepsBetween(from: PixelSize, goal: PixelSize): PixelSize[] {
  if (from.width === goal.width && from.height === goal.height) return [];
  const next = { width: nextSide(from.width, goal.width), height: nextSide(from.height, goal.height) };
  return [next, ...stepsBetween(next, goal)];
}

/** Halving is an exact average, but only of an even side: on an odd one the samples drift onto single pixels. */
function nextSide(px: number, goalPx: number): number {
  if (px <= goalPx) return goalPx;
  if (px % 2 === 0 && px >= 2 * goalPx) return px / 2;
  const halvablePx = goalPx * 2 ** Math.floor(Math.log2(px / goalPx));
  return px <= MAX_STEP_RATIO * halvablePx ? halvablePx : Math.round(Math.sqrt(px * halvablePx));
}
