import {
  blocksIn,
  packedCoefficient,
  type Plane,
  valueOfCoefficient,
} from "../../../jpeg/coefficients/plane";

/** Print on a tint darkens a block by less than this. A darker block has the ink's own colour. */
const MAX_GAIN = 1.4;

/**
 * Sets one row of the paper's chroma from the plain JPEG's. Black print thins a tint as much as it darkens it, so each
 * block is deepened by as much as taking the print away has lightened it. Otherwise a highlighter would fade.
 */
export function tintRow(
  tint: Plane & { readonly rows: Int32Array[] },
  plain: Plane,
  paperLuma: Plane,
  plainLuma: Plane,
  row: number,
): void {
  const [across, down] = [plainLuma.across / plain.across, plainLuma.down / plain.down];
  const lightOf = ({ dc, dcStride, steps }: Plane, column: number): number => {
    let sum = 0;
    for (let y = row * down; y < (row + 1) * down; y++) {
      for (let x = column * across; x < (column + 1) * across; x++)
        sum += 1024 + dc[y * dcStride + x] * steps[0];
    }
    return sum;
  };
  const maxDc = Math.floor(1023 / plain.steps[0]);
  const gains = Array.from({ length: blocksIn(plain.width) }, (_, column) => {
    const gain = lightOf(paperLuma, column) / lightOf(plainLuma, column);
    return gain > 1 && gain <= MAX_GAIN ? gain : 1;
  });
  gains.forEach((gain, column) => {
    const at = row * plain.dcStride + column;
    tint.dc[at] =
      gain > 1 ? Math.max(-maxDc, Math.min(maxDc, Math.round(plain.dc[at] * gain))) : plain.dc[at];
  });
  tint.rows[row] = plain.rows[row].map((each) =>
    packedCoefficient(each >> 14, Math.round(valueOfCoefficient(each) * gains[each >> 20])),
  );
}
