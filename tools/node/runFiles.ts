import { randomUUID } from "node:crypto";

import { importFile } from "@/engine/batch/importFile";
import { type Batch, type FileItem, newItem } from "@/engine/batch/model";
import { runBatch, type RunOptions } from "@/engine/batch/runBatch";
import type { Host, Original } from "@/engine/ports";

export type Request = Pick<Batch, "mode" | "profile" | "targetBytes"> & RunOptions;

/** The app's import, validation and batch runner, without the screens. */
export async function runFiles(
  host: Host,
  originals: readonly Original[],
  request: Request,
): Promise<FileItem[]> {
  const { mode, profile, targetBytes } = request;
  const batch: Batch = {
    id: randomUUID(),
    mode,
    profile,
    targetBytes,
    createdAt: new Date().toISOString(),
    state: "running",
    totalInBytes: 0,
    totalOutBytes: 0,
  };
  const items: FileItem[] = [];
  for (const original of originals) {
    const blank = newItem(randomUUID(), batch.id, original.name, original.uri);
    items.push(await importFile(host, original, blank, request));
  }
  return runBatch(host, batch, items, request);
}
