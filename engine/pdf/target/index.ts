import { FLOOR, type Step } from "../../profiles";
import { chooseStep, type SizeAtStep } from "./search";
import type { Sizes } from "./sizes";

/** A result that takes less of its target has thrown quality away, and a higher step is tried. */
const MIN_USED_SHARE = 0.75;
/** The sum of a file's parts is this close to the file. */
const SUM_ERROR = 0.004;

/** Reports a stage's own progress as taking this share of what is left. */
export type Stages = (share: number) => (fraction: number) => void;

/** The first step below the profile, from the sample alone. Preview and Start both get it here, and so agree. */
export function firstLowerStep(
  sizes: Sizes,
  profile: Step,
  targetBytes: number,
  stage: Stages,
): Promise<SizeAtStep> {
  return chooseStep((dpi) => sizes.estimate(dpi, stage(0.08)), targetBytes, profile.pdfImageDpi);
}

/**
 * For a file that its profile leaves too large: recodes its images at up to two lower steps, and gives the dpi of the
 * one to write. Should both turn out too large, the floor takes the second's place, so only the floor ever misses.
 */
export async function fitBelow(
  sizes: Sizes,
  profile: Step,
  targetBytes: number,
  stage: Stages,
): Promise<number> {
  const maxBytes = targetBytes * (1 - SUM_ERROR);
  const floor = FLOOR.pdfImageDpi;
  const measure = (dpi: number): Promise<number> =>
    sizes.measure(dpi, dpi === floor ? Infinity : maxBytes, stage(0.8));

  const expected = await firstLowerStep(sizes, profile, targetBytes, stage);
  const first = { dpi: expected.dpi, bytes: await measure(expected.dpi) };
  const fits = first.bytes <= maxBytes;
  if (fits ? first.bytes >= targetBytes * MIN_USED_SHARE : first.dpi === floor) return first.dpi;

  const corrected = async (dpi: number): Promise<number> =>
    ((await sizes.estimate(dpi, stage(0.08))) * first.bytes) / expected.bytes;
  const second = await (fits
    ? chooseStep(corrected, targetBytes, profile.pdfImageDpi, first)
    : chooseStep(corrected, targetBytes, first.dpi));
  if ((await measure(second.dpi)) <= maxBytes) return second.dpi;
  if (fits) return first.dpi;
  await measure(floor);
  return floor;
}

export function stagesOf(job: { progress: number }): Stages {
  return (share) => {
    const start = job.progress;
    return (fraction) => (job.progress = Math.max(job.progress, start + (1 - start) * share * fraction));
  };
}
