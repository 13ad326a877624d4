export type ProgressListener = (fraction: number) => void;

/** Begins a stage of a job, whose own progress takes this share of what is left. */
export function stageOf(job: { progress: number }, share: number): ProgressListener {
  const start = job.progress;
  return (fraction) => (job.progress = Math.max(job.progress, start + (1 - start) * share * fraction));
}
