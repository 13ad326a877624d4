import { concat } from "../../../bytes/sinks";
import type { FontEffort } from "../effort";
import { type CffParts, Key } from "./read";
import { writeDict, writeList } from "./structures";
import type { Tracer } from "./tracer";

const BLANK_GLYPH = Uint8Array.of(14);
const NOTHING = new Uint8Array(0);

/** Every glyph and subroutine keeps its number. Those that are not in use are empty. */
export async function writeCff(
  parts: CffParts,
  glyphs: ReadonlySet<number>,
  tracer: Tracer,
  effort: FontEffort,
): Promise<Uint8Array> {
  const { head, top, strings, charset, encoding, select, subfonts } = parts;
  const globals = await parts.globalSubroutines.keepOnly(tracer.usedGlobals, NOTHING, effort);
  const charStrings = await parts.charStrings.keepOnly(glyphs, BLANK_GLYPH, effort);
  const privates: { dict: Uint8Array; subroutines: Uint8Array }[] = [];
  for (const [index, subfont] of subfonts.entries()) {
    const { length } = writeDict(subfont.private, { [Key.subroutines]: [0] });
    privates.push({
      dict: writeDict(subfont.private, { [Key.subroutines]: [length] }),
      subroutines: await subfont.subroutines.keepOnly(tracer.usedLocals[index], NOTHING, effort),
    });
  }

  /** All that the top dictionary points to, laid out from `start`. */
  const layOut = async (start: number): Promise<{ front: Uint8Array[]; back: Uint8Array[] }> => {
    const back: Uint8Array[] = [];
    let end = start;
    const place = (bytes: Uint8Array | null): number[] | undefined => {
      if (!bytes) return undefined;
      back.push(bytes);
      return [(end += bytes.length) - bytes.length];
    };
    const places: Record<number, number[] | undefined> = {
      [Key.encoding]: place(encoding.bytes),
      [Key.charset]: place(charset.bytes),
      [Key.subfontSelect]: place(select.bytes),
      [Key.charStrings]: place(charStrings),
    };
    const privatePlaces = privates.map(({ dict, subroutines }) => {
      const operands = [dict.length, end];
      [dict, subroutines].forEach(place);
      return { [Key.private]: operands };
    });
    if (parts.isCidKeyed) {
      const dictAt = (index: number): Uint8Array => writeDict(subfonts[index].dict, privatePlaces[index]);
      places[Key.subfonts] = place(await writeList(subfonts.length, effort, dictAt));
    }
    // A CID-keyed font has no use for an encoding or a private dictionary of its own, whose places are now stale.
    const ofTop = parts.isCidKeyed ? { [Key.encoding]: [0], [Key.private]: [0, 0] } : privatePlaces[0];
    const tops = await writeList(1, effort, () => writeDict(top, { ...places, ...ofTop }));
    return { front: [head, tops, strings.bytes, globals], back };
  };
  const { front, back } = await layOut(concat((await layOut(0)).front).length);
  return concat([...front, ...back]);
}
