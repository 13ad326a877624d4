import { PROFILES } from "../../profiles";
import { LOWEST_LEVEL } from "./ladder";

/** A level, and what the images are measured or expected to take at it. */
export interface SizeAtLevel {
  readonly level: number;
  readonly bytes: number;
}

export interface Search {
  readonly maxBytes: number;
  /** A level that takes this share of `maxBytes` is near enough. */
  readonly minShare: number;
  /** The search stays below this level, and above that one. */
  readonly tooLarge: number;
  readonly fitting?: SizeAtLevel;
}

/** Size grows about as this power of the level: more slowly for layered pages, and faster for photos. */
const USUAL_POWER = 1.5;
const MAX_ROUNDS = 6;

/** A level that is expected to use most of the bytes, or the highest that is expected to fit, or else the lowest. */
export async function chooseLevel(
  estimate: (level: number) => Promise<number>,
  { maxBytes, minShare, tooLarge, fitting }: Search,
): Promise<SizeAtLevel> {
  const pointAt = async (level: number): Promise<SizeAtLevel> => ({ level, bytes: await estimate(level) });
  let [low, highLevel] = [fitting, tooLarge];
  let high: SizeAtLevel | undefined;
  for (let round = 1; round <= MAX_ROUNDS && maxBytes > 0; round++) {
    const lowest = low ? low.level + 1 : LOWEST_LEVEL;
    if (lowest >= highLevel) break;
    const guessed = guess((maxBytes * (1 + minShare)) / 2, highLevel, low, high);
    const point = await pointAt(Math.max(lowest, Math.min(highLevel - 1, guessed)));
    if (point.bytes > maxBytes) [high, highLevel] = [point, point.level];
    else if (point.bytes >= maxBytes * minShare) return point;
    else low = point;
  }
  return low ?? pointAt(LOWEST_LEVEL);
}

function guess(bytes: number, highLevel: number, low?: SizeAtLevel, high?: SizeAtLevel): number {
  const [balanced, small] = [PROFILES.balanced.pdfImageDpi, PROFILES.small.pdfImageDpi];
  // Just below Balanced, layers make a scan's size drop by half, so no line is drawn across it.
  if (highLevel > balanced && (!low || low.level < balanced)) return balanced;
  const far = highLevel === balanced ? undefined : high;
  const near = low ?? far;
  if (!near) return highLevel > small ? small : Math.round((LOWEST_LEVEL + highLevel) / 2);
  const measuredPower = low && far && Math.log(far.bytes / low.bytes) / Math.log(far.level / low.level);
  return Math.round(near.level * (bytes / Math.max(1, near.bytes)) ** (1 / (measuredPower || USUAL_POWER)));
}
