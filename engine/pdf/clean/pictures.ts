import { joinedSource } from "../../bytes/joinedSource";
import { MemorySink } from "../../bytes/sinks";
import { memorySource } from "../../bytes/sources";
import type { MetadataReport } from "../../format";
import { partsOf } from "../../jpeg/clean";
import { classifyEmbedded, stripEmbedded } from "../../jpeg/embedded";
import { readPicture } from "../../jpeg/header";
import { cleanProfile } from "../../metadata/icc";
import type { Source } from "../../ports";
import { MAX_HELD_BYTES } from "../limits";
import { nameOf, type PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { type Filter, filtersOf, isImageCodec, unpackInto } from "../read/filters";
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
export async function stripPictures(
  doc: PdfDocument,
  stream: PdfStream,
  key: string,
  { keepsProfile, report }: PictureOptions,
): Promise<Source | null> {
  const stripJpeg = async (jpeg: Source): Promise<Source> => {
    if (report) {
      await classifyEmbedded(jpeg, report, doc.job);
      return jpeg;
    }
    const picture = await readPicture(jpeg, doc.job);
    const bare = joinedSource(partsOf(await stripEmbedded(picture, keepsProfile)));
    const { profile } = picture.header;
    return bare.size === jpeg.size && (!profile || cleanProfile(profile) === profile) ? jpeg : bare;
  };
  const { dict, data } = stream;
  if (data.size === 0) return null;
  const filters = await filtersOf(doc, stream);
  const codec = filters.find(isImageCodec);
  if (!codec) {
    const isContent = key === "Contents" || dict.has(nameOf("BBox"));
    return isContent ? replaceInlineJpegs(doc, stream, stripJpeg) : null;
  }
  if (codec.name !== "DCTDecode" && codec.name !== "JPXDecode") return null;

  const picture = await unwrapped(doc, stream, filters);
  const bare = await (codec.name === "DCTDecode"
    ? stripJpeg(picture)
    : stripJpeg2000(picture, doc.job, report));
  return bare === picture ? null : bare;
}

async function unwrapped(doc: PdfDocument, stream: PdfStream, filters: readonly Filter[]): Promise<Source> {
  if (isImageCodec(filters[0])) return stream.data;
  const sink = new MemorySink();
  await unpackInto(sink, doc, stream, MAX_HELD_BYTES);
  return memorySource(sink.bytes());
}
