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
  readonly channelIndex: number;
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
  private readonly predictions = [0, 0, 0, 0];
  private bitOffset = 0;
  private interval = 0;
  private mcusToRestart: number;

  constructor(data: ScanData, channels: readonly Channel[], mcusWide: number, restartInterval: number) {
    this.data = data;
    this.mcusWide = mcusWide;
    this.restartInterval = this.mcusToRestart = restartInterval || Infinity;
    channels.forEach((channel, channelIndex) => {
      const { across, down, dc, dcStride } = channel.plane;
      for (let row = 0; row < down; row++) {
        const coefficients = new Int32Array(dcStride * BLOCK_SIZE);
        const { dcTable, acTable } = channel;
        const dcRowStart = row * dcStride;
        this.lanes.push({
          channel,
          channelIndex,
          across,
          dc,
          dcTable,
          acTable,
          coefficients,
          length: 0,
          dcRowStart,
        });
      }
    });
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
    this.predictions.fill(0);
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

  /** One function with its state in locals: on an interpreter, a call a block would double the time. */
  private decodeMcus(firstMcu: number, endMcu: number): void {
    const { lanes, predictions } = this;
    const { bytes } = this.data;
    const laneCount = lanes.length;
    let at = this.bitOffset >> 3;
    let buffer = bytes[at++];
    // How many bits the buffer holds beyond the 16 that a lookup takes.
    let spare = -8 - (this.bitOffset & 7);
    for (let mcu = firstMcu; mcu < endMcu; mcu++) {
      for (let laneIndex = 0; laneIndex < laneCount; laneIndex++) {
        const lane = lanes[laneIndex];
        const { across, channelIndex, dcTable, acTable, coefficients } = lane;
        let { length } = lane;
        let prediction = predictions[channelIndex];
        for (let column = mcu * across, end = column + across; column < end; column++) {
          if (spare < 0) {
            buffer = (buffer << 16) | (bytes[at++] << 8) | bytes[at++];
            spare += 16;
          }
          let entry = dcTable[(buffer >> spare) & 0xffff];
          spare -= entry & 31;
          if (entry > 31) {
            if (spare < 0) {
              buffer = (buffer << 16) | (bytes[at++] << 8) | bytes[at++];
              spare += 16;
            }
            const size = entry >> 5;
            const mask = (1 << size) - 1;
            spare -= size;
            const bits = (buffer >> (spare + 16)) & mask;
            prediction += bits > mask >> 1 ? bits : bits - mask;
            if (size > 11 || (prediction + 1024) >> 11) throw new Refusal("damaged", "bad DC coefficient");
          }
          lane.dc[lane.dcRowStart + column] = prediction;

          let coefficient = column << 20;
          const last = coefficient | (63 << 14);
          do {
            if (spare < 0) {
              buffer = (buffer << 16) | (bytes[at++] << 8) | bytes[at++];
              spare += 16;
            }
            entry = acTable[(buffer >> spare) & 0xffff];
            if (entry > 0) {
              spare -= entry & 31;
              coefficients[length++] = coefficient = (coefficient & -0x4000) + (entry >> 5);
              continue;
            }
            entry = ~entry;
            spare -= entry & 31;
            if (entry < 32) break;
            coefficient = (coefficient & -0x4000) + (entry >> 5);
            const size = coefficient & 15;
            if (size === 0) continue;
            if (spare < 0) {
              buffer = (buffer << 16) | (bytes[at++] << 8) | bytes[at++];
              spare += 16;
            }
            spare -= size;
            coefficients[length++] = coefficient | (((buffer >> (spare + 16)) & ((1 << size) - 1)) << 4);
          } while (coefficient < last);
          if (coefficient >> 20 !== column) throw new Refusal("damaged", "a run past its block's end");
        }
        lane.length = length;
        predictions[channelIndex] = prediction;
      }
    }
    this.bitOffset = 8 * at - spare - 16;
  }
}
