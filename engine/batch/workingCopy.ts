import type { Files } from "../ports";
import type { FileItem } from "./model";

/** A copy that cannot be deleted now is swept at the next launch. */
export async function releaseWorkingCopy(files: Files, item: FileItem): Promise<FileItem> {
  if (item.workingCopyUri) await files.remove(item.workingCopyUri).catch(() => undefined);
  return { ...item, workingCopyUri: "" };
}

export function canRetry(item: FileItem): boolean {
  return item.status === "failed" && item.workingCopyUri !== "";
}
