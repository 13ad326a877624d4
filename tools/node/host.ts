import { setImmediate } from "node:timers/promises";

import type { Host } from "@/engine/ports";

import { chosenCodec } from "./codec";
import { nodeFiles } from "./files";
import { nodeZlib } from "./zlib";

export function nodeHost(sandbox: string): Host {
  const ports = { files: nodeFiles(sandbox), zlib: nodeZlib, pause: () => setImmediate() };
  return { ...ports, codec: chosenCodec(sandbox, ports) };
}
