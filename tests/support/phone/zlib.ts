import { nodeZlib } from "@/tools/node/zlib";

/** As in Expo, bytes cross only as a Uint8Array, and a whole number only as a whole number. */
function Stream(level) {
  const stream = level === null ? nodeZlib.inflater() : nodeZlib.deflater(level);
  return {
    ...stream,
    push(input, isLast, maxBytes) {
      if (
        input[Symbol.toStringTag] !== "Uint8Array" ||
        typeof isLast !== "boolean" ||
        !Number.isInteger(maxBytes)
      )
        throw new Error("An argument cannot be cast");
      return stream.push(input, isLast, maxBytes);
    },
  };
}

export const zlibStreams = { ZlibStreams: { Stream, crc32: nodeZlib.crc32 } };
