import { decodePDFRawStream, PDFDict, PDFRawStream } from "pdf-lib";

import { MemorySink } from "../bytes/sinks";
import { copyInto, memorySource } from "../bytes/sources";
import { inflateInto } from "../bytes/zlib";
import { Refusal } from "../outcomes";
import type { Sink, Source } from "../ports";
import { MAX_FILTERS, MAX_HELD_BYTES } from "./limits";
import { dictOf, type StreamContent, textOfName } from "./objects";
import { withPredictorUndone } from "./predictor";
import type { Values } from "./values";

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
export async function filtersOf(values: Values, { dict }: StreamContent): Promise<Filter[]> {
  const written = await values.list(dict, "Filter");
  if (written.length === 0) return [];
  if (written.length > MAX_FILTERS) throw new Refusal("tooComplex", "too many filters");
  const allParms = await values.list(dict, "DecodeParms");
  const filters: Filter[] = [];
  for (const [index, object] of written.entries()) {
    const given = textOfName(await values.resolve(object)) ?? "";
    const name = FULL_NAMES.get(given) ?? given;
    if (!KNOWN_FILTERS.has(name)) throw new Refusal("unknownFilter", given);
    const parms = await values.resolve(allParms[index]);
    // In a file that is not encrypted, the only crypt filter is Identity.
    if (name !== "Crypt") filters.push({ name, parms: parms instanceof PDFDict ? parms : undefined });
  }
  return filters;
}

/**
 * Decodes in slices, as far as an image codec's filter, which it gives back.
 * Bad data is "damaged"; more output than `maxBytes` is "tooComplex".
 */
export async function decodeInto(
  sink: Sink,
  values: Values,
  stream: StreamContent,
  maxBytes: number,
): Promise<Filter | undefined> {
  const filters = await filtersOf(values, stream);
  const codec = filters.find(isImageCodec);
  await applyFilters(
    sink,
    values,
    stream.data,
    codec ? filters.slice(0, filters.indexOf(codec)) : filters,
    maxBytes,
  );
  return codec;
}

export async function decode(values: Values, stream: StreamContent, maxBytes: number): Promise<Uint8Array> {
  const sink = new MemorySink();
  await decodeInto(sink, values, stream, maxBytes);
  return sink.bytes();
}

/** Takes off the given filters, none of which is an image codec. */
export async function applyFilters(
  sink: Sink,
  values: Values,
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
    await applyFilters(between, values, data, [filter], MAX_HELD_BYTES);
    return applyFilters(sink, values, memorySource(between.bytes()), later, maxBytes);
  }
  if (data.size === 0) return;
  const predicts = filter.name === "FlateDecode" || filter.name === "LZWDecode";
  await withPredictorUndone(sink, values, predicts ? filter.parms : undefined, (target, overhead) =>
    filter.name === "FlateDecode"
      ? inflateInto(target, data, maxBytes * overhead, values.job)
      : decodeRareFilter(target, values, data, filter, maxBytes * overhead),
  );
}

/** LZW, run-length and the two ASCII filters. pdf-lib's decoders hold both their input and their output. */
async function decodeRareFilter(
  sink: Sink,
  values: Values,
  data: Source,
  { name, parms }: Filter,
  maxBytes: number,
): Promise<void> {
  if (data.size > MAX_HELD_BYTES) throw new Refusal("tooComplex", "a stream is too long");
  const dict = dictOf({
    Filter: name,
    DecodeParms: { EarlyChange: await values.number(parms, "EarlyChange") },
  });
  const decoder = decodePDFRawStream(PDFRawStream.of(dict, await data.read(0, data.size)));
  for (let total = 0; ;) {
    const piece = decoder.getBytes(DECODE_STEP_BYTES) as Uint8Array;
    if (piece.length === 0) return;
    total += piece.length;
    if (total > Math.min(maxBytes, MAX_HELD_BYTES)) throw new Refusal("tooComplex", "decodes past its limit");
    await sink.write(piece);
    await values.job.checkpoint();
  }
}
