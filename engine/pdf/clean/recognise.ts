import { PDFDict, PDFHexString, PDFString } from "pdf-lib";

import { latin1 } from "../../bytes/fields";
import { unlessRefused } from "../../outcomes";
import { nameOf, PdfStream, type PdfValue, textOfName } from "../objects";
import type { DictReader } from "../read/dictReader";
import { unpack } from "../read/filters";

const LONGEST_SHORT_CHARS = 2048;
const BLANK = /^(?:\xfe\xff|\xff\xfe|\xef\xbb\xbf)?[\0\s]*$/;
const PACKET_START = /^[\s\xef\xbb\xbf]*<(?:\?xpacket|x:xmpmeta)/;
const LONGEST_UNTYPED_BYTES = 256 * 1024;
const XML_START = /^[\0\s\xef\xbb\xbf\xfe\xff]*<\0*[?a-z]/;

export function isText(value: PdfValue | undefined): value is PDFString | PDFHexString {
  return value instanceof PDFString || value instanceof PDFHexString;
}

export function isBlank(value: PdfValue): boolean {
  return BLANK.test(shortTextOf(value) ?? "long");
}

export function isXmp(value: PdfValue): boolean {
  if (!(value instanceof PdfStream)) return false;
  const [type, subtype] = ["Type", "Subtype"].map((key) => textOfName(value.dict.get(nameOf(key))));
  return type === "Metadata" || subtype === "XML";
}

/** Distiller gives a figure's XMP no type. Only its text tells it from a glyph that is called Metadata. */
export async function isUntypedXml(value: PdfValue, dicts: DictReader): Promise<boolean> {
  if (!(value instanceof PdfStream) || value.dict.has(nameOf("Subtype"))) return false;
  const bytes = await unlessRefused(unpack(dicts, value));
  return bytes !== null && XML_START.test(latin1(bytes, 0, LONGEST_SHORT_CHARS));
}

/** A packet under a program's own key may have neither type nor a key that tells. */
export async function isUntypedPacket(stream: PdfStream, dicts: DictReader): Promise<boolean> {
  const { dict, data } = stream;
  if (data.size > LONGEST_UNTYPED_BYTES || dict.has(nameOf("Subtype"))) return false;
  const bytes = await unlessRefused(unpack(dicts, stream));
  return bytes !== null && PACKET_START.test(latin1(bytes, 0, LONGEST_SHORT_CHARS));
}

/** The shape of a page-piece dictionary (ISO 32000-1, 14.5). */
export async function hasEditorData(value: PdfValue, dicts: DictReader): Promise<boolean> {
  for (const object of value instanceof PDFDict ? value.values() : []) {
    const data = await dicts.resolve(object);
    if (data instanceof PDFDict && ["Private", "LastModified"].some((key) => data.has(nameOf(key))))
      return true;
  }
  return false;
}

/** A short string's bytes, one character each. */
function shortTextOf(value: PdfValue): string | undefined {
  return isText(value) && value.asString().length < LONGEST_SHORT_CHARS ? latin1(value.asBytes()) : undefined;
}
