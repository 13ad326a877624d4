import type { Job } from "../../../job";

/** A picture cut into cells of 8 by 8 pixels. A map holds one byte for each, row by row. */
export interface Grid {
  readonly columns: number;
  readonly rows: number;
  readonly job: Job;
}

/** A prime, so that the samples follow no column. */
const MAX_SAMPLES = 2039;

export function newMap({ columns, rows }: Grid): Uint8Array {
  return new Uint8Array(columns * rows);
}

/** Calls `work` with the bounds of each row's cells, and pauses between rows. */
export async function forEachRow(
  { columns, rows, job }: Grid,
  work: (start: number, end: number, row: number) => void,
): Promise<void> {
  for (let row = 0; row < rows; row++) {
    work(row * columns, (row + 1) * columns, row);
    if (job.isDue()) await job.checkpoint();
  }
}

/** As `forEachRow`, with this share of the grid left out on each side. */
export function forEachInnerRow(
  grid: Grid,
  margin: number,
  work: (start: number, end: number, row: number) => void,
): Promise<void> {
  const [left, top] = [grid.columns, grid.rows].map((count) => Math.floor(count * margin));
  return forEachRow(grid, (start, end, row) => {
    if (row >= top && row < grid.rows - top) work(start + left, end - left, row);
  });
}

export async function forEachOf(
  cells: ArrayLike<number>,
  { job }: Grid,
  work: (cell: number) => void,
): Promise<void> {
  for (let at = 0, end = cells.length; at < end; at++) {
    work(cells[at]);
    if ((at & 255) === 255 && job.isDue()) await job.checkpoint();
  }
}

/** The cells that are not 0 in `map`. */
export async function cellsOf(grid: Grid, map: Uint8Array): Promise<number[]> {
  const cells: number[] = [];
  await forEachRow(grid, (start, end) => {
    for (let cell = start; cell < end; cell++) if (map[cell] !== 0) cells.push(cell);
  });
  return cells;
}

/** The value, from 0 to 255, that this share of `count` values does not exceed. A sample keeps it within one slice. */
export function sampledQuantile(count: number, share: number, valueAt: (index: number) => number): number {
  const length = Math.min(count, MAX_SAMPLES);
  const values = Uint8ClampedArray.from({ length }, (_, at) => valueAt(Math.floor((at * count) / length)));
  return values.sort()[Math.floor(share * (length - 1))];
}
