import { latin1 } from "../../bytes/fields";
import type { PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { decode } from "../read/filters";
import { effortOn } from "./effort";

const MAX_MAP_BYTES = 64 * 1024;
const STEPS_PER_ENTRY = 64;
const TOKEN = /begin(?:bfchar|bfrange)|end|<[^<>]*>|[[\]]/g;

/** For each of a simple font's codes, the first character of its text (ISO 32000-1, 9.10.3). */
export async function readToUnicode(doc: PdfDocument, stream: PdfStream): Promise<Map<number, number>> {
  const characters = new Map<number, number>();
  const tokens = latin1(await decode(doc, stream, MAX_MAP_BYTES)).match(TOKEN) ?? [];
  await effortOn(doc).pay(tokens.length);
  let at = 0;
  const next = (digits?: number): number =>
    parseInt((tokens[at++] ?? "").replace(/[<\s]/g, "").slice(0, digits), 16);
  while (at < tokens.length) {
    const section = tokens[at++];
    while (section.startsWith("begin") && tokens[at]?.[0] === "<") {
      await effortOn(doc).pay(STEPS_PER_ENTRY);
      const first = next();
      const last = section === "beginbfchar" ? first : next();
      if (tokens[at] === "[") {
        at++;
        for (let code = first; tokens[at]?.[0] === "<"; code++) characters.set(code, next(4));
        at++;
      } else {
        const start = next(4);
        for (let code = first; code <= Math.min(last, 255); code++)
          characters.set(code, start + code - first);
      }
    }
  }
  return characters;
}
