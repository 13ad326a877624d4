import { pick } from "../batch/importing";
import { previewQueued } from "../batch/openPreview";
import { pdfToPreview, useQueues } from "../batch/queue";
import type { KeyBinding } from "../platform/types";
import { goBack, openScreen, switchTab, type Tab, TABS } from "../ui/navigation";
import { showSheet } from "../ui/overlays";
import { cancelOffer } from "./dismissal";
import { returnFocus, useFocus } from "./focus";
import { actInView } from "./moves";
import type { Offer } from "./offers";
import type { Situation } from "./situation";

export type CommandId = "import" | "start" | "cancel" | "share" | "preview" | Tab | "help";

export interface Command {
  /** Also the key of its title, under `shortcuts.commands`. */
  readonly id: CommandId;
  /** Held with ⌘ or Ctrl. The first is the one shown. */
  readonly keys: readonly string[];
  readonly group: KeyBinding["group"];
  offer(now: Situation): Offer;
}

/** For a command that takes the selected row, where there is one. */
function onRowInView(offer: Offer, { hasSelectedRow }: Situation): Offer {
  if (typeof offer === "string" || !hasSelectedRow) return offer;
  return () => {
    const { focused } = useFocus.getState();
    actInView(focused?.list ?? focused, offer);
  };
}

/** From a screen that shows no file of its own. */
function firstQueuedPdf({ hasSelectedRow }: Situation): Offer {
  const fileId = hasSelectedRow ? null : pdfToPreview(useQueues.getState().compress, undefined);
  return fileId ? () => previewQueued(fileId) : "noPdf";
}

function enterTab(tab: Tab): void {
  showSheet(null);
  switchTab(tab);
  returnFocus();
}

function openHelp(): void {
  showSheet(null);
  openScreen("Help", { atShortcuts: true });
}

/** The one table behind the system's menus, the listeners, the list in Help and the hints. */
export const COMMANDS: readonly Command[] = [
  {
    id: "import",
    keys: ["o"],
    group: "file",
    offer: ({ isBatchRunning }) => (isBatchRunning ? "batchRunning" : () => pick("pickFiles")),
  },
  { id: "start", keys: ["r"], group: "file", offer: ({ offers }) => offers.start ?? "startIsForLists" },
  { id: "cancel", keys: ["."], group: "file", offer: cancelOffer },
  {
    id: "share",
    keys: ["s"],
    group: "file",
    offer: (now) => onRowInView(now.offers.share ?? "noResults", now),
  },
  {
    id: "preview",
    keys: ["p"],
    group: "view",
    offer: (now) => onRowInView(now.offers.preview ?? firstQueuedPdf(now), now),
  },
  ...TABS.map((tab, index): Command => ({
    id: tab,
    keys: [String(index + 1)],
    group: "view",
    offer: () => () => enterTab(tab),
  })),
  {
    id: "help",
    keys: ["?", "/"],
    group: "help",
    offer: ({ screen }) => (screen === "Help" ? goBack : openHelp),
  },
];

/** Under a system sheet even ⌘. is left alone, since it is how iPadOS closes one. */
export function offerOf(command: Command, now: Situation): Offer {
  if (now.systemSheetOpen) return "systemSheetOpen";
  return now.overlay === "dialog" && command.id !== "cancel" ? "dialogOpen" : command.offer(now);
}

export function commandOf(id: CommandId): Command {
  return COMMANDS.find((command) => command.id === id) as Command;
}
