import { readUint, uintBytes } from "../bytes/fields";
import { concat } from "../bytes/sinks";
import { isSideways } from "../metadata/drawing";
import { dataOf, leadingChunk, type Png } from "./chunks";
import type { KeptChunk } from "./kept";
import type { NewChunk } from "./write";

export const COLOUR_TYPES = ["iCCP", "sRGB", "gAMA", "cHRM", "cICP"];

async function contentsOf(png: Png, chunks: readonly KeptChunk[]): Promise<NewChunk[]> {
  const contents: NewChunk[] = [];
  for (const chunk of chunks) {
    contents.push({ type: chunk.type, data: chunk.newData ?? (await dataOf(png, chunk)) });
  }
  return contents;
}

/** One that follows the picture has no effect, and must not gain one by being moved ahead of it. */
export function colourChunks(png: Png, kept: readonly KeptChunk[]): Promise<NewChunk[]> {
  const inForce = kept.filter(({ type }) => COLOUR_TYPES.includes(type) && leadingChunk(png, type));
  return contentsOf(png, inForce);
}

/** Only some viewers turn a picture by an eXIf that follows it, so that one stays for each to decide. */
export function lateOrientation(png: Png, kept: readonly KeptChunk[]): Promise<NewChunk[]> {
  const late = kept.filter(({ type }) => type === "eXIf" && !leadingChunk(png, type));
  return contentsOf(png, late);
}

/** Keeps the size in print, and the half size at which a Retina screenshot is shown. */
export async function density(
  png: Png,
  kept: readonly KeptChunk[],
  orientation: number,
  scale: number,
): Promise<NewChunk[]> {
  const chunk = kept.find(({ type }) => type === "pHYs");
  if (!chunk) return [];
  const data = await dataOf(png, chunk);
  // With no unit, the two numbers only give the pixels' shape.
  const factor = data[8] === 1 ? scale : 1;
  const offsets = isSideways(orientation) ? [4, 0] : [0, 4];
  const densities = offsets.map((at) => uintBytes(Math.round(readUint(data, at, 4) * factor), 4));
  return [{ type: "pHYs", data: concat([...densities, data.subarray(8)]) }];
}
