import type { Job } from "../job";
import { type Density, differs, scaledDensity } from "../metadata/density";
import { isSideways } from "../metadata/drawing";
import { isSrgb } from "../metadata/icc";
import { drawingToKeep, strip, type Stripped, writeStripped } from "./clean";
import { shrinkInks } from "./cmyk";
import { encodePlanes } from "./coefficients/write";
import { type CodecRequest, runCodec } from "./convert";
import type { Frame } from "./frame";
import type { Picture } from "./header";
import { optimise } from "./rewrite";

/**
 * The picture at the box's size and quality, or null where its colours would not survive. Codecs disagree on a grey
 * or CMYK profile and on Exif's Adobe RGB hint. So they get the bare samples, and those are put back on the result.
 */
export async function reencode(picture: Picture, box: CodecRequest, job: Job): Promise<Stripped | null> {
  const { colourModel, components, profile } = picture.header;
  if (components.length === 4 && profile) return reencodeInks(picture, box, job);
  if (colourModel === "grey") return reencodeGrey(picture, box, job);

  const { isAdobeRgb } = drawingToKeep(picture.header);
  const result = await throughCodec(picture, true, box, job);
  if (isAdobeRgb && result.header.profile && !isSrgb(result.header.profile)) return null;
  const bare = await strip(result, {
    profile: !isAdobeRgb,
    drawing: { isAdobeRgb },
    density: densityAfter(picture, result.header),
  });
  return (await optimise(bare, job)) ?? bare;
}

async function reencodeInks(picture: Picture, box: CodecRequest, job: Job): Promise<Stripped | null> {
  const planes = await shrinkInks(picture, box, job);
  if (!planes) return null;
  // The inks keep their orientation tag, and are not turned.
  const density = densityAfter(picture, planes[0], false);
  const stripped = await strip(picture, { profile: true, drawing: drawingToKeep(picture.header), density });
  return { ...stripped, coding: await encodePlanes(planes, "smallest", job) };
}

async function reencodeGrey(picture: Picture, box: CodecRequest, job: Job): Promise<Stripped | null> {
  const coded = await throughCodec(picture, false, box, job);
  const bare = await strip(coded, {
    profile: false,
    drawing: {},
    density: densityAfter(picture, coded.header),
  });
  const luma = await optimise(bare, job, { grey: true });
  const { kept } = await strip(picture, { profile: true, drawing: {} });
  const chunks = kept.filter(({ kind }) => kind === "profile");
  if (!luma && chunks.length > 0 && bare.picture.header.colourModel !== "grey") return null;
  const result = luma ?? bare;
  return { ...result, kept: [...result.kept, ...chunks] };
}

/** Where Exif and JFIF disagree, Exif counts, unless it only has the value that cameras write by default. */
function densityAfter(
  { header }: Picture,
  { width, height }: Pick<Frame, "width" | "height">,
  isTurned = isSideways(header.drawing.orientation),
): Density | null {
  const { drawing, jfifDensity } = header;
  const density = differs(drawing.density) ? drawing.density : (jfifDensity ?? drawing.density);
  return scaledDensity(density, Math.max(width, height) / Math.max(header.width, header.height), isTurned);
}

/** The codec gets a stripped copy, which every codec reads the same way whatever else the original holds. */
async function throughCodec(
  picture: Picture,
  withProfile: boolean,
  box: CodecRequest,
  job: Job,
): Promise<Picture> {
  const { orientation } = picture.header.drawing;
  const plain = await strip(picture, { profile: withProfile, drawing: { orientation } });
  const input = await job.write("jpg", (sink) => writeStripped(sink, plain));
  const result = await runCodec({ input, ...box }, job);
  await job.discard(input);
  return result;
}
