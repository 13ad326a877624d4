import type { PixelSize } from "../../codec/size";
import type { Step } from "../../profiles";
import type { PdfImage } from "./image";

/** The pixels that an image is to have, and a dpi that they do not exceed: NaN where its size on the page is not known. */
export interface Sizing extends PixelSize {
  readonly dpi: number;
}

const POINTS_PER_INCH = 72;
/** Resampling blurs, so it must take away more than this. It also leaves our own results alone. */
const MAX_USEFUL_SCALE = 0.85;
/** The thinnest bar in common use, a sixth of a millimetre, is then more than two and a half pixels wide. */
const SHARP_DPI = 400;
const MAX_USEFUL_SHARP_SCALE = 0.6;
/** Thinner than this, an image is a rule or a gradient strip that viewers stretch. */
const MIN_SIDE_PX = 16;

const MIN_SHEET_SQUARE_INCHES = 40;
const A4_LONG_SIDE_PT = 842;
const A3_PT = [842, 1191];
/** A2, A1, A0, and the two usual posters in inches. */
const POSTERS_PT = [
  [1191, 1684],
  [1684, 2384],
  [2384, 3370],
  [1296, 1728],
  [1728, 2592],
];
/** What programs assume for a photo that states no density. */
const DEFAULT_DENSITIES = [72, 96];
const TOLERANCE = 0.005;

/** The least size that holds the step's dpi in both directions and keeps the shape; else the image's own. */
export function sizeFor(image: PdfImage, step: Step): Sizing {
  const { width, height } = image;
  const isWrapped = isWrappedPhoto(image);
  const wanted = isWrapped
    ? step.maxImageLongSide / Math.max(width, height)
    : step.pdfImageDpi / dpiOf(image);
  const scale = Math.max(isWrapped ? wanted : snapped(wanted), MIN_SIDE_PX / Math.min(width, height));
  const size = scaled(image, scale <= (isWrapped ? 1 : MAX_USEFUL_SCALE) ? scale : 1);
  return isWrapped ? size : { ...size, dpi: Math.max(size.dpi, step.pdfImageDpi) };
}

/** For what must keep its edges: the image's own size, unless that is far finer than any scanner or eye needs. */
export function sharpSizeFor(image: PdfImage): Sizing {
  const scale = Math.max(SHARP_DPI / dpiOf(image), MIN_SIDE_PX / Math.min(image.width, image.height));
  return scaled(image, scale <= MAX_USEFUL_SHARP_SCALE ? scale : 1);
}

/** From a little under A5. */
export function isSheet(image: PdfImage): boolean {
  return image.width * image.height >= MIN_SHEET_SQUARE_INCHES * dpiOf(image) ** 2;
}

/** A hair above a half, a quarter or an eighth, a JPEG would have to be decoded at four times the pixels. */
function snapped(scale: number): number {
  return [1 / 2, 1 / 4, 1 / 8].find((part) => scale > part && scale < part * (1 + TOLERANCE)) ?? scale;
}

export function scaled(image: PdfImage, scale: number): Sizing {
  // Producers round their matrices, which must not cost an exact half its exactness.
  const side = (px: number): number => Math.ceil(px * scale - 0.01);
  return { width: side(image.width), height: side(image.height), dpi: Math.round(dpiOf(image) * scale) };
}

/** In its coarser direction. NaN where its size on the page is not known. */
export function dpiOf(image: PdfImage): number {
  const { width, height, widthPt, heightPt } = image;
  const pixelsPerPoint = isWrappedPhoto(image)
    ? Math.max(width, height) / A4_LONG_SIDE_PT
    : Math.min(width / widthPt, height / heightPt);
  return pixelsPerPoint * POINTS_PER_INCH;
}

/** Phones put a photo on a page of one point a pixel, 42 by 56 inches. That size says nothing, so it counts as A4. */
function isWrappedPhoto({ width, height, widthPt, heightPt, solePage }: PdfImage): boolean {
  if (!solePage) return false;
  const isNear = (one: number, other: number): boolean => Math.abs(one / other - 1) < TOLERANCE;
  const sides = [solePage.widthPt, solePage.heightPt].sort((one, other) => one - other);
  const densities = [width / widthPt, height / heightPt].map((each) => each * POINTS_PER_INCH);
  return (
    sides.some((side, at) => side > A3_PT[at] * (1 + TOLERANCE)) &&
    !POSTERS_PT.some((poster) => poster.every((side, at) => isNear(side, sides[at]))) &&
    DEFAULT_DENSITIES.some((usual) => densities.every((density) => isNear(density, usual)))
  );
}
