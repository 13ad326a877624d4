import * as fs from "node:fs";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

import { APP_GROUP, CACHE, DOCUMENTS, freeBytes, OUTSIDE, uriOf } from "./disk";
import { onSharedThread } from "./sharedThread";
import { isAndroid, needRoom, state } from "./state";

/** Android builds its files with java.net.URI, which refuses these characters. */
export function pathOf(uri) {
  if (isAndroid() && /[[\]^| ]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  if (uri.startsWith("content:")) return join(OUTSIDE, uri.split("%3A")[1]);
  return (uri.startsWith("/") ? uri : fileURLToPath(uri)).replace(/\/$/, "");
}

const statOf = (uri) => fs.statSync(pathOf(uri), { throwIfNoEntry: false });

export function copyFile(uri, path) {
  needRoom(statOf(uri)?.size ?? 0);
  fs.copyFileSync(pathOf(uri), path);
}

class FileSystemPath {
  constructor(uri) {
    this.uri = uri.startsWith("/") ? uriOf(uri) : uri;
  }

  /** Nothing stops it from deleting a person's file, as nothing does on a phone. */
  delete() {
    fs.rmSync(pathOf(this.uri), { recursive: true });
  }
}

class FileSystemDirectory extends FileSystemPath {
  constructor(uri) {
    super(uri);
    this.uri = this.uri.replace(/\/?$/, "/");
  }

  validatePath() {}

  get exists() {
    return statOf(this.uri)?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error("It already exists");
    if (!this.exists) fs.mkdirSync(pathOf(this.uri), { recursive: intermediates });
  }

  /** In no useful order. */
  listAsRecords() {
    const entries = fs.readdirSync(pathOf(this.uri), { withFileTypes: true }).reverse();
    return entries.map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: uriOf(join(pathOf(this.uri), entry.name)),
    }));
  }
}

function openHandle(path, mode) {
  const descriptor = fs.openSync(path, mode === "r" ? "r" : "r+");
  let isClosed = false;
  return {
    offset: 0,
    size: fs.fstatSync(descriptor).size,
    readBytesSync(length) {
      const bytes = new Uint8Array(length);
      const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
      this.offset += count;
      return bytes.slice(0, count);
    },
    writeBytes(bytes) {
      const copy = new Uint8Array(bytes);
      return onSharedThread(() => {
        if (isClosed) throw new Error("The handle is closed");
        needRoom(copy.length);
        this.offset += fs.writeSync(descriptor, copy, 0, copy.length, this.offset);
      });
    },
    close() {
      isClosed = true;
      fs.closeSync(descriptor);
    },
  };
}

function vacate(target, { overwrite = false } = {}) {
  const path = pathOf(target.uri);
  if (!fs.existsSync(dirname(path))) throw new Error("The destination does not exist");
  if (fs.existsSync(path) && !overwrite) throw new Error("The destination already exists");
  fs.rmSync(path, { force: true });
  return path;
}

class FileSystemFile extends FileSystemPath {
  validatePath() {
    if (!isAndroid() && this.uri.endsWith("/")) throw new Error("A file with a directory path");
  }

  get exists() {
    return statOf(this.uri)?.isFile() ?? false;
  }

  get size() {
    return statOf(this.uri)?.size ?? 0;
  }

  create(options) {
    fs.writeFileSync(vacate(this, options), "");
  }

  open(mode) {
    return openHandle(pathOf(this.uri), mode);
  }

  /** To see whether a provider's file exists, Android opens it on the shared thread. */
  copy(target, options) {
    const copy = () => copyFile(this.uri, vacate(target, options));
    return onSharedThread(copy, this.uri.startsWith("content:") && state.cloud);
  }

  move(target, options) {
    return onSharedThread(() => this.moveSync(target, options));
  }

  moveSync(target, options) {
    fs.renameSync(pathOf(this.uri), vacate(target, options));
    this.uri = target.uri;
  }
}

/** The native half of expo-file-system. Its real JavaScript, with its handling of URIs, runs on top. */
export const nativeFileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: `${uriOf(DOCUMENTS)}/`,
  cacheDirectory: `${uriOf(CACHE)}/`,
  get appleSharedContainers() {
    return isAndroid() ? undefined : { "group.app": APP_GROUP };
  },
  get availableDiskSpace() {
    return freeBytes();
  },
};
