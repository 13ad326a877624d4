import { type Batch, FILE_STATUSES, type FileItem } from "@/engine/batch/model";
import { resultsFolderOf, WORK_FOLDER } from "@/engine/sandbox";

import { FORMAT_VERSION } from "../storedState";

export interface BatchRecord {
  readonly batch: Batch;
  readonly items: readonly FileItem[];
}

export function isFinished({ batch }: BatchRecord): boolean {
  return batch.state === "done" || batch.state === "cancelled";
}

/** Where an original lives says something about its owner, and nothing needs it later. */
export function encodeRecord({ batch, items }: BatchRecord): string {
  const stored = items.map((item) => ({ ...item, sourceUri: "" }));
  return JSON.stringify({ version: FORMAT_VERSION, batch, items: stored });
}

/** Null for a record that is damaged, or from a later release. */
export function decodeRecord(id: string, text: string | null): BatchRecord | null {
  try {
    const { version, batch, items } = JSON.parse(text ?? "") as BatchRecord & { version: number };
    const isWhole =
      version === FORMAT_VERSION && isBatch(batch, id) && items.every((item) => isItem(item, id));
    return isWhole ? { batch, items } : null;
  } catch {
    return null;
  }
}

function isBatch(batch: Batch, id: string): boolean {
  return (
    batch.id === id &&
    ["compress", "clean"].includes(batch.mode) &&
    [Date.parse(batch.createdAt), batch.totalInBytes, batch.totalOutBytes].every(Number.isFinite)
  );
}

function isItem(item: FileItem, batchId: string): boolean {
  return (
    typeof item.name === "string" &&
    FILE_STATUSES.includes(item.status) &&
    Number.isFinite(item.inBytes) &&
    Array.isArray(item.notes) &&
    item.findings.every((finding) => typeof finding.category === "string") &&
    (item.workingCopyUri === "" || isIn(WORK_FOLDER, item.workingCopyUri)) &&
    (item.outUri === null || (isIn(resultsFolderOf(batchId), item.outUri) && Number.isFinite(item.outBytes)))
  );
}

/** Stored paths get deleted and shared, so each must name a file right inside its own folder. */
function isIn(folder: string, path: string): boolean {
  return path.startsWith(`${folder}/`) && /^[^./][^/]*$/.test(path.slice(folder.length + 1));
}
