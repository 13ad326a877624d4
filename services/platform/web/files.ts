import { Refusal } from "@/engine/outcomes";
import type { Files } from "@/engine/ports";
import { nameInPath } from "@/engine/sandbox";

/** Browsers have `move`, but the DOM's types do not list it. */
type MovableFile = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};

function isNamed(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}

async function attempt<T>(operation: () => Promise<T>): Promise<T> {
  try {
    return await operation();
  } catch (error) {
    throw new Refusal(isNamed(error, "QuotaExceededError") ? "noSpace" : "storageFailed", String(error));
  }
}

function unlessMissing<T>(operation: () => Promise<T>, fallback: T): Promise<T> {
  return attempt(() =>
    operation().catch((error: unknown) => {
      if (isNamed(error, "NotFoundError")) return fallback;
      throw error;
    }),
  );
}

async function folderAt(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) if (name) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

function parentOf(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  return folderAt(path.split("/").slice(0, -1), create);
}

async function handleAt(path: string, create = false): Promise<FileSystemFileHandle> {
  return (await parentOf(path, create)).getFileHandle(nameInPath(path), { create });
}

/** It can be read only until the file is moved or deleted. */
export function readBlob(path: string): Promise<Blob> {
  return attempt(async () => (await handleAt(path)).getFile());
}

export function writeBlob(path: string, blob: Blob): Promise<void> {
  return attempt(async () => {
    const stream = await (await handleAt(path, true)).createWritable();
    await stream.write(blob);
    await stream.close();
  });
}

/** The sandbox is the root of the origin's private file system. */
export const files: Files = {
  async open(path) {
    const blob = await readBlob(path);
    return {
      size: blob.size,
      read: (offset, length) =>
        attempt(async () => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer())),
      close: async () => undefined,
    };
  },
  create: (path) =>
    attempt(async () => {
      const stream = await (await handleAt(path, true)).createWritable();
      return {
        // A copy, since Safari writes a view's whole buffer.
        write: (bytes) => attempt(() => stream.write(new Uint8Array(bytes))),
        close: () => attempt(() => stream.close()),
      };
    }),
  rename: (from, to) =>
    attempt(async () => {
      const file = (await handleAt(from)) as MovableFile;
      await file.move(await parentOf(to, true), nameInPath(to));
    }),
  remove: (path) =>
    unlessMissing(
      async () => (await parentOf(path)).removeEntry(nameInPath(path), { recursive: true }),
      undefined,
    ),
  list: (folder) =>
    unlessMissing(async () => Array.fromAsync((await folderAt(folder.split("/"))).keys()), []),
};
