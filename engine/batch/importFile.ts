import { CancelFlag } from "../cancelFlag";
import type { Facts } from "../format";
import { withJob } from "../job";
import { Refusal } from "../outcomes";
import type { Host, Original } from "../ports";
import { SCRATCH_FOLDER, WORK_FOLDER } from "../sandbox";
import { type BugListener, withFailure } from "./failure";
import { withFindings } from "./findings";
import { FORMATS } from "./formats";
import { detectKind, KINDS } from "./kinds";
import type { FileItem, Mode } from "./model";

const MAX_PIXELS = 24_000_000;
const MAX_SIDE_PX = 16_384;

export interface ImportOptions {
  readonly mode: Mode;
  readonly cancel?: CancelFlag;
  /** The row with its facts, ahead of Clean's slower search for metadata. */
  readonly onFacts?: (item: FileItem) => void;
  readonly onBug?: BugListener;
}

const ignore = (): void => undefined;

/** Copies an original into the sandbox and validates the copy. Only a valid one becomes a working copy. */
export async function importFile(
  host: Host,
  original: Original,
  blank: FileItem,
  { mode, cancel = new CancelFlag(), onFacts, onBug }: ImportOptions,
): Promise<FileItem> {
  let item = blank;
  const path = `${SCRATCH_FOLDER}/${blank.id}`;
  const copying = copyOnce(original, path, cancel);
  try {
    await cancel.race(copying);
    return await withJob(host, { cancel }, async (job) => {
      const file = await job.open(path);
      item = { ...item, inBytes: file.size };
      const kind = await detectKind(file);
      item = { ...item, kind };
      const facts = await FORMATS[kind].inspect(file, job);
      item = { ...item, ...facts };
      checkPixelLimits(facts);
      onFacts?.(item);
      if (mode === "clean") {
        const report = await FORMATS[kind].findMetadata(file, job);
        item = withFindings(item, report, kind !== "pdf" && original.locationMayBeHidden === true);
      }

      // Viewers and codecs on phones go by the extension.
      const workingCopyUri = `${WORK_FOLDER}/${blank.id}.${KINDS[kind].extensions[0]}`;
      await job.publish(path, workingCopyUri);
      return { ...item, workingCopyUri };
    });
  } catch (error) {
    // A copy from the cloud cannot be stopped, so Cancel abandons it and it is deleted whenever it ends.
    await cancel.race(copying.catch(ignore).then(() => host.files.remove(path))).catch(ignore);
    return withFailure(item, error, onBug);
  }
}

async function copyOnce(original: Original, path: string, cancel: CancelFlag): Promise<void> {
  try {
    cancel.check();
    await original.copyTo(path).catch((error: unknown) => {
      const isFull = error instanceof Refusal && error.reason === "noSpace";
      throw isFull ? error : new Refusal("unreadable", String(error));
    });
  } finally {
    await original.release().catch(ignore);
  }
}

function checkPixelLimits({ widthPx = 0, heightPx = 0 }: Facts): void {
  if (widthPx * heightPx > MAX_PIXELS || Math.max(widthPx, heightPx) > MAX_SIDE_PX) {
    throw new Refusal("imageTooLarge");
  }
}
