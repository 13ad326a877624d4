/** Where the run of this pixel ends. Four at a time, since most of a screenshot is runs; past the row is undefined. */
export function runEnd(row: Int32Array, start: number, pixel: number): number {
  let x = start;
  while (row[x] === pixel && row[x + 1] === pixel && row[x + 2] === pixel && row[x + 3] === pixel) x += 4;
  while (row[x] === pixel) x++;
  return x;
}
