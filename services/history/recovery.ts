import { type FileItem, hasCopy, hasResult, type Mode, MODES } from "@/engine/batch/model";
import { RESULTS_FOLDER, resultsFolderOf, SCRATCH_FOLDER, WORK_FOLDER } from "@/engine/sandbox";

import { changeRows, useQueues } from "../batch/queue";
import { releaseCopies } from "../batch/workingCopies";
import { host } from "../platform/host";
import { type BatchRecord, isFinished, stopped } from "./records";
import { allRecords, loadHistory, putRecord, storeRecord, useHistory } from "./store";

/**
 * Loads the lists and History, and settles what a killed app left behind: files in mid-work become failed, and
 * whatever no row names is deleted. Gives the batch that was running, if one was.
 */
export async function recover(): Promise<BatchRecord | undefined> {
  const listsWereRead = await useQueues.load();
  // If History cannot be read at all, this throws and nothing is swept: every result would look orphaned.
  await loadHistory();
  const copies = await pathsIn(WORK_FOLDER);
  const onDisk = new Set<string | null>(copies);
  const withRealCopy = (item: FileItem): FileItem =>
    onDisk.has(item.workingCopyUri) ? item : { ...item, workingCopyUri: null };

  const interrupted = allRecords().find((record) => !isFinished(record));
  for (const record of allRecords()) {
    if (isFinished(record) && !record.isOpen) continue;
    putRecord(stopped({ ...record, items: record.items.map(withRealCopy) }));
    await storeRecord(record.batch.id);
    const results = record.items.filter(hasResult).map((item) => item.outUri);
    await sweep(resultsFolderOf(record.batch.id), results);
  }
  if (listsWereRead) for (const mode of MODES) settleList(mode, withRealCopy);

  const { records, unreadableIds } = useHistory.getState();
  await sweep(RESULTS_FOLDER, [...Object.keys(records), ...unreadableIds].map(resultsFolderOf));
  // What could not be read may name any of them.
  if (listsWereRead && unreadableIds.length === 0) {
    await releaseCopies(copies.map((workingCopyUri) => ({ workingCopyUri })));
  }
  await host.files.remove(SCRATCH_FOLDER);
  return interrupted;
}

function settleList(mode: Mode, withRealCopy: (item: FileItem) => FileItem): void {
  if (useQueues.getState()[mode].length === 0) return;
  // A kill just after Start leaves its files in the stored list as well as in their batch.
  const started = new Set(allRecords().flatMap(({ items }) => items.map(({ id }) => id)));
  changeRows(mode, (rows) =>
    rows
      .map(({ item }) => withRealCopy(item))
      .filter(({ id }) => !started.has(id))
      .map((item) => ({
        item:
          item.status === "queued" && !hasCopy(item)
            ? { ...item, status: "failed", reason: "interrupted" }
            : item,
        checking: null,
      })),
  );
}

async function pathsIn(folder: string): Promise<string[]> {
  return (await host.files.list(folder)).map((name) => `${folder}/${name}`);
}

async function sweep(folder: string, keep: readonly string[]): Promise<void> {
  // Apple's file systems may list an accented name in its other Unicode form.
  const kept = new Set(keep.map((path) => path.normalize()));
  for (const path of await pathsIn(folder)) if (!kept.has(path.normalize())) await host.files.remove(path);
}
