import { PROFILES, type Step } from "../../../profiles";
import type { PdfImage } from "../image";
import { MAX_PRINT_PIXELS } from "../limits";
import { dpiOf, isSheet, scaled, type Sizing } from "../sizing";

export interface PrintSizing extends Sizing {
  /** How many times the plain JPEG's bytes the layers may take. */
  readonly allowance: number;
  /** How much of the print must pass the guard. */
  readonly minKeptShare: number;
}

/** Sharp print is worth a third more bytes than Small's plain page. */
const ALLOWANCE = 4 / 3;
/** Below Small that is not known, but a plain page grows about as this power of the dpi. */
const PLAIN_POWER = 2.5;
/** A coarser scan, or a sheet too large for this, has no sharp print to keep. */
const MIN_DPI = 140;
/** One bit a pixel needs more pixels than grey does, so a coarse scan is enlarged, within these bounds. */
const ENLARGEMENT = { least: 1.04, most: 1.4 };
/** Below this dpi, small letters are only just told apart and the plain JPEG loses little, so doubt weighs more. */
const MIN_FINE_DPI = 165;
const MIN_KEPT_SHARE = { fine: 0.5, coarse: 0.9 };
/** In square inches, a little under A6: a scanned card or receipt. A smaller JPEG that shares its page is a figure. */
const MIN_JPEG_AREA = 20;
const MIN_SHEET_SIDE_PX = 400;

/** The size of the print layer. Null at a step that has none, and for an image that is no scanned sheet. */
export function printSizingFor(image: PdfImage, { printDpi, pdfImageDpi }: Step): PrintSizing | null {
  const { width, height, solePage } = image;
  const dpi = dpiOf(image);
  const isScan =
    solePage !== null || isSheet(image) || (image.isJpeg && width * height >= MIN_JPEG_AREA * dpi * dpi);
  if (printDpi === null || !isScan || Math.min(width, height) < MIN_SHEET_SIDE_PX) return null;
  const scale = Math.min(printDpi / dpi, ENLARGEMENT.most, Math.sqrt(MAX_PRINT_PIXELS / (width * height)));
  const size = scaled(image, scale < ENLARGEMENT.least ? Math.min(1, scale) : scale);
  if (!(Math.min(dpi, size.dpi) >= MIN_DPI)) return null;
  return {
    ...size,
    allowance: ALLOWANCE * Math.max(1, PROFILES.small.pdfImageDpi / pdfImageDpi) ** PLAIN_POWER,
    minKeptShare: MIN_KEPT_SHARE[dpi < MIN_FINE_DPI ? "coarse" : "fine"],
  };
}
