import { Job, type JobOptions } from "../job";
import { Refusal } from "../outcomes";
import type { Codec, Host } from "../ports";
import type { Batch, FileItem } from "./model";
import { cleanFile, compressFile, type Draft } from "./processFile";

export interface AttemptOptions extends JobOptions {
  /** Whether the person agreed to break signatures. */
  readonly signedConfirmed: boolean;
}

/** The work on one file, under way. Whoever begins it must end its job. */
export interface Attempt {
  readonly job: Job;
  readonly draft: Promise<Draft>;
  /** Never rejects. */
  readonly settled: Promise<unknown>;
  /** Its first codec call has ended, or the work has. */
  readonly codecIsFree: Promise<unknown>;
}

export function beginAttempt(host: Host, batch: Batch, item: FileItem, options: AttemptOptions): Attempt {
  let onConverted: () => void;
  const converted = new Promise<void>((resolve) => (onConverted = resolve));
  const codec: Codec = {
    writesHeic: host.codec.writesHeic,
    convert: (conversion, output) => host.codec.convert(conversion, output).finally(onConverted),
  };
  const job = new Job({ ...host, codec }, options);
  const draft = makeDraft(batch, item, options.signedConfirmed, job);
  const settled = draft.catch(() => undefined);
  return { job, draft, settled, codecIsFree: Promise.race([converted, settled]) };
}

async function makeDraft(batch: Batch, item: FileItem, signedConfirmed: boolean, job: Job): Promise<Draft> {
  if (item.kind === null) throw new Refusal("unknownType");
  if (item.isSigned && !signedConfirmed) throw new Refusal("signedUnconfirmed");
  const valid = { ...item, kind: item.kind };
  return batch.mode === "clean" ? cleanFile(valid, job) : compressFile(valid, batch, job);
}
