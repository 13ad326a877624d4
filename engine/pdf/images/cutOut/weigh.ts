import type { RowListener } from "../../../bytes/rows";
import type { Source } from "../../../ports";
import type { Lossy } from "../gate";
import type { PdfImage } from "../image";
import { Resampler } from "../recode/resampler";
import { wordsOf } from "../samples";
import { type CutOut, fillHidden, looksAlike } from "./fill";

interface CutOutSource {
  readonly readSource: (onRow: RowListener) => Promise<void>;
  /** A byte for each of its pixels. */
  readonly opacity: Source;
}

/**
 * Gives a cut-out's rows at their new size, free of any matte. Each colour counts as much as it shows, so the black
 * under clear pixels is not averaged into the edges.
 */
export async function readCutOutRows(
  image: PdfImage,
  { space, size }: Lossy,
  { readSource, opacity }: CutOutSource,
  onRow: RowListener,
): Promise<void> {
  const { job } = image.doc;
  const { channels } = space;
  const { width, height } = size;
  const rowBytes = width * channels;
  const cutOut: CutOut = {
    width,
    channels,
    colours: new Uint8Array(rowBytes * height),
    alpha: new Uint8Array(width * height),
  };
  const isShrunk = width < image.width;
  const [colourShrinker, alphaShrinker] = isShrunk
    ? [channels, 1].map((count) => new Resampler(image, size, count))
    : [];
  const [weighed, weights] = [channels, 1].map((count) => new Uint8Array(image.width * count));
  let [rowsIn, rowsOut, known] = [0, 0, 0];
  await readSource(async (row) => {
    weights.set(await opacity.read(rowsIn++ * image.width, image.width));
    weighed.set(row);
    weigh(weighed, weights, channels, image.pairedMask?.matte);
    const colours = isShrunk ? colourShrinker.push(weighed) : weighed;
    const alpha = isShrunk ? alphaShrinker.push(weights) : weights;
    if (!colours || !alpha) return;
    cutOut.colours.set(colours, rowsOut * rowBytes);
    cutOut.alpha.set(alpha, rowsOut * width);
    known = unweigh(cutOut, rowsOut++ * width, known);
  });
  await fillHidden(cutOut, job);
  const output = new Uint8Array(rowBytes);
  for (let y = 0; y < height; y++) {
    output.set(cutOut.colours.subarray(y * rowBytes, (y + 1) * rowBytes));
    await onRow(output);
    if (job.isDue()) await job.checkpoint();
  }
}

/** Multiplies colours by their opacity. With a matte they already are, plus the matte's share (ISO 32000-1, 11.6.5.3). */
function weigh(row: Uint8Array, alpha: Uint8Array, channels: number, matte?: readonly number[] | null): void {
  const words = wordsOf(alpha);
  for (let word = 0, width = alpha.length; 4 * word < width; word++) {
    while (words[word] === -1) word++;
    const clearFrom = word;
    while (words[word] === 0) word++;
    if (word > clearFrom) row.fill(0, 4 * clearFrom * channels, 4 * word * channels);
    for (let x = 4 * word, at = x * channels; x < width && x < 4 * word + 4; x++) {
      const shown = alpha[x];
      for (let channel = 0; channel < channels; channel++, at++) {
        row[at] = matte
          ? Math.max(0, Math.min(shown, row[at] - matte[channel] * (255 - shown) + 0.5))
          : (row[at] * shown) / 255 + 0.5;
      }
    }
  }
}

/**
 * Divides one row by its opacity. That magnifies rounding, so a faint pixel takes the colour of the last one that
 * showed wherever the two would look alike. Takes and gives where that one is.
 */
function unweigh(cutOut: CutOut, start: number, lastShown: number): number {
  const { width, channels, colours, alpha } = cutOut;
  let last = lastShown;
  for (let pixel = start, end = start + width; pixel < end; pixel++) {
    const shown = alpha[pixel];
    if (shown === 0) continue;
    if (shown < 255) {
      for (let at = pixel * channels, next = at + channels; at < next; at++)
        colours[at] = Math.min(255, (colours[at] * 255) / shown + 0.5);
      if (looksAlike(cutOut, pixel, last))
        colours.copyWithin(pixel * channels, last * channels, (last + 1) * channels);
    }
    last = pixel;
  }
  return last;
}
