import { setImmediate } from "node:timers/promises";

import type { Host } from "@/engine/ports";

import { nodeCodec } from "./codec";
import { nodeFiles } from "./files";
import { nodeZlib } from "./zlib";

export function nodeHost(sandbox: string): Host {
  return {
    files: nodeFiles(sandbox),
    codec: nodeCodec(sandbox),
    zlib: nodeZlib,
    pause: () => setImmediate(),
  };
}
