import { intlFormat } from "date-fns/intlFormat";

import { type Batch, type FileItem, hasResult, type Mode } from "@/engine/batch/model";
import { CATEGORIES } from "@/engine/format";
import { BYTES_PER_MB } from "@/engine/profiles";

import { i18n, t } from "./i18n";

const UNITS = ["bytes", "kilobytes", "megabytes", "gigabytes"] as const;

const DATE_AND_TIME = {
  year: "numeric",
  month: "short",
  day: "numeric",
  hour: "numeric",
  minute: "2-digit",
} as const;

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

export function describeValidTarget(): string {
  return t("controls.targetInvalid", { example: 1.5 });
}

/** Rounded down, so that a file with any bytes left never reads as 100% saved. */
export function formatSaving(inBytes: number, outBytes: number): string {
  return t("results.percentSaved", {
    percent: Math.max(0, Math.floor((100 * (inBytes - outBytes)) / inBytes)),
  });
}

export function formatDate(iso: string): string {
  return intlFormat(iso, DATE_AND_TIME, { locale: i18n.language });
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

/** Once a file has a result, the facts are the result's. */
export function formatResultFacts(mode: Mode, item: FileItem): string {
  if (!hasResult(item)) return formatFacts(item);
  const { inBytes, outBytes } = item;
  if (mode === "clean") return formatFacts({ ...item, inBytes: outBytes });
  return joinFacts([
    formatSizeChange(inBytes, outBytes),
    formatSaving(inBytes, outBytes),
    formatPixels(item.outWidthPx, item.outHeightPx),
  ]);
}

/** The first name, and how many more there are. */
export function formatNames(items: readonly FileItem[]): string {
  const name = items[0]?.name ?? "";
  return items.length > 1 ? t("common.andMore", { name, count: items.length - 1 }) : name;
}

/** Empty for Clean. */
export function formatSettings({ profile, targetBytes }: Batch): string {
  return joinFacts([
    profile && t(`profiles.${profile}`),
    targetBytes !== null && t("controls.chosenTarget", { target: formatTarget(targetBytes) }),
  ]);
}

/** What tells a batch from any other. */
export function formatBatch({ batch, items }: { batch: Batch; items: readonly FileItem[] }): string {
  return joinFacts([
    formatNames(items),
    formatDate(batch.createdAt),
    t(`tabs.${batch.mode}`),
    formatSettings(batch),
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
