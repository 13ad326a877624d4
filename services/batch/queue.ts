import type { FileItem, Mode } from "@/engine/batch/model";
import type { CancelFlag } from "@/engine/cancelFlag";

import { isItem, withoutSource } from "../history/records";
import { itemFromVersion2 } from "../history/version2";
import { createStoredState, FORMAT_VERSION } from "../storedState";

export interface QueueRow {
  readonly item: FileItem;
  /** Set while the file is being copied and inspected; raising it stops that. */
  readonly checking: CancelFlag | null;
}

interface Lists<Row> extends Record<Mode, readonly Row[]> {
  /** As typed, so that a shortcut can start with a half-typed size. */
  readonly targetText: string;
}

interface Queues extends Lists<QueueRow> {
  /** Files of batches that History could not store. They stay in the stored lists, unseen, until it can. */
  readonly unstored: Record<Mode, readonly FileItem[]>;
}

function reviveRow(item: FileItem): QueueRow {
  if (!isItem(item, "")) throw new Error("The stored list is damaged");
  return { item, checking: null };
}

/** Each tab's list before it is started: the draft batch. */
export const useQueues = createStoredState<Queues, Lists<FileItem>>(
  "drafts",
  ({ version = FORMAT_VERSION, compress = [], clean = [], targetText = "" }) => {
    if (version > FORMAT_VERSION) throw new Error("The stored lists are from a later release");
    const revive = (item: FileItem): QueueRow => reviveRow(version <= 2 ? itemFromVersion2(item) : item);
    return {
      compress: compress.map(revive),
      clean: clean.map(revive),
      targetText: String(targetText),
      unstored: { compress: [], clean: [] },
    };
  },
  (queues) => ({
    compress: itemsToStore(queues, "compress"),
    clean: itemsToStore(queues, "clean"),
    targetText: queues.targetText,
  }),
);

function itemsToStore(queues: Queues, mode: Mode): FileItem[] {
  return [...queues.unstored[mode], ...queues[mode].map(({ item }) => item)].map(withoutSource);
}

export function keepInStoredList(mode: Mode, items: readonly FileItem[]): void {
  dropFromStoredList(items);
  useQueues.setState(({ unstored }) => ({
    unstored: { ...unstored, [mode]: [...unstored[mode], ...items] },
  }));
}

export function dropFromStoredList(items: readonly FileItem[]): void {
  const { compress, clean } = useQueues.getState().unstored;
  if (compress.length + clean.length === 0) return;
  const ids = new Set(items.map(({ id }) => id));
  const stays = ({ id }: FileItem): boolean => !ids.has(id);
  useQueues.setState({ unstored: { compress: compress.filter(stays), clean: clean.filter(stays) } });
}

export function isReady({ item, checking }: QueueRow): boolean {
  return !checking && item.status === "queued";
}

export function canPreview(row: QueueRow): boolean {
  return isReady(row) && row.item.kind === "pdf";
}

/** The selected row if it is a PDF, and with no selection the first PDF. */
export function pdfToPreview(rows: readonly QueueRow[], selectedId: string | undefined): string | null {
  const ids = rows.filter(canPreview).map(({ item }) => item.id);
  return ids.find((id) => id === (selectedId ?? id)) ?? null;
}

export function changeRows(mode: Mode, change: (rows: readonly QueueRow[]) => readonly QueueRow[]): void {
  useQueues.setState((queues) => ({ [mode]: change(queues[mode]) }));
}

/** Takes files off a list, and stops their imports. */
export function takeRows(mode: Mode, fileIds: readonly string[]): FileItem[] {
  const ids = new Set(fileIds);
  const taken = useQueues.getState()[mode].filter(({ item }) => ids.has(item.id));
  changeRows(mode, (rows) => rows.filter(({ item }) => !ids.has(item.id)));
  for (const { checking } of taken) checking?.raise();
  return taken.map(({ item }) => item);
}
