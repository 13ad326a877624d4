import { type Batch, FILE_STATUSES, type FileItem, hasCopy, MODES } from "@/engine/batch/model";
import { resultsFolderOf, WORK_FOLDER } from "@/engine/sandbox";

import { FORMAT_VERSION } from "../storedState";
import { fromVersion1 } from "./version1";
import { itemFromVersion2 } from "./version2";

export interface BatchRecord {
  readonly batch: Batch;
  readonly items: readonly FileItem[];
  /** Its tab still leads to it. Only an open batch holds working copies. */
  readonly isOpen: boolean;
}

export function isFinished({ batch }: BatchRecord): boolean {
  return batch.state === "done" || batch.state === "cancelled";
}

/** Ends a batch whose work has stopped: what was not reached is cancelled, or failed if nobody asked to stop. */
export function stopped(record: BatchRecord): BatchRecord {
  const ending: Partial<FileItem> =
    record.batch.state === "cancelling"
      ? { status: "cancelled" }
      : { status: "failed", reason: "interrupted" };
  const items = record.items.map((item) =>
    item.status === "queued" || item.status === "processing" ? { ...item, ...ending } : item,
  );
  // A cancel that came as the last file ended has cancelled nothing.
  const state = items.some((item) => item.status === "cancelled") ? "cancelled" : "done";
  return { ...record, batch: { ...record.batch, state }, items };
}

/** Where an original lives says something about its owner, and nothing needs it later. */
export function withoutSource(item: FileItem): FileItem {
  return { ...item, sourceUri: "" };
}

export function encodeRecord({ batch, items, isOpen }: BatchRecord): string {
  return JSON.stringify({ version: FORMAT_VERSION, batch, items: items.map(withoutSource), isOpen });
}

/** Null for a record that is damaged, or from a later release. */
export function decodeRecord(id: string, text: string | null): BatchRecord | null {
  try {
    const stored = JSON.parse(text ?? "");
    if (![1, 2, FORMAT_VERSION].includes(stored.version)) return null;
    const { batch, isOpen, ...rest } = stored.version === 1 ? fromVersion1(stored) : stored;
    const items: FileItem[] = stored.version <= 2 ? rest.items.map(itemFromVersion2) : rest.items;
    return isBatch(batch, id) && items.every((item) => isItem(item, id)) ? { batch, items, isOpen } : null;
  } catch {
    return null;
  }
}

function isBatch(batch: Batch, id: string): boolean {
  return (
    batch.id === id &&
    MODES.includes(batch.mode) &&
    [Date.parse(batch.createdAt), batch.totalInBytes, batch.totalOutBytes].every(Number.isFinite)
  );
}

/** Throws for some kinds of damage. */
export function isItem(item: FileItem, batchId: string): boolean {
  return (
    typeof item.name === "string" &&
    FILE_STATUSES.includes(item.status) &&
    Number.isFinite(item.inBytes) &&
    [item.notes, item.keptAttachments].every(Array.isArray) &&
    item.findings.every((finding) => typeof finding.category === "string") &&
    (!hasCopy(item) || isIn(WORK_FOLDER, item.workingCopyUri)) &&
    (item.outUri === null || (isIn(resultsFolderOf(batchId), item.outUri) && Number.isFinite(item.outBytes)))
  );
}

/** Stored paths get deleted and shared, so each must name a file right inside its own folder. */
function isIn(folder: string, path: string): boolean {
  return path.startsWith(`${folder}/`) && /^[^./][^/]*$/.test(path.slice(folder.length + 1));
}
