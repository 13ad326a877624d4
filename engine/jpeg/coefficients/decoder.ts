import { Refusal } from "../../outcomes";
import { BLOCK_SIZE } from "../quantisation";
import { blocksIn, type Plane } from "./plane";
import type { ScanData } from "./scanData";

/** A plane being filled, and the tables that it is coded with. */
export interface Channel {
  readonly plane: Plane & { readonly rows: Int32Array[] };
  readonly dcTable: Int32Array;
  readonly acTable: Int32Array;
}

/** One row of one channel's blocks within a row of MCUs. */
interface Lane {
  readonly channel: Channel;
  /** The last DC value, which the lanes of a channel share. */
  readonly predictor: { value: number };
  readonly across: number;
  readonly dc: Int16Array;
  readonly dcTable: Int32Array;
  readonly acTable: Int32Array;
  readonly coefficients: Int32Array;
  length: number;
  dcRowStart: number;
}

/** Decodes a sequential Huffman scan (T.81, F.2.2), one row of MCUs at a time. */
export class ScanDecoder {
  coefficientCount = 0;
  private readonly data: ScanData;
  private readonly lanes: Lane[] = [];
  private readonly mcusWide: number;
  private readonly restartInterval: number;
  private bitOffset = 0;
  private interval = 0;
  private mcusToRestart: number;

  constructor(data: ScanData, channels: readonly Channel[], mcusWide: number, restartInterval: number) {
    this.data = data;
    this.mcusWide = mcusWide;
    this.restartInterval = this.mcusToRestart = restartInterval || Infinity;
    for (const channel of channels) {
      const predictor = { value: 0 };
      const { across, down, dc, dcStride } = channel.plane;
      for (let row = 0; row < down; row++) {
        const coefficients = new Int32Array(dcStride * BLOCK_SIZE);
        const { dcTable, acTable } = channel;
        const dcRowStart = row * dcStride;
        this.lanes.push({
          channel,
          predictor,
          across,
          dc,
          dcTable,
          acTable,
          coefficients,
          length: 0,
          dcRowStart,
        });
      }
    }
  }

  decodeRow(): void {
    for (let mcu = 0; mcu < this.mcusWide;) {
      if (this.mcusToRestart === 0) this.restart();
      const count = Math.min(this.mcusWide - mcu, this.mcusToRestart);
      this.decodeMcus(mcu, mcu + count);
      if (!(this.bitOffset <= 8 * this.data.intervalEnds[this.interval])) throw new Refusal("cutOff");
      this.mcusToRestart -= count;
      mcu += count;
    }
    for (const lane of this.lanes) this.finishLane(lane);
  }

  private restart(): void {
    this.bitOffset = 8 * this.data.intervalEnds[this.interval++];
    this.mcusToRestart = this.restartInterval;
    for (const { predictor } of this.lanes) predictor.value = 0;
  }

  /** Blocks that only pad an MCU are no part of a progressive AC scan. */
  private finishLane(lane: Lane): void {
    const { rows, width, height, down, dcStride } = lane.channel.plane;
    const blocksWide = blocksIn(width);
    while (lane.length > 0 && lane.coefficients[lane.length - 1] >> 20 >= blocksWide) lane.length--;
    if (rows.length < blocksIn(height)) rows.push(lane.coefficients.slice(0, lane.length));
    this.coefficientCount += lane.length;
    lane.length = 0;
    lane.dcRowStart += down * dcStride;
  }

  private decodeMcus(firstMcu: number, endMcu: number): void {
    const { lanes } = this;
    const { windows } = this.data;
    const laneCount = lanes.length;
    let bit = this.bitOffset;
    for (let mcu = firstMcu; mcu < endMcu; mcu++) {
      for (let index = 0; index < laneCount; index++) bit = decodeBlocks(lanes[index], mcu, windows, bit);
    }
    this.bitOffset = bit;
  }
}

/** Decodes a lane's part of one MCU, and gives the offset of the bit after it. */
function decodeBlocks(lane: Lane, mcu: number, windows: Int32Array, firstBit: number): number {
  const { across, predictor, dc, dcRowStart, dcTable, acTable, coefficients } = lane;
  let bit = firstBit | 0;
  let length = lane.length | 0;
  let column = mcu * across;
  const end = column + across;
  do {
    const dcEntry = dcTable[(windows[bit >> 4] << (bit & 15)) >>> 16];
    bit += dcEntry & 31;
    if (dcEntry > 31) {
      const size = dcEntry >> 5;
      const ahead = windows[bit >> 4] << (bit & 15);
      // A negative value starts with a zero, and is the complement of its magnitude.
      const value = predictor.value + (ahead < 0 ? ahead >>> -size : -(~ahead >>> -size));
      if (size > 11 || value > 1023 || value < -1024) throw new Refusal("damaged", "bad DC coefficient");
      predictor.value = value | 0;
      bit += size;
    }
    dc[dcRowStart + column] = predictor.value;

    let coefficient = column * 0x100000;
    const last = coefficient + 0xfc000;
    do {
      const entry = acTable[(windows[bit >> 4] << (bit & 15)) >>> 16];
      if (entry > 0) {
        bit += entry & 31;
        coefficients[length++] = coefficient = (coefficient & -0x4000) + (entry >> 5);
      } else if (entry >= -32) {
        bit += ~entry;
        coefficient = last;
      } else {
        bit += ~entry & 31;
        coefficient = (coefficient & -0x4000) + (~entry >> 5);
        const size = coefficient & 15;
        if (size > 0)
          coefficients[length++] = coefficient | (((windows[bit >> 4] << (bit & 15)) >>> -size) << 4);
        bit += size;
      }
    } while (coefficient < last);
    if (coefficient >= last + 0x4000) throw new Refusal("damaged", "a run past its block's end");
  } while (++column < end);
  lane.length = length;
  return bit;
}
