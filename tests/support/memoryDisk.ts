import { concat } from "@/engine/bytes/sinks";
import { memorySource } from "@/engine/bytes/sources";

const nothing = async () => undefined;

/** The file port over a map of paths to bytes, with no Node call. */
export function memoryFiles(disk) {
  return {
    open: async (path) => ({ ...memorySource(disk.get(path)), close: nothing }),
    async create(path) {
      disk.set(path, new Uint8Array(0));
      return { write: async (bytes) => disk.set(path, concat([disk.get(path), bytes])), close: nothing };
    },
    rename: async (from, to) => disk.set(to, disk.get(from)).delete(from),
    remove: async (path) => disk.delete(path),
  };
}

/** Its copy shares its memory, so a write into the copy shows in `bytes`. */
export function memoryOriginal(disk, name, bytes) {
  return { name, uri: name, copyTo: async (path) => disk.set(path, bytes), release: nothing };
}
