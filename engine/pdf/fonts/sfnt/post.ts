import { latin1, latin1Bytes } from "../../../bytes/fields";
import { concat } from "../../../bytes/sinks";
import { doubt } from "../../doubt";
import { characterNamed, characterOfMacGlyph } from "../characters";
import type { FontEffort } from "../effort";
import { fieldAt, partOf, uint16s } from "../program";

const HEADER_BYTES = 32;
const MAC_NAME_COUNT = 258;
const [MAC_ORDER, OWN_ORDER, NO_NAMES] = [0x10000, 0x20000, 0x30000];
/** Not ".notdef", which a viewer may look up and must find at glyph 0. */
const NAME_OF_BLANKS = "_";

/** The glyphs' names, from the `post` table. */
export class GlyphNames {
  /** For each glyph, one of the Mac's standard names or, past those, one of `names`. */
  private readonly indexes: number[] = [];
  private readonly names: string[] = [];
  private readonly post: Uint8Array;
  private readonly effort: FontEffort;

  private constructor(post: Uint8Array, effort: FontEffort) {
    this.post = post;
    this.effort = effort;
  }

  static async read(post: Uint8Array, effort: FontEffort): Promise<GlyphNames> {
    const result = new GlyphNames(post, effort);
    const { indexes, names } = result;
    const version = fieldAt(post, 0, 4);
    if (version === MAC_ORDER) await effort.repeat(MAC_NAME_COUNT, (glyph) => indexes.push(glyph));
    else if (version === OWN_ORDER) {
      const count = fieldAt(post, HEADER_BYTES, 2);
      let at = HEADER_BYTES + 2;
      await effort.repeat(count, (glyph) => indexes.push(fieldAt(post, at + 2 * glyph, 2)));
      for (at += 2 * count; at < post.length && names.length <= 0xffff; at += 1 + post[at]) {
        names.push(latin1(post, at + 1, at + 1 + post[at]));
        if (effort.spend(1 + post[at])) await effort.job.checkpoint();
      }
    } else if (version !== NO_NAMES) throw doubt("a rare post table");
    return result;
  }

  /** Of the glyphs whose name stands for one of these characters. */
  async glyphsFor(characters: ReadonlySet<number | undefined>): Promise<number[]> {
    const glyphs: number[] = [];
    await this.effort.repeat(this.indexes.length, (glyph) => {
      const index = this.indexes[glyph];
      const character =
        index < MAC_NAME_COUNT
          ? characterOfMacGlyph(index)
          : characterNamed(this.names[index - MAC_NAME_COUNT] ?? "");
      if (characters.has(character)) glyphs.push(glyph);
    });
    return glyphs;
  }

  /** The table, in which every other glyph loses a name of its own. */
  async keepOnly(glyphs: ReadonlySet<number>): Promise<Uint8Array> {
    if (this.names.length === 0) return this.post;
    const indexes = [this.indexes.length];
    const names = [NAME_OF_BLANKS];
    await this.effort.repeat(this.indexes.length, (glyph) => {
      const index = this.indexes[glyph];
      if (index < MAC_NAME_COUNT) indexes.push(index);
      else if (!glyphs.has(glyph)) indexes.push(MAC_NAME_COUNT);
      else indexes.push(MAC_NAME_COUNT - 1 + names.push(this.names[index - MAC_NAME_COUNT] ?? ""));
    });
    const text = names.map((name) => String.fromCharCode(name.length) + name).join("");
    return concat([partOf(this.post, 0, HEADER_BYTES), uint16s(indexes), latin1Bytes(text)]);
  }
}
