import { joinedSource } from "../../bytes/joinedSource";
import { MemorySink } from "../../bytes/sinks";
import { memorySource } from "../../bytes/sources";
import type { MetadataReport } from "../../format";
import { partsOf } from "../../jpeg/clean";
import { classifyEmbedded, stripEmbedded } from "../../jpeg/embedded";
import { readPicture } from "../../jpeg/header";
import type { Source } from "../../ports";
import { MAX_HELD_BYTES } from "../limits";
import { nameOf, type PdfStream, type StreamContent } from "../objects";
import type { PdfDocument } from "../read/document";
import { type Filter, filtersOf, isImageCodec, unpackInto, withFilters } from "../read/filters";
import { replaceInlineJpegs } from "./inlinePictures";
import { stripJpeg2000 } from "./jpeg2000";

interface PictureOptions {
  readonly keepsProfile: boolean;
  /** With a report, JPEGs are only searched, not rewritten. */
  readonly report?: MetadataReport;
}

/**
 * A stream whose pictures have lost their metadata, or null where there is nothing to change. The coded picture is
 * copied. Any filter around it is taken off, and page contents come back without a filter.
 */
export async function stripPictures(
  doc: PdfDocument,
  stream: PdfStream,
  key: string,
  { keepsProfile, report }: PictureOptions,
): Promise<StreamContent | null> {
  const stripJpeg = async (jpeg: Source): Promise<Source> => {
    if (report) {
      await classifyEmbedded(jpeg, report, doc.job);
      return jpeg;
    }
    const bare = joinedSource(partsOf(await stripEmbedded(await readPicture(jpeg, doc.job), keepsProfile)));
    return bare.size === jpeg.size ? jpeg : bare;
  };
  const { dict, data } = stream;
  if (data.size === 0 || dict.get(nameOf("Type")) === nameOf("EmbeddedFile")) return null;
  const filters = await filtersOf(doc, stream);
  const codec = filters.find(isImageCodec);
  if (!codec) {
    const isContent = key === "Contents" || dict.has(nameOf("BBox"));
    const content = isContent ? await replaceInlineJpegs(doc, stream, stripJpeg) : null;
    return content && { dict: withFilters(dict, []), data: content };
  }
  if (codec.name !== "DCTDecode" && codec.name !== "JPXDecode") return null;

  const picture = await unwrapped(doc, stream, filters);
  const bare = await (codec.name === "DCTDecode"
    ? stripJpeg(picture)
    : stripJpeg2000(picture, doc.job, report));
  if (bare === picture) return null;
  return { dict: withFilters(dict, filters.slice(filters.indexOf(codec))), data: bare };
}

async function unwrapped(doc: PdfDocument, stream: PdfStream, filters: readonly Filter[]): Promise<Source> {
  if (isImageCodec(filters[0])) return stream.data;
  const sink = new MemorySink();
  await unpackInto(sink, doc, stream, MAX_HELD_BYTES);
  return memorySource(sink.bytes());
}
