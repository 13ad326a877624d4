import { format } from "date-fns/format";

import type { FileItem } from "@/engine/batch/model";
import { CATEGORIES } from "@/engine/format";
import { BYTES_PER_MB } from "@/engine/profiles";
import { type Language, LANGUAGES } from "@/locales";

import { i18n, t } from "./i18n";

const UNITS = ["bytes", "kilobytes", "megabytes", "gigabytes"] as const;

const USUAL_DIGITS = 3;
/** Enough for every byte of any size. */
const ALL_DIGITS = 16;

function roundedTo(digits: number, bytes: number): number {
  return Number(bytes.toPrecision(digits));
}

/** Decimal units, like the target field and the limits of mail services. */
function formatExactSize(bytes: number): string {
  const power = Math.min(UNITS.length - 1, Math.floor((String(bytes).length - 1) / 3));
  return t(`sizes.${UNITS[power]}`, { value: bytes / 1000 ** power, maximumFractionDigits: 3 * power });
}

export function formatSize(bytes: number): string {
  return formatExactSize(roundedTo(USUAL_DIGITS, bytes));
}

/** Never rounded: it is what the person typed. */
export const formatTarget = formatExactSize;

/** The size gets as many digits as it takes to read as more than the target. */
export function formatTargetMiss(targetBytes: number, bytes: number): { target: string; size: string } {
  let digits = USUAL_DIGITS;
  while (digits < ALL_DIGITS && roundedTo(digits, bytes) <= targetBytes) digits++;
  return { target: formatTarget(targetBytes), size: formatExactSize(roundedTo(digits, bytes)) };
}

/** As it would be typed. A fourth decimal keeps "1.125" from being refused as a number that people read in two ways. */
export function formatTargetText(targetBytes: number): string {
  return (targetBytes / BYTES_PER_MB)
    .toLocaleString(i18n.language, { useGrouping: false, maximumFractionDigits: 6 })
    .replace(/^[1-9]\d*[.,]\d{3}$/, "$&0");
}

/** Rounded down, so that a file with any bytes left never reads as 100% saved. */
export function formatSaving(inBytes: number, outBytes: number): string {
  return t("results.percentSaved", {
    percent: Math.max(0, Math.floor((100 * (inBytes - outBytes)) / inBytes)),
  });
}

export function formatDate(iso: string): string {
  return format(iso, "PPp", { locale: LANGUAGES[i18n.language as Language].dates });
}

export function joinFacts(facts: readonly (string | false | null)[]): string {
  return facts.filter(Boolean).join(" · ");
}

export function formatPixels(width: number | null, height: number | null): string | null {
  return width === null ? null : t("common.pixels", { width, height });
}

export function formatFacts({ kind, inBytes, widthPx, heightPx, pageCount }: FileItem): string {
  return joinFacts([
    kind && kind.toUpperCase(),
    inBytes > 0 && formatSize(inBytes),
    formatPixels(widthPx, heightPx),
    pageCount !== null && t("common.pages", { count: pageCount }),
  ]);
}

export function formatFoundCategories(items: readonly FileItem[]): string {
  const found = items.flatMap(({ findings }) => findings).filter(({ present }) => present);
  return CATEGORIES.filter((category) => found.some((finding) => finding.category === category))
    .map((category) => t(`metadata.categories.${category}`))
    .join(", ");
}

export function formatSizeChange(inBytes: number, outBytes: number): string {
  return t("results.sizes", { before: formatSize(inBytes), after: formatSize(outBytes) });
}
