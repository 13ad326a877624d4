import type { Batch, FileItem, Mode } from "@/engine/batch/model";
import { parseTargetMb, type ProfileId } from "@/engine/profiles";

import { newId } from "../ids";
import { focusNamed } from "../keyboard/focus";
import { useSettings } from "../settings";
import { describeValidTarget } from "../ui/formatting";
import { t } from "../ui/i18n";
import { goHome, openScreen } from "../ui/navigation";
import { type Answer, ask, showToast } from "../ui/overlays";
import { isReady, type QueueRow, takeRows, useQueues } from "./queue";
import { run, useRuns } from "./runs";

const MAX_NAMES_IN_DIALOG = 5;

export type StartBlocker = "batchRunning" | "stillChecking" | "nothingQueued";

export function startBlocker(rows: readonly QueueRow[], isRunning: boolean): StartBlocker | null {
  if (isRunning) return "batchRunning";
  if (rows.some((row) => row.checking)) return "stillChecking";
  return rows.some(isReady) ? null : "nothingQueued";
}

function pointOutBadTarget(): void {
  showToast(describeValidTarget());
  goHome("compress");
  focusNamed(t("controls.target"));
}

/** Start and Remove, from the button or the shortcut. Preview gives its own profile, which is kept only if it runs. */
export async function requestStart(
  mode: Mode,
  profile: ProfileId = useSettings.getState().defaultProfile,
): Promise<void> {
  const { [mode]: rows, targetText } = useQueues.getState();
  if (startBlocker(rows, useRuns.getState().active !== null)) return;
  const targetBytes = mode === "compress" ? parseTargetMb(targetText) : null;
  if (targetBytes === undefined) return pointOutBadTarget();

  const ready = rows.filter(isReady).map(({ item }) => item);
  const answer = ready.some((item) => item.isSigned) ? await askAboutSignatures(ready) : null;
  if (answer === "declined") return;

  const batch: Batch = {
    id: newId(),
    mode,
    createdAt: new Date().toISOString(),
    profile: mode === "compress" ? profile : null,
    targetBytes,
    signedConfirmed: answer === "confirmed",
    state: "draft",
    totalInBytes: 0,
    totalOutBytes: 0,
  };
  // Only the rows that the dialog was about: a file shared in meanwhile has not been confirmed.
  const askedIds = rows.map(({ item }) => item.id);
  const items = takeRows(mode, askedIds).map((item) => ({ ...item, batchId: batch.id }));
  if (mode === "compress") {
    useQueues.setState({ targetText: "" });
    useSettings.setState({ defaultProfile: profile });
  }

  const finished = run({ batch, items });
  goHome(mode);
  openScreen("Batch", { batchId: batch.id });
  await finished;
}

function askAboutSignatures(items: readonly FileItem[]): Promise<Answer> {
  const signed = items.filter((item) => item.isSigned);
  const names = signed.slice(0, MAX_NAMES_IN_DIALOG).map((item) => item.name);
  if (signed.length > names.length) names.push("…");
  const question = {
    title: t("signedDialog.title"),
    message: t("signedDialog.message", { count: signed.length, names: names.join(", ") }),
    confirmLabel: t("signedDialog.confirm"),
  };
  const hasOthers = signed.length < items.length;
  return ask(question, hasOthers ? t("signedDialog.leaveOut", { count: signed.length }) : undefined);
}
