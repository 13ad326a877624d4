/**
 * The one owner of the working copies: no other code deletes one.
 *
 * A copy lasts as long as a row names it. A row with an unfinished file stops naming its copy only by the person's
 * choice: removing the row, pressing Done or deleting the batch. A compressed file's row goes on naming it, for Preview
 * and Try again, until that choice, the tab's next batch or a full disk. Any other row stops when its file ends.
 */
import { type FileItem, hasCopy, hasResult, isUnfinished, type Mode } from "@/engine/batch/model";
import { withJob } from "@/engine/job";

import { isFinished } from "../history/records";
import { allRecords, forgetRecords, openRecords, putRecord, recordOf, storeRecord } from "../history/store";
import { host } from "../platform/host";
import { dropFromStoredList, takeRows, useQueues } from "./queue";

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

/**
 * Stores the batch before it deletes, so that a kill at any moment leaves each file its result or its copy. False when
 * it could not be stored: the batch then keeps its copies.
 */
async function keepCopies(
  batchId: string,
  keeps: (item: FileItem) => boolean,
  isOpen = true,
): Promise<boolean> {
  const record = recordOf(batchId);
  if (!record) return true;
  const items = record.items.map((item) =>
    !hasCopy(item) || keeps(item) ? item : { ...item, workingCopyUri: null },
  );
  putRecord({ ...record, items, isOpen });
  const released = record.items.filter((item, index) => item !== items[index]);
  if (!(await storeRecord(batchId))) {
    takeCopiesBack(batchId, released, record.isOpen);
    return false;
  }
  dropFromStoredList(items);
  await releaseCopies(released);
  return true;
}

function takeCopiesBack(batchId: string, released: readonly FileItem[], isOpen: boolean): void {
  const record = recordOf(batchId);
  if (!record) return;
  const paths = new Map(released.map(({ id, workingCopyUri }) => [id, workingCopyUri]));
  const items = record.items.map((item) => {
    const workingCopyUri = paths.get(item.id);
    return workingCopyUri ? { ...item, workingCopyUri } : item;
  });
  putRecord({ ...record, items, isOpen });
}

export async function afterFileEnds(batchId: string, mode: Mode, { reason }: FileItem): Promise<void> {
  const mayTryAgain = mode === "compress" && reason !== "noSpace";
  await keepCopies(batchId, (item) => isUnfinished(item) || (mayTryAgain && hasResult(item)));
}

/** A tab's earlier batches stay open only for their unfinished files. */
export async function beforeBatchRuns(batchId: string, mode: Mode): Promise<void> {
  const earlier = openRecords(mode).filter(({ batch }) => batch.id !== batchId);
  await Promise.all(
    earlier.map(({ batch, items }) => keepCopies(batch.id, isUnfinished, items.some(isUnfinished))),
  );
}

/** Once a stored list names these files' copies, their batch no longer does. Those with no result leave it. */
export async function afterMovingToList(batchId: string, moved: readonly FileItem[]): Promise<void> {
  dropFromStoredList(moved);
  const record = (await useQueues.written()) && recordOf(batchId);
  if (!record || !isFinished(record)) return;
  const ids = new Set(moved.map(({ id }) => id));
  const items = record.items.filter((item) => hasResult(item) || !ids.has(item.id));
  if (items.length === 0) return forgetRecords([batchId]).catch(() => undefined);
  putRecord({ ...record, items });
  await keepCopies(batchId, ({ id }) => !ids.has(id));
}

/** Done. The results stay in History. False when that could not be stored, and the batch stays open. */
export function closeBatch(batchId: string): Promise<boolean> {
  return keepCopies(batchId, () => false, false);
}
