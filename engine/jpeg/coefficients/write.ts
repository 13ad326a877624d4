import { uintBytes } from "../../bytes/fields";
import type { Job } from "../../job";
import { MARKER, segmentBytes } from "../markers";
import { BLOCK_SIZE, quantTableBytes } from "../quantisation";
import { BandScan } from "./bandScan";
import { DC_SYMBOLS, dcSymbols } from "./dcScan";
import { buildOptimalTable } from "./optimalTable";
import { packBits } from "./packBits";
import { blocksIn, type Plane } from "./plane";
import { RefinementScan } from "./refinementScan";
import { BARE_BITS, type SymbolList } from "./symbols";

const AC_TABLE = 0x10;
const LAST_INDEX = BLOCK_SIZE - 1;
/** A scan's successive approximation: the bits left out before it, and after it. */
const ALL_BITS = 0x00;
const HIGH_BITS = 0x01;
const LOWEST_BIT = 0x10;

/** "smallest" sends the lowest bit of each full-size channel apart, which saves about 3% for a third more time. */
export type Effort = "quick" | "smallest";

/** A progressive picture with optimal tables, from its quantisation tables to the end of its last scan. */
export async function encodePlanes(given: readonly Plane[], effort: Effort, job: Job): Promise<Uint8Array[]> {
  // A lone channel has one block an MCU, whatever its sampling factors (T.81, A.2.2).
  const planes = given.length === 1 ? [{ ...given[0], across: 1, down: 1 }] : given;
  const pieces = [...frameSegments(planes), ...(await dcScan(planes, job))];
  for (const plane of planes) {
    const isRefined =
      effort === "smallest" && plane.across * plane.down === planes[0].across * planes[0].down;
    pieces.push(...(await (isRefined ? refinedScans(plane, job) : singleScan(plane, job))));
  }
  return pieces;
}

function frameSegments(planes: readonly Plane[]): Uint8Array[] {
  const keys = planes.map((plane) => plane.steps.join());
  const distinct = [...new Set(keys)];
  const tables = distinct.map((key, number) => quantTableBytes(planes[keys.indexOf(key)].steps, number));
  const components = planes.map(({ id, across, down }, index) =>
    Uint8Array.of(id, (across << 4) | down, distinct.indexOf(keys[index])),
  );
  const { width, height } = planes[0];
  const size = [Uint8Array.of(8), uintBytes(height, 2), uintBytes(width, 2), Uint8Array.of(planes.length)];
  return [
    segmentBytes(MARKER.quantTables, ...tables),
    segmentBytes(MARKER.progressive, ...size, ...components),
  ];
}

async function dcScan(planes: readonly Plane[], job: Job): Promise<Uint8Array[]> {
  const list = await dcSymbols(planes, job);
  const codes = new Int32Array(BARE_BITS + 1);
  const tables = planes.flatMap((_, number) => {
    const [start, end] = [number * DC_SYMBOLS, (number + 1) * DC_SYMBOLS];
    return [
      Uint8Array.of(number),
      buildOptimalTable(list.counts.subarray(start, end), codes.subarray(start, end)),
    ];
  });
  const selectors = planes.flatMap(({ id }, number) => [id, number << 4]);
  return [
    segmentBytes(MARKER.huffmanTables, ...tables),
    segmentBytes(MARKER.scan, Uint8Array.of(planes.length, ...selectors, 0, 0, ALL_BITS)),
    ...(await packBits(list, codes, job)),
  ];
}

async function singleScan(plane: Plane, job: Job): Promise<Uint8Array[]> {
  const scan = new BandScan(1, LAST_INDEX, blocksIn(plane.width), 1.25 * coefficientsIn(plane));
  for (const row of plane.rows) {
    scan.addRow(row, row.length);
    if (job.isDue()) await job.checkpoint();
  }
  return acScan(plane, scan.finish(), [1, LAST_INDEX, ALL_BITS], job);
}

async function refinedScans(plane: Plane, job: Job): Promise<Uint8Array[]> {
  const scan = new RefinementScan(blocksIn(plane.width), coefficientsIn(plane));
  for (const row of plane.rows) {
    scan.addRow(row);
    if (job.isDue()) await job.checkpoint();
  }
  const { low, high } = scan;
  return [
    ...(await acScan(plane, low.finish(), [low.first, low.last, HIGH_BITS], job)),
    ...(await acScan(plane, high.finish(), [high.first, high.last, HIGH_BITS], job)),
    ...(await acScan(plane, scan.finish(), [1, LAST_INDEX, LOWEST_BIT], job)),
  ];
}

async function acScan(
  { id }: Plane,
  list: SymbolList,
  band: readonly [first: number, last: number, approximation: number],
  job: Job,
): Promise<Uint8Array[]> {
  const codes = new Int32Array(BARE_BITS + 1);
  return [
    segmentBytes(MARKER.huffmanTables, Uint8Array.of(AC_TABLE), buildOptimalTable(list.counts, codes)),
    segmentBytes(MARKER.scan, Uint8Array.of(1, id, 0, ...band)),
    ...(await packBits(list, codes, job)),
  ];
}

function coefficientsIn({ rows }: Plane): number {
  return rows.reduce((sum, row) => sum + row.length, 0);
}
