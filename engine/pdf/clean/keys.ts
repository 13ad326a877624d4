import { PDFArray, PDFDict, PDFName, PDFNumber } from "pdf-lib";

import type { Category } from "../../format";
import { LOCATION_NAME } from "../../metadata/xmp";
import { itemsOf, nameOf, type PdfValue } from "../objects";
import type { DictReader } from "../read/dictReader";
import type { KeyList } from "./kinds";
import { hasEditorData, isText, isUntypedXml, isXmp } from "./recognise";
import type { Role } from "./standardKeys";

type Proof = (value: PdfValue, dicts: DictReader) => Promise<boolean> | boolean;

/** A key whose meaning is known. Any other key that the allow-list lacks counts as "xmp". */
export interface PrivateKey {
  readonly key: RegExp;
  readonly categories: readonly Category[];
  /** Compress drops it too, for its size or because it is a location. */
  readonly goesInCompress?: boolean;
  /** It has this meaning only in these dictionaries. It goes from them, whatever else they also are. */
  readonly owners?: readonly Role[];
  /** Tells it by its value, where the keys may be names that the author chose for fonts, destinations or roles. */
  readonly isProvedBy?: Proof;
  /** The key is a standard one, and goes only with such a value. */
  readonly goesOnlyIf?: Proof;
}

const ANNOTATIONS: readonly Role[] = ["comment", "link"];
const MAX_REMEMBERED = 4096;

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
  // A map's or model's place on Earth (ISO 32000-2, 12.10; OGC 08-139). A drawing's scale stays.
  { key: /^(LGIDict|PtData|GEO)$/, categories: ["location"], goesInCompress: true },
  { key: /^(Measure|VP)$/, categories: ["location"], goesInCompress: true, goesOnlyIf: isGeographic },
  { key: /^(Author|Copyright)$/, categories: ["author"], isProvedBy: isText },
  { key: /^Producer$/, categories: ["author", "software"], isProvedBy: isText },
  { key: /^(Creator(Info)?|PTEX\.Fullbanner|ITXT)$/, categories: ["software"], isProvedBy: isText },
  { key: /^(CreationDate|ModDate|LastModified|SourceModified)$/, categories: ["dates"], isProvedBy: isText },
  { key: /^T$/, categories: ["author"], owners: ANNOTATIONS },
  { key: /^NM$/, categories: ["xmp"], owners: [...ANNOTATIONS, "field"] },
  // The program writes it, as "Accepted set by Ann".
  { key: /^(Contents|RC)$/, categories: ["author"], owners: ["reviewState"] },
  { key: /^M$/, categories: ["dates"], owners: [...ANNOTATIONS, "field", "signature"] },
  { key: /^(Name|ContactInfo|Cert)$/, categories: ["author"], owners: ["signature", "seed"] },
  { key: /^Prop_Build$/, categories: ["software"], owners: ["signature"] },
  { key: /^(DSS|Perms)$/, categories: ["author"], owners: ["catalog"] },
  { key: /^User$/, categories: ["author"], owners: ["layerUsage"] },
  // The paths and info of included figures, and Apple's second copy of an annotation.
  { key: /^(PTEX[._]|AAPL:AK)/, categories: ["xmp"], isProvedBy: () => true },
];

const rulesByKey = new Map<string, readonly PrivateKey[]>();

export function privateKeysLike(key: string): readonly PrivateKey[] {
  let rules = rulesByKey.get(key);
  if (!rules) {
    if (rulesByKey.size >= MAX_REMEMBERED) rulesByKey.clear();
    rulesByKey.set(key, (rules = PRIVATE_KEYS.filter((rule) => rule.key.test(key))));
  }
  return rules;
}

/** Those of the rules that may hold in this dictionary, so that a value is read only where it matters. */
export function rulesIn(owner: KeyList, key: string, rules = privateKeysLike(key)): readonly PrivateKey[] {
  if (rules.length === 0) return rules;
  return rules.filter(({ owners, goesOnlyIf }) =>
    owners ? owners.some((role) => owner.kind.has(role)) : goesOnlyIf !== undefined || !owner.keys.has(key),
  );
}

/** `mayBeAuthorsName`: the dictionary's keys are not known, as in the info dictionary or a list of fonts. */
export async function firstThatHolds(
  rules: readonly PrivateKey[],
  value: PdfValue,
  mayBeAuthorsName: boolean,
  dicts: DictReader,
): Promise<PrivateKey | undefined> {
  for (const rule of rules) {
    const proof = rule.goesOnlyIf ?? (mayBeAuthorsName ? rule.isProvedBy : isNoName);
    if (rule.owners || (await proof?.(value, dicts))) return rule;
  }
  return undefined;
}

function isNoName(value: PdfValue): boolean {
  return !(value instanceof PDFName);
}

async function isGeographic(value: PdfValue, dicts: DictReader): Promise<boolean> {
  for (const object of value instanceof PDFArray || value instanceof PDFDict ? itemsOf(value) : []) {
    const dict = await dicts.resolve(object);
    if (!(dict instanceof PDFDict)) continue;
    const measure = (await dicts.dict(dict, "Measure")) ?? dict;
    if (measure.has(nameOf("GPTS")) || (await dicts.name(measure, "Subtype")) === "GEO") return true;
  }
  return false;
}
