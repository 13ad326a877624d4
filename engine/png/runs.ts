/** Where the run of this word ends. Four at a time, since most of a screenshot is runs; past the row is undefined. */
export function runEnd(row: Int32Array, start: number, word: number): number {
  let x = start;
  while (row[x] === word && row[x + 1] === word && row[x + 2] === word && row[x + 3] === word) x += 4;
  while (row[x] === word) x++;
  return x;
}
