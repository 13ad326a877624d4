import { useEffect, useState } from "react";

import { CancelFlag } from "@/engine/cancelFlag";
import { Job } from "@/engine/job";
import { host } from "@/services/platform/host";

export type Work<T> = (job: Job) => Promise<T>;

/** Undefined while working, null when the work failed. */
export type JobResult<T> = T | null | undefined;

/** Runs memoised engine work. Its scratch files last until the work changes or the screen goes. */
export function useJobResult<T>(work: Work<T>): JobResult<T> {
  const [settled, setSettled] = useState<{ work: Work<T>; result: T | null }>();
  useEffect(() => {
    const cancel = new CancelFlag();
    const job = new Job(host, { cancel });
    const running = work(job)
      .catch(() => null)
      .then((result) => !cancel.isRaised && setSettled({ work, result }));
    return () => {
      cancel.raise();
      void running.then(() => job.end());
    };
  }, [work]);
  return settled?.work === work ? settled.result : undefined;
}
