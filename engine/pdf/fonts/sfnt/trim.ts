import { concat } from "../../../bytes/sinks";
import { doubt } from "../../doubt";
import type { FontEffort } from "../effort";
import { fieldAt, partOf, uint16s } from "../program";

/** The copyright, the version, and the names by which systems know a font. Descriptions and samples come after. */
const LAST_KEPT_NAME = 6;
/** The copyright, the family and the PostScript name. */
const KEPT_IN_ANY_LANGUAGE = [0, 1, 6];
/** On the Mac, and on Windows. */
const ENGLISH = [0, 0x409];
const NAME_RECORD_BYTES = 12;
const MAX_NAME_RECORDS = 4096;

export function shortNames(table: Uint8Array): Uint8Array {
  const [version, count, textAt] = [0, 2, 4].map((at) => fieldAt(table, at, 2));
  if (version !== 0 || count > MAX_NAME_RECORDS) throw doubt("a rare name table");
  const records: Uint8Array[] = [];
  const texts: Uint8Array[] = [];
  let textBytes = 0;
  for (let at = 6; at < 6 + count * NAME_RECORD_BYTES; at += NAME_RECORD_BYTES) {
    const [language, id, length, offset] = [4, 6, 8, 10].map((field) => fieldAt(table, at + field, 2));
    if (id > LAST_KEPT_NAME || !(ENGLISH.includes(language) || KEPT_IN_ANY_LANGUAGE.includes(id))) continue;
    records.push(table.subarray(at, at + 10), uint16s([textBytes]));
    texts.push(partOf(table, textAt + offset, textAt + offset + length));
    if ((textBytes += length) > 0xffff) throw doubt("names are too long");
  }
  return concat([uint16s([0, texts.length, 6 + texts.length * NAME_RECORD_BYTES]), ...records, ...texts]);
}

/** `hmtx` or `vmtx` with zeros, which deflate to nothing, for every other glyph. */
export async function metricsFor(
  table: Uint8Array,
  header: Uint8Array,
  glyphs: ReadonlySet<number>,
  effort: FontEffort,
): Promise<Uint8Array> {
  const fullCount = fieldAt(header, 34, 2);
  const metrics = new Uint8Array(table.length);
  // Glyphs past the full entries share the last one's advance.
  const kept = [...glyphs, Math.max(0, fullCount - 1)];
  await effort.repeat(kept.length, (index) => {
    const glyph = kept[index];
    const [start, length] = glyph < fullCount ? [4 * glyph, 4] : [2 * (glyph + fullCount), 2];
    if (start < table.length) metrics.set(table.subarray(start, start + length), start);
  });
  return metrics;
}
