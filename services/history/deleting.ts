import { type FileItem, isUnfinished } from "@/engine/batch/model";
import { resultsFolderOf } from "@/engine/sandbox";

import { dropFromStoredList } from "../batch/queue";
import { useRuns } from "../batch/runs";
import { sendingEnds } from "../batch/sending";
import { releaseCopies } from "../batch/workingCopies";
import { host } from "../platform/host";
import { outbox } from "../platform/outbox";
import { formatBatch } from "../ui/formatting";
import { t } from "../ui/i18n";
import { confirm, type Question, showToast } from "../ui/overlays";
import { type BatchRecord, isFinished } from "./records";
import { allRecords, forgetRecords, recordOf, useHistory } from "./store";

export function requestDeleteBatch(record: BatchRecord): Promise<void> {
  return deleteIfConfirmed([record.batch.id], {
    title: t("history.deleteTitle"),
    message: `${formatBatch(record)}\n\n${t("history.deleteMessage")}`,
    confirmLabel: t("common.delete"),
  });
}

export function requestClearHistory(): Promise<void> {
  const finishedIds = allRecords()
    .filter(isFinished)
    .map(({ batch }) => batch.id);
  return deleteIfConfirmed([...finishedIds, ...useHistory.getState().unreadableIds], {
    title: t("history.clearTitle"),
    message: t("history.clearMessage"),
    confirmLabel: t("history.clearAll"),
  });
}

function itemsOf(batchIds: readonly string[]): FileItem[] {
  return batchIds.flatMap((id) => recordOf(id)?.items ?? []);
}

async function deleteIfConfirmed(askedIds: readonly string[], question: Question): Promise<void> {
  const count = itemsOf(askedIds).filter(isUnfinished).length;
  const message = count > 0 ? `${question.message} ${t("history.givesUp", { count })}` : question.message;
  if (!(await confirm({ ...question, message, isDestructive: true }))) return;
  await sendingEnds();
  // One of them may have been continued meanwhile.
  const batchIds = askedIds.filter((id) => id !== useRuns.getState().active?.batchId);
  const items = itemsOf(batchIds);
  try {
    // The records go first: files that no record names are swept at the next launch.
    await forgetRecords(batchIds);
  } catch {
    return showToast(t("history.deleteFailed"));
  }
  dropFromStoredList(items);
  await releaseCopies(items);
  try {
    await outbox.clearStaging();
    for (const id of batchIds) {
      await host.files.remove(resultsFolderOf(id));
      // Deleting is synchronous on phones, and there may be a thousand batches.
      await host.pause();
    }
  } catch {
    showToast(t("history.copiesRemain"));
  }
}
