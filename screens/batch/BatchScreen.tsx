import type { ReactNode } from "react";

import { useLeaveWhen } from "@/hooks/useLeaveWhen";
import { isFinished } from "@/services/history/records";
import { useHistory } from "@/services/history/store";
import type { ScreenProps } from "@/services/ui/navigation";

import { Processing } from "./Processing";
import { Results } from "./Results";

/** Processing while a batch runs, Results afterwards, and a past batch's details in History. */
export function BatchScreen({ route }: ScreenProps<"Batch">): ReactNode {
  const { batchId, isFromHistory = false } = route.params;
  const record = useHistory(({ records }) => records[batchId]);
  useLeaveWhen(record === undefined);

  if (!record) return null;
  return isFinished(record) ? (
    <Results {...record} isFromHistory={isFromHistory} />
  ) : (
    <Processing {...record} />
  );
}
