import type { FileItem } from "@/engine/batch/model";

/** It has attachments that stay unread. Nothing is known of what they hold, so no screen may give it an all-clear. */
export function hasUnreadParts({ notes }: FileItem): boolean {
  return notes.includes("attachmentsStay");
}
