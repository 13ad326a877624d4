export const PROFILE_IDS = ["high", "balanced", "small"] as const;
export type ProfileId = (typeof PROFILE_IDS)[number];

/** How far a PDF's images are shrunk. */
export interface Step {
  readonly jpegQuality: number;
  readonly pdfImageDpi: number;
  /** In a PDF, for a page that is only a wrapper around a photo. */
  readonly maxImageLongSide: number;
}

export interface QualityProfile extends Step {
  readonly id: ProfileId;
}

export const PROFILES: Record<ProfileId, QualityProfile> = {
  high: { id: "high", jpegQuality: 0.85, maxImageLongSide: 4096, pdfImageDpi: 200 },
  balanced: { id: "balanced", jpegQuality: 0.7, maxImageLongSide: 2560, pdfImageDpi: 150 },
  small: { id: "small", jpegQuality: 0.5, maxImageLongSide: 1600, pdfImageDpi: 100 },
};

/** No target takes a PDF lower. Its long side is an A4 page's at that dpi. */
export const FLOOR: Step = { jpegQuality: 0.4, maxImageLongSide: 842, pdfImageDpi: 72 };

/** How a PDF's images were recoded, as Results tells it. */
export interface StepUsed {
  readonly dpi: number;
  /** Of the sharp print layer, where any page was layered. */
  readonly printDpi: number | null;
  /** A target made it go lower than the chosen profile. */
  readonly isBelowProfile: boolean;
}

/** The steps run evenly from the floor through the three profiles, and one's dpi names it. */
export function stepAt(pdfImageDpi: number): Step {
  const marks = [FLOOR, PROFILES.small, PROFILES.balanced, PROFILES.high];
  const next = Math.max(
    1,
    marks.findIndex((mark) => mark.pdfImageDpi >= pdfImageDpi),
  );
  const [low, high] = [marks[next - 1], marks[next]];
  const share = (pdfImageDpi - low.pdfImageDpi) / (high.pdfImageDpi - low.pdfImageDpi);
  const between = (key: keyof Step): number => low[key] + share * (high[key] - low[key]);
  return {
    jpegQuality: Math.round(100 * between("jpegQuality")) / 100,
    maxImageLongSide: Math.round(between("maxImageLongSide")),
    pdfImageDpi,
  };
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
