import { readUint } from "../../bytes/fields";
import { subSource } from "../../bytes/sources";
import type { Job } from "../../job";
import { Refusal, unlessRefused } from "../../outcomes";
import type { FrameComponent } from "../frame";
import type { Picture } from "../header";
import {
  MAX_REWRITE_BLOCKS,
  MAX_REWRITE_BYTES,
  MAX_REWRITE_COEFFICIENTS,
  MAX_REWRITE_WIDTH_PX,
} from "../limits";
import { MARKER } from "../markers";
import { readQuantTables } from "../quantisation";
import { headerSegments, payloadOf } from "../segments";
import { type Channel, ScanDecoder } from "./decoder";
import { type DecodingTables, readHuffmanTables } from "./decodingTables";
import { blocksIn, blocksPerMcu, MAX_MCU_BLOCKS, type Plane } from "./plane";
import { readScanData } from "./scanData";

const MAX_CHANNELS = 4;
/** Four of each class. More are redefinitions, and each costs a lookup table. */
const MAX_HUFFMAN_TABLE_BYTES = 8 * 273;

interface Tables extends DecodingTables {
  readonly quant: (Uint16Array | undefined)[];
  restartInterval: number;
}

/** The coefficients of an 8-bit sequential picture in one scan. Null for any other, and for a faulty one. */
export function readPlanes(picture: Picture, job: Job): Promise<Plane[] | null> {
  return unlessRefused(decodePlanes(picture, job));
}

async function decodePlanes(picture: Picture, job: Job): Promise<Plane[] | null> {
  const { width, height, precision, coding } = picture.header;
  const scans = picture.segments.filter((segment) => segment.kind === "scan");
  const components = sampledComponents(picture);
  if (coding !== "sequential" || precision !== 8 || height === 0 || scans.length > 1 || !components)
    return null;
  const [first] = components;
  const mcusWide = blocksIn(width / first.across);
  const mcusHigh = blocksIn(height / first.down);
  const coded = subSource(picture.source, scans[0].payloadEnd, scans[0].end - scans[0].payloadEnd);
  const blockCount = mcusWide * mcusHigh * blocksPerMcu(components);
  if (width > MAX_REWRITE_WIDTH_PX || blockCount > MAX_REWRITE_BLOCKS || coded.size > MAX_REWRITE_BYTES)
    return null;

  const tables = await readTables(picture, job);
  const scanHeader = await payloadOf(picture, scans[0]);
  const channels: Channel[] = [];
  for (const [index, { id, across, down, quantTable }] of components.entries()) {
    const selectors = scanHeader[2 + 2 * index];
    const [steps, dcTable, acTable] = [
      tables.quant[quantTable],
      tables.dc[selectors >> 4],
      tables.ac[selectors & 15],
    ];
    if (scanHeader[0] !== components.length || scanHeader[1 + 2 * index] !== id) return null;
    if (!steps || !dcTable || !acTable) return null;
    const dcStride = mcusWide * across;
    const dc = new Int16Array(dcStride * mcusHigh * down);
    const size = {
      width: Math.ceil((width * across) / first.across),
      height: Math.ceil((height * down) / first.down),
    };
    channels.push({ plane: { id, across, down, ...size, steps, dc, dcStride, rows: [] }, dcTable, acTable });
  }

  const decoder = new ScanDecoder(await readScanData(coded, job), channels, mcusWide, tables.restartInterval);
  for (let row = 0; row < mcusHigh; row++) {
    decoder.decodeRow();
    if (decoder.coefficientCount > MAX_REWRITE_COEFFICIENTS) return null;
    if (job.isDue()) await job.checkpoint();
  }
  return channels.map((channel) => channel.plane);
}

/** Null unless the first channel is the finest, as it is from every usual encoder. */
function sampledComponents({ header: { components } }: Picture): readonly FrameComponent[] | null {
  const [first] = components;
  if (components.length === 1) return [{ ...first, across: 1, down: 1 }];
  const isUsual =
    components.length <= MAX_CHANNELS &&
    blocksPerMcu(components) <= MAX_MCU_BLOCKS &&
    new Set(components.map(({ id }) => id)).size === components.length &&
    components.every(({ across, down }) => across <= first.across && down <= first.down);
  return isUsual ? components : null;
}

async function readTables(picture: Picture, job: Job): Promise<Tables> {
  const tables: Tables = { dc: [], ac: [], quant: [], restartInterval: 0 };
  let huffmanBytes = 0;
  for (const segment of headerSegments(picture, "table")) {
    const payload = await payloadOf(picture, segment);
    if (segment.marker === MARKER.quantTables) readQuantTables(payload, tables.quant);
    if (segment.marker === MARKER.restartInterval) tables.restartInterval = readUint(payload, 0, 2);
    if (segment.marker === MARKER.huffmanTables) {
      huffmanBytes += payload.length;
      if (huffmanBytes > MAX_HUFFMAN_TABLE_BYTES) throw new Refusal("tooComplex", "too many Huffman tables");
      readHuffmanTables(payload, tables);
    }
    await job.checkpoint();
  }
  return tables;
}
