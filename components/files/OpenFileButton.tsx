import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Mode } from "@/engine/batch/model";

import { Button } from "../base/Button";
import type { ControlProps } from "../base/Control";
import { EyeIcon, InfoIcon } from "../base/icons";

const OPENERS = {
  compress: { icon: EyeIcon, label: "queue.previewPage" },
  clean: { icon: InfoIcon, label: "queue.showMetadata" },
} as const;

interface Props extends Omit<ControlProps, "label"> {
  readonly mode: Mode;
}

/** Opens a row: its preview in Compress, its metadata in Clean. */
export function OpenFileButton({ mode, ...control }: Props): ReactNode {
  const { icon, label } = OPENERS[mode];
  return <Button look="link" icon={icon} label={useTranslation().t(label)} {...control} />;
}
