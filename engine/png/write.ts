import { latin1Bytes, uintBytes } from "../bytes/fields";
import { rowSink } from "../bytes/rows";
import { concat } from "../bytes/sinks";
import { memorySource } from "../bytes/sources";
import { deflateInto } from "../bytes/zlib";
import type { Job } from "../job";
import type { Sink } from "../ports";
import { chunkCrc } from "./crc";
import { type Header, headerBytes, rowShapeOf, SIGNATURE } from "./header";

const IDAT_BYTES = 256 * 1024;

export interface NewChunk {
  readonly type: string;
  readonly data: Uint8Array;
}

export interface NewPng {
  readonly header: Header;
  /** What goes ahead of the picture, such as PLTE. */
  readonly chunks?: readonly NewChunk[];
  readonly lateChunks?: readonly NewChunk[];
}

export async function writeChunk(sink: Sink, { type, data }: NewChunk, job: Job): Promise<void> {
  await sink.write(concat([uintBytes(data.length, 4), latin1Bytes(type)]));
  await sink.write(data);
  await sink.write(uintBytes(await chunkCrc(type, memorySource(data), job), 4));
}

/** Writes a scratch PNG around the zlib stream that `fill` writes, and gives its path. */
export function writePng(
  { header, chunks = [], lateChunks = [] }: NewPng,
  job: Job,
  fill: (zlib: Sink) => Promise<void>,
): Promise<string> {
  return job.write("png", async (sink) => {
    const write = (type: string, data: Uint8Array): Promise<void> => writeChunk(sink, { type, data }, job);
    await sink.write(latin1Bytes(SIGNATURE));
    await write("IHDR", headerBytes(header));
    for (const { type, data } of chunks) await write(type, data);
    const coded = rowSink(IDAT_BYTES, job, (data) => write("IDAT", data));
    await fill(coded);
    await write("IDAT", coded.rest());
    for (const { type, data } of lateChunks) await write(type, data);
    await write("IEND", new Uint8Array(0));
  });
}

/** Writes a scratch PNG around the plain rows that `fill` writes, uncompressed: the cheapest way to the codec. */
export function writeStoredPng(png: NewPng, job: Job, fill: (rows: Sink) => Promise<void>): Promise<string> {
  const { rowBytes } = rowShapeOf(png.header);
  // A first byte of zero names no filter.
  const unfiltered = new Uint8Array(1 + rowBytes);
  return writePng(png, job, (zlib) =>
    deflateInto(zlib, 0, job, (plain) =>
      fill(
        rowSink(rowBytes, job, (row) => {
          unfiltered.set(row, 1);
          return plain.write(unfiltered);
        }),
      ),
    ),
  );
}
