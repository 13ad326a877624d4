import { PDFArray, PDFDict, type PDFObject } from "pdf-lib";

import { readUint } from "../../bytes/fields";
import { perDocument } from "../content/perDocument";
import { nameOf, PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { formatValue } from "../read/syntax/format";
import { parseValue } from "../read/syntax/parse";
import { claimedStandard } from "../standards";
import { after } from "../unparsed/later";
import { type Cut, cutterOf } from "./cutter";
import { embeddedFont, programsIn } from "./embedded";

/** Only picks what is parsed. A name may be written with escapes. */
const LEADS_TO_PROGRAM = /\/(?:FontDescriptor|DescendantFonts|FontFile[23]|\w*#)/;
const TAG = /^[A-Z]{6}\+/;
const TAG_LENGTH = 6;
/** No D: MuPDF hints a font whose name starts with DF or DLC, taking it for one that needs that. */
const LETTERS = "ABCEFGHIJKLMNOPQRSTUVWXYZ";

const standardOf = perDocument(claimedStandard);

/**
 * An object's text, in which each font that was cut is named as a subset (ISO 32000-1, 9.6.4). Editors then know that
 * they cannot type with it, and neither viewers nor merging tools take it for another font of the same name.
 */
export function withSubsetNames(doc: PdfDocument, text: string): Promise<string> | string {
  if (!LEADS_TO_PROGRAM.test(text)) return text;
  return after(parseValue(text, doc.job), async (value) =>
    (await rename(doc, value)) ? formatValue(value) : text,
  );
}

/** Gives whether anything changed. */
async function rename(doc: PdfDocument, value: PDFObject): Promise<boolean> {
  let hasChanged = value instanceof PDFDict && (await renameFont(doc, value));
  const items = value instanceof PDFDict ? value.values() : value instanceof PDFArray ? value.asArray() : [];
  for (const item of items) {
    if ((item instanceof PDFDict || item instanceof PDFArray) && (await rename(doc, item))) hasChanged = true;
  }
  return hasChanged;
}

async function renameFont(doc: PdfDocument, dict: PDFDict): Promise<boolean> {
  const key = ["BaseFont", "FontName"].find((candidate) => dict.has(nameOf(candidate)));
  const name = key && (await doc.name(dict, key));
  if (!key || !name) return false;
  const [ref] = key === "BaseFont" ? (await embeddedFont(doc, dict)).programs : await programsIn(doc, dict);
  const program = await doc.resolve(ref);
  const cut = program instanceof PdfStream && (await cutterOf(doc).cutOnce(program));
  if (!cut || !cut.isSubset) return false;
  // PDF/A-1 wants a list of the glyphs beside any font that is named as a subset.
  const standard = await standardOf(doc);
  if (standard?.name === "PDF/A" && standard.forbidsObjectStreams && !TAG.test(name)) return false;
  dict.set(nameOf(key), nameOf(`${await tagOf(cut)}+${name.replace(TAG, "")}`));
  return true;
}

/** From the checksum that ends the deflated font. */
async function tagOf({ deflated }: Cut): Promise<string> {
  const checksum = readUint(await deflated.read(deflated.size - 4, 4), 0, 4);
  const letterAt = (place: number): string =>
    LETTERS[Math.floor(checksum / LETTERS.length ** place) % LETTERS.length];
  return Array.from({ length: TAG_LENGTH }, (_, place) => letterAt(place)).join("");
}
