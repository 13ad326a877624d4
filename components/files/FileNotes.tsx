import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Note } from "@/engine/outcomes";

import { Notice } from "../base/Notice";

/** Notes about something that a receiver could learn, or that stops being valid. */
const WARNINGS: readonly Note[] = [
  "keepsLocation",
  "signatureBroken",
  "pdfA",
  "attachmentsStay",
  "certificateStays",
  "locationMayBeHidden",
];

export function FileNotes({ notes }: { readonly notes: readonly Note[] }): ReactNode {
  const { t } = useTranslation();
  return notes.map((note) => (
    <Notice key={note} text={t(`notes.${note}`)} tone={WARNINGS.includes(note) ? "warning" : "neutral"} />
  ));
}
