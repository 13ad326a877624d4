import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/base/AppText";
import { IconButton } from "@/components/base/Button";
import { XIcon } from "@/components/base/icons";
import { Notice } from "@/components/base/Notice";
import { FileCard } from "@/components/files/FileCard";
import { FileNotes } from "@/components/files/FileNotes";
import { OpenFileButton } from "@/components/files/OpenFileButton";
import { SwipeToRemove } from "@/components/files/SwipeToRemove";
import type { Mode } from "@/engine/batch/model";
import type { Note } from "@/engine/outcomes";
import { previewQueued } from "@/services/batch/openPreview";
import { canPreview, isReady, type QueueRow } from "@/services/batch/queue";
import { removeFromList } from "@/services/batch/removing";
import { hasUnreadParts } from "@/services/batch/unread";
import { formatFoundCategories } from "@/services/ui/formatting";
import { showSheet } from "@/services/ui/overlays";

/** What bears on whether to press Remove. The other notes are in the sheet. */
const ROW_NOTES: readonly Note[] = ["locationHidden", "locationMayBeHidden", "attachmentsStay", "eInvoice"];

/** What a row opens: its metadata in Clean, a PDF's preview in Compress. */
export function openerOf(mode: Mode, row: QueueRow): (() => void) | undefined {
  if (mode === "clean") return isReady(row) ? () => showSheet(row.item) : undefined;
  return canPreview(row) ? () => previewQueued(row.item.id) : undefined;
}

interface Props {
  readonly mode: Mode;
  readonly row: QueueRow;
  /** ⌘P would open this row. */
  readonly showsShortcut: boolean;
}

export const QueuedFile = memo(function QueuedFile({ mode, row, showsShortcut }: Props): ReactNode {
  const { t } = useTranslation();
  const { item } = row;
  const open = openerOf(mode, row);
  const remove = (): Promise<void> => removeFromList(mode, item);
  const found = formatFoundCategories([item]);
  return (
    // The key keeps a recycled row from starting out swiped away.
    <SwipeToRemove key={item.id} onRemove={remove}>
      <FileCard
        item={item}
        badge={row.checking ? t("queue.checking") : undefined}
        corner={
          <IconButton icon={XIcon} label={t("queue.removeFile", { name: item.name })} onPress={remove} />
        }
        onPress={open}
        action={
          open && (
            <OpenFileButton
              mode={mode}
              subject={item.name}
              onPress={open}
              command={showsShortcut ? "preview" : undefined}
            />
          )
        }
      >
        {mode === "clean" && isReady(row) && (
          <AppText type="detail">
            {found
              ? t("metadata.foundList", { list: found })
              : t(hasUnreadParts(item) ? "unread.noneFound" : "metadata.noneFound")}
          </AppText>
        )}
        {item.isSigned && isReady(row) && (
          <Notice tone="warning" text={t(mode === "clean" ? "metadata.signed" : "queue.signed")} />
        )}
        <FileNotes
          notes={item.notes.filter((note) => ROW_NOTES.includes(note))}
          keptAttachments={item.keptAttachments}
        />
      </FileCard>
    </SwipeToRemove>
  );
});
