import { latin1Bytes, uintBytes } from "../bytes/fields";
import { concat } from "../bytes/sinks";
import type { Job } from "../job";
import { type Box, box, fullBox, type Span } from "./boxes";
import { XMP_CONTENT_TYPE } from "./metadataItems";
import type { Group, Item } from "./model";

const MAX_SHORT_ID = 0xffff;
const MAX_SHORT_INDEX = 0x7f;

export interface Place extends Span {
  readonly isInIdat: boolean;
}

/** Writes the tables of a meta box, each in its oldest version that will do, which every reader knows. */
export class TableWriter {
  private readonly items: readonly Item[];
  private readonly job: Job;
  /** 1 where ids need 32 bits, which each table signals with its next version. */
  private readonly wide: number;

  constructor(items: readonly Item[], job: Job) {
    this.items = items;
    this.job = job;
    this.wide = items.some(({ id }) => id > MAX_SHORT_ID) ? 1 : 0;
  }

  pitm(primary: Item): Uint8Array {
    return fullBox("pitm", this.wide, 0, [this.id(primary.id)]);
  }

  async iinf(): Promise<Uint8Array> {
    const entries = await this.eachItem(({ id, type, isHidden }) => {
      const texts = type === "mime" ? `mime\0${XMP_CONTENT_TYPE}\0` : `${type}\0`;
      // The two zeros say that it is not encrypted.
      return [fullBox("infe", 2 + this.wide, isHidden ? 1 : 0, [this.id(id), latin1Bytes(`\0\0${texts}`)])];
    });
    return fullBox("iinf", 0, 0, [uintBytes(this.items.length, 2), ...entries]);
  }

  /** No box at all where there is no reference. */
  async iref(): Promise<Uint8Array[]> {
    const entries = await this.eachItem(({ id, references }) =>
      references.map(({ type, targets }) =>
        box(type, [this.id(id), uintBytes(targets.length, 2), ...targets.map((target) => this.id(target))]),
      ),
    );
    return entries.length > 0 ? [fullBox("iref", this.wide, 0, entries)] : [];
  }

  async iprp(): Promise<Uint8Array> {
    const indices = new Map<Box, number>();
    const boxes = await this.eachItem(({ associations }) =>
      associations.flatMap(({ property }) => {
        if (indices.has(property)) return [];
        indices.set(property, indices.size + 1);
        return [box(property.type, [property.body])];
      }),
    );
    const [indexBytes, essentialBit] = indices.size > MAX_SHORT_INDEX ? [2, 0x8000] : [1, 0x80];
    // This table alone must be in the order of ids.
    const owners = this.items.filter((item) => item.associations.length > 0).sort((a, b) => a.id - b.id);
    const entries = await this.eachItem(
      ({ id, associations }) => [
        this.id(id),
        Uint8Array.of(associations.length),
        ...associations.map(({ property, isEssential }) =>
          uintBytes((indices.get(property) as number) | (isEssential ? essentialBit : 0), indexBytes),
        ),
      ],
      owners,
    );
    const ipma = fullBox("ipma", this.wide, indexBytes - 1, [uintBytes(owners.length, 4), ...entries]);
    return box("iprp", [box("ipco", boxes), ipma]);
  }

  /** One extent an item, with offsets and lengths of four bytes. */
  async iloc(places: ReadonlyMap<Item, Place>, mdatStart: number): Promise<Uint8Array> {
    const entries = await this.eachItem((item) => {
      const { isInIdat, start, length } = places.get(item) as Place;
      const head = [this.id(item.id), Uint8Array.of(0, isInIdat ? 1 : 0, 0, 0, 0, length > 0 ? 1 : 0)];
      return length > 0
        ? [...head, uintBytes(start + (isInIdat ? 0 : mdatStart), 4), uintBytes(length, 4)]
        : head;
    });
    return fullBox("iloc", 1 + this.wide, 0, [
      Uint8Array.of(0x44, 0),
      this.id(this.items.length),
      ...entries,
    ]);
  }

  /** No box at all where there is no group. */
  async grpl(groups: readonly Group[]): Promise<Uint8Array[]> {
    const entries: Uint8Array[] = [];
    for (const { type, id, members } of groups) {
      if (this.job.isDue()) await this.job.checkpoint();
      entries.push(
        fullBox(
          type,
          0,
          0,
          [id, members.length, ...members].map((field) => uintBytes(field, 4)),
        ),
      );
    }
    return entries.length > 0 ? [box("grpl", entries)] : [];
  }

  private id(id: number): Uint8Array {
    return uintBytes(id, this.wide ? 4 : 2);
  }

  private async eachItem(partsOf: (item: Item) => Uint8Array[], items = this.items): Promise<Uint8Array[]> {
    const entries: Uint8Array[] = [];
    for (const item of items) {
      if (this.job.isDue()) await this.job.checkpoint();
      const parts = partsOf(item);
      if (parts.length > 0) entries.push(concat(parts));
    }
    return entries;
  }
}
