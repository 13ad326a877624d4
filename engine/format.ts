import type { Job, OpenFile } from "./job";
import type { CompressNote, SafetyNote } from "./outcomes";
import type { QualityProfile, StepUsed } from "./profiles";

export const CATEGORIES = ["location", "device", "dates", "author", "software", "xmp", "thumbnail"] as const;
/** "xmp" is XMP/Embedded: it also takes whatever removable data fits no other category. */
export type Category = (typeof CATEGORIES)[number];

export interface Facts {
  /** As shown: after orientation and crop. */
  readonly widthPx?: number;
  readonly heightPx?: number;
  readonly pageCount?: number;
  readonly isSigned?: boolean;
}

/** Filled in by every reader that meets metadata, nested ones too. */
export interface MetadataReport {
  readonly categories: Set<Category>;
  readonly notes: Set<SafetyNote>;
  /** The names of a PDF's attached files that cannot be cleaned. */
  readonly keptAttachments: Set<string>;
  /** A position's entries hold only zeros, as Android leaves them, and some cameras with no fix. */
  hasBlankPosition: boolean;
}

export interface CompressSettings {
  readonly profile: QualityProfile;
  readonly targetBytes: number | null;
}

/** What most of a PDF that stays large is made of. Stored as a code, and translated when shown. */
export interface Bulk {
  /** "picturesFor…" are pictures that Small, or only a target, would shrink further. */
  readonly cause:
    | "drawings"
    | "fonts"
    | "attachments"
    | "structure"
    | "pictures"
    | "picturesForSmall"
    | "picturesForTarget";
  readonly bytes: number;
}

export interface Compressed {
  /** A closed scratch file, or null to keep the original bytes. The runner drops one that is not smaller. */
  readonly path: string | null;
  readonly notes?: readonly CompressNote[];
  readonly step?: StepUsed;
  readonly bulk?: Bulk | null;
  /** The names of a PDF's attachments that could not be read whole. Null where there is none. */
  readonly keptAttachments?: readonly string[] | null;
  /** The original holds what the person took out, so the result is used even if it is no smaller. */
  readonly hadLeftovers?: boolean;
}

/** Every call throws `Refusal` for a file that it cannot handle. */
export interface Format {
  /** Headers only. The runner applies the pixel limits. */
  inspect(file: OpenFile, job: Job): Promise<Facts>;
  /** Reports all that `clean` would remove, so its report on a cleaned file has no category. */
  findMetadata(file: OpenFile, job: Job): Promise<MetadataReport>;
  /** Refuses a cut-off or damaged file even where it would keep the original bytes. */
  compress(file: OpenFile, settings: CompressSettings, job: Job): Promise<Compressed>;
  /** Gives the path of a closed scratch file. */
  clean(file: OpenFile, job: Job): Promise<string>;
}

export function emptyReport(): MetadataReport {
  return { categories: new Set(), notes: new Set(), keptAttachments: new Set(), hasBlankPosition: false };
}
