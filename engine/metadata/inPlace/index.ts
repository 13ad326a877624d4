import { latin1 } from "../../bytes/fields";
import { emptyReport, type MetadataReport } from "../../format";
import type { Job } from "../../job";
import { Refusal } from "../../outcomes";
import type { Source } from "../../ports";
import { type Blanking, patched } from "./blanking";
import { blankJpeg } from "./jpeg";
import { blankPng } from "./png";
import { blankTiff } from "./tiff";
import { blankWebp } from "./webp";

const HEAD_BYTES = 12;
/** TIFF and BigTIFF in both byte orders, and the raw files of Olympus and Panasonic. */
const FORMATS: readonly (readonly [RegExp, (file: Source, blanking: Blanking) => Promise<void>])[] = [
  [/^(II[*+U]\0|MM\0[*+]|IIR[OS]|MMOR)/, blankTiff],
  [/^RIFF[^]{4}WEBP/, blankWebp],
  [/^\xff\xd8\xff/, blankJpeg],
  [/^\x89PNG\r\n/, blankPng],
];

export interface Blanked {
  /** What is blanked, so a result's own report is empty. */
  readonly found: MetadataReport;
  /** Of the file's size, and read from it. */
  readonly result: Source;
  /** Something stays that may be private: the picture needs it, or we cannot tell what it is. */
  readonly isPartial: boolean;
}

function formatOf(head: Uint8Array): (typeof FORMATS)[number] | undefined {
  const text = latin1(head, 0, HEAD_BYTES);
  return FORMATS.find(([signature]) => signature.test(text));
}

export function isBlankable(head: Uint8Array): boolean {
  return formatOf(head) !== undefined;
}

/** For pictures that we cannot write anew. Nothing moves, so whatever points into the file stays right. */
export async function blankInPlace(file: Source, job: Job): Promise<Blanked> {
  const [, blank] = formatOf(await file.read(0, HEAD_BYTES)) ?? [];
  if (!blank) throw new Refusal("unknownType");
  const blanking: Blanking = { job, found: emptyReport(), patches: [], isPartial: false };
  await blank(file, blanking);
  return { found: blanking.found, result: patched(file, blanking.patches), isPartial: blanking.isPartial };
}
