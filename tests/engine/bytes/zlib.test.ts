import { constants, crc32, deflateSync, inflateSync } from "node:zlib";

import * as fc from "fast-check";

import { MemorySink } from "@/engine/bytes/sinks";
import { memorySource } from "@/engine/bytes/sources";
import { deflate, deflateInto, inflate, inflateInto } from "@/engine/bytes/zlib";
import { CancelFlag } from "@/engine/cancelFlag";
import { Job, withJob } from "@/engine/job";
import { Cancelled } from "@/engine/outcomes";
import { chunkCrc } from "@/engine/png/crc";
import { zlib as browserZlib } from "@/services/platform/web/zlib";
import { drivenZlib } from "@/tests/support/drivenZlib";
import { nodeZlib } from "@/tools/node/zlib";

/** `check:native` runs these cases on the Kotlin and Swift streams. */
const ZLIB_DRIVER = process.env.ZLIB_DRIVER;
const ADAPTERS = ZLIB_DRIVER ? { native: drivenZlib(ZLIB_DRIVER) } : { Node: nodeZlib, browser: browserZlib };
const hostWith = (zlib) => ({ zlib, codec: {}, pause: async () => undefined });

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

const TEXT = Buffer.from(Array.from({ length: 900 }, (_, index) => `line ${index ** 3}\n`).join(""));

describe.each(Object.entries(ADAPTERS))("on the %s zlib", (_, zlib) => {
  const inJob = (work) => withJob(hostWith(zlib), {}, work);
  const inflated = (bytes, maxBytes = Infinity) =>
    inJob(async (job) => Buffer.from(await inflate(memorySource(bytes), maxBytes, job)));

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
      { seed: 1, numRuns: 40 },
    ));

  test.each([0, 1, 16_383, 16_384, 16_385, 65_535, 65_536, 98_304, 131_070, 163_840])(
    "%i bytes, at the edge of a step or block, go both ways whole",
    (size) =>
      inJob(async (job) => {
        const bytes = Buffer.alloc(size, TEXT);
        for (const level of [0, 5]) {
          const deflated = await deflate(bytes, level, job);
          expect(inflateSync(deflated).equals(bytes)).toBe(true);
          expect((await inflated(deflated)).equals(bytes)).toBe(true);
        }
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
          expect((await inflated(deflateSync(bytes, { level, strategy, memLevel }))).equals(bytes)).toBe(
            true,
          );
        },
      ),
      { seed: 2, numRuns: 60 },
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
      expect(Math.max(...sizes)).toBe(64 * 1024);
      expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(3_000_000);
    }));

  test("a block of an unknown type is damaged", () =>
    expect(inflated(Buffer.from([0x78, 0x9c, 0x07, 0, 0, 0]))).rejects.toMatchObject({ reason: "damaged" }));

  test.each([9000, 200_000])("the %i bytes before bad data are given, once", (size) =>
    inJob(async (job) => {
      const bytes = Buffer.alloc(size, TEXT);
      const sound = deflateSync(bytes, { level: 1, finishFlush: constants.Z_SYNC_FLUSH });
      const sink = new MemorySink();
      const source = memorySource(Buffer.concat([sound, Buffer.of(7, 0, 0)]));
      await expect(inflateInto(sink, source, size, job)).rejects.toMatchObject({ reason: "damaged" });
      expect(bytes.subarray(0, sink.size).equals(sink.bytes())).toBe(true);
      // fflate cannot stop inside a step of its input.
      expect(size - sink.size).toBeLessThanOrEqual(zlib === browserZlib ? 4000 : 1);
    }),
  );

  test("the level is passed on", () =>
    inJob(async (job) => {
      expect((await deflate(TEXT, 0, job)).length).toBeGreaterThan(TEXT.length);
      expect((await deflate(TEXT, 9, job)).length).toBeLessThan(TEXT.length / 2);
    }));

  test.each(["inflater", "deflater"])(
    "the %s gives no more than it is asked for, and copies its input",
    (kind) => {
      const stream = zlib[kind](6);
      const input = kind === "inflater" ? deflateSync(TEXT).subarray(2) : Buffer.from(TEXT);
      const pieces = [stream.push(input, true, 100)];
      input.fill(0);
      while (pieces.at(-1).length === 100) pieces.push(stream.push(new Uint8Array(0), true, 100));
      stream.release();
      expect(pieces.at(-1).length).toBeLessThan(100);
      const output = Buffer.concat(pieces);
      expect(kind === "inflater" ? output : inflateSync(output)).toEqual(TEXT);
    },
  );

  test.each([0, 3, 512 * 1024, 1024 * 1024 + 2])(
    "a PNG chunk of %i bytes has the right CRC",
    async (size) => {
      const data = Buffer.alloc(size, TEXT);
      expect(await inJob((job) => chunkCrc("IDAT", memorySource(data), job))).toBe(
        crc32(Buffer.concat([Buffer.from("IDAT"), data])),
      );
    },
  );
});

describe("a stream is released once", () => {
  let release;
  const watched = (stream) => ({ ...stream, release: (release = jest.fn(stream.release)) });
  const host = hostWith({
    inflater: () => watched(nodeZlib.inflater()),
    deflater: (level) => watched(nodeZlib.deflater(level)),
  });

  test("as soon as its data turns out damaged", async () => {
    const job = new Job(host, {});
    await expect(inflate(memorySource(deflateSync(TEXT).subarray(0, 99)), Infinity, job)).rejects.toThrow();
    expect(release).toHaveBeenCalledTimes(1);
    await job.end();
    expect(release).toHaveBeenCalledTimes(1);
  });

  test("when its job ends first", async () => {
    const cancel = new CancelFlag();
    const job = new Job(host, { cancel });
    const deflating = deflateInto(new MemorySink(), 6, job, async () => {
      await job.end();
      expect(release).toHaveBeenCalledTimes(1);
      cancel.raise();
      await job.checkpoint();
    });
    await expect(deflating).rejects.toBeInstanceOf(Cancelled);
    expect(release).toHaveBeenCalledTimes(1);
  });
});
