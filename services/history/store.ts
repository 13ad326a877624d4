import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";

import { type FileItem, type Mode, totalsOf } from "@/engine/batch/model";

import { type BatchRecord, decodeRecord, encodeRecord } from "./records";

const KEY_PREFIX = "batch/";

interface History {
  /** By batch id. The running batch is here too, so that a killed app finds it again. */
  readonly records: Readonly<Partial<Record<string, BatchRecord>>>;
  /** Records that could not be read. They and their files are left alone until History is cleared. */
  readonly unreadableIds: readonly string[];
}

export const useHistory = create<History>(() => ({ records: {}, unreadableIds: [] }));

export function recordOf(batchId: string): BatchRecord | undefined {
  return useHistory.getState().records[batchId];
}

export function allRecords({ records }: Pick<History, "records"> = useHistory.getState()): BatchRecord[] {
  return Object.values(records) as BatchRecord[];
}

/** Newest first. */
export function openRecords(mode: Mode, history: History = useHistory.getState()): BatchRecord[] {
  return allRecords(history)
    .filter(({ batch, isOpen }) => isOpen && batch.mode === mode)
    .sort(newestFirst);
}

export function newestFirst(a: BatchRecord, b: BatchRecord): number {
  return a.batch.createdAt < b.batch.createdAt ? 1 : -1;
}

export async function loadHistory(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const records: Record<string, BatchRecord> = {};
  const unreadableIds: string[] = [];
  // One key at a time: a row that Android cannot read would fail a whole multiGet.
  const texts = await Promise.all(keys.map((key) => AsyncStorage.getItem(key).catch(() => null)));
  keys.forEach((key, index) => {
    const id = key.slice(KEY_PREFIX.length);
    const record = decodeRecord(id, texts[index]);
    if (record) records[id] = record;
    else unreadableIds.push(id);
  });
  useHistory.setState({ records, unreadableIds });
}

/** In memory only; `storeRecord` makes it last. */
export function putRecord({ batch, items, isOpen }: BatchRecord): void {
  const record = { batch: { ...batch, ...totalsOf(items) }, items, isOpen };
  useHistory.setState(({ records }) => ({ records: { ...records, [batch.id]: record } }));
}

/** Does nothing when the batch has been deleted meanwhile. */
export function changeItems(batchId: string, change: (item: FileItem) => FileItem): void {
  const record = recordOf(batchId);
  if (record) putRecord({ ...record, items: record.items.map(change) });
}

/** False when the device would not take it. */
export async function storeRecord(batchId: string): Promise<boolean> {
  const record = recordOf(batchId);
  try {
    if (record) await AsyncStorage.setItem(KEY_PREFIX + batchId, encodeRecord(record));
    return true;
  } catch {
    return false;
  }
}

/** Throws, and forgets none, when the device would not delete them. */
export async function forgetRecords(batchIds: readonly string[]): Promise<void> {
  await AsyncStorage.multiRemove(batchIds.map((id) => KEY_PREFIX + id));
  const gone = new Set(batchIds);
  useHistory.setState(({ records, unreadableIds }) => ({
    records: Object.fromEntries(Object.entries(records).filter(([id]) => !gone.has(id))),
    unreadableIds: unreadableIds.filter((id) => !gone.has(id)),
  }));
}
