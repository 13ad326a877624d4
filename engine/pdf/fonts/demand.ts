import { PDFArray, PDFDict, PDFName, type PDFRef } from "pdf-lib";

import { readUint } from "../../bytes/fields";
import { doubt } from "../doubt";
import { numberIn, textOfName } from "../objects";
import type { PdfDocument } from "../read/document";
import { decode } from "../read/filters";
import { characterNamed, charactersCoded, declaredCharacter, SPACE_CODE, withTwins } from "./characters";
import { effortOn } from "./effort";
import type { Character, Demand } from "./program";
import type { ShownFont, ShownText } from "./shownText";
import { readToUnicode } from "./toUnicode";

const STEPS_PER_CHARACTER = 64;
const STEPS_PER_NAME = 16;
const ALL_CAPITALS = 1 << 16;
const MAX_GLYPH_MAP_BYTES = 1024 * 1024;
/** Viewers go by these names to encodings that have no table here. */
const OWN_ENCODING = /Symbol|Dingbats/;

/** Refuses where a code's glyph cannot be told. */
export async function demandOn(doc: PdfDocument, program: PDFRef, text: ShownText): Promise<Demand> {
  const fonts = text.fontsWith(program);
  if (fonts.length === 0) throw doubt("a font is used in some unknown way");
  const ids = new Set<number>();
  const characters = new Map<string, Character>();
  let isVertical = false;
  for (const font of fonts) {
    const codes = text.codesOf(font);
    const isComposite = (await doc.name(font.font, "Subtype")) === "Type0";
    if (isComposite !== (font.descendant !== undefined)) throw doubt("a font of no clear kind");
    if (isComposite) {
      const encoding = await doc.name(font.font, "Encoding");
      if (encoding !== "Identity-H" && encoding !== "Identity-V") throw doubt("a CMap");
      isVertical ||= encoding === "Identity-V";
      await addIds(doc, font, [...codes], ids);
    } else {
      for (const character of await charactersOf(doc, font, codes))
        characters.set(JSON.stringify(character), character);
    }
  }
  return { ids, characters: [...characters.values()], isVertical };
}

async function addIds(
  doc: PdfDocument,
  { descendant, descriptor }: ShownFont,
  cids: number[],
  ids: Set<number>,
): Promise<void> {
  const stream = await doc.stream(descendant, "CIDToGIDMap");
  const map = stream ? await decode(doc, stream, MAX_GLYPH_MAP_BYTES) : new Uint8Array(0);
  // The map is meant for TrueType. Viewers differ on whether it holds for anything else.
  const mayIgnoreMap =
    (await doc.name(descendant, "Subtype")) !== "CIDFontType2" ||
    !(await doc.stream(descriptor, "FontFile2"));
  await effortOn(doc).pay(map.length / 64);
  await effortOn(doc).repeat(cids.length, (index) => {
    const cid = cids[index];
    const glyph = readUint(map, 2 * cid, 2);
    if (glyph >= 0) ids.add(glyph);
    if (mayIgnoreMap || !(glyph >= 0)) ids.add(cid);
  });
}

async function charactersOf(
  doc: PdfDocument,
  { font, descriptor }: ShownFont,
  codes: Set<number>,
): Promise<Character[]> {
  const encoding = await doc.get(font, "Encoding");
  const details = encoding instanceof PDFDict ? encoding : undefined;
  const base = textOfName(encoding) ?? (await doc.name(details, "BaseEncoding"));
  const fontName = (await doc.name(font, "BaseFont")) ?? "";
  if (OWN_ENCODING.test(fontName) || base === "MacExpertEncoding") throw doubt("a rare encoding");
  // Viewers then guess the widths from the font's name, which a subset's tag changes.
  if (!((await doc.get(font, "Widths")) instanceof PDFArray)) throw doubt("widths go by the name");
  const differences = await differencesIn(doc, details);
  const map = await doc.stream(font, "ToUnicode");
  const texts = map && (await readToUnicode(doc, map));
  // PDFium shows a capital for a small letter that such a font lacks, and a space for a code with no name.
  if (((await doc.number(descriptor, "Flags")) ?? 0) & ALL_CAPITALS) {
    for (const code of [...codes]) if (code > 96) codes.add(code - 32);
  }
  await effortOn(doc).pay((codes.size + 1) * STEPS_PER_CHARACTER);
  return [...codes.add(SPACE_CODE)].map((code) => {
    const name = differences.get(code);
    const named = name === undefined ? undefined : characterNamed(name);
    const unicodes = [named, texts?.get(code), ...charactersCoded(code)].filter((one) => one !== undefined);
    const declared = name === undefined ? declaredCharacter(base, code) : base ? named : undefined;
    return { code, name, declared, unicodes: [...new Set(unicodes.flatMap(withTwins))] };
  });
}

async function differencesIn(doc: PdfDocument, encoding: PDFDict | undefined): Promise<Map<number, string>> {
  const names = new Map<number, string>();
  let code = 0;
  for (const item of await doc.list(encoding, "Differences")) {
    await effortOn(doc).pay(STEPS_PER_NAME);
    const value = await doc.resolve(item);
    if (!(value instanceof PDFName)) code = numberIn(value) ?? NaN;
    else if (value.decodeText() === ".notdef") code++;
    else names.set(code++, value.decodeText());
    if (!Number.isInteger(code)) throw doubt("a bad encoding");
  }
  return names;
}
