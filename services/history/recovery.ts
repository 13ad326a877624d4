import { type FileItem, hasResult } from "@/engine/batch/model";
import { canRetry } from "@/engine/batch/workingCopy";
import { RESULTS_FOLDER, resultsFolderOf, SCRATCH_FOLDER, WORK_FOLDER } from "@/engine/sandbox";

import { host } from "../platform/host";
import { type BatchRecord, isFinished } from "./records";
import { allRecords, putRecord, storeRecord, useHistory } from "./store";

/**
 * Settles what a killed app left behind: unfinished files become failed, and whatever no record names is deleted.
 * Gives the batches that should be shown again.
 */
export async function recoverAndSweep(): Promise<BatchRecord[]> {
  const copies = new Set(await pathsIn(WORK_FOLDER));
  const toShow: BatchRecord[] = [];
  for (const record of allRecords()) {
    if (isFinished(record) && record.items.every((item) => item.workingCopyUri === "")) continue;
    const settled = settle(record, copies);
    putRecord(settled);
    await storeRecord(record.batch.id);
    const results = settled.items.filter(hasResult).map((item) => item.outUri);
    await sweep(resultsFolderOf(record.batch.id), results);
    if (!isFinished(record) || settled.items.some(canRetry)) toShow.push(settled);
  }

  const { records, unreadableIds } = useHistory.getState();
  await sweep(RESULTS_FOLDER, [...Object.keys(records), ...unreadableIds].map(resultsFolderOf));
  await sweep(
    WORK_FOLDER,
    toShow.flatMap(({ items }) => items.map((item) => item.workingCopyUri)),
  );
  await host.files.remove(SCRATCH_FOLDER);
  return toShow;
}

function settle({ batch, items }: BatchRecord, copies: ReadonlySet<string>): BatchRecord {
  const wasCancelled = batch.state === "cancelling" || batch.state === "cancelled";
  const unfinished: Partial<FileItem> = wasCancelled
    ? { status: "cancelled" }
    : { status: "failed", reason: "interrupted" };
  return {
    batch: { ...batch, state: wasCancelled ? "cancelled" : "done" },
    items: items.map((stored) => {
      const item = ["queued", "processing"].includes(stored.status) ? { ...stored, ...unfinished } : stored;
      return canRetry(item) && copies.has(item.workingCopyUri) ? item : { ...item, workingCopyUri: "" };
    }),
  };
}

async function pathsIn(folder: string): Promise<string[]> {
  return (await host.files.list(folder)).map((name) => `${folder}/${name}`);
}

async function sweep(folder: string, keep: readonly string[]): Promise<void> {
  // Apple's file systems may list an accented name in its other Unicode form.
  const kept = new Set(keep.map((path) => path.normalize()));
  for (const path of await pathsIn(folder)) if (!kept.has(path.normalize())) await host.files.remove(path);
}
