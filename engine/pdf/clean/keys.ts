import { PDFDict, PDFName } from "pdf-lib";

import type { Category } from "../../format";
import { isSignature } from "../inspect";
import { nameOf, type PdfValue } from "../objects";
import type { DictReader } from "../read/dictReader";
import { REGULAR } from "../read/syntax/scan";
import { hasEditorData, isPicturePath, isText, isUntypedXml, isXmp } from "./recognise";

/**
 * What a dictionary is. In an "other" dictionary the keys may be names that the author chose, for fonts,
 * destinations or roles, so a key alone proves nothing there.
 */
export type Role = "catalog" | "page" | "comment" | "widget" | "signature" | "figureInfo" | "typed" | "other";

export interface PrivateKey {
  readonly key: RegExp;
  readonly categories: readonly Category[];
  /** Compress drops it too, for its size. */
  readonly isBulky?: boolean;
  holds(role: Role, value: PdfValue, dicts: DictReader): Promise<boolean> | boolean;
}

const isKnown = (role: Role, value: PdfValue): boolean => role !== "other" && !(value instanceof PDFName);
/** No resource, destination or role is a string. */
const isAnyText = (_role: Role, value: PdfValue): boolean => isText(value);
const isInSignature = (role: Role): boolean => role === "signature";
const hasKey = (value: PdfValue, key: string): boolean => value instanceof PDFDict && value.has(nameOf(key));

export const PRIVATE_KEYS: readonly PrivateKey[] = [
  {
    key: /^Metadata$/,
    categories: ["xmp"],
    isBulky: true,
    holds: (role, value, dicts) => isKnown(role, value) || isXmp(value) || isUntypedXml(value, dicts),
  },
  {
    key: /^PieceInfo$/,
    categories: ["xmp"],
    isBulky: true,
    holds: (role, value, dicts) => isKnown(role, value) || hasEditorData(value, dicts),
  },
  { key: /^Thumb$/, categories: ["thumbnail"], isBulky: true, holds: (role) => role === "page" },
  { key: /^(Author|Copyright)$/, categories: ["author"], holds: isAnyText },
  { key: /^Producer$/, categories: ["author", "software"], holds: isAnyText },
  { key: /^(Creator|PTEX\.Fullbanner)$/, categories: ["software"], holds: isAnyText },
  { key: /^(CreationDate|ModDate|LastModified|SourceModified)$/, categories: ["dates"], holds: isAnyText },
  { key: /^T$/, categories: ["author"], holds: (role) => role === "comment" },
  { key: /^M$/, categories: ["dates"], holds: (role) => ["comment", "widget", "signature"].includes(role) },
  { key: /^(Name|ContactInfo)$/, categories: ["author"], holds: isInSignature },
  { key: /^Location$/, categories: ["location"], holds: isInSignature },
  { key: /^Prop_Build$/, categories: ["software"], holds: isInSignature },
  { key: /^Reason$/, categories: ["xmp"], holds: isInSignature },
  // The paths and info of included figures, and Apple's second copy of an annotation.
  { key: /^(PTEX[._]|OPI$|AAPL:AK)/, categories: ["xmp"], holds: isKnown },
  // Word and PowerPoint fill in a picture's description with the path that it came from.
  { key: /^Alt$/, categories: ["xmp"], holds: (_role, value) => isPicturePath(value) },
  // Web Capture's index of the addresses that pages came from (ISO 32000-1, 14.10.3).
  {
    key: /^(URLS|IDS)$/,
    categories: ["xmp"],
    holds: (_role, value) => hasKey(value, "Names") || hasKey(value, "Kids"),
  },
];

/** Any other key of the catalog or of a page is some program's own (ISO 32000-2, tables 29 and 31). */
export const STANDARD_KEYS: Partial<Record<Role, ReadonlySet<string>>> = {
  catalog: wordsOf(`Type Version Extensions Pages PageLabels Names Dests ViewerPreferences PageLayout PageMode
    Outlines Threads OpenAction AA URI AcroForm StructTreeRoot MarkInfo Lang OutputIntents OCProperties Perms Legal
    Requirements Collection NeedsRendering DSS AF DPartRoot`),
  page: wordsOf(`Type Parent Resources MediaBox CropBox BleedBox TrimBox ArtBox BoxColorInfo Contents Rotate Group
    B Dur Trans Annots AA StructParents PZ SeparationInfo Tabs TemplateInstantiated PresSteps UserUnit VP LGIDict AF
    OutputIntents DPart Hid`),
  // Illustrator marks content with a dictionary that has a packet's type and holds the packet.
  figureInfo: new Set(),
};

/** An object whose text lacks all of these holds no such key, and is copied without being parsed. */
export const MAY_BE_BULKY = /\/(?:Metadata|PieceInfo|Thumb)|#/;
export const MAY_BE_PRIVATE = new RegExp(
  `${MAY_BE_BULKY.source}|/(?:Author|Copyright|Producer|Creat|ModDate|LastMod|SourceMod|PTEX|OPI|AAPL:AK|URLS|IDS` +
    `|Alt|Title|ByteRange|Pages|Resources|MediaBox|(?:Page|T|M)(?!${REGULAR}))`,
);

export async function firstThatHolds(
  rules: readonly PrivateKey[],
  role: Role,
  value: PdfValue,
  dicts: DictReader,
): Promise<PrivateKey | undefined> {
  for (const rule of rules) if (await rule.holds(role, value, dicts)) return rule;
  return undefined;
}

export async function roleOf(dicts: DictReader, dict: PDFDict): Promise<Role> {
  const has = (key: string): boolean => dict.has(nameOf(key));
  const type = has("Type") ? await dicts.name(dict, "Type") : undefined;
  const subtype = has("Subtype") ? await dicts.name(dict, "Subtype") : undefined;
  if (subtype && (type === "Annot" || has("Rect")))
    return subtype === "Widget" || has("FT") ? "widget" : "comment";
  if (type === "Metadata" && subtype === "XML") return "figureInfo";
  // InDesign and Distiller mark a placed file with its name, its info and its XMP.
  if (has("Title") && dict.keys().every(isInfoKey) && isText(await dicts.get(dict, "Title")))
    return "figureInfo";
  if (isSignature(dict)) return "signature";
  const looksLikePage = has("Parent") && (type ? type === "Page" : has("Contents") || has("MediaBox"));
  if (!has("Kids") && (looksLikePage || (type === "Page" && has("MediaBox")))) return "page";
  return type || subtype ? "typed" : "other";
}

function isInfoKey(name: PDFName): boolean {
  const key = name.asString().slice(1);
  return /^(?:Title|Subject|Keywords)$/.test(key) || PRIVATE_KEYS.some((rule) => rule.key.test(key));
}

function wordsOf(text: string): Set<string> {
  return new Set(text.split(/\s+/));
}
