import { create } from "zustand";

import { kindOfResult, KINDS } from "@/engine/batch/kinds";
import { type FileItem, type FinishedItem, hasResult } from "@/engine/batch/model";

import { changeItems, recordOf, storeRecord } from "../history/store";
import { outbox } from "../platform/outbox";
import type { OutgoingFile } from "../platform/types";
import { hapticOutcome } from "../ui/haptics";
import { t } from "../ui/i18n";
import { confirm, showToast, withSystemSheet } from "../ui/overlays";

function outgoing({ outUri }: FinishedItem): OutgoingFile {
  return { path: outUri, mimeType: KINDS[kindOfResult(outUri)].mimeType };
}

export function imageResults(items: readonly FileItem[]): FinishedItem[] {
  return items.filter(hasResult).filter((item) => item.kind !== "pdf");
}

interface Sending {
  readonly sharing: Promise<unknown> | null;
  /** Null unless images are being saved to Photos. */
  readonly saving: Promise<void> | null;
}

export const useSending = create<Sending>(() => ({ sharing: null, saving: null }));

/** Until then, a share sheet or a save to Photos may still be reading results. */
export function sendingEnds(): Promise<unknown> {
  const { sharing, saving } = useSending.getState();
  return Promise.all([sharing, saving]);
}

export function share(results: readonly FinishedItem[]): Promise<void> {
  const sheet = withSystemSheet(t("results.shareFailed"), () => outbox.share(results.map(outgoing)));
  useSending.setState(({ sharing }) => ({ sharing: Promise.all([sharing, sheet]) }));
  return sheet;
}

/** Saves the images that are not in Photos yet, so that a fault leads to no duplicates. Once all are, it saves all again. */
export function saveImagesToPhotos(batchId: string): Promise<void> {
  const all = imageResults(recordOf(batchId)?.items ?? []);
  const unsaved = all.filter((item) => !item.savedToPhotos);
  const images = unsaved.length > 0 ? unsaved : all;
  return withSystemSheet(t("results.saveFailed", { count: images.length }), async () => {
    if (!(await outbox.mayWritePhotos())) return void offerSettings();
    if (useSending.getState().saving) return;
    const saving = save(batchId, images).finally(() => useSending.setState({ saving: null }));
    useSending.setState({ saving });
  });
}

async function save(batchId: string, images: readonly FinishedItem[]): Promise<void> {
  let failures = 0;
  for (const image of images) {
    const savedToPhotos = await outbox.saveToPhotos(outgoing(image)).then(
      () => true,
      () => false,
    );
    if (!savedToPhotos) failures++;
    changeItems(batchId, (item) => (item.id === image.id ? { ...item, savedToPhotos } : item));
  }
  await storeRecord(batchId);
  hapticOutcome(failures === 0);
  if (failures > 0) showToast(t("results.saveFailed", { count: failures }));
  else showToast(t("results.saved", { count: images.length }), "success");
}

async function offerSettings(): Promise<void> {
  const wantsSettings = await confirm({
    title: t("results.deniedTitle"),
    message: t("results.deniedMessage"),
    confirmLabel: t("results.openSettings"),
  });
  if (wantsSettings) await outbox.openSettings();
}
