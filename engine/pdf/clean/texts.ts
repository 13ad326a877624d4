import { PDFHexString, PDFString } from "pdf-lib";

import { latin1, latin1Bytes } from "../../bytes/fields";
import { utf16, utf16Bytes } from "../../bytes/utf16";
import type { Category } from "../../format";
import { isStockText } from "../../metadata/icc";
import type { Kind } from "./kinds";
import { shortAddress, shortFileName, shortLabel } from "./paths";

const UTF16_MARK = "\xfe\xff";
const UTF8_MARK = "\xef\xbb\xbf";
/** A path of the greatest length, with each byte of its UTF-16 written as an escape. */
const LONGEST_WRITTEN_CHARS = 32 * 1024;
const MAY_BE_PATH = /^<|[/\\:%]/;

export interface TextEdit {
  /** Takes and gives a string as it is written. */
  edit(written: string): string;
  readonly categories: readonly Category[];
}

const ofPaths = (shorten: (text: string) => string): TextEdit => ({
  edit: (written) => (MAY_BE_PATH.test(written) ? withText(written, shorten) : written),
  categories: ["xmp"],
});

/** The strings that Clean changes, where it cannot take their keys away. */
const TEXT_EDITS = new Map<Kind, TextEdit>([
  ["file", ofPaths(shortFileName)],
  ["address", ofPaths(shortAddress)],
  ["label", ofPaths(shortLabel)],
  [
    "profileName",
    {
      edit: (written) => withText(written, (text) => (isStockText(text) ? text : "Custom")),
      categories: ["device"],
    },
  ],
  // The certificate and the signing time. The dictionary stays, since viewers redraw an unsigned field's stamp.
  [
    "signatureBytes",
    { edit: (written) => (isEmptySignature(written) ? written : "<00>"), categories: ["author", "dates"] },
  ],
]);

export function textEditOf(kind: Kind): TextEdit | undefined {
  return TEXT_EDITS.get(kind) ?? TEXT_EDITS.get(kind.slice(kind.lastIndexOf("+") + 1));
}

export function isEmptySignature(written: string): boolean {
  return /^(?:<[0\s]*>|\(\))$/.test(written);
}

/** A string's bytes, one character each. */
export function bytesOfString(written: string): string {
  const inner = written.slice(1, -1);
  const string = written[0] === "(" ? PDFString.of(inner) : PDFHexString.of(inner.replace(/\s/g, ""));
  return latin1(string.asBytes());
}

/** Changes a string's text and keeps its encoding. Gives the same string where the text stays. */
export function withText(written: string, change: (text: string) => string): string {
  if (written.length > LONGEST_WRITTEN_CHARS) return written;
  const bytes = bytesOfString(written);
  const mark = [UTF16_MARK, UTF8_MARK].find((each) => bytes.startsWith(each)) ?? "";
  const body = bytes.slice(mark.length);
  const text = mark === UTF16_MARK ? utf16(latin1Bytes(body)) : body;
  const changed = change(text);
  if (changed === text) return written;
  const newBytes = mark + (mark === UTF16_MARK ? latin1(utf16Bytes(changed)) : changed);
  return `(${newBytes.replace(/[()\\]/g, "\\$&").replace(/\r/g, "\\r")})`;
}
