import { forEachRow, type Grid, newMap } from "./grid";

/** The highest value among each cell and the eight around it. */
export function dilate(grid: Grid, map: Uint8Array): Promise<Uint8Array> {
  return extremeAround(grid, map, 0);
}

/** The lowest value among each cell and the eight around it. */
export function erode(grid: Grid, map: Uint8Array): Promise<Uint8Array> {
  return extremeAround(grid, map, 255);
}

async function extremeAround(grid: Grid, map: Uint8Array, flip: number): Promise<Uint8Array> {
  const { columns } = grid;
  const result = newMap(grid);
  await forEachRow(grid, (start, end) => {
    const [values, extremes, mask] = [map, result, flip];
    const up = start > 0 ? -columns : 0;
    const down = end < values.length ? columns : 0;
    // The extremes of three columns of three slide along the row.
    for (let cell = start, left = 0, middle = 0; cell <= end; cell++) {
      let right = 0;
      if (cell < end) {
        right = values[cell] ^ mask;
        const above = values[cell + up] ^ mask;
        const below = values[cell + down] ^ mask;
        if (above > right) right = above;
        if (below > right) right = below;
      }
      const most = left > middle ? left : middle;
      if (cell > start) extremes[cell - 1] = (most > right ? most : right) ^ mask;
      left = middle;
      middle = right;
    }
  });
  return result;
}

/** Calls `work` with the cells of each connected area whose cells are 1 in `map`. The list is reused. */
export async function forEachArea(
  grid: Grid,
  map: Uint8Array,
  work: (cells: Int32Array) => Promise<void> | void,
): Promise<void> {
  const { columns, job } = grid;
  const waiting = map.slice();
  const cells = new Int32Array(map.length);
  for (let seed = waiting.indexOf(1); seed >= 0; seed = waiting.indexOf(1, seed)) {
    let count = 0;
    waiting[(cells[count++] = seed)] = 0;
    for (let next = 0; next < count; next++) {
      const cell = cells[next];
      if (waiting[cell - 1] === 1 && cell % columns > 0) waiting[(cells[count++] = cell - 1)] = 0;
      if (waiting[cell + 1] === 1 && (cell + 1) % columns > 0) waiting[(cells[count++] = cell + 1)] = 0;
      if (waiting[cell - columns] === 1) waiting[(cells[count++] = cell - columns)] = 0;
      if (waiting[cell + columns] === 1) waiting[(cells[count++] = cell + columns)] = 0;
      if ((next & 1023) === 0 && job.isDue()) await job.checkpoint();
    }
    await work(cells.subarray(0, count));
    if (job.isDue()) await job.checkpoint();
  }
}
