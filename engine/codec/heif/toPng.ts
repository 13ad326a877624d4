import { hasText, latin1Bytes, uintBytes } from "../../bytes/fields";
import { concat } from "../../bytes/sinks";
import { memorySource } from "../../bytes/sources";
import { colourOf } from "../../heif/colour";
import { parseHeif } from "../../heif/parse";
import type { Pacer } from "../../heif/tables";
import { headerBytes, RGB, RGBA, SIGNATURE } from "../../png/header";
import type { Zlib } from "../../ports";
import { decodeHeif, type Libheif } from "./libheif";
import { convertToSrgb } from "./primaries";

const PROFILE_SPACE_AT = 16;
const NO_FILTER = Uint8Array.of(0);
const PIECE_BYTES = 256 * 1024;
/** This runs on a thread of its own, where there is nothing to pause for. */
const NO_PAUSES: Pacer = { isDue: () => false, checkpoint: async () => undefined };

/** A zlib stream that only wraps `parts`, in pieces. */
function stored(parts: readonly Uint8Array[], zlib: Zlib): Uint8Array[] {
  const stream = zlib.deflater(0);
  const pieces: Uint8Array[] = [];
  parts.forEach((part, index) => {
    const isLast = index === parts.length - 1;
    let piece = stream.push(part, isLast, PIECE_BYTES);
    for (; piece.length === PIECE_BYTES; piece = stream.push(new Uint8Array(0), isLast, PIECE_BYTES)) {
      pieces.push(piece);
    }
    if (piece.length > 0) pieces.push(piece);
  });
  stream.release();
  return pieces;
}

/**
 * The upright primary picture as an uncompressed PNG, for the codecs of the browser and Node, which read no HEVC.
 * libheif applies no colours, so a profile goes along for the codec to apply, and primaries given by a code are
 * converted here.
 */
export async function heifToPng(
  file: Uint8Array,
  libheif: Libheif,
  zlib: Zlib,
): Promise<Uint8Array<ArrayBuffer>> {
  const heif = await parseHeif(memorySource(file), NO_PAUSES);
  const { profile, primaries } = colourOf(heif);
  const { width, height, channels, rows } = await decodeHeif(libheif, file, heif.primary.id);
  const hasProfile = profile !== null && hasText(profile, "RGB ", PROFILE_SPACE_AT);
  if (!hasProfile) for (const row of rows) convertToSrgb(row, channels, primaries);

  const chunk = (type: string, ...data: Uint8Array[]): Uint8Array[] => {
    const body = concat([latin1Bytes(type), ...data]);
    return [uintBytes(body.length - type.length, 4), body, uintBytes(zlib.crc32(body), 4)];
  };
  const filtered = rows.flatMap((row) => [NO_FILTER, row]);
  return concat([
    latin1Bytes(SIGNATURE),
    ...chunk("IHDR", headerBytes({ width, height, depth: 8, colourType: channels === 4 ? RGBA : RGB })),
    ...(hasProfile ? chunk("iCCP", latin1Bytes("icc\0\0"), ...stored([profile], zlib)) : []),
    ...stored(filtered, zlib).flatMap((piece) => chunk("IDAT", piece)),
    ...chunk("IEND"),
  ]) as Uint8Array<ArrayBuffer>;
}
