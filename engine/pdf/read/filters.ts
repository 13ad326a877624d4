import { decodePDFRawStream, type PDFDict, PDFNull, type PDFObject, PDFRawStream } from "pdf-lib";

import { hasText, latin1 } from "../../bytes/fields";
import { joinedSource } from "../../bytes/joinedSource";
import { MemorySink } from "../../bytes/sinks";
import { copyInto, memorySource, subSource } from "../../bytes/sources";
import { inflateInto } from "../../bytes/zlib";
import { Refusal } from "../../outcomes";
import type { Sink, Source } from "../../ports";
import { FREE_EXPANSION_BYTES, MAX_EXPANSION, MAX_FILTERS, MAX_HELD_BYTES } from "../limits";
import { CONTEXT, dictIn, dictOf, nameOf, type PdfValue, type StreamContent, textOfName } from "../objects";
import { after, type Later } from "../unparsed/later";
import type { DictReader } from "./dictReader";
import { withPredictorUndone } from "./predictor";

/** ISO 32000-1, 7.4.1, with the short names of 8.9.7, which producers also use outside inline images. */
const FULL_NAMES = new Map([
  ["Fl", "FlateDecode"],
  ["LZW", "LZWDecode"],
  ["A85", "ASCII85Decode"],
  ["AHx", "ASCIIHexDecode"],
  ["RL", "RunLengthDecode"],
  ["DCT", "DCTDecode"],
  ["CCF", "CCITTFaxDecode"],
]);
const IMAGE_CODECS = new Set(["DCTDecode", "JPXDecode", "CCITTFaxDecode", "JBIG2Decode"]);
const KNOWN_FILTERS = new Set([...FULL_NAMES.values(), ...IMAGE_CODECS, "Crypt"]);
const EMPTY_LAST_BLOCK = Uint8Array.of(3, 0);
const MAX_JOINED_BYTES = 4 * 1024 * 1024;
const DECODE_STEP_BYTES = 16 * 1024;

export interface Filter {
  /** In full, without its slash. */
  readonly name: string;
  readonly parms: PDFDict | undefined;
}

export function isImageCodec(filter: Filter): boolean {
  return IMAGE_CODECS.has(filter.name);
}

/** In the order of decoding. Refuses with "unknownFilter". */
export function filtersOf(dicts: DictReader, { dict }: StreamContent): Later<Filter[]> {
  return after(dicts.list(dict, "Filter"), (written) => {
    if (written.length === 0) return [];
    if (written.length > MAX_FILTERS) throw new Refusal("tooComplex", "too many filters");
    return after(dicts.resolveEach(written, fullNameOf), (names) =>
      after(parmsOf(dicts, dict, names.length), (parms) =>
        // In a file that is not encrypted, the only crypt filter is Identity.
        names.map((name, at) => ({ name, parms: parms[at] })).filter(({ name }) => name !== "Crypt"),
      ),
    );
  });
}

function fullNameOf(value: PdfValue | undefined): string {
  const given = textOfName(value) ?? "";
  const name = FULL_NAMES.get(given) ?? given;
  if (!KNOWN_FILTERS.has(name)) throw new Refusal("unknownFilter", given);
  return name;
}

function parmsOf(dicts: DictReader, dict: PDFDict, count: number): Later<(PDFDict | undefined)[]> {
  return after(dicts.list(dict, "DecodeParms"), (written) =>
    dicts.resolveEach(written.slice(0, count), dictIn),
  );
}

/**
 * Decodes in slices, as far as an image codec's filter, which it gives back.
 * Bad data is "damaged"; more output than `maxBytes` is "tooComplex".
 */
export async function decodeInto(
  sink: Sink,
  dicts: DictReader,
  stream: StreamContent,
  maxBytes: number,
): Promise<Filter | undefined> {
  const filters = await filtersOf(dicts, stream);
  const codec = filters.find(isImageCodec);
  await applyFilters(
    sink,
    dicts,
    stream.data,
    codec ? filters.slice(0, filters.indexOf(codec)) : filters,
    maxBytes,
  );
  return codec;
}

export function decode(dicts: DictReader, stream: StreamContent, maxBytes: number): Promise<Uint8Array> {
  return decodeWhole(decodeInto, dicts, stream, maxBytes);
}

/**
 * Decodes a stream whose plain size nothing states. It refuses a bomb early, by how fast the output outgrows the
 * input, and counts across a document's streams so that many small bombs fare no better than one.
 */
export async function unpackInto(
  sink: Sink,
  dicts: DictReader,
  stream: StreamContent,
  maxBytes: number,
): Promise<void> {
  const read = (offset: number, length: number): Promise<Uint8Array> => {
    const earned = Math.min(length, stream.data.size - offset) * MAX_EXPANSION;
    dicts.unpackAllowance = Math.max(earned, Math.min(dicts.unpackAllowance + earned, FREE_EXPANSION_BYTES));
    return stream.data.read(offset, length);
  };
  const write = async (bytes: Uint8Array): Promise<void> => {
    if ((dicts.unpackAllowance -= bytes.length) < 0) throw new Refusal("tooComplex", "a decompression bomb");
    await sink.write(bytes);
  };
  await decodeInto({ write }, dicts, { dict: stream.dict, data: { size: stream.data.size, read } }, maxBytes);
}

