import { nameInPath } from "@/engine/sandbox";

import type { Outbox, OutgoingFile } from "./types";
import { readBlob } from "./web/files";

/** Chromium silently drops downloads beyond ten a second. */
const DOWNLOAD_GAP_MS = 120;

const stagedUrls: string[] = [];
let nextDownloadAt = 0;

async function download({ path, mimeType }: OutgoingFile): Promise<void> {
  const url = URL.createObjectURL(new Blob([await readBlob(path)], { type: mimeType }));
  stagedUrls.push(url);
  await new Promise((resolve) => setTimeout(resolve, nextDownloadAt - performance.now()));
  Object.assign(document.createElement("a"), { href: url, download: nameInPath(path) }).click();
  nextDownloadAt = performance.now() + DOWNLOAD_GAP_MS;
}

/** Downloads stand for both the share sheet and the photo library, and need no permission. */
export const outbox: Outbox = {
  async share(files) {
    for (const file of files) await download(file);
  },
  async clearStaging() {
    for (const url of stagedUrls.splice(0)) URL.revokeObjectURL(url);
  },
  mayWritePhotos: async () => true,
  saveToPhotos: download,
  openSettings: async () => undefined,
};
