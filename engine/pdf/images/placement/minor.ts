import type { PDFRef } from "pdf-lib";

import type { Placement } from "./placement";

/** What a file's smallest pictures may take together and still not matter: this share of it, within these bounds. */
const MINOR_SHARE = 0.01;
const MINOR_BYTES = { least: 16_000, most: 48_000 };

/**
 * Marks the pictures whose detail is worth more than the few kB that it costs. It takes all of a file's placements,
 * since a thousand small pictures do matter.
 */
export function withMinorsMarked(
  placements: ReadonlyMap<PDFRef, Placement>,
  fileBytes: number,
): Map<PDFRef, Placement> {
  const marked = new Map(placements);
  const bySize = [...placements].sort(([, one], [, other]) => one.stream.data.size - other.stream.data.size);
  let bytesLeft = Math.min(MINOR_BYTES.most, Math.max(MINOR_BYTES.least, fileBytes * MINOR_SHARE));
  for (const [ref, placement] of bySize) {
    if ((bytesLeft -= placement.stream.data.size) < 0) break;
    marked.set(ref, { ...placement, isMinor: true });
  }
  return marked;
}
