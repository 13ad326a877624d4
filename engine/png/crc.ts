/** Table n gives the CRC of a byte followed by n zeros, so that four bytes go at a time. */
const TABLES = [0, 1, 2, 3].map((zeroCount) =>
  new Int32Array(256).map((_, byte) => {
    let crc = byte;
    for (let bit = 0; bit < 8 * (zeroCount + 1); bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
    return crc;
  }),
);

/** PNG clause 5.5. `before` is the CRC of the bytes ahead of these. */
export function crc32(bytes: Uint8Array, before = 0): number {
  const [last, third, second, first] = TABLES;
  const size = bytes.length;
  const words = new Int32Array(new Uint8Array(bytes).buffer, 0, size >> 2);
  let crc = ~before;
  for (let i = 0, end = size >> 2; i < end; i++) {
    crc ^= words[i];
    crc = first[crc & 255] ^ second[(crc >> 8) & 255] ^ third[(crc >> 16) & 255] ^ last[crc >>> 24];
  }
  for (let i = size & ~3; i < size; i++) crc = last[(crc ^ bytes[i]) & 255] ^ (crc >>> 8);
  return ~crc >>> 0;
}
