import { Directory, Paths } from "expo-file-system";

import type { Original } from "@/engine/ports";

import { originalOf } from "./original";
import { discardUri, entriesOf } from "./sandbox";

/**
 * The share extension (see patches/) writes "<share>.partial/<position>/<name>" in this folder of the App Group,
 * and drops the suffix once every file is there. Shares are named by their time.
 */
const INBOX = "Library/Caches/SharedFiles";
const UNFINISHED = ".partial";

const takenShares = new Set<string>();

function foldersIn(parent: Directory): Directory[] {
  const folders = entriesOf(parent).filter((entry) => entry instanceof Directory);
  return folders.sort((a, b) => parseInt(a.name, 10) - parseInt(b.name, 10));
}

function allShares(): Directory[] {
  return Object.values(Paths.appleSharedContainers).flatMap((group) =>
    foldersIn(new Directory(group, INBOX)),
  );
}

function originalsIn(share: Directory): Original[] {
  return foldersIn(share).flatMap((slot) => {
    const release = (): void => {
      discardUri(slot.uri);
      if (entriesOf(share).length === 0) discardUri(share.uri);
    };
    return slot.list().map(({ uri, name }) => originalOf({ uri, name, release }));
  });
}

/** Each file once a launch. One that was never imported, because the app was closed, comes again at the next. */
export function takeWaitingShares(): Original[] {
  const shares = allShares().filter(({ name }) => !name.endsWith(UNFINISHED) && !takenShares.has(name));
  for (const { name } of shares) takenShares.add(name);
  return shares.flatMap(originalsIn);
}

export function discardUnfinishedShares(): void {
  for (const share of allShares()) if (share.name.endsWith(UNFINISHED)) discardUri(share.uri);
}
