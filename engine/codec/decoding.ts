import { type Bounds, fitted, type PixelSize } from "./size";

/** The largest picture that a phone's codec may hold whole. At four bytes a pixel, that is 144 MB. */
export const MAX_CODEC_PIXELS = 36_000_000;

/** libjpeg averages while it decodes, at these fractions of the size only. */
const JPEG_DIVISORS = [8, 4, 2];

/** Rounded up, as libjpeg does. */
export function fractionOf({ width, height }: PixelSize, divisor: number): PixelSize {
  return { width: Math.ceil(width / divisor), height: Math.ceil(height / divisor) };
}

/** The most that a JPEG's sides can be divided by while it is decoded, and still fill the bounds. */
export function jpegDivisor(jpeg: PixelSize, bounds: Bounds): number {
  const goal = fitted(jpeg, bounds);
  const holdsGoal = ({ width, height }: PixelSize): boolean => width >= goal.width && height >= goal.height;
  return JPEG_DIVISORS.find((divisor) => holdsGoal(fractionOf(jpeg, divisor))) ?? 1;
}

/** Whether a phone has the memory to shrink this JPEG to the bounds. */
export function canDecodeJpeg(jpeg: PixelSize, bounds: Bounds): boolean {
  const { width, height } = fractionOf(jpeg, jpegDivisor(jpeg, bounds));
  return width * height <= MAX_CODEC_PIXELS;
}
