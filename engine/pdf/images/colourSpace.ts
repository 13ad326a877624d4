import { PDFArray, PDFHexString, type PDFObject, PDFString } from "pdf-lib";

import { doubt } from "../doubt";
import { itemsOf, nameOf, numberIn, PdfStream, textOfName } from "../objects";
import type { PdfDocument } from "../read/document";
import { decode } from "../read/filters";

export interface ColourSpace {
  /** For a palette, those of its entries. */
  readonly channels: number;
  /** The space of the colours themselves: for a palette, its base. */
  readonly base: PDFObject;
  /** Whether the colours are uncalibrated ones, which viewers take for sRGB. */
  readonly isDevice: boolean;
  readonly palette: Uint8Array | null;
}

export const DEVICE_GREY: ColourSpace = {
  channels: 1,
  base: nameOf("DeviceGray"),
  isDevice: true,
  palette: null,
};

const CHANNELS: Record<string, number | undefined> = {
  DeviceGray: 1,
  CalGray: 1,
  Separation: 1,
  DeviceRGB: 3,
  CalRGB: 3,
  DeviceCMYK: 4,
};
const MAX_PALETTE_STREAM_BYTES = 64 * 1024;

/** Refuses any space whose samples cannot be averaged, or coded as a picture's are. */
export async function readColourSpace(doc: PdfDocument, object: PDFObject | undefined): Promise<ColourSpace> {
  if (!object) throw doubt("no colour space");
  const [family, base, highest, lookup] = await partsOf(doc, object);
  if (textOfName(await doc.resolve(family)) !== "Indexed") {
    return { ...(await readBase(doc, object)), palette: null };
  }
  const colours = await readBase(doc, base);
  const size = ((numberIn(await doc.resolve(highest)) ?? NaN) + 1) * colours.channels;
  const entries = await bytesOf(doc, lookup);
  if (!(size > 0 && entries.length >= size)) throw doubt("a short palette");
  return { ...colours, palette: entries.subarray(0, size) };
}

async function readBase(doc: PdfDocument, base: PDFObject): Promise<Omit<ColourSpace, "palette">> {
  const [family, first] = await partsOf(doc, base);
  const name = textOfName(await doc.resolve(family)) ?? "";
  const operand = name === "ICCBased" || name === "DeviceN" ? await doc.resolve(first) : undefined;
  let channels = CHANNELS[name];
  if (operand instanceof PDFArray && operand.size() === 1) channels = 1;
  if (operand instanceof PdfStream) {
    // Lab profiles have a range of their own.
    const range = (await doc.numbers(operand.dict, "Range")) ?? [];
    if (range.every((limit, at) => limit === at % 2)) channels = await doc.number(operand.dict, "N");
  }
  if (channels !== 1 && channels !== 3 && channels !== 4) throw doubt(`the colour space ${name}`);
  return { channels, base, isDevice: name === "DeviceRGB" || name === "DeviceGray" };
}

async function partsOf(doc: PdfDocument, object: PDFObject | undefined): Promise<PDFObject[]> {
  const value = await doc.resolve(object);
  return value instanceof PdfStream ? [] : itemsOf(value);
}

async function bytesOf(doc: PdfDocument, object: PDFObject | undefined): Promise<Uint8Array> {
  const value = await doc.resolve(object);
  if (value instanceof PdfStream) return decode(doc, value, MAX_PALETTE_STREAM_BYTES);
  // pdf-lib misreads spaces among hex digits, and a line that is continued over CR LF.
  if (value instanceof PDFHexString) return PDFHexString.of(value.asString().replace(/\s/g, "")).asBytes();
  if (!(value instanceof PDFString)) throw doubt("no palette");
  return PDFString.of(value.asString().replace(/(\\\r)\n|(\\[^])/g, "$1$2")).asBytes();
}
