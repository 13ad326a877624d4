/**
 * The one owner of the working copies: no other code deletes one.
 *
 * A copy lasts as long as a row names it. A row with an unfinished file stops naming its copy only by the person's
 * choice: removing the row, pressing Done or deleting the batch. A compressed file's row goes on naming it, for Preview
 * and Try again, until that choice, the tab's next batch or a full disk. Any other row stops when its file ends.
 */
import { type FileItem, hasCopy, hasResult, isUnfinished, type Mode } from "@/engine/batch/model";
import { withJob } from "@/engine/job";

import { allRecords, openRecords, putRecord, recordOf, storeRecord } from "../history/store";
import { host } from "../platform/host";
import { takeRows, useQueues } from "./queue";

/** Deletes the copies of former rows, unless another row names them. What stays by a fault is swept at a launch. */
export function releaseCopies(items: readonly Pick<FileItem, "workingCopyUri">[]): Promise<void> {
  const { compress, clean } = useQueues.getState();
  const rows = [
    ...[...compress, ...clean].map(({ item }) => item),
    ...allRecords().flatMap((record) => (record.isOpen ? record.items : [])),
  ];
  const named = new Set(rows.map((item) => item.workingCopyUri));
  // In slices, since deleting hundreds at once would freeze the screen.
  return withJob(host, {}, async (job) => {
    for (const { workingCopyUri: path } of items) {
      if (path === null || named.has(path)) continue;
      await host.files.remove(path).catch(() => undefined);
      if (job.isDue()) await job.checkpoint();
    }
  });
}

export async function removeRows(mode: Mode, fileIds: readonly string[]): Promise<void> {
  const items = takeRows(mode, fileIds);
  await useQueues.written();
  await releaseCopies(items);
}

/** Stores the batch before it deletes, so that a kill at any moment leaves each file its result or its copy. */
async function keepCopies(batchId: string, keeps: (item: FileItem) => boolean, isOpen = true): Promise<void> {
  const record = recordOf(batchId);
  if (!record) return;
  const items = record.items.map((item) =>
    !hasCopy(item) || keeps(item) ? item : { ...item, workingCopyUri: null },
  );
  putRecord({ ...record, items, isOpen });
  await storeRecord(batchId);
  await releaseCopies(record.items.filter((item, index) => item !== items[index]));
}

export function afterFileEnds(batchId: string, mode: Mode, { reason }: FileItem): Promise<void> {
  const mayTryAgain = mode === "compress" && reason !== "noSpace";
  return keepCopies(batchId, (item) => isUnfinished(item) || (mayTryAgain && hasResult(item)));
}

/** A tab's earlier batches stay open only for their unfinished files. */
export async function beforeBatchRuns(batchId: string, mode: Mode): Promise<void> {
  const earlier = openRecords(mode).filter(({ batch }) => batch.id !== batchId);
  await Promise.all(
    earlier.map(({ batch, items }) => keepCopies(batch.id, isUnfinished, items.some(isUnfinished))),
  );
}

/** Once a list names these files' copies, their batch no longer does. */
export async function afterMovingToList(batchId: string, moved: readonly FileItem[]): Promise<void> {
  const ids = new Set(moved.map(({ id }) => id));
  await keepCopies(batchId, ({ id }) => !ids.has(id));
}

/** Done. The results stay in History. */
export function closeBatch(batchId: string): Promise<void> {
  return keepCopies(batchId, () => false, false);
}
