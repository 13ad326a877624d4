import { hasText, readUint } from "../../bytes/fields";
import { bodyOf, tagsOf } from "./tags";

const TOLERANCE = 0.005;
/** sRGB's primaries, adapted to D50. */
const SRGB_PRIMARIES = {
  rXYZ: [0.436, 0.222, 0.014],
  gXYZ: [0.385, 0.717, 0.097],
  bXYZ: [0.143, 0.061, 0.714],
};
/** The light that sRGB gives for half of full scale; a plain gamma of 2.2 gives 0.218. */
const SRGB_MIDTONE = 0.215;

/** By its primaries and tone curves: names mislead, as in "Display P3 Gamut with sRGB Transfer". */
export function isSrgb(profile: Uint8Array): boolean {
  const tags = tagsOf(profile);
  const isNear = (value: number, wanted: number): boolean => Math.abs(value - wanted) < TOLERANCE;
  return (
    hasText(profile, "RGB ", 16) &&
    Object.entries(SRGB_PRIMARIES).every(([name, wanted]) =>
      wanted.every((value, index) => isNear(fixed(bodyOf(tags, name), 8 + 4 * index), value)),
    ) &&
    ["rTRC", "gTRC", "bTRC"].every((name) => isNear(midtoneOf(bodyOf(tags, name)), SRGB_MIDTONE))
  );
}

function fixed(bytes: Uint8Array, at: number): number {
  return readUint(bytes, at, 4) / 0x10000;
}

/** ICC.1, sections 10.6 and 10.18. */
function midtoneOf(curve: Uint8Array): number {
  if (hasText(curve, "para")) {
    const base = readUint(curve, 8, 2) === 0 ? 0.5 : fixed(curve, 16) / 2 + fixed(curve, 20);
    return base ** fixed(curve, 12);
  }
  const count = readUint(curve, 8, 4);
  const point = (index: number): number => readUint(curve, 12 + 2 * index, 2);
  if (count === 1) return 0.5 ** (point(0) / 256);
  return (point(Math.floor((count - 1) / 2)) + point(Math.floor(count / 2))) / 2 / 0xffff;
}
