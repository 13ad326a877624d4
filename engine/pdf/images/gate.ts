import { canDecodeJpeg, MAX_CODEC_PIXELS } from "../../codec/decoding";
import { sizeOfStripped, type Stripped } from "../../jpeg/clean";
import { stripEmbedded } from "../../jpeg/embedded";
import { type Header, readWholePicture } from "../../jpeg/header";
import { PROFILES, type Step } from "../../profiles";
import { doubt } from "../doubt";
import { maxDecodedBytes } from "../limits";
import { nameOf } from "../objects";
import type { PdfDocument } from "../read/document";
import { decodeInto } from "../read/filters";
import type { ColourSpace } from "./colourSpace";
import { bytesOfMask, type PdfImage, readImage } from "./image";
import { type PrintSizing, printSizingFor } from "./layers/printSizing";
import { MAX_IMAGE_PIXELS, MAX_IMAGE_SIDE_PX } from "./limits";
import type { Placement } from "./placement/placement";
import { noGain } from "./recode/recoded";
import { storedRowBytes } from "./samples";
import { isSheet, sharpSizeFor, sizeFor, type Sizing } from "./sizing";

/** What may be done to an image at a step. */
export interface Permit {
  readonly image: PdfImage;
  /** A JPEG without its metadata. */
  readonly jpeg?: Stripped;
  /** The scratch file that holds it, if it was inside another filter. */
  readonly scratchPath?: string;
  /** Set where it may lose detail. */
  readonly lossy?: Lossy;
  /** Whether the same samples may be coded better: a JPEG's progressively, or one-bit ones as a fax. */
  readonly lossless?: boolean;
}

export interface Lossy {
  readonly space: ColourSpace;
  readonly step: Step;
  readonly size: Sizing;
  /** Its size if it turns out to have edges that must be kept. Null for one that is not looked at for them. */
  readonly sharpSize: Sizing | null;
  readonly quality: number;
  /** Set where it may be parted into print and paper. */
  readonly print: PrintSizing | null;
}

/** A JPEG this close to the step's quality would lose more than it saves. */
const QUALITY_MARGIN = 0.08;
/** Ringing in a mask shows as a halo. At this quality, clear and opaque also stay exact. */
const MASK_QUALITY = 0.9;
/** Deflate around a JPEG that takes it below this share has saved more than better coding would. */
const MIN_REWRITTEN_SHARE = 0.75;
/** About the least that an image comes to once recoded. */
const LEAST_BYTES_PER_PIXEL = 0.05;
/** Shrinking gives a palette image in-between colours, which cost all that it saves above this scale. */
const PALETTE_SCALE = 0.6;
/** A small picture is none if it has a large mask. */
const MAX_MINOR_MASK_BYTES = 8000;
/** Unpacking more than this takes too long. It also keeps bombs out, which unpack to a thousand times their size. */
const MAX_BYTES_READ_PER_BYTE_SAVED = 700;
/** Office writes lettering as such a mask, at up to 10,000 dpi. It becomes 8 bits a pixel, so it must shrink well. */
const ONE_BIT_MASK = { sidePx: 2 ** 18, pixels: 2 ** 30, maxScale: 0.4 };
/** A picture that keeps its edges is held whole. A sheet in JPEG that is finer than about 200 dpi is a scan. */
const MAX_SHARP_PIXELS = 12_000_000;
const MAX_SHARP_JPEG_PIXELS = 4_000_000;

/** Objects are looked up one at a time. Only for a JPEG with no mask has the gate done all of that. */
export function mayRunAlongside({ jpeg, image }: Permit): boolean {
  return jpeg !== undefined && !hasOwnMask(image);
}

