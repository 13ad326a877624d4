const CM_PER_INCH = 2.54;
/** The most that JFIF can say. */
const MAX_DPI = 0xffff;
/** What readers take for a picture that gives none (Exif 3.0, XResolution). */
const DEFAULT_DPI = 72;

/** Pixels to the inch, across and down, which give a picture's size in print. */
export type Density = readonly [number, number];

/** Null for any other unit, and for values that no printer could mean. */
export function densityOf(values: Density, unit: "inch" | "cm" | undefined): Density | null {
  const [across, down] = values.map((value) => value * (unit === "cm" ? CM_PER_INCH : 1));
  return unit && Math.min(across, down) >= 1 && Math.max(across, down) <= MAX_DPI ? [across, down] : null;
}

/** Whether a file that says `otherwise`, or nothing, prints at another size for saying this. */
export function differs(density: Density | null, otherwise: Density | null = null): boolean {
  return !!density?.some((dpi, axis) => Math.abs(dpi - (otherwise?.[axis] ?? DEFAULT_DPI)) > 0.01);
}

/** What keeps the size in print of a picture that is scaled, and perhaps turned by a quarter. */
export function scaledDensity(density: Density | null, scale: number, isTurned: boolean): Density | null {
  if (!density) return null;
  const [across, down] = density.map((dpi) => Math.max(1, dpi * scale));
  return isTurned ? [down, across] : [across, down];
}
