import { hasText } from "../bytes/fields";
import { Refusal } from "../outcomes";
import type { Source } from "../ports";
import { type Box, boxesIn, FieldReader, LONG_HEADER_BYTES, readBoxHeader } from "./boxes";
import { brandsOf } from "./brands";
import { checkLimit } from "./limits";
import { CODED_TYPES, type Heif, type Item, type Items, type Region } from "./model";
import { type Pacer, readAssociations, readGroups, readItems, readLocations, readReferences } from "./tables";

const FTYP_READ_BYTES = 1024;
const HANDLER_NAME_AT = 24;
/** A dinf box's body that says only "the data is in this file". */
const PLAIN_DINF_BYTES = 28;

/** Reads the boxes that describe a file's items, and none of the items' bytes. */
export async function parseHeif(file: Source, pacer: Pacer): Promise<Heif> {
  const brands = brandsOf(await file.read(0, FTYP_READ_BYTES));
  const { regions, endsEarly } = await readTopLevel(file);
  const metaAt = regions.findIndex(({ type }) => type === "meta");
  if (metaAt < 0) throw new Refusal(endsEarly ? "cutOff" : "damaged", "no meta box");
  const [{ start, length }] = regions.splice(metaAt, 1);
  checkLimit("metaBytes", length);
  const meta = await file.read(start, length);

  const children = boxesIn(meta.subarray(4));
  const take = (boxes: Box[], type: string): Uint8Array | undefined => {
    const at = boxes.findIndex((child) => child.type === type);
    return at < 0 ? undefined : boxes.splice(at, 1)[0].body;
  };
  const [hdlr, pitm, iinf, iloc, iprp, iref, grpl] = "hdlr pitm iinf iloc iprp iref grpl"
    .split(" ")
    .map((type) => take(children, type));
  if (!hdlr || !pitm || !iinf || !iloc || !iprp) throw new Refusal("damaged", "the meta box lacks a table");
  if (!hasText(hdlr, "pict", 8)) throw new Refusal("unsupportedStructure", "the meta box is not a picture's");
  const inIprp = boxesIn(iprp);
  const properties = boxesIn(take(inIprp, "ipco") ?? new Uint8Array(0));
  const others = [
    { type: "name", body: hdlr.subarray(HANDLER_NAME_AT) },
    ...children.filter(({ type, body }) => type !== "dinf" || body.length > PLAIN_DINF_BYTES),
    ...inIprp.filter(({ type }) => type !== "ipma"),
  ];
  for (const { type, body } of others) {
    regions.push({ type, start: start + body.byteOffset - meta.byteOffset, length: body.length });
  }

  const items = await readItems(iinf, pacer);
  await readLocations(iloc, items, regions, pacer);
  const ipmas = inIprp.filter(({ type }) => type === "ipma");
  await readAssociations(ipmas, properties, items, pacer);
  if (iref) await readReferences(iref, items, pacer);
  const groups = grpl ? await readGroups(grpl, pacer) : [];
  checkExtents(items, file.size);

  const primaryFields = new FieldReader(pitm);
  const primary = items.get(primaryFields.uint(primaryFields.versionAndFlags().version === 0 ? 2 : 4));
  if (!primary) throw new Refusal("damaged", "the primary item is missing");
  return { brands, primary, items, properties, groups, regions };
}

function checkExtents(items: Items, fileBytes: number): void {
  let [claimedBytes, uncodedBytes] = [0, 0];
  for (const { type, extents } of items.values()) {
    for (const { start, length } of extents) {
      if (start + length > fileBytes) throw new Refusal("cutOff");
      claimedBytes += length;
      if (!CODED_TYPES.includes(type)) uncodedBytes += length;
    }
  }
  // Items may share bytes, so a small file could otherwise ask for endless reading and writing.
  checkLimit("repeatedBytes", claimedBytes - fileBytes);
  checkLimit("repeatedMetadataBytes", uncodedBytes - fileBytes);
}

/** Every box after ftyp. What is no box, such as a vendor's trailer, ends the list as one region. */
async function readTopLevel(file: Source): Promise<{ regions: Region[]; endsEarly: boolean }> {
  const regions: Region[] = [];
  for (let at = 0; at < file.size;) {
    const room = file.size - at;
    const header = readBoxHeader(await file.read(at, LONG_HEADER_BYTES), 0, room);
    const start = at + (header?.headerBytes ?? 0);
    if (!header || start + header.bodyBytes > file.size) {
      const isStore = header?.type === "mdat";
      regions.push(
        isStore ? { type: "mdat", start, length: file.size - start } : { type: "", start: at, length: room },
      );
      return { regions, endsEarly: header !== null || room < LONG_HEADER_BYTES };
    }
    if (at > 0)
      checkLimit("boxesInParent", regions.push({ type: header.type, start, length: header.bodyBytes }));
    at = start + header.bodyBytes;
  }
  // Phones write the data first, so a file may stop just where its meta box would start.
  return { regions, endsEarly: regions.every(({ type }) => type === "mdat" || type === "free") };
}

export function sizeOf(item: Item): number {
  return item.extents.reduce((sum, { length }) => sum + length, 0);
}

/** The start of an item's bytes. */
export async function readItem(file: Source, item: Item, maxBytes: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(Math.min(maxBytes, sizeOf(item)));
  let filled = 0;
  for (const { start, length } of item.extents) {
    const wanted = Math.min(length, bytes.length - filled);
    if (wanted > 0) bytes.set(await file.read(start, wanted), filled);
    filled += wanted;
  }
  return bytes;
}
