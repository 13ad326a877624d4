import { PDFDict, type PDFRef } from "pdf-lib";

import { latin1 } from "../../bytes/fields";
import type { Job } from "../../job";
import type { Source } from "../../ports";
import { nameOf, type StoredObject, textOfName } from "../objects";
import { after, type Later } from "../unparsed/later";
import { formatStreamDict } from "./syntax/format";
import { parseValue } from "./syntax/parse";
import { replaceReferences } from "./syntax/references";

/** These mean the same wherever they stand. A page, an annotation or a layer does not. */
const SHAREABLE_TYPES = ["Font", "FontDescriptor", "Encoding", "ExtGState"];
/** Only picks candidates: the match may lie in an inner dictionary or a string. */
const NAMES_SHAREABLE_TYPE = new RegExp(`/Type\\s*/(?:${SHAREABLE_TYPES.join("|")})`);
/** A colour space, a list of numbers, or a lone number, name or string. */
const SHAREABLE_VALUE =
  /^\[\s*(?:\/(?:ICCBased|Indexed|Separation|DeviceN|CalGray|CalRGB|Lab)\b|\d[\d\s.[\]]*\]$)|^[\d/(]/;
const LONGEST_SHAREABLE = 32 * 1024;
const MAX_DEPTH = 12;
const MAX_KEY_BYTES = 16 * 1024 * 1024;
const SAMPLE_BYTES = 24;
const COMPARE_BYTES = 128 * 1024;

/** What is needed of a `PdfDocument`. */
interface Objects {
  readonly job: Job;
  readonly catalog: PDFDict;
  generationOf(number: number): number | undefined;
  refTo(number: number): PDFRef;
  read(number: number): Later<StoredObject | undefined>;
}

interface FirstCopy {
  readonly number: number;
  readonly data?: Source;
}

/** Finds objects that are exact copies of one met earlier, down through what they refer to. */
export class Copies {
  private readonly doc: Objects;
  private readonly firsts = new Map<number, number>();
  private readonly firstsByKey = new Map<string, FirstCopy>();
  private keyBytes = 0;

  constructor(doc: Objects) {
    this.doc = doc;
  }

  /** The first object met that is the same as this one; often itself. The answer never changes. */
  async firstOf(ref: PDFRef): Promise<PDFRef> {
    const isThere = this.doc.generationOf(ref.objectNumber) === ref.generationNumber;
    return isThere ? this.doc.refTo(await this.firstNumberOf(ref.objectNumber)) : ref;
  }

  firstNumberOf(number: number, depth = 0): Later<number> {
    const known = this.firsts.get(number);
    if (known || depth > MAX_DEPTH) return known ?? number;
    return after(this.doc.read(number), (object) =>
      object && this.mayBeShareable(object) ? this.findFirst(number, object, depth) : number,
    );
  }

  private async findFirst(number: number, object: StoredObject, depth: number): Promise<number> {
    // Set first, so that a loop of references ends here.
    this.firsts.set(number, number);
    const data = object.stream?.data;
    const key = await this.keyOf(object, depth);
    const original = this.firstsByKey.get(key);
    if (!original) {
      if ((this.keyBytes += key.length) < MAX_KEY_BYTES) this.firstsByKey.set(key, { number, data });
      return number;
    }
    const { job } = this.doc;
    const isCopy =
      data && original.data ? await areEqual(data, original.data, job) : await isShareable(object.text, job);
    if (!isCopy) return number;
    this.firsts.set(number, original.number);
    return original.number;
  }

  private mayBeShareable({ text, stream }: StoredObject): boolean {
    if (text.length > LONGEST_SHAREABLE) return false;
    if (!stream) return (text[0] === "<" ? NAMES_SHAREABLE_TYPE : SHAREABLE_VALUE).test(text);
    // Some viewers fill in a field by overwriting its appearance stream, which would change every sharer.
    return !(stream.dict.has(nameOf("BBox")) && this.doc.catalog.has(nameOf("AcroForm")));
  }

  /** Equal for equal objects. For streams it only picks the candidate, whose every byte is then compared. */
  private async keyOf({ text, stream }: StoredObject, depth: number): Promise<string> {
    const { doc } = this;
    const written = stream ? formatStreamDict(stream.dict) : text;
    const key = await replaceReferences(written, doc.job, ({ number, generation }) =>
      doc.generationOf(number) === generation
        ? after(this.firstNumberOf(number, depth + 1), (first) => `${first} R`)
        : "null",
    );
    if (!stream) return key;
    const { data } = stream;
    const middle = await data.read(Math.floor(data.size / 2), SAMPLE_BYTES);
    const end = await data.read(Math.max(0, data.size - SAMPLE_BYTES), SAMPLE_BYTES);
    return `${key} ${data.size} ${latin1(middle)}${latin1(end)}`;
  }
}

async function isShareable(text: string, job: Job): Promise<boolean> {
  if (text[0] !== "<") return true;
  const value = await parseValue(text, job);
  return value instanceof PDFDict && SHAREABLE_TYPES.includes(textOfName(value.get(nameOf("Type"))) ?? "");
}

async function areEqual(one: Source, other: Source, job: Job): Promise<boolean> {
  for (let offset = 0; offset < one.size; offset += COMPARE_BYTES) {
    await job.checkpoint();
    if (!areSameBytes(await one.read(offset, COMPARE_BYTES), await other.read(offset, COMPARE_BYTES)))
      return false;
  }
  return true;
}

/** Four bytes at a time, on aligned copies. */
function areSameBytes(one: Uint8Array, other: Uint8Array): boolean {
  const [words, otherWords] = [one, other].map((bytes) => {
    const aligned = new Int32Array(Math.ceil(bytes.length / 4));
    new Uint8Array(aligned.buffer).set(bytes);
    return aligned;
  });
  for (let i = 0, end = words.length; i < end; i++) if (words[i] !== otherWords[i]) return false;
  return true;
}
