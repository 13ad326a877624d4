import { PDFRef } from "pdf-lib";

import { latin1 } from "../bytes/fields";
import type { Job } from "../job";
import type { Source } from "../ports";
import type { PdfDocument } from "./document";
import { nameOf, type StoredObject } from "./objects";
import { formatValue } from "./syntax/format";
import { replaceReferences } from "./syntax/references";

/** Objects that mean the same wherever they stand: fonts and their parts, graphics states, colour spaces. */
const SHAREABLE =
  /\/Type\s*\/(?:Font|FontDescriptor|Encoding|ExtGState)\b|^\[\s*(?:\/(?:ICCBased|Indexed|Separation|DeviceN|Cal|Lab)|\d[\d\s.[\]]*\]$)|^[\d/(]/;
const LONGEST_SHAREABLE = 32 * 1024;
const MOST_DEPTH = 12;
const MOST_KEY_BYTES = 16 * 1024 * 1024;
const SAMPLE_BYTES = 24;
const COMPARE_BYTES = 128 * 1024;

interface Original {
  readonly ref: PDFRef;
  readonly data?: Source;
}

/** Finds objects that are exact copies of one met earlier, down through what they refer to. */
export class Copies {
  private readonly doc: PdfDocument;
  private readonly firsts = new Map<PDFRef, PDFRef>();
  private readonly originals = new Map<string, Original>();
  private keyBytes = 0;

  constructor(doc: PdfDocument) {
    this.doc = doc;
  }

  /** The first object met that is the same as this one; often itself. The answer never changes. */
  async firstOf(ref: PDFRef, depth = 0): Promise<PDFRef> {
    const known = this.firsts.get(ref);
    if (known || depth > MOST_DEPTH) return known ?? ref;
    const { doc } = this;
    // Set first, so that a loop of references ends here.
    this.firsts.set(ref, ref);
    const object = doc.has(ref.objectNumber, ref.generationNumber) && (await doc.read(ref.objectNumber));
    if (!object || !this.isShareable(object)) return ref;

    const data = object.stream?.data;
    const key = await this.keyOf(object, depth);
    const original = this.originals.get(key);
    if (!original) {
      if ((this.keyBytes += key.length) < MOST_KEY_BYTES) this.originals.set(key, { ref, data });
      return ref;
    }
    if (data && original.data && !(await areEqual(data, original.data, doc.job))) return ref;
    this.firsts.set(ref, original.ref);
    return original.ref;
  }

  private isShareable({ text, stream }: StoredObject): boolean {
    if (text.length > LONGEST_SHAREABLE) return false;
    if (!stream) return SHAREABLE.test(text);
    // Some viewers fill in a field by overwriting its appearance stream, which would change every sharer.
    return !(stream.dict.has(nameOf("BBox")) && this.doc.catalog.has(nameOf("AcroForm")));
  }

  /** Equal for equal objects. For streams it only picks the candidate, whose every byte is then compared. */
  private async keyOf({ text, stream }: StoredObject, depth: number): Promise<string> {
    const dict = stream?.dict.clone();
    dict?.delete(nameOf("Length"));
    const key = await replaceReferences(
      dict ? formatValue(dict) : text,
      this.doc.job,
      async ({ number, generation }) =>
        (await this.firstOf(PDFRef.of(number, generation), depth + 1)).toString(),
    );
    if (!stream) return key;
    const { data } = stream;
    const middle = await data.read(Math.floor(data.size / 2), SAMPLE_BYTES);
    const end = await data.read(Math.max(0, data.size - SAMPLE_BYTES), SAMPLE_BYTES);
    return `${key} ${data.size} ${latin1(middle)}${latin1(end)}`;
  }
}

async function areEqual(one: Source, other: Source, job: Job): Promise<boolean> {
  for (let offset = 0; offset < one.size; offset += COMPARE_BYTES) {
    await job.checkpoint();
    if (latin1(await one.read(offset, COMPARE_BYTES)) !== latin1(await other.read(offset, COMPARE_BYTES)))
      return false;
  }
  return true;
}
