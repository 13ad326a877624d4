import { useCallback, useMemo, useState } from "react";

import type { Job } from "@/engine/job";
import { type Forecast, forecast } from "@/engine/pdf/preview";
import { type ProfileId, PROFILES, type Step } from "@/engine/profiles";
import { type JobState, useJobResult } from "@/hooks/useJobResult";

interface Expected extends JobState<Forecast> {
  /** The step at which to show the page. Undefined until there is at least a draft of it. */
  readonly step: Step | undefined;
}

export function useForecast(path: string, profileId: ProfileId, targetBytes: number | null): Expected {
  const request = useMemo(
    () => ({ path, settings: { profile: PROFILES[profileId], targetBytes } }),
    [path, profileId, targetBytes],
  );
  const [draft, setDraft] = useState<{ request: typeof request; step: Step }>();
  const expected = useJobResult(
    useCallback(
      async (job: Job) =>
        forecast(await job.open(request.path), request.settings, job, (step) => setDraft({ request, step })),
      [request],
    ),
  );
  // With no target, or no forecast to be had, the page is the profile's.
  if (targetBytes === null || expected.result === null) return { ...expected, step: PROFILES[profileId] };
  const drafted = draft?.request === request ? draft.step : undefined;
  const step = expected.result?.step ?? drafted;
  // Another object would have the same page made again.
  const isAsDrafted = step?.pdfImageDpi === drafted?.pdfImageDpi && step?.printDpi === drafted?.printDpi;
  return { ...expected, step: isAsDrafted ? drafted : step };
}
