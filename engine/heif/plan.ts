import { emptyReport, type MetadataReport } from "../format";
import type { Job } from "../job";
import type { Source } from "../ports";
import type { Box } from "./boxes";
import { colourOf } from "./colour";
import { isTurned } from "./geometry";
import { classifyItem } from "./metadataItems";
import { type Association, type Group, type Heif, type Item, type Reference, targetsOf } from "./model";
import { NEEDING_REFERENCES, type Pictures } from "./pictures";
import { categoryOfProperty, cleanProperty } from "./properties";
import { classifyStrayBytes } from "./strayBytes";

/** "thmb" is between drawn items only where the primary picture is itself a thumbnail. */
const KEPT_REFERENCES = [...NEEDING_REFERENCES, "auxl", "prem", "base", "thmb"];
/** Alternatives, stereo pairs and bursts. Other groups are albums, favourites and notes on exposure. */
const KEPT_GROUPS = ["altr", "ster", "brst"];

export interface KeptItem extends Item {
  /** In place of its extents. */
  readonly newBytes?: Uint8Array;
}

/** What a cleaned file holds, and what it leaves out. One plan serves both, so they cannot disagree. */
export interface Plan {
  readonly items: readonly KeptItem[];
  readonly groups: readonly Group[];
  readonly report: MetadataReport;
}

export async function planClean(file: Source, heif: Heif, pictures: Pictures, job: Job): Promise<Plan> {
  const { drawn, hasGainMap } = pictures;
  const report = emptyReport();
  const needs = { hasGainMap, hasProfile: colourOf(heif).profile !== null };
  if (needs.hasProfile) report.notes.add("profileStays");
  if (isTurned(heif.primary)) report.notes.add("orientationStays");
  if (hasGainMap) report.notes.add("gainMapStays");

  const isDrawn = (id: number): boolean => drawn.has(heif.items.get(id) as Item);
  const cleanedProperties = await classifyProperties(heif, report, job);
  const tiles = new Set([...heif.items.values()].flatMap((item) => targetsOf(item, "dimg")));
  const items: KeptItem[] = [];
  for (const item of heif.items.values()) {
    if (job.isDue()) await job.checkpoint();
    if (drawn.has(item)) {
      if (item.name !== "") report.categories.add("xmp");
      const associations = item.associations.flatMap(({ property, isEssential }): Association[] => {
        const cleaned = cleanedProperties.get(property);
        return cleaned ? [{ property: cleaned, isEssential }] : [];
      });
      items.push({ ...item, associations, references: keptReferences(item, KEPT_REFERENCES, isDrawn) });
    } else if (!tiles.has(item.id)) {
      const references = keptReferences(item, ["cdsc"], isDrawn);
      const newBytes = await classifyItem(file, item, references.length > 0 ? needs : null, report, job);
      if (newBytes) items.push({ ...item, associations: [], references, newBytes });
    }
  }

  if (heif.groups.some(({ type }) => !KEPT_GROUPS.includes(type))) report.categories.add("xmp");
  const groups = heif.groups
    .map((group) => ({ ...group, members: group.members.filter(isDrawn) }))
    .filter(({ type, members }) => KEPT_GROUPS.includes(type) && members.length > 1);
  await classifyStrayBytes(file, heif, report, job);
  return { items, groups, report };
}

function keptReferences(item: Item, types: readonly string[], isDrawn: (id: number) => boolean): Reference[] {
  return item.references
    .map(({ type, targets }) => ({ type, targets: types.includes(type) ? targets.filter(isDrawn) : [] }))
    .filter(({ targets }) => targets.length > 0);
}

/** Gives each property's cleaned form, or null. */
async function classifyProperties(
  heif: Heif,
  report: MetadataReport,
  job: Job,
): Promise<Map<Box, Box | null>> {
  const used = new Set<Box>();
  for (const item of heif.items.values()) for (const { property } of item.associations) used.add(property);
  const cleaned = new Map<Box, Box | null>();
  for (const property of heif.properties) {
    if (job.isDue()) await job.checkpoint();
    cleaned.set(property, cleanProperty(property));
    // Writers leave a size or a turn unused, which tells nothing; an unused profile may.
    const isSpareProfile = property.type === "colr" && !used.has(property);
    if (cleaned.get(property) !== property || isSpareProfile)
      report.categories.add(categoryOfProperty(property));
  }
  return cleaned;
}
