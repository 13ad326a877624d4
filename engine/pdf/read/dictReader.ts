import { PDFArray, PDFDict, PDFNull, type PDFObject, PDFRef } from "pdf-lib";

import type { Job } from "../../job";
import { FREE_EXPANSION_BYTES } from "../limits";
import { itemsOf, nameOf, numberIn, PdfStream, type PdfValue, textOfName } from "../objects";

type Owner = PDFDict | undefined;

/** Typed look-ups in dictionaries. Each gives undefined for what is absent, null or of another type. */
export class DictReader {
  readonly job: Job;
  /** How many more bytes `unpackInto` may give before it must have read more. */
  unpackAllowance = FREE_EXPANSION_BYTES;

  constructor(job: Job) {
    this.job = job;
  }

  /** Knows direct values only; `PdfDocument` follows references. */
  async resolve(object: PDFObject | undefined): Promise<PdfValue | undefined> {
    return object === PDFNull || object instanceof PDFRef ? undefined : object;
  }

  get(owner: Owner, key: string): Promise<PdfValue | undefined> {
    return this.resolve(owner?.get(nameOf(key)));
  }

  async dict(owner: Owner, key: string): Promise<PDFDict | undefined> {
    const value = await this.get(owner, key);
    return value instanceof PDFDict ? value : undefined;
  }

  async stream(owner: Owner, key: string): Promise<PdfStream | undefined> {
    const value = await this.get(owner, key);
    return value instanceof PdfStream ? value : undefined;
  }

  /** Without its slash. */
  async name(owner: Owner, key: string): Promise<string | undefined> {
    return textOfName(await this.get(owner, key));
  }

  async number(owner: Owner, key: string): Promise<number | undefined> {
    return numberIn(await this.get(owner, key));
  }

  async numbers(owner: Owner, key: string): Promise<number[] | undefined> {
    const array = await this.get(owner, key);
    if (!(array instanceof PDFArray)) return undefined;
    const numbers: number[] = [];
    for (const item of array.asArray()) {
      const number = numberIn(item instanceof PDFRef ? await this.resolve(item) : item);
      if (number === undefined) return undefined;
      numbers.push(number);
    }
    return numbers;
  }

  /** An array's items, unresolved. A lone value counts as a list of one. */
  async list(owner: Owner, key: string): Promise<PDFObject[]> {
    const value = await this.get(owner, key);
    return (value && itemsOf(value instanceof PDFArray ? value : owner?.get(nameOf(key)))) || [];
  }
}
