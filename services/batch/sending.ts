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

export function share(results: readonly FinishedItem[]): Promise<void> {
  return withSystemSheet(t("results.shareFailed"), () => outbox.share(results.map(outgoing)));
}

/** Saves each image once, so that pressing again after a fault makes no duplicates. */
export function saveImagesToPhotos(batchId: string): Promise<void> {
  const images = imageResults(recordOf(batchId)?.items ?? []).filter((item) => !item.savedToPhotos);
  return withSystemSheet(t("results.saveFailed", { count: images.length }), async () => {
    if (!(await outbox.mayWritePhotos())) return void offerSettings();
    let failures = 0;
    for (const image of images) {
      try {
        await outbox.saveToPhotos(outgoing(image));
        changeItems(batchId, (item) => (item.id === image.id ? { ...item, savedToPhotos: true } : item));
      } catch {
        failures++;
      }
    }
    await storeRecord(batchId);
    hapticOutcome(failures === 0);
    if (failures > 0) showToast(t("results.saveFailed", { count: failures }));
    else showToast(t("results.saved", { count: images.length }), "success");
  });
}

async function offerSettings(): Promise<void> {
  const wantsSettings = await confirm({
    title: t("results.deniedTitle"),
    message: t("results.deniedMessage"),
    confirmLabel: t("results.openSettings"),
  });
  if (wantsSettings) await outbox.openSettings();
}
