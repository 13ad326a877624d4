import { latin1, latin1Bytes } from "../bytes/fields";
import { concat } from "../bytes/sinks";
import { memorySource } from "../bytes/sources";
import { deflate, inflate, levelFor } from "../bytes/zlib";
import type { Job } from "../job";
import { cleanProfile, isStockText } from "../metadata/icc";
import { Refusal } from "../outcomes";
import { type Chunk, dataOf, type Png } from "./chunks";
import { hasRightCrc } from "./crc";
import { MAX_PROFILE_BYTES } from "./limits";

const MAX_NAME_BYTES = 79;
const PLAIN_NAME = "ICC profile";

type KeptProfile = Chunk & { readonly newData?: Uint8Array; readonly toldOfDevice?: boolean };

/** An iCCP chunk with a cleaned profile and a plain name, or nothing where no viewer could read it. */
export async function keptProfile(png: Png, chunk: Chunk, job: Job): Promise<KeptProfile[]> {
  if (chunk.size > MAX_PROFILE_BYTES) throw new Refusal("tooComplex", "huge colour profile");
  const data = await dataOf(png, chunk);
  const nameEnd = data.subarray(0, MAX_NAME_BYTES + 1).indexOf(0);
  if (nameEnd < 0 || !(await hasRightCrc(png.file, chunk, job))) return [];
  const packedStart = nameEnd + 2;
  const packed = data.subarray(packedStart);
  const profile = await inflate(memorySource(packed), MAX_PROFILE_BYTES, job).catch((error: unknown) => {
    if (error instanceof Refusal && error.reason === "damaged") return null;
    throw error;
  });
  if (!profile) return [];
  const cleaned = cleanProfile(profile);
  const toldOfDevice = cleaned !== profile;
  // The name is free text, such as its owner's display or a path.
  if (!toldOfDevice && isStockText(latin1(data, 0, nameEnd))) return [chunk];
  const newPacked = toldOfDevice ? await deflate(cleaned, levelFor(cleaned.length), job) : packed;
  const newData = concat([latin1Bytes(PLAIN_NAME), data.subarray(nameEnd, packedStart), newPacked]);
  return [{ ...chunk, newData, toldOfDevice }];
}
