import type { Job } from "../../job";
import { blocksIn, blocksPerMcu, type Plane } from "./plane";
import { SymbolList } from "./symbols";

/** Each channel has its own table, and so its own range of symbols. */
export const DC_SYMBOLS = 16;

/** The first channel's item for each difference from -2047 up (T.81, F.1.2.1). */
const DIFFERENCE_ITEMS = new Int32Array(4095).map((_, index) => {
  const difference = index - 2047;
  const size = 32 - Math.clz32(Math.abs(difference));
  const bits = difference < 0 ? difference + (1 << size) - 1 : difference;
  return (bits << 14) | (size << 10) | size;
});

/** All channels in one scan: with a DC scan each, Photoshop and some viewers cannot open the file. */
export async function dcSymbols(planes: readonly Plane[], job: Job): Promise<SymbolList> {
  const [first] = planes;
  const mcusWide = blocksIn(first.width / first.across);
  const mcusHigh = blocksIn(first.height / first.down);
  const mcuBlocks = blocksPerMcu(planes);
  const list = new SymbolList(mcusWide * mcusHigh * mcuBlocks);
  const predictions = planes.map(() => 0);
  for (let mcuRow = 0; mcuRow < mcusHigh; mcuRow++) {
    let offset = list.length;
    planes.forEach((plane, channel) => {
      const row = { mcuRow, mcusWide, mcuBlocks, offset, firstSymbol: channel * DC_SYMBOLS };
      predictions[channel] = addChannelRow(list, plane, row, predictions[channel]);
      offset += plane.across * plane.down;
    });
    list.length += mcusWide * mcuBlocks;
    if (job.isDue()) await job.checkpoint();
  }
  return list;
}

/** Fills in one channel's places in a row of MCUs, and gives its next prediction. */
function addChannelRow(
  { items, counts }: SymbolList,
  { across, down, width, dc, dcStride, rows }: Plane,
  row: Record<"mcuRow" | "mcusWide" | "mcuBlocks" | "offset" | "firstSymbol", number>,
  firstPrediction: number,
): number {
  const { mcuRow, mcusWide, mcuBlocks, offset, firstSymbol } = row;
  const differenceItems = DIFFERENCE_ITEMS;
  const blocksWide = blocksIn(width);
  // A block that only pads the MCU repeats the last value, which costs least.
  const blocks = Array.from({ length: across * down }, (_, index) => {
    const [x, y] = [index % across, mcuRow * down + Math.floor(index / across)];
    return { start: y * dcStride + x, mcuCount: y < rows.length ? (blocksWide - x) / across : 0 };
  });
  const blockCount = blocks.length;
  let prediction = firstPrediction;
  for (let mcu = 0; mcu < mcusWide; mcu++) {
    const at = offset + mcu * mcuBlocks;
    let index = 0;
    do {
      const { start, mcuCount } = blocks[index];
      const value = mcu < mcuCount ? dc[start + mcu * across] : prediction;
      const item = differenceItems[value - prediction + 2047] + firstSymbol;
      counts[item & 0x3ff] += 1;
      items[at + index] = item;
      prediction = value;
    } while (++index < blockCount);
  }
  return prediction;
}
