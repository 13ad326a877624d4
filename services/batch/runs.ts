import { create } from "zustand";

import { type FileItem, hasResult, isUnfinished } from "@/engine/batch/model";
import { runBatch } from "@/engine/batch/runBatch";
import { CancelFlag } from "@/engine/cancelFlag";

import { type BatchRecord, stopped } from "../history/records";
import { changeItems, putRecord, recordOf, storeRecord } from "../history/store";
import { host } from "../platform/host";
import { stayActive } from "../platform/stayActive";
import { hapticOutcome } from "../ui/haptics";
import { t } from "../ui/i18n";
import { announce, showToast } from "../ui/overlays";
import { keepInStoredList } from "./queue";
import { afterFileEnds, beforeBatchRuns } from "./workingCopies";

/** Finer steps would redraw the bar on every slice without visibly moving it. */
const PROGRESS_STEPS = 50;

interface Runs {
  /** One batch runs at a time, whatever its mode. */
  readonly active: { readonly batchId: string; readonly cancel: CancelFlag } | null;
  /** How many files this run has to do. It leaves out what was refused or finished before. */
  readonly fileCount: number;
  readonly endedCount: number;
  /** How far the current file is, from 0 to 1. */
  readonly fileProgress: number;
}

export const useRuns = create<Runs>(() => ({ active: null, fileCount: 0, endedCount: 0, fileProgress: 0 }));

/** Runs a batch's queued files. */
export async function run({ batch, items }: Pick<BatchRecord, "batch" | "items">): Promise<void> {
  const cancel = new CancelFlag();
  const queued = items.filter(({ status }) => status === "queued");
  const fileCount = queued.length;
  useRuns.setState({ active: { batchId: batch.id, cancel }, fileCount, endedCount: 0, fileProgress: 0 });
  putRecord({ batch: { ...batch, state: "running" }, items, isOpen: true });
  // At once, so that the batch is stored ahead of the list that its files have left.
  const stored = storeRecord(batch.id);

  const onItem = async (next: FileItem): Promise<void> => {
    changeItems(batch.id, (item) => (item.id === next.id ? next : item));
    if (next.status === "processing") return;
    useRuns.setState(({ endedCount }) => ({ endedCount: endedCount + 1, fileProgress: 0 }));
    await afterFileEnds(batch.id, batch.mode, next);
  };
  const onProgress = (fraction: number): void => {
    const fileProgress = Math.floor(fraction * PROGRESS_STEPS) / PROGRESS_STEPS;
    if (fileProgress > useRuns.getState().fileProgress) useRuns.setState({ fileProgress });
  };
  await stayActive(async () => {
    if (!(await stored)) keepInStoredList(batch.mode, queued);
    // Not awaited: deleting hundreds of copies must not hold up Cancel.
    void beforeBatchRuns(batch.id, batch.mode);
    await runBatch(host, batch, items, { cancel, onItem, onProgress, onBug: console.error });
    await finish(stopped(recordOf(batch.id) as BatchRecord));
  });
}

async function finish(record: BatchRecord): Promise<void> {
  putRecord(record);
  useRuns.setState({ active: null });
  announce(describeEnding(record));
  hapticOutcome(record.items.every((item) => item.status !== "failed"));
  if (!(await storeRecord(record.batch.id))) showToast(t("history.notStored"));
}

export function describeEnding({ items }: BatchRecord): string {
  const count = items.filter(isUnfinished).length;
  if (count > 0) return t("results.unfinished", { count });
  return t(items.some(hasResult) ? "queue.finished" : "results.none");
}

export function cancelRun(): void {
  const { active } = useRuns.getState();
  const record = active && recordOf(active.batchId);
  if (!record) return;
  active.cancel.raise();
  putRecord({ ...record, batch: { ...record.batch, state: "cancelling" } });
}

/** Carries on with the failed and cancelled files, on the batch's own profile and target. */
export async function resume(batchId: string): Promise<void> {
  const record = recordOf(batchId);
  if (!record?.items.some(isUnfinished) || useRuns.getState().active) return;
  const requeue = (item: FileItem): FileItem =>
    isUnfinished(item) ? { ...item, status: "queued", reason: null } : item;
  await run({ ...record, items: record.items.map(requeue) });
}
