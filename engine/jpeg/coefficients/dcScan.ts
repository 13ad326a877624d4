import type { Job } from "../../job";
import { blocksIn, blocksPerMcu, type Plane } from "./plane";
import { SymbolList } from "./symbols";

/** Each channel has its own table, and so its own range of symbols. */
export const DC_SYMBOLS = 16;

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
  const { mcuRow, mcusWide, mcuBlocks, firstSymbol } = row;
  const { clz32 } = Math;
  const blocksWide = blocksIn(width);
  const top = mcuRow * down;
  const blocksHigh = rows.length;
  let prediction = firstPrediction;
  let repeats = 0;
  for (let mcu = 0; mcu < mcusWide; mcu++) {
    let at = row.offset + mcu * mcuBlocks;
    const left = mcu * across;
    for (let y = top; y < top + down; y++) {
      for (let x = left; x < left + across; x++) {
        // A block that only pads the MCU repeats the last value, which costs least.
        const difference = x < blocksWide && y < blocksHigh ? dc[y * dcStride + x] - prediction : 0;
        if (difference === 0) {
          items[at++] = firstSymbol;
          repeats++;
          continue;
        }
        prediction += difference;
        const size = 32 - clz32(difference < 0 ? -difference : difference);
        const bits = difference < 0 ? difference + (1 << size) - 1 : difference;
        counts[firstSymbol + size] += 1;
        items[at++] = (bits << 14) | (size << 9) | (firstSymbol + size);
      }
    }
  }
  counts[firstSymbol] += repeats;
  return prediction;
}
