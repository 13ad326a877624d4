import { withJob } from "../job";
import type { Files, Host } from "../ports";
import type { FileItem } from "./model";

/** A copy that cannot be deleted now is swept at the next launch. */
export async function releaseWorkingCopy(files: Files, item: FileItem): Promise<FileItem> {
  if (item.workingCopyUri) await files.remove(item.workingCopyUri).catch(() => undefined);
  return { ...item, workingCopyUri: "" };
}

/** In slices, since deleting hundreds of copies at once would freeze the screen. */
export function releaseWorkingCopies(host: Host, items: readonly FileItem[]): Promise<void> {
  return withJob(host, {}, async (job) => {
    for (const item of items.filter(({ workingCopyUri }) => workingCopyUri !== "")) {
      await releaseWorkingCopy(host.files, item);
      await job.checkpoint();
    }
  });
}

export function canRetry(item: FileItem): boolean {
  return item.status === "failed" && item.workingCopyUri !== "";
}
