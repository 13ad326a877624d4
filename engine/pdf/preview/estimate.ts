import { Refusal, unlessRefused } from "../../outcomes";
import type { Step } from "../../profiles";
import { isImage, mayShrink } from "../images/image";
import { type Placement, Survey } from "../images/placement/survey";
import { recodeImage } from "../images/recode";
import type { PdfDocument } from "../read/document";
import { countPages, pageAt } from "../read/pages";
import { type StreamHook, writeCompressed } from "../write";

const MAX_PAGES_SAMPLED = 24;
const MAX_IMAGES_SAMPLED = 8;
/** Fewer images are sampled where they are large. */
const SAMPLE_BYTES = 3_000_000;
/** Past either of these, the rest of the file is guessed instead of written. */
const MAX_OBJECTS_WRITTEN = 4000;
const MAX_BYTES_WRITTEN = 8_000_000;
/** What rewriting usually leaves of text, fonts and structure. */
const USUAL_REST_SHARE = 0.85;

interface Parts {
  /** Of the images that may shrink, as they are now. */
  readonly imageBytes: number;
  /** Of all else, as it will be. */
  readonly restBytes: number;
}

/** Recodes a sample of the images for real, and takes the others to shrink as much. */
export async function estimateResult(doc: PdfDocument, step: Step): Promise<number> {
  const pageCount = await countPages(doc);
  const sampleCount = Math.min(pageCount, MAX_PAGES_SAMPLED);
  const survey = new Survey(doc);
  for (let sample = 0; sample < sampleCount; sample++) {
    const page = await pageAt(doc, Math.floor(((sample + 0.5) * pageCount) / sampleCount));
    await unlessRefused(survey.addPage(page.dict));
  }
  const images = [...survey.placements.values()];
  const guessedBytes = Math.min(doc.fileBytes, (totalBytes(images) * pageCount) / sampleCount);
  const { imageBytes, restBytes } = (await unlessRefused(measureParts(doc))) ?? {
    imageBytes: guessedBytes,
    restBytes: (doc.fileBytes - guessedBytes) * USUAL_REST_SHARE,
  };
  return restBytes + imageBytes * (await shareLeftOf(doc, images, step));
}

function totalBytes(images: readonly Placement[]): number {
  return images.reduce((sum, { stream }) => sum + stream.data.size, 0);
}

/** Writes the file without its images. */
async function measureParts(doc: PdfDocument): Promise<Parts> {
  let [imageBytes, otherBytes, objects] = [0, 0, 0];
  const giveUpIf = (isLong: boolean): void => {
    if (isLong) throw new Refusal("tooComplex", "too long to measure");
  };
  const hook: StreamHook = async (stream) => {
    if ((await isImage(doc, stream)) && (await mayShrink(doc, stream))) {
      imageBytes += stream.data.size;
      return "omit";
    }
    giveUpIf((otherBytes += stream.data.size) > MAX_BYTES_WRITTEN);
    return null;
  };
  const path = await writeCompressed(doc, hook, () => giveUpIf(++objects > MAX_OBJECTS_WRITTEN));
  const { size } = await doc.job.open(path);
  await doc.job.discard(path);
  return { imageBytes, restBytes: size };
}

/** The largest images stand for themselves. The others are sampled at even steps through their bytes. */
async function shareLeftOf(doc: PdfDocument, images: Placement[], step: Step): Promise<number> {
  const total = totalBytes(images);
  if (total === 0) return 1;
  images.sort((one, other) => other.stream.data.size - one.stream.data.size);
  let samplesLeft = Math.min(Math.ceil(SAMPLE_BYTES / images[0].stream.data.size), MAX_IMAGES_SAMPLED);
  let [unsampledBytes, passedBytes, estimate] = [total, 0, 0];
  for (const image of images) {
    const { size } = image.stream.data;
    const standsFor = Math.max(size, unsampledBytes / samplesLeft);
    passedBytes += size;
    if (samplesLeft === 0 || passedBytes < total - unsampledBytes + standsFor / 2) continue;
    const recoded = await recodeImage(doc, image, { step });
    if (recoded) await doc.job.discard(recoded.path);
    estimate += (standsFor * (recoded?.bytes ?? size)) / size;
    unsampledBytes -= standsFor;
    samplesLeft--;
  }
  return estimate / (total - unsampledBytes);
}
