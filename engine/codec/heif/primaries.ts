const DISPLAY_P3 = [1.2249, -0.2249, 0, -0.0421, 1.0421, 0, -0.0196, -0.0786, 1.0983];
const BT_2020 = [1.6605, -0.5876, -0.0728, -0.1246, 1.1329, -0.0083, -0.0182, -0.1006, 1.1187];
/** From linear light in the wide gamuts of ITU-T H.273, table 2, to linear sRGB. The others are close to sRGB. */
const MATRIX_OF_PRIMARIES: Record<number, number[] | undefined> = {
  9: BT_2020,
  11: DISPLAY_P3,
  12: DISPLAY_P3,
};

const LINEAR_STEPS = 8191;
/** sRGB's curve both ways (IEC 61966-2-1), which is how viewers show every standard-range photo. */
const LINEAR = new Float32Array(256).map((_, level) => {
  const value = level / 255;
  return LINEAR_STEPS * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
});
const ENCODED = new Uint8ClampedArray(LINEAR_STEPS + 1).map((_, step) => {
  const light = step / LINEAR_STEPS;
  return 255 * (light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055);
});

/** In place. Colours outside sRGB are clipped. */
export function convertToSrgb(pixels: Uint8Array, channels: number, primaries: number): void {
  const matrix = MATRIX_OF_PRIMARIES[primaries];
  if (!matrix) return;
  for (let at = 0; at < pixels.length; at += channels) {
    const red = LINEAR[pixels[at]];
    const green = LINEAR[pixels[at + 1]];
    const blue = LINEAR[pixels[at + 2]];
    for (let channel = 0; channel < 3; channel++) {
      const light =
        matrix[3 * channel] * red + matrix[3 * channel + 1] * green + matrix[3 * channel + 2] * blue;
      pixels[at + channel] = ENCODED[Math.round(Math.min(LINEAR_STEPS, Math.max(0, light)))];
    }
  }
}
