import { deflateSync } from "node:zlib";

import * as fc from "fast-check";

import { MemorySink } from "@/engine/bytes/sinks";
import { memorySource } from "@/engine/bytes/sources";
import { deflateInto } from "@/engine/bytes/zlib";
import { readBitmap } from "@/engine/png/bitmap";
import { readPng } from "@/engine/png/chunks";
import { filteringSink, unfilteringSink } from "@/engine/png/filters";
import { writePng, writeStoredPng } from "@/engine/png/write";
import { inJob } from "@/tests/support/engine";
import { buildPng, chunk, filterRow, noise, photo, rgbaOf } from "@/tests/support/png";

const decoded = (file) =>
  inJob(async (job) =>
    Buffer.from((await readBitmap(await readPng(memorySource(file), job), 1, job)).pixels.buffer),
  );
/** Under full transparency the colour is free. */
const shown = (rgba) => Buffer.from(rgba.map((value, at) => (rgba[at | 3] === 0 ? 0 : value)));

test("every filter is undone, for any pixel size and however the bytes arrive", () => {
  // Mostly one value, which takes the shortcuts for flat areas.
  const byte = fc.oneof({ weight: 6, arbitrary: fc.constant(200) }, { weight: 1, arbitrary: fc.nat(255) });
  const rows = fc
    .integer({ min: 1, max: 40 })
    .chain((size) =>
      fc.array(fc.tuple(fc.nat(4), fc.array(byte, { minLength: size, maxLength: size })), { minLength: 1 }),
    );
  return inJob((job) =>
    fc.assert(
      fc.asyncProperty(
        rows,
        fc.integer({ min: 1, max: 10 }),
        fc.integer({ min: 1, max: 99 }),
        async (lines, pixelBytes, step) => {
          const plain = lines.map(([, row]) => Buffer.from(row));
          const bytes = Buffer.concat(
            lines.map(([filter], y) => filterRow(filter, plain[y], plain[y - 1] ?? [], pixelBytes)),
          );
          const result = new MemorySink();
          const sink = unfilteringSink({ rowBytes: plain[0].length, pixelBytes }, job, (row) =>
            result.write(row),
          );
          for (let at = 0; at < bytes.length; at += step) await sink.write(bytes.subarray(at, at + step));
          expect(Buffer.from(result.bytes())).toEqual(Buffer.concat(plain));
        },
      ),
      { seed: 3, numRuns: 500 },
    ),
  );
});

const KINDS = [
  [0, 1, [1, 2, 4, 8, 16]],
  [2, 3, [8, 16]],
  [3, 1, [1, 2, 4, 8]],
  [4, 2, [8, 16]],
  [6, 4, [8, 16]],
].flatMap(([colourType, channels, depths]) => depths.map((depth) => ({ colourType, channels, depth })));

test.each(KINDS)(
  "colour type $colourType at $depth bits decodes as libvips reads it",
  async ({ colourType, channels, depth }) => {
    const pixel = (x, y) =>
      Array.from({ length: channels }, (_, each) => Math.floor(noise(x, y, each) * 2 ** depth));
    const ramp = (count) => Array.from({ length: count }, (_, at) => at * 37);
    const key = chunk("tRNS", ...pixel(2, 0).map((sample) => [sample >> 8, sample]));
    const palette = [chunk("PLTE", ramp(3 * 2 ** depth)), chunk("tRNS", ramp(2 ** depth - 1))];
    const before = colourType === 3 ? palette : colourType < 3 ? [key] : [];
    for (const [width, height, interlaced] of [
      [19, 11, false],
      [19, 11, true],
      [3, 1, true],
    ]) {
      const file = buildPng({ width, height, colourType, depth, interlaced, pixel, before, idatBytes: 7 });
      expect(shown(await decoded(file))).toEqual(shown((await rgbaOf(file)).data));
    }
  },
);

test("data after the last row is never inflated", async () => {
  const coded = deflateSync(Buffer.alloc(5_000_000));
  const broken = Buffer.concat([coded.subarray(0, 2000), Buffer.alloc(2000, 255)]);
  expect([...(await decoded(buildPng({ width: 1, height: 1, coded: broken })))]).toEqual([0, 0, 0, 255]);
});

describe("writing", () => {
  const header = { width: 400, height: 300, depth: 8, colourType: 2 };
  const pixels = Buffer.from(
    Array.from({ length: 400 * 300 }, (_, at) => photo(at % 400, Math.floor(at / 400))).flat(),
  );
  const writers = {
    stored: (job) => writeStoredPng({ header }, job, (rows) => rows.write(pixels)),
    filtered: (job) =>
      writePng({ header }, job, (zlib) =>
        deflateInto(zlib, 1, job, (plain) =>
          filteringSink(plain, { rowBytes: 1200, pixelBytes: 3 }, job).write(pixels),
        ),
      ),
  };

  test.each(Object.keys(writers))("libvips reads back a PNG of %s rows", (name) =>
    inJob(async (job) => {
      const file = await job.open(await writers[name](job));
      const { data } = await rgbaOf(await file.read(0, file.size));
      expect(pixels.equals(data.filter((_, at) => at % 4 < 3))).toBe(true);
    }),
  );
});
