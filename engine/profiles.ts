export const PROFILE_IDS = ["high", "balanced", "small"] as const;
export type ProfileId = (typeof PROFILE_IDS)[number];

/** A rung of the PDF target-size ladder: the three profiles, then the floor. */
export type StepId = ProfileId | "floor";

export interface Step {
  readonly id: StepId;
  readonly jpegQuality: number;
  readonly pdfImageDpi: number;
}

export interface QualityProfile extends Step {
  readonly id: ProfileId;
  readonly maxImageLongSide: number;
}

export const PROFILES: Record<ProfileId, QualityProfile> = {
  high: { id: "high", jpegQuality: 0.85, maxImageLongSide: 4096, pdfImageDpi: 200 },
  balanced: { id: "balanced", jpegQuality: 0.7, maxImageLongSide: 2560, pdfImageDpi: 150 },
  small: { id: "small", jpegQuality: 0.5, maxImageLongSide: 1600, pdfImageDpi: 100 },
};

/** How a PDF's images were recoded, as Results tells it. */
export interface StepUsed {
  readonly dpi: number;
  /** Of the sharp print layer, where any page was layered. */
  readonly printDpi: number | null;
  /** A target made it go lower than the chosen profile. */
  readonly isBelowProfile: boolean;
}

export const STEPS: Record<StepId, Step> = {
  ...PROFILES,
  floor: { id: "floor", jpegQuality: 0.4, pdfImageDpi: 72 },
};

const MAX_TRIES = 3;

/** The profile itself, and with a target the two steps below it. */
export function stepsToTry(profile: ProfileId, hasTarget: boolean): Step[] {
  const first = PROFILE_IDS.indexOf(profile);
  return Object.values(STEPS).slice(first, first + (hasTarget ? MAX_TRIES : 1));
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
