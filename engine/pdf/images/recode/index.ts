import type { Job } from "../../../job";
import { endsFile, Refusal, unlessRefused } from "../../../outcomes";
import { PROFILES } from "../../../profiles";
import { withOwnMask } from "../cutOut/ownMask";
import { admit, type Lossy, type Permit } from "../gate";
import { bytesOfMask, type PairedMask } from "../image";
import { layerPage } from "../layers";
import { isSheet } from "../sizing";
import { recodeBilevel } from "./bilevel";
import { rewriteJpeg } from "./fromJpeg";
import { recodeLossy } from "./lossy";
import type { Recoded } from "./recoded";

export interface RecodeOptions {
  /** For a picture that is only looked at: work that changes no pixel is left out. */
  readonly isForShow: boolean;
  readonly onProgress: (fraction: number) => void;
}

type Way = () => Promise<Recoded>;

/** Takes the first way that the permit allows and that pays. Gives the last one's reason if none does. */
export async function recodeImage(permit: Permit, options: RecodeOptions): Promise<Recoded | string> {
  let reason = "not needed for show";
  for (const way of waysOf(permit, options)) {
    const outcome = await orReason(way());
    if (typeof outcome !== "string") return outcome;
    reason = outcome;
  }
  return reason;
}

/** A refusal of one image leaves that image as it is, and the file goes on. */
export function orReason<T>(work: Promise<T>): Promise<T | string> {
  return work.catch((error: unknown) => {
    if (error instanceof Refusal && !endsFile(error)) return error.message;
    throw error;
  });
}

function waysOf(permit: Permit, options: RecodeOptions): Way[] {
  const { isForShow, onProgress } = options;
  const { image, jpeg, lossy, lossless } = permit;
  const ways: Way[] = [];
  if (lossy) {
    const { print, step } = lossy;
    const { pairedMask } = image;
    const shrink: Way = () =>
      pairedMask ? recodeWithMask(permit, lossy, pairedMask, options) : recodeLossy(permit, lossy, isForShow);
    const layer = print && ((): Promise<Recoded> => layerPage(permit, { ...lossy, print }, onProgress));
    if (!layer) ways.push(shrink);
    else if (isSheet(image) || step.pdfImageDpi < PROFILES.small.pdfImageDpi) ways.push(layer, shrink);
    else ways.push(() => recodeCard(shrink, layer, image.doc.job));
  }
  if (lossless && !isForShow) ways.push(() => (jpeg ? rewriteJpeg(image, jpeg) : recodeBilevel(image)));
  return ways;
}

/** A label or a ticket is there for its barcode, whose finest bars layers can lose. So it is looked at for one first. */
async function recodeCard(shrink: Way, layer: Way, job: Job): Promise<Recoded> {
  const shrunk = await shrink();
  const layered = shrunk.keepsEdges ? null : await unlessRefused(layer());
  if (layered) await job.discard(shrunk.path);
  return layered ?? shrunk;
}

async function recodeWithMask(
  permit: Permit,
  lossy: Lossy,
  paired: PairedMask,
  options: RecodeOptions,
): Promise<Recoded> {
  const image = { ...permit.image, bytes: permit.image.bytes + bytesOfMask(paired) };
  const picture = await recodeLossy({ ...permit, image }, lossy, options.isForShow);
  const maskPermit = await orReason(
    admit(image.doc, { ...image, stream: paired.stream, isMask: true, isMinor: false }, lossy.step),
  );
  const mask = typeof maskPermit === "string" ? maskPermit : await recodeImage(maskPermit, options);
  return withOwnMask(image, paired, picture, typeof mask === "string" ? null : mask);
}
