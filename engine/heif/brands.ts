import { hasText, latin1, readUint } from "../bytes/fields";

/** The major brand, then the compatible ones. */
export function brandsOf(head: Uint8Array): string[] {
  const fields: string[] = latin1(head, 8, readUint(head, 0, 4)).match(/[^]{4}/g) ?? [];
  // The second field is a version number.
  return fields.filter((_, index) => index !== 1);
}

/** What the ftyp box says that a file is; null for video, AVIF and all else. */
export function heifKindOf(head: Uint8Array): "heic" | "heif" | null {
  if (!hasText(head, "ftyp", 4)) return null;
  const brands = brandsOf(head);
  if (brands.includes("avif") || brands.includes("avis")) return null;
  if (/^hei[cxms]$/.test(brands[0])) return "heic";
  return brands.some((brand) => /^(mif1|hei[cxms])$/.test(brand)) ? "heif" : null;
}

const KEPT_BRAND = /^(hei[cxms]|mif[12]|miaf|MiH[ABE]|MiPr|tmap|avci|pred)$/;

/** Without those of makers and of tracks. The major brand stays first, and every HEIF file is "mif1". */
export function cleanBrands([major, ...compatible]: readonly string[]): string[] {
  const kept = [...compatible, "mif1"].filter((brand) => KEPT_BRAND.test(brand));
  return [KEPT_BRAND.test(major) ? major : "mif1", ...new Set(kept)];
}
