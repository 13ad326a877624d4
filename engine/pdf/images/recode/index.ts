import { endsFile, Refusal } from "../../../outcomes";
import { withOwnMask } from "../cutOut/ownMask";
import { admit, type Lossy, type Permit } from "../gate";
import { bytesOfMask, type PairedMask } from "../image";
import { layerPage } from "../layers";
import { recodeBilevel } from "./bilevel";
import { rewriteJpeg } from "./fromJpeg";
import { recodeLossy } from "./lossy";
import type { Recoded } from "./recoded";

export interface RecodeOptions {
  /** For a picture that is only looked at: work that changes no pixel is left out. */
  readonly isForShow: boolean;
  readonly onProgress: (fraction: number) => void;
}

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

function waysOf(permit: Permit, options: RecodeOptions): (() => Promise<Recoded>)[] {
  const { isForShow, onProgress } = options;
  const { image, jpeg, lossy, lossless } = permit;
  const ways: (() => Promise<Recoded>)[] = [];
  if (lossy) {
    const { print } = lossy;
    if (print) ways.push(() => layerPage(permit, { ...lossy, print }, onProgress));
    const { pairedMask } = image;
    ways.push(() =>
      pairedMask ? recodeWithMask(permit, lossy, pairedMask, options) : recodeLossy(permit, lossy, isForShow),
    );
  }
  if (lossless && !isForShow) ways.push(() => (jpeg ? rewriteJpeg(image, jpeg) : recodeBilevel(image)));
  return ways;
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
