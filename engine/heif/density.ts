import { type Density, differs, scaledDensity } from "../metadata/density";
import type { Source } from "../ports";
import { LIMITS } from "./limits";
import { drawingIn, exifItemBytes } from "./metadataItems";
import { type Heif, type Item, propertyOf, targetsOf } from "./model";
import { readItem } from "./parse";
import type { KeptItem, Plan } from "./plan";

/** Only Exif gives a HEIF picture's density. */
function isExifOf(primary: Item, item: Item): boolean {
  return item.type === "Exif" && !item.isOutOfReach && targetsOf(item, "cdsc").includes(primary.id);
}

/** What keeps the picture's size in print, once it is upright and scaled. */
export async function densityAt(
  scale: number,
  file: Source,
  { items, primary }: Heif,
): Promise<Density | null> {
  const exif = [...items.values()].find((item) => isExifOf(primary, item));
  if (!exif) return null;
  const { density } = drawingIn(await readItem(file, exif, LIMITS.metadataBytes));
  return scaledDensity(density, scale, (propertyOf(primary, "irot")?.[0] ?? 0) % 2 === 1);
}

/** The plan with this density in its primary picture's Exif item, which it gets if it has none. */
export function withDensity(plan: Plan, { items, groups, primary }: Heif, density: Density): Plan {
  const old = plan.items.find((item) => isExifOf(primary, item));
  const drawing = old?.newBytes && drawingIn(old.newBytes);
  const newBytes = exifItemBytes({ ...drawing, density: differs(density) ? density : null });
  const others = plan.items.filter((item) => item !== old);
  if (!newBytes) return { ...plan, items: others };
  const exif: KeptItem = {
    // Items and groups share their numbers.
    id: old?.id ?? 1 + Math.max(...items.keys(), ...groups.map(({ id }) => id)),
    type: "Exif",
    isHidden: true,
    name: "",
    contentType: "",
    isOutOfReach: false,
    extents: [],
    associations: [],
    references: [{ type: "cdsc", targets: [primary.id] }],
    newBytes,
  };
  return { ...plan, items: [...others, exif] };
}
