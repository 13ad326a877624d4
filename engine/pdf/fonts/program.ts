import { readUint } from "../../bytes/fields";
import { doubt } from "../doubt";

/** One code that a simple font shows, with all that a viewer may make of it. */
export interface Character {
  readonly code: number;
  /** From the font's /Differences. */
  readonly name: string | undefined;
  /** The character that the font's encoding gives it, if the font declares one that every viewer knows. */
  readonly declared: number | undefined;
  /** By its name, its text and every encoding. */
  readonly unicodes: readonly number[];
}

/** What the document asks of one font program, through all the fonts that embed it. */
export interface Demand {
  /** From composite fonts: glyph numbers, which a CID-keyed program looks up as CIDs. */
  readonly ids: ReadonlySet<number>;
  readonly characters: readonly Character[];
  readonly isVertical: boolean;
}

export interface FontProgram {
  readonly glyphCount: number;
  /** Those that are not blank. */
  readonly outlineCount: number;
  readonly outlineBytes: number;
  /**
   * Without the glyphs that the demand cannot reach; with no demand, without what no viewer reads. In parts, which may
   * share the original's memory. Refuses in doubt.
   */
  cut(demand: Demand | null): Promise<Uint8Array[]>;
}

/** A big-endian field that must be there. */
export function fieldAt(bytes: Uint8Array, at: number, byteCount: number): number {
  const value = readUint(bytes, at, byteCount);
  if (Number.isNaN(value)) throw doubt("a font ends early");
  return value;
}

export function partOf(bytes: Uint8Array, start: number, end: number): Uint8Array {
  if (!(start >= 0 && start <= end && end <= bytes.length)) throw doubt("a font's part is out of place");
  return bytes.subarray(start, end);
}

export function uint16s(values: readonly number[]): Uint8Array {
  const bytes = new Uint8Array(2 * values.length);
  for (let at = 0, count = values.length; at < count; at++) {
    bytes[2 * at] = values[at] >> 8;
    bytes[2 * at + 1] = values[at];
  }
  return bytes;
}
