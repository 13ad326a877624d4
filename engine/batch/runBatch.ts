import type { CancelFlag } from "../cancelFlag";
import { withJob } from "../job";
import { Refusal } from "../outcomes";
import type { Host } from "../ports";
import { nameInPath, resultsFolderOf } from "../sandbox";
import { type BugListener, withFailure } from "./failure";
import { type Batch, type FileItem, hasResult } from "./model";
import { cleanFile, compressFile } from "./processFile";
import { resultName } from "./resultName";
import { releaseWorkingCopy } from "./workingCopy";

export interface RunOptions {
  readonly cancel: CancelFlag;
  /** Whether the person agreed to break signatures. */
  readonly signedConfirmed: boolean;
  /** Hears of a row when it starts and when it ends. The next file waits for it, so it can store the row. */
  readonly onItem?: (item: FileItem) => void | Promise<void>;
  /** How far the current file is, from 0 to 1. */
  readonly onProgress?: (fraction: number) => void;
  readonly onBug?: BugListener;
}

/** Works through the queued rows, one at a time. A bad file ends its own row and never the batch. */
export async function runBatch(
  host: Host,
  batch: Batch,
  queue: readonly FileItem[],
  options: RunOptions,
): Promise<FileItem[]> {
  const items = [...queue];
  const takenNames = items.filter(hasResult).map((item) => nameInPath(item.outUri));
  for (const [index, item] of items.entries()) {
    if (item.status !== "queued") continue;
    if (options.cancel.isRaised) break;
    await options.onItem?.({ ...item, status: "processing" });
    const ended = await runFile(host, batch, item, takenNames, options);
    items[index] = needsWorkingCopy(ended) ? ended : { ...ended, workingCopyUri: "" };
    await options.onItem?.(items[index]);
    // Only once the row is stored, so that a kill at any moment leaves either its result or a copy for Retry.
    if (!needsWorkingCopy(ended)) await releaseWorkingCopy(host.files, ended);
  }
  return cancelQueued(host, items);
}

/** In slices, since deleting hundreds of copies at once would freeze the screen. */
function cancelQueued(host: Host, items: FileItem[]): Promise<FileItem[]> {
  return withJob(host, {}, async (job) => {
    for (const [index, item] of items.entries()) {
      if (item.status !== "queued") continue;
      items[index] = await releaseWorkingCopy(host.files, { ...item, status: "cancelled" });
      await job.checkpoint();
    }
    return items;
  });
}

/** Retry needs it, and so does Preview, to show a compressed PDF beside its original. */
function needsWorkingCopy(item: FileItem): boolean {
  return item.status === "failed" || item.step !== null;
}

async function runFile(
  host: Host,
  batch: Batch,
  item: FileItem,
  takenNames: string[],
  { cancel, signedConfirmed, onProgress, onBug }: RunOptions,
): Promise<FileItem> {
  try {
    return await withJob(host, { cancel, onProgress }, async (job) => {
      if (item.kind === null) throw new Refusal("unknownType");
      if (item.isSigned && !signedConfirmed) throw new Refusal("signedUnconfirmed");
      const valid = { ...item, kind: item.kind };
      const draft = await (batch.mode === "clean" ? cleanFile(valid, job) : compressFile(valid, batch, job));
      const name = resultName(item.name, batch.mode, draft.kind, takenNames);
      const outUri = `${resultsFolderOf(batch.id)}/${name}`;
      await job.publish(draft.file.path, outUri);
      takenNames.push(name);
      return { ...item, ...draft.changes, reason: null, outUri, outBytes: draft.file.size };
    });
  } catch (error) {
    return withFailure(item, error, onBug);
  }
}
