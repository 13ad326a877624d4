import { FLOOR, PRINT_DPI, PROFILES, type Step } from "../../profiles";

/** The print's dpi falls by this much with each level below the floor's dpi. */
const PRINT_DPI_PER_LEVEL = 10;

/** Below it there are only whole pages to give up. */
export const LOWEST_LEVEL = FLOOR.pdfImageDpi - (PRINT_DPI.full - PRINT_DPI.least) / PRINT_DPI_PER_LEVEL;

/**
 * The steps that a target may take, as whole numbers. Down to the floor's dpi a level is the pictures' dpi, and quality
 * runs evenly through the profiles. Only then does scanned print get coarser.
 */
export function stepAt(level: number): Step {
  const pdfImageDpi = Math.max(level, FLOOR.pdfImageDpi);
  const marks = [FLOOR, PROFILES.small, PROFILES.balanced, PROFILES.high];
  const next = Math.max(
    1,
    marks.findIndex((mark) => mark.pdfImageDpi >= pdfImageDpi),
  );
  const [low, high] = [marks[next - 1], marks[next]];
  const share = (pdfImageDpi - low.pdfImageDpi) / (high.pdfImageDpi - low.pdfImageDpi);
  const between = (key: "jpegQuality" | "maxImageLongSide"): number =>
    low[key] + share * (high[key] - low[key]);
  const isLayered = level < PROFILES.balanced.pdfImageDpi;
  return {
    jpegQuality: Math.round(100 * between("jpegQuality")) / 100,
    maxImageLongSide: Math.round(between("maxImageLongSide")),
    pdfImageDpi,
    printDpi: isLayered ? PRINT_DPI.full - (pdfImageDpi - level) * PRINT_DPI_PER_LEVEL : null,
  };
}
