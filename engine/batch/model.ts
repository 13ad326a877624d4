import type { Category } from "../format";
import type { Note, Reason } from "../outcomes";
import type { ProfileId, StepUsed } from "../profiles";
import type { FileKind } from "./kinds";

export type Mode = "compress" | "clean";

export const FILE_STATUSES = [
  "queued",
  "rejected",
  "processing",
  "done",
  "targetMissed",
  "skipped",
  "failed",
  "cancelled",
] as const;
export type FileStatus = (typeof FILE_STATUSES)[number];

export interface Batch {
  readonly id: string;
  readonly mode: Mode;
  readonly createdAt: string;
  readonly profile: ProfileId | null;
  readonly targetBytes: number | null;
  readonly state: "draft" | "running" | "cancelling" | "done" | "cancelled";
  /** Both totals cover only the files that gave a result. */
  readonly totalInBytes: number;
  readonly totalOutBytes: number;
}

/** A category, never its values. */
export interface MetadataFinding {
  readonly fileId: string;
  readonly category: Category;
  readonly present: boolean;
  readonly removed: boolean;
  readonly note: Note | null;
}

export interface FileItem {
  readonly id: string;
  readonly batchId: string;
  readonly sourceUri: string;
  /** Empty once the copy is deleted. */
  readonly workingCopyUri: string;
  readonly name: string;
  /** Null while unknown, and for a file of no type that we take. */
  readonly kind: FileKind | null;
  readonly inBytes: number;
  readonly widthPx: number | null;
  readonly heightPx: number | null;
  readonly pageCount: number | null;
  readonly isSigned: boolean;
  readonly isEncrypted: boolean;
  readonly status: FileStatus;
  readonly reason: Reason | null;
  readonly outUri: string | null;
  readonly outBytes: number | null;
  readonly savedToPhotos: boolean;
  /** The step that made a PDF's result. */
  readonly step: StepUsed | null;
  readonly notes: readonly Note[];
  /** Empty in Compress. */
  readonly findings: readonly MetadataFinding[];
}

export type FinishedItem = FileItem & { readonly outUri: string; readonly outBytes: number };

export function hasResult(item: FileItem): item is FinishedItem {
  return item.outUri !== null;
}

export function newItem(id: string, batchId: string, name: string, sourceUri: string): FileItem {
  return {
    id,
    batchId,
    sourceUri,
    workingCopyUri: "",
    name,
    kind: null,
    inBytes: 0,
    widthPx: null,
    heightPx: null,
    pageCount: null,
    isSigned: false,
    isEncrypted: false,
    status: "queued",
    reason: null,
    outUri: null,
    outBytes: null,
    savedToPhotos: false,
    step: null,
    notes: [],
    findings: [],
  };
}

export function totalsOf(items: readonly FileItem[]): Pick<Batch, "totalInBytes" | "totalOutBytes"> {
  const finished = items.filter(hasResult);
  return {
    totalInBytes: finished.reduce((sum, item) => sum + item.inBytes, 0),
    totalOutBytes: finished.reduce((sum, item) => sum + item.outBytes, 0),
  };
}
