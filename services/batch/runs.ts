import { create } from "zustand";

import type { FileItem, Mode } from "@/engine/batch/model";
import { runBatch } from "@/engine/batch/runBatch";
import { canRetry, releaseWorkingCopies } from "@/engine/batch/workingCopy";
import { CancelFlag } from "@/engine/cancelFlag";

import { type BatchRecord, isFinished } from "../history/records";
import { changeItems, putRecord, recordOf, storeRecord } from "../history/store";
import { host } from "../platform/host";
import { stayActive } from "../platform/stayActive";
import { hapticOutcome } from "../ui/haptics";
import { t } from "../ui/i18n";
import { announce, showToast } from "../ui/overlays";

/** Finer steps would redraw the bar on every slice without visibly moving it. */
const PROGRESS_STEPS = 50;

interface Runs {
  /** One batch runs at a time, whatever its mode. */
  readonly active: { readonly batchId: string; readonly cancel: CancelFlag } | null;
  /** How far the current file is, from 0 to 1. */
  readonly fileProgress: number;
  /** Each tab's latest batch, until the person leaves its results. Only these hold working copies. */
  readonly openBatchIds: Readonly<Partial<Record<Mode, string>>>;
}

export const useRuns = create<Runs>(() => ({ active: null, fileProgress: 0, openBatchIds: {} }));

/** Makes a batch its tab's open one, and closes the one before. */
export function openBatch({ batch }: BatchRecord): void {
  const previous = useRuns.getState().openBatchIds[batch.mode];
  if (previous && previous !== batch.id) void closeBatch(previous);
  useRuns.setState(({ openBatchIds }) => ({ openBatchIds: { ...openBatchIds, [batch.mode]: batch.id } }));
}

/** Deletes the working copies that Retry and Preview needed. The results stay in History. */
export async function closeBatch(batchId: string): Promise<void> {
  const record = recordOf(batchId);
  if (!record || !isFinished(record) || useRuns.getState().openBatchIds[record.batch.mode] !== batchId)
    return;
  useRuns.setState(({ openBatchIds }) => ({
    openBatchIds: { ...openBatchIds, [record.batch.mode]: undefined },
  }));
  changeItems(batchId, (item) => ({ ...item, workingCopyUri: "" }));
  await releaseWorkingCopies(host, record.items);
  await storeRecord(batchId);
}

/** Runs a batch's queued files. Any signed PDF among them has been confirmed. */
export async function run({ batch, items }: BatchRecord): Promise<void> {
  const cancel = new CancelFlag();
  useRuns.setState({ active: { batchId: batch.id, cancel }, fileProgress: 0 });
  putRecord({ batch: { ...batch, state: "running" }, items });
  openBatch({ batch, items });

  const onItem = async (next: FileItem): Promise<void> => {
    changeItems(batch.id, (item) => (item.id === next.id ? next : item));
    useRuns.setState({ fileProgress: 0 });
    if (next.status !== "processing") await storeRecord(batch.id);
  };
  const onProgress = (fraction: number): void => {
    const fileProgress = Math.floor(fraction * PROGRESS_STEPS) / PROGRESS_STEPS;
    if (fileProgress > useRuns.getState().fileProgress) useRuns.setState({ fileProgress });
  };
  const onStopped = async (ended: readonly FileItem[]): Promise<void> => {
    // A cancel that came as the last file ended has cancelled nothing.
    const state = ended.some((item) => item.status === "cancelled") ? "cancelled" : "done";
    putRecord({ batch: { ...batch, state }, items: ended });
    useRuns.setState({ active: null });
    announce(t("queue.finished"));
    hapticOutcome(ended.every((item) => item.status !== "failed"));
    if (!(await storeRecord(batch.id))) showToast(t("history.notStored"));
  };
  await stayActive(async () => {
    await storeRecord(batch.id);
    await runBatch(host, batch, items, {
      cancel,
      signedConfirmed: true,
      onItem,
      onProgress,
      onStopped,
      onBug: console.error,
    });
  });
}

export function cancelRun(): void {
  const { active } = useRuns.getState();
  const record = active && recordOf(active.batchId);
  if (!record) return;
  active.cancel.raise();
  putRecord({ ...record, batch: { ...record.batch, state: "cancelling" } });
}

export async function retryFailed(batchId: string): Promise<void> {
  const record = recordOf(batchId);
  if (!record || useRuns.getState().active) return;
  const requeue = (item: FileItem): FileItem =>
    canRetry(item) ? { ...item, status: "queued", reason: null } : item;
  await run({ ...record, items: record.items.map(requeue) });
}
