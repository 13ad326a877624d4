import type { PDFRef } from "pdf-lib";

import { unlessRefused } from "../../outcomes";
import { PROFILES } from "../../profiles";
import { bytesOfMask, readImage } from "../images/image";
import type { Placements } from "../images/recoder";
import { sizeFor } from "../images/sizing";
import type { PdfDocument } from "../read/document";

/** What tells how much an image will shrink, without recoding it. */
export interface Traits {
  readonly ref: PDFRef;
  readonly bytes: number;
  /** Images of different kinds say nothing about each other. */
  readonly kind: string;
  /** Logarithms, so that a difference is a ratio. */
  readonly density: number;
  readonly shrinkage: number;
  readonly area: number;
  readonly resultPixels: number;
  /** A first guess at its share of the result. */
  readonly weight: number;
}

const USUAL_BYTES_PER_PIXEL = 0.15;
/** Even twins by their traits shrink differently, by about this share. */
const MIN_DISTANCE = 0.05;
/** Pages of another pixel size come from another scanner or camera. */
const SAME_AREA = 0.02;
const MIN_DISTANCE_ACROSS_SOURCES = 0.45;
/** Sampling stops once the guessed part of the result is expected to be off by less than this share of it. */
const MAX_EXPECTED_ERROR = 0.05;
/** Many errors partly cancel, so their sum counts only up to this. */
const MAX_COUNTED_ERROR = 0.2;
/** So few images are all recoded, since one odd page would be a large part of the error. */
const MAX_TAKEN_WHOLE = 3;
const MAX_SAMPLES = 32;
/** A little under a sheet of A4 or Letter on Balanced. */
const PAGE_PIXELS = 2_000_000;
const MAX_SAMPLED_PAGES = 12;
/** Small images are so quick that this many pixels of them are sampled in any case. */
const MIN_SAMPLED_PIXELS = 1_000_000;
const MAX_CANDIDATES = 64;

export async function traitsOf(doc: PdfDocument, placements: Placements): Promise<Traits[]> {
  const all: Traits[] = [];
  for (const [ref, placement] of placements) {
    await doc.job.checkpoint();
    const image = await unlessRefused(readImage(doc, placement));
    const bytes = placement.stream.data.size + bytesOfMask(image?.pairedMask ?? null);
    const size = image && sizeFor(image, PROFILES.balanced);
    const pixels = Math.max(1, image ? image.width * image.height : 1);
    const resultPixels = Math.max(1, size ? size.width * size.height : 1);
    const { isJpeg, isMask, hasTransfer, bits, space, pairedMask } = image ?? {};
    all.push({
      ref,
      bytes,
      kind: [isJpeg, isMask, hasTransfer, bits, space?.channels, !space?.palette, !pairedMask].join(),
      density: Math.log(bytes / pixels),
      shrinkage: Math.log(resultPixels / pixels),
      area: Math.log(pixels),
      resultPixels,
      weight: image ? Math.min(bytes, Math.sqrt(bytes * resultPixels * USUAL_BYTES_PER_PIXEL)) : bytes,
    });
  }
  return all;
}

/** About how wrong it would be, as a share, to take one image to shrink as the other does. */
export function distance(one: Traits, other: Traits): number {
  if (one === other) return 0;
  if (one.kind !== other.kind) return 1;
  const apart = (key: "density" | "shrinkage" | "area"): number => Math.abs(one[key] - other[key]);
  const least = apart("area") > SAME_AREA ? MIN_DISTANCE_ACROSS_SOURCES : MIN_DISTANCE;
  const spread = least + 0.5 * apart("density") + 0.5 * apart("shrinkage") + 0.2 * apart("area");
  return spread / (1 + spread);
}

export interface Sample {
  readonly images: readonly Traits[];
  /** Those to recode for real. */
  readonly chosen: readonly Traits[];
  /** Of the images' total, as a share. */
  readonly expectedError: number;
}

/**
 * Each image chosen is the one that best speaks for those that have no near sample yet, so a scan from one source needs
 * one or two, and a merged one about one for each source. It stops at `maxShare` of the pixels, but not before two
 * pages' worth. It depends on no step or target, and a smaller sample is the start of a larger one.
 */
export async function chooseSample(
  images: readonly Traits[],
  maxShare: number,
  doc: PdfDocument,
): Promise<Sample> {
  if (images.length <= MAX_TAKEN_WHOLE) return { images, chosen: images, expectedError: 0 };
  const sumOf = (list: readonly number[]): number => list.reduce((sum, each) => sum + each, 0);
  const pixelsOf = (list: readonly Traits[]): number =>
    sumOf(list.map((each) => Math.min(each.resultPixels, 1.5 * PAGE_PIXELS)));
  const maxPixels = Math.min(
    MAX_SAMPLED_PAGES * PAGE_PIXELS,
    Math.max(2 * PAGE_PIXELS, maxShare * pixelsOf(images)),
  );
  const candidates = candidatesOf(images);
  const total = sumOf(candidates.map(({ weight }) => weight));
  const sample: Traits[] = [];
  let errors = candidates.map(({ weight }) => weight);
  const needsMore = (): boolean => {
    const pixels = pixelsOf(sample);
    if (sample.length >= Math.min(MAX_SAMPLES, candidates.length) || pixels >= maxPixels) return false;
    return pixels < MIN_SAMPLED_PIXELS || sumOf(errors) > total * MAX_EXPECTED_ERROR;
  };
  while (needsMore()) {
    const options: { image: Traits; errors: number[] }[] = [];
    for (const { image } of candidates.filter((each) => !sample.includes(each.image))) {
      await doc.job.checkpoint();
      const left = candidates.map((other, at) =>
        Math.min(errors[at], other.weight * distance(image, other.image)),
      );
      options.push({ image, errors: left });
    }
    const best = options.reduce((least, each) => (sumOf(each.errors) < sumOf(least.errors) ? each : least));
    sample.push(best.image);
    errors = best.errors;
  }
  return { images, chosen: sample, expectedError: Math.min(MAX_COUNTED_ERROR, sumOf(errors) / total) };
}

/** Of many images, a few at even steps through their weight stand for all. */
function candidatesOf(images: readonly Traits[]): { image: Traits; weight: number }[] {
  const share = images.reduce((sum, { weight }) => sum + weight, 0) / MAX_CANDIDATES;
  const candidates: { image: Traits; weight: number }[] = [];
  let weight = 0;
  for (const image of images) {
    weight += image.weight;
    if (weight < share && images.length > MAX_CANDIDATES) continue;
    candidates.push({ image, weight });
    weight = 0;
  }
  return candidates;
}
