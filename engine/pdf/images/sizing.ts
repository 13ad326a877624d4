import type { PixelSize } from "../../codec/size";
import { FLOOR, PROFILES, type Step } from "../../profiles";
import type { PdfImage } from "./image";
import { MAX_PRINT_PIXELS } from "./limits";

/** The pixels that an image is to have, and the dpi that they stand for. */
export interface Sizing extends PixelSize {
  readonly dpi: number;
}

export interface PrintSizing extends Sizing {
  /** How many times the plain JPEG's bytes the layers may take. */
  readonly allowance: number;
}

const POINTS_PER_INCH = 72;
/** Resampling blurs, so it must take away more than this. It also leaves our own results alone. */
const MAX_USEFUL_SCALE = 0.85;
/** Thinner than this, an image is a rule or a gradient strip that viewers stretch. */
const MIN_SIDE_PX = 16;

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

/** The print layer's dpi at the floor, and from a little above it: bytes do more there than in the paper. */
const LOWEST_PRINT_DPI = 200;
const HIGHEST_PRINT_DPI = 250;
const STEPS_TO_HIGHEST_PRINT = 18;
/** A large sheet may fall short of the lowest, but not of this. */
const MIN_PRINT_DPI = 180;
/** One bit a pixel needs more pixels than grey does, so a coarse scan is enlarged, within these bounds. */
const MIN_ENLARGEMENT = 1.04;
const MAX_ENLARGEMENT = 1.4;
const MIN_SCAN_DPI = 140;
/** In square inches, a little under A5 and A6. A smaller picture that shares its page is a figure. */
const MIN_SHEET_AREA = 40;
const MIN_JPEG_SHEET_AREA = 20;
const MIN_SHEET_SIDE_PX = 400;

/** The least size that holds the step's dpi in both directions and keeps the shape; else the image's own. */
export function sizeFor(image: PdfImage, step: Step): Sizing {
  const { width, height } = image;
  const isWrapped = isWrappedPhoto(image);
  const wanted = isWrapped
    ? step.maxImageLongSide / Math.max(width, height)
    : step.pdfImageDpi / dpiOf(image);
  const scale = Math.max(wanted, MIN_SIDE_PX / Math.min(width, height));
  const size = scaled(image, !image.hasMatte && scale <= (isWrapped ? 1 : MAX_USEFUL_SCALE) ? scale : 1);
  return isWrapped ? size : { ...size, dpi: step.pdfImageDpi };
}

/** The size of the print layer. Null at a step that has none, and for an image that is no scanned sheet. */
export function printSizingFor(image: PdfImage, step: Step): PrintSizing | null {
  const { width, height, solePage } = image;
  const dpi = dpiOf(image);
  const isSheet =
    solePage !== null || width * height >= (image.isJpeg ? MIN_JPEG_SHEET_AREA : MIN_SHEET_AREA) * dpi * dpi;
  const isFine = dpi >= MIN_SCAN_DPI && Math.min(width, height) >= MIN_SHEET_SIDE_PX;
  if (step.pdfImageDpi >= PROFILES.balanced.pdfImageDpi || !isSheet || !isFine) return null;
  const rise = (step.pdfImageDpi - FLOOR.pdfImageDpi) / STEPS_TO_HIGHEST_PRINT;
  const wanted = LOWEST_PRINT_DPI + Math.min(1, rise) * (HIGHEST_PRINT_DPI - LOWEST_PRINT_DPI);
  const scale = Math.min(wanted / dpi, MAX_ENLARGEMENT, Math.sqrt(MAX_PRINT_PIXELS / (width * height)));
  const size = scaled(image, scale < MIN_ENLARGEMENT ? Math.min(1, scale) : scale);
  // Below Small a plain page is unreadable, so layers may take what Small's would. Only the floor puts size first.
  const allowance = rise > 0 ? Math.max(1, PROFILES.small.pdfImageDpi / step.pdfImageDpi) ** 2 : 1;
  return size.dpi >= MIN_PRINT_DPI ? { ...size, allowance } : null;
}

function scaled(image: PdfImage, scale: number): Sizing {
  // Producers round their matrices, which must not cost an exact half its exactness.
  const side = (px: number): number => Math.ceil(px * scale - 0.01);
  return { width: side(image.width), height: side(image.height), dpi: Math.round(dpiOf(image) * scale) };
}

/** In its coarser direction. NaN where its size on the page is not known. */
function dpiOf(image: PdfImage): number {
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
