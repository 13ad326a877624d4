import type { PixelSize } from "../../../codec/size";
import type { Job } from "../../../job";
import { blocksIn } from "../../../jpeg/coefficients/plane";
import type { PdfImage } from "../image";
import { type Samples, shadeAt } from "../samples";
import type { Recoded } from "./recoded";
import { paletteEntries, writeDeflated } from "./toFlate";

/** All of 255. The two tones lie at least this far apart. */
const MIN_CONTRAST = 64;
/** A pixel may stray this far from every mix of the two tones, as a JPEG's colours do. */
const MAX_TINT = 24;
/** A pixel may move by this much anywhere, and by a share of the contrast around it where there is more. */
const FLAT_TOLERANCE = 4;
const MAX_ERROR_SHARE = 1 / 3;
const MARGIN_PX = 3;
const MAX_REMEMBERED_COLOURS = 50_000;
const SAMPLED = { rows: 64, columns: 256 };
/** The two tones and two between them, which keep a smooth edge in its place. */
const LEVELS = 4;

/** A picture as one brightness for each pixel, and the furthest that any pixel of each 8 by 8 cell must move. */
interface Shades extends PixelSize {
  readonly shades: Uint8Array;
  readonly errors: Uint8Array;
  readonly hasSmoothEdges: boolean;
}

/** The two tones' mixes, by brightness. */
interface Scale {
  readonly colours: Uint8Array;
  readonly levels: Uint8Array;
  readonly levelShades: readonly number[];
}

/** Where a colour lies on the scale, and how far it must move to a level. */
interface Fit {
  readonly shade: number;
  readonly error: number;
  readonly isBetween: boolean;
}

/**
 * A picture of two tones at one bit a pixel, or two where its edges are smooth. Null for any other: every pixel is
 * compared with its source, so a third colour or a faint mark is never lost.
 */
export async function recodeTwoTones(image: PdfImage, samples: Samples): Promise<Recoded | null> {
  const { job } = image.doc;
  const { width, height, channels } = samples;
  const scale = await findScale(samples);
  const picture = scale && (await readShades(samples, scale));
  if (!picture || !(await errsOnlyAtEdges(picture, job))) return null;

  const { levels, levelShades, colours } = scale;
  const bits = picture.hasSmoothEdges ? 2 : 1;
  const indexes = bits === 2 ? levels : levels.map((level) => level >> 1);
  const lookup = (bits === 2 ? levelShades : [levelShades[0], levelShades[LEVELS - 1]]).flatMap((shade) => [
    ...colours.subarray(shade * channels, (shade + 1) * channels),
  ]);
  const isLossless = samples.isExact && !picture.errors.some((error) => error > 0);
  const entries = { ...paletteEntries(image, lookup, channels), BitsPerComponent: bits };
  return writeDeflated(image, samples, isLossless, entries, async (plain) => {
    const row = new Uint8Array(Math.ceil((width * bits) / 8));
    for (let y = 0; y < height; y++) {
      pack(picture.shades, y * width, indexes, bits, row);
      await plain.write(row);
      if (job.isDue()) await job.checkpoint();
    }
  });
}

/** The tones are the commonest shade of the darker half and of the lighter half. */
async function findScale({ width, height, channels, data }: Samples): Promise<Scale | null> {
  const counts = new Int32Array(256);
  const sums = new Float64Array(256 * channels);
  const [rowBytes, step] = [width * channels, Math.ceil(width / SAMPLED.columns)];
  for (let y = 0; y < height; y += Math.ceil(height / SAMPLED.rows)) {
    const row = await data.read(y * rowBytes, rowBytes);
    for (let at = (y % step) * channels; at < rowBytes; at += step * channels) {
      const shade = shadeAt(row, at, channels);
      counts[shade]++;
      for (let channel = 0; channel < channels; channel++)
        sums[shade * channels + channel] += row[at + channel];
    }
  }
  const used = [...counts.keys()].filter((shade) => counts[shade] > 0);
  const middle = (used[0] + used[used.length - 1]) / 2;
  const [dark, light] = [
    used.filter((shade) => shade <= middle),
    used.filter((shade) => shade >= middle),
  ].map((half) => half.reduce((most, shade) => (counts[shade] > counts[most] ? shade : most)));
  if (light - dark < MIN_CONTRAST) return null;

  const mixOf = (shade: number): number => Math.min(1, Math.max(0, (shade - dark) / (light - dark)));
  const meanOf = (shade: number, at: number): number =>
    sums[shade * channels + (at % channels)] / counts[shade];
  return {
    colours: Uint8Array.from(sums, (_, at) => {
      const mix = mixOf(Math.floor(at / channels));
      return Math.round(meanOf(dark, at) * (1 - mix) + meanOf(light, at) * mix);
    }),
    levels: Uint8Array.from(counts, (_, shade) => Math.round(mixOf(shade) * (LEVELS - 1))),
    levelShades: Array.from({ length: LEVELS }, (_, level) =>
      Math.round(dark + ((light - dark) * level) / (LEVELS - 1)),
    ),
  };
}

