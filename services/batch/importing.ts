import type { Mode } from "@/engine/batch/model";
import type { Original } from "@/engine/ports";

import { pickers } from "../platform/pickers";
import type { Pickers } from "../platform/types";
import { t } from "../ui/i18n";
import { currentTab, goHome } from "../ui/navigation";
import { showSheet, showToast, withSystemSheet } from "../ui/overlays";
import { enqueue } from "./queue";
import { useRuns } from "./runs";

function receivingMode(): Mode {
  return currentTab() === "clean" ? "clean" : "compress";
}

export function pick(picker: keyof Pickers): Promise<void> {
  const mode = receivingMode();
  return withSystemSheet(t("queue.pickerFailed"), async () => receive(await pickers[picker](), mode));
}

/** Queues files from a picker or from another app. During a batch they wait for the next one. */
export function receive(originals: readonly Original[], mode: Mode = receivingMode()): void {
  if (originals.length === 0) return;
  void enqueue(mode, originals);
  if (useRuns.getState().active) return showToast(t("queue.added", { count: originals.length }));
  showSheet(null);
  goHome(mode);
}
