import { hasText, latin1, readUint } from "../../bytes/fields";
import { utf16 } from "../../bytes/utf16";
import { bodyOf, COLOUR_TAG, type Tag } from "./tags";

const TEXT_TAG = /^(?:desc|dscm|cprt|dmnd|dmdd|vued)$/;
/** The standard's viewing conditions, observer and kind of device, as numbers. */
const CONDITIONS_TAG = /^(?:view|meas|tech)$/;
const SPACE_NAME =
  /^[\0\s]*$|RGB|P3|A98|Gr[ae]?y|CMYK|Lab|Dot Gain|ProPhoto|709|2020|2100|Wide Color|Google\/Skia|^(?:c2(?:ci)?|adhoc|Custom)\b/i;
const PRESS_NAME =
  /SWOP|FOGRA|GRACoL|ISO ?(?:coated|uncoated|news|web)|PSO|Japan|Euroscale|U\.?S\.? |CGATS|IFRA|Chemical proof/i;
/** The tags that come with one family of profiles: a press standard's measurements, and Apple's idle calibration. */
const FAMILY_TAGS: readonly (readonly [RegExp, RegExp])[] = [
  [PRESS_NAME, /^(?:targ|DevD|CIED|Pmtr|gmps|hd10|CxF )$/],
  [/^Generic /, /^(?:vcgt|ndin)$/],
];

/** Every word in the names, makers and licences of the profiles that systems, editors and print bodies ship. */
const STOCK_WORDS = new Set(
  `srgb rgb urgb nrgb esrgb scrgb rommrgb romm ecirgb adobergb cmyk gray grey grayscale sgray sgry sp lab dci display prophoto
  rec itu bt pq hlg hdr linear gamma dot gain generic wide sharing gamut transfer parametric curve black white scaled
  nobpc withbpc bpc default reference viewing condition conditions colour color space output medium metric preference
  perceptual intent beta appearance built internal generated compact adhoc ci profile profiles icc icm iccprofile ps
  equivalent custom unknown none creator manufacturer model iec iso cie cgats tr crpc swop fogra gracol pso japan
  euroscale snap wan ifra us web sheetfed coated uncoated isocoated isouncoated isonewspaper isowebcoated psocoated
  psouncoated newspaper newsprint grade paper offset print printing commercial special type matte specialty acccording screen ruling cm jc gloss amd chemical proof
  adobe acrobat reader apple artifex google skia samsung hewlett packard hp microsoft kodak eastman gimp lcms fb eci european
  initiative international consortium idealliance rite heidelberger druckmaschinen toolbox basiccolor cmykick
  solutions logo steinfurt graeme gill elle stone srgbtrc ninedegreesbelow electronics computer computers standard software systems
  company corporation incorporated inc ltd co ag gmbh http https www com org ch creativecommons licenses legalcode en php details can found on
  copyright all rights reserved alle rechte vorbehalten no use freely public domain cc sa unported gnu lesser general
  license version created released warranty your own risk contents file made available subject terms according
  permission written restriction used embedded exchanged shared distributed altered sold
  the this of to in into is are at by it may not be and or with without`.split(/\s+/),
);
const WORD = /[a-z\xc0-\uffff]{2,}/g;
/** Skia names a profile after the checksum of its colours. */
const SKIA_CHECKSUM = /skia\/[\da-f]{32}/;
const DATE_OR_SERIAL = /\d{7}|\d{4}[-/.]\d\d[-/.]\d\d|\d\d?[-/.]\d\d?[-/.]\d{4}|\d:\d\d:\d/;
const LONGEST_TEXT_BYTES = 4096;
/** Only a system's maker translates a name so often. Its English stands for the rest. */
const MIN_MAKERS_TRANSLATIONS = 10;
const RECORD_BYTES = 12;

/** Whether a profile's name, maker or licence is one that tells of no person and no device. */
export function isStockText(text: string): boolean {
  const plain = text.toLowerCase().replace(SKIA_CHECKSUM, "");
  return !DATE_OR_SERIAL.test(plain) && (plain.match(WORD) ?? []).every((word) => STOCK_WORDS.has(word));
}

/** A well-known profile with nothing added. There are too many editions to list, so it is told by its tags and words. */
export function isStock(tags: readonly Tag[]): boolean {
  const name = textIn(bodyOf(tags, "desc")) ?? "";
  const isStockTag = (tag: Tag): boolean => {
    if (COLOUR_TAG.test(tag.name) || CONDITIONS_TAG.test(tag.name)) return true;
    if (!TEXT_TAG.test(tag.name))
      return FAMILY_TAGS.some(([family, own]) => family.test(name) && own.test(tag.name));
    const text = textIn(tag.body);
    return text !== null && isStockText(text);
  };
  return (SPACE_NAME.test(name) || PRESS_NAME.test(name)) && tags.every(isStockTag);
}

/** All the words of a tag, or null where it is of no text type (ICC.1:2001-04, 6.5.17; ICC.1, 10.15 and 10.24). */
function textIn(body: Uint8Array): string | null {
  if (body.length > LONGEST_TEXT_BYTES) return null;
  if (hasText(body, "text")) return latin1(body, 8);
  if (hasText(body, "mluc")) return translationsIn(body).join(" ");
  if (!hasText(body, "desc")) return null;
  const asciiEnd = 12 + readUint(body, 8, 4);
  const unicodeEnd = asciiEnd + 8 + 2 * (readUint(body, asciiEnd + 4, 4) || 0);
  const macintosh = latin1(body, unicodeEnd + 3, unicodeEnd + 3 + (body[unicodeEnd + 2] ?? 0));
  return `${latin1(body, 12, asciiEnd)} ${utf16(body.subarray(asciiEnd + 8, unicodeEnd))} ${macintosh}`;
}

function translationsIn(body: Uint8Array): string[] {
  const count = Math.min(readUint(body, 8, 4), body.length / RECORD_BYTES);
  const records = Array.from({ length: count }, (_, index) => body.subarray(16 + index * RECORD_BYTES));
  const english = records.find((record) => hasText(record, "en"));
  return (
    english && count >= MIN_MAKERS_TRANSLATIONS ? [english] : records.slice(0, MIN_MAKERS_TRANSLATIONS)
  ).map((record) => {
    const start = readUint(record, 8, 4);
    return utf16(body.subarray(start, start + readUint(record, 4, 4)));
  });
}
