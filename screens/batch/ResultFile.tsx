import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/base/AppText";
import { IconButton } from "@/components/base/Button";
import { Share2Icon } from "@/components/base/icons";
import { Notice } from "@/components/base/Notice";
import { FileCard } from "@/components/files/FileCard";
import { FileNotes } from "@/components/files/FileNotes";
import { OpenFileButton } from "@/components/files/OpenFileButton";
import { type Batch, type FileItem, type FinishedItem, hasResult } from "@/engine/batch/model";
import { nameInPath } from "@/engine/sandbox";
import { useSelectedRowId } from "@/hooks/useSelectedRowId";
import { previewResult } from "@/services/batch/openPreview";
import { share } from "@/services/batch/sending";
import {
  formatFoundCategories,
  formatSaving,
  formatSize,
  formatSizeChange,
  joinFacts,
} from "@/services/ui/formatting";
import { showSheet } from "@/services/ui/overlays";

/** What a row opens: a cleaned file's metadata, or a compressed PDF's preview. */
export function openerOf(item: FileItem): (() => void) | undefined {
  if (!hasResult(item)) return undefined;
  if (item.findings.length > 0) return () => showSheet(item);
  return item.step ? () => previewResult(item) : undefined;
}

interface Props {
  readonly batch: Batch;
  readonly item: FileItem;
}

export const ResultFile = memo(function ResultFile({ batch, item }: Props): ReactNode {
  const { t } = useTranslation();
  const isSelected = useSelectedRowId() === item.id;
  if (!hasResult(item)) return <FileCard item={item} />;
  const name = nameInPath(item.outUri);
  const open = openerOf(item);
  const removed = formatFoundCategories(item);
  return (
    <FileCard
      item={item}
      title={name}
      facts={joinFacts([
        formatSizeChange(item.inBytes, item.outBytes),
        formatSaving(item.inBytes, item.outBytes),
      ])}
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
      action={open && <OpenFileButton mode={batch.mode} subject={name} onPress={open} />}
    >
      {removed !== "" && <AppText type="detail">{t("metadata.removedList", { list: removed })}</AppText>}
      <TargetNotes batch={batch} item={item} />
      <FileNotes notes={item.notes} />
    </FileCard>
  );
});

function TargetNotes({ batch, item }: { readonly batch: Batch; readonly item: FinishedItem }): ReactNode {
  const { t } = useTranslation();
  const { status, outBytes, notes } = item;
  // Where no picture was changed, the step made no difference.
  const step = notes.includes("pdfNoImages") || notes.includes("pdfImagesSmall") ? null : item.step;
  const madeWith =
    step && t("results.step", { step: t(`profiles.${batch.profile ?? "balanced"}`), dpi: step.dpi });
  return (
    <>
      {status === "targetMissed" && batch.targetBytes !== null && (
        <Notice
          tone="warning"
          text={t("results.targetMissed", {
            target: formatSize(batch.targetBytes),
            size: formatSize(outBytes),
          })}
        />
      )}
      {madeWith &&
        (!step.isBelowProfile ? (
          <Notice text={madeWith} />
        ) : (
          <Notice tone="warning" text={`${madeWith}. ${t("results.belowProfile")}`} />
        ))}
    </>
  );
}
