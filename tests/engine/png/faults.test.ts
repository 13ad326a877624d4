import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { deflateSync } from "node:zlib";

import * as fc from "fast-check";

import { MAX_CHUNKS, MAX_PROFILE_BYTES } from "@/engine/png/limits";
import { clean, compress } from "@/tests/support/engine";
import { animatedPng, buildPng, chunk, chunksOf, rgbaOf, samples, xmpChunk } from "@/tests/support/png";

const TINY = { width: 3, height: 2 };

function flipped(file, at) {
  const copy = Buffer.from(file);
  copy[at] ^= 1;
  return copy;
}

describe.each([
  ["Compress", compress],
  ["Clean", clean],
])("%s", (_, run) => {
  test("rejects a file that is cut off anywhere", async () => {
    const file = buildPng(TINY);
    for (let size = 8; size < file.length; size++) {
      expect(await run(file.subarray(0, size))).toMatchObject({ status: "rejected", reason: "cutOff" });
    }
  });

  test.each([
    ["a flipped bit in the picture", flipped(buildPng(), 200), "damaged"],
    ["a flipped bit in a later frame", flipped(animatedPng(), animatedPng().length - 200), "damaged"],
    ["a download that ends in zeros", Buffer.from(buildPng()).fill(0, 500), "damaged"],
    ["no picture", buildPng({ coded: Buffer.alloc(0) }), "damaged"],
    ["no palette", buildPng({ colourType: 3, pixel: () => [0] }), "damaged"],
    ["an impossible depth", buildPng({ depth: 4 }), "damaged"],
    ["no width", buildPng({ width: 0 }), "damaged"],
    ["Apple's CgBI coding", buildPng({ before: [chunk("CgBI", [80, 0, 32, 2])] }), "unsupportedStructure"],
    ["30 megapixels", buildPng({ width: 6000, height: 5000, coded: Buffer.alloc(9) }), "imageTooLarge"],
    ["a side of 2^32 - 1", buildPng({ width: 2 ** 32 - 1, coded: Buffer.alloc(9) }), "imageTooLarge"],
    ["too many chunks", buildPng({ after: [Buffer.alloc(12 * MAX_CHUNKS, chunk("IDAT"))] }), "tooComplex"],
  ])("names the reason for %s", async (_, file, reason) => {
    expect(await run(file)).toMatchObject({ reason, outUri: null });
  });
});

test("a profile past the limit is too complex", async () => {
  const file = buildPng({ before: [chunk("iCCP", "icc\0\0", Buffer.alloc(MAX_PROFILE_BYTES))] });
  expect((await clean(file)).reason).toBe("tooComplex");
});

test.each([
  ["too few rows", Buffer.alloc(10), "cutOff"],
  ["an unknown row filter", Buffer.alloc(20, 5), "damaged"],
])("Compress rejects a picture with %s", async (_, rows, reason) => {
  expect(await compress(buildPng({ ...TINY, coded: deflateSync(rows) }))).toMatchObject({
    reason,
    outUri: null,
  });
});

test("bombs in text chunks are removed like any text", async () => {
  const bombs = Array(50).fill(xmpChunk(Buffer.alloc(30_000_000, " "), true));
  expect(await clean(buildPng({ before: bombs }))).toMatchObject({ present: ["xmp"], output: buildPng() });
});

test("a colour chunk with a bad CRC is dropped, as viewers ignore it", async () => {
  const { output } = await clean(buildPng({ before: [flipped(chunk("gAMA", [0, 1, 2, 3]), 9)] }));
  expect(output).toEqual(buildPng());
});

test("changed chunks under fresh CRCs end in a result or a reason", async () => {
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...(await samples())), edits, async (sample, changes) => {
      const chunks = chunksOf(Buffer.from(sample.subarray(0, sample.lastIndexOf("IEND") + 8)));
      for (const [index, at, value] of changes) {
        const { data } = chunks[index % chunks.length];
        data[at % data.length] = value;
      }
      const file = Buffer.concat([
        sample.subarray(0, 8),
        ...chunks.map(({ type, data }) => chunk(type, data)),
      ]);
      const [compressed, cleaned] = [await compress(file), await clean(file)];
      for (const { reason } of [compressed, cleaned]) {
        expect([null, "damaged", "cutOff", "imageTooLarge", "codecFailed"]).toContain(reason);
      }
      const isCopy = [file, cleaned.output].some((copy) => copy && compressed.output?.equals(copy));
      if (compressed.output && !isCopy) {
        expect((await rgbaOf(compressed.output)).width).toBeGreaterThan(0);
      }
    }),
    { seed: 5, numRuns: 80 },
  );
});

test.each([
  ["is cut off", buildPng().subarray(0, 100)],
  ["was not scaled", buildPng({ width: 2600, height: 1 })],
])("a codec whose file %s takes the blame", async (_, written) => {
  const adapt = (host, sandbox) => {
    const convert = async (_conversion, output) => writeFileSync(join(sandbox, output), written);
    return { ...host, codec: { writesHeic: false, convert } };
  };
  expect((await compress(buildPng({ width: 2600, height: 1 }), { adapt })).reason).toBe("codecFailed");
});
