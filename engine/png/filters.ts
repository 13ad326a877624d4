import { type RowListener, rowSink } from "../bytes/rows";
import type { Job } from "../job";
import { Refusal } from "../outcomes";
import type { Sink } from "../ports";
import { runEnd } from "./runs";

const NONE = 0;
const SUB = 1;
const UP = 2;
const AVERAGE = 3;
const PAETH = 4;

/** A prime, so that the samples fall on every channel in turn. */
const SAMPLE_STEP_BYTES = 13;
/** On Hermes, a view and a native copy cost as much as a loop over this many. */
const NATIVE_COPY_WORDS = 16;

export interface RowShape {
  /** Without the filter byte. */
  readonly rowBytes: number;
  /** At least 1, also where several pixels share a byte. */
  readonly pixelBytes: number;
}

/** A row after a margin of zeros, which stands for the pixel left of the first. */
interface Line {
  readonly bytes: Uint8Array;
  readonly words: Int32Array;
  readonly row: Uint8Array;
  readonly margin: number;
}

function newLine({ rowBytes, pixelBytes }: RowShape): Line {
  const margin = 4 * Math.ceil(pixelBytes / 4);
  const words = new Int32Array(Math.ceil((margin + rowBytes) / 4));
  const bytes = new Uint8Array(words.buffer);
  return { bytes, words, row: bytes.subarray(margin, margin + rowBytes), margin };
}

/** Turns filtered rows (PNG clause 9; PDF predictors 10 to 15) into plain ones. An unknown filter is "damaged". */
export function unfilteringSink(shape: RowShape, job: Job, onRow: RowListener): Sink {
  let line = newLine(shape);
  let spare = newLine(shape);
  return rowSink(shape.rowBytes + 1, job, (filtered) => {
    const filter = filtered[0];
    spare.row.set(filtered.subarray(1));
    if (filter === UP) {
      undoUp(line, spare);
      return onRow(line.row);
    }
    const above = line;
    line = spare;
    spare = above;
    if (filter === SUB) undoSub(line, shape.pixelBytes);
    else if (filter === AVERAGE) undoAverage(line, above, shape.pixelBytes);
    else if (filter === PAETH) undoPaeth(line, above, shape.pixelBytes);
    else if (filter !== NONE) throw new Refusal("damaged", "unknown row filter");
    return onRow(line.row);
  });
}

/** Turns plain rows into filtered ones, each with the filter that leaves it smallest. */
export function filteringSink(sink: Sink, shape: RowShape, job: Job): Sink {
  const filtered = new Uint8Array(shape.rowBytes + 1);
  let line = newLine(shape);
  let above = newLine(shape);
  return rowSink(shape.rowBytes, job, (row) => {
    [line, above] = [above, line];
    line.row.set(row);
    filtered[0] = chooseFilter(line, above, shape.pixelBytes);
    applyFilter(filtered, line, above, shape.pixelBytes);
    return sink.write(filtered);
  });
}

/** Adds four bytes at once, with no carry between them. */
function addBytes(first: number, second: number): number {
  return ((first & 0x7f7f7f7f) + (second & 0x7f7f7f7f)) ^ ((first ^ second) & ~0x7f7f7f7f);
}

function paeth(left: number, up: number, corner: number): number {
  const leftGap = up > corner ? up - corner : corner - up;
  const upGap = left > corner ? left - corner : corner - left;
  const sum = left + up - corner - corner;
  const cornerGap = sum < 0 ? -sum : sum;
  return leftGap <= upGap && leftGap <= cornerGap ? left : upGap <= cornerGap ? up : corner;
}

function undoSub({ bytes, words, margin }: Line, pixelBytes: number): void {
  if (pixelBytes === 4) {
    for (let i = 1, end = words.length, left = 0; i < end;) {
      const change = words[i];
      if (change !== 0) words[i++] = left = addBytes(left, change);
      else if (words[i + 1] !== 0 || words[i + 2] !== 0) words[i++] = left;
      else words.fill(left, i, (i = runEnd(words, i + 3, 0)));
    }
    return;
  }
  for (let first = margin, end = bytes.length; first < margin + pixelBytes; first++) {
    for (let i = first, left = 0; i < end; i += pixelBytes) bytes[i] = left += bytes[i];
  }
}

