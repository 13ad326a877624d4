import { PDFArray, PDFDict, PDFName, PDFNumber } from "pdf-lib";

import type { Category } from "../../format";
import { LOCATION_NAME } from "../../metadata/xmp";
import { itemsOf, nameOf, type PdfValue } from "../objects";
import type { DictReader } from "../read/dictReader";
import { includes, type Kind } from "./kinds";
import { hasEditorData, isText, isUntypedXml, isXmp } from "./recognise";

/** A key whose meaning is known. Any other key that the allow-list lacks counts as "xmp". */
export interface PrivateKey {
  readonly key: RegExp;
  readonly categories: readonly Category[];
  /** Compress drops it too, for its size or because it is a location. */
  readonly goesInCompress?: boolean;
  /** It has this meaning only in these kinds of dictionary. */
  readonly owners?: readonly Kind[];
  /** Tells it by its value, where the keys may be names that the author chose for fonts, destinations or roles. */
  isProvedBy?(value: PdfValue, dicts: DictReader): Promise<boolean> | boolean;
}

const ANNOTATIONS = ["comment", "link"];
const SIGNATURE = ["signature"];

const PRIVATE_KEYS: readonly PrivateKey[] = [
  {
    key: /^Metadata$/,
    categories: ["xmp"],
    goesInCompress: true,
    isProvedBy: (value, dicts) => isXmp(value) || isUntypedXml(value, dicts),
  },
  { key: /^PieceInfo$/, categories: ["xmp"], goesInCompress: true, isProvedBy: hasEditorData },
  { key: /^Thumb$/, categories: ["thumbnail"], goesInCompress: true, owners: ["page", "file", "portfolio"] },
  // No resource, destination or role is a string or a number.
  {
    key: LOCATION_NAME,
    categories: ["location"],
    goesInCompress: true,
    isProvedBy: (value) => isText(value) || value instanceof PDFNumber,
  },
  // A map's or model's place on Earth (ISO 32000-2, 12.10; OGC 08-139).
  { key: /^(LGIDict|PtData|GEO)$/, categories: ["location"], goesInCompress: true },
  { key: /^(Author|Copyright)$/, categories: ["author"], isProvedBy: isText },
  { key: /^Producer$/, categories: ["author", "software"], isProvedBy: isText },
  { key: /^(Creator(Info)?|PTEX\.Fullbanner|ITXT)$/, categories: ["software"], isProvedBy: isText },
  { key: /^(CreationDate|ModDate|LastModified|SourceModified)$/, categories: ["dates"], isProvedBy: isText },
  { key: /^T$/, categories: ["author"], owners: ANNOTATIONS },
  { key: /^M$/, categories: ["dates"], owners: [...ANNOTATIONS, "field", ...SIGNATURE] },
  { key: /^(Name|ContactInfo|Cert)$/, categories: ["author"], owners: [...SIGNATURE, "seed"] },
  { key: /^Prop_Build$/, categories: ["software"], owners: SIGNATURE },
  { key: /^(DSS|Perms)$/, categories: ["author"], owners: ["catalog"] },
  { key: /^User$/, categories: ["author"], owners: ["layerUsage"] },
  // The paths and info of included figures, and Apple's second copy of an annotation.
  { key: /^(PTEX[._]|AAPL:AK)/, categories: ["xmp"], isProvedBy: () => true },
];

/** An object whose text lacks all of these has nothing for Compress to drop. */
export const MAY_GO_IN_COMPRESS =
  /\/(?:Metadata|PieceInfo|Thumb|VP|Measure|LGIDict|PtData|GEO|GPS|Gps|Latitude|Longt?itude|Location|City|State|Province|Country|Subl|World)|#/;

/** Standard keys that go where they tie the page to the Earth. A drawing's scale has the same keys, and stays. */
export function mayBeGeographic(key: string): boolean {
  return key === "Measure" || key === "VP";
}

export async function isGeographic(value: PdfValue, dicts: DictReader): Promise<boolean> {
  for (const object of value instanceof PDFArray || value instanceof PDFDict ? itemsOf(value) : []) {
    const dict = await dicts.resolve(object);
    if (!(dict instanceof PDFDict)) continue;
    const measure = (await dicts.dict(dict, "Measure")) ?? dict;
    if (measure.has(nameOf("GPTS")) || (await dicts.name(measure, "Subtype")) === "GEO") return true;
  }
  return false;
}

export function privateKeysLike(key: string): PrivateKey[] {
  return PRIVATE_KEYS.filter((rule) => rule.key.test(key));
}

/** `owner` is null where its keys may be the author's names. */
export async function firstThatHolds(
  rules: readonly PrivateKey[],
  owner: Kind | null,
  value: PdfValue,
  dicts: DictReader,
): Promise<PrivateKey | undefined> {
  for (const rule of rules) {
    const holds =
      owner === null
        ? await rule.isProvedBy?.(value, dicts)
        : (rule.owners?.some((kind) => includes(owner, kind)) ?? !(value instanceof PDFName));
    if (holds) return rule;
  }
  return undefined;
}
