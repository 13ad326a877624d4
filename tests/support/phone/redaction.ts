const GPS_IFD = 0x8825;
const ENTRY_BYTES = 12;
const BYTES_OF_TYPE = { 1: 1, 2: 1, 3: 2, 4: 4, 5: 8, 7: 1, 9: 4, 10: 8 };

/** A photo as Android's media provider serves it: the GPS entries of its Exif stay, and their values are zeros. */
export function withLocationBlanked(bytes) {
  const served = Buffer.from(bytes);
  const found = /Exif\0\0(II\*\0|MM\0\*)/.exec(served.toString("latin1"));
  if (!found) return served;
  const tiff = served.subarray(found.index + 6);
  const uint = (at, size) => (found[1][0] === "I" ? tiff.readUIntLE(at, size) : tiff.readUIntBE(at, size));
  const entriesAt = (ifd) =>
    Array.from({ length: uint(ifd, 2) }, (_, index) => ifd + 2 + index * ENTRY_BYTES);
  const pointer = entriesAt(uint(4, 4)).find((entry) => uint(entry, 2) === GPS_IFD);
  for (const entry of pointer ? entriesAt(uint(pointer + 8, 4)) : []) {
    const size = BYTES_OF_TYPE[uint(entry + 2, 2)] * uint(entry + 4, 4);
    const at = size > 4 ? uint(entry + 8, 4) : entry + 8;
    tiff.fill(0, at, at + size);
  }
  return served;
}
