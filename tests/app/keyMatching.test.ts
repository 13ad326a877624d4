import { matchBinding } from "@/services/platform/web/keyMatching";

const TABLE = [
  ...[..."or.?/1"].map((key) => ({ id: `⌘${key}`, key, command: true, shift: false })),
  ...["Space", "Delete", "Tab", "+"].map((key) => ({ id: key, key, command: false, shift: false })),
  { id: "⇧Tab", key: "Tab", command: false, shift: true },
];

test.each([
  ["⌘ on a US keyboard", { key: "o", code: "KeyO", metaKey: true }, "⌘o"],
  ["Ctrl", { key: "o", code: "KeyO", ctrlKey: true }, "⌘o"],
  ["Caps Lock", { key: "O", code: "KeyO", ctrlKey: true }, "⌘o"],
  ["Dvorak, by the letter", { key: "r", code: "KeyO", ctrlKey: true }, "⌘r"],
  ["Russian, by the position", { key: "щ", code: "KeyO", ctrlKey: true }, "⌘o"],
  ["Russian full stop", { key: "ю", code: "Period", ctrlKey: true }, "⌘."],
  ["an input method", { key: "Process", code: "KeyR", ctrlKey: true }, "⌘r"],
  ["an AZERTY digit without Shift", { key: "&", code: "Digit1", ctrlKey: true }, "⌘1"],
  ["an AZERTY digit with Shift", { key: "1", code: "Digit1", ctrlKey: true, shiftKey: true }, "⌘1"],
  ["the AZERTY full stop", { key: ".", code: "Comma", ctrlKey: true, shiftKey: true }, "⌘."],
  ["the AZERTY colon, where US has its full stop", { key: ":", code: "Period", ctrlKey: true }, undefined],
  ["the QWERTZ slash", { key: "/", code: "Digit7", ctrlKey: true, shiftKey: true }, "⌘/"],
  ["the QWERTZ question mark", { key: "?", code: "Minus", ctrlKey: true, shiftKey: true }, "⌘?"],
  ["the number pad without Num Lock", { key: "End", code: "Numpad1", ctrlKey: true }, "⌘1"],
  ["a number pad with a comma", { key: ",", code: "NumpadDecimal", ctrlKey: true }, "⌘."],
  ["AltGr", { key: "ó", code: "KeyO", ctrlKey: true, altKey: true }, undefined],
  ["paste", { key: "v", code: "KeyV", ctrlKey: true }, undefined],
  ["a typed letter", { key: "o", code: "KeyO" }, undefined],
  ["Space", { key: " ", code: "Space" }, "Space"],
  ["Space while composing", { key: " ", code: "Space", isComposing: true }, undefined],
  ["+ with Shift", { key: "+", code: "Equal", shiftKey: true }, "+"],
  ["the browser's own zoom", { key: "+", code: "NumpadAdd", ctrlKey: true }, undefined],
  ["Backspace", { key: "Backspace", code: "Backspace" }, "Delete"],
  ["Shift with Tab", { key: "Tab", code: "Tab", shiftKey: true }, "⇧Tab"],
])("%s", (_, press, expected) => {
  expect(matchBinding(TABLE, { shiftKey: false, ...press })?.id).toBe(expected);
});
