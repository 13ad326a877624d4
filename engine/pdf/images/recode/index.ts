import { endsFile, Refusal } from "../../../outcomes";
import type { Permit } from "../gate";
import { layerPage } from "../layers";
import { recodeBilevel } from "./bilevel";
import { withCodecInput } from "./codecInput";
import { reencodeInks, rewriteJpeg } from "./fromJpeg";
import { recodePixels } from "./fromPixels";
import type { Recoded } from "./recoded";
import { recodeAsJpeg } from "./toJpeg";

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

function waysOf(permit: Permit, { isForShow, onProgress }: RecodeOptions): (() => Promise<Recoded>)[] {
  const { image, jpeg, lossy, lossless } = permit;
  const ways: (() => Promise<Recoded>)[] = [];
  if (lossy) {
    const { print, size, space } = lossy;
    if (print) ways.push(() => layerPage(permit, { ...lossy, print }, onProgress));
    if (!jpeg) ways.push(() => recodePixels(image, lossy, isForShow));
    else if (space.channels === 4) ways.push(() => reencodeInks(image, jpeg, lossy));
    else {
      ways.push(() =>
        withCodecInput(permit, lossy, size, (path) => recodeAsJpeg(image, path, lossy, isForShow)),
      );
    }
  }
  if (lossless && !isForShow) ways.push(() => (jpeg ? rewriteJpeg(image, jpeg) : recodeBilevel(image)));
  return ways;
}
