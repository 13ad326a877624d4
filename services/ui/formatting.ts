import { format } from "date-fns/format";

import type { FileItem } from "@/engine/batch/model";
import { type Language, LANGUAGES } from "@/locales";

import { i18n, t } from "./i18n";

const UNITS = ["bytes", "kilobytes", "megabytes", "gigabytes"] as const;

/** Decimal units, like the target field and the limits of mail services. */
export function formatSize(bytes: number): string {
  const rounded = Number(bytes.toPrecision(3));
  const power = Math.min(UNITS.length - 1, Math.floor((String(rounded).length - 1) / 3));
  return t(`sizes.${UNITS[power]}`, { value: rounded / 1000 ** power });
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

export function formatFacts({ kind, inBytes, widthPx, heightPx, pageCount }: FileItem): string {
  return joinFacts([
    kind && kind.toUpperCase(),
    inBytes > 0 && formatSize(inBytes),
    widthPx !== null && t("common.pixels", { width: widthPx, height: heightPx }),
    pageCount !== null && t("common.pages", { count: pageCount }),
  ]);
}

export function formatFoundCategories(item: FileItem): string {
  return item.findings
    .filter((finding) => finding.present)
    .map((finding) => t(`metadata.categories.${finding.category}`))
    .join(", ");
}

export function formatSizeChange(inBytes: number, outBytes: number): string {
  return t("results.sizes", { before: formatSize(inBytes), after: formatSize(outBytes) });
}
