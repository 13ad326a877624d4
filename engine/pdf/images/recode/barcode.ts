import type { PixelSize } from "../../../codec/size";
import { type Samples, shadeAt } from "../samples";
import type { Patch } from "./look";

/** In the pixels of a look. Wider bars survive, and so do a headline's strokes. */
const MAX_MEAN_BAR_PX = 5.5;
/** How far a sample lies from the mean, on average. Of 255, and as a share of the patch's range: half, for two tones. */
const MIN_DEVIATION = { levels: 40, share: 0.3 };
const LINES = 6;
const MAX_PATCHES = 48;

/**
 * How many patches of a look are part of a fine barcode in its source. Such a patch is of two tones, and in one
 * direction at least, every line through it crosses many edges.
 */
export async function countBarcodePatches(
  source: Samples,
  look: PixelSize,
  patches: readonly Patch[],
): Promise<number> {
  let count = 0;
  const { width, channels, data } = source;
  const scale = Math.min(width / look.width, source.height / look.height);
  for (let at = 0; at < patches.length; at += Math.ceil(patches.length / MAX_PATCHES)) {
    const patch = patches[at];
    const [left, top, side] = [patch.left, patch.top, patch.side].map((px) => Math.floor(px * scale));
    const shades = new Uint8Array(side * side);
    for (let y = 0; y < side; y++) {
      const row = await data.read(((top + y) * width + left) * channels, side * channels);
      for (let x = 0; x < side; x++) shades[y * side + x] = shadeAt(row, x * channels, channels);
    }
    if (isBarcode(shades, side, Math.floor(patch.side / MAX_MEAN_BAR_PX))) count++;
  }
  return count;
}

function isBarcode(shades: Uint8Array, side: number, minCrossings: number): boolean {
  let [sum, low, high, deviations] = [0, 255, 0, 0];
  for (let at = 0, end = shades.length; at < end; at++) {
    const shade = shades[at];
    sum += shade;
    if (shade < low) low = shade;
    if (shade > high) high = shade;
  }
  const mean = sum / shades.length;
  for (let at = 0, end = shades.length; at < end; at++) deviations += Math.abs(shades[at] - mean);
  const least = Math.max(MIN_DEVIATION.levels, MIN_DEVIATION.share * (high - low));
  const isStriped = (along: number, across: number): boolean => {
    for (let line = 0; line < LINES; line++) {
      let crossings = 0;
      for (let at = Math.floor((line * side) / LINES) * across, step = 1; step < side; step++, at += along) {
        if (shades[at] < mean !== shades[at + along] < mean) crossings++;
      }
      if (crossings < minCrossings) return false;
    }
    return true;
  };
  return deviations / shades.length >= least && (isStriped(1, side) || isStriped(side, 1));
}
