import { doubt } from "../../doubt";
import type { FontEffort } from "../effort";
import { fieldAt, partOf } from "../program";
import { requiredTable, type Tables } from "./tables";

const GLYPH_HEADER_BYTES = 10;
/** A component's flags. */
const [LONG_OFFSETS, ONE_SCALE, MORE_COMPONENTS, TWO_SCALES, FOUR_SCALES] = [0x01, 0x08, 0x20, 0x40, 0x80];

/** TrueType's `glyf` table, and `loca`, which says where each glyph starts. */
export class Outlines {
  readonly glyphCount: number;
  readonly outlineBytes: number;
  private readonly glyf: Uint8Array;
  private readonly loca: Uint8Array;
  private readonly offsetBytes: number;
  private readonly effort: FontEffort;

  constructor(tables: Tables, effort: FontEffort) {
    this.glyphCount = fieldAt(requiredTable(tables, "maxp"), 4, 2);
    this.glyf = requiredTable(tables, "glyf");
    this.outlineBytes = this.glyf.length;
    this.loca = requiredTable(tables, "loca");
    this.offsetBytes = fieldAt(requiredTable(tables, "head"), 50, 2) === 0 ? 2 : 4;
    this.effort = effort;
  }

  /** Of the glyphs that are not blank. Null if they are out of order, which viewers mend in different ways. */
  async count(): Promise<number | null> {
    if (this.loca.length < (this.glyphCount + 1) * this.offsetBytes) return null;
    let [count, start, isInOrder] = [0, this.startOf(0), true];
    await this.effort.repeat(this.glyphCount, (glyph) => {
      const end = this.startOf(glyph + 1);
      if (end > start) count++;
      else if (end < start) isInOrder = false;
      start = end;
    });
    return isInOrder && start <= this.glyf.length ? count : null;
  }

  /** Adds the glyphs that these are made of, at any depth. */
  async addComponents(glyphs: Set<number>): Promise<void> {
    for (const glyph of glyphs) {
      const data = this.dataOf(glyph);
      await this.effort.pay(GLYPH_HEADER_BYTES + data.length / 8);
      const isComposite = data.length > 0 && data[0] >= 0x80;
      for (let at = GLYPH_HEADER_BYTES, flags = MORE_COMPONENTS; isComposite && flags & MORE_COMPONENTS;) {
        if (at > 0xffff) throw doubt("too many components");
        flags = fieldAt(data, at, 2);
        glyphs.add(fieldAt(data, at + 2, 2));
        at += flags & LONG_OFFSETS ? 8 : 6;
        at += flags & ONE_SCALE ? 2 : flags & TWO_SCALES ? 4 : flags & FOUR_SCALES ? 8 : 0;
      }
    }
  }

  /** Every other glyph keeps its number, and is blank. */
  async keepOnly(glyphs: ReadonlySet<number>): Promise<{ glyf: Uint8Array; loca: Uint8Array }> {
    const glyf = new Uint8Array(this.glyf.length);
    const loca = new DataView(new ArrayBuffer((this.glyphCount + 1) * this.offsetBytes));
    let end = 0;
    await this.effort.repeat(this.glyphCount, (glyph) => {
      if (glyphs.has(glyph)) {
        const data = this.dataOf(glyph);
        glyf.set(data, end);
        end += data.length;
      }
      if (this.offsetBytes === 2) loca.setUint16(2 * glyph + 2, end / 2);
      else loca.setUint32(4 * glyph + 4, end);
    });
    // FreeType takes a table of no length for a missing one.
    return { glyf: glyf.subarray(0, Math.max(end, 4)), loca: new Uint8Array(loca.buffer) };
  }

  private dataOf(glyph: number): Uint8Array {
    if (glyph >= this.glyphCount) return new Uint8Array(0);
    return partOf(this.glyf, this.startOf(glyph), this.startOf(glyph + 1));
  }

  private startOf(glyph: number): number {
    const offset = fieldAt(this.loca, glyph * this.offsetBytes, this.offsetBytes);
    return this.offsetBytes === 2 ? 2 * offset : offset;
  }
}
