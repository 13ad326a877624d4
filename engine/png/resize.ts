import type { Job } from "../job";
import { endsFile, Refusal } from "../outcomes";
import { type Bitmap, readBitmap } from "./bitmap";
import { leadingChunk, type Png, readPng } from "./chunks";
import { copyChunks } from "./copy";
import { type Kept, keptChunks } from "./kept";

const PIXEL_TYPES = ["IHDR", "PLTE", "tRNS", "IDAT", "IEND"];
export const COLOUR_TYPES = ["iCCP", "sRGB", "gAMA", "cHRM", "cICP"];

/** Pixels, with the file and chunks that say what their numbers mean. */
export interface Decoded {
  readonly bitmap: Bitmap;
  readonly png: Png;
  readonly kept: readonly Kept[];
}

/**
 * Codecs differ on whether they honour a PNG's orientation, gamma and profile, so ours is shown none of them: it
 * scales plain numbers, and they keep their meaning. Only one that tags its result with a profile of its own has
 * converted them. That one manages colour, so it is given the colour chunks, and its tags are believed.
 */
export async function readResized(
  png: Png,
  kept: readonly Kept[],
  orientation: number,
  longSide: number,
  job: Job,
): Promise<Decoded> {
  const resize = async (types: readonly string[]): Promise<Png> => {
    const input = await copyChunks(
      png,
      kept.filter(({ type }) => types.includes(type)),
      job,
    );
    const output = await job.convert({
      input,
      format: "png",
      maxWidth: longSide,
      maxHeight: longSide,
      quality: 1,
    });
    await job.discard(input);
    return readPng(await job.open(output), job).catch(blameCodec);
  };
  let resized = await resize(PIXEL_TYPES);
  const managesColour = !!(leadingChunk(resized, "iCCP") ?? leadingChunk(resized, "cICP"));
  if (managesColour && kept.some(({ type }) => COLOUR_TYPES.includes(type))) {
    resized = await resize([...PIXEL_TYPES, ...COLOUR_TYPES]);
  }
  if (Math.max(resized.header.width, resized.header.height) > longSide) {
    throw new Refusal("codecFailed", "not resized");
  }
  const bitmap = await readBitmap(resized, orientation, job).catch(blameCodec);
  return managesColour
    ? { bitmap, png: resized, kept: await keptChunks(resized, job) }
    : { bitmap, png, kept };
}

function blameCodec(error: unknown): never {
  throw error instanceof Refusal && !endsFile(error) ? new Refusal("codecFailed", error.message) : error;
}
