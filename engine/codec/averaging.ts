import { hasText, uintBytes } from "../bytes/fields";
import { copyInto, subSource } from "../bytes/sources";
import { type Job, type OpenFile, withJob } from "../job";
import { readHeader } from "../jpeg/header";
import { headerSegments, readHeaderLayout } from "../jpeg/segments";
import { isSideways } from "../metadata/drawing";
import { Refusal } from "../outcomes";
import type { Codec, Conversion, Host } from "../ports";
import { canDecodeJpeg, fractionOf, jpegDivisor } from "./decoding";
import { type Bounds, fitted, type PixelSize, scaleToFit } from "./size";

/** The sizes to take a decoded picture through, one bilinear resize each. */
export type Resizes = (decoded: PixelSize) => PixelSize[];

export interface ResizingCodec extends Codec {
  convert(conversion: Conversion, output: string, resizes?: Resizes): Promise<void>;
}

/** What the codec is to decode, and the size that the result is to have where that is known beforehand. */
interface Decoding extends Bounds {
  readonly input: string;
  readonly goal?: PixelSize;
}

const JPEG_SIGNATURE = "\xff\xd8";
/** Up to this ratio, a bilinear resize keeps three quarters of any one-pixel line. Near 2 it can lose it all. */
const MAX_STEP_RATIO = 1.5;
const UNBOUNDED: Bounds = { maxWidth: 0xffff, maxHeight: 0xffff };

/**
 * For a codec that shrinks by skipping pixels, as Android's does. It decodes a picture whole, or a JPEG at a
 * fraction that is averaged, and gets to the wanted size in steps to which every pixel contributes.
 */
export function averaging(host: Host & { readonly codec: ResizingCodec }): Codec["convert"] {
  return (conversion, output) =>
    withJob(host, {}, async (job) => {
      const { goal, ...decoding } = await decodingOf(await job.open(conversion.input), conversion, job);
      await host.codec.convert({ ...conversion, ...decoding }, output, (decoded) =>
        stepsBetween(decoded, goal ?? fitted(decoded, conversion)),
      );
    });
}

async function decodingOf(file: OpenFile, wanted: Bounds, job: Job): Promise<Decoding> {
  const isJpeg = hasText(await file.read(0, JPEG_SIGNATURE.length), JPEG_SIGNATURE);
  if (!isJpeg) return { input: file.path, ...UNBOUNDED };
  const header = await readHeader(file, job);
  const upright = isSideways(header.drawing.orientation)
    ? { width: header.height, height: header.width }
    : header;
  if (!canDecodeJpeg(upright, wanted)) throw new Refusal("codecFailed", "too many pixels to decode");
  const divisor = jpegDivisor(upright, wanted);
  const fraction = fractionOf(upright, divisor);
  // Resizing by a pixel, only to round another way, would blur it.
  const goal = scaleToFit(fraction, wanted) === 1 ? fraction : fitted(upright, wanted);
  const input = await withDivisibleSides(file, header, divisor, job);
  return { input, maxWidth: fraction.width, maxHeight: fraction.height, goal };
}

/**
 * Android takes a fraction exactly only of sides that it divides. Otherwise it decodes twice the size, or blurs the
 * picture to lose one row. A JPEG's blocks already reach to a multiple of 8, so a copy need only state longer sides.
 */
async function withDivisibleSides(
  file: OpenFile,
  stored: PixelSize,
  divisor: number,
  job: Job,
): Promise<string> {
  if (stored.width % divisor === 0 && stored.height % divisor === 0) return file.path;
  const [frame] = headerSegments(await readHeaderLayout(file, job), "frame");
  // The frame gives its precision in one byte, and then its height and width in two each.
  const sidesAt = frame.payloadStart + 1;
  const { width, height } = fractionOf(stored, divisor);
  return job.write("jpg", async (sink) => {
    await copyInto(sink, subSource(file, 0, sidesAt));
    for (const side of [height, width]) await sink.write(uintBytes(side * divisor, 2));
    await copyInto(sink, subSource(file, sidesAt + 4, file.size));
  });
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
