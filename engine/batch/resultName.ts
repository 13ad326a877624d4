import { strToU8 } from "fflate";

import { type FileKind, KINDS } from "./kinds";
import type { Mode } from "./model";

const SUFFIXES: Record<Mode, string> = { compress: "-compressed", clean: "-clean" };
/** File systems take 255 bytes. This leaves room for the suffix, a counter and the extension. */
const MAX_STEM_BYTES = 220;
const KNOWN_EXTENSION = /\.(pdf|jpe?g|jfif|png|hei[cf]|hif)$/i;
/** Separators, what Windows refuses, control characters, and the marks that make "fdp.exe" read as "exe.pdf". */
const UNSAFE = /[/\\:*?"<>|\0-\x1f\x7f\u202a-\u202e\u2066-\u2069]/g;

/** "<name>-compressed.<ext>", safe as one path segment, and unlike any of `taken` on any file system. */
export function resultName(
  originalName: string,
  mode: Mode,
  kind: FileKind,
  taken: readonly string[],
): string {
  const extensions: readonly string[] = KINDS[kind].extensions;
  const given = KNOWN_EXTENSION.exec(originalName)?.[1].toLowerCase() ?? "";
  const extension = extensions.includes(given) ? given : extensions[0];
  const stem = safeStem(originalName.replace(KNOWN_EXTENSION, "")) + SUFFIXES[mode];
  const used = new Set(taken.map(folded));
  let name = `${stem}.${extension}`;
  for (let count = 2; used.has(folded(name)); count++) name = `${stem}-${count}.${extension}`;
  return name;
}

/** As Apple's file systems compare names: "ς" is "σ", and an accent is the same in either Unicode form. */
function folded(name: string): string {
  return name.toLowerCase().toUpperCase().normalize("NFC");
}

function safeStem(text: string): string {
  const safe = text
    .normalize("NFC")
    .replace(UNSAFE, "_")
    .replace(/^[.\s]+/, "");
  let stem = "";
  let bytes = 0;
  for (const character of safe) {
    bytes += strToU8(character).length;
    if (bytes > MAX_STEM_BYTES) break;
    // Half a surrogate pair cannot be put in a URI.
    stem += /^[\ud800-\udfff]$/.test(character) ? "_" : character;
  }
  return stem || "file";
}
