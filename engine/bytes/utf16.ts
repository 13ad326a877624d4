/** Big-endian, with no byte order mark. For short texts. */
export function utf16(bytes: Uint8Array): string {
  let text = "";
  for (let at = 1; at < bytes.length; at += 2) text += String.fromCharCode((bytes[at - 1] << 8) | bytes[at]);
  return text;
}

export function utf16Bytes(text: string): Uint8Array {
  return new Uint8Array(2 * text.length).map((_, at) => text.charCodeAt(at >> 1) >> (at % 2 ? 0 : 8));
}
