import { randomUUID } from "node:crypto";

import { importFile, type ImportOptions } from "@/engine/batch/importFile";
import { type Batch, type FileItem, newItem } from "@/engine/batch/model";
import { runBatch, type RunOptions } from "@/engine/batch/runBatch";
import type { Host, Original } from "@/engine/ports";

export type Request = Pick<Batch, "mode" | "profile" | "targetBytes" | "signedConfirmed"> &
  ImportOptions &
  RunOptions;

interface Queue {
  readonly items: readonly FileItem[];
  start(): Promise<FileItem[]>;
}

/** The app's import and validation, without the screens. */
export async function importFiles(
  host: Host,
  originals: readonly Original[],
  request: Request,
): Promise<Queue> {
  const { mode, profile, targetBytes, signedConfirmed } = request;
  const batch: Batch = {
    id: randomUUID(),
    mode,
    profile,
    targetBytes,
    signedConfirmed,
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
  return { items, start: () => runBatch(host, batch, items, request) };
}

export async function runFiles(
  host: Host,
  originals: readonly Original[],
  request: Request,
): Promise<FileItem[]> {
  return (await importFiles(host, originals, request)).start();
}
