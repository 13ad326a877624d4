import { pick } from "../batch/importing";
import { previewQueued } from "../batch/openPreview";
import { requestStart, type StartBlocker } from "../batch/requestStart";
import { cancelRun } from "../batch/runs";
import { share } from "../batch/sending";
import type { KeyBinding } from "../platform/types";
import { goBack, isMode, openScreen, switchTab, type Tab, TABS } from "../ui/navigation";
import { closeTopOverlay } from "../ui/overlays";
import { clearFocus } from "./focus";
import type { Situation } from "./situation";

export type CommandId = "import" | "start" | "cancel" | "share" | "preview" | Tab | "help";

/** Why a command is unavailable; each has a message under `shortcuts.blocked`. */
export type Blocker =
  StartBlocker | "dialogOpen" | "systemSheetOpen" | "noPdf" | "noResults" | "nothingToClose";

export interface Command {
  /** Also the key of its title, under `shortcuts.commands`. */
  readonly id: CommandId;
  /** Held with ⌘ or Ctrl. The first is the one shown. */
  readonly keys: readonly string[];
  readonly group: KeyBinding["group"];
  blocker(now: Situation): Blocker | null;
  /** The same function that its button calls, so no guard or confirmation can be bypassed. */
  run(now: Situation): unknown;
}

function coveredBy({ systemSheetOpen, overlay }: Situation): Blocker | null {
  if (systemSheetOpen) return "systemSheetOpen";
  return overlay === "dialog" ? "dialogOpen" : null;
}

/** What ⌘. or Escape would do now, topmost first. Only ⌘. may cancel a batch. */
export function dismissal(now: Situation, mayCancelBatch: boolean): (() => unknown) | null {
  if (now.overlay) return closeTopOverlay;
  // While it is cancelling, a second press must not go on to leave the screen.
  if (now.batch && mayCancelBatch) return cancelRun;
  if (now.systemSheetOpen) return null;
  if (now.isTyping) return clearFocus;
  return now.screen === "Home" ? null : goBack;
}

/** The one table behind the system's menus, the listeners, the list in Help and the hints. */
export const COMMANDS: readonly Command[] = [
  {
    id: "import",
    keys: ["o"],
    group: "file",
    blocker: (now) => coveredBy(now) ?? (now.batch && "batchRunning"),
    run: (now) => {
      if (!isMode(now.tab)) switchTab("compress");
      return pick("pickFiles");
    },
  },
  {
    id: "start",
    keys: ["r"],
    group: "file",
    blocker: (now) => coveredBy(now) ?? now.startBlocker,
    run: ({ tab }) => isMode(tab) && requestStart(tab),
  },
  {
    id: "cancel",
    keys: ["."],
    group: "file",
    blocker: (now) => (dismissal(now, true) ? null : (coveredBy(now) ?? "nothingToClose")),
    run: (now) => dismissal(now, true)?.(),
  },
  {
    id: "share",
    keys: ["s"],
    group: "file",
    blocker: (now) => coveredBy(now) ?? (now.resultsToShare.length > 0 ? null : "noResults"),
    run: (now) => share(now.resultsToShare),
  },
  {
    id: "preview",
    keys: ["p"],
    group: "view",
    blocker: (now) => coveredBy(now) ?? (now.pdfToPreview ? null : "noPdf"),
    run: ({ pdfToPreview }) => pdfToPreview && previewQueued(pdfToPreview),
  },
  ...TABS.map((tab, index): Command => ({
    id: tab,
    keys: [String(index + 1)],
    group: "view",
    blocker: coveredBy,
    run: () => switchTab(tab),
  })),
  {
    id: "help",
    keys: ["?", "/"],
    group: "help",
    blocker: coveredBy,
    run: (now) => (now.screen === "Help" ? goBack() : openScreen("Help", { atShortcuts: true })),
  },
];

export function commandOf(id: CommandId): Command {
  return COMMANDS.find((command) => command.id === id) as Command;
}
