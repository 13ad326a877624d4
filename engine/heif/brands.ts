import { hasText, latin1, readUint } from "../bytes/fields";

/** What the ftyp box says that a file is; null for video, AVIF and all else. */
export function heifKindOf(head: Uint8Array): "heic" | "heif" | null {
  if (!hasText(head, "ftyp", 4)) return null;
  const brands: string[] = latin1(head, 8, readUint(head, 0, 4)).match(/.{4}/gs) ?? [];
  if (brands.includes("avif") || brands.includes("avis")) return null;
  if (/^hei[cxms]$/.test(brands[0])) return "heic";
  return brands.some((brand) => /^(mif1|hei[cxms])$/.test(brand)) ? "heif" : null;
}
