import { readUint, uintBytes } from "../bytes/fields";
import { concat } from "../bytes/sinks";
import type { Compressed } from "../format";
import type { Job } from "../job";
import { isSideways } from "../metadata/drawing";
import type { ProfileId, QualityProfile } from "../profiles";
import { type Bitmap, readBitmap } from "./bitmap";
import { type Chunk, dataOf, leadingChunk, type Png } from "./chunks";
import { checkIntact } from "./copy";
import { writeIndexed } from "./encode";
import { GREY, GREY_ALPHA } from "./header";
import { isAnimated, type Kept, keptChunks, orientationIn } from "./kept";
import { MAX_COLOURS, quantise } from "./quantise";
import { COLOUR_TYPES, type Decoded, readResized } from "./resize";
import type { NewChunk } from "./write";

/** A picture is not altered for a gain of a few percent. */
const LEAST_GAIN = 0.05;
const TOLERANCES: Record<ProfileId, number> = { high: 0.7, balanced: 1.4, small: 2.4 };
/** More than the greys that the tightest tolerance leaves. */
const EXACT_GREYS = 128;
/** Scaling turns black and white into greys, which cost more than it saves unless it drops most of the pixels. */
const LARGEST_BILEVEL_SCALE = 0.5;
/** PQ and HLG (ITU-T H.273), which need more than eight bits. */
const HDR_TRANSFERS = [16, 18];

export async function compress(png: Png, profile: QualityProfile, job: Job): Promise<Compressed> {
  const kept = await keptChunks(png, job);
  await checkIntact(png, kept, job);
  if (isAnimated(png)) return { path: null, notes: ["animationKept"] };
  if (await isHdr(png)) return { path: null, notes: ["coloursKept"] };

  const { width, height, depth } = png.header;
  const scale = profile.maxImageLongSide / Math.max(width, height);
  const isResized = scale < 1;
  if (isResized && depth === 1 && scale > LARGEST_BILEVEL_SCALE) return { path: null };

  const exif = leadingChunk(png, "eXIf");
  const orientation = await orientationIn(png, exif);
  const decoded = isResized
    ? await readResized(png, kept, orientation, profile.maxImageLongSide, job)
    : { png, kept, bitmap: await readBitmap(png, orientation, job) };
  const chunks = [
    ...(await colourChunks(decoded)),
    ...(await density(png, kept, orientation, decoded.bitmap)),
  ];
  // Only some viewers turn a picture by an eXIf that follows it, so that one stays as it is for each to decide.
  const lateChunks = exif
    ? []
    : await contentsOf(
        png,
        kept.filter(({ type }) => type === "eXIf"),
      );
  const { colourType } = decoded.png.header;
  const hasGreyProfile =
    (colourType === GREY || colourType === GREY_ALPHA) && chunks.some(({ type }) => type === "iCCP");

  // What fits a palette stays exact, so that a result is not worn down. Grey photos and scans always fit one.
  const exactColours = isResized || colourType === GREY ? EXACT_GREYS : MAX_COLOURS;
  const indexed = await quantise(decoded.bitmap, { exactColours, tolerance: TOLERANCES[profile.id] }, job);
  const maxBytes = png.file.size * (1 - LEAST_GAIN);
  return { path: await writeIndexed(indexed, { chunks, lateChunks, hasGreyProfile, maxBytes }, job) };
}

async function isHdr(png: Png): Promise<boolean> {
  const codePoints = leadingChunk(png, "cICP");
  return !!codePoints && HDR_TRANSFERS.includes((await dataOf(png, codePoints, 2))[1]);
}

async function contentsOf(png: Png, chunks: readonly Kept[]): Promise<NewChunk[]> {
  const contents: NewChunk[] = [];
  for (const chunk of chunks)
    contents.push({ type: chunk.type, data: chunk.newData ?? (await dataOf(png, chunk)) });
  return contents;
}

function colourChunks({ png, kept }: Decoded): Promise<NewChunk[]> {
  const isInForce = ({ type, start }: Chunk): boolean =>
    COLOUR_TYPES.includes(type) && leadingChunk(png, type)?.start === start;
  return contentsOf(png, kept.filter(isInForce));
}

/** Keeps the size in print, and the half size at which a Retina screenshot is shown. */
async function density(
  png: Png,
  kept: readonly Kept[],
  orientation: number,
  bitmap: Bitmap,
): Promise<NewChunk[]> {
  const chunk = kept.find(({ type }) => type === "pHYs");
  if (!chunk) return [];
  const data = await dataOf(png, chunk);
  const isPerMetre = data[8] === 1;
  const longSide = Math.max(png.header.width, png.header.height);
  const scale = isPerMetre ? Math.max(bitmap.width, bitmap.height) / longSide : 1;
  const offsets = isSideways(orientation) ? [4, 0] : [0, 4];
  const densities = offsets.map((at) => uintBytes(Math.round(readUint(data, at, 4) * scale), 4));
  return [{ type: "pHYs", data: concat([...densities, data.subarray(8)]) }];
}
