import { doubt } from "../../doubt";
import { characterNamed, isKnownName, lookUpsFor, macCodeOf } from "../characters";
import type { FontEffort } from "../effort";
import { type Character } from "../program";
import { forEachCode, MAC_ROMAN, subtablesIn, WINDOWS_UNICODE } from "./cmap";
import type { GlyphNames } from "./post";

/** Viewers choose different maps and fall back in different orders, so every glyph that any way leads to is found. */
export async function glyphsOfCharacters(
  characters: readonly Character[],
  cmap: Uint8Array,
  names: GlyphNames | null,
  effort: FontEffort,
): Promise<Set<number>> {
  const unicodes = new Set<number>();
  const codes = new Set<number>();
  await effort.repeat(characters.length, (index) => {
    for (const unicode of characters[index].unicodes) unicodes.add(unicode);
    for (const code of lookUpsFor(characters[index])) codes.add(code);
  });
  const macCodes = new Set([...unicodes].map(macCodeOf));

  const subtables = subtablesIn(cmap);
  if (subtables.length === 0) throw doubt("no character map");
  const glyphs = new Set(await names?.glyphsFor(codes));
  const plainlyMapped = new Set<number | undefined>();
  for (const subtable of subtables) {
    const [isMac, isUnicode] = [MAC_ROMAN, WINDOWS_UNICODE].map((id) => subtable.ids.includes(id));
    await forEachCode(subtable, effort, (code, glyph) => {
      if (!codes.has(code) && !(isMac && macCodes.has(code))) return;
      glyphs.add(glyph & 0xffff);
      if (isUnicode && glyph > 0) plainlyMapped.add(code);
    });
  }
  for (const { code, name, declared } of characters) {
    // Viewers know more names than are known here, also for a character that is given by its number.
    if (name && !isKnownName(name) && !plainlyMapped.has(characterNamed(name)))
      throw doubt("an unknown name");
    // As a last resort, a code is taken for a glyph's number.
    if (!plainlyMapped.has(declared)) glyphs.add(code);
  }
  return glyphs;
}
