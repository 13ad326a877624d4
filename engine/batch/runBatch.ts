import type { CancelFlag } from "../cancelFlag";
import { Job, type JobOptions } from "../job";
import type { Host } from "../ports";
import { nameInPath, resultsFolderOf } from "../sandbox";
import { type BugListener, withFailure } from "./failure";
import { type Batch, type FileItem, hasResult } from "./model";
import { processFile, type UnnamedResult } from "./processFile";
import { resultName } from "./resultName";

export interface RunOptions extends Pick<JobOptions, "onImageKept"> {
  readonly cancel: CancelFlag;
  /** Hears of a row when it starts and when it ends. The next file waits for it, so it can store the row. */
  readonly onItem?: (item: FileItem) => void | Promise<void>;
  /** How far the row that started last is, from 0 to 1. */
  readonly onProgress?: (fraction: number) => void;
  readonly onBug?: BugListener;
}

/** The work on one file, under way. Whoever begins it must end its job. */
interface FileWork {
  readonly job: Job;
  readonly result: Promise<UnnamedResult>;
  /** Never rejects. */
  readonly settled: Promise<unknown>;
}

/**
 * Works through the queued rows in order. A bad file ends its own row and never the batch. Working copies are only
 * read: deleting them is up to the caller.
 */
export async function runBatch(
  host: Host,
  batch: Batch,
  queue: readonly FileItem[],
  { cancel, onItem, onProgress, onBug, onImageKept }: RunOptions,
): Promise<FileItem[]> {
  const items = [...queue];
  const takenNames = items.filter(hasResult).map((item) => nameInPath(item.outUri));
  let current: FileItem;
  const begin = (item: FileItem): FileWork => {
    const job = new Job(host, {
      cancel,
      onImageKept,
      onProgress: (fraction) => item === current && onProgress?.(fraction),
    });
    const result = processFile(item, batch, job);
    return { job, result, settled: result.catch(() => undefined) };
  };

  let ahead: FileWork | null = null;
  for (const [index, item] of items.entries()) {
    if (item.status !== "queued") continue;
    if (cancel.isRaised) break;
    await onItem?.({ ...item, status: "processing" });
    current = item;
    const work: FileWork = ahead ?? begin(item);
    // The codec has a thread of its own, so it takes the next photo while this one is finished here.
    const overlaps = batch.mode === "compress" && isQueuedPhoto(item) && isQueuedPhoto(items[index + 1]);
    ahead = overlaps ? begin(items[index + 1]) : null;
    items[index] = await publish(work, batch, item, takenNames).catch((error: unknown) =>
      withFailure(item, error, onBug),
    );
    await onItem?.(items[index]);
  }
  await ahead?.settled;
  await ahead?.job.end();
  return items.map((item) => (item.status === "queued" ? { ...item, status: "cancelled" } : item));
}

/** PDFs and PNGs hold too much memory to be worked on two at a time. */
function isQueuedPhoto(item: FileItem | undefined): boolean {
  return item?.status === "queued" && item.kind !== "pdf" && item.kind !== "png";
}

async function publish(
  { job, result }: FileWork,
  batch: Batch,
  item: FileItem,
  takenNames: string[],
): Promise<FileItem> {
  try {
    const { file, kind, changes } = await result;
    const name = resultName(item.name, batch.mode, kind, takenNames);
    const outUri = `${resultsFolderOf(batch.id)}/${name}`;
    await job.publish(file.path, outUri);
    takenNames.push(name);
    return { ...item, ...changes, reason: null, outUri, outBytes: file.size };
  } finally {
    await job.end();
  }
}
