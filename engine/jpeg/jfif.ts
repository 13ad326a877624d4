import { hasText, readUint, uintBytes } from "../bytes/fields";
import { concat } from "../bytes/sinks";
import { type Density, densityOf } from "../metadata/density";

/** Version, unit and density. The thumbnail's width, height and pixels follow. */
export const JFIF_DENSITY_BYTES = 7;
const UNITS = [undefined, "inch", "cm"] as const;
/** Apple ends its JFIF segment with this where a multi-picture index follows. */
const APPLE_MPF_HINT = "AMPF";

export function readJfifDensity(payload: Uint8Array): Density | null {
  return densityOf([readUint(payload, 3, 2), readUint(payload, 5, 2)], UNITS[payload[2]]);
}

/** Version 1.01, with no thumbnail. */
export function jfifPayload(density: Density): Uint8Array {
  const values = density.map((dpi) => uintBytes(Math.round(dpi), 2));
  return concat([Uint8Array.of(1, 1, UNITS.indexOf("inch")), ...values, new Uint8Array(2)]);
}

export function trimJfif(payload: Uint8Array, hasGainMap: boolean): Uint8Array {
  const hintAt = JFIF_DENSITY_BYTES + 2;
  const hasHint = hasGainMap && hasText(payload, `\0\0${APPLE_MPF_HINT}`, JFIF_DENSITY_BYTES);
  if (hasHint) return payload.subarray(0, hintAt + APPLE_MPF_HINT.length);
  const trimmed = new Uint8Array(hintAt);
  trimmed.set(payload.subarray(0, JFIF_DENSITY_BYTES));
  return trimmed;
}
