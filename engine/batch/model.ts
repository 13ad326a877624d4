import type { Bulk, Category } from "../format";
import type { Note, Reason } from "../outcomes";
import type { ProfileId, StepUsed } from "../profiles";
import { nameInPath } from "../sandbox";
import type { FileKind } from "./kinds";

export const MODES = ["compress", "clean"] as const;
export type Mode = (typeof MODES)[number];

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
  /** Whether the person agreed to break signatures. Otherwise signed PDFs are skipped. */
  readonly signedConfirmed: boolean;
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
  /** Null until the file is imported, and once its copy is given up. */
  readonly workingCopyUri: string | null;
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
  /** A picture's pixel size after Compress. */
  readonly outWidthPx: number | null;
  readonly outHeightPx: number | null;
  readonly savedToPhotos: boolean;
  /** The step that made a PDF's result. */
  readonly step: StepUsed | null;
  /** Why a PDF's result is not smaller. */
  readonly bulk: Bulk | null;
  readonly notes: readonly Note[];
  /** Empty in Compress. */
  readonly findings: readonly MetadataFinding[];
  /** The names of a PDF's attachments that could not be read, and stay as they are. */
  readonly keptAttachments: readonly string[];
}

export type FinishedItem = FileItem & { readonly outUri: string; readonly outBytes: number };

export function hasResult(item: FileItem): item is FinishedItem {
  return item.outUri !== null;
}

export function hasCopy(item: FileItem): item is FileItem & { readonly workingCopyUri: string } {
  return item.workingCopyUri !== null;
}

/** It has no result yet, and running it can still give one. */
export function isUnfinished(item: FileItem): boolean {
  return hasCopy(item) && ["queued", "processing", "failed", "cancelled"].includes(item.status);
}

/** It was refused, or failed with no copy to try again. */
export function isLeftOut(item: FileItem): boolean {
  return item.reason !== null && !isUnfinished(item);
}

/** The result's name, once there is one. */
export function shownName(item: FileItem): string {
  return hasResult(item) ? nameInPath(item.outUri) : item.name;
}

export function newItem(id: string, batchId: string, name: string, sourceUri: string): FileItem {
  return {
    id,
    batchId,
    sourceUri,
    workingCopyUri: null,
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
    outWidthPx: null,
    outHeightPx: null,
    savedToPhotos: false,
    step: null,
    bulk: null,
    notes: [],
    findings: [],
    keptAttachments: [],
  };
}

export function totalsOf(items: readonly FileItem[]): Pick<Batch, "totalInBytes" | "totalOutBytes"> {
  const finished = items.filter(hasResult);
  return {
    totalInBytes: finished.reduce((sum, item) => sum + item.inBytes, 0),
    totalOutBytes: finished.reduce((sum, item) => sum + item.outBytes, 0),
  };
}
