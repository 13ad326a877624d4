import type { CompressSettings } from "../../format";
import type { Job, OpenFile } from "../../job";
import { FLOOR, type Step } from "../../profiles";
import { findPlacements } from "../images/recoder";
import { PdfDocument } from "../read/document";
import { LOWEST_LEVEL, stepAt } from "../target/ladder";
import { planBelow, roomFor, type Scales } from "../target/plan";
import { Recodings } from "../target/recodings";
import { SAMPLED_SHARE, type Sizes, sizesOf } from "../target/sizes";

/** What Start is expected to make of a file. */
export interface Forecast {
  /** To be given to `extractPage`. Where the sample leaves doubt, it is the worse of the steps that Start may take. */
  readonly step: Step;
  /** Never above the original's. */
  readonly bytes: number;
  /** Null without a target. */
  readonly fitsTarget: boolean | null;
  readonly isBelowProfile: boolean;
  /** Whether the target may cost scanned pages their sharp print. */
  readonly costsSharpPrint: boolean;
}

/** Sharp print is shown only if it would still fit with the estimate off by this many times its margin. */
const SHARP_PRINT_CAUTION = 2;

/** Two pages say little of a merged scan, so a draft is made for this share of the target. */
const DRAFT_SHARE = 0.75;

/** With a target, `onDraft` first hears a step from only two pages' work. */
export async function forecast(
  file: OpenFile,
  { profile, targetBytes }: CompressSettings,
  job: Job,
  onDraft?: (step: Step) => void,
): Promise<Forecast> {
  const doc = await PdfDocument.open(file, job);
  const recodings = new Recodings(doc, await findPlacements(doc));
  const told = (outlook: Outlook): Forecast => {
    const bytes = Math.min(file.size, Math.round(outlook.bytes));
    const isBelowProfile = outlook.step.pdfImageDpi < profile.pdfImageDpi;
    return {
      ...outlook,
      bytes,
      isBelowProfile,
      fitsTarget: targetBytes === null ? null : bytes <= targetBytes,
    };
  };
  if (targetBytes === null || file.size <= targetBytes || recodings.placements.size === 0) {
    onDraft?.(profile);
    const sizes = await sizesOf(recodings, SAMPLED_SHARE.forEstimate);
    const bytes = sizes.otherBytes + (await sizes.estimate(profile.pdfImageDpi, 1));
    return told({ step: profile, bytes, costsSharpPrint: false });
  }
  const sizes = await sizesOf(recodings, SAMPLED_SHARE.forTarget);
  if (onDraft && !sizes.isSampledWhole) {
    const rough = await sizesOf(recodings, SAMPLED_SHARE.forDraft, sizes.otherBytes);
    onDraft((await outlookOf(rough, profile, targetBytes * DRAFT_SHARE)).step);
  }
  return told(await outlookOf(sizes, profile, targetBytes));
}

type Outlook = Pick<Forecast, "step" | "bytes" | "costsSharpPrint">;

/** Follows Start's own plan. Only a few images are measured; of many, the estimate at its worst stands in for that. */
async function outlookOf(sizes: Sizes, profile: Step, targetBytes: number): Promise<Outlook> {
  const { otherBytes, isSampledWhole } = sizes;
  const scales = isSampledWhole ? sizes : guessing(sizes);
  const expectedAt = (level: number): Promise<number> =>
    isSampledWhole ? sizes.measure(level, Infinity) : sizes.estimate(level);
  const profileLevel = profile.pdfImageDpi;
  // As in Start, the profile is the first step that the sample is tried at, so both search from the same facts.
  await sizes.estimate(profileLevel);
  if ((await scales.measure(profileLevel, Infinity)) <= roomFor(sizes, targetBytes)) {
    return { step: profile, bytes: otherBytes + (await expectedAt(profileLevel)), costsSharpPrint: false };
  }

  const { level, maxBytes } = await planBelow(scales, profileLevel, targetBytes);
  const bytes = await expectedAt(level);
  const atWorst = async (): Promise<number> =>
    isSampledWhole ? bytes : (await sizes.estimate(LOWEST_LEVEL)) * (1 + SHARP_PRINT_CAUTION * sizes.margin);
  const costsSharpPrint = stepAt(level).printDpi !== null && sizes.hasLayers && (await atWorst()) > maxBytes;
  const least = bytes > maxBytes ? Math.max(maxBytes, await sizes.expectSmallest()) : bytes;
  return { step: costsSharpPrint ? FLOOR : stepAt(level), bytes: otherBytes + least, costsSharpPrint };
}

function guessing(sizes: Sizes): Scales {
  return {
    otherBytes: sizes.otherBytes,
    margin: sizes.margin,
    estimate: (level) => sizes.estimate(level),
    measure: async (level) => (await sizes.estimate(level)) * (1 + sizes.margin),
    measureSmallest: () => sizes.expectSmallest(),
  };
}
