import type { Compressed } from "../format";
import type { Job } from "../job";
import type { ProfileId, QualityProfile } from "../profiles";
import { readBitmap } from "./bitmap";
import { colourChunks, density, lateOrientation } from "./carried";
import { dataOf, leadingChunk, type Png } from "./chunks";
import { checkIntact } from "./copy";
import { writeIndexed } from "./encode";
import { GREY, GREY_ALPHA } from "./header";
import { isAnimated, keptChunks, orientationIn } from "./kept";
import { PROGRESS } from "./progress";
import { MAX_COLOURS, quantise } from "./quantise";
import { readResized } from "./resize";

/** A picture is not altered for a gain of a few percent. */
const MIN_GAIN = 0.05;
const TOLERANCES: Record<ProfileId, number> = { high: 1, balanced: 1.9, small: 3 };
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

  const orientation = await orientationIn(png, leadingChunk(png, "eXIf"));
  const decoded = isResized
    ? await readResized(png, kept, orientation, profile.maxImageLongSide, job)
    : { png, kept, bitmap: await readBitmap(png, orientation, job) };
  const chunks = [
    ...(await colourChunks(decoded.png, decoded.kept)),
    ...(await density(png, kept, orientation, Math.min(1, scale))),
  ];
  const lateChunks = await lateOrientation(png, kept);
  const { colourType } = decoded.png.header;
  const hasGreyProfile =
    (colourType === GREY || colourType === GREY_ALPHA) && chunks.some(({ type }) => type === "iCCP");

  const showCounting = (fraction: number): void => {
    job.progress = PROGRESS.decoded + (PROGRESS.counted - PROGRESS.decoded) * fraction;
  };
  // What fits a palette stays exact, so that a result is not worn down. Grey photos and scans always fit one.
  const exactColours = isResized || colourType === GREY ? EXACT_GREYS : MAX_COLOURS;
  const indexed = await quantise(
    decoded.bitmap,
    { exactColours, tolerance: TOLERANCES[profile.id] },
    job,
    showCounting,
  );
  const maxBytes = png.file.size * (1 - MIN_GAIN);
  return { path: await writeIndexed(indexed, { chunks, lateChunks, hasGreyProfile, maxBytes }, job) };
}

async function isHdr(png: Png): Promise<boolean> {
  const codePoints = leadingChunk(png, "cICP");
  return !!codePoints && HDR_TRANSFERS.includes((await dataOf(png, codePoints, 2))[1]);
}
