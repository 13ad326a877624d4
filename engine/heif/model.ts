import type { Box, Span } from "./boxes";

/** HEVC, layered HEVC and AVC. */
export const CODED_TYPES = ["hvc1", "lhv1", "avc1"];

export interface Association {
  /** Shared by all the items that have it. */
  readonly property: Box;
  /** A reader that does not know an essential property must not draw the item. */
  readonly isEssential: boolean;
}

export interface Reference {
  readonly type: string;
  readonly targets: readonly number[];
}

/** A picture, a tile, or a block of metadata (ISO 23008-12, 6). */
export interface Item {
  readonly id: number;
  readonly type: string;
  readonly isHidden: boolean;
  readonly name: string;
  /** Of a "mime" item, and only where its bytes are not compressed. */
  readonly contentType: string;
  /** Its bytes are encrypted, or lie in another file or inside another item. */
  isOutOfReach: boolean;
  /** From the start of the file. */
  extents: Span[];
  /** In the order in which transformations apply. */
  associations: Association[];
  /** From this item to others. */
  references: Reference[];
}

export type Items = ReadonlyMap<number, Item>;

export interface Group {
  readonly type: string;
  readonly id: number;
  readonly members: readonly number[];
}

/** The body of a box, or with the type "" the bytes that follow the last one. */
export interface Region extends Span {
  readonly type: string;
}

export interface Heif {
  /** The major brand first. */
  readonly brands: readonly string[];
  readonly primary: Item;
  readonly items: Items;
  readonly properties: readonly Box[];
  readonly groups: readonly Group[];
  /** All that is not one of the tables above: stores of item data, padding, tracks, vendors' boxes, names. */
  readonly regions: readonly Region[];
}

export function propertyOf(item: Item, type: string): Uint8Array | undefined {
  return item.associations.find(({ property }) => property.type === type)?.property.body;
}

export function targetsOf(item: Item, type: string): number[] {
  return item.references.flatMap((reference) => (reference.type === type ? reference.targets : []));
}

/** Whether it has a timed track of pictures (ISO 23008-12, 7), as a burst or an animation does. */
export function isSequence({ brands, regions }: Heif): boolean {
  return (
    regions.some(({ type }) => type === "moov") && brands.some((brand) => /^(msf1|hev.|avcs)$/.test(brand))
  );
}
