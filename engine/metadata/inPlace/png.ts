import { latin1Bytes, uintBytes } from "../../bytes/fields";
import { concat } from "../../bytes/sinks";
import { CRC_BYTES, dataOf, listChunks } from "../../png/chunks";
import { chunkCrc } from "../../png/crc";
import { classifyChunk, newBudget } from "../../png/findings";
import type { Source } from "../../ports";
import { SLICE_BYTES } from "../limits";
import { isPadding } from "../padding";
import { type Blanking, drawingBlock, partOf, patched } from "./blanking";

const DRAWING_TYPE =
  /^(IHDR|PLTE|IDAT|IEND|tRNS|acTL|fcTL|fdAT|gAMA|cHRM|sRGB|cICP|mDC[Vv]|cLL[Ii]|pHYs|sBIT|bKGD)$/;
/** A profile, which is packed, or a critical chunk that we do not know. */
const DOUBTFUL_TYPE = /^(iCCP|[A-Z])/;
/** A private type, which viewers skip (PNG clause 5.4). */
const FILLER = "juNk";

/** For a PNG that is cut off or damaged. */
export async function blankPng(file: Source, blanking: Blanking): Promise<void> {
  const { job, found, patches } = blanking;
  const { chunks, end } = await listChunks(file);
  if (!(await isPadding(partOf(file, { start: end, end: file.size }), job))) blanking.isPartial = true;
  const budget = newBudget();
  for (const chunk of chunks) {
    const { type, start, size } = chunk;
    const body = partOf(file, { start, end: start + size });
    if (job.isDue()) await job.checkpoint();
    if (DRAWING_TYPE.test(type) || (type === FILLER && (await isPadding(body, job)))) continue;
    if (DOUBTFUL_TYPE.test(type)) {
      blanking.isPartial = true;
      continue;
    }
    await classifyChunk({ file }, chunk, budget, found, job);
    const kept = drawingBlock(await dataOf({ file }, chunk, type === "eXIf" ? SLICE_BYTES : 0), body.size);
    const newType = kept.length > 0 ? type : FILLER;
    const crc = await chunkCrc(newType, patched(body, [{ start: 0, end: size, bytes: kept }]), job);
    patches.push(
      { start: start - newType.length, end: start + size, bytes: concat([latin1Bytes(newType), kept]) },
      { start: start + size, end: start + size + CRC_BYTES, bytes: uintBytes(crc, CRC_BYTES) },
    );
  }
}
