import { latin1 } from "../../../bytes/fields";
import { doubt } from "../../doubt";
import { characterNamed, standardString, standardStringId, withTwins } from "../characters";
import type { Effort } from "../effort";
import { type Character, type Demand, type FontProgram } from "../program";
import { type CffParts, readCff } from "./read";
import { Tracer } from "./tracer";
import { writeCff } from "./write";

const STANDARD_STRING_COUNT = 391;
const SPACE = 32;
const LONGEST_NAME = 127;
/** A width, and the end. */
const LONGEST_BLANK_BYTES = 4;

/** A font in the Compact Font Format, with named glyphs or keyed by CID. */
export class CffFont implements FontProgram {
  readonly glyphCount: number;
  readonly outlineBytes: number;
  outlineCount = 0;
  private readonly font: Uint8Array;
  private readonly parts: CffParts;
  private readonly effort: Effort;

  private constructor(font: Uint8Array, parts: CffParts, effort: Effort) {
    this.font = font;
    this.parts = parts;
    this.effort = effort;
    this.glyphCount = parts.charStrings.count;
    this.outlineBytes = font.length - parts.strings.bytes.length;
  }

  static async read(font: Uint8Array, effort: Effort): Promise<CffFont> {
    const result = new CffFont(font, await readCff(font, effort), effort);
    const { charStrings } = result.parts;
    await effort.repeat(charStrings.count, (glyph) => {
      if (charStrings.startOf(glyph + 1) - charStrings.startOf(glyph) > LONGEST_BLANK_BYTES)
        result.outlineCount++;
    });
    return result;
  }

  async cut(demand: Demand | null): Promise<Uint8Array> {
    return demand ? this.keepOnly(await this.glyphsFor(demand)) : this.font;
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
    } else if (characters.length > 0) await this.addCharacters(characters, glyphs);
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

  /** By name, by the character that a name stands for, and by the font's own encoding. */
  private async addCharacters(characters: readonly Character[], glyphs: Set<number>): Promise<void> {
    const { charset, encoding } = this.parts;
    const [codes, unicodes, names] = [new Set<number>(), new Set<number | undefined>(), new Set<string>()];
    await this.effort.repeat(characters.length, (index) => {
      const { code, name, unicodes: own } = characters[index];
      codes.add(code);
      for (const unicode of own) unicodes.add(unicode);
      if (name) names.add(name);
    });
    for (const [code, glyph] of encoding.values.glyphs) if (codes.has(code)) glyphs.add(glyph);
    const strings = new Set(encoding.values.strings.filter(([code]) => codes.has(code)).map(([, id]) => id));

    const foundNames = new Set<string>();
    const found = new Set<number | undefined>();
    const variants = new Map<number, number | undefined>();
    await this.effort.repeat(this.glyphCount, (glyph) => {
      const id = charset.values[glyph];
      const name = this.stringAt(id);
      const [base, suffix] = name.split(".");
      const character = characterNamed(base);
      if (names.has(name)) foundNames.add(name);
      if (names.has(name) || strings.has(id)) glyphs.add(glyph);
      if (!unicodes.has(character)) return;
      if (suffix !== undefined) return void variants.set(glyph, character);
      glyphs.add(glyph);
      found.add(character);
    });
    // FreeType lets a variant such as "a.alt" stand in for a letter that the font lacks.
    for (const [glyph, character] of variants) if (!found.has(character)) glyphs.add(glyph);
    // Viewers know more names for a character than are known here.
    for (const { name, declared } of characters) {
      const character = name === undefined ? declared : characterNamed(name);
      const isFound = character !== undefined && withTwins(character).some((twin) => found.has(twin));
      if (
        !isFound &&
        (name === undefined ? declared !== undefined && declared !== SPACE : !foundNames.has(name))
      ) {
        throw doubt("a glyph may go by another name");
      }
    }
  }

  private stringAt(id: number): string {
    if (id < STANDARD_STRING_COUNT) return standardString(id) ?? "";
    return latin1(this.parts.strings.at(id - STANDARD_STRING_COUNT), 0, LONGEST_NAME);
  }
}
