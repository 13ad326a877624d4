import { useQueues } from "../batch/queue";
import { useRuns } from "../batch/runs";
import { device } from "../platform/device";
import { keyboard } from "../platform/keyboard";
import { i18n, t } from "../ui/i18n";
import { navigationRef } from "../ui/navigation";
import { announce, useOverlays } from "../ui/overlays";
import { bindingsFor, commandBindingId, moveBindingId } from "./bindings";
import { type Command, COMMANDS, offerOf } from "./commands";
import { showFocus, useFocus } from "./focus";
import { MOVES } from "./moves";
import { sayWhyNot, useOffers } from "./offers";
import { currentSituation, type Situation } from "./situation";
import { useKeyboard } from "./state";

/** A held key's first repeat, or the second half of a double press, comes within this time. */
const REPEAT_MS = 500;

function runCommand(command: Command, now: Situation): void {
  const offer = offerOf(command, now);
  if (typeof offer === "string") return sayWhyNot(offer);
  announce(t(`shortcuts.commands.${command.id}`));
  offer();
}

/** Checks availability again, since the table that the listener holds can be a moment old. */
function onKey(bindingId: string, isRepeat: boolean): void {
  if (!useKeyboard.getState().isTablet) return;
  if (!useKeyboard.getState().keyWasPressed) useKeyboard.setState({ keyWasPressed: true });
  const now = currentSituation();
  const command = COMMANDS.find(({ keys }) => keys.some((key) => commandBindingId(key) === bindingId));
  if (command?.id !== "cancel" && useKeyboard.getState().endedBatchId)
    useKeyboard.setState({ endedBatchId: null });
  if (command) runCommand(command, now);
  else if (!now.systemSheetOpen) MOVES.find((move) => moveBindingId(move) === bindingId)?.run(now, isRepeat);
  showFocus();
}

function listenToKeys(): () => void {
  let last = { bindingId: "", timeMs: 0 };
  return keyboard.listen((bindingId, timeMs) => {
    const isRepeat = bindingId === last.bindingId && timeMs - last.timeMs < REPEAT_MS;
    last = { bindingId, timeMs };
    onKey(bindingId, isRepeat);
  });
}

/** Keeps the listener's table in step with the app, and acts on its keys. Needs navigation to be ready. */
export function startShortcuts(): () => void {
  let sent: string | undefined;
  const sync = (): void => {
    // Navigation cannot be asked in the middle of a commit that redraws it, as a new language or theme does.
    if (!navigationRef.isReady()) return void Promise.resolve().then(() => navigationRef.isReady() && sync());
    const bindings = useKeyboard.getState().isTablet ? bindingsFor(currentSituation()) : [];
    // iPadOS builds its menus anew for every table.
    const table = JSON.stringify(bindings);
    if (table !== sent) keyboard.setBindings(bindings);
    sent = table;
  };
  i18n.on("languageChanged", sync);
  const stops = [
    ...[useKeyboard, useFocus, useOverlays, useQueues, useOffers].map((store) => store.subscribe(sync)),
    useRuns.subscribe(({ active }, before) => {
      if (active !== before.active) useKeyboard.setState({ endedBatchId: before.active?.batchId ?? null });
    }),
    navigationRef.addListener("state", sync),
    device.watch(() => useKeyboard.setState({ isTablet: device.isTablet() })),
    listenToKeys(),
  ];
  sync();
  return () => {
    i18n.off("languageChanged", sync);
    for (const stop of stops) stop();
    keyboard.setBindings([]);
  };
}
