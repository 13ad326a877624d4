import type { Codec } from "@/engine/ports";

import type { CodecReply, WorkerRequest } from "./codecWorker";
import { readBlob, writeBlob } from "./files";
import { scriptUrl } from "./libraries";

/** An abandoned call keeps its worker busy, so the next call may need another. */
const idleWorkers: Worker[] = [];

async function convertInWorker(request: WorkerRequest): Promise<Blob> {
  const worker = idleWorkers.pop() ?? new Worker(await scriptUrl("codecWorker.js"));
  const reply = await new Promise<CodecReply>((resolve) => {
    worker.onmessage = (event: MessageEvent<CodecReply>) => resolve(event.data);
    worker.onerror = (event) => {
      event.preventDefault();
      resolve({ error: event.message });
    };
    worker.postMessage(request);
  });
  if ("error" in reply || !reply.isReusable) worker.terminate();
  else idleWorkers.push(worker);
  if ("error" in reply) throw new Error(reply.error);
  return reply.picture;
}

/** A worker stands for the thread on which a phone's codec runs. */
export const codec: Codec = {
  writesHeic: false,
  async convert(conversion, output) {
    await writeBlob(output, await convertInWorker({ conversion, file: await readBlob(conversion.input) }));
  },
};
