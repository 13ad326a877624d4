import { joinedSource } from "../../bytes/joinedSource";
import { MemorySink } from "../../bytes/sinks";
import { memorySource } from "../../bytes/sources";
import type { MetadataReport } from "../../format";
import type { Job } from "../../job";
import { partsOf } from "../../jpeg/clean";
import { classifyEmbedded, stripEmbedded } from "../../jpeg/embedded";
import { readPicture } from "../../jpeg/header";
import { cleanProfile } from "../../metadata/icc";
import type { Source } from "../../ports";
import { MAX_HELD_BYTES } from "../limits";
import { nameOf, type PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { type Filter, filtersOf, isImageCodec, unpackInto } from "../read/filters";
import { after, type Later } from "../unparsed/later";
import { replaceInlineJpegs } from "./inlinePictures";
import { stripJpeg2000 } from "./jpeg2000";

export interface PictureOptions {
  readonly keepsProfile: boolean;
  /** With a report, JPEGs are only searched, not rewritten. */
  readonly report?: MetadataReport;
}

/**
 * A stream's data, unpacked as far as an image codec's filter, once its pictures have lost their metadata. The coded
 * picture is copied. Null where there is nothing to change.
 */
export function stripPictures(
  doc: PdfDocument,
  stream: PdfStream,
  key: string,
  options: PictureOptions,
): Later<Source | null> {
  if (stream.data.size === 0) return null;
  return after(filtersOf(doc, stream), (filters) => {
    const codec = filters.find(isImageCodec)?.name;
    if (codec === "DCTDecode" || codec === "JPXDecode") return stripCoded(doc, stream, filters, options);
    const isContent = !codec && (key === "Contents" || stream.dict.has(nameOf("BBox")));
    return isContent ? replaceInlineJpegs(doc, stream, (jpeg) => stripJpeg(jpeg, doc.job, options)) : null;
  });
}

async function stripCoded(
  doc: PdfDocument,
  stream: PdfStream,
  filters: readonly Filter[],
  options: PictureOptions,
): Promise<Source | null> {
  const picture = await unwrapped(doc, stream, filters);
  const bare = await (filters.find(isImageCodec)?.name === "DCTDecode"
    ? stripJpeg(picture, doc.job, options)
    : stripJpeg2000(picture, doc.job, options.report));
  return bare === picture ? null : bare;
}

async function stripJpeg(jpeg: Source, job: Job, { keepsProfile, report }: PictureOptions): Promise<Source> {
  if (report) {
    await classifyEmbedded(jpeg, report, job);
    return jpeg;
  }
  const picture = await readPicture(jpeg, job);
  const bare = joinedSource(partsOf(await stripEmbedded(picture, keepsProfile)));
  const { profile } = picture.header;
  return bare.size === jpeg.size && (!profile || cleanProfile(profile) === profile) ? jpeg : bare;
}

async function unwrapped(doc: PdfDocument, stream: PdfStream, filters: readonly Filter[]): Promise<Source> {
  if (isImageCodec(filters[0])) return stream.data;
  const sink = new MemorySink();
  await unpackInto(sink, doc, stream, MAX_HELD_BYTES);
  return memorySource(sink.bytes());
}
