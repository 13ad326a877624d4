import { PDFArray, type PDFDict, PDFNull, type PDFObject, PDFRef } from "pdf-lib";

import type { Job } from "../../job";
import { FREE_EXPANSION_BYTES } from "../limits";
import { dictIn, itemsOf, nameOf, numberIn, PdfStream, type PdfValue, textOfName } from "../objects";
import { after, forEachInTurn, type Later } from "../unparsed/later";

type Owner = PDFDict | undefined;
type Found = PdfValue | undefined;

const streamIn = (value: Found): PdfStream | undefined => (value instanceof PdfStream ? value : undefined);

/** Typed look-ups in dictionaries. Each gives undefined for what is absent, null or of another type. */
export class DictReader {
  readonly job: Job;
  /** How many more bytes `unpackInto` may give before it must have read more. */
  unpackAllowance = FREE_EXPANSION_BYTES;

  constructor(job: Job) {
    this.job = job;
  }

  /** Knows direct values only; `PdfDocument` follows references. */
  resolve(object: PDFObject | undefined): Later<Found> {
    return object === PDFNull || object instanceof PDFRef ? undefined : object;
  }

  /** What `pick` makes of each. */
  resolveEach<Picked>(objects: readonly PDFObject[], pick: (value: Found) => Picked): Later<Picked[]> {
    const picked: Picked[] = [];
    const add = (value: Found): void => void picked.push(pick(value));
    const adding = forEachInTurn(this.job, objects.length, (at) => after(this.resolve(objects[at]), add));
    return after(adding, () => picked);
  }

  get(owner: Owner, key: string): Later<Found> {
    const object = owner?.get(nameOf(key));
    return object && this.resolve(object);
  }

  dict(owner: Owner, key: string): Later<PDFDict | undefined> {
    return after(this.get(owner, key), dictIn);
  }

  stream(owner: Owner, key: string): Later<PdfStream | undefined> {
    return after(this.get(owner, key), streamIn);
  }

  /** Without its slash. */
  name(owner: Owner, key: string): Later<string | undefined> {
    return after(this.get(owner, key), textOfName);
  }

  number(owner: Owner, key: string): Later<number | undefined> {
    return after(this.get(owner, key), numberIn);
  }

  numbers(owner: Owner, key: string): Later<number[] | undefined> {
    const items = after(this.get(owner, key), (array) =>
      array instanceof PDFArray ? this.resolveEach(array.asArray(), numberIn) : undefined,
    );
    return after(items, (numbers) =>
      numbers?.every((number) => number !== undefined) ? numbers : undefined,
    );
  }

  /** An array's items, unresolved. A lone value counts as a list of one. */
  list(owner: Owner, key: string): Later<PDFObject[]> {
    return after(this.get(owner, key), (value) =>
      value ? itemsOf(value instanceof PDFArray ? value : owner?.get(nameOf(key))) : [],
    );
  }
}
