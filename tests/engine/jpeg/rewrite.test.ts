import * as fc from "fast-check";
import sharp from "sharp";

import { MemorySink } from "@/engine/bytes/sinks";
import { memorySource } from "@/engine/bytes/sources";
import { writeStripped } from "@/engine/jpeg/clean";
import { shrinkCmyk } from "@/engine/jpeg/cmyk";
import { readPlanes } from "@/engine/jpeg/coefficients/read";
import { encodePlanes } from "@/engine/jpeg/coefficients/write";
import { stripEmbedded } from "@/engine/jpeg/embedded";
import { readHeader, readPicture } from "@/engine/jpeg/header";
import { writeOptimised } from "@/engine/jpeg/rewrite";
import { inJob } from "@/tests/support/engine";
import {
  joined,
  meanDifference,
  partsOf,
  photo,
  samplesOf,
  segment,
  withSegments,
} from "@/tests/support/jpeg";
import { codedJpeg } from "@/tests/support/jpegBlocks";

const FULL = [1, 1];

/** Gives what `write` returns and what it wrote. */
const written = (jpeg, write) =>
  inJob(async (job) => {
    const sink = new MemorySink();
    const result = await write(sink, await readPicture(memorySource(jpeg), job), job);
    return { result, output: Buffer.from(sink.bytes()) };
  });

const optimised = (jpeg, options = {}) =>
  written(jpeg, async (sink, picture, job) =>
    writeOptimised(sink, await stripEmbedded(picture), job, options),
  );

/** Rewrites even where that gains nothing. */
async function expectLossless(jpeg, effort) {
  const { output } = await written(jpeg, async (sink, picture, job) => {
    const coding = await encodePlanes(await readPlanes(picture, job), effort, job);
    await writeStripped(sink, { picture, kept: [], coding });
  });
  expect((await samplesOf(output)).equals(await samplesOf(jpeg))).toBe(true);
}

describe.each(["quick", "smallest"])("the %s rewrite", (effort) => {
  test("keeps every pixel, whatever the coefficients, sampling and restarts", async () => {
    // Runs of one kind of value reach long stretches of zeros and of correction bits.
    const run = fc.tuple(fc.constantFrom(0, 0, 0, 1, -1, 2, -3, 5), fc.constantFrom(1, 1, 2, 15, 16, 17, 33));
    const block = fc
      .tuple(fc.integer({ min: -60, max: 60 }), fc.array(run, { maxLength: 9 }))
      .map(([dc, runs]) =>
        [dc, ...runs.flatMap(([value, length]) => new Array(length).fill(value))].slice(0, 64),
      );
    const colour = fc.constantFrom(FULL, [2, 1], [1, 2], [2, 2], [4, 1]).map((luma) => [luma, FULL, FULL]);
    const picture = fc.record({
      width: fc.integer({ min: 1, max: 70 }),
      height: fc.integer({ min: 1, max: 50 }),
      sampling: fc.oneof(colour, fc.constantFrom([FULL], [FULL, FULL, FULL, FULL])),
      restartInterval: fc.constantFrom(0, 0, 1, 3),
      codeLength: fc.constantFrom(8, 12, 16),
      blocks: fc.array(block, { minLength: 1, maxLength: 11 }),
    });
    const property = fc.asyncProperty(picture, ({ blocks, ...shape }) => {
      const blockAt = (channel, x, y) => blocks[(channel + x + 5 * y) % blocks.length];
      return expectLossless(codedJpeg({ ...shape, blockAt }), effort);
    });
    await fc.assert(property, { seed: 7, numRuns: 120 });
  });

  test("keeps the largest coefficients", async () => {
    const blockAt = (_, x) => (x % 2 ? [1023, -900] : [-1024, 0, 600]);
    await expectLossless(codedJpeg({ width: 32, height: 8, sampling: [FULL], step: 1, blockAt }), effort);
  });

  test("keeps a page with more blank blocks than one symbol can end", async () => {
    const blockAt = (_, x, y) => (x === 3 && (y === 0 || y === 189) ? [0, 1, 6] : x === 9 ? [0, 0, 4] : [0]);
    await expectLossless(codedJpeg({ width: 1520, height: 1520, sampling: [FULL], blockAt }), effort);
  });

  test("makes a photo smaller than optimal baseline tables do", async () => {
    const original = await photo(640, 480, { quality: 85 });
    const { output } = await optimised(original, { effort });
    expect(output.length).toBeLessThan((await photo(640, 480, { quality: 85, optimiseCoding: true })).length);
    expect((await samplesOf(output)).equals(await samplesOf(original))).toBe(true);
  });
});

test("the first scan holds every channel, as some editors require", async () => {
  const { segments } = partsOf((await optimised(await photo(320, 240))).output);
  expect(segments.find(({ marker }) => marker === 0xda).body[0]).toBe(3);
});

test("three channels of grey become one, with the same samples", async () => {
  const blockAt = (channel, x, y) => (channel === 0 ? [9 * x - 7 * y, 5, -1] : [0]);
  const original = codedJpeg({ width: 41, height: 23, sampling: [[2, 2], FULL, FULL], blockAt });
  const { output } = await optimised(original, { grey: true });
  expect(await samplesOf(output)).toEqual(await sharp(original).extractChannel(0).raw().toBuffer());
});

test.each([
  ["progressive", () => photo(96, 64, { progressive: true })],
  ["short of data", async () => joined((await photo()).subarray(0, -900), "\xff\xd9")],
])("a picture that is %s is left as it is", async (_, build) => {
  const original = await build();
  expect(await optimised(original)).toEqual({ result: false, output: original });
});

test.each([
  ["CMYK", 0],
  ["YCCK", 2],
])("a %s picture shrinks with its inks unchanged", async (_, transform) => {
  const inks = (side) => {
    const ramp = (block) => ((block + 0.5) * 8 * 60) / side - 30;
    const blockAt = (channel, x, y) => [
      Math.round([ramp(x), ramp(y) - 20, 25 - ramp(x), 3 * ramp(y)][channel]),
    ];
    const jpeg = codedJpeg({ width: side, height: side, sampling: [FULL, FULL, FULL, FULL], blockAt });
    return withSegments(jpeg, segment(0xee, "Adobe\0\x64\0\0\0\0", [transform]));
  };
  const box = { maxWidth: 200, maxHeight: 200, quality: 0.85 };
  const { result, output } = await written(inks(400), (sink, picture, job) =>
    shrinkCmyk(sink, picture, box, job),
  );
  expect(result[0]).toMatchObject({ width: 200, height: 200 });
  expect(meanDifference(await samplesOf(output), await samplesOf(inks(200)))).toBeLessThan(1.5);
});

test.each([30, 50, 70, 85, 95])("quality %d is read from the tables", async (quality) => {
  const jpeg = await photo(8, 8, { quality });
  expect((await inJob((job) => readHeader(memorySource(jpeg), job))).quality).toBe(quality / 100);
});
