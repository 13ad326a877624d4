import type { RowListener } from "../../../bytes/rows";
import { runEnd } from "../../../png/runs";
import type { Source } from "../../../ports";
import type { Lossy } from "../gate";
import type { PdfImage } from "../image";
import { Resampler } from "../recode/resampler";
import { wordsOf } from "../samples";
import { type CutOut, fillHidden, MAX_ROUNDING, newCutOut } from "./fill";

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
  const cutOut = newCutOut(size, channels);
  const { stride } = cutOut;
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
    cutOut.colours.set(colours, rowsOut * stride * channels);
    cutOut.alpha.set(alpha, rowsOut * stride);
    known = unweigh(cutOut, rowsOut++ * stride, known);
  });
  await fillHidden(cutOut, job);
  for (let y = 0; y < height; y++) {
    await onRow(cutOut.colours.subarray(y * stride * channels, (y * stride + width) * channels));
    if (job.isDue()) await job.checkpoint();
  }
}

/** Multiplies colours by their opacity. With a matte they already are, plus the matte's share (ISO 32000-1, 11.6.5.3). */
function weigh(row: Uint8Array, alpha: Uint8Array, channels: number, matte?: readonly number[] | null): void {
  const words = wordsOf(alpha);
  for (let word = 0, width = alpha.length; 4 * word < width; word++) {
    const clearFrom = words[word] === -1 ? runEnd(words, word, -1) : word;
    word = words[clearFrom] === 0 ? runEnd(words, clearFrom, 0) : clearFrom;
    if (word > clearFrom) row.fill(0, 4 * clearFrom * channels, 4 * word * channels);
    for (let x = 4 * word, end = x + 4; x < end; x++) {
      const shown = alpha[x];
      // Past the row it is undefined.
      if (!(shown < 255)) continue;
      for (let channel = 0, at = x * channels; channel < channels; channel++, at++) {
        const value = matte ? row[at] - matte[channel] * (255 - shown) : (row[at] * shown) / 255;
        row[at] = value < 0 ? 0 : value > shown ? shown : value + 0.5;
      }
    }
  }
}

/**
 * Divides one row by its opacity. That magnifies rounding, so a faint pixel takes the colour of the last one that
 * showed wherever the two would look alike. Takes and gives where that one is.
 */
function unweigh(cutOut: CutOut, start: number, lastShown: number): number {
  const { stride, channels, colours, alpha } = cutOut;
  const words = wordsOf(alpha.subarray(start, start + stride));
  const most = MAX_ROUNDING;
  let lastAt = lastShown * channels;
  for (let word = 0; word < words.length; word++) {
    const four = words[word];
    if (four === 0 || four === -1) {
      word = runEnd(words, word, four) - 1;
      if (four === -1) lastAt = (start + 4 * word + 3) * channels;
      continue;
    }
    for (let pixel = start + 4 * word, end = pixel + 4; pixel < end; pixel++) {
      const share = alpha[pixel] / 255;
      if (share === 0) continue;
      const at = pixel * channels;
      let isAlike = true;
      for (let channel = 0; channel < channels && isAlike; channel++) {
        const gap = colours[at + channel] - colours[lastAt + channel] * share;
        isAlike = gap <= most && gap >= -most;
      }
      for (let channel = 0; channel < channels && share < 1; channel++) {
        const value = isAlike ? colours[lastAt + channel] : colours[at + channel] / share + 0.5;
        colours[at + channel] = value > 255 ? 255 : value;
      }
      lastAt = at;
    }
  }
  return lastAt / channels;
}
