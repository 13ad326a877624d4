import { deflateSync, inflateSync } from "node:zlib";

const EDGES = [
  0,
  1,
  2,
  7,
  8,
  16,
  127,
  128,
  255,
  256,
  4096,
  16_384,
  32_767,
  65_535,
  2 ** 24,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 32 - 1,
];
/** Counts and sizes come early in most blocks. */
const HEAD_BYTES = 48;

const spliced = (bytes, at, count, insert = Buffer.alloc(0)) =>
  Buffer.concat([bytes.subarray(0, at), insert, bytes.subarray(at + count)]);

/** Changes one field and keeps the length, so that offsets around it stay true. */
export function overwrite(bytes, dice, start = 0, end = bytes.length) {
  const copy = Buffer.from(bytes);
  const width = dice.pick([1, 1, 2, 4]);
  const at = start + dice.below(dice.oneIn(3) ? Math.min(end - start, HEAD_BYTES) : end - start);
  if (at + width > copy.length) return copy;
  const old = copy.readUIntBE(at, width);
  const value = dice.run(
    () => dice.pick(EDGES),
    () => dice.below(20),
    () => old + dice.pick([-8, -2, -1, 1, 2, 8]),
    () => old ^ (1 << dice.below(8 * width)),
  );
  copy.writeUIntBE((value >>> 0) % 256 ** width, at, width);
  return copy;
}

export function editBytes(bytes, dice) {
  if (!dice.oneIn(3)) return overwrite(bytes, dice);
  const [at, from] = [dice.below(bytes.length), dice.below(bytes.length)];
  const count = 1 + dice.below(dice.pick([4, 32, 512]));
  const piece = bytes.subarray(from, from + count);
  return dice.run(
    () => bytes.subarray(0, at),
    () => spliced(bytes, at, count),
    () => spliced(bytes, at, 0, piece),
    () => spliced(bytes, at, piece.length, piece),
    () => spliced(bytes, at, count, Buffer.alloc(count, dice.pick([0, 255]))),
  );
}

/** Drops, repeats, moves or edits one of a file's blocks. */
export function editList(parts, dice, editPart) {
  const list = [...parts];
  const [at, to] = [dice.below(list.length), dice.below(list.length + 1)];
  if (list.length === 0) return list;
  if (!dice.oneIn(4)) list[at] = editPart(list[at]);
  else
    dice.run(
      () => list.splice(at, 1),
      () => list.splice(to, 0, ...Array(dice.pick([1, 1, 1, 200])).fill(list[at])),
      () => list.splice(to, 0, ...list.splice(at, 1)),
    );
  return list;
}

/** Edits what a zlib stream holds, which an edit of the stream itself would only break. Null if it is none. */
export function editInflated(bytes, edit) {
  let plain;
  try {
    plain = inflateSync(bytes);
  } catch {
    return null;
  }
  return deflateSync(edit(plain));
}
