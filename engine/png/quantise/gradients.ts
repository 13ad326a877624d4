import type { Bitmap } from "../bitmap";

const SAMPLES_PER_SIDE = 48;
const STRETCH_PX = 6;
/** The most that a gradient or a shadow changes along one stretch, summed over the channels. */
const MAX_GENTLE_LEVELS = 40;

/**
 * Of the short stretches in which the picture changes, across or down, the share in which it changes gently and one
 * way, as a drawn gradient or shadow does. Grain goes to and fro, and type and edges jump.
 */
export function gradientShare({ width, height, pixels }: Bitmap): number {
  const bytes = new Uint8Array(pixels.buffer, pixels.byteOffset, pixels.byteLength);
  const [stepX, stepY] = [width, height].map((side) =>
    Math.max(STRETCH_PX, Math.ceil(side / SAMPLES_PER_SIDE)),
  );
  let changing = 0;
  let gentle = 0;
  const weigh = (start: number, stride: number): void => {
    let path = 0;
    let net = 0;
    for (let first = 4 * start; first < 4 * start + 4; first++) {
      const last = first + 4 * stride * STRETCH_PX;
      for (let at = first; at < last; at += 4 * stride) path += Math.abs(bytes[at + 4 * stride] - bytes[at]);
      net += Math.abs(bytes[last] - bytes[first]);
    }
    changing++;
    if (path === net && path <= MAX_GENTLE_LEVELS) gentle++;
  };
  for (let y = 0; y + STRETCH_PX < height; y += stepY) {
    for (let x = 0; x + STRETCH_PX < width; x += stepX) {
      const start = y * width + x;
      if (pixels[start] !== pixels[start + STRETCH_PX]) weigh(start, 1);
      if (pixels[start] !== pixels[start + STRETCH_PX * width]) weigh(start, width);
    }
  }
  return gentle / (changing || 1);
}
