import type { Job } from "../job";
import type { Sink } from "../ports";
import { sizeOfStripped, type Stripped, writeStripped } from "./clean";
import type { Plane } from "./coefficients/plane";
import { readPlanes } from "./coefficients/read";
import { type Effort, encodePlanes } from "./coefficients/write";

export interface RewriteOptions {
  /** Keeps the luma alone, as one channel with no colour profile. */
  readonly grey?: boolean;
  readonly effort?: Effort;
  /** Sees the coefficients once they are read, which spares a second reading. */
  readonly onPlanes?: (planes: readonly Plane[]) => Promise<void>;
}

/** The same coefficients in fewer bytes. Null where they cannot be read, or the rewrite gains nothing. */
export async function optimise(
  stripped: Stripped,
  job: Job,
  { grey = false, effort = "smallest", onPlanes }: RewriteOptions = {},
): Promise<Stripped | null> {
  const { picture } = stripped;
  const { colourModel } = picture.header;
  const dropsColour = grey && colourModel !== "grey";
  const planes = dropsColour && colourModel !== "ycc" ? null : await readPlanes(picture, job);
  if (!planes) return null;
  await onPlanes?.(planes);
  if (dropsColour) {
    const kept = stripped.kept.filter(({ kind }) => kind !== "profile" && kind !== "adobe");
    return { picture, kept, coding: await encodePlanes([planes[0]], effort, job) };
  }
  const rewritten = { ...stripped, coding: await encodePlanes(planes, effort, job) };
  return sizeOfStripped(rewritten) < sizeOfStripped(stripped) ? rewritten : null;
}

/** Writes the rewritten picture and gives true, or else writes it as it is. */
export async function writeOptimised(
  sink: Sink,
  stripped: Stripped,
  job: Job,
  options?: RewriteOptions,
): Promise<boolean> {
  const rewritten = await optimise(stripped, job, options);
  await writeStripped(sink, rewritten ?? stripped);
  return rewritten !== null;
}
