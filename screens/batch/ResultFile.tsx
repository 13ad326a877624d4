import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/base/AppText";
import { Button, IconButton } from "@/components/base/Button";
import { RotateCwIcon, Share2Icon } from "@/components/base/icons";
import { FileCard } from "@/components/files/FileCard";
import { FileNotes } from "@/components/files/FileNotes";
import { OpenFileButton } from "@/components/files/OpenFileButton";
import { type Batch, type FileItem, hasCopy, hasResult, shownName } from "@/engine/batch/model";
import { useSelectedRowId } from "@/hooks/useSelectedRowId";
import { previewResult } from "@/services/batch/openPreview";
import { share } from "@/services/batch/sending";
import { tryAgain } from "@/services/batch/tryAgain";
import { hasUnreadParts } from "@/services/batch/unread";
import { formatFoundCategories, formatResultFacts } from "@/services/ui/formatting";
import { showSheet } from "@/services/ui/overlays";

import { ShrinkingNotes } from "./ShrinkingNotes";

/** What a row opens: a cleaned file's metadata, or a compressed PDF's preview. */
export function openerOf(item: FileItem): (() => void) | undefined {
  if (!hasResult(item)) return undefined;
  if (item.findings.length > 0) return () => showSheet(item);
  return item.kind === "pdf" ? () => previewResult(item) : undefined;
}

interface Props {
  readonly batch: Batch;
  readonly item: FileItem;
  /** ⌘P would open this row. */
  readonly showsShortcut: boolean;
}

export const ResultFile = memo(function ResultFile({ batch, item, showsShortcut }: Props): ReactNode {
  const { t } = useTranslation();
  const isSelected = useSelectedRowId() === item.id;
  if (!hasResult(item)) return <FileCard item={item} />;
  const name = shownName(item);
  const open = openerOf(item);
  const removed = formatFoundCategories([item]);
  return (
    <FileCard
      item={item}
      facts={formatResultFacts(batch.mode, item)}
      corner={
        <IconButton
          icon={Share2Icon}
          colour="brand"
          label={t("results.share")}
          subject={name}
          command={isSelected ? "share" : undefined}
          onPress={() => share([item])}
        />
      }
      onPress={open}
      action={
        <>
          {open && (
            <OpenFileButton
              mode={batch.mode}
              subject={name}
              onPress={open}
              command={showsShortcut ? "preview" : undefined}
            />
          )}
          {hasCopy(item) && (
            <Button
              look="link"
              icon={RotateCwIcon}
              label={t("results.tryAgain")}
              subject={item.name}
              onPress={() => tryAgain(batch, [item])}
            />
          )}
        </>
      }
    >
      {removed !== "" && (
        <AppText type="detail">
          {t(hasUnreadParts(item) ? "unread.removedList" : "metadata.removedList", { list: removed })}
        </AppText>
      )}
      <ShrinkingNotes batch={batch} item={item} />
      <FileNotes notes={notesOf(item)} keptAttachments={item.keptAttachments} />
    </FileCard>
  );
});

/** Once the main cause of a file's size is named, a word on its images would repeat it or mislead. */
function notesOf({ notes, bulk }: FileItem): FileItem["notes"] {
  return bulk ? notes.filter((note) => note !== "pdfImagesSmall") : notes;
}
