import { uintBytes } from "../../bytes/fields";
import type { Job } from "../../job";
import { MARKER, segmentBytes } from "../markers";
import { quantTableBytes } from "../quantisation";
import { chooseBands, WHOLE_BAND } from "./bands";
import { type Band, BandScans } from "./bandScan";
import { DC_SYMBOLS, dcSymbols } from "./dcScan";
import { buildOptimalTable } from "./optimalTable";
import { packBits } from "./packBits";
import { addRows, blocksIn, coefficientsIn, type Plane } from "./plane";
import { RefinementScan } from "./refinementScan";
import { BARE_BITS, type SymbolList } from "./symbols";

const AC_TABLE = 0x10;
/** A scan's successive approximation: the bits left out before it, and after it. */
const ALL_BITS = 0x00;
const HIGH_BITS = 0x01;
const LOWEST_BIT = 0x10;

/** "smallest" sends the lowest bit of each full-size channel apart, and splits each channel into bands. */
export type Effort = "quick" | "smallest";

/** A progressive picture with optimal tables, from its quantisation tables to the end of its last scan. */
export async function encodePlanes(given: readonly Plane[], effort: Effort, job: Job): Promise<Uint8Array[]> {
  // A lone channel has one block an MCU, whatever its sampling factors (T.81, A.2.2).
  const planes = given.length === 1 ? [{ ...given[0], across: 1, down: 1 }] : given;
  const pieces = [...frameSegments(planes), ...(await dcScan(planes, job))];
  for (const plane of planes) {
    const isRefined =
      effort === "smallest" && plane.across * plane.down === planes[0].across * planes[0].down;
    pieces.push(...(await acScans(plane, effort, isRefined, job)));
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

async function acScans(plane: Plane, effort: Effort, isRefined: boolean, job: Job): Promise<Uint8Array[]> {
  const blocksWide = blocksIn(plane.width);
  const [rows, refinement] = isRefined ? await refinementScan(plane, job) : [plane.rows, []];
  const bands = effort === "smallest" ? await chooseBands(rows, blocksWide, job) : [WHOLE_BAND];
  const coder = new BandScans(bands, blocksWide, 1.25 * coefficientsIn(rows));
  await addRows(coder, rows, job);
  const scans: Uint8Array[][] = [];
  for (const [index, list] of coder.finish().entries()) {
    scans.push(await acScan(plane, list, bands[index], isRefined ? HIGH_BITS : ALL_BITS, job));
  }
  return [...scans, refinement].flat();
}

/** The rows that are left for earlier scans, and the scan itself. */
async function refinementScan(plane: Plane, job: Job): Promise<[Int32Array[], Uint8Array[]]> {
  const scan = new RefinementScan(blocksIn(plane.width), coefficientsIn(plane.rows));
  await addRows(scan, plane.rows, job);
  return [scan.halvedRows, await acScan(plane, scan.finish(), WHOLE_BAND, LOWEST_BIT, job)];
}

async function acScan(
  { id }: Plane,
  list: SymbolList,
  band: Band,
  approximation: number,
  job: Job,
): Promise<Uint8Array[]> {
  const codes = new Int32Array(BARE_BITS + 1);
  return [
    segmentBytes(MARKER.huffmanTables, Uint8Array.of(AC_TABLE), buildOptimalTable(list.counts, codes)),
    segmentBytes(MARKER.scan, Uint8Array.of(1, id, 0, band.first, band.last, approximation)),
    ...(await packBits(list, codes, job)),
  ];
}
