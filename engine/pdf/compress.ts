import type { Compressed, CompressSettings } from "../format";
import type { Job, OpenFile } from "../job";
import type { CompressNote } from "../outcomes";
import { finerPicturesOf, Tally } from "./bulk";
import { cleaningOutcomeOf } from "./clean/forCompress";
import { hasInlineImage } from "./content/inlineImages";
import { isImage, whyUnshrinkable } from "./images/image";
import { findPlacements, Recoder } from "./images/recoder";
import { stepUsedBy } from "./images/stepUsed";
import { PdfDocument } from "./read/document";
import { stageOf } from "./stages";
import { writeToFit } from "./target";
import { writeCompressed } from "./writeCompressed";

interface Written {
  readonly path: string;
  readonly bytes: number;
  readonly recoder: Recoder | undefined;
  readonly imageCount: number;
  /** Why each image that stays does so, and its bytes. */
  readonly kept: readonly [string, number][];
  readonly tally: Tally;
}

/** A result that keeps more of the original's size than this says why. */
const MAX_UNEXPLAINED_SHARE = 0.8;

/** Recodes the images at the profile, or at a lower step where a target needs one, and writes the file anew. */
export async function compress(file: OpenFile, settings: CompressSettings, job: Job): Promise<Compressed> {
  const { profile, targetBytes } = settings;
  const doc = await PdfDocument.open(file, job);
  const { path, bytes, recoder, imageCount, kept, tally } = await (targetBytes === null ||
  file.size <= targetBytes
    ? write(doc, async () => {
        const atProfile = new Recoder(doc, await findPlacements(doc), profile);
        await atProfile.run({ onProgress: stageOf(job, 0.9) });
        return atProfile;
      })
    : writeToFit(doc, profile, targetBytes, (chosen) => write(doc, async () => chosen)));
  await job.checkpoint();
  for (const [reason, keptBytes] of kept) job.onImageKept?.(reason, keptBytes);

  const step = await stepUsedBy(doc, recoder, profile, imageCount);
  const isMissed = Math.min(bytes, file.size) > (targetBytes ?? Infinity);
  const staysLarge = isMissed || bytes > file.size * MAX_UNEXPLAINED_SHARE;
  const isUnchanged = !recoder?.recoded.some(({ dpi }) => dpi !== null);
  // After a miss, no lower step is left to advise.
  const finer =
    recoder && !isMissed && (staysLarge || isUnchanged) ? await finerPicturesOf(doc, recoder) : null;
  const notes: CompressNote[] =
    isUnchanged && !finer
      ? [imageCount > 0 || (await hasInlineImage(doc)) ? "pdfImagesSmall" : "pdfNoImages"]
      : [];
  const bulk = staysLarge
    ? tally.bulkOf(Math.min(bytes, file.size), finer)
    : finer && finer.bytes > bytes / 2
      ? finer
      : null;
  return { path, step, notes, bulk, ...(await cleaningOutcomeOf(doc)) };
}

/** `recodeAll` is called only once the writer meets an image that may shrink, so text alone costs no survey. */
async function write(doc: PdfDocument, recodeAll: () => Promise<Recoder>): Promise<Written> {
  const { job } = doc;
  let imageCount = 0;
  let recoder: Recoder | undefined;
  let replacementOf: Awaited<ReturnType<Recoder["handOver"]>> | undefined;
  let report = stageOf(job, 0.5);
  const kept: [string, number][] = [];
  const tally = new Tally(doc);
  const path = await writeCompressed(
    doc,
    async (stream) => {
      if (doc.isAdded(stream.ref.objectNumber) || !(await isImage(doc, stream))) return null;
      imageCount++;
      const reason = await whyUnshrinkable(doc, stream);
      if (!recoder && reason === null) {
        recoder = await recodeAll();
        replacementOf = await recoder.handOver();
        report = stageOf(job, 1);
      }
      const outcome =
        reason ?? recoder?.outcomes.get(stream.ref) ?? "not seen on any page that could be read";
      if (typeof outcome === "string") kept.push([outcome, stream.data.size]);
      return (await replacementOf?.(stream.ref)) ?? null;
    },
    { onProgress: (fraction) => report(fraction), onStream: (...written) => tally.add(...written) },
  );
  return { path, bytes: (await job.open(path)).size, recoder, imageCount, kept, tally };
}
