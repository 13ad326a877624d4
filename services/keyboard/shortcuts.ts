import { useQueues } from "../batch/queue";
import { useRuns } from "../batch/runs";
import { useHistory } from "../history/store";
import { device } from "../platform/device";
import { keyboard } from "../platform/keyboard";
import { i18n, t } from "../ui/i18n";
import { navigationRef } from "../ui/navigation";
import { announce, showSheet, showToast, useOverlays } from "../ui/overlays";
import { bindingsFor, commandBindingId, moveBindingId } from "./bindings";
import { type Command, COMMANDS } from "./commands";
import { useFocus } from "./focus";
import { MOVES } from "./moves";
import { currentSituation, type Situation } from "./situation";
import { useKeyboard } from "./state";

function runCommand(command: Command, now: Situation): void {
  const blocker = command.blocker(now);
  if (blocker) return showToast(t(`shortcuts.blocked.${blocker}`));
  if (command.id !== "cancel") showSheet(null);
  announce(t(`shortcuts.commands.${command.id}`));
  command.run(now);
}

/** Checks availability again, since the table that the listener holds can be a moment old. */
function onKey(bindingId: string): void {
  if (!useKeyboard.getState().isTablet) return;
  if (!useKeyboard.getState().keyWasPressed) useKeyboard.setState({ keyWasPressed: true });
  const now = currentSituation();
  const command = COMMANDS.find(({ keys }) => keys.some((key) => commandBindingId(key) === bindingId));
  if (command) runCommand(command, now);
  else if (!now.systemSheetOpen) MOVES.find((move) => moveBindingId(move) === bindingId)?.run(now);
}

/** Keeps the listener's table in step with the app, and acts on its keys. Needs navigation to be ready. */
export function startShortcuts(): () => void {
  const sync = (): void => {
    const isListening = useKeyboard.getState().isTablet && navigationRef.isReady();
    keyboard.setBindings(isListening ? bindingsFor(currentSituation()) : []);
  };
  i18n.on("languageChanged", sync);
  const stops = [
    ...[useKeyboard, useFocus, useOverlays, useQueues, useHistory].map((store) => store.subscribe(sync)),
    useRuns.subscribe((runs, before) => runs.active !== before.active && sync()),
    navigationRef.addListener("state", sync),
    device.watch(() => useKeyboard.setState({ isTablet: device.isTablet() })),
    keyboard.listen(onKey),
  ];
  sync();
  return () => {
    i18n.off("languageChanged", sync);
    for (const stop of stops) stop();
    keyboard.setBindings([]);
  };
}
