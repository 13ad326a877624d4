import { zlibSync } from "fflate";

import { hasText, latin1Bytes } from "@/engine/bytes/fields";
import { concat, MemorySink } from "@/engine/bytes/sinks";
import { memorySource } from "@/engine/bytes/sources";
import { colourOf } from "@/engine/heif/colour";
import { parseHeif } from "@/engine/heif/parse";
import type { Job } from "@/engine/job";
import { RGB, RGBA } from "@/engine/png/header";
import { writeStoredPng } from "@/engine/png/write";

import { decodeHeif } from "./libheif";
import { convertToSrgb } from "./primaries";
import { zlib } from "./zlib";

const PROFILE_SPACE_AT = 16;

/** On a thread of its own there is nothing to pause for, and the one file is written to memory. */
function jobWritingTo(sink: MemorySink): Job {
  const job: Pick<Job, "isDue" | "checkpoint" | "write" | "withZlib" | "crc32"> = {
    isDue: () => false,
    checkpoint: async () => undefined,
    write: (extension, fill) => fill(sink).then(() => extension),
    withZlib: (open, work) => work(open(zlib)),
    crc32: zlib.crc32,
  };
  return job as Job;
}

/**
 * The upright primary picture as an uncompressed PNG, for codecs that read no HEVC. libheif applies no colours,
 * so a profile goes along for the codec to apply, and primaries given by a code are converted here.
 */
export async function heifToPng(file: Uint8Array): Promise<Uint8Array<ArrayBuffer>> {
  const png = new MemorySink();
  const job = jobWritingTo(png);
  const heif = await parseHeif(memorySource(file), job);
  const { profile, primaries } = colourOf(heif);
  const { width, height, channels, rows } = await decodeHeif(file, heif.primary.id);

  const header = { width, height, depth: 8, colourType: channels === 4 ? RGBA : RGB };
  const hasProfile = profile !== null && hasText(profile, "RGB ", PROFILE_SPACE_AT);
  const chunks = hasProfile
    ? [{ type: "iCCP", data: concat([latin1Bytes("icc\0\0"), zlibSync(profile)]) }]
    : [];
  await writeStoredPng({ header, chunks }, job, async (sink) => {
    for (const row of rows) {
      if (!hasProfile) convertToSrgb(row, channels, primaries);
      await sink.write(row);
    }
  });
  return png.bytes() as Uint8Array<ArrayBuffer>;
}
