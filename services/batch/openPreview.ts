import type { FileItem } from "@/engine/batch/model";

import { currentRoute, currentTab, goHome, openScreen } from "../ui/navigation";

export function previewQueued(fileId: string): void {
  if (currentTab() !== "compress" || currentRoute().name !== "Home") goHome("compress");
  openScreen("Preview", { fileId });
}

export function previewResult({ id, batchId }: FileItem): void {
  openScreen("Preview", { fileId: id, batchId });
}
