import type { Job } from "../../../job";

export interface CutOut {
  readonly width: number;
  readonly channels: number;
  /** Black where the alpha is zero. */
  readonly colours: Uint8Array;
  readonly alpha: Uint8Array;
}

/** Of 255. A fainter pixel's colour is too coarsely known to be passed on. */
const MIN_SURE_ALPHA = 32;
const OUTSHONE = 4;
/** About as far as viewers' smoothing and a JPEG's ringing reach. */
const REACH_PX = 5;
/** Of 255, on the page: the rounding of a weighed sample and of its weight. */
const ROUNDING = 1.5;
/** A prime, so that the samples follow no grid in the picture. */
const GROUND_STEP_PX = 53;
const CHECKED_PX = 4096;

/** Whether a pixel would look the same on the page in another one's colour. */
export function looksAlike({ channels, colours, alpha }: CutOut, pixel: number, other: number): boolean {
  const shown = alpha[pixel];
  for (
    let at = pixel * channels, otherAt = other * channels, end = at + channels;
    at < end;
    at++, otherAt++
  ) {
    if (Math.abs(colours[at] - colours[otherAt]) * shown > ROUNDING * 255) return false;
  }
  return true;
}

/**
 * Viewers scale a picture and its mask apart, so hidden colours bleed into its edges. Those near an edge therefore
 * become the edge's own, and the rest the picture's commonest, which costs the fewest bytes.
 */
export async function fillHidden(cutOut: CutOut, job: Job): Promise<void> {
  const { width, channels, colours, alpha } = cutOut;
  const isFilled = new Uint8Array(alpha.length);
  let front: number[] = [];
  const fill = (pixel: number, from: number): void => {
    // Beyond the picture the alpha is undefined.
    if (!(alpha[pixel] < MIN_SURE_ALPHA) || isFilled[pixel]) return;
    // The first pixel of a faint shadow gives way too: viewers would mix its colour into the edge.
    if (alpha[pixel] * OUTSHONE > alpha[from] && !looksAlike(cutOut, pixel, from)) return;
    for (let at = pixel * channels, fromAt = from * channels, end = at + channels; at < end;)
      colours[at++] = colours[fromAt++];
    isFilled[pixel] = 1;
    front.push(pixel);
  };
  const fillAround = (pixel: number): void => {
    const x = pixel % width;
    if (x > 0) fill(pixel - 1, pixel);
    if (x < width - 1) fill(pixel + 1, pixel);
    fill(pixel - width, pixel);
    fill(pixel + width, pixel);
  };

  for (let start = 0; start < alpha.length; start += width) {
    forEachEdge(cutOut, start, fillAround);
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

  const ground = commonestColour(cutOut);
  if (ground.every((sample) => sample === 0)) return;
  const groundRow = Uint8Array.from({ length: width * channels }, (_, at) => ground[at % channels]);
  for (let start = 0; start < alpha.length; start += width) {
    fillGround(cutOut, isFilled, start, groundRow);
    if (job.isDue()) await job.checkpoint();
  }
}

function forEachEdge({ width, alpha }: CutOut, start: number, visit: (pixel: number) => void): void {
  const sure = MIN_SURE_ALPHA;
  for (let at = start, end = start + width; at < end; at++) {
    if (alpha[at] < sure) continue;
    if (alpha[at - 1] < sure || alpha[at + 1] < sure || alpha[at - width] < sure || alpha[at + width] < sure)
      visit(at);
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

function fillGround(cutOut: CutOut, isFilled: Uint8Array, start: number, groundRow: Uint8Array): void {
  const { width, channels, colours, alpha } = cutOut;
  for (let pixel = start, end = start + width; pixel < end; pixel++) {
    const first = pixel;
    while (pixel < end && alpha[pixel] === 0 && isFilled[pixel] === 0) pixel++;
    if (pixel > first) colours.set(groundRow.subarray(0, (pixel - first) * channels), first * channels);
  }
}
