import type { InitialState } from "@react-navigation/native";

import { openBatch, useRuns } from "./batch/runs";
import { recoverAndSweep } from "./history/recovery";
import { loadHistory } from "./history/store";
import { host } from "./platform/host";
import { useSettings } from "./settings";
import { useTips } from "./tips";
import { i18n, languageFor, t } from "./ui/i18n";
import { isMode, TABS } from "./ui/navigation";
import { showToast } from "./ui/overlays";

/** Loads what is stored and tidies up, behind the splash. Gives the screens to open with. */
export async function launch(): Promise<InitialState> {
  await Promise.all([useSettings.load(), useTips.load()]);
  await i18n.changeLanguage(languageFor(useSettings.getState().language));
  let firstTab = useSettings.getState().lastMode;
  try {
    await host.sweepStrayCopies();
    // If History cannot be read at all, nothing may be swept: every result would look orphaned.
    await loadHistory();
    for (const record of await recoverAndSweep()) {
      openBatch(record);
      firstTab = record.batch.mode;
    }
  } catch {
    showToast(t("reasons.storageFailed"));
  }

  const routes = TABS.map((name) => {
    const batchId = isMode(name) && useRuns.getState().openBatchIds[name];
    const reopened = batchId ? [{ name: "Batch", params: { batchId } }] : [];
    return { name, state: { routes: [{ name: "Home" }, ...reopened] } };
  });
  return { index: TABS.indexOf(firstTab), routes };
}
