import { create } from "zustand";

import { importFile } from "@/engine/batch/importFile";
import { type Mode, newItem } from "@/engine/batch/model";
import { CancelFlag } from "@/engine/cancelFlag";
import type { Original } from "@/engine/ports";

import { newId } from "../ids";
import { host } from "../platform/host";
import { pickers } from "../platform/pickers";
import type { Pickers } from "../platform/types";
import { t } from "../ui/i18n";
import { currentRoute, currentTab, goHome, navigationRef } from "../ui/navigation";
import { showSheet, showToast, withSystemSheet } from "../ui/overlays";
import { changeRows, type QueueRow } from "./queue";
import { useRuns } from "./runs";
import { releaseCopies } from "./workingCopies";

interface Imports {
  /** Files are imported one after another. */
  readonly last: Promise<void>;
  /** The photo picker's answer can come long after its sheet has gone, while iCloud loads. */
  readonly awaitedPhotos: { readonly mode: Mode } | null;
}

export const useImports = create<Imports>(() => ({ last: Promise.resolve(), awaitedPhotos: null }));

function receivingMode(): Mode {
  return currentTab() === "clean" ? "clean" : "compress";
}

export function pick(picker: keyof Pickers): Promise<void> {
  const mode = receivingMode();
  const askedFrom = currentRoute().key;
  const isPhotos = picker === "pickPhotos";
  return withSystemSheet(t(isPhotos ? "queue.photosFailed" : "queue.pickerFailed"), async () => {
    const awaited = { mode };
    if (isPhotos) useImports.setState({ awaitedPhotos: awaited });
    try {
      const originals = await pickers[picker]();
      // A late answer must not pull the person away from where they have gone meanwhile.
      list(originals, mode, navigationRef.isReady() && currentRoute().key === askedFrom);
    } finally {
      if (useImports.getState().awaitedPhotos === awaited) useImports.setState({ awaitedPhotos: null });
    }
  });
}

/** Lists files from another app. */
export function receive(originals: readonly Original[]): void {
  list(originals, receivingMode(), true);
}

/** During a batch they wait for the next one. */
function list(originals: readonly Original[], mode: Mode, mayNavigate: boolean): void {
  if (originals.length === 0) return;
  void enqueue(mode, originals);
  if (!mayNavigate || useRuns.getState().active)
    return showToast(t("queue.added", { count: originals.length }));
  showSheet(null);
  goHome(mode);
}

/** Lists the files at once, then copies and inspects them. */
export function enqueue(mode: Mode, originals: readonly Original[]): Promise<void> {
  const added = originals.map((original) => ({
    item: newItem(newId(), "", original.name, original.uri),
    checking: new CancelFlag(),
  }));
  changeRows(mode, (rows) => [...withoutFailed(rows, originals), ...added]);
  const replaceRow = (next: QueueRow): void =>
    changeRows(mode, (rows) => rows.map((row) => (row.item.id === next.item.id ? next : row)));

  const last = useImports.getState().last.then(async () => {
    for (const [index, { item, checking }] of added.entries()) {
      const imported = await importFile(host, originals[index], item, {
        mode,
        cancel: checking,
        onFacts: (withFacts) => replaceRow({ item: withFacts, checking }),
        onBug: console.error,
      });
      if (checking.isRaised) await releaseCopies([imported]);
      else replaceRow({ item: imported, checking: null });
    }
  });
  useImports.setState({ last });
  return last;
}

/** A row that says to add its file again makes way when that is done. */
function withoutFailed(rows: readonly QueueRow[], originals: readonly Original[]): QueueRow[] {
  const names = originals.map(({ name }) => name);
  return rows.filter(({ item }) => {
    const index = item.status === "failed" ? names.indexOf(item.name) : -1;
    if (index >= 0) names.splice(index, 1);
    return index < 0;
  });
}
