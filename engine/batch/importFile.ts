import type { CancelFlag } from "../cancelFlag";
import type { Facts } from "../format";
import { withJob } from "../job";
import { Refusal } from "../outcomes";
import type { Host, Original } from "../ports";
import { WORK_FOLDER } from "../sandbox";
import { type BugListener, withFailure } from "./failure";
import { findingsOf } from "./findings";
import { FORMATS } from "./formats";
import { detectKind, KINDS } from "./kinds";
import type { FileItem, Mode } from "./model";
import { releaseWorkingCopy } from "./workingCopy";

const MAX_PIXELS = 24_000_000;
const MAX_SIDE_PX = 16_384;

export interface ImportOptions {
  readonly mode: Mode;
  readonly cancel?: CancelFlag;
  /** The row with its facts, ahead of Clean's slower search for metadata. */
  readonly onFacts?: (item: FileItem) => void;
  readonly onBug?: BugListener;
}

/** Copies an original into the sandbox and validates the copy. A file that cannot be queued keeps no copy. */
export async function importFile(
  host: Host,
  original: Original,
  blank: FileItem,
  { mode, cancel, onFacts, onBug }: ImportOptions,
): Promise<FileItem> {
  let item: FileItem = { ...blank, workingCopyUri: `${WORK_FOLDER}/${blank.id}` };
  try {
    await withJob(host, { cancel }, async (job) => {
      await copyOnce(original, item.workingCopyUri, cancel);
      const copy = await job.open(item.workingCopyUri);
      item = { ...item, inBytes: copy.size };
      const kind = await detectKind(copy);
      // Viewers and codecs on phones go by the extension.
      const workingCopyUri = `${copy.path}.${KINDS[kind].extensions[0]}`;
      await job.publish(copy.path, workingCopyUri);
      item = { ...item, kind, workingCopyUri };

      const file = await job.open(workingCopyUri);
      const facts = await FORMATS[kind].inspect(file, job);
      item = { ...item, ...facts };
      checkPixelLimits(facts);
      if (mode === "clean" && original.locationMayBeHidden && kind !== "pdf") {
        item = { ...item, notes: ["locationMayBeHidden"] };
      }
      onFacts?.(item);
      if (mode === "compress") return;

      const report = await FORMATS[kind].findMetadata(file, job);
      item = { ...item, findings: findingsOf(item, report), notes: [...item.notes, ...report.notes] };
    });
    return item;
  } catch (error) {
    return releaseWorkingCopy(host.files, withFailure(item, error, onBug));
  }
}

async function copyOnce(original: Original, path: string, cancel?: CancelFlag): Promise<void> {
  try {
    cancel?.check();
    await original.copyTo(path).catch((error: unknown) => {
      const isFull = error instanceof Refusal && error.reason === "noSpace";
      throw isFull ? error : new Refusal("unreadable", String(error));
    });
  } finally {
    await original.release().catch(() => undefined);
  }
}

function checkPixelLimits({ widthPx = 0, heightPx = 0 }: Facts): void {
  if (widthPx * heightPx > MAX_PIXELS || Math.max(widthPx, heightPx) > MAX_SIDE_PX) {
    throw new Refusal("imageTooLarge");
  }
}
