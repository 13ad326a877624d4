import type { Job } from "../../../job";
import { blocksIn, type Plane } from "../../../jpeg/coefficients/plane";
import { packed, valueOf } from "./coefficient";
import { forEachRow } from "./grid";

/** Print darkens a block by less. Beyond this it is a band, whose colour is the ink's. */
const MAX_GAIN = 1.4;

/**
 * A colour channel of the plain JPEG, for the paper. Black print thins a tint as much as it darkens it, so each block
 * is deepened by as much as taking the print away has lightened it. Otherwise a highlighter would fade.
 */
export async function tintOf(chroma: Plane, plain: Plane, paper: Plane, job: Job): Promise<Plane> {
  const [across, down] = [plain.across / chroma.across, plain.down / chroma.down];
  const grid = { columns: blocksIn(chroma.width), rows: chroma.rows.length, job };
  const lightOf = ({ dc, dcStride, steps }: Plane, row: number, column: number): number => {
    let sum = 0;
    for (let y = row * down; y < (row + 1) * down; y++) {
      for (let x = column * across; x < (column + 1) * across; x++)
        sum += 1024 + dc[y * dcStride + x] * steps[0];
    }
    return sum;
  };
  const tint = { ...chroma, dc: chroma.dc.slice(), rows: [] as Int32Array[] };
  const maxDc = Math.floor(1023 / chroma.steps[0]);
  await forEachRow(grid, (_start, _end, row) => {
    const gains = Array.from({ length: grid.columns }, (_, column) => {
      const gain = lightOf(paper, row, column) / lightOf(plain, row, column);
      return gain > 1 && gain <= MAX_GAIN ? gain : 1;
    });
    gains.forEach((gain, column) => {
      const at = row * chroma.dcStride + column;
      if (gain > 1) tint.dc[at] = Math.max(-maxDc, Math.min(maxDc, Math.round(tint.dc[at] * gain)));
    });
    tint.rows.push(
      chroma.rows[row].map((each) => packed(each >> 14, Math.round(valueOf(each) * gains[each >> 20]))),
    );
  });
  return tint;
}
