/** A transformation without its translation, which has no bearing on size. */
export type Matrix = readonly [number, number, number, number];

export const IDENTITY: Matrix = [1, 0, 0, 1];
/** Spreads through every product, and reads as a size that nothing may be shrunk for. */
export const UNKNOWN: Matrix = [NaN, NaN, NaN, NaN];

/** `inner` first, then `outer`. */
export function multiply(inner: Matrix, outer: Matrix): Matrix {
  const { 0: a, 1: b, 2: c, 3: d } = inner;
  const { 0: e, 1: f, 2: g, 3: h } = outer;
  return [a * e + b * g, a * f + b * h, c * e + d * g, c * f + d * h];
}

export function matrixOf(numbers: readonly number[] = IDENTITY): Matrix {
  return [numbers[0], numbers[1], numbers[2], numbers[3]];
}

/** Of a rectangle. */
export function sidesOf([left, bottom, right, top]: readonly number[] = []): [number, number] {
  return [Math.abs(right - left), Math.abs(top - bottom)];
}
