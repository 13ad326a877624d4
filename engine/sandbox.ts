/** The sandbox's folders: working copies, whatever is still being written, and results. */
export const WORK_FOLDER = "work";
export const SCRATCH_FOLDER = "scratch";
export const RESULTS_FOLDER = "results";

export function resultsFolderOf(batchId: string): string {
  return `${RESULTS_FOLDER}/${batchId}`;
}

export function nameInPath(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}
