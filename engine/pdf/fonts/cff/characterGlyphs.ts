import { latin1 } from "../../../bytes/fields";
import { doubt } from "../../doubt";
import { characterNamed, lookUpsFor, SPACE_CODE, standardString, withTwins } from "../characters";
import type { FontEffort } from "../effort";
import type { Character } from "../program";
import type { CffParts } from "./read";

const STANDARD_STRING_COUNT = 391;
const LONGEST_NAME = 127;

/** By name, by the character that a name stands for, and by the font's own encoding. */
export async function glyphsOfCharacters(
  characters: readonly Character[],
  parts: CffParts,
  effort: FontEffort,
): Promise<Set<number>> {
  const [codes, unicodes, names] = [new Set<number>(), new Set<number | undefined>(), new Set<string>()];
  await effort.repeat(characters.length, (index) => {
    const { code, name } = characters[index];
    codes.add(code);
    for (const unicode of lookUpsFor(characters[index])) unicodes.add(unicode);
    if (name) names.add(name);
  });
  const coded = (pairs: readonly [number, number][]): Set<number> =>
    new Set(pairs.filter(([code]) => codes.has(code)).map(([, value]) => value));
  const glyphs = coded(parts.encoding.values.glyphs);
  const strings = coded(parts.encoding.values.strings);

  /** Names, and characters. */
  const found = new Set<string | number | undefined>();
  const variants = new Map<number, number | undefined>();
  await effort.repeat(parts.charStrings.count, (glyph) => {
    const id = parts.charset.values[glyph];
    const name = stringAt(parts, id);
    const [base, suffix] = name.split(".");
    const character = characterNamed(base);
    if (names.has(name)) found.add(name);
    if (names.has(name) || strings.has(id)) glyphs.add(glyph);
    if (!unicodes.has(character)) return;
    if (suffix !== undefined) return void variants.set(glyph, character);
    glyphs.add(glyph);
    found.add(character);
  });
  // FreeType lets a variant such as "a.alt" stand in for a letter that the font lacks.
  for (const [glyph, character] of variants) if (!found.has(character)) glyphs.add(glyph);

  const has = (character: number | undefined): boolean =>
    character !== undefined && withTwins(character).some((twin) => found.has(twin));
  const isMissing = ({ name, declared = SPACE_CODE }: Character): boolean =>
    name === undefined
      ? declared !== SPACE_CODE && !has(declared)
      : !found.has(name) && !has(characterNamed(name));
  // Viewers know more names for a character than are known here.
  if (characters.some(isMissing)) throw doubt("a glyph may go by another name");
  return glyphs;
}

function stringAt({ strings }: CffParts, id: number): string {
  if (id < STANDARD_STRING_COUNT) return standardString(id) ?? "";
  return latin1(strings.at(id - STANDARD_STRING_COUNT), 0, LONGEST_NAME);
}
