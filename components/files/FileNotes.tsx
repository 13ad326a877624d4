import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Note } from "@/engine/outcomes";

import { Notice } from "../base/Notice";

/** Notes about something that a receiver could learn, or that stops being valid. */
const WARNINGS: readonly Note[] = [
  "keepsLocation",
  "signatureBroken",
  "pdfA",
  "eInvoice",
  "attachmentsStay",
  "certificateStays",
  "croppedPartsStay",
  "locationHidden",
  "locationMayBeHidden",
];

interface Props {
  readonly notes: readonly Note[];
  readonly keptAttachments?: readonly string[];
}

export function FileNotes({ notes, keptAttachments = [] }: Props): ReactNode {
  const { t } = useTranslation();
  const textOf = (note: Note): string =>
    note === "attachmentsStay" && keptAttachments.length > 0
      ? t("notes.attachmentsStayNamed", { names: keptAttachments.join(", ") })
      : t(`notes.${note}`);
  // Nothing is known to be clean while an attachment is unread.
  const shown = notes.includes("attachmentsStay") ? notes.filter((note) => note !== "alreadyClean") : notes;
  return shown.map((note) => (
    <Notice key={note} text={textOf(note)} tone={WARNINGS.includes(note) ? "warning" : "neutral"} />
  ));
}
