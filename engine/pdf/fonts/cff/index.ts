import { doubt } from "../../doubt";
import { standardStringId } from "../characters";
import type { FontEffort } from "../effort";
import type { Demand, FontProgram } from "../program";
import { glyphsOfCharacters } from "./characterGlyphs";
import { type CffParts, readCff } from "./read";
import { Tracer } from "./tracer";
import { writeCff } from "./write";

/** A width, and the end. */
const LONGEST_BLANK_BYTES = 4;

/** A font in the Compact Font Format, with named glyphs or keyed by CID. */
export class CffFont implements FontProgram {
  readonly glyphCount: number;
  readonly outlineBytes: number;
  outlineCount = 0;
  private readonly font: Uint8Array;
  private readonly parts: CffParts;
  private readonly effort: FontEffort;

  private constructor(font: Uint8Array, parts: CffParts, effort: FontEffort) {
    this.font = font;
    this.parts = parts;
    this.effort = effort;
    this.glyphCount = parts.charStrings.count;
    this.outlineBytes = font.length - parts.strings.bytes.length;
  }

  static async read(font: Uint8Array, effort: FontEffort): Promise<CffFont> {
    const result = new CffFont(font, await readCff(font, effort), effort);
    const { charStrings } = result.parts;
    await effort.repeat(charStrings.count, (glyph) => {
      if (charStrings.startOf(glyph + 1) - charStrings.startOf(glyph) > LONGEST_BLANK_BYTES)
        result.outlineCount++;
    });
    return result;
  }

  async cut(demand: Demand | null): Promise<Uint8Array[]> {
    return [demand ? await this.keepOnly(await this.glyphsFor(demand)) : this.font];
  }

  async glyphsFor({ ids, characters }: Demand): Promise<Set<number>> {
    const { isCidKeyed, charset } = this.parts;
    // Inside OpenType, some viewers take a CID for the glyph's number.
    const glyphs = new Set(ids).add(0);
    if (isCidKeyed) {
      if (characters.length > 0) throw doubt("a simple font is keyed by CID");
      await this.effort.repeat(
        this.glyphCount,
        (glyph) => ids.has(charset.values[glyph]) && glyphs.add(glyph),
      );
    } else if (characters.length > 0) {
      for (const glyph of await glyphsOfCharacters(characters, this.parts, this.effort)) glyphs.add(glyph);
    }
    return glyphs;
  }

  /** Adds to `glyphs` the letters and accents that they are made of. */
  async keepOnly(glyphs: Set<number>): Promise<Uint8Array> {
    const { parts, effort } = this;
    const tracer = new Tracer(parts);
    for (const glyph of glyphs) {
      if (!(glyph < this.glyphCount)) continue;
      for (const code of await tracer.trace(glyph, effort)) {
        const part = parts.charset.values.indexOf(standardStringId(code));
        if (part <= 0 || parts.isCidKeyed) throw doubt("an accent is missing");
        glyphs.add(part);
      }
    }
    return writeCff(parts, glyphs, tracer, effort);
  }
}
