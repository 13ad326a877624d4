import { readUint } from "../../bytes/fields";
import type { Job } from "../../job";
import { Refusal } from "../../outcomes";
import { type HuffmanTable, huffmanTablesIn } from "../coefficients/decodingTables";
import type { Frame, FrameComponent } from "../frame";
import { MARKER } from "../markers";
import { BLOCK_SIZE } from "../quantisation";
import { checkCodingSegments } from "../codingSegments";
import { type Layout, payloadOf, type Segment } from "../segments";

export interface ScanChannel {
  readonly component: FrameComponent;
  readonly dcTable: HuffmanTable | undefined;
  readonly acTable: HuffmanTable | undefined;
}

/** A scan's header (T.81, B.2.3), with the tables in force. */
export interface Scan {
  readonly segment: Segment;
  readonly channels: readonly ScanChannel[];
  /** Its range of zigzag indexes. */
  readonly first: number;
  readonly last: number;
  /** It adds one bit to coefficients that earlier scans began. */
  readonly isRefinement: boolean;
  readonly restartInterval: number;
}

/** The scans up to the one that gives the last bit of the last coefficient. */
export async function scansOfWhole(layout: Layout, frame: Frame, job: Job): Promise<Scan[]> {
  const lacking = new Map(frame.components.map((each) => [each, new Uint8Array(BLOCK_SIZE).fill(1)]));
  const tables = { dc: [] as HuffmanTable[], ac: [] as HuffmanTable[] };
  const scans: Scan[] = [];
  let restartInterval = 0;
  for (const segment of layout.segments.filter(({ kind }) => kind === "table" || kind === "scan")) {
    await checkCodingSegments({ ...layout, segments: [segment] }, job);
    const payload = await payloadOf(layout, segment);
    if (segment.marker === MARKER.restartInterval) restartInterval = readUint(payload, 0, 2);
    if (segment.marker === MARKER.huffmanTables) {
      for (const table of huffmanTablesIn(payload)) tables[table.isAc ? "ac" : "dc"][table.number] = table;
    }
    if (segment.kind !== "scan") continue;

    // Some of Samsung's sequential scans have nonsense here, which decoders ignore.
    const [first, last, bits] =
      frame.coding === "progressive" ? payload.subarray(-3) : [0, BLOCK_SIZE - 1, 0];
    const channels = Array.from({ length: payload[0] }, (_, index): ScanChannel => {
      const [id, selectors] = payload.subarray(1 + 2 * index);
      const component = frame.components.find((each) => each.id === id);
      if (!component || last >= BLOCK_SIZE) throw new Refusal("damaged", "bad scan header");
      if ((bits & 15) === 0) lacking.get(component)?.fill(0, first, last + 1);
      return { component, dcTable: tables.dc[selectors >> 4], acTable: tables.ac[selectors & 15] };
    });
    scans.push({ segment, channels, first, last, isRefinement: bits > 15, restartInterval });
    if ([...lacking.values()].every((coefficients) => !coefficients.includes(1))) return scans;
  }
  throw new Refusal("cutOff", "scans are missing");
}
