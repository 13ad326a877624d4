import { BLOCK_SIZE } from "../quantisation";

/** Where each zigzag index lies in a block, row by row (T.81, figure A.6). */
export const NATURAL_ORDER = Uint8Array.from({ length: BLOCK_SIZE }, (_, at) => at).sort((one, other) => {
  const [diagonal, otherDiagonal] = [one, other].map((at) => (at >> 3) + (at & 7));
  return diagonal - otherDiagonal || (diagonal % 2 ? one - other : other - one);
});

const cosine = (sixteenths: number): number => Math.cos((sixteenths * Math.PI) / 16);
/** What the factorisation of Arai, Agui and Nakajima leaves to be multiplied into each frequency. */
const scaleOf = (frequency: number): number => (frequency === 0 ? 1 : Math.SQRT2 * cosine(frequency));
/** A frequency's weight at each of eight places. */
const BASIS = Float64Array.from({ length: BLOCK_SIZE }, (_, at) =>
  at < 8 ? Math.SQRT1_2 / 2 : cosine((at >> 3) * (2 * (at & 7) + 1)) / 2,
);
const halfDone = new Float64Array(BLOCK_SIZE);

/** What to multiply each quantised coefficient by, in zigzag order, to give the input of `inverseDct`. */
export function inverseFactors(steps: Uint16Array): Int32Array {
  return Int32Array.from(NATURAL_ORDER, (at, index) =>
    Math.round(steps[index] * scaleOf(at >> 3) * scaleOf(at & 7) * 16),
  );
}

/** Writes a block's 64 samples, and leaves `block` spoilt. `usedColumns` has a bit for each that is not all zero. */
export function inverseDct(
  block: Int32Array,
  usedColumns: number,
  samples: Uint8ClampedArray,
  start: number,
  stride: number,
): void {
  // The level shift and the rounding ride on the DC term.
  block[0] += (128 << 7) + 64;
  for (let x = 0; x < 8; x++) if (((usedColumns | 1) >> x) & 1) transform(block, x, 8, block, x, 8, 0);
  for (let y = 0; y < 8; y++) transform(block, 8 * y, 1, samples, start + y * stride, 1, 7);
}

/** In integers, since an interpreter allocates every fraction. The constants are in 256ths. */
function transform(
  input: Int32Array,
  at: number,
  step: number,
  output: Int32Array | Uint8ClampedArray,
  to: number,
  outStep: number,
  shift: number,
): void {
  const f0 = input[at];
  const f1 = input[(at += step)];
  const f2 = input[(at += step)];
  const f3 = input[(at += step)];
  const f4 = input[(at += step)];
  const f5 = input[(at += step)];
  const f6 = input[(at += step)];
  const f7 = input[at + step];
  const sum26 = f2 + f6;
  const turned26 = (((f2 - f6) * 362) >> 8) - sum26;
  const even0 = f0 + f4 + sum26;
  const even1 = f0 - f4 + turned26;
  const even2 = f0 - f4 - turned26;
  const even3 = f0 + f4 - sum26;
  const shared = ((f5 - f3 + f1 - f7) * 473) >> 8;
  const odd0 = f1 + f7 + f5 + f3;
  const odd1 = shared - (((f5 - f3) * 669) >> 8) - odd0;
  const odd2 = (((f1 + f7 - f5 - f3) * 362) >> 8) - odd1;
  const odd3 = shared - (((f1 - f7) * 277) >> 8) - odd2;
  output[to] = (even0 + odd0) >> shift;
  output[(to += outStep)] = (even1 + odd1) >> shift;
  output[(to += outStep)] = (even2 + odd2) >> shift;
  output[(to += outStep)] = (even3 + odd3) >> shift;
  output[(to += outStep)] = (even3 - odd3) >> shift;
  output[(to += outStep)] = (even2 - odd2) >> shift;
  output[(to += outStep)] = (even1 - odd1) >> shift;
  output[to + outStep] = (even0 - odd0) >> shift;
}

/** Gives 64 samples' coefficients, row by row and before the level shift (T.81, A.3.3). */
export function forwardDct(samples: Int16Array, coefficients: Float64Array): void {
  transposedPass(samples, halfDone);
  transposedPass(halfDone, coefficients);
}

function transposedPass(input: Int16Array | Float64Array, output: Float64Array): void {
  const basis = BASIS;
  for (let row = 0, at = 0; row < 8; row++, at += 8) {
    // Even frequencies are symmetric about the middle, and odd ones the opposite.
    for (let sign = 1; sign >= -1; sign -= 2) {
      const a = input[at] + sign * input[at + 7];
      const b = input[at + 1] + sign * input[at + 6];
      const c = input[at + 2] + sign * input[at + 5];
      const d = input[at + 3] + sign * input[at + 4];
      for (let to = sign > 0 ? 0 : 8; to < 64; to += 16) {
        output[to + row] = a * basis[to] + b * basis[to + 1] + c * basis[to + 2] + d * basis[to + 3];
      }
    }
  }
}
