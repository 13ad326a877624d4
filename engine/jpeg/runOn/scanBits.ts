import { Refusal } from "../../outcomes";
import type { Source } from "../../ports";
import { LONGEST_CODE } from "../coefficients/decodingTables";
import { MARKER } from "../markers";

const WINDOW_BYTES = 64 * 1024;
/** More than the longest MCU takes, with every byte stuffed. */
const MCU_BYTES = 8 * 1024;
/** More than is ever read ahead. */
const LOOK_BACK_BYTES = 16;

/** A scan's bits, read where they stand, so that the offset of the last one is known. */
export class ScanBits {
  private readonly coded: Source;
  private window: Uint8Array = new Uint8Array(0);
  private windowStart = 0;
  private at = 0;
  private buffer = 0;
  private count = 0;
  /** How many of the buffer's bits only stand in for those past a marker or the end. */
  private missing = 0;

  constructor(coded: Source) {
    this.coded = coded;
  }

  isLow(): boolean {
    const { length } = this.window;
    return length - this.at < MCU_BYTES && this.windowStart + length < this.coded.size;
  }

  async refill(): Promise<void> {
    const passed = Math.max(0, this.at - LOOK_BACK_BYTES);
    this.windowStart += passed;
    this.at -= passed;
    this.window = await this.coded.read(this.windowStart, WINDOW_BYTES);
  }

  /** `lookup` gives, by the next 16 bits, a symbol above the five bits of its code's length. */
  symbol(lookup: Uint16Array): number {
    if (this.count < LONGEST_CODE) this.load();
    const entry = lookup[(this.buffer >> (this.count - LONGEST_CODE)) & 0xffff];
    if (!entry) throw new Refusal("damaged", "no such code");
    if ((this.count -= entry & 31) < this.missing) throw new Refusal("cutOff");
    return entry >> 5;
  }

  /** Up to 16 bits. */
  take(bitCount: number): number {
    if (this.count < bitCount) this.load();
    if ((this.count -= bitCount) < this.missing) throw new Refusal("cutOff");
    return (this.buffer >> this.count) & ((1 << bitCount) - 1);
  }

  /** Moves to the next whole byte, and tells whether the bits on the way were all ones. */
  finishByte(): boolean {
    const { window } = this;
    const padding = this.count & 7;
    const isPadded = this.take(padding) === (1 << padding) - 1;
    for (; this.count > this.missing; this.count -= 8) {
      this.at -= window[this.at - 1] === 0 && window[this.at - 2] === 0xff ? 2 : 1;
    }
    this.count = this.missing = 0;
    return isPadded;
  }

  /** After `finishByte`. */
  offset(): number {
    return this.windowStart + this.at;
  }

  passRestart(number: number): void {
    this.finishByte();
    const markerStart = this.at;
    while (this.window[this.at] === 0xff) this.at++;
    if (this.at === markerStart || this.window[this.at++] !== MARKER.firstRestart + (number % 8)) {
      throw new Refusal("cutOff", "a restart marker is missing");
    }
  }

  private load(): void {
    const { window } = this;
    for (; this.count < 24; this.count += 8) {
      const byte = window[this.at];
      const byteCount = byte < 0xff ? 1 : window[this.at + 1] === 0 ? 2 : 0;
      this.buffer = (this.buffer << 8) | (byteCount > 0 ? byte : 0);
      this.at += byteCount;
      if (byteCount === 0) this.missing += 8;
    }
  }
}
