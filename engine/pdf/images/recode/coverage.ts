import type { RowListener } from "../../../bytes/rows";
import type { PixelSize } from "../../../codec/size";
import type { PdfImage } from "../image";
import { readStoredRows, wordsOf } from "../samples";

/**
 * Shrinks a one-bit image to rows of 8-bit samples, each the exact share of its area that is set. Work follows the
 * edges and not the pixels, of which Office's lettering has half a billion.
 */
export function readCoverageRows(image: PdfImage, to: PixelSize, onRow: RowListener): Promise<void> {
  const [scaleX, scaleY] = [to.width / image.width, to.height / image.height];
  // How much each pixel's coverage exceeds its left neighbour's, in this output row and in the next.
  let [steps, nextSteps] = [new Float64Array(to.width + 2), new Float64Array(to.width + 2)];
  const output = new Uint8Array(to.width);
  let [rowsIn, rowsOut] = [0, 0];
  return readStoredRows(image, (row) => {
    const isLast = ++rowsIn * to.height >= (rowsOut + 1) * image.height;
    const overhang = isLast ? rowsIn * scaleY - (rowsOut + 1) : 0;
    addEdges(row, image.width, scaleX, scaleY - overhang, steps);
    if (!isLast) return;
    addEdges(row, image.width, scaleX, overhang, nextSteps);
    for (let x = 0, coverage = 0; x < to.width; x++) output[x] = 255 * (coverage += steps[x]) + 0.5;
    [steps, nextSteps] = [nextSteps, steps.fill(0)];
    rowsOut++;
    return onRow(output);
  });
}

function addEdges(row: Uint8Array, width: number, scale: number, weight: number, steps: Float64Array): void {
  const words = wordsOf(row);
  // `run` is 0 in a clear run, and -1 in a set one.
  for (let word = 0, run = 0, end = row.length; 4 * word < end; word++) {
    while (words[word] === run) word++;
    for (let at = 4 * word; at < end && at < 4 * word + 4; at++) {
      for (let differing = (row[at] ^ run) & 255; differing !== 0; run = ~run) {
        const bit = Math.clz32(differing) - 24;
        differing ^= 0xff >> bit;
        const place = Math.min(8 * at + bit, width) * scale;
        const x = Math.floor(place);
        const change = run === 0 ? weight : -weight;
        steps[x] += change * (x + 1 - place);
        steps[x + 1] += change * (place - x);
      }
    }
  }
}
