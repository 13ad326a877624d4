import type { CancelFlag } from "../cancelFlag";
import type { Host } from "../ports";
import { nameInPath, resultsFolderOf } from "../sandbox";
import { type Attempt, type AttemptOptions, beginAttempt } from "./attempt";
import { type BugListener, withFailure } from "./failure";
import { type Batch, type FileItem, hasResult } from "./model";
import { resultName } from "./resultName";
import { releaseWorkingCopies, releaseWorkingCopy } from "./workingCopy";

export interface RunOptions extends AttemptOptions {
  readonly cancel: CancelFlag;
  /** Hears of a row when it starts and when it ends. The next file waits for it, so it can store the row. */
  readonly onItem?: (item: FileItem) => void | Promise<void>;
  /** Hears of all rows once work has stopped. Deleting hundreds of cancelled copies takes longer, so it follows. */
  readonly onStopped?: (items: readonly FileItem[]) => void | Promise<void>;
  readonly onBug?: BugListener;
}

/** Works through the queued rows in order. A bad file ends its own row and never the batch. */
export async function runBatch(
  host: Host,
  batch: Batch,
  queue: readonly FileItem[],
  options: RunOptions,
): Promise<FileItem[]> {
  const items = [...queue];
  const takenNames = items.filter(hasResult).map((item) => nameInPath(item.outUri));
  let ahead: Attempt | null = null;
  for (const [index, item] of items.entries()) {
    if (item.status !== "queued") continue;
    if (options.cancel.isRaised) break;
    await options.onItem?.({ ...item, status: "processing" });
    const attempt = ahead ?? beginAttempt(host, batch, item, options);
    ahead = null;
    if (batch.mode === "compress" && isQueuedPhoto(item) && isQueuedPhoto(items[index + 1])) {
      // The codec has a thread of its own, so it takes the next photo while this one is finished here.
      await attempt.codecIsFree;
      ahead = beginAttempt(host, batch, items[index + 1], { ...options, onProgress: undefined });
    }
    const ended = await publish(attempt, batch, item, takenNames).catch((error: unknown) =>
      withFailure(item, error, options.onBug),
    );
    items[index] = needsWorkingCopy(ended) ? ended : { ...ended, workingCopyUri: "" };
    await options.onItem?.(items[index]);
    // Only once the row is stored, so that a kill at any moment leaves either its result or a copy for Retry.
    if (!needsWorkingCopy(ended)) await releaseWorkingCopy(host.files, ended);
  }
  await ahead?.settled;
  await ahead?.job.end();

  const isCancelled = (item: FileItem): boolean => item.status === "queued";
  const rows = items.map((item): FileItem =>
    isCancelled(item) ? { ...item, status: "cancelled", workingCopyUri: "" } : item,
  );
  await options.onStopped?.(rows);
  await releaseWorkingCopies(host, items.filter(isCancelled));
  return rows;
}

/** PDFs and PNGs hold too much memory to be worked on two at a time. */
function isQueuedPhoto(item: FileItem | undefined): boolean {
  return item?.status === "queued" && item.kind !== "pdf" && item.kind !== "png";
}

/** Retry needs it, and so does Preview, to show a compressed PDF beside its original. */
function needsWorkingCopy(item: FileItem): boolean {
  return item.status === "failed" || item.step !== null;
}

async function publish(
  attempt: Attempt,
  batch: Batch,
  item: FileItem,
  takenNames: string[],
): Promise<FileItem> {
  try {
    const { file, kind, changes } = await attempt.draft;
    const name = resultName(item.name, batch.mode, kind, takenNames);
    const outUri = `${resultsFolderOf(batch.id)}/${name}`;
    await attempt.job.publish(file.path, outUri);
    takenNames.push(name);
    return { ...item, ...changes, reason: null, outUri, outBytes: file.size };
  } finally {
    await attempt.job.end();
  }
}