/** The one place that decides whether an image may be touched. The refusal's message says why it may not. */
export async function admit(doc: PdfDocument, placement: Placement, step: Step): Promise<Permit> {
  const image = await readImage(doc, placement);
  const { width, height, bits, space, stream } = image;
  const isOneBitMask = bits === 1 && image.isMask && space?.channels === 1 && !space.palette;
  const most = isOneBitMask ? ONE_BIT_MASK : { sidePx: MAX_IMAGE_SIDE_PX, pixels: MAX_IMAGE_PIXELS };
  const isSide = (side: number): boolean => Number.isInteger(side) && side > 0 && side <= most.sidePx;
  if (!isSide(width) || !isSide(height) || width * height > most.pixels) throw doubt("the size");
  if (stream.dict.has(nameOf("F"))) throw doubt("data in another file");
  if (!(space ? [1, 2, 4, 8, 16] : [1]).includes(bits)) throw doubt("the depth");
  if (image.isJpeg) return admitJpeg(image, step);
  if (isOneBitMask) return admitOneBitMask(image, space, step);
  if (space && (bits > 1 || (space.channels > 1 && !space.palette))) return admitPixels(image, space, step);

  if (space && image.isMask) throw doubt("a one-bit soft mask, which not every viewer draws as a fax");
  if (!isWorthUnpacking(image, image.bytes)) throw noGain("too much to unpack");
  return { image, lossless: true };
}

/** It is lettering or a barcode, so it keeps its edges. Not every viewer would draw it as a fax. */
function admitOneBitMask(image: PdfImage, space: ColourSpace, step: Step): Permit {
  const size = sharpSizeFor(image);
  if (size.width > image.width * ONE_BIT_MASK.maxScale)
    throw noGain("a one-bit mask no finer than its edges need");
  const lossy = lossyFor({ ...image, isMinor: false }, space, step, size);
  if (typeof lossy === "string") throw doubt(lossy);
  if (!isWorthUnpacking(image, image.bytes)) throw noGain("too much to unpack");
  return { image, lossy: { ...lossy, sharpSize: null } };
}

function admitPixels(image: PdfImage, space: ColourSpace, step: Step): Permit {
  if (space.palette && (image.hasDecode || image.bits > 8)) throw doubt("an unusual palette");
  const lossy = lossyFor(image, space, step, sizeFor(image, step));
  if (typeof lossy === "string") throw doubt(lossy);
  const { width, height } = lossy.size;
  const maskBytes = bytesOfMask(image.pairedMask);
  const bytes = image.bytes + (width < image.width ? maskBytes : 0);
  const isMuchShrunk = width < image.width * (space.palette ? PALETTE_SCALE : 1);
  // A nearly blank page is smaller still: its bytes follow the length of its lines.
  const least = Math.min(
    width * height * LEAST_BYTES_PER_PIXEL,
    bytes * (isMuchShrunk ? width / image.width : 1),
  );
  const saving = bytes - least;
  if (saving <= (image.bytes + maskBytes) / 3) throw noGain("already small for its pixels");
  if (!isWorthUnpacking(image, saving)) throw noGain("too much to unpack");
  return { image, lossy };
}

async function admitJpeg(stored: PdfImage, step: Step): Promise<Permit> {
  const { doc, stream, filters, space } = stored;
  const { job } = doc;
  const scratchPath =
    filters.length > 1
      ? await job.write("jpg", async (sink) => {
          await decodeInto(sink, doc, stream, maxDecodedBytes(stream.data.size));
        })
      : undefined;
  try {
    const picture = await readWholePicture(scratchPath ? await job.open(scratchPath) : stream.data, job);
    const { header } = picture;
    if (!space) throw doubt("a stencil in JPEG");
    checkHeader(stored, space, header, await doc.number(filters[filters.length - 1].parms, "ColorTransform"));
    const jpeg = await stripEmbedded(picture);
    // Metadata goes in any case, so it is no gain to set against a loss of detail.
    const image = { ...stored, bytes: Math.min(stored.bytes, sizeOfStripped(jpeg)) };

    const lossy = lossyFor(image, space, step, sizeFor(image, step), header.quality);
    const isPacked = image.bytes < sizeOfStripped(jpeg) * MIN_REWRITTEN_SHARE;
    const lossless = header.coding === "sequential" && !isPacked && !image.isMask;
    if (typeof lossy !== "string") return { image, jpeg, scratchPath, lossy, lossless };
    if (!lossless) throw doubt(lossy);
    return { image, jpeg, scratchPath, lossless };
  } catch (error) {
    if (scratchPath) await job.discard(scratchPath);
    throw error;
  }
}

