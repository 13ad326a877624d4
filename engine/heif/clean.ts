import { latin1Bytes } from "../bytes/fields";
import { concat } from "../bytes/sinks";
import { copyInto, subSource } from "../bytes/sources";
import type { Job } from "../job";
import type { Density } from "../metadata/density";
import { Refusal } from "../outcomes";
import type { Source } from "../ports";
import { BOX_HEADER_BYTES, box, boxHeader, fullBox } from "./boxes";
import { cleanBrands } from "./brands";
import { withDensity } from "./density";
import { checkLimit } from "./limits";
import { CODED_TYPES, type Heif, isSequence, type Item } from "./model";
import { parseHeif, readItem, sizeOf } from "./parse";
import { findPictures } from "./pictures";
import { type KeptItem, type Plan, planClean } from "./plan";
import { isUnknown } from "./properties";
import { verifyPictures } from "./verify";
import { type Place, TableWriter } from "./writeTables";

/** Pictures made from others. Their few bytes go in idat, where phones put them. */
const DERIVED_TYPES = ["grid", "iden", "iovl", "tmap"];
const PICTURE_HANDLER = fullBox("hdlr", 0, 0, [new Uint8Array(4), latin1Bytes("pict"), new Uint8Array(13)]);

/** Writes a new file around the same coded pictures. `density` is for one that the codec made. */
export async function clean(file: Source, job: Job, density: Density | null = null): Promise<string> {
  const heif = await parseHeif(file, job);
  if (isSequence(heif)) throw new Refusal("unsupportedStructure", "an image sequence");
  const pictures = await findPictures(heif, job);
  for (const item of pictures.drawn) {
    if (job.isDue()) await job.checkpoint();
    if (!canCopy(item)) throw new Refusal("unsupportedStructure", `item ${item.id}, of type ${item.type}`);
  }
  await verifyPictures(file, pictures.drawn, job);
  const plan = await planClean(file, heif, pictures, job);
  return write(file, heif, density ? withDensity(plan, heif, density) : plan, job);
}

/** Other codings, such as JPEG, can hold metadata of their own. */
function canCopy({ type, isOutOfReach, associations }: Item): boolean {
  const isKnown = CODED_TYPES.includes(type) || DERIVED_TYPES.includes(type);
  const hasUnknownNeed = associations.some(({ property, isEssential }) => isEssential && isUnknown(property));
  return isKnown && !isOutOfReach && !hasUnknownNeed;
}

async function write(file: Source, heif: Heif, { items, groups }: Plan, job: Job): Promise<string> {
  const places = new Map<Item, Place>();
  const recipes: Uint8Array[] = [];
  const inMdat: KeptItem[] = [];
  let [idatBytes, mdatBytes] = [0, 0];
  for (const item of items) {
    const isInIdat = DERIVED_TYPES.includes(item.type);
    const length = item.newBytes?.length ?? (item.type === "iden" ? 0 : sizeOf(item));
    places.set(item, { isInIdat: isInIdat && length > 0, start: isInIdat ? idatBytes : mdatBytes, length });
    if (isInIdat) {
      checkLimit("recipeBytes", (idatBytes += length));
      recipes.push(await readItem(file, item, length));
    } else {
      checkLimit("resultBytes", (mdatBytes += length));
      inMdat.push(item);
    }
  }

  const [major, ...compatible] = cleanBrands(heif.brands);
  const ftyp = box("ftyp", [latin1Bytes(`${major}\0\0\0\0${compatible.join("")}`)]);
  const tables = new TableWriter(items, job);
  const fixedTables = concat([
    PICTURE_HANDLER,
    tables.pitm(heif.primary),
    await tables.iinf(),
    ...(await tables.iref()),
    await tables.iprp(),
    ...(await tables.grpl(groups)),
    ...(idatBytes > 0 ? [box("idat", recipes)] : []),
  ]);
  const metaFor = async (mdatStart: number): Promise<Uint8Array> =>
    fullBox("meta", 0, 0, [fixedTables, await tables.iloc(places, mdatStart)]);
  // Its size does not depend on the offsets in it.
  const meta = await metaFor(ftyp.length + (await metaFor(0)).length + BOX_HEADER_BYTES);

  return job.write("heic", async (sink) => {
    for (const part of [ftyp, meta, boxHeader("mdat", mdatBytes)]) await sink.write(part);
    for (const { newBytes, extents } of inMdat) {
      if (newBytes) await sink.write(newBytes);
      else for (const { start, length } of extents) await copyInto(sink, subSource(file, start, length));
      job.progress = sink.size / (meta.length + mdatBytes + ftyp.length + BOX_HEADER_BYTES);
    }
  });
}
