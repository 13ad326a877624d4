import type { FileItem, Mode } from "@/engine/batch/model";

import { t } from "../ui/i18n";
import { confirm, showToast } from "../ui/overlays";
import { useQueues } from "./queue";
import { removeRows } from "./workingCopies";

export function removeFromList(mode: Mode, { id, name }: FileItem): Promise<void> {
  showToast(t("queue.removed", { name }));
  return removeRows(mode, [id]);
}

/** Only the rows that the question was about: a file that is shared in meanwhile stays. */
export async function requestClearList(mode: Mode): Promise<void> {
  const ids = useQueues.getState()[mode].map(({ item }) => item.id);
  const isConfirmed = await confirm({
    title: t("queue.clearTitle"),
    message: t("queue.clearMessage"),
    confirmLabel: t("queue.clear"),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  showToast(t("queue.cleared", { count: ids.length }));
  await removeRows(mode, ids);
}
