import type { Job } from "../../job";
import { type Band, BandScans } from "./bandScan";
import { LONGEST_CODE } from "./decodingTables";
import { buildOptimalTable } from "./optimalTable";
import { addRows, coefficientsIn } from "./plane";
import { BARE_BITS } from "./symbols";

export const WHOLE_BAND: Band = { first: 1, last: 63 };
/** Where a band may end. The lowest frequencies differ most from the rest, and follow edges from block to block. */
const BAND_ENDS = [1, 2, 3, 12, 63];
/** Odd, so that the sample meets the upper and lower rows of MCUs alike. */
const SAMPLE_EVERY = 17;
/** Below this, another table and header cost more than they can save. */
const FEWEST_TO_SPLIT = 3000;
const SCAN_HEADER_BYTES = 15;

interface Split {
  readonly bands: readonly Band[];
  readonly bytes: number;
}

/** The split into scans that codes a sample of the rows in the fewest bytes. */
export async function chooseBands(
  rows: readonly Int32Array[],
  blocksWide: number,
  job: Job,
): Promise<readonly Band[]> {
  const sample = rows.filter((_, index) => index % SAMPLE_EVERY === SAMPLE_EVERY >> 1);
  if (SAMPLE_EVERY * coefficientsIn(sample) < FEWEST_TO_SPLIT) return [WHOLE_BAND];
  // The best split up to each end is the best split up to some earlier end, and one more band.
  const best: Split[] = [{ bands: [], bytes: 0 }];
  for (const last of BAND_ENDS) {
    const options: Split[] = [];
    for (const [index, { bands, bytes }] of best.entries()) {
      const band = { first: (BAND_ENDS[index - 1] ?? 0) + 1, last };
      const scan = new BandScans([band], blocksWide, 0);
      await addRows(scan, sample, job);
      options.push({ bands: [...bands, band], bytes: bytes + estimateBytes(scan.finish()[0].counts) });
    }
    best.push(options.reduce((least, option) => (option.bytes < least.bytes ? option : least)));
  }
  return best[BAND_ENDS.length].bands;
}

function estimateBytes(counts: Int32Array): number {
  const codes = new Int32Array(BARE_BITS + 1);
  const table = buildOptimalTable(counts, codes);
  // A symbol of size zero ends blocks, with its run's bits after it, unless it stands for sixteen zeros.
  const bitsOf = (symbol: number): number => (codes[symbol] & 31) + (symbol & 15 || (symbol >> 4) % 15);
  const bits = table.subarray(LONGEST_CODE).reduce((sum, symbol) => sum + counts[symbol] * bitsOf(symbol), 0);
  return (SAMPLE_EVERY * bits) / 8 + table.length + SCAN_HEADER_BYTES;
}
