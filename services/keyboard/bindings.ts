import type { KeyBinding } from "../platform/types";
import { t } from "../ui/i18n";
import { type Command, COMMANDS, offerOf } from "./commands";
import { type Move, MOVES } from "./moves";
import type { Situation } from "./situation";

export function commandBindingId(key: string): string {
  return `Command+${key}`;
}

export function moveBindingId({ key, shift }: Move): string {
  return shift ? `Shift+${key}` : key;
}

function commandBindings(command: Command, now: Situation): KeyBinding[] {
  return command.keys.map((key, index) => ({
    id: commandBindingId(key),
    key,
    command: true,
    shift: false,
    title: index === 0 ? t(`shortcuts.commands.${command.id}`) : null,
    group: command.group,
    groupTitle: t(`shortcuts.groups.${command.group}`),
    enabled: typeof offerOf(command, now) === "function",
    repeats: false,
    priority: command.id === "cancel",
  }));
}

function moveBinding(move: Move): KeyBinding {
  return {
    id: moveBindingId(move),
    key: move.key,
    command: false,
    shift: move.shift ?? false,
    title: null,
    group: "view",
    groupTitle: t("shortcuts.groups.view"),
    enabled: true,
    repeats: move.repeats ?? false,
    priority: true,
  };
}

/** Plain keys are left out while a text field or a system sheet needs them. */
export function bindingsFor(now: Situation): KeyBinding[] {
  const moves = MOVES.filter((move) => !now.systemSheetOpen && (!now.isTyping || move.whileTyping));
  return [...COMMANDS.flatMap((command) => commandBindings(command, now)), ...moves.map(moveBinding)];
}
