import { strFromU8, strToU8 } from "fflate";

/** One character a byte: for signatures and keywords, whatever else the bytes hold. */
export function latin1(bytes: Uint8Array, start = 0, end = bytes.length): string {
  return strFromU8(bytes.subarray(start, end), true);
}

export function latin1Bytes(text: string): Uint8Array {
  return strToU8(text, true);
}

export function hasText(bytes: Uint8Array, text: string, at = 0): boolean {
  for (let i = 0; i < text.length; i++) if (bytes[at + i] !== text.charCodeAt(i)) return false;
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
