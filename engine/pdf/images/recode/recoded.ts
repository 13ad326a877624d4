import type { PixelSize } from "../../../codec/size";
import type { Job, ScratchSink } from "../../../job";
import { Refusal } from "../../../outcomes";
import type { Source } from "../../../ports";
import { dictOf, nameOf, type StreamContent } from "../../objects";
import type { PdfImage } from "../image";

/** A new form of an image, waiting in a scratch file. */
export interface Recoded {
  readonly path: string;
  readonly bytes: number;
  /** Null where no detail was lost. */
  readonly dpi: number | null;
  /** Null unless it is layered. */
  readonly printDpi: number | null;
  /** What a layered page's ink and mask take of its bytes. */
  readonly printBytes?: number;
  /** Whether it stays finer than the step, as a barcode or a picture of two tones does. */
  readonly keepsEdges?: boolean;
  /** Whether its file also holds other objects, which are written long after it. */
  readonly hasParts?: boolean;
  /** Of a paired mask that it no longer needs, since it brings its own. */
  readonly freedBytes?: number;
  /** What takes the image's place, given the scratch file's bytes. */
  streamOf(data: Source): StreamContent;
}

/** An undefined value removes its entry. */
export type ImageEntries = Parameters<typeof dictOf>[0];

/** Losing detail has to save at least a fifth. */
const MAX_LOSSY_SHARE = 0.8;
const CODING_KEYS = ["Filter", "DecodeParms", "DL"].map(nameOf);

export function maxBytes(image: PdfImage, isLossless: boolean): number {
  return image.bytes * (isLossless ? 1 : MAX_LOSSY_SHARE);
}

/** The image could be recoded safely, but it would not pay. */
export function noGain(detail = "too little to gain"): Refusal {
  return new Refusal("unsupportedStructure", detail);
}

/** For an image that is now 8-bit samples of its base colour space. A palette's /Decode no longer applies. */
export function sampleEntries({ space }: PdfImage, { width, height }: PixelSize): ImageEntries {
  const entries = { Width: width, Height: height, BitsPerComponent: 8, ColorSpace: space?.base };
  return space?.palette ? { ...entries, Decode: undefined } : entries;
}

/** `fill` writes the new data and gives the entries that change. Refuses a result that saves too little. */
export async function writeRecoded(
  image: PdfImage,
  dpi: number | null,
  fill: (sink: ScratchSink) => Promise<ImageEntries>,
): Promise<Recoded> {
  const dict = image.stream.dict.clone();
  for (const key of CODING_KEYS) dict.delete(key);
  let bytes = 0;
  const path = await image.doc.job.write("bin", async (sink) => {
    const entries = await fill(sink);
    bytes = sink.size;
    if (bytes >= maxBytes(image, dpi === null)) throw noGain();
    for (const key of Object.keys(entries)) dict.delete(nameOf(key));
    for (const [key, value] of dictOf(entries).entries()) dict.set(key, value);
  });
  return { path, bytes, dpi, printDpi: null, streamOf: (data) => ({ dict: dict.clone(), data }) };
}

/** Frees a scratch file as soon as `work` has done with it, since a long scan makes thousands. */
export async function using<T>(job: Job, path: string, work: (path: string) => Promise<T>): Promise<T> {
  try {
    return await work(path);
  } finally {
    await job.discard(path);
  }
}
