import { hasText, uintBytes } from "../bytes/fields";
import { concat } from "../bytes/sinks";
import type { Category } from "../format";
import { cleanProfile } from "../metadata/icc";
import { type Box, FieldReader, isBlank } from "./boxes";
import { profileIn } from "./colour";
import { checkLimit } from "./limits";

/** The properties that drawing needs, with the bytes that their fields take where that is fixed. */
const DRAWING_PROPERTIES = new Map<string, number | null>([
  ["ispe", 12],
  ["irot", 1],
  ["imir", 1],
  ["clap", 32],
  ["iscl", 12],
  ["pasp", 8],
  ["clli", 4],
  ["mdcv", 24],
  ["amve", 8],
  ["rloc", 12],
  ["lsel", 2],
  ["tols", 6],
  ...["colr", "pixi", "auxC", "cclv", "rref", "hvcC", "lhvC", "oinf", "avcC"].map(
    (type) => [type, null] as const,
  ),
]);

const CATEGORY_OF_PROPERTY = new Map<string, Category>([
  ["crtt", "dates"],
  ["mdft", "dates"],
  ["cmin", "device"],
  ["cmex", "device"],
  ["udes", "xmp"],
  ["altt", "xmp"],
]);

const NCLX_BYTES = 11;
const HVCC_ARRAYS_AT = 22;
const SEI_NAL_TYPES = [39, 40];
const SEI_USER_DATA = 5;

/** Whether we cannot tell if the picture needs it. */
export function isUnknown({ type }: Box): boolean {
  return !DRAWING_PROPERTIES.has(type) && !CATEGORY_OF_PROPERTY.has(type);
}

export function categoryOfProperty(property: Box): Category {
  const profile = profileIn(property);
  if (profile && cleanProfile(profile) !== profile) return "device";
  return CATEGORY_OF_PROPERTY.get(property.type) ?? "xmp";
}

/** The property with only what drawing needs: itself when that is all of it, and null when that is nothing. */
export function cleanProperty(property: Box): Box | null {
  const { type, body } = property;
  if (!DRAWING_PROPERTIES.has(type)) return null;
  if (type === "hvcC") return withoutUserData(property);
  const profile = profileIn(property);
  if (profile) {
    const cleaned = cleanProfile(profile);
    return cleaned === profile ? property : { type, body: concat([body.subarray(0, 4), cleaned]) };
  }
  const fieldBytes = type === "colr" && hasText(body, "nclx") ? NCLX_BYTES : DRAWING_PROPERTIES.get(type);
  if (!fieldBytes || body.length <= fieldBytes) return property;
  const isPadded = body.length < fieldBytes + 8 && isBlank(body.subarray(fieldBytes));
  return isPadded ? property : { type, body: body.subarray(0, fieldBytes) };
}

/** Encoders put their name and options beside the parameter sets (ISO 14496-15, 8.3.3; H.265, D.2.7). */
function withoutUserData(hvcC: Box): Box {
  const fields = new FieldReader(hvcC.body);
  const head = fields.take(HVCC_ARRAYS_AT);
  const arrays: Uint8Array[] = [];
  let hasUserData = false;
  for (let arraysLeft = fields.uint(1), unitCount = 0; arraysLeft > 0; arraysLeft--) {
    const [kind, count] = [fields.uint(1), fields.uint(2)];
    checkLimit("parameterSets", (unitCount += count + 1));
    const units = Array.from({ length: count }, () => fields.take(fields.uint(2)));
    const kept = units.filter((unit) => !SEI_NAL_TYPES.includes(unit[0] >> 1) || unit[2] !== SEI_USER_DATA);
    hasUserData ||= kept.length < count;
    const parts = kept.flatMap((unit) => [uintBytes(unit.length, 2), unit]);
    if (kept.length > 0) arrays.push(concat([Uint8Array.of(kind), uintBytes(kept.length, 2), ...parts]));
  }
  if (!hasUserData && fields.rest().length === 0) return hvcC;
  return { type: hvcC.type, body: concat([head, Uint8Array.of(arrays.length), ...arrays]) };
}
