import type { Job } from "../../job";
import {
  ALPHA_WEIGHT,
  BLUE_WEIGHT,
  GREEN_WEIGHT,
  ONE_LEVEL,
  pixelOf,
  type Point,
  pointOf,
  premultiplied,
  RED_WEIGHT,
} from "./colour";
import type { Tally } from "./histogram";
import { searchIn } from "./nearest";

const AXES = ["red", "green", "blue", "alpha"] as const;
/** Below 1, so that a large area cannot starve a small one of colours. */
const COUNT_POWER = 0.9;
/** Backgrounds are kept exactly. Counted in full, they would hand their allowance to one small photo. */
const FLAT_ALLOWANCE = 0.01;
/** In a grey picture all of the error is in brightness, where it shows most. */
const GREY_STRICTNESS = 0.7;

interface Sample extends Point {
  /** Premultiplied. */
  readonly pixel: number;
  readonly weight: number;
}

interface Cluster {
  readonly samples: readonly Sample[];
  readonly mean: Point;
  readonly weight: number;
  /** The weighted sum of squared distances from the mean, and the axis along which most of it lies. */
  readonly error: number;
  readonly axis: keyof Point;
}

interface Palette {
  readonly colours: number[];
  /** The root mean square error outside flat areas, in levels of 255. */
  readonly error: number;
}

/** Cuts the cluster with the largest error until the tolerance is met or the palette is full, then takes one k-means step. */
export async function choosePalette(
  tallies: readonly Tally[],
  maxColours: number,
  tolerance: number,
  job: Job,
): Promise<Palette> {
  const opaque: Sample[] = [];
  const translucent: Sample[] = [];
  let allowance = 0;
  for (const tally of tallies) {
    const pixel = premultiplied(tally.pixel);
    const { red, green, blue, alpha } = pointOf(pixel);
    const weight = tally.count ** COUNT_POWER;
    (alpha === 255 ? opaque : translucent).push({ red, green, blue, alpha, pixel, weight });
    allowance += tally.isFlat ? weight * FLAT_ALLOWANCE : weight;
    if (job.isDue()) await job.checkpoint();
  }
  const clusters = await clustersOf([opaque, translucent], job);
  const isGrey = opaque.every(({ red, green, blue }) => red === green && green === blue);
  const allowedError = allowance * ONE_LEVEL * (isGrey ? tolerance * GREY_STRICTNESS : tolerance) ** 2;
  while (clusters.length < maxColours && errorOf(clusters) > allowedError) {
    const worst = clusters.reduce((first, second) => (second.error > first.error ? second : first));
    clusters.splice(clusters.indexOf(worst), 1, ...(await clustersOf(halves(worst), job)));
  }
  const regrouped = await regroup(clusters, job);
  const error = Math.sqrt(Math.max(0, errorOf(regrouped)) / (allowance * ONE_LEVEL));
  return { colours: regrouped.map((cluster) => pixelOf(centreOf(cluster))), error };
}

function errorOf(clusters: readonly Cluster[]): number {
  return clusters.reduce((sum, { error }) => sum + error, 0);
}

function halves({ samples, mean, axis }: Cluster): Sample[][] {
  const cut = mean[axis];
  const low: Sample[] = [];
  const high: Sample[] = [];
  for (const sample of samples) (sample[axis] <= cut ? low : high).push(sample);
  return [low, high];
}

async function regroup(clusters: readonly Cluster[], job: Job): Promise<Cluster[]> {
  const search = searchIn(clusters.map(centreOf));
  const groups = clusters.map((): Sample[] => []);
  for (const { samples } of clusters) {
    for (const sample of samples) {
      groups[search(sample.pixel)].push(sample);
      if (job.isDue()) await job.checkpoint();
    }
  }
  return clustersOf(groups, job);
}

/** A colour that outweighs the rest of its cluster is kept exactly, so that flat areas stay as they are. */
function centreOf({ samples, mean, weight }: Cluster): Point {
  const { red, green, blue, alpha } = samples.find((sample) => sample.weight > weight / 3) ?? mean;
  return { red: Math.round(red), green: Math.round(green), blue: Math.round(blue), alpha: Math.round(alpha) };
}

async function clustersOf(groups: readonly Sample[][], job: Job): Promise<Cluster[]> {
  const clusters: Cluster[] = [];
  for (const samples of groups) {
    if (job.isDue()) await job.checkpoint();
    if (samples.length > 0) clusters.push(measure(samples));
  }
  return clusters;
}

function measure(samples: readonly Sample[]): Cluster {
  let [total, redSum, greenSum, blueSum, alphaSum] = [0, 0, 0, 0, 0];
  let [redSquares, greenSquares, blueSquares, alphaSquares] = [0, 0, 0, 0];
  for (let i = 0, count = samples.length; i < count; i++) {
    const { red, green, blue, alpha, weight } = samples[i];
    total += weight;
    redSum += weight * red;
    greenSum += weight * green;
    blueSum += weight * blue;
    alphaSum += weight * alpha;
    redSquares += weight * red * red;
    greenSquares += weight * green * green;
    blueSquares += weight * blue * blue;
    alphaSquares += weight * alpha * alpha;
  }
  const mean = {
    red: redSum / total,
    green: greenSum / total,
    blue: blueSum / total,
    alpha: alphaSum / total,
  };
  const errors = [
    RED_WEIGHT * (redSquares - redSum * mean.red),
    GREEN_WEIGHT * (greenSquares - greenSum * mean.green),
    BLUE_WEIGHT * (blueSquares - blueSum * mean.blue),
    ALPHA_WEIGHT * (alphaSquares - alphaSum * mean.alpha),
  ];
  const error = errors.reduce((sum, part) => sum + part);
  return { samples, mean, weight: total, error, axis: AXES[errors.indexOf(Math.max(...errors))] };
}
