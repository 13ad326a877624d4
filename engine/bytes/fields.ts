import { strFromU8, strToU8 } from "fflate";

/** From this length, the runtime's own UTF-8 coders are worth a try: on Hermes they take ASCII 15 times as fast. */
const MIN_NATIVE_BYTES = 24;

/** One character a byte: for signatures and keywords, whatever else the bytes hold. */
export function latin1(bytes: Uint8Array, start = 0, end = bytes.length): string {
  const part = bytes.subarray(start, end);
  const { length } = part;
  // Most binary data shows itself in its last bytes, where UTF-8 would also be cut short.
  if (length >= MIN_NATIVE_BYTES && (part[length - 1] | part[length - 2] | part[length - 3]) < 128) {
    const text = strFromU8(part);
    if (text.length === length && !text.includes("\ufffd")) return text;
  }
  return strFromU8(part, true);
}

export function latin1Bytes(text: string): Uint8Array {
  const utf8 = text.length >= MIN_NATIVE_BYTES ? strToU8(text) : null;
  return utf8?.length === text.length ? utf8 : strToU8(text, true);
}

export function hasText(bytes: Uint8Array, text: string, at = 0): boolean {
  for (let i = 0, { length } = text; i < length; i++) if (bytes[at + i] !== text.charCodeAt(i)) return false;
  return true;
}

/** A big-endian unsigned number of up to 8 bytes; NaN when the bytes run out. */
export function readUint(bytes: Uint8Array, at: number, byteCount: number): number {
  let value = 0;
  for (let i = 0; i < byteCount; i++) value = value * 256 + bytes[at + i];
  return value;
}

export function uintBytes(value: number, byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  for (let i = byteCount - 1, rest = value; i >= 0; i--, rest = Math.floor(rest / 256)) bytes[i] = rest % 256;
  return bytes;
}
