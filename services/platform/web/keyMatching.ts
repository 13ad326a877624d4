import type { KeyBinding } from "../types";

type KeyPress = Pick<
  KeyboardEvent,
  "key" | "code" | "metaKey" | "ctrlKey" | "altKey" | "shiftKey" | "isComposing"
>;

const NAMED_KEYS: Record<string, string> = { " ": "Space", Backspace: "Delete" };
const US_PUNCTUATION: Record<string, string> = {
  Period: ".",
  NumpadDecimal: ".",
  Slash: "/",
  NumpadDivide: "/",
};

/** The character that a chord stands for, as on a US keyboard. */
function chordCharacter({ key, code, shiftKey }: KeyPress): string | undefined {
  // A layout's own "." "/" and "?" count wherever they lie: German has "/" on Shift+7.
  if (/^[./?]$/.test(key)) return key;
  // Digits go by position, since AZERTY types them only with Shift.
  const digit = /^(?:Digit|Numpad)(\d)$/.exec(code)?.[1];
  if (digit) return digit;
  // Shift with a letter is another chord, such as the browser's hard reload. Caps Lock is not.
  if (/^[a-z]$/i.test(key)) return shiftKey ? undefined : key.toLowerCase();
  if (code === "NumpadDecimal") return ".";
  if (/^[ -~]$/.test(key) || shiftKey) return undefined;
  // A non-Latin layout, or an input method, goes by position too.
  return /^Key([A-Z])$/.exec(code)?.[1].toLowerCase() ?? US_PUNCTUATION[code];
}

export function matchBinding(bindings: readonly KeyBinding[], press: KeyPress): KeyBinding | undefined {
  // Ctrl with Alt is AltGr, which types characters.
  if (press.altKey) return undefined;
  if (press.metaKey || press.ctrlKey) {
    const character = chordCharacter(press);
    return bindings.find((binding) => binding.command && binding.key === character);
  }
  if (press.isComposing) return undefined;
  const name = NAMED_KEYS[press.key] ?? press.key;
  // A character such as "+" takes Shift on some layouts.
  const shift = name.length > 1 && press.shiftKey;
  return bindings.find((binding) => !binding.command && binding.key === name && binding.shift === shift);
}
