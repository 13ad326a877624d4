import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { commandOf, type CommandId } from "@/services/keyboard/commands";
import { useKeyboard, usesKeys } from "@/services/keyboard/state";
import { device } from "@/services/platform/device";

import { Badge } from "../base/Badge";

export const ZOOM_KEY_CAPS = ["−", "+"];

export function keyCapsOf(id: CommandId): [string, string] {
  return [device.commandKey, commandOf(id).keys[0].toUpperCase()];
}

function chordOf(id: CommandId): string {
  return keyCapsOf(id).join(device.commandKey === "⌘" ? "" : "+");
}

interface SpokenShortcut {
  readonly accessibilityHint?: string;
  readonly "aria-keyshortcuts"?: string;
}

/** Tells screen readers of a control's shortcut: by the hint on a tablet, by the ARIA attribute in a browser. */
export function useSpokenShortcut(id: CommandId | undefined): SpokenShortcut {
  const { t } = useTranslation();
  const isTablet = useKeyboard((state) => state.isTablet);
  if (!id || !isTablet) return {};
  const [modifier, key] = keyCapsOf(id);
  return {
    accessibilityHint: t("shortcuts.hint", { keys: chordOf(id), title: t(`shortcuts.commands.${id}`) }),
    "aria-keyshortcuts": `${modifier === "⌘" ? "Meta" : "Control"}+${key}`,
  };
}

/** A control shows its shortcut once a hardware key has been pressed. */
export function useShownChord(id: CommandId | undefined): string | null {
  return useKeyboard(usesKeys) && id ? chordOf(id) : null;
}

export function KeyHint({ command }: { readonly command: CommandId | undefined }): ReactNode {
  const chord = useShownChord(command);
  return chord && <Badge text={chord} tone="brand" />;
}
