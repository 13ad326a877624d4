import { Refusal } from "../outcomes";
import { FieldReader } from "./boxes";
import { checkLimit } from "./limits";
import { CODED_TYPES, type Heif, type Item, propertyOf, targetsOf } from "./model";
import type { Pacer } from "./tables";

/** From an item to those that it is put together from, or predicted from. */
export const NEEDING_REFERENCES = ["dimg", "pred", "exbl", "tbas", "dpnd"];
const ALPHA = /^urn:mpeg:(hevc|avc):2015:auxid:1$|^urn:mpeg:mpegB:cicp:systems:auxiliary:alpha$/;
const GAIN_MAP = /hdr.?gain.?map|iso:(std:iso:)?ts:21496/i;

/** What is drawn, as against thumbnails, depth maps, mattes and pictures that nothing shows. */
export interface Pictures {
  /** The pictures that a gallery can show, with their tiles, alpha and gain maps. */
  readonly drawn: ReadonlySet<Item>;
  readonly hasSeveral: boolean;
  readonly hasAlpha: boolean;
  readonly hasGainMap: boolean;
}

/** The URN that says what an auxiliary picture is for; "" for any other item. */
export function auxiliaryTypeOf(item: Item): string {
  const auxC = propertyOf(item, "auxC");
  // Misread, an alpha plane's type would have it removed as unknown.
  if (auxC && !auxC.includes(0, 4)) throw new Refusal("damaged", "an auxiliary type has no end");
  return auxC ? new FieldReader(auxC.subarray(4)).text() : "";
}

function isPicture(item: Item): boolean {
  return CODED_TYPES.includes(item.type) || propertyOf(item, "ispe") !== undefined;
}

export async function findPictures(heif: Heif, pacer: Pacer): Promise<Pictures> {
  const { primary, items } = heif;
  const drawn = new Set<Item>();
  const draw = async (item: Item, depth = 0): Promise<void> => {
    // An item counts as drawn only after its sources, so a loop meets this limit too.
    checkLimit("derivationDepth", depth);
    if (pacer.isDue()) await pacer.checkpoint();
    for (const { type, targets } of item.references) {
      for (const id of NEEDING_REFERENCES.includes(type) ? targets : []) {
        const source = items.get(id);
        if (!source) throw new Refusal("damaged", "a part of a picture is missing");
        if (!drawn.has(source)) await draw(source, depth + 1);
      }
    }
    drawn.add(item);
  };
  const isDrawn = (id: number): boolean => drawn.has(items.get(id) as Item);

  await draw(primary);
  const alternatives = membersOf(heif, "altr", primary);
  let hasSeveral = false;
  for (const item of await topLevelPictures(heif, pacer)) {
    hasSeveral ||= item !== primary && !alternatives.has(item.id);
    await draw(item);
  }

  let hasAlpha = false;
  let hasGainMap = false;
  for (const item of items.values()) {
    // A tone map's sources are the picture and then its gain map.
    if (item.type !== "tmap" || (item.isHidden && !isDrawn(targetsOf(item, "dimg")[0]))) continue;
    hasGainMap = true;
    await draw(item);
  }
  for (const item of items.values()) {
    if (pacer.isDue()) await pacer.checkpoint();
    const urn = auxiliaryTypeOf(item);
    if (!(ALPHA.test(urn) || GAIN_MAP.test(urn)) || !targetsOf(item, "auxl").some(isDrawn)) continue;
    if (ALPHA.test(urn)) hasAlpha = true;
    else hasGainMap = true;
    await draw(item);
  }
  return { drawn, hasSeveral, hasAlpha, hasGainMap };
}

function membersOf({ groups }: Heif, type: string, including?: Item): Set<number> {
  const chosen = groups.filter((group) => group.type === type);
  return new Set(
    chosen.flatMap(({ members }) => (!including || members.includes(including.id) ? members : [])),
  );
}

async function topLevelPictures(heif: Heif, pacer: Pacer): Promise<Item[]> {
  // Writers do not always hide tiles, and do hide the two views of a stereo pair.
  const views = membersOf(heif, "ster");
  const parts = new Set<number>();
  const candidates: Item[] = [];
  for (const item of heif.items.values()) {
    if (pacer.isDue()) await pacer.checkpoint();
    if (item.type === "tmap") {
      parts.add(targetsOf(item, "dimg")[1]);
      continue;
    }
    const isAttached = item.references.some(({ type }) => type === "thmb" || type === "auxl");
    const isShown = (!item.isHidden || views.has(item.id)) && !isAttached && !propertyOf(item, "auxC");
    if (isShown && isPicture(item)) candidates.push(item);
    // A whole picture that only a dropped item is derived from must not go with it.
    const ownsSources = item.type === "grid" || isShown;
    for (const id of ownsSources ? targetsOf(item, "dimg") : []) parts.add(id);
  }
  return candidates.filter(({ id }) => !parts.has(id));
}
