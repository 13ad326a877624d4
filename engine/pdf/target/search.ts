import { FLOOR, PROFILES } from "../../profiles";

/** A step, and what the file is measured or expected to take at it. */
export interface SizeAtStep {
  readonly dpi: number;
  readonly bytes: number;
}

/** Shares of the target. An estimate is taken between the outer two, which leave room for its error either way. */
const LOWEST_SHARE = 0.84;
const AIMED_SHARE = 0.91;
const HIGHEST_SHARE = 0.96;
/** Size grows about as this power of the dpi: more slowly for layered pages, and faster for photos. */
const USUAL_POWER = 1.5;
const MAX_ROUNDS = 5;

/**
 * The step to try below `tooLarge`: one that is expected to use most of the target, or the highest that is expected
 * to fit, or else the floor. With `fitting`, it looks no lower than that.
 */
export async function chooseStep(
  estimate: (dpi: number) => Promise<number>,
  targetBytes: number,
  tooLarge: number,
  fitting?: SizeAtStep,
): Promise<SizeAtStep> {
  const pointAt = async (dpi: number): Promise<SizeAtStep> => ({ dpi, bytes: await estimate(dpi) });
  let [low, highDpi] = [fitting, tooLarge];
  let high: SizeAtStep | undefined;
  for (let round = 1; ; round++) {
    const lowest = (low ?? { dpi: FLOOR.pdfImageDpi }).dpi + 1;
    if (lowest >= highDpi || (low && round > MAX_ROUNDS)) return low ?? pointAt(FLOOR.pdfImageDpi);
    const guessed = round > MAX_ROUNDS ? lowest : guess(targetBytes, highDpi, low, high);
    const point = await pointAt(Math.max(lowest, Math.min(highDpi - 1, guessed)));
    // The floor may give up a scan's layers, so the step above it is worth a try however close it comes.
    const highestShare = point.dpi === FLOOR.pdfImageDpi + 1 ? 1 : HIGHEST_SHARE;
    if (point.bytes > targetBytes * highestShare) [high, highDpi] = [point, point.dpi];
    else if (point.bytes >= targetBytes * LOWEST_SHARE) return point;
    else low = point;
  }
}

function guess(targetBytes: number, highDpi: number, low?: SizeAtStep, high?: SizeAtStep): number {
  const [balanced, small] = [PROFILES.balanced.pdfImageDpi, PROFILES.small.pdfImageDpi];
  // Just below Balanced, layers make a scan's size drop by half, so no line is drawn across it.
  if (highDpi > balanced && !low) return balanced;
  const far = highDpi === balanced ? undefined : high;
  const near = low ?? far;
  if (!near) return highDpi > small ? small : Math.round((FLOOR.pdfImageDpi + highDpi) / 2);
  const measuredPower = low && far && Math.log(far.bytes / low.bytes) / Math.log(far.dpi / low.dpi);
  return Math.round(
    near.dpi * ((targetBytes * AIMED_SHARE) / near.bytes) ** (1 / (measuredPower ?? USUAL_POWER)),
  );
}
