import type { Step } from "../../profiles";
import { findPlacements, type Recoder } from "../images/recoder";
import type { PdfDocument } from "../read/document";
import { stageOf } from "../stages";
import { planAtFloor, planBelow, roomFor } from "./plan";
import { Recodings } from "./recodings";
import { SAMPLED_SHARE, type Sizes, sizesOf } from "./sizes";

interface Written {
  readonly path: string;
  readonly bytes: number;
}

/** Writes the document at its profile if that fits the target, and else as the plan for the target has it. */
export async function writeToFit<Result extends Written>(
  doc: PdfDocument,
  profile: Step,
  targetBytes: number,
  write: (recoder: Recoder) => Promise<Result>,
): Promise<Result> {
  const { job } = doc;
  const recodings = new Recodings(doc, await findPlacements(doc));
  let known: Sizes | undefined;
  const weigh = async (): Promise<Sizes> => (known ??= await sizesOf(recodings, SAMPLED_SHARE.forTarget));
  const giveUp = async ({ path }: Written): Promise<void> => {
    await job.discard(path);
    await recodings.forget();
  };

  // Layers are slow, so they are not made of a whole file that is sure to be too large.
  const isWorthTrying = profile.printDpi === null || (await mayFit(await weigh(), profile, targetBytes));
  if (isWorthTrying || recodings.placements.size === 0) {
    const recoder = recodings.at(profile);
    await recoder.run({ maxBytes: targetBytes, onProgress: stageOf(job, 0.25) });
    if (recoder.isComplete && recoder.bytes <= targetBytes) {
      const written = await write(recoder);
      if (written.bytes <= targetBytes || recodings.placements.size === 0) return written;
      await giveUp(written);
    }
  }

  const sizes = await weigh();
  for (let planner = planBelow; ; planner = planAtFloor) {
    const plan = await planner(sizes, profile.pdfImageDpi, targetBytes);
    const { recoder, bytes } = await sizes.recodeFor(plan);
    const written = await write(recoder);
    if (written.bytes <= targetBytes || plan.isFinal) return written;
    // The sum of the parts fell short of the whole.
    sizes.otherBytes = written.bytes - bytes;
    await giveUp(written);
  }
}

async function mayFit(sizes: Sizes, profile: Step, targetBytes: number): Promise<boolean> {
  return (await sizes.estimate(profile.pdfImageDpi)) <= roomFor(sizes, targetBytes) * (1 + 2 * sizes.margin);
}
