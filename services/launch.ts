import type { InitialState } from "@react-navigation/native";
import { create } from "zustand";

import { useImports } from "./batch/importing";
import type { BatchRecord } from "./history/records";
import { recover } from "./history/recovery";
import { host } from "./platform/host";
import { becomeSoleInstance } from "./platform/soleInstance";
import { useSettings } from "./settings";
import { useTips } from "./tips";
import { i18n, localeFor, t } from "./ui/i18n";
import { TABS } from "./ui/navigation";
import { showToast, useOverlays } from "./ui/overlays";

interface Launch {
  readonly phase: "notStarted" | "loading" | "openElsewhere" | "ready";
  /** The screens that are open, so that they can be shown again when Android has recreated the app's window. */
  readonly screens: InitialState | undefined;
}

export const useLaunch = create<Launch>(() => ({ phase: "notStarted", screens: undefined }));

/**
 * Loads what is stored and tidies up, behind the splash. Android mounts the app anew when it recreates the window, while
 * the stores and a running batch live on, so this takes place only once.
 */
export async function launch(): Promise<void> {
  if (useLaunch.getState().phase !== "notStarted") return forgetSystemSheet();
  useLaunch.setState({ phase: "loading" });
  await becomeSoleInstance(() => useLaunch.setState({ phase: "openElsewhere" }));
  await Promise.all([useSettings.load(), useTips.load()]);
  await i18n.changeLanguage(localeFor(useSettings.getState().language));
  const interrupted = await host
    .sweepStrayCopies()
    .then(recover)
    .catch(() => void showToast(t("reasons.storageFailed")));
  useLaunch.setState({ phase: "ready", screens: firstScreens(interrupted) });
}

/** A sheet that belonged to the old window may never answer. */
function forgetSystemSheet(): void {
  useOverlays.getState().systemSheet?.end();
  useImports.setState({ awaitedPhotos: null });
}

function firstScreens(interrupted: BatchRecord | undefined): InitialState {
  const batch = interrupted?.batch;
  const routes = TABS.map((name) => {
    const reopened = name === batch?.mode ? [{ name: "Batch", params: { batchId: batch.id } }] : [];
    return { name, state: { routes: [{ name: "Home" }, ...reopened] } };
  });
  return { index: TABS.indexOf(batch?.mode ?? useSettings.getState().lastMode), routes };
}
