import { type FileItem, isUnfinished, type Mode } from "@/engine/batch/model";

import type { BatchRecord } from "../history/records";
import { t } from "../ui/i18n";
import { goBack } from "../ui/navigation";
import { confirm, showToast } from "../ui/overlays";
import { useQueues } from "./queue";
import { closeBatch, removeRows } from "./workingCopies";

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

/** Done, on Results. It gives up the batch's unfinished files, so it asks first where there are any. */
export async function requestDone({ batch, items }: BatchRecord): Promise<void> {
  const count = items.filter(isUnfinished).length;
  const question = {
    title: t("results.giveUpTitle", { count }),
    message: t("results.giveUpMessage"),
    confirmLabel: t("results.giveUp"),
    isDestructive: true,
  };
  if (count > 0 && !(await confirm(question))) return;
  goBack();
  if (!(await closeBatch(batch.id))) showToast(t("common.storageFailed"));
}
