import { CATEGORIES, type MetadataReport } from "../format";
import type { Note } from "../outcomes";
import type { FileItem } from "./model";

/** `locationMayBeHidden`: the system blanks the position in the photos that it hands over, as Android does. */
export function withFindings(item: FileItem, report: MetadataReport, locationMayBeHidden: boolean): FileItem {
  const isBlanked = report.hasBlankPosition && !report.categories.has("location");
  const note: Note | null = locationMayBeHidden
    ? isBlanked
      ? "locationHidden"
      : "locationMayBeHidden"
    : null;
  const findings = CATEGORIES.map((category) => ({
    fileId: item.id,
    category,
    present: report.categories.has(category) || (category === "location" && note === "locationHidden"),
    removed: false,
    note: category === "location" ? note : null,
  }));
  const notes = [...(note ? [note] : []), ...report.notes];
  return { ...item, findings, notes, keptAttachments: [...report.keptAttachments] };
}
