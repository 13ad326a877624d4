/** These read and write the AC coefficients of a `Plane`. */

export function valueOf(coefficient: number): number {
  const bits = (coefficient >> 4) & 1023;
  const full = (1 << (coefficient & 15)) - 1;
  return bits > full >> 1 ? bits : bits - full;
}

/** `position` is the block's column times 64, plus the zigzag index. The value is not zero. */
export function packed(position: number, value: number): number {
  const amount = Math.min(1023, Math.abs(value));
  const size = 32 - Math.clz32(amount);
  return (position << 14) | ((value > 0 ? amount : (1 << size) - 1 - amount) << 4) | size;
}
