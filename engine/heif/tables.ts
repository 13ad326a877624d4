import { latin1 } from "../bytes/fields";
import type { Job } from "../job";
import { Refusal } from "../outcomes";
import { type Box, boxesIn, FieldReader, type Span } from "./boxes";
import { checkLimit } from "./limits";
import type { Group, Item, Items, Region } from "./model";

/** The part of a job that parsing needs, so that a codec's thread can parse too. */
export type Pacer = Pick<Job, "isDue" | "checkpoint">;

const IN_FILE = 0;
const IN_IDAT = 1;

/** The iinf box (ISO 14496-12, 8.11.6). */
export async function readItems(iinf: Uint8Array, pacer: Pacer): Promise<Items> {
  const table = new FieldReader(iinf);
  checkLimit("items", table.uint(table.versionAndFlags().version === 0 ? 2 : 4));
  const items = new Map<number, Item>();
  for (const { type, body } of boxesIn(table.rest())) {
    if (pacer.isDue()) await pacer.checkpoint();
    if (type !== "infe") continue;
    const item = readEntry(new FieldReader(body));
    if (items.has(item.id)) throw new Refusal("damaged", "two items have one id");
    items.set(item.id, item);
  }
  return items;
}

function readEntry(entry: FieldReader): Item {
  const { version, flags } = entry.versionAndFlags();
  const id = entry.uint(version > 2 ? 4 : 2);
  const isOutOfReach = entry.uint(2) !== 0;
  const type = version < 2 ? "mime" : latin1(entry.take(4));
  const [name, mimeType, encoding] = [entry.text(), entry.text(), entry.text()];
  const contentType = encoding === "" ? mimeType : "";
  const isHidden = (flags & 1) !== 0;
  return {
    id,
    type,
    isHidden,
    name,
    contentType,
    isOutOfReach,
    extents: [],
    associations: [],
    references: [],
  };
}

/** The iloc box (8.11.3). */
export async function readLocations(
  iloc: Uint8Array,
  items: Items,
  regions: readonly Region[],
  pacer: Pacer,
): Promise<void> {
  const table = new FieldReader(iloc);
  const { version } = table.versionAndFlags();
  const sizes = table.uint(2);
  const [offsetBytes, lengthBytes, baseBytes] = [sizes >> 12, (sizes >> 8) & 15, (sizes >> 4) & 15];
  const indexBytes = version === 0 ? 0 : sizes & 15;
  const idBytes = version < 2 ? 2 : 4;
  const [idat, mdat] = ["idat", "mdat"].map(
    (store) => regions.filter(({ type }) => type === store).pop() ?? { start: 0, length: 0 },
  );
  const itemCount = table.uint(idBytes);
  checkLimit("items", itemCount);
  for (let left = itemCount, links = 0; left > 0; left--) {
    const item = items.get(table.uint(idBytes));
    const method = version === 0 ? IN_FILE : table.uint(2) & 15;
    const isOutOfReach = table.uint(2) !== 0 || method > IN_IDAT;
    const base = table.uint(baseBytes) + (method === IN_IDAT ? idat.start : 0);
    const extentCount = table.uint(2);
    checkLimit("links", (links += extentCount));
    if (item && isOutOfReach) item.isOutOfReach = true;
    for (let i = 0; i < extentCount; i++) {
      if (pacer.isDue()) await pacer.checkpoint();
      table.uint(indexBytes);
      const start = base + table.uint(offsetBytes);
      const length = table.uint(lengthBytes) || restOfStore(method === IN_IDAT ? idat : mdat, start);
      if (!item || isOutOfReach || length === 0) continue;
      if (method === IN_IDAT && start + length > idat.start + idat.length) {
        throw new Refusal("damaged", "an item outgrows idat");
      }
      item.extents.push({ start, length });
    }
  }
}

/** What a length of zero means. */
function restOfStore({ start, length }: Span, offset: number): number {
  return offset < start ? 0 : Math.max(0, start + length - offset);
}

function readIds(fields: FieldReader, count: number, idBytes: number): number[] {
  const ids: number[] = [];
  while (ids.length < count) ids.push(fields.uint(idBytes));
  return ids;
}

/** The iref box (8.11.12). */
export async function readReferences(iref: Uint8Array, items: Items, pacer: Pacer): Promise<void> {
  const table = new FieldReader(iref);
  const idBytes = table.versionAndFlags().version === 0 ? 2 : 4;
  let links = 0;
  for (const { type, body } of boxesIn(table.rest())) {
    if (pacer.isDue()) await pacer.checkpoint();
    const entry = new FieldReader(body);
    const item = items.get(entry.uint(idBytes));
    const count = entry.uint(2);
    checkLimit("links", (links += count));
    item?.references.push({ type, targets: readIds(entry, count, idBytes) });
  }
}

/** The ipma boxes (8.11.14). */
export async function readAssociations(
  ipmas: readonly Box[],
  properties: readonly Box[],
  items: Items,
  pacer: Pacer,
): Promise<void> {
  let links = 0;
  for (const { body } of ipmas) {
    const table = new FieldReader(body);
    const { version, flags } = table.versionAndFlags();
    const [indexBytes, essentialBit] = flags & 1 ? [2, 0x8000] : [1, 0x80];
    for (let left = table.uint(4); left > 0; left--) {
      if (pacer.isDue()) await pacer.checkpoint();
      const item = items.get(table.uint(version === 0 ? 2 : 4));
      const count = table.uint(1);
      checkLimit("links", (links += Math.max(1, count)));
      checkLimit("propertiesOfItem", count + (item?.associations.length ?? 0));
      for (const entry of readIds(table, count, indexBytes)) {
        const index = entry & (essentialBit - 1);
        if (index > properties.length) throw new Refusal("damaged", "an item has a property that is missing");
        if (index > 0)
          item?.associations.push({ property: properties[index - 1], isEssential: entry > index });
      }
    }
  }
}

/** The grpl box (8.18.2). */
export async function readGroups(grpl: Uint8Array, pacer: Pacer): Promise<Group[]> {
  const groups: Group[] = [];
  let links = 0;
  for (const { type, body } of boxesIn(grpl)) {
    if (pacer.isDue()) await pacer.checkpoint();
    const entry = new FieldReader(body);
    entry.versionAndFlags();
    const [id, count] = [entry.uint(4), entry.uint(4)];
    checkLimit("links", (links += count));
    groups.push({ type, id, members: readIds(entry, count, 4) });
  }
  return groups;
}
