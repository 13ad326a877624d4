import { FLOOR, PROFILES, type Step } from "../../../profiles";
import type { PdfImage } from "../image";
import { MAX_PRINT_PIXELS } from "../limits";
import { dpiOf, scaled, type Sizing } from "../sizing";

export interface PrintSizing extends Sizing {
  /** How many times the plain JPEG's bytes the layers may take. */
  readonly allowance: number;
}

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
