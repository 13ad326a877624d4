import type { Bulk } from "../format";
import { FLOOR, PROFILES } from "../profiles";
import { admit } from "./images/gate";
import { orReason } from "./images/recode";
import type { Recoder } from "./images/recoder";
import { sizeFor } from "./images/sizing";
import { nameOf, type PdfStream } from "./objects";
import type { PdfDocument } from "./read/document";

type Part = "pictures" | "fonts" | "drawings" | "attachments";

const FONT_KEYS = ["FontFile", "FontFile2", "FontFile3", "ToUnicode", "CIDToGIDMap"];
/** Embedded files, sounds and 3D models. */
const ATTACHMENT_KEYS = ["F", "UF", "Sound", "3DD"];
const DRAWING_ENTRIES = ["BBox", "ShadingType"].map(nameOf);
/** The largest pictures tell what a lower step would do. */
const MAX_PICTURES_TRIED = 32;

/** Adds up what a result is made of. */
export class Tally {
  private readonly doc: PdfDocument;
  private readonly bytes: Record<Part, number> = { pictures: 0, fonts: 0, drawings: 0, attachments: 0 };

  constructor(doc: PdfDocument) {
    this.doc = doc;
  }

  /** `key` is the one that leads to the stream. */
  async add(stream: PdfStream, key: string, bytes: number): Promise<void> {
    const part = await this.partOf(stream, key);
    if (part) this.bytes[part] += bytes;
  }

  /** The largest part. Pictures are named as `finer` has them, if that is most of them. */
  bulkOf(fileBytes: number, finer: Bulk | null): Bulk {
    const parts = Object.entries(this.bytes).map(([cause, bytes]) => ({ cause: cause as Part, bytes }));
    const rest: Bulk = {
      cause: "structure",
      bytes: parts.reduce((left, { bytes }) => left - bytes, fileBytes),
    };
    const { cause, bytes } = parts.reduce(
      (most: Bulk, each) => (each.bytes > most.bytes ? each : most),
      rest,
    );
    if (cause === "pictures" && finer && finer.bytes > bytes / 2) return finer;
    return { cause, bytes: Math.min(bytes, fileBytes) };
  }

  private async partOf({ dict }: PdfStream, key: string): Promise<Part | null> {
    if (key === "Contents" || DRAWING_ENTRIES.some((entry) => dict.has(entry))) return "drawings";
    if (FONT_KEYS.includes(key)) return "fonts";
    if ((await this.doc.name(dict, "Subtype")) === "Image") return "pictures";
    return ATTACHMENT_KEYS.includes(key) ? "attachments" : null;
  }
}

/** The pictures that Small would make smaller than this step has, or below Small those that a target would. */
export async function finerPicturesOf(doc: PdfDocument, recoder: Recoder): Promise<Bulk | null> {
  const isAboveSmall = recoder.step.pdfImageDpi > PROFILES.small.pdfImageDpi;
  const largest = [...recoder.placements]
    .map(([ref, placement]) => ({
      placement,
      outcome: recoder.outcomes.get(ref),
      bytes: recoder.bytesOf(ref) ?? 0,
    }))
    .sort((one, other) => other.bytes - one.bytes)
    .slice(0, MAX_PICTURES_TRIED);
  let finerBytes = 0;
  for (const { placement, outcome, bytes } of largest) {
    const permit = await orReason(admit(doc, placement, isAboveSmall ? PROFILES.small : FLOOR));
    if (typeof permit === "string") continue;
    const { image, lossy, scratchPath } = permit;
    if (scratchPath) await doc.job.discard(scratchPath);
    const { width } = sizeFor(image, recoder.step);
    const gaveWay = typeof outcome === "object" && outcome.dpi !== null && !outcome.keepsEdges;
    // What stayed finer than this step has edges to keep, and would keep them at the next one too.
    const resists = width < image.width ? !gaveWay : typeof outcome === "object" && outcome.keepsEdges;
    if (lossy && lossy.size.width < width && !(resists && lossy.sharpSize)) finerBytes += bytes;
  }
  return finerBytes > 0
    ? { cause: isAboveSmall ? "picturesForSmall" : "picturesForTarget", bytes: finerBytes }
    : null;
}
