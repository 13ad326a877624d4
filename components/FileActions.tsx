import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { FileItem } from "@/engine/batch/model";
import { showSheet } from "@/services/overlays";

import { Button } from "./Button";
import type { ControlProps } from "./Control";
import { EyeIcon, InfoIcon } from "./icons";

interface PreviewProps extends Pick<ControlProps, "onPress" | "command"> {
  readonly name: string;
}

export function PreviewButton({ name, ...control }: PreviewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      look="link"
      icon={EyeIcon}
      text={t("queue.previewPage")}
      label={t("queue.previewFile", { name })}
      {...control}
    />
  );
}

export function MetadataButton({ item }: { readonly item: FileItem }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      look="link"
      icon={InfoIcon}
      text={t("queue.showMetadata")}
      label={t("queue.showMetadataOf", { name: item.name })}
      onPress={() => showSheet(item)}
    />
  );
}
