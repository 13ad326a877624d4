import type { Compressed, CompressSettings } from "../format";
import type { Job, OpenFile } from "../job";
import { boxOf, convertToJpeg } from "../jpeg/convert";
import type { Density } from "../metadata/density";
import { blameOn, type CompressNote, Refusal } from "../outcomes";
import type { QualityProfile } from "../profiles";
import { clean } from "./clean";
import { colourOf } from "./colour";
import { densityAt } from "./density";
import { codedSize, shownSize, type Size } from "./geometry";
import { checkLimit } from "./limits";
import { type Heif, isSequence, propertyOf } from "./model";
import { parseHeif } from "./parse";
import { findPictures, type Pictures } from "./pictures";
import { verifyPictures } from "./verify";

/** Coding a result again saves a few percent each time, and would wear it down for that. */
const LARGEST_WORTHWHILE_SHARE = 0.9;
/** Encoders round each side to an even length. */
const SIZE_TOLERANCE_PX = 2;

export async function compress(file: OpenFile, { profile }: CompressSettings, job: Job): Promise<Compressed> {
  const heif = await parseHeif(file, job);
  const pictures = await findPictures(heif, job);
  await verifyPictures(file, pictures.drawn, job);
  const keptNote = whatWouldBeLost(heif, pictures, job.writesHeic);
  if (keptNote) return { path: null, notes: [keptNote] };
  for (const item of pictures.drawn) {
    if (job.isDue()) await job.checkpoint();
    if (!propertyOf(item, "ispe")) continue;
    const { widthPx, heightPx } = codedSize(item);
    checkLimit("decodedPixels", widthPx * heightPx);
  }

  const size = shownSize(heif.primary);
  const scale = Math.min(1, profile.maxImageLongSide / Math.max(size.widthPx, size.heightPx));
  const density = await densityAt(scale, file, heif);
  const path = await (job.writesHeic ? convertToHeic : convertToJpeg)(file.path, profile, density, job);
  const result = await job.open(path);
  if (result.size > file.size * LARGEST_WORTHWHILE_SHARE) return { path: null };
  if (!job.writesHeic) return { path, notes: ["heicToJpeg"] };

  const written = await parseHeif(result, job);
  checkShape(size, shownSize(written.primary), scale);
  const lostAlpha = pictures.hasAlpha && !(await findPictures(written, job)).hasAlpha;
  return lostAlpha ? { path: null, notes: ["transparencyKept"] } : { path };
}

/** The codec gives one still picture of 8 bits a channel. */
function whatWouldBeLost(heif: Heif, pictures: Pictures, writesHeic: boolean): CompressNote | null {
  if (isSequence(heif)) return "animationKept";
  if (pictures.hasSeveral) return "severalPicturesKept";
  if (pictures.hasAlpha && !writesHeic) return "transparencyKept";
  return colourOf(heif).isHdr ? "coloursKept" : null;
}

/** Cleaning the codec's file also proves that it is whole. */
async function convertToHeic(
  input: string,
  profile: QualityProfile,
  density: Density | null,
  job: Job,
): Promise<string> {
  const coded = await job.convert({ input, format: "heic", ...boxOf(profile) });
  return clean(await job.open(coded), job, density).catch(blameOn("codecFailed"));
}

function checkShape(original: Size, result: Size, scale: number): void {
  const isOff = (side: keyof Size): boolean =>
    Math.abs(result[side] - original[side] * scale) > SIZE_TOLERANCE_PX;
  if (isOff("widthPx") || isOff("heightPx"))
    throw new Refusal("codecFailed", "the picture changed its shape");
}
