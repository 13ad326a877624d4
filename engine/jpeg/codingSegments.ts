import type { Job } from "../job";
import { Refusal } from "../outcomes";
import { LONGEST_CODE } from "./coefficients/decodingTables";
import { MARKER } from "./markers";
import { BLOCK_SIZE } from "./quantisation";
import { type Layout, payloadOf } from "./segments";

/** The length of the entry that starts a payload, by marker (T.81, B.2.3 and B.2.4). */
const ENTRY_BYTES: Record<number, ((rest: Uint8Array) => number) | undefined> = {
  [MARKER.scan]: (rest) => 4 + 2 * rest[0],
  [MARKER.quantTables]: (rest) => 1 + BLOCK_SIZE * (rest[0] >> 4 ? 2 : 1),
  [MARKER.huffmanTables]: (rest) =>
    rest.subarray(1, 1 + LONGEST_CODE).reduce((sum, count) => sum + count, 1 + LONGEST_CODE),
};
/** A restart interval, a number of lines, or an arithmetic coder's condition. */
const OTHER_ENTRY_BYTES = 2;
const MAX_ENTRIES: Record<number, number | undefined> = {
  [MARKER.scan]: 1,
  [MARKER.restartInterval]: 1,
  [MARKER.lineCount]: 1,
};
const MAX_TABLES = 32;

/** These segments are copied as they are, so one whose length takes in other bytes must not pass as clean. */
export async function checkCodingSegments(layout: Layout, job: Job): Promise<void> {
  for (const segment of layout.segments) {
    if (segment.kind !== "table" && segment.kind !== "scan") continue;
    const payload = await payloadOf(layout, segment);
    let at = 0;
    for (let left = MAX_ENTRIES[segment.marker] ?? MAX_TABLES; left > 0 && at < payload.length; left--) {
      at += ENTRY_BYTES[segment.marker]?.(payload.subarray(at)) ?? OTHER_ENTRY_BYTES;
    }
    if (at !== payload.length) throw new Refusal("damaged", "a table or scan header has a false length");
    if (job.isDue()) await job.checkpoint();
  }
}