/** Turns the line above into this one. A write costs Hermes as much as three reads, and most changes are zero. */
function undoUp({ words }: Line, { words: changes }: Line): void {
  for (let i = 0, end = words.length; i < end; i++) {
    const change = changes[i];
    if (change !== 0) words[i] = addBytes(words[i], change);
    else if (changes[i + 1] === 0) i = runEnd(changes, i + 2, 0) - 1;
  }
}

function undoAverage({ bytes, margin }: Line, { bytes: above }: Line, pixelBytes: number): void {
  for (let first = margin, end = bytes.length; first < margin + pixelBytes; first++) {
    for (let i = first, left = 0; i < end; i += pixelBytes) {
      bytes[i] = left = (bytes[i] + ((left + above[i]) >> 1)) & 255;
    }
  }
}

function undoPaeth(line: Line, above: Line, pixelBytes: number): void {
  const { bytes, words, margin } = line;
  const { bytes: aboveBytes, words: aboveWords } = above;
  const fitsWord = pixelBytes <= 4;
  let leftRepeats = fitsWord;
  for (let word = margin / 4, end = words.length; word < end;) {
    const change = words[word];
    const upWord = aboveWords[word];
    // Where the left pixel equals the one over it, the predictor is the pixel above: most of a screenshot.
    if (leftRepeats && change === 0) {
      const runStart = word;
      word = words[word + 1] === 0 ? runEnd(words, word + 2, 0) : word + 1;
      if (word - runStart >= NATIVE_COPY_WORDS) words.set(aboveWords.subarray(runStart, word), runStart);
      else for (let i = runStart; i < word; i++) words[i] = aboveWords[i];
      continue;
    }
    if (pixelBytes === 4 && upWord === aboveWords[word - 1]) words[word] = addBytes(words[word - 1], change);
    else {
      for (let i = word * 4, wordEnd = i + 4; i < wordEnd; i++) {
        const left = bytes[i - pixelBytes];
        const up = aboveBytes[i];
        const corner = aboveBytes[i - pixelBytes];
        bytes[i] += up === corner ? left : left === corner ? up : paeth(left, up, corner);
      }
    }
    leftRepeats = fitsWord && words[word] === upWord;
    word++;
  }
}

/** The least sum of differences (PNG clause 12.8), from a sample of the row. */
function chooseFilter({ bytes, margin }: Line, { bytes: above }: Line, pixelBytes: number): number {
  let [subCost, upCost, paethCost] = [0, 0, 0];
  for (let i = margin, end = bytes.length; i < end; i += SAMPLE_STEP_BYTES) {
    const value = bytes[i];
    const left = bytes[i - pixelBytes];
    const up = above[i];
    if (value === left && value === up) continue;
    subCost += Math.abs(value - left);
    upCost += Math.abs(value - up);
    paethCost += Math.abs(value - paeth(left, up, above[i - pixelBytes]));
  }
  return upCost <= subCost && upCost <= paethCost ? UP : subCost <= paethCost ? SUB : PAETH;
}

function applyFilter(filtered: Uint8Array, line: Line, { bytes: above }: Line, pixelBytes: number): void {
  const { bytes, margin } = line;
  const filter = filtered[0];
  const end = filtered.length;
  if (filter === UP) {
    for (let out = 1, i = margin; out < end; out++, i++) filtered[out] = bytes[i] - above[i];
  } else if (filter === SUB) {
    for (let out = 1, i = margin; out < end; out++, i++) filtered[out] = bytes[i] - bytes[i - pixelBytes];
  } else {
    for (let out = 1, i = margin; out < end; out++, i++) {
      const left = bytes[i - pixelBytes];
      const up = above[i];
      const corner = above[i - pixelBytes];
      filtered[out] = bytes[i] - (up === corner ? left : left === corner ? up : paeth(left, up, corner));
    }
  }
}
