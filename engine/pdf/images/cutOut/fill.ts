import type { PixelSize } from "../../../codec/size";
import type { Job } from "../../../job";
import { runEnd } from "../../../png/runs";
import { wordsOf } from "../samples";

export interface CutOut {
  /** The pixels in a row, with clear ones up to a multiple of four, so that its alpha can be read in words. */
  readonly stride: number;
  readonly channels: number;
  /** Black where the alpha is zero. */
  readonly colours: Uint8Array;
  readonly alpha: Uint8Array;
}

/** Of 255. A fainter pixel's colour is too coarsely known to be passed on. */
const MIN_SURE_ALPHA = 32;
const ALL_SURE = 0x80808080 | 0;
const OUTSHONE = 4;
/** About as far as viewers' smoothing and a JPEG's ringing reach. */
const REACH_PX = 5;
/** Of 255, on the page: the rounding of a weighed sample and of its weight. */
export const MAX_ROUNDING = 1.5;
/** A prime, so that the samples follow no grid in the picture. */
const GROUND_STEP_PX = 53;
const CHECKED_PX = 4096;

export function newCutOut({ width, height }: PixelSize, channels: number): CutOut {
  const stride = 4 * Math.ceil(width / 4);
  const pixels = stride * height;
  return { stride, channels, colours: new Uint8Array(pixels * channels), alpha: new Uint8Array(pixels) };
}

/** Whether a pixel would look the same on the page in another one's colour. */
function looksAlike({ channels, colours, alpha }: CutOut, pixel: number, other: number): boolean {
  const shown = alpha[pixel];
  for (
    let at = pixel * channels, otherAt = other * channels, end = at + channels;
    at < end;
    at++, otherAt++
  ) {
    if (Math.abs(colours[at] - colours[otherAt]) * shown > MAX_ROUNDING * 255) return false;
  }
  return true;
}

/**
 * Viewers scale a picture and its mask apart, so hidden colours bleed into its edges. Those near an edge therefore
 * become the edge's own, and the rest the picture's commonest, which costs the fewest bytes.
 */
export async function fillHidden(cutOut: CutOut, job: Job): Promise<void> {
  const { stride, channels, colours, alpha } = cutOut;
  await fillGround(cutOut, job);
  // The alpha, with each filled pixel made opaque. Beyond the picture it is undefined.
  const known = alpha.slice();
  const sure = MIN_SURE_ALPHA;
  let front: number[] = [];
  const fill = (pixel: number, from: number): void => {
    // The first pixel of a faint shadow gives way too: viewers would mix its colour into the edge.
    if (alpha[pixel] * OUTSHONE > alpha[from] && !looksAlike(cutOut, pixel, from)) return;
    for (let at = pixel * channels, fromAt = from * channels, end = at + channels; at < end;)
      colours[at++] = colours[fromAt++];
    known[pixel] = 255;
    front[front.length] = pixel;
  };
  const fillAround = (pixel: number): void => {
    if (known[pixel - 1] < sure && pixel % stride > 0) fill(pixel - 1, pixel);
    if (known[pixel + 1] < sure && (pixel + 1) % stride > 0) fill(pixel + 1, pixel);
    if (known[pixel - stride] < sure) fill(pixel - stride, pixel);
    if (known[pixel + stride] < sure) fill(pixel + stride, pixel);
  };

  for (let start = 0; start < alpha.length; start += stride) {
    forEachNearEdge(cutOut, start, fillAround);
    if (job.isDue()) await job.checkpoint();
  }
  for (let reach = 1; reach < REACH_PX; reach++) {
    const reached = front;
    front = [];
    for (let at = 0; at < reached.length; at += CHECKED_PX) {
      reached.slice(at, at + CHECKED_PX).forEach(fillAround);
      await job.checkpoint();
    }
  }
}

/** Visits a row's sure pixels, but for those whose word and the four around it are wholly sure. */
function forEachNearEdge({ stride, alpha }: CutOut, start: number, visit: (pixel: number) => void): void {
  const words = wordsOf(alpha);
  const down = stride / 4;
  for (let word = start / 4, end = word + down; word < end; word++) {
    const four = words[word];
    if (four === 0) continue;
    const common = four & words[word - 1] & words[word + 1] & words[word - down] & words[word + down];
    // A byte is sure if any of its three top bits is set.
    if (((common | (common << 1) | (common << 2)) & ALL_SURE) === ALL_SURE) continue;
    for (let pixel = 4 * word; pixel < 4 * word + 4; pixel++)
      if (alpha[pixel] >= MIN_SURE_ALPHA) visit(pixel);
  }
}

function commonestColour({ channels, colours, alpha }: CutOut): number[] {
  const counts = new Map<number, number>();
  let [commonest, most] = [0, 0];
  const step = Math.max(GROUND_STEP_PX, alpha.length >> 15);
  for (let pixel = 0; pixel < alpha.length; pixel += step) {
    if (alpha[pixel] < MIN_SURE_ALPHA) continue;
    let colour = 0;
    for (let channel = 0; channel < channels; channel++)
      colour |= colours[pixel * channels + channel] << (8 * channel);
    const count = (counts.get(colour) ?? 0) + 1;
    counts.set(colour, count);
    if (count > most) [commonest, most] = [colour, count];
  }
  return Array.from({ length: channels }, (_, channel) => (commonest >> (8 * channel)) & 255);
}

async function fillGround(cutOut: CutOut, job: Job): Promise<void> {
  const { stride, channels, colours, alpha } = cutOut;
  const ground = commonestColour(cutOut);
  if (ground.every((sample) => sample === 0)) return;
  const groundRow = Uint8Array.from({ length: stride * channels }, (_, at) => ground[at % channels]);
  for (let start = 0; start < alpha.length; start += stride) {
    forEachClearRun(alpha.subarray(start, start + stride), (x, length) =>
      colours.set(groundRow.subarray(0, length * channels), (start + x) * channels),
    );
    if (job.isDue()) await job.checkpoint();
  }
}

function forEachClearRun(alpha: Uint8Array, visit: (x: number, length: number) => void): void {
  const words = wordsOf(alpha);
  for (let first = alpha.indexOf(0), x = first; first >= 0; x = first = alpha.indexOf(0, x)) {
    while (alpha[x] === 0) x = x % 4 === 0 && words[x / 4] === 0 ? 4 * runEnd(words, x / 4, 0) : x + 1;
    visit(first, x - first);
  }
}
