import * as fs from "node:fs";
import { basename, dirname, join } from "node:path";

import { Refusal } from "@/engine/outcomes";
import type { Files, Original } from "@/engine/ports";

/** Calls are synchronous but for the copy, as on a phone: Node's thread pool would add a wait to every read. */
async function attempt<T>(operation: () => T | Promise<T>): Promise<T> {
  try {
    return await operation();
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Refusal(code === "ENOSPC" || code === "EDQUOT" ? "noSpace" : "storageFailed", String(error));
  }
}

/** The full path for a new file, with its folders made. */
export function placeFor(sandbox: string, path: string): string {
  const full = join(sandbox, path);
  fs.mkdirSync(dirname(full), { recursive: true });
  return full;
}

export function nodeFiles(sandbox: string): Files {
  return {
    open: (path) =>
      attempt(() => {
        const handle = fs.openSync(join(sandbox, path), "r");
        return {
          size: fs.fstatSync(handle).size,
          read: (offset, length) =>
            attempt(() => {
              const bytes = new Uint8Array(length);
              return bytes.subarray(0, fs.readSync(handle, bytes, 0, length, offset));
            }),
          close: () => attempt(() => fs.closeSync(handle)),
        };
      }),
    create: (path) =>
      attempt(() => {
        const handle = fs.openSync(placeFor(sandbox, path), "w");
        return {
          write: (bytes) => attempt(() => fs.writeFileSync(handle, bytes)),
          close: () => attempt(() => fs.closeSync(handle)),
        };
      }),
    rename: (from, to) => attempt(() => fs.renameSync(join(sandbox, from), placeFor(sandbox, to))),
    remove: (path) => attempt(() => fs.rmSync(join(sandbox, path), { recursive: true, force: true })),
    list: (folder) =>
      attempt(() => (fs.existsSync(join(sandbox, folder)) ? fs.readdirSync(join(sandbox, folder)) : [])),
  };
}

export function nodeOriginal(sandbox: string, file: string): Original {
  return {
    name: basename(file),
    uri: file,
    copyTo: (path) =>
      attempt(async () => {
        await fs.promises.copyFile(file, placeFor(sandbox, path));
        // The copy would otherwise inherit a read-only mode.
        fs.chmodSync(join(sandbox, path), 0o644);
      }),
    release: async () => undefined,
  };
}
