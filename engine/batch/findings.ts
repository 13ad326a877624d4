import { CATEGORIES, type MetadataReport } from "../format";
import type { FileItem, MetadataFinding } from "./model";

export function findingsOf(item: FileItem, report: MetadataReport): MetadataFinding[] {
  const mayBeHidden = item.notes.includes("locationMayBeHidden");
  return CATEGORIES.map((category) => ({
    fileId: item.id,
    category,
    present: report.categories.has(category),
    removed: false,
    note: category === "location" && mayBeHidden ? "locationMayBeHidden" : null,
  }));
}
