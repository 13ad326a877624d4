/**
 * An error is the plain difference of two premultiplied pixels, so one sum adds all four channels. Each is held between
 * -16 and 15 levels, which lets seven eighths of them add up within its byte.
 */
const MAX_ERROR = 15;

function clamp(value: number, least: number, most: number): number {
  return value < least ? least : value > most ? most : value;
}

/** The pixel plus an eighth of a sum of errors. It stays opaque or translucent, as it was. */
export function corrected(pixel: number, eighths: number): number {
  // Rounded, and raised by 16 so that no channel borrows from the next.
  const raised = ((eighths + 0x84848484) >> 3) & 0x1f1f1f1f;
  if (pixel >> 24 === -1) {
    const sum = (pixel + (raised & 0xffffff) - 0x101010) | 0;
    // A channel's top bit flips where it overflows, and otherwise only where the bit below it differed from it.
    if (((pixel ^ sum) & ~(pixel ^ (pixel << 1)) & 0x808080) === 0) return sum;
  }
  const red = clamp((pixel & 255) + (raised & 255) - 16, 0, 255);
  const green = clamp(((pixel >> 8) & 255) + ((raised >> 8) & 255) - 16, 0, 255);
  const blue = clamp(((pixel >> 16) & 255) + ((raised >> 16) & 255) - 16, 0, 255);
  const alpha = pixel >> 24 === -1 ? 255 : clamp((pixel >>> 24) + (raised >> 24) - 16, 1, 254);
  return red | (green << 8) | (blue << 16) | (alpha << 24);
}

/** `colour` is the nearest, so no channel is so far off that it could wrap round to look near. */
export function errorOf(wanted: number, colour: number): number {
  if (((wanted - colour + 0x10101010) & 0xe0e0e0e0) === 0) return wanted - colour;
  let error = 0;
  for (let shift = 0; shift < 32; shift += 8) {
    error += clamp(((wanted >> shift) & 255) - ((colour >> shift) & 255), -MAX_ERROR, MAX_ERROR) << shift;
  }
  return error;
}
