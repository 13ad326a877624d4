import { hasText, latin1, readUint } from "../bytes/fields";
import type { Category, MetadataReport } from "../format";
import { SLICE_BYTES } from "./limits";
import { classifyXmpSlice } from "./xmp";

const TAG_MARKER = 0x1c;
const MAX_RECORDS = 5000;

/** By record number times 1000, plus dataset number (IPTC IIM 4.2, chapters 5 and 6). */
const DATASETS: readonly (readonly [Category, readonly number[]])[] = [
  ["location", [2026, 2027, 2090, 2092, 2095, 2100, 2101]],
  ["dates", [1070, 1080, 2030, 2035, 2037, 2038, 2055, 2060, 2062, 2063]],
  ["author", [2080, 2085, 2110, 2115, 2116, 2118, 2122]],
  ["software", [2065, 2070]],
];

/** Photoshop's image resources, by id. */
const IPTC_RESOURCE = 0x0404;
const XMP_RESOURCE = 0x0424;
const RESOURCES: Record<number, Category | undefined> = {
  0x0409: "thumbnail",
  0x040c: "thumbnail",
  0x0421: "software",
};

/** Sorts bare IPTC datasets. */
export function classifyIptc(block: Uint8Array, report: MetadataReport): void {
  report.categories.add("xmp");
  let at = block.indexOf(TAG_MARKER);
  for (let count = 0; block[at] === TAG_MARKER && count < MAX_RECORDS; count++) {
    const dataset = block[at + 1] * 1000 + block[at + 2];
    const length = readUint(block, at + 3, 2);
    const row = DATASETS.find(([, datasets]) => datasets.includes(dataset));
    if (row && /[^\0 ]/.test(latin1(block, at + 5, at + 5 + Math.min(length, 64))))
      report.categories.add(row[0]);
    at += 5 + length;
  }
}

/** Sorts "8BIM" resources, with or without the "Photoshop 3.0" prefix, or else bare IPTC datasets. */
export function classifyPhotoshop(block: Uint8Array, report: MetadataReport): void {
  if (block[0] === TAG_MARKER) return classifyIptc(block, report);
  report.categories.add("xmp");
  const bodies = new Map<number, Uint8Array>();
  let at = latin1(block, 0, 32).indexOf("8BIM");
  for (let count = 0; hasText(block, "8BIM", at) && count < MAX_RECORDS; count++) {
    // The name and the body are each padded to an even length.
    const start = at + 6 + ((block[at + 6] + 2) & ~1) + 4;
    const length = readUint(block, start - 4, 4);
    bodies.set(readUint(block, at + 4, 2), block.subarray(start, start + Math.min(length, SLICE_BYTES)));
    at = start + length + (length % 2);
  }
  for (const [id, body] of bodies) {
    const category = RESOURCES[id];
    if (category) report.categories.add(category);
    if (id === IPTC_RESOURCE) classifyIptc(body, report);
    if (id === XMP_RESOURCE) classifyXmpSlice(body, report);
  }
}
