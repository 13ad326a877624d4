import { PDFHexString, PDFString } from "pdf-lib";

import { latin1, latin1Bytes } from "../../bytes/fields";
import { utf16, utf16Bytes } from "../../bytes/utf16";
import type { Category, MetadataReport } from "../../format";
import { isStockText } from "../../metadata/icc";
import { Refusal } from "../../outcomes";
import type { Kind } from "./kinds";
import { mayBePath, shortAddress, shortFileName, shortLabel } from "./paths";
import { withoutProgram, withShortLinks, withShortValues } from "./richText";
import type { Part } from "./standardKeys";

const UTF16_MARK = "\xfe\xff";
const UTF8_MARK = "\xef\xbb\xbf";
/** A path of the greatest length, with each byte of its UTF-16 written as an escape. */
const LONGEST_PATH_CHARS = 32 * 1024;
/** Of rich text. An edit cannot pause. */
export const LONGEST_EDITED_CHARS = 256 * 1024;

type TextEdit = readonly [change: (text: string) => string, category: Category];

/** Texts that may also be streams, and may hold a path anywhere. */
const MARKUP_EDITS: { readonly [part in Part]?: readonly TextEdit[] } = {
  richText: [
    [withoutProgram, "software"],
    [withShortLinks, "xmp"],
  ],
  flashVars: [[withShortValues, "xmp"]],
};

const SHORTENERS: { readonly [part in Part]?: (text: string) => string } = {
  file: shortFileName,
  address: shortAddress,
  label: shortLabel,
  cell: shortLabel,
  media: shortLabel,
};

/** Changes the strings whose keys Clean cannot take away. Takes and gives a string as it is written. */
export function editString(original: string, kind: Kind, report?: MetadataReport): string {
  let written = original;
  const note = (edited: string, ...categories: Category[]): void => {
    if (edited !== written) for (const category of categories) report?.categories.add(category);
    written = edited;
  };
  for (const part of kind.parts) {
    const shorten = SHORTENERS[part];
    if (shorten) note(withShortPath(written, shorten), "xmp");
    else if (part === "profileName")
      note(
        withText(written, (text) => (isStockText(text) ? text : "Custom")),
        "device",
      );
    // The certificate and the signing time. The dictionary stays, since viewers redraw an unsigned field's stamp.
    else if (part === "signatureBytes" && !isEmptySignature(written)) note("<00>", "author", "dates");
  }
  return isMarkup(kind) ? withText(written, (text) => editMarkup(text, kind, report)) : written;
}

export function isMarkup(kind: Kind): boolean {
  return kind.has("richText") || kind.has("flashVars");
}

export function editMarkup(original: string, kind: Kind, report?: MetadataReport): string {
  let text = original;
  for (const [change, category] of kind.parts.flatMap((part) => MARKUP_EDITS[part] ?? [])) {
    const changed = change(text);
    if (changed !== text) report?.categories.add(category);
    text = changed;
  }
  return text;
}

export function isEmptySignature(written: string): boolean {
  return /^(?:<[0\s]*>|\(\))$/.test(written);
}

/** A string's bytes, one character each. */
export function bytesOfString(written: string): string {
  const inner = written.slice(1, -1);
  if (written[0] === "(" && !inner.includes("\\")) return inner;
  const string = written[0] === "(" ? PDFString.of(inner) : PDFHexString.of(inner.replace(/\s/g, ""));
  return latin1(string.asBytes());
}

/** The text in a string's or stream's bytes, and how to write a text in the same way. */
export function decoded(bytes: string): { text: string; encode(text: string): string } {
  const mark = bytes.startsWith(UTF16_MARK) ? UTF16_MARK : bytes.startsWith(UTF8_MARK) ? UTF8_MARK : "";
  const body = bytes.slice(mark.length);
  if (mark !== UTF16_MARK) return { text: body, encode: (text) => mark + text };
  return { text: utf16(latin1Bytes(body)), encode: (text) => mark + latin1(utf16Bytes(text)) };
}

/** Changes a string's text and keeps its encoding. Gives the same string where the text stays. */
export function withText(written: string, change: (text: string) => string): string {
  if (written.length > LONGEST_EDITED_CHARS) throw new Refusal("tooComplex", "a text is too long to search");
  const { text, encode } = decoded(bytesOfString(written));
  const changed = change(text);
  if (changed === text) return written;
  return `(${encode(changed)
    .replace(/[()\\]/g, "\\$&")
    .replace(/\r/g, "\\r")})`;
}

export function withShortPath(written: string, shorten: (text: string) => string): string {
  if (written.length > LONGEST_PATH_CHARS || (written[0] === "(" && !mayBePath(written))) return written;
  return withText(written, (text) => (mayBePath(text) ? shorten(text) : text));
}
