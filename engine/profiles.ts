export const PROFILE_IDS = ["high", "balanced", "small"] as const;
export type ProfileId = (typeof PROFILE_IDS)[number];

/** How far a PDF's images are shrunk. */
export interface Step {
  readonly jpegQuality: number;
  readonly pdfImageDpi: number;
  /** In a PDF, for a page that is only a wrapper around a photo. */
  readonly maxImageLongSide: number;
  /** Of the sharp print that is lifted from scanned pages. Null leaves them plain pictures. */
  readonly printDpi: number | null;
}

export interface QualityProfile extends Step {
  readonly id: ProfileId;
}

/** Of a scanned page's sharp print. One bit at the least of these still reads better than grey at the floor. */
export const PRINT_DPI = { full: 250, least: 150 };

export const PROFILES: Record<ProfileId, QualityProfile> = {
  high: { id: "high", jpegQuality: 0.85, maxImageLongSide: 4096, pdfImageDpi: 200, printDpi: null },
  balanced: { id: "balanced", jpegQuality: 0.7, maxImageLongSide: 2560, pdfImageDpi: 150, printDpi: null },
  small: {
    id: "small",
    jpegQuality: 0.5,
    maxImageLongSide: 1600,
    pdfImageDpi: 100,
    printDpi: PRINT_DPI.full,
  },
};

/** No target takes a PDF lower, and there every page is a plain picture. Its long side is an A4 page's at that dpi. */
export const FLOOR: Step = { jpegQuality: 0.4, maxImageLongSide: 842, pdfImageDpi: 72, printDpi: null };

/** How a PDF's images were recoded, as Results tells it. */
export interface StepUsed {
  readonly dpi: number;
  /** Which of the file's pictures now have at most that dpi. "none" where no picture lost detail. */
  readonly holdsFor: "all" | "some" | "none";
  /** The coarsest sharp print layer's, where any page was layered. */
  readonly printDpi: number | null;
  /** How many scanned pages have sharp print, and how many became plain pictures. Null where that was not stored. */
  readonly pages: { readonly sharp: number; readonly plain: number } | null;
  /** A target made it go lower than the chosen profile. */
  readonly isBelowProfile: boolean;
}

export const BYTES_PER_MB = 1_000_000;

/** Reads "1.5" and "1,5" as bytes. Null for an empty field, undefined for anything but a size above zero. */
export function parseTargetMb(text: string): number | null | undefined {
  const typed = text.trim();
  if (typed === "") return null;
  // "1,500" is 1.5 to some people and 1500 to others, so it is not guessed.
  if (!/^\d*[.,]?\d*$/.test(typed) || /^[1-9]\d{0,2}[.,]\d{3}$/.test(typed)) return undefined;
  const bytes = Math.round(Number(typed.replace(",", ".")) * BYTES_PER_MB);
  return bytes > 0 && Number.isSafeInteger(bytes) ? bytes : undefined;
}
