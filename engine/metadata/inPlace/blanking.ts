import { subSource } from "../../bytes/sources";
import type { MetadataReport } from "../../format";
import type { Job } from "../../job";
import type { Source } from "../../ports";
import { differs } from "../density";
import { buildExif, readDrawing } from "../drawing";
import { cleanProfile } from "../icc";
import { SLICE_BYTES } from "../limits";

const MAX_PROFILE_BYTES = 64 * SLICE_BYTES;

export interface Range {
  readonly start: number;
  readonly end: number;
}

/** Its range becomes `bytes`, and then zeros. */
export interface Patch extends Range {
  readonly bytes?: Uint8Array;
}

/** What one file's readers fill in. */
export interface Blanking {
  readonly job: Job;
  readonly found: MetadataReport;
  readonly patches: Patch[];
  isPartial: boolean;
}

export function partOf(file: Source, { start, end }: Range): Source {
  return subSource(file, start, end - start);
}

/** The drawing values of an Exif block, as a block that fits in its place. Empty where it has none. */
export function drawingBlock(block: Uint8Array, roomBytes: number): Uint8Array {
  const { orientation, density, isAdobeRgb } = readDrawing(block);
  const choices = [{ orientation, density: differs(density) ? density : null, isAdobeRgb }, { orientation }];
  return choices.map(buildExif).find((kept) => kept && kept.length <= roomBytes) ?? new Uint8Array(0);
}

/** A profile stays as it is, and all but a stock one can tell of a device. */
export async function checkProfile(profile: Source, blanking: Blanking): Promise<void> {
  const bytes = await profile.read(0, MAX_PROFILE_BYTES);
  if (bytes.length < profile.size || cleanProfile(bytes) !== bytes) blanking.isPartial = true;
}

export function patched(file: Source, patches: readonly Patch[]): Source {
  return {
    size: file.size,
    async read(offset, length) {
      const piece = new Uint8Array(await file.read(offset, length));
      const pieceEnd = offset + piece.length;
      for (const { start, end, bytes } of patches) {
        if (end <= offset || start >= pieceEnd) continue;
        const [from, to] = [Math.max(start, offset), Math.min(end, pieceEnd)];
        piece.fill(0, from - offset, to - offset);
        if (bytes) piece.set(bytes.subarray(from - start, to - start), from - offset);
      }
      return piece;
    },
  };
}

/** What is left of `ranges` without `holes`, in order. */
export function without(ranges: readonly Range[], holes: readonly Range[]): Range[] {
  const inOrder = (list: readonly Range[]): Range[] =>
    list.filter(({ start, end }) => start < end).sort((a, b) => a.start - b.start);
  const sorted = inOrder(holes);
  const left: Range[] = [];
  let [at, next] = [0, 0];
  for (const { start, end } of inOrder(ranges)) {
    at = Math.max(at, start);
    for (; next < sorted.length && sorted[next].start < end; next++) {
      if (sorted[next].start > at) left.push({ start: at, end: sorted[next].start });
      at = Math.max(at, sorted[next].end);
    }
    if (at < end) left.push({ start: at, end });
    at = Math.max(at, end);
  }
  return left;
}
