import type { Zlib } from "@/engine/ports";
import { ZlibStreams } from "@/modules/zlib-streams";

export const zlib: Zlib = {
  inflater: () => new ZlibStreams.Stream(null),
  deflater: (level) => new ZlibStreams.Stream(level),
  crc32: (bytes) => ZlibStreams.crc32(bytes),
};
