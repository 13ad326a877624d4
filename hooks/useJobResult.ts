import { useEffect, useState } from "react";

import { CancelFlag } from "@/engine/cancelFlag";
import { Job } from "@/engine/job";
import { host } from "@/services/platform/host";

export type Work<T> = (job: Job) => Promise<T>;

export interface JobState<T> {
  /** Undefined while working, null when the work failed. */
  readonly result: T | null | undefined;
  /** From 0 to 1. */
  readonly progress: number;
}

const NOT_BEGUN = { result: undefined, progress: 0 };
/** Each report redraws the screen, on the thread that does the work. */
const PROGRESS_STEP = 0.05;

/** Runs memoised engine work. Its scratch files last until the work changes or the screen goes. */
export function useJobResult<T>(work: Work<T>): JobState<T> {
  const [state, setState] = useState<JobState<T> & { work: Work<T> }>();
  useEffect(() => {
    const cancel = new CancelFlag();
    let shown = 0;
    const onProgress = (progress: number): void => {
      if (progress < shown + PROGRESS_STEP) return;
      shown = progress;
      setState({ work, result: undefined, progress });
    };
    const job = new Job(host, { cancel, onProgress });
    const running = work(job)
      .catch(() => null)
      .then((result) => {
        shown = 1;
        if (!cancel.isRaised) setState({ work, result, progress: 1 });
      });
    return () => {
      cancel.raise();
      void running.then(() => job.end());
    };
  }, [work]);
  return state?.work === work ? state : NOT_BEGUN;
}
