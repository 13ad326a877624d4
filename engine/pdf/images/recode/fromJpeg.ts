import { sizeOfStripped, type Stripped, writeStripped } from "../../../jpeg/clean";
import { shrinkCmyk } from "../../../jpeg/cmyk";
import { stripEmbedded } from "../../../jpeg/embedded";
import { type Header, type Picture, readWholePicture } from "../../../jpeg/header";
import { writeOptimised } from "../../../jpeg/rewrite";
import { unlessRefused } from "../../../outcomes";
import { maxDecodedBytes } from "../../limits";
import { decodeInto } from "../../read/filters";
import { doubt } from "../doubt";
import { type PdfImage, sizeFor } from "../image";
import { MAX_RESULT_PIXELS } from "../limits";
import { type Recoded, type Task, using, writeRecoded } from "./recoded";
import { codecRequestFor, EFFORT, jpegEntries, recodeAsJpeg } from "./toJpeg";

/** A JPEG this close to the step's quality would lose more than it saves. */
const QUALITY_MARGIN = 0.08;
const MIN_REWRITTEN_SHARE = 0.75;

export async function recodeJpeg(image: PdfImage, task: Task): Promise<Recoded | null> {
  const { doc, stream, filters } = image;
  const { job } = doc;
  const recode = async (picture: Picture): Promise<Recoded | null> => {
    await checkMeaning(image, picture.header);
    // Metadata goes in any case, so it is no gain to set against a loss of detail.
    const bare = await stripEmbedded(picture);
    const jpeg = { ...image, bytes: Math.min(image.bytes, sizeOfStripped(bare)) };
    return (await unlessRefused(reencode(jpeg, bare, task))) ?? (task.isForShow ? null : rewrite(jpeg, bare));
  };
  if (filters.length === 1) return recode(await readWholePicture(stream.data, job));
  const unwrapped = await job.write("jpg", async (sink) => {
    await decodeInto(sink, doc, stream, maxDecodedBytes(stream.data.size));
  });
  return using(job, unwrapped, async () => recode(await readWholePicture(await job.open(unwrapped), job)));
}

/** Viewers and codecs must all read the same samples from it. */
async function checkMeaning(
  { doc, width, height, bits, space, filters }: PdfImage,
  header: Header,
): Promise<void> {
  const agrees = header.width === width && header.height === height && header.precision === 8 && bits === 8;
  if (!agrees || space?.palette || header.components.length !== space?.channels)
    throw doubt("two headers differ");
  if (header.coding === "other") throw doubt("a rare coding");
  const isTransformed = header.colourModel === "ycc" || header.colourModel === "ycck";
  const stated = await doc.number(filters[filters.length - 1].parms, "ColorTransform");
  const contradicts = stated !== undefined && stated !== Number(isTransformed) && space.channels > 1;
  const isRgbUnclear = space.channels === 3 && isTransformed === (header.adobeTransform === 0);
  if (contradicts || isRgbUnclear || (header.colourModel === "rgb" && header.adobeTransform === null)) {
    throw doubt("the colour transform");
  }
}

async function reencode(image: PdfImage, bare: Stripped, task: Task): Promise<Recoded | null> {
  const { picture } = bare;
  const { job } = image.doc;
  const size = sizeFor(image, task.step);
  const isFiner = size.width < image.width || picture.header.quality > task.step.jpegQuality + QUALITY_MARGIN;
  if (!isFiner || image.isMask || image.hasColourKey) return null;
  if (size.width * size.height > MAX_RESULT_PIXELS) return null;
  if (image.space?.channels === 4) {
    return writeRecoded(image, false, async (sink) => {
      const written = await shrinkCmyk(sink, picture, codecRequestFor(size, task.step), job);
      if (!written) throw doubt("the inks cannot be parted");
      return jpegEntries(image, written, size);
    });
  }
  const input = await job.write("jpg", (sink) => writeStripped(sink, bare));
  return recodeAsJpeg(image, input, size, task);
}

/** The same coefficients in fewer bytes. */
async function rewrite(image: PdfImage, bare: Stripped): Promise<Recoded | null> {
  if (bare.picture.header.coding !== "sequential" || image.isMask) return null;
  // Deflate around it has already taken more than this would.
  if (image.bytes < sizeOfStripped(bare) * MIN_REWRITTEN_SHARE) return null;
  return writeRecoded(image, true, async (sink) => {
    await writeOptimised(sink, bare, image.doc.job, { effort: EFFORT });
    return { Filter: "DCTDecode" };
  });
}