/** Or else why it must keep its samples. */
function lossyFor(
  image: PdfImage,
  space: ColourSpace,
  step: Step,
  size: Sizing,
  jpegQuality = Infinity,
): Lossy | string {
  const matte = image.pairedMask?.matte;
  const isShrunk = size.width < image.width;
  if (image.hasColourKey) return "transparency by exact colours";
  if (image.hasTransfer) return "a transfer function or blend mode that magnifies small changes";
  if (matte && (image.hasDecode || matte.length !== space.channels)) return "an unusual matte";
  if (!fitsCodec(image, size)) return "too many pixels for the codec";
  if (!isShrunk && image.isMask && image.isJpeg) return "a mask that is no finer than the step";
  if (!isShrunk && jpegQuality <= step.jpegQuality + QUALITY_MARGIN) return "no finer than the step";
  if (image.isMinor && bytesOfMask(image.pairedMask) <= Math.max(image.bytes, MAX_MINOR_MASK_BYTES))
    return "too small to matter";

  const mayLayer = image.isPlain && !hasOwnMask(image) && !image.hasDecode && space.channels < 4;
  const print = mayLayer ? printSizingFor(image, step) : null;
  const quality = image.isMask ? MASK_QUALITY : step.jpegQuality;
  return {
    space,
    step,
    size,
    sharpSize: sharpSizeWithin(image, step),
    quality,
    print: print && fitsCodec(image, print) ? print : null,
  };
}

/** Below Small, which only a target reaches, whole sheets give way: there may be no other means to meet it. */
function sharpSizeWithin(image: PdfImage, step: Step): Sizing | null {
  if (isSheet(image) && step.pdfImageDpi < PROFILES.small.pdfImageDpi) return null;
  const size = sharpSizeFor(image);
  return size.width * size.height <=
    (image.isJpeg && isSheet(image) ? MAX_SHARP_JPEG_PIXELS : MAX_SHARP_PIXELS)
    ? size
    : null;
}

function hasOwnMask({ stream }: PdfImage): boolean {
  return ["SMask", "Mask", "Alternates"].some((key) => stream.dict.has(nameOf(key)));
}

/** The codec holds the result whole, and a JPEG also at the least fraction of its size that covers the result. */
function fitsCodec(image: PdfImage, { width, height }: Sizing): boolean {
  const bounds = { maxWidth: width, maxHeight: height };
  return width * height <= MAX_CODEC_PIXELS && (!image.isJpeg || canDecodeJpeg(image, bounds));
}

/** Viewers and codecs must all read the same samples from a JPEG. */
function checkHeader(
  { width, height, bits }: PdfImage,
  { channels, palette }: ColourSpace,
  header: Header,
  statedTransform: number | undefined,
): void {
  const agrees = header.width === width && header.height === height && header.precision === 8 && bits === 8;
  if (!agrees || palette || header.components.length !== channels) throw doubt("two headers differ");
  if (header.coding === "other") throw doubt("a rare coding");
  const isTransformed = header.colourModel === "ycc" || header.colourModel === "ycck";
  const contradicts =
    statedTransform !== undefined && statedTransform !== Number(isTransformed) && channels > 1;
  const isRgbUnclear = channels === 3 && isTransformed === (header.adobeTransform === 0);
  if (contradicts || isRgbUnclear || (header.colourModel === "rgb" && header.adobeTransform === null)) {
    throw doubt("the colour transform");
  }
}

function isWorthUnpacking(image: PdfImage, hopedSavingBytes: number): boolean {
  return storedRowBytes(image) * image.height < hopedSavingBytes * MAX_BYTES_READ_PER_BYTE_SAVED;
}