/** Null at the first pixel of a third colour, or the first square of four in a third tone. */
async function readShades(samples: Samples, scale: Scale): Promise<Shades | null> {
  const { width, height, channels, data } = samples;
  const shades = new Uint8Array(width * height);
  const errors = new Uint8Array(blocksIn(width) * blocksIn(height));
  const fits = new Map<number, Fit | null>();
  let hasSmoothEdges = false;
  const addRow = (row: Uint8Array, y: number): boolean => {
    const [start, firstCell] = [y * width, (y >> 3) * blocksIn(width)];
    for (let x = 0, at = 0; x < width;) {
      const pixel =
        channels === 1
          ? row[at]
          : row[at] | (row[at + 1] << 8) | (row[at + 2] << 16) | (channels > 3 ? row[at + 3] << 24 : 0);
      let fit = fits.get(pixel);
      if (fit === undefined) fits.set(pixel, (fit = fitOf(row, at, channels, scale)));
      if (!fit) return false;
      const { shade, error, isBetween } = fit;
      const first = x;
      while (row[at] === row[at + channels]) at++;
      x = 1 + ((at / channels) | 0);
      at = x * channels;
      if (x === first + 1) shades[start + first] = shade;
      else shades.fill(shade, start + first, start + x);
      for (let cell = firstCell + (first >> 3); error > 0 && cell <= firstCell + ((x - 1) >> 3); cell++)
        if (error > errors[cell]) errors[cell] = error;
      if (!isBetween) continue;
      hasSmoothEdges = true;
      for (let above = start + first + 1 - width; above < start + x - width; above++)
        if (shades[above] === shade && shades[above - 1] === shade) return false;
    }
    return true;
  };
  for (let y = 0, rowBytes = width * channels; y < height; y++) {
    if (fits.size > MAX_REMEMBERED_COLOURS) fits.clear();
    if (!addRow(await data.read(y * rowBytes, rowBytes), y)) return null;
  }
  return { width, height, shades, errors, hasSmoothEdges };
}

/** Null for a third colour. */
function fitOf(
  row: Uint8Array,
  at: number,
  channels: number,
  { colours, levels, levelShades }: Scale,
): Fit | null {
  const shade = shadeAt(row, at, channels);
  const level = levels[shade];
  let tint = 0;
  for (let channel = 0; channel < channels; channel++)
    tint = Math.max(tint, Math.abs(row[at + channel] - colours[shade * channels + channel]));
  if (tint > MAX_TINT + Math.max(0, levelShades[0] - shade, shade - levelShades[LEVELS - 1])) return null;
  const error = Math.max(tint, Math.abs(shade - levelShades[level]));
  return { shade, error, isBetween: level > 0 && level < LEVELS - 1 };
}

/** Rounding an edge's slope, or a JPEG's ringing beside it, loses nothing. Anywhere else it would lose a mark or a tone. */
async function errsOnlyAtEdges(picture: Shades, job: Job): Promise<boolean> {
  const columns = blocksIn(picture.width);
  for (let cell = 0, { errors } = picture, end = errors.length; cell < end; cell++) {
    if (errors[cell] <= FLAT_TOLERANCE) continue;
    const [left, top] = [8 * (cell % columns), 8 * Math.floor(cell / columns)];
    if (!hasContrastNear(picture, left, top, errors[cell] / MAX_ERROR_SHARE)) return false;
    if (job.isDue()) await job.checkpoint();
  }
  return true;
}

function hasContrastNear(
  { width, height, shades }: Shades,
  left: number,
  top: number,
  wanted: number,
): boolean {
  const [start, end] = [Math.max(0, left - MARGIN_PX), Math.min(width, left + 8 + MARGIN_PX)];
  let [low, high] = [255, 0];
  for (let y = Math.max(0, top - MARGIN_PX); y < Math.min(height, top + 8 + MARGIN_PX); y++) {
    for (let at = y * width + start, rowEnd = y * width + end; at < rowEnd; at++) {
      const shade = shades[at];
      if (shade < low) low = shade;
      if (shade > high) high = shade;
    }
    if (high - low >= wanted) return true;
  }
  return false;
}

/** The bits that pad the last byte are those of the next row's first pixels, which viewers pass over. */
function pack(shades: Uint8Array, start: number, indexes: Uint8Array, bits: number, row: Uint8Array): void {
  for (let at = 0, x = start, end = row.length; at < end; at++) {
    let byte = 1;
    while (byte < 256) byte = (byte << bits) | indexes[shades[x++]];
    row[at] = byte;
  }
}
