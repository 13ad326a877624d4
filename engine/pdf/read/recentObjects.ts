import { PDFDict } from "pdf-lib";

import { CONTEXT, type StoredObject } from "../objects";

/** About ten megabytes of memory at most. */
const MAX_WEIGHT = 2 * 1024 * 1024;
const OBJECT_WEIGHT = 64;
/** A parsed dictionary takes several times the memory of its text. */
const STREAM_FACTOR = 4;

/** The objects that were read last. Most are asked for again: by the walk, a search for copies, or the next page. */
export class RecentObjects {
  private readonly objects = new Map<number, StoredObject>();
  private weight = 0;

  get(number: number): StoredObject | undefined {
    const object = this.objects.get(number);
    return object && forEditing(object);
  }

  /** Gives the object to hand on. */
  add(number: number, object: StoredObject): StoredObject {
    const weight = (object.text.length + OBJECT_WEIGHT) * (object.stream ? STREAM_FACTOR : 1);
    if (weight > MAX_WEIGHT) return object;
    if ((this.weight += weight) > MAX_WEIGHT) {
      this.objects.clear();
      this.weight = weight;
    }
    this.objects.set(number, object);
    return forEditing(object);
  }
}

/** Callers may set and delete the entries of a stream's dictionary, though not those of a value in it. */
function forEditing(object: StoredObject): StoredObject {
  const { text, stream } = object;
  if (!stream) return object;
  return {
    text,
    stream: { dict: PDFDict.fromMapWithContext(stream.dict.asMap(), CONTEXT), data: stream.data },
  };
}
