import { latin1Bytes } from "../bytes/fields";
import { copyInto, subSource } from "../bytes/sources";
import type { Job } from "../job";
import { Refusal } from "../outcomes";
import { CRC_BYTES, HEAD_BYTES, type Png } from "./chunks";
import { hasRightCrc } from "./crc";
import { SIGNATURE } from "./header";
import type { KeptChunk } from "./kept";
import { writeChunk } from "./write";

/** Neither our inflating nor a phone's codec tells of a flipped bit, and a result would hide it under fresh checksums. */
export async function checkIntact(png: Png, chunks: readonly KeptChunk[], job: Job): Promise<void> {
  for (const chunk of chunks) {
    if (!chunk.newData && !(await hasRightCrc(png.file, chunk, job))) {
      throw new Refusal("damaged", `bad CRC in ${chunk.type}`);
    }
  }
}

/** Writes a scratch PNG of just these chunks, and gives its path. */
export function copyChunks({ file }: Png, chunks: readonly KeptChunk[], job: Job): Promise<string> {
  return job.write("png", async (sink) => {
    await sink.write(latin1Bytes(SIGNATURE));
    for (const { type, start, size, newData } of chunks) {
      if (newData) await writeChunk(sink, { type, data: newData }, job);
      else await copyInto(sink, subSource(file, start - HEAD_BYTES, HEAD_BYTES + size + CRC_BYTES));
    }
  });
}