export function unpack(dicts: DictReader, stream: StreamContent): Promise<Uint8Array> {
  return decodeWhole(unpackInto, dicts, stream, MAX_HELD_BYTES);
}

/** Joining pieces holds a stream twice. So a long one is only measured at first, and then decoded into its place. */
async function decodeWhole(
  firstPass: (sink: Sink, dicts: DictReader, stream: StreamContent, maxBytes: number) => Promise<unknown>,
  dicts: DictReader,
  stream: StreamContent,
  maxBytes: number,
): Promise<Uint8Array> {
  const pieces = new MemorySink();
  let size = 0;
  const gather = (bytes: Uint8Array): Promise<void> =>
    (size += bytes.length) > MAX_JOINED_BYTES ? Promise.resolve() : pieces.write(bytes);
  await firstPass({ write: gather }, dicts, stream, maxBytes);
  if (size === pieces.size) return pieces.bytes();

  const whole = new Uint8Array(size);
  let filled = 0;
  const place = async (bytes: Uint8Array): Promise<void> => {
    whole.set(bytes, filled);
    filled += bytes.length;
  };
  await decodeInto({ write: place }, dicts, stream, maxBytes);
  return whole;
}

/** A copy of a stream's dictionary that names these filters. */
export function withFilters(dict: PDFDict, filters: readonly Filter[]): PDFDict {
  const copy = dict.clone();
  const setList = (key: string, items: PDFObject[]): void => {
    if (items.every((item) => item === PDFNull)) copy.delete(nameOf(key));
    else copy.set(nameOf(key), items.length === 1 ? items[0] : CONTEXT.obj(items));
  };
  setList(
    "Filter",
    filters.map(({ name }) => nameOf(name)),
  );
  setList(
    "DecodeParms",
    filters.map(({ parms }) => parms ?? PDFNull),
  );
  copy.delete(nameOf("DL"));
  return copy;
}

/** Takes off the given filters, none of which is an image codec. */
async function applyFilters(
  sink: Sink,
  dicts: DictReader,
  data: Source,
  [filter, ...later]: readonly Filter[],
  maxBytes: number,
): Promise<void> {
  if (!filter) {
    if (data.size > maxBytes) throw new Refusal("tooComplex", "a stream is too long");
    return copyInto(sink, data);
  }
  if (later.length > 0) {
    const between = new MemorySink();
    await applyFilters(between, dicts, data, [filter], MAX_HELD_BYTES);
    return applyFilters(sink, dicts, memorySource(between.bytes()), later, maxBytes);
  }
  if (data.size === 0) return;
  const predicts = filter.name === "FlateDecode" || filter.name === "LZWDecode";
  await withPredictorUndone(sink, dicts, predicts ? filter.parms : undefined, async (target, overhead) =>
    filter.name === "FlateDecode"
      ? inflateInto(target, await withLastBlock(data), maxBytes * overhead, dicts.job)
      : decodeRareFilter(target, dicts, data, filter, maxBytes * overhead),
  );
}

/** Some producers flush the deflater and never finish it. */
async function withLastBlock(data: Source): Promise<Source> {
  const tail = latin1(await data.read(Math.max(0, data.size - 6), 6));
  const flush = /\0\0\xff\xff([\r\n]*)$/.exec(tail);
  if (!flush) return data;
  return joinedSource([subSource(data, 0, data.size - flush[1].length), memorySource(EMPTY_LAST_BLOCK)]);
}

/** LZW, run-length and the two ASCII filters. pdf-lib's decoders hold both their input and their output. */
async function decodeRareFilter(
  sink: Sink,
  dicts: DictReader,
  data: Source,
  { name, parms }: Filter,
  maxBytes: number,
): Promise<void> {
  if (data.size > MAX_HELD_BYTES) throw new Refusal("tooComplex", "a stream is too long");
  const dict = dictOf({
    Filter: name,
    DecodeParms: { EarlyChange: await dicts.number(parms, "EarlyChange") },
  });
  const bytes = await data.read(0, data.size);
  // Some producers write PostScript's opening mark, which pdf-lib would take for the end.
  const start = name === "ASCII85Decode" && hasText(bytes, "<~") ? 2 : 0;
  const decoder = decodePDFRawStream(PDFRawStream.of(dict, bytes.subarray(start)));
  for (let total = 0; ;) {
    const piece = decoder.getBytes(DECODE_STEP_BYTES) as Uint8Array;
    if (piece.length === 0) return;
    total += piece.length;
    if (total > Math.min(maxBytes, MAX_HELD_BYTES)) throw new Refusal("tooComplex", "decodes past its limit");
    await sink.write(piece);
    await dicts.job.checkpoint();
  }
}
