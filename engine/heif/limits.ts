import { Refusal } from "../outcomes";

/** A 200 MP photo with a gain map has about 820 items, 2,500 links of each kind and a 40 KB meta box. */
export const LIMITS = {
  boxesInParent: 4096,
  items: 4096,
  /** Each of: extents, references, property associations, group members. */
  links: 20_000,
  propertiesOfItem: 255,
  parameterSets: 512,
  derivationDepth: 16,
  metaBytes: 32 * 1024 * 1024,
  /** The recipes of all grids, overlays and tone maps. */
  recipeBytes: 64 * 1024,
  /** How much of one Exif or XMP item is searched for findings. */
  metadataBytes: 8 * 1024 * 1024,
  /** What a codec must hold before a crop, which the size as shown does not tell. */
  decodedPixels: 64_000_000,
  /** By how much the items together may exceed the file, through sharing bytes. */
  repeatedBytes: 64 * 1024 * 1024,
  repeatedMetadataBytes: 256 * 1024,
  resultBytes: 2 ** 31,
} as const;

export function checkLimit(limit: keyof typeof LIMITS, amount: number): void {
  if (amount > LIMITS[limit]) throw new Refusal("tooComplex", `over the limit on ${limit}`);
}
