import { PDFArray, PDFContext, PDFDict, PDFName, PDFNumber, type PDFObject, type PDFRef } from "pdf-lib";

import type { Source } from "../ports";

/** pdf-lib's containers want a context. This one stays empty: `PdfDocument` resolves references. */
export const CONTEXT = PDFContext.create();

export interface StreamContent {
  readonly dict: PDFDict;
  /** As stored, with the filters still on. */
  readonly data: Source;
}

/** Unlike pdf-lib's streams, it leaves its data in the file. */
export class PdfStream implements StreamContent {
  readonly ref: PDFRef;
  readonly dict: PDFDict;
  readonly data: Source;

  constructor(ref: PDFRef, { dict, data }: StreamContent) {
    this.ref = ref;
    this.dict = dict;
    this.data = data;
  }
}

export type PdfValue = PDFObject | PdfStream;

/** An indirect object before parsing: its value as Latin-1 text without comments, and a stream's data. */
export interface StoredObject {
  readonly text: string;
  readonly stream?: StreamContent;
}

const names = new Map<string, PDFName>();
const MAX_NAMES_REMEMBERED = 4096;

/** Takes a name as written, without its slash. pdf-lib alone would corrupt a lower-case escape such as #2f. */
export function nameOf(written: string): PDFName {
  let name = names.get(written);
  if (!name) {
    name = PDFName.of(written.replace(/#[\da-f]{2}/gi, (escape) => escape.toUpperCase()));
    if (names.size >= MAX_NAMES_REMEMBERED) names.clear();
    names.set(written, name);
  }
  return name;
}

/** A direct name without its slash. */
export function textOfName(value: PdfValue | undefined): string | undefined {
  return value instanceof PDFName ? value.asString().slice(1) : undefined;
}

export function dictIn(value: PdfValue | undefined): PDFDict | undefined {
  return value instanceof PDFDict ? value : undefined;
}

export function numberIn(value: PdfValue | undefined): number | undefined {
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

/** An array's items; a lone value counts as a list of one. */
export function itemsOf(value: PDFObject | undefined): PDFObject[] {
  return value instanceof PDFArray ? value.asArray() : value ? [value] : [];
}

type Literal = PDFObject | string | number | boolean | null | undefined | Literal[] | LiteralDict;
type LiteralDict = { [key: string]: Literal };

/** Strings become names, and undefined values are left out. */
export function dictOf(entries: LiteralDict): PDFDict {
  return CONTEXT.obj(entries);
}
