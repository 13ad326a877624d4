import type { RowListener } from "../bytes/rows";
import { inflateInto } from "../bytes/zlib";
import type { Job } from "../job";
import { Refusal } from "../outcomes";
import type { Sink } from "../ports";
import { codedPicture, type Png } from "./chunks";
import { unfilteringSink } from "./filters";
import { type Header, rowShapeOf } from "./header";
import { rowConverterOf } from "./rgba";

/** Where one pass's pixels lie. A picture that is not interlaced has one pass, of every pixel. */
export interface Pass {
  readonly left: number;
  readonly top: number;
  readonly stepX: number;
  readonly stepY: number;
  readonly width: number;
  readonly height: number;
}

/** The pixels are reused. Their bytes read R, G, B, A, with 8 bits each and no premultiplying. */
export type PixelListener = (pixels: Int32Array, y: number, pass: Pass) => Promise<void> | void;

/** Left, top and the two steps (PNG clause 8.1). */
const ADAM7 = [
  [0, 0, 8, 8],
  [4, 0, 8, 8],
  [0, 4, 4, 8],
  [2, 0, 4, 4],
  [0, 2, 2, 4],
  [1, 0, 2, 2],
  [0, 1, 1, 2],
];

class PictureComplete extends Error {}

function passesOf(header: Header): Pass[] {
  return (header.isInterlaced ? ADAM7 : [[0, 0, 1, 1]])
    .map(([left, top, stepX, stepY]) => {
      const width = Math.ceil((header.width - left) / stepX);
      return { left, top, stepX, stepY, width, height: Math.ceil((header.height - top) / stepY) };
    })
    .filter(({ width, height }) => width > 0 && height > 0);
}

/** Streams a picture of any colour type and depth as RGBA rows. */
export async function readPixelRows(png: Png, job: Job, onRow: PixelListener): Promise<void> {
  const convert = await rowConverterOf(png);
  return readPlainRows(png, job, (pass) => {
    const pixels = new Int32Array(pass.width);
    let rowCount = 0;
    return (row) => {
      convert(row, pixels);
      return onRow(pixels, pass.top + pass.stepY * rowCount++, pass);
    };
  });
}

/** Streams each pass's rows in the picture's own colour type and depth. Too few rows is "cutOff". */
export async function readPlainRows(
  png: Png,
  job: Job,
  listenerOf: (pass: Pass) => RowListener,
): Promise<void> {
  const pending = passesOf(png.header).map((pass) => {
    const shape = rowShapeOf(png.header, pass.width);
    const sink = unfilteringSink(shape, job, listenerOf(pass));
    return { sink, bytesLeft: (shape.rowBytes + 1) * pass.height };
  });
  const passes: Sink = {
    async write(bytes) {
      for (let at = 0; at < bytes.length;) {
        const [pass] = pending;
        const part = bytes.subarray(at, at + pass.bytesLeft);
        await pass.sink.write(part);
        at += part.length;
        pass.bytesLeft -= part.length;
        if (pass.bytesLeft === 0) pending.shift();
        // Viewers ignore whatever follows the last row, and it may be a bomb.
        if (pending.length === 0) throw new PictureComplete();
      }
    },
  };
  try {
    await inflateInto(passes, codedPicture(png), Infinity, job);
  } catch (error) {
    if (error instanceof PictureComplete) return;
    throw error;
  }
  throw new Refusal("cutOff", "rows are missing");
}
