import { createHash } from "node:crypto";

import { randomFrom } from "../pdfImages";

/** The same choices for the same text, and unrelated ones for any other. */
export function diceFor(text) {
  const random = randomFrom(createHash("sha256").update(text).digest().readUInt32BE());
  const below = (count) => Math.floor(random() * count);
  const pick = (choices) => choices[below(choices.length)];
  return { below, pick, oneIn: (count) => below(count) === 0, run: (...actions) => pick(actions)() };
}
