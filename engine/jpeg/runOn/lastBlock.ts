import { subSource } from "../../bytes/sources";
import type { Job } from "../../job";
import { Refusal } from "../../outcomes";
import { blocksIn, MAX_MCU_BLOCKS } from "../coefficients/plane";
import { type Frame, readFrame } from "../frame";
import { MAX_COUNTED_BLOCKS } from "../limits";
import { headerSegments, type Layout, payloadOf, type Segment } from "../segments";
import { BlockSkipper } from "./blockSkipper";
import { ScanBits } from "./scanBits";
import { type Scan, scansOfWhole } from "./scans";

export interface LastBlock {
  readonly scan: Segment;
  /** Just past the byte that holds its last bit. */
  readonly end: number;
  /** The rest of that byte is ones, as an encoder leaves it (T.81, F.1.2.3). */
  readonly isPadded: boolean;
}

/** Follows the last scan of a Huffman-coded picture, block by block. Refuses a picture that lacks any. */
export async function findLastBlock(layout: Layout, job: Job): Promise<LastBlock> {
  const [frameSegment] = headerSegments(layout, "frame");
  const frame = frameSegment && readFrame(frameSegment.marker, await payloadOf(layout, frameSegment));
  if (!frame || frame.coding === "other" || frame.height === 0) throw new Refusal("unsupportedStructure");
  const earlier = await scansOfWhole(layout, frame, job);
  const [last] = earlier.splice(-1);
  // The length of a refined block depends on which of its coefficients are not zero by then.
  const refinesAc = last.isRefinement && last.first > 0;
  const begun = earlier.filter(
    ({ first, channels }) => refinesAc && first > 0 && channels[0]?.component === last.channels[0].component,
  );
  const { mcuCount, blocks } = mcusOf(last, frame);
  if (mcuCount * blocks.length * (1 + begun.length) > MAX_COUNTED_BLOCKS) throw new Refusal("tooComplex");
  const nonZero = new Int32Array(refinesAc ? 2 * mcuCount : 0);
  for (const scan of begun) await skipScan(layout, scan, frame, nonZero, job);
  return skipScan(layout, last, frame, nonZero, job);
}

/** `blocks` gives the channel of each block in an MCU. A lone channel has one (T.81, A.2). */
function mcusOf(
  { channels }: Scan,
  { width, height, components }: Frame,
): { mcuCount: number; blocks: number[] } {
  const isLone = channels.length === 1;
  const { across, down } = isLone ? channels[0].component : { across: 1, down: 1 };
  const wide = blocksIn((width * across) / Math.max(...components.map((each) => each.across)));
  const high = blocksIn((height * down) / Math.max(...components.map((each) => each.down)));
  const blocks = channels.flatMap(({ component }, index) =>
    new Array<number>(isLone ? 1 : component.across * component.down).fill(index),
  );
  if (blocks.length > MAX_MCU_BLOCKS) throw new Refusal("damaged", "too many blocks in an MCU");
  return { mcuCount: wide * high, blocks };
}

async function skipScan(
  layout: Layout,
  scan: Scan,
  frame: Frame,
  nonZero: Int32Array,
  job: Job,
): Promise<LastBlock> {
  const { segment, restartInterval } = scan;
  const bits = new ScanBits(subSource(layout.source, segment.payloadEnd, segment.end - segment.payloadEnd));
  const skipper = new BlockSkipper(bits, scan, nonZero);
  const { mcuCount, blocks } = mcusOf(scan, frame);
  for (let mcu = 0; mcu < mcuCount; mcu++) {
    if (bits.isLow()) await bits.refill();
    if (mcu > 0 && mcu % restartInterval === 0) skipper.restart(mcu / restartInterval - 1);
    for (const channel of blocks) skipper.skipBlock(channel, mcu);
    if (mcu % 16 === 0 && job.isDue()) await job.checkpoint();
  }
  const isPadded = bits.finishByte();
  return { scan: segment, end: segment.payloadEnd + bits.offset(), isPadded };
}
