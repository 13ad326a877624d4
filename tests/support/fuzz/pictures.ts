import { joined, segment } from "../jpeg";
import { chunk, chunksOf } from "../png";
import { editBytes, editInflated, editList, overwrite } from "./edits";

const START_OF_SCAN = 0xda;

/** Edits one segment and mends its length. The scans, and any picture after them, count as one more part. */
export function mutateJpeg(file, dice) {
  const parts = [];
  let at = 2;
  while (at + 4 <= file.length && file[at] === 0xff && parts.at(-1)?.marker !== START_OF_SCAN) {
    const end = at + 2 + file.readUInt16BE(at + 2);
    parts.push({ marker: file[at + 1], data: file.subarray(at + 4, end) });
    at = end;
  }
  parts.push({ data: file.subarray(at) });
  const edited = editList(parts, dice, (part) => ({ ...part, data: editBytes(part.data, dice) }));
  const write = ({ marker, data }) => (marker ? segment(marker, data.subarray(0, 65_533)) : data);
  return joined(file.subarray(0, 2), ...edited.map(write));
}

/** Edits one chunk, inside its zlib stream where it has one, and mends its length and checksum. */
export function mutatePng(file, dice) {
  const editChunk = ({ type, data }) => {
    const zlibAt = Math.max(0, data.indexOf("\x78\x9c", 0, "latin1"));
    const packed = dice.oneIn(4)
      ? null
      : editInflated(data.subarray(zlibAt), (plain) => editBytes(plain, dice));
    return { type, data: packed ? joined(data.subarray(0, zlibAt), packed) : editBytes(data, dice) };
  };
  const end = file.lastIndexOf("IEND") + 8;
  const chunks = editList(chunksOf(file.subarray(0, end)), dice, editChunk);
  return joined(
    file.subarray(0, 8),
    ...chunks.map(({ type, data }) => chunk(type, data)),
    file.subarray(end),
  );
}

const BOX_TYPES =
  /ftyp|meta|hdlr|pitm|iinf|infe|iref|iprp|ipco|ipma|iloc|idat|mdat|grpl|altr|ispe|hvcC|colr|clap|irot|imir|auxC|auxl|dimg|thmb|cdsc|grid|tmap|hvc1|Exif|mime/g;

/** Items are found by their offsets, so this edits in place: a field of one box, or its type. */
export function mutateHeif(file, dice) {
  const types = [...file.toString("latin1").matchAll(BOX_TYPES)];
  const at = dice.below(types.length);
  const start = types[at].index;
  if (!dice.oneIn(6)) return overwrite(file, dice, start - 4, types[at + 1]?.index ?? file.length);
  return joined(file.subarray(0, start), dice.pick(types)[0], file.subarray(start + 4));
}
