import { PDFArray, PDFBool } from "pdf-lib";

import type { Step } from "../../profiles";
import { nameOf, type PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { type Filter, filtersOf, isImageCodec } from "../read/filters";
import { type ColourSpace, readColourSpace } from "./colourSpace";
import { doubt } from "./doubt";
import { MAX_IMAGE_PIXELS, MAX_IMAGE_SIDE_PX } from "./limits";
import type { Placement } from "./placement/survey";
import type { Size } from "./recode/resampler";

const POINTS_PER_INCH = 72;
/** Resampling blurs, so it must take away more than this. It also leaves our own results alone. */
const LARGEST_USEFUL_SCALE = 0.85;
/** Thinner than this, an image is a rule or a gradient strip that viewers stretch. */
const MIN_SIDE_PX = 16;
const MIN_STREAM_BYTES = 2048;

export interface PdfImage extends Size, Placement {
  readonly doc: PdfDocument;
  /** What it takes if it is left alone. */
  readonly bytes: number;
  readonly filters: readonly Filter[];
  readonly isJpeg: boolean;
  readonly bits: number;
  /** Null for a stencil. */
  readonly space: ColourSpace | null;
  readonly hasDecode: boolean;
  /** Transparency by colour, which needs exact samples. */
  readonly hasColourKey: boolean;
  /** An image that was blended with a matte must match its mask pixel for pixel (ISO 32000-1, 11.6.5.3). */
  readonly hasMatte: boolean;
}

export async function isImage(doc: PdfDocument, stream: PdfStream): Promise<boolean> {
  return (await doc.name(stream.dict, "Subtype")) === "Image";
}

/** A quick look, which spares reading the content of pages that hold nothing to gain. */
export async function mayShrink(doc: PdfDocument, stream: PdfStream): Promise<boolean> {
  if (stream.data.size < MIN_STREAM_BYTES) return false;
  const codec = (await filtersOf(doc, stream)).find(isImageCodec);
  return !codec || codec.name === "DCTDecode";
}

/** The image, then its masks. */
export async function withMasks(doc: PdfDocument, image: PdfStream): Promise<PdfStream[]> {
  const streams = [image, await doc.stream(image.dict, "SMask"), await doc.stream(image.dict, "Mask")];
  return streams.filter((stream) => stream !== undefined);
}

/** Refuses an image whose meaning is in any doubt. */
export async function readImage(doc: PdfDocument, placement: Placement): Promise<PdfImage> {
  const { stream } = placement;
  const { dict } = stream;
  const width = (await doc.number(dict, "Width")) ?? 0;
  const height = (await doc.number(dict, "Height")) ?? 0;
  const isSide = (side: number): boolean => Number.isInteger(side) && side > 0 && side <= MAX_IMAGE_SIDE_PX;
  if (!isSide(width) || !isSide(height) || width * height > MAX_IMAGE_PIXELS) throw doubt("the size");
  if (dict.has(nameOf("F"))) throw doubt("data in another file");

  const isStencil = (await doc.get(dict, "ImageMask")) === PDFBool.True;
  const bits = (await doc.number(dict, "BitsPerComponent")) ?? (isStencil ? 1 : 0);
  if (!(isStencil ? [1] : [1, 2, 4, 8, 16]).includes(bits)) throw doubt("the depth");
  const space = isStencil ? null : await readColourSpace(doc, dict.get(nameOf("ColorSpace")));
  const decode = (await doc.get(dict, "Decode")) ? ((await doc.numbers(dict, "Decode")) ?? [NaN]) : [];
  const highest = space?.palette ? 2 ** bits - 1 : 1;
  const filters = await filtersOf(doc, stream);
  const softMask = await doc.stream(dict, "SMask");
  return {
    ...placement,
    doc,
    bytes: stream.data.size,
    filters,
    isJpeg: filters.some(isImageCodec),
    width,
    height,
    bits,
    space,
    hasDecode: decode.some((limit, at) => limit !== (at % 2) * highest),
    hasColourKey: (await doc.get(dict, "Mask")) instanceof PDFArray,
    hasMatte: [dict, softMask?.dict].some((owner) => owner?.has(nameOf("Matte"))),
  };
}

/** The least size that holds the step's dpi in both directions and keeps the shape; else the image's own. */
export function sizeFor(image: PdfImage, step: Step): Size {
  const { width, height, widthPt, heightPt } = image;
  const scale = Math.max(
    (Math.max(widthPt / width, heightPt / height) * step.pdfImageDpi) / POINTS_PER_INCH,
    MIN_SIDE_PX / Math.min(width, height),
  );
  if (image.hasMatte || !(scale <= LARGEST_USEFUL_SCALE)) return { width, height };
  // Producers round their matrices, which must not cost an exact half its exactness.
  const scaled = (side: number): number => Math.ceil(side * scale - 0.01);
  return { width: scaled(width), height: scaled(height) };
}
