import type { Compressed, CompressSettings } from "../format";
import type { Job, OpenFile } from "../job";
import type { CompressNote } from "../outcomes";
import { FLOOR, type Step } from "../profiles";
import { hasInlineImage } from "./content/inlineImages";
import { isUndrawnPicture } from "./content/undrawn";
import { isImage, whyUnshrinkable } from "./images/image";
import { findPlacements, Recoder, stepUsedBy } from "./images/recoder";
import { PdfDocument } from "./read/document";
import { fitBelow, stagesOf } from "./target";
import { Sizes } from "./target/sizes";
import { writeCompressed } from "./writeCompressed";

interface Written {
  readonly path: string;
  readonly bytes: number;
  readonly recoder: Recoder | undefined;
  readonly hasImages: boolean;
  /** Why each image that stays does so, and its bytes. */
  readonly kept: readonly [string, number][];
}

/** Recodes the images at the profile, or at a lower step where a target needs one, and writes the file anew. */
export async function compress(file: OpenFile, settings: CompressSettings, job: Job): Promise<Compressed> {
  const { profile, targetBytes } = settings;
  const doc = await PdfDocument.open(file, job);
  const { path, recoder, hasImages, kept } = await (targetBytes === null || file.size <= targetBytes
    ? writeAtProfile(doc, profile)
    : writeToFit(doc, profile, targetBytes));
  await job.checkpoint();
  for (const [reason, bytes] of kept) job.onImageKept?.(reason, bytes);

  const lostDetail = recoder?.recoded.some(({ dpi }) => dpi !== null);
  const notes: CompressNote[] = lostDetail
    ? []
    : [hasImages || (await hasInlineImage(doc)) ? "pdfImagesSmall" : "pdfNoImages"];
  return { path, step: stepUsedBy(recoder, profile), notes };
}

/** The pages are surveyed only once the writer meets an image that may shrink, so text alone costs nothing extra. */
function writeAtProfile(doc: PdfDocument, profile: Step): Promise<Written> {
  const stage = stagesOf(doc.job);
  return write(doc, async () => {
    const recoder = new Recoder(doc, await findPlacements(doc), profile);
    await recoder.run({ onProgress: stage(0.9) });
    return recoder;
  });
}

async function writeToFit(doc: PdfDocument, profile: Step, targetBytes: number): Promise<Written> {
  const { job } = doc;
  const stage = stagesOf(job);
  const sizes = new Sizes(doc, await findPlacements(doc));
  const writeAt = (dpi: number): Promise<Written> => write(doc, async () => sizes.at(dpi));

  const atProfile = sizes.at(profile.pdfImageDpi);
  await atProfile.run({ maxBytes: targetBytes, onProgress: stage(0.25) });
  if (atProfile.isComplete && atProfile.bytes <= targetBytes) {
    const written = await writeAt(profile.pdfImageDpi);
    if (written.bytes <= targetBytes || !sizes.hasImages) return written;
    await job.discard(written.path);
  }
  await atProfile.discard();

  const dpi = await fitBelow(sizes, profile, targetBytes, stage);
  const written = await writeAt(dpi);
  if (written.bytes <= targetBytes || dpi === FLOOR.pdfImageDpi) return written;
  // The sum of the parts fell short of the whole.
  await job.discard(written.path);
  await sizes.measure(FLOOR.pdfImageDpi, Infinity, stage(0.8));
  return writeAt(FLOOR.pdfImageDpi);
}

async function write(doc: PdfDocument, recodeAll: () => Promise<Recoder>): Promise<Written> {
  const { job } = doc;
  let hasImages = false;
  let recoder: Recoder | undefined;
  let replacementOf: Awaited<ReturnType<Recoder["handOver"]>> | undefined;
  let report = stagesOf(job)(0.5);
  const kept: [string, number][] = [];
  const path = await writeCompressed(
    doc,
    async (stream) => {
      if (doc.isAdded(stream.ref.objectNumber) || !(await isImage(doc, stream))) return null;
      if (await isUndrawnPicture(doc, stream)) return "omit";
      hasImages = true;
      const reason = await whyUnshrinkable(doc, stream);
      if (!recoder && reason === null) {
        recoder = await recodeAll();
        replacementOf = await recoder.handOver();
        report = stagesOf(job)(1);
      }
      const outcome =
        reason ?? recoder?.outcomes.get(stream.ref) ?? "not seen on any page that could be read";
      if (typeof outcome === "string") kept.push([outcome, stream.data.size]);
      return (await replacementOf?.(stream.ref)) ?? null;
    },
    { onProgress: (fraction) => report(fraction) },
  );
  return { path, bytes: (await job.open(path)).size, recoder, hasImages, kept };
}
