import { hasText } from "../bytes/fields";
import { memorySource } from "../bytes/sources";
import { inflate } from "../bytes/zlib";
import type { Job } from "../job";
import { isSrgb } from "../metadata/icc";
import { blameOn, Refusal } from "../outcomes";
import { type Bitmap, readBitmap } from "./bitmap";
import { COLOUR_TYPES } from "./carried";
import { dataOf, leadingChunk, type Png, readPng } from "./chunks";
import { copyChunks } from "./copy";
import { type KeptChunk, keptChunks } from "./kept";
import { MAX_PROFILE_BYTES } from "./limits";

const PIXEL_TYPES = ["IHDR", "PLTE", "tRNS", "IDAT", "IEND"];
/** Primaries and transfer (ITU-T H.273). */
const SRGB_CODE_POINTS = "\x01\x0d";

/** Pixels, with the file and chunks that say what their numbers mean. */
interface Decoded {
  readonly bitmap: Bitmap;
  readonly png: Png;
  readonly kept: readonly KeptChunk[];
}

/**
 * Codecs differ on whether they honour a PNG's orientation, gamma and profile, so ours is shown none of them: it
 * scales plain numbers, and they keep their meaning. Only one that tags its result as other than sRGB has
 * converted them. That one manages colour, so it is given the colour chunks, and its tags are believed.
 */
export async function readResized(
  png: Png,
  kept: readonly KeptChunk[],
  orientation: number,
  longSide: number,
  job: Job,
): Promise<Decoded> {
  const resize = async (types: readonly string[]): Promise<Png> => {
    const shown = kept.filter(({ type }) => types.includes(type));
    const input = await copyChunks(png, shown, job);
    const output = await job.convert({
      input,
      format: "png",
      maxWidth: longSide,
      maxHeight: longSide,
      quality: 1,
    });
    await job.discard(input);
    return readPng(await job.open(output), job).catch(blameOn("codecFailed"));
  };
  let resized = await resize(PIXEL_TYPES);
  const managesColour = !(await isPlainSrgb(resized, job).catch(blameOn("codecFailed")));
  if (managesColour && kept.some(({ type }) => COLOUR_TYPES.includes(type))) {
    resized = await resize([...PIXEL_TYPES, ...COLOUR_TYPES]);
  }
  if (Math.max(resized.header.width, resized.header.height) > longSide) {
    throw new Refusal("codecFailed", "not resized");
  }
  const bitmap = await readBitmap(resized, orientation, job).catch(blameOn("codecFailed"));
  return managesColour
    ? { bitmap, png: resized, kept: await keptChunks(resized, job) }
    : { bitmap, png, kept };
}

export async function isPlainSrgb(png: Png, job: Job): Promise<boolean> {
  const codePoints = leadingChunk(png, "cICP");
  if (codePoints) return hasText(await dataOf(png, codePoints), SRGB_CODE_POINTS);
  const profile = leadingChunk(png, "iCCP");
  if (!profile) return true;
  const data = await dataOf(png, profile);
  return isSrgb(await inflate(memorySource(data.subarray(data.indexOf(0) + 2)), MAX_PROFILE_BYTES, job));
}
