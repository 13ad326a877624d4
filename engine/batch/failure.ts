import { Cancelled, Refusal, STATUS_OF_REASON } from "../outcomes";
import type { FileItem } from "./model";

/** Hears of errors that are bugs rather than refusals. They stay on the device. */
export type BugListener = (error: unknown) => void;

/** The row for a file whose work ended in `error`. */
export function withFailure(item: FileItem, error: unknown, onBug?: BugListener): FileItem {
  if (error instanceof Cancelled) return { ...item, status: "cancelled", reason: null };
  if (!(error instanceof Refusal)) onBug?.(error);
  const reason = error instanceof Refusal ? error.reason : "unexpected";
  return { ...item, status: STATUS_OF_REASON[reason], reason, isEncrypted: reason === "encrypted" };
}
