import { PDFArray, PDFBool } from "pdf-lib";

import type { PixelSize } from "../../codec/size";
import { nameOf, type PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { type Filter, filtersOf, isImageCodec } from "../read/filters";
import { type ColourSpace, readColourSpace } from "./colourSpace";
import type { Placement } from "./placement/placement";

const MIN_STREAM_BYTES = 2048;
/** A mask that is opaque all over stays below this however it was deflated. Many images may share it. */
const MAX_PLAIN_MASK_BYTES_PER_PIXEL = 1 / 150;

export interface PdfImage extends PixelSize, Placement {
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
  readonly pairedMask: PairedMask | null;
}

/**
 * A soft mask that shrinks only together with its image, and whose bytes count towards that. Alone, it would spread
 * over the colours that the image hides.
 */
export interface PairedMask {
  readonly stream: PdfStream;
  /** The colour that Word and PowerPoint blend an image with, from 0 to 1 (ISO 32000-1, 11.6.5.3). */
  readonly matte: readonly number[] | null;
}

export async function isImage(doc: PdfDocument, stream: PdfStream): Promise<boolean> {
  return (await doc.name(stream.dict, "Subtype")) === "Image";
}

/** A quick look, which spares reading the content of pages that hold nothing to gain. */
export async function mayShrink(doc: PdfDocument, stream: PdfStream): Promise<boolean> {
  return (await whyUnshrinkable(doc, stream)) === null;
}

export async function whyUnshrinkable(doc: PdfDocument, stream: PdfStream): Promise<string | null> {
  const { size } = stream.data;
  if (size < MIN_STREAM_BYTES && size + bytesOfMask(await pairedMaskOf(doc, stream)) < MIN_STREAM_BYTES)
    return "tiny";
  const codec = (await filtersOf(doc, stream)).find(isImageCodec);
  return codec && codec.name !== "DCTDecode" ? `coded as ${codec.name}` : null;
}

export function bytesOfMask(mask: PairedMask | null): number {
  return mask?.stream.data.size ?? 0;
}

/** One with a matte, or one that cuts a shape out of an image of just its size. */
export async function pairedMaskOf(doc: PdfDocument, { dict }: PdfStream): Promise<PairedMask | null> {
  const stream = await doc.stream(dict, "SMask");
  if (!stream) return null;
  if (stream.dict.has(nameOf("Matte")))
    return { stream, matte: (await doc.numbers(stream.dict, "Matte")) ?? [] };
  const [width, height] = [await doc.number(dict, "Width"), await doc.number(dict, "Height")];
  const isPaired =
    stream.data.size > (width ?? 0) * (height ?? 0) * MAX_PLAIN_MASK_BYTES_PER_PIXEL &&
    width === (await doc.number(stream.dict, "Width")) &&
    height === (await doc.number(stream.dict, "Height")) &&
    (await doc.number(dict, "BitsPerComponent")) !== 1;
  return isPaired ? { stream, matte: null } : null;
}

/** The image, then its masks. */
export async function withMasks(doc: PdfDocument, image: PdfStream): Promise<PdfStream[]> {
  const streams = [image, await doc.stream(image.dict, "SMask"), await doc.stream(image.dict, "Mask")];
  return streams.filter((stream) => stream !== undefined);
}

/** What its dictionary says. The gate judges it. */
export async function readImage(doc: PdfDocument, placement: Placement): Promise<PdfImage> {
  const { stream } = placement;
  const { dict } = stream;
  const width = (await doc.number(dict, "Width")) ?? 0;
  const height = (await doc.number(dict, "Height")) ?? 0;

  const isStencil = (await doc.get(dict, "ImageMask")) === PDFBool.True;
  const bits = (await doc.number(dict, "BitsPerComponent")) ?? (isStencil ? 1 : 0);
  const space = isStencil ? null : await readColourSpace(doc, dict.get(nameOf("ColorSpace")));
  const decode = (await doc.get(dict, "Decode")) ? ((await doc.numbers(dict, "Decode")) ?? [NaN]) : [];
  const highest = space?.palette ? 2 ** bits - 1 : 1;
  const filters = await filtersOf(doc, stream);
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
    pairedMask: await pairedMaskOf(doc, stream),
  };
}
