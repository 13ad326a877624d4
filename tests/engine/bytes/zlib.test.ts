import { constants, deflateSync, inflateSync } from "node:zlib";

import * as fc from "fast-check";

import { MemorySink } from "@/engine/bytes/sinks";
import { memorySource } from "@/engine/bytes/sources";
import { deflate, deflateInto, inflate, inflateInto } from "@/engine/bytes/zlib";
import { inJob } from "@/tests/support/engine";

/** Stretches of noise, few symbols, runs and repeats, long enough to cross steps, blocks and the window. */
const plainBytes = fc
  .array(
    fc.tuple(
      fc.constantFrom(1, 2, 16, 256),
      fc.nat(70_000),
      fc.constantFrom(0, 3, 700, 32_767, 32_769),
      fc.nat(),
    ),
    {
      maxLength: 6,
    },
  )
  .map((stretches) => {
    const bytes = Buffer.alloc(stretches.reduce((sum, [, length]) => sum + length, 0));
    let at = 0;
    for (let [symbols, length, distance, state] of stretches) {
      for (const end = at + length; at < end; at++) {
        state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
        bytes[at] =
          distance && at >= distance && state >>> 26 ? bytes[at - distance] : (state >>> 16) % symbols;
      }
    }
    return bytes;
  });

const inflated = (bytes, maxBytes = Infinity) =>
  inJob(async (job) => Buffer.from(await inflate(memorySource(bytes), maxBytes, job)));
const TEXT = Buffer.from(Array.from({ length: 900 }, (_, index) => `line ${index ** 3}\n`).join(""));

test("node:zlib reads back what is deflated, at any level and in writes of any size", () =>
  fc.assert(
    fc.asyncProperty(plainBytes, fc.nat(9), fc.integer({ min: 100, max: 200_000 }), (bytes, level, step) =>
      inJob(async (job) => {
        const sink = new MemorySink();
        await deflateInto(sink, level, job, async (plain) => {
          for (let at = 0; at < bytes.length; at += step) await plain.write(bytes.subarray(at, at + step));
        });
        expect(inflateSync(sink.bytes()).equals(bytes)).toBe(true);
      }),
    ),
    { seed: 1, numRuns: 80 },
  ));

test.each([0, 1, 16_383, 16_384, 16_385, 65_535, 98_304, 131_070, 163_840])(
  "%i bytes, at the edge of a step or block, are deflated whole",
  (size) =>
    inJob(async (job) => {
      const bytes = Buffer.alloc(size, TEXT);
      for (const level of [0, 5])
        expect(inflateSync(await deflate(bytes, level, job)).equals(bytes)).toBe(true);
    }),
);

test("what node:zlib deflates is inflated, whatever its level and strategy", () => {
  const strategies = fc.constantFrom(
    constants.Z_DEFAULT_STRATEGY,
    constants.Z_FIXED,
    constants.Z_HUFFMAN_ONLY,
    constants.Z_RLE,
  );
  return fc.assert(
    fc.asyncProperty(
      plainBytes,
      fc.nat(9),
      strategies,
      fc.integer({ min: 1, max: 9 }),
      async (bytes, level, strategy, memLevel) => {
        expect((await inflated(deflateSync(bytes, { level, strategy, memLevel }))).equals(bytes)).toBe(true);
      },
    ),
    { seed: 2, numRuns: 120 },
  );
});

test("a stream without its checksum is inflated whole", async () => {
  expect(await inflated(deflateSync(TEXT).subarray(0, -4))).toEqual(TEXT);
});

test("bytes after the stream's end are ignored, and most are never read", async () => {
  const source = memorySource(Buffer.concat([deflateSync(TEXT), Buffer.alloc(5_000_000, "junk")]));
  const read = jest.fn(source.read);
  expect(Buffer.from(await inJob((job) => inflate({ ...source, read }, Infinity, job)))).toEqual(TEXT);
  expect(Math.max(...read.mock.calls.map(([offset]) => offset))).toBeLessThan(200_000);
});

test.each([0, 6])("a level %i stream that stops anywhere short of its end is damaged", (level) =>
  inJob(async (job) => {
    const whole = deflateSync(TEXT.subarray(0, 1500), { level });
    for (let size = 0; size < whole.length - 4; size++) {
      const source = memorySource(whole.subarray(0, size));
      await expect(inflate(source, Infinity, job)).rejects.toMatchObject({ reason: "damaged" });
    }
  }),
);

test("a bomb comes in small pieces and is refused at its limit", () =>
  inJob(async (job) => {
    const sizes = [];
    const sink = { write: async (piece) => void sizes.push(piece.length) };
    const bomb = memorySource(deflateSync(Buffer.alloc(20_000_000)));
    await expect(inflateInto(sink, bomb, 3_000_000, job)).rejects.toMatchObject({ reason: "tooComplex" });
    expect(Math.max(...sizes)).toBeLessThan(600_000);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(3_000_000);
  }));

test("deflating starts with the first step, rather than saving up one long freeze", () =>
  inJob(async (job) => {
    const sink = new MemorySink();
    await deflateInto(sink, 5, job, async (plain) => {
      await plain.write(Buffer.alloc(20_000, TEXT));
      expect(sink.size).toBeGreaterThan(0);
    });
  }));
