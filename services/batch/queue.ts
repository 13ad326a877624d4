import { create } from "zustand";

import { importFile } from "@/engine/batch/importFile";
import { type FileItem, type Mode, newItem } from "@/engine/batch/model";
import { releaseWorkingCopy } from "@/engine/batch/workingCopy";
import { CancelFlag } from "@/engine/cancelFlag";
import type { Original } from "@/engine/ports";

import { newId } from "../ids";
import { host } from "../platform/host";

export interface QueueRow {
  readonly item: FileItem;
  /** Set while the file is being copied and inspected; raising it stops that. */
  readonly checking: CancelFlag | null;
}

interface Queues extends Record<Mode, readonly QueueRow[]> {
  /** As typed, so that a shortcut can start with a half-typed size. */
  readonly targetText: string;
}

export const useQueues = create<Queues>(() => ({ compress: [], clean: [], targetText: "" }));

export function isReady({ item, checking }: QueueRow): boolean {
  return !checking && item.status === "queued";
}

export function canPreview(row: QueueRow): boolean {
  return isReady(row) && row.item.kind === "pdf";
}

/** The selected PDF, else the first. */
export function pdfToPreview(rows: readonly QueueRow[], selectedId: string | undefined): string | null {
  const ids = rows.filter(canPreview).map(({ item }) => item.id);
  return ids.find((id) => id === selectedId) ?? ids[0] ?? null;
}

let imports = Promise.resolve();

/** Lists the files at once, then copies and inspects them one after another. */
export function enqueue(mode: Mode, originals: readonly Original[]): Promise<void> {
  const rows = originals.map((original) => ({
    item: newItem(newId(), "", original.name, original.uri),
    checking: new CancelFlag(),
  }));
  useQueues.setState((queues) => ({ [mode]: [...queues[mode], ...rows] }));
  imports = imports.then(async () => {
    for (const [index, { item, checking }] of rows.entries()) {
      const imported = await importFile(host, originals[index], item, {
        mode,
        cancel: checking,
        onFacts: (withFacts) => replaceRow(mode, { item: withFacts, checking }),
        onBug: console.error,
      });
      if (checking.isRaised) await releaseWorkingCopy(host.files, imported);
      else replaceRow(mode, { item: imported, checking: null });
    }
  });
  return imports;
}

function replaceRow(mode: Mode, next: QueueRow): void {
  useQueues.setState((queues) => ({
    [mode]: queues[mode].map((row) => (row.item.id === next.item.id ? next : row)),
  }));
}

/** Hands rows, and the care of their working copies, to the caller. */
export function takeRows(mode: Mode, fileIds: readonly string[]): QueueRow[] {
  const ids = new Set(fileIds);
  const rows = useQueues.getState()[mode];
  useQueues.setState({ [mode]: rows.filter(({ item }) => !ids.has(item.id)) });
  return rows.filter(({ item }) => ids.has(item.id));
}

export async function removeRow(mode: Mode, fileId: string): Promise<void> {
  for (const { item, checking } of takeRows(mode, [fileId])) {
    if (checking) checking.raise();
    else await releaseWorkingCopy(host.files, item);
  }
}
