import { Refusal } from "../outcomes";
import { FieldReader } from "./boxes";
import { type Item, propertyOf } from "./model";

export interface Size {
  readonly widthPx: number;
  readonly heightPx: number;
}

/** Before any transformation (ISO 23008-12, 6.5.3). */
export function codedSize(item: Item): Size {
  const ispe = propertyOf(item, "ispe");
  if (!ispe) throw new Refusal("damaged", "a picture has no size");
  const fields = new FieldReader(ispe);
  fields.versionAndFlags();
  return { widthPx: fields.uint(4), heightPx: fields.uint(4) };
}

/** After each crop and rotation, in their order. Exif's orientation does not apply to a HEIF picture. */
export function shownSize(item: Item): Size {
  let { widthPx, heightPx } = codedSize(item);
  for (const { property } of item.associations) {
    const fields = new FieldReader(property.body);
    if (property.type === "irot" && fields.uint(1) % 2 === 1) [widthPx, heightPx] = [heightPx, widthPx];
    if (property.type === "clap") {
      widthPx = Math.min(widthPx, Math.round(fields.uint(4) / fields.uint(4)));
      heightPx = Math.min(heightPx, Math.round(fields.uint(4) / fields.uint(4)));
    }
  }
  if (!(widthPx > 0 && heightPx > 0)) throw new Refusal("damaged", "a picture is empty");
  return { widthPx, heightPx };
}

export function isTurned(item: Item): boolean {
  return (propertyOf(item, "irot")?.[0] ?? 0) % 4 !== 0 || propertyOf(item, "imir") !== undefined;
}
