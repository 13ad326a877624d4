import type { MetadataReport } from "../format";
import type { Job } from "../job";
import type { Source } from "../ports";
import { strip, type Stripped } from "./clean";
import { findExtraPictures } from "./extraPictures";
import { classifyPlan } from "./findings";
import { type Picture, readPicture } from "./header";

/** A JPEG as a PDF needs it. The PDF gives the orientation and the colour space, and draws no gain map. */
export function stripEmbedded(picture: Picture, keepsProfile = false): Promise<Stripped> {
  return strip(picture, { profile: keepsProfile, drawing: {} });
}

/** Reports what `stripEmbedded` leaves out, apart from drawing values. */
export async function classifyEmbedded(source: Source, report: MetadataReport, job: Job): Promise<void> {
  const picture = await readPicture(source, job);
  const extras = await findExtraPictures(picture, job);
  if (extras.some((extra) => extra.role === "gainMap")) report.categories.add("xmp");
  await classifyPlan({ main: await stripEmbedded(picture), gainMap: null, extras }, report, job);
}
