import { type Batch, type FileItem, newItem } from "@/engine/batch/model";

import { newId } from "../ids";
import { useSettings } from "../settings";
import { formatTargetText } from "../ui/formatting";
import { goHome } from "../ui/navigation";
import { changeRows, useQueues } from "./queue";
import { afterMovingToList } from "./workingCopies";

/** Puts a batch's files back on the Compress list, to be run with another profile or target. Their results stay. */
export async function tryAgain(batch: Batch, items: readonly FileItem[]): Promise<void> {
  const { compress: rows, targetText } = useQueues.getState();
  // Files that are waiting there already keep the settings that were chosen for them.
  if (rows.length === 0) {
    useQueues.setState({ targetText: batch.targetBytes ? formatTargetText(batch.targetBytes) : targetText });
    if (batch.profile) useSettings.setState({ defaultProfile: batch.profile });
  }
  const listed = new Set(rows.map(({ item }) => item.workingCopyUri));
  const added = items.filter((item) => !listed.has(item.workingCopyUri));
  changeRows("compress", () => [
    ...rows,
    ...added.map((item) => ({ item: asImported(item), checking: null })),
  ]);
  goHome("compress");
  await afterMovingToList(batch.id, items);
}

function asImported(item: FileItem): FileItem {
  const { name, workingCopyUri, kind, inBytes, widthPx, heightPx, pageCount, isSigned } = item;
  return {
    ...newItem(newId(), "", name, ""),
    workingCopyUri,
    kind,
    inBytes,
    widthPx,
    heightPx,
    pageCount,
    isSigned,
  };
}
