import { Directory, File, FileMode } from "expo-file-system";

import type { Closable, Files, Source } from "@/engine/ports";

import { accessing, writing } from "./faults";
import { entriesOf, placeFor, removeUri, sandboxUri } from "./sandbox";

export function openUri(uri: string): Source & Closable {
  const handle = new File(uri).open(FileMode.ReadOnly);
  return {
    size: handle.size ?? 0,
    // Synchronous, so that no other read can move the handle between the seek and this one.
    read: (offset, length) =>
      accessing(() => {
        handle.offset = offset;
        return handle.readBytesSync(length);
      }),
    close: () => accessing(() => handle.close()),
  };
}

export const files: Files = {
  open: (path) => accessing(() => openUri(sandboxUri(path))),
  create: (path) =>
    writing(() => {
      const file = placeFor(sandboxUri(path));
      file.create({ overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return {
        write: (bytes) => writing(() => handle.writeBytes(bytes), bytes.length),
        close: () => writing(() => handle.close()),
      };
    }),
  // Synchronous, since Cancel cannot abandon it and Expo's shared thread may be busy.
  rename: (from, to) =>
    writing(() => new File(sandboxUri(from)).moveSync(placeFor(sandboxUri(to)), { overwrite: true })),
  remove: (path) => accessing(() => removeUri(sandboxUri(path))),
  list: (folder) => accessing(() => entriesOf(new Directory(sandboxUri(folder))).map((entry) => entry.name)),
};
