import { latin1, latin1Bytes } from "../../bytes/fields";
import { memorySource } from "../../bytes/sources";
import type { MetadataReport } from "../../format";
import { cleanProfile } from "../../metadata/icc";
import { unlessRefused } from "../../outcomes";
import type { Source } from "../../ports";
import { nameOf, type PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { decode, filtersOf, isImageCodec, unpack, withFilters } from "../read/filters";
import { after, type Later } from "../unparsed/later";
import { Repacker } from "../write/repack";
import type { Replacement } from "../write/walk";
import type { Kind } from "./kinds";
import { type PictureOptions, stripPictures } from "./pictures";
import { decoded, editMarkup, LONGEST_EDITED_CHARS } from "./texts";

/** A picture, page or colour profile without its metadata; null where there is nothing to change. */
export function stripStream(
  doc: PdfDocument,
  stream: PdfStream,
  key: string,
  options: PictureOptions,
): Later<Replacement | null> {
  const stripping =
    stream.dict.has(nameOf("N")) && !stream.dict.has(nameOf("Subtype"))
      ? stripProfile(doc, stream, options.report)
      : stripPictures(doc, stream, key, options);
  return after(stripping, (plain) => (plain && !options.report ? withData(doc, stream, plain) : null));
}

/** The same for rich text or a player's settings that are held in a stream. */
export async function stripMarkup(
  doc: PdfDocument,
  stream: PdfStream,
  kind: Kind,
  report?: MetadataReport,
): Promise<Replacement | null> {
  const { text, encode } = decoded(latin1(await decode(doc, stream, LONGEST_EDITED_CHARS)));
  const edited = editMarkup(text, kind, report);
  return edited === text || report ? null : withData(doc, stream, memorySource(latin1Bytes(encode(edited))));
}

async function stripProfile(
  doc: PdfDocument,
  stream: PdfStream,
  report?: MetadataReport,
): Promise<Source | null> {
  const profile = await unlessRefused(unpack(doc, stream));
  const cleaned = profile && cleanProfile(profile);
  if (!cleaned || cleaned === profile) return null;
  report?.categories.add("device");
  return memorySource(cleaned);
}

/**
 * The stream with new data, which is unpacked as far as an image codec's filter. Data that was packed is deflated
 * again: that takes the JPEG of a blank page to a fifth.
 */
export async function withData(doc: PdfDocument, stream: PdfStream, data: Source): Promise<Replacement> {
  const filters = await filtersOf(doc, stream);
  const codecAt = filters.findIndex(isImageCodec);
  const left = codecAt < 0 ? [] : filters.slice(codecAt);
  const plain = { dict: withFilters(stream.dict, left), data };
  return (left.length < filters.length && (await new Repacker(doc).deflate(plain))) || plain;
}
