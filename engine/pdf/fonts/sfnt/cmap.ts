import { uintBytes } from "../../../bytes/fields";
import { concat } from "../../../bytes/sinks";
import { doubt } from "../../doubt";
import { after, type Later } from "../../unparsed/later";
import type { FontEffort } from "../effort";
import { fieldAt, partOf, uint16s } from "../program";
import { searchFields } from "./tables";

const MAX_SUBTABLES = 32;
/** With more segments, a subtable of format 4 would not fit its length field. */
const MAX_SEGMENTS = 8000;
const RANGE_STEPS = 16;
const VARIATION_SEQUENCES = 14;

export interface Subtable {
  /** The platform and encoding of each record that leads to it. */
  readonly ids: number[];
  readonly format: number;
  /** From its start to the table's end: stated lengths are often wrong. */
  readonly data: Uint8Array;
}

type CodeTest = (code: number, glyph: number) => boolean;

export const WINDOWS_UNICODE = 0x30001;
export const MAC_ROMAN = 0x10000;

export function subtablesIn(cmap: Uint8Array): Subtable[] {
  const count = fieldAt(cmap, 2, 2);
  if (count > MAX_SUBTABLES) throw doubt("too many character maps");
  const byOffset = new Map<number, Subtable>();
  for (let record = 0; record < count; record++) {
    const offset = fieldAt(cmap, 8 + 8 * record, 4);
    const subtable = byOffset.get(offset) ?? {
      ids: [],
      format: fieldAt(cmap, offset, 2),
      data: cmap.subarray(offset),
    };
    subtable.ids.push(fieldAt(cmap, 4 + 8 * record, 4));
    byOffset.set(offset, subtable);
  }
  return [...byOffset.values()].filter(({ format }) => format !== VARIATION_SEQUENCES);
}

/** Where ranges overlap, a code comes once for each. Refuses the formats for legacy Asian encodings. */
export async function forEachCode(
  { format, data }: Subtable,
  effort: FontEffort,
  visit: (code: number, glyph: number) => void,
): Promise<void> {
  const field = (at: number, byteCount = 2): number => fieldAt(data, at, byteCount);
  const range = (first: number, last: number, glyphAt: (index: number) => number): Later<void> => {
    if (last - first > 0xffff) throw doubt("more codes than glyphs");
    return after(effort.pay(RANGE_STEPS), () =>
      effort.repeat(last - first + 1, (index) => visit(first + index, glyphAt(index))),
    );
  };
  if (format === 0) return range(0, 255, (code) => field(6 + code, 1));
  if (format === 6) return range(field(6), field(6) + field(8) - 1, (index) => field(10 + 2 * index));
  if (format === 12) {
    for (let at = 16, end = at + 12 * field(12, 4); at < end; at += 12) {
      const firstGlyph = field(at + 8, 4);
      await range(field(at, 4), field(at + 4, 4), (index) => firstGlyph + index);
    }
    return;
  }
  if (format !== 4) throw doubt("a rare character map");
  for (let at = 16, span = field(6), end = at + span; at < end; at += 2) {
    const [last, first, delta, offset] = [at - 2, at + span, at + 2 * span, at + 3 * span].map((place) =>
      field(place),
    );
    if (first === 0xffff) continue;
    await range(first, last, (index) => {
      const glyph = offset === 0 ? first + index : field(at + 3 * span + offset + 2 * index);
      return offset !== 0 && glyph === 0 ? 0 : (glyph + delta) & 0xffff;
    });
  }
}

/** With only the codes that `keeps` passes. */
export async function cmapFor(cmap: Uint8Array, keeps: CodeTest, effort: FontEffort): Promise<Uint8Array> {
  const subtables = subtablesIn(cmap);
  const records: { id: number; offset: number }[] = [];
  const bodies: Uint8Array[] = [];
  const count = subtables.reduce((sum, { ids }) => sum + ids.length, 0);
  let offset = 4 + 8 * count;
  for (const subtable of subtables) {
    const body = await subtableFor(subtable, keeps, effort);
    records.push(...subtable.ids.map((id) => ({ id, offset })));
    bodies.push(body);
    offset += body.length;
  }
  records.sort((one, other) => one.id - other.id);
  const fields = records.flatMap((record) => [uintBytes(record.id, 4), uintBytes(record.offset, 4)]);
  return concat([uint16s([0, count]), ...fields, ...bodies]);
}

async function subtableFor(subtable: Subtable, keeps: CodeTest, effort: FontEffort): Promise<Uint8Array> {
  const { format, data } = subtable;
  if (format !== 4 && format !== 12) return partOf(data, 0, fieldAt(data, 2, 2));
  const runs: { first: number; last: number; delta: number }[] = [];
  await forEachCode(subtable, effort, (code, glyph) => {
    if (glyph === 0 || code === 0xffff || !keeps(code, glyph)) return;
    const run = runs[runs.length - 1];
    if (code <= run?.last || runs.length >= MAX_SEGMENTS) throw doubt("codes cannot be listed");
    if (run?.last === code - 1 && run.delta === glyph - code) run.last = code;
    else runs.push({ first: code, last: code, delta: glyph - code });
  });
  if (format === 12) {
    const groups = runs.flatMap(({ first, last, delta }) => [first, last, first + delta]);
    const fields = [12 << 16, 16 + 4 * groups.length, 0, runs.length].concat(groups);
    return uint16s(fields.flatMap((field) => [field >>> 16, field]));
  }
  const count = runs.push({ first: 0xffff, last: 0xffff, delta: 1 });
  const [lasts, firsts, deltas] = (["last", "first", "delta"] as const).map((key) =>
    runs.map((run) => run[key]),
  );
  const header = [4, 16 + 8 * count, 0, 2 * count, ...searchFields(count, 2)];
  return uint16s(header.concat(lasts, 0, firsts, deltas, new Array<number>(count).fill(0)));
}
