import type { RowListener } from "../../../bytes/rows";
import { MAX_CODEC_PIXELS } from "../../../codec/decoding";
import { type Stripped, writeStripped } from "../../../jpeg/clean";
import { stripEmbedded } from "../../../jpeg/embedded";
import { readWholePicture } from "../../../jpeg/header";
import { readPng } from "../../../png/chunks";
import { readPixelRows, readPlainRows } from "../../../png/decode";
import { isPlainSrgb } from "../../../png/resize";
import { doubt } from "../../doubt";
import type { ColourSpace } from "../colourSpace";
import type { PdfImage } from "../image";
import { readSampleRows, wordsOf } from "../samples";
import { pngFor } from "./codecInput";
import { using } from "./recoded";

/** Whether `readRows` may be tried. The codec gives no inks. */
export function hasReadableRows({ isJpeg, space, width, height }: PdfImage): boolean {
  return !isJpeg || (space?.channels !== 4 && width * height <= MAX_CODEC_PIXELS);
}

/** Gives each row as 8-bit samples, also a JPEG's: the codec makes a PNG of it, which is slow but can be read. */
export async function readRows(
  { image, jpeg }: { readonly image: PdfImage; readonly jpeg?: Stripped },
  space: ColourSpace,
  onRow: RowListener,
): Promise<void> {
  if (!image.isJpeg) return readSampleRows(image, space, onRow);
  const { width, height, stream } = image;
  const { job } = image.doc;
  const bare = jpeg ?? (await stripEmbedded(await readWholePicture(stream.data, job)));
  const decoded = await using(job, await job.write("jpg", (sink) => writeStripped(sink, bare)), (input) =>
    job.convert({ input, format: "png", maxWidth: width, maxHeight: height, quality: 1 }),
  );
  await using(job, decoded, async () => {
    const png = await readPng(await job.open(decoded), job);
    const { header } = png;
    if (header.width !== width || header.height !== height || header.isInterlaced)
      throw doubt("the codec gave another size");
    if (!(await isPlainSrgb(png, job))) throw doubt("the codec converted the colours");
    if (header.depth === 8 && header.colourType === pngFor(image, space.channels).header.colourType)
      return readPlainRows(png, job, () => onRow);
    const row = new Uint8Array(width * space.channels);
    const take = space.channels === 1 ? takeGreys : takeColours;
    await readPixelRows(png, job, (pixels) => onRow(take(pixels, row)));
  });
}

function takeGreys(pixels: Int32Array, row: Uint8Array): Uint8Array {
  row.set(pixels);
  return row;
}

/** Four pixels make three words. */
function takeColours(pixels: Int32Array, row: Uint8Array): Uint8Array {
  const words = wordsOf(row);
  let x = 0;
  for (let at = 0, end = pixels.length - 3; x < end; x += 4) {
    const second = pixels[x + 1];
    const third = pixels[x + 2];
    words[at++] = (pixels[x] & 0xffffff) | (second << 24);
    words[at++] = ((second >> 8) & 0xffff) | (third << 16);
    words[at++] = ((third >> 16) & 0xff) | (pixels[x + 3] << 8);
  }
  for (let at = 3 * x; x < pixels.length; x++) {
    const pixel = pixels[x];
    row[at++] = pixel;
    row[at++] = pixel >> 8;
    row[at++] = pixel >> 16;
  }
  return row;
}
