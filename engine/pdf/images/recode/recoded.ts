import type { PDFDict } from "pdf-lib";

import type { Job, ScratchSink } from "../../../job";
import type { Step } from "../../../profiles";
import { dictOf, nameOf } from "../../objects";
import type { PdfImage } from "../image";
import type { Size } from "./resampler";

/** A new form of an image, waiting in a scratch file. */
export interface Recoded {
  readonly dict: PDFDict;
  readonly path: string;
  readonly bytes: number;
  readonly isLossless: boolean;
}

export interface Task {
  readonly step: Step;
  /** For a picture that is only looked at: work that changes no pixel is left out. */
  readonly isForShow?: boolean;
  /** After this the task neither calls the codec nor looks up an object, which only one task at a time may do. */
  readonly onCodecFree?: () => void;
}

/** An undefined value removes its entry. */
export type Entries = Parameters<typeof dictOf>[0];

/** Losing detail has to save at least a fifth. */
const MAX_LOSSY_SHARE = 0.8;
const CODING_KEYS = ["Filter", "DecodeParms", "DL"].map(nameOf);

export function mostBytes(image: PdfImage, isLossless: boolean): number {
  return image.bytes * (isLossless ? 1 : MAX_LOSSY_SHARE);
}

/** For an image that is now 8-bit samples of its base colour space. A palette's /Decode no longer applies. */
export function sampleEntries({ space }: PdfImage, { width, height }: Size): Entries {
  const entries = { Width: width, Height: height, BitsPerComponent: 8, ColorSpace: space?.base };
  return space?.palette ? { ...entries, Decode: undefined } : entries;
}

/** `fill` writes the new data and gives the entries that change. Null when the result saves too little. */
export async function writeRecoded(
  image: PdfImage,
  isLossless: boolean,
  fill: (sink: ScratchSink) => Promise<Entries>,
): Promise<Recoded | null> {
  const { job } = image.doc;
  const dict = image.stream.dict.clone();
  for (const key of CODING_KEYS) dict.delete(key);
  let bytes = 0;
  const path = await job.write("bin", async (sink) => {
    const entries = await fill(sink);
    for (const key of Object.keys(entries)) dict.delete(nameOf(key));
    for (const [key, value] of dictOf(entries).entries()) dict.set(key, value);
    bytes = sink.size;
  });
  if (bytes < mostBytes(image, isLossless)) {
    return { dict, path, bytes, isLossless };
  }
  await job.discard(path);
  return null;
}

/** Frees a scratch file as soon as `work` has done with it, since a long scan makes thousands. */
export async function using<T>(job: Job, path: string, work: (path: string) => Promise<T>): Promise<T> {
  try {
    return await work(path);
  } finally {
    await job.discard(path);
  }
}
