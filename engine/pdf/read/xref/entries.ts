import { Refusal } from "../../../outcomes";
import { MAX_OBJECT_NUMBER } from "../../limits";

export type XrefEntry =
  | { readonly offset: number; readonly generation: number; readonly container?: undefined }
  /** In the object stream with the number `container`. */
  | { readonly container: number; readonly generation: 0 };

/** Entries for consecutive objects, left as bytes until asked for, so that a huge file opens at once. */
export interface Subsection {
  readonly first: number;
  readonly count: number;
  /** Null for a free entry. */
  entryAt(index: number): XrefEntry | null;
}

export interface Revision {
  readonly subsections: readonly Subsection[];
  /** From a hybrid file's /XRefStm: objects that the table lacks or calls free (ISO 32000-1, 7.5.8.4). */
  readonly hidden: readonly Subsection[];
}

/** The newest entry for each object number. */
export class XrefEntries {
  /** One more than the highest object number. */
  readonly size: number;
  private readonly subsections: Subsection[] = [];
  /** For each object number, its subsection's place in `subsections` plus one. */
  private readonly newest: Uint32Array;
  /** One more than each generation that has been looked up: every reference asks for one. */
  private readonly generations: Uint32Array;

  constructor(newestFirst: readonly Revision[]) {
    let size = 0;
    for (const { subsections, hidden } of newestFirst) {
      for (const { first, count } of [...subsections, ...hidden])
        if (count > 0) size = Math.max(size, first + count);
    }
    if (size > MAX_OBJECT_NUMBER) throw new Refusal("tooComplex", "too many objects");
    this.size = size;
    this.newest = new Uint32Array(size);
    this.generations = new Uint32Array(size);
    for (const { subsections, hidden } of [...newestFirst].reverse()) {
      for (const subsection of subsections) {
        this.newest.fill(
          this.subsections.push(subsection),
          subsection.first,
          subsection.first + subsection.count,
        );
      }
      const lastInTable = this.subsections.length;
      for (const subsection of hidden) this.reveal(subsection, lastInTable - subsections.length);
    }
  }

  find(number: number): XrefEntry | null {
    const subsection = number > 0 && this.newest[number] ? this.subsections[this.newest[number] - 1] : null;
    return subsection && subsection.entryAt(number - subsection.first);
  }

  generationOf(number: number): number | undefined {
    const known = this.generations[number];
    if (known) return known - 1;
    const generation = this.find(number)?.generation;
    if (generation !== undefined) this.generations[number] = generation + 1;
    return generation;
  }

  private reveal(hidden: Subsection, olderSubsections: number): void {
    const place = this.subsections.push(hidden);
    for (let number = hidden.first, end = number + hidden.count; number < end; number++) {
      if (this.newest[number] <= olderSubsections || !this.find(number)) this.newest[number] = place;
    }
  }
}
