import * as fc from "fast-check";

import { LOWEST_LEVEL, stepAt } from "@/engine/pdf/target/ladder";
import { planBelow } from "@/engine/pdf/target/plan";
import { FLOOR, PROFILES } from "@/engine/profiles";

/** A file whose images take `bytesAt` each level, and whose sample is off by `bias`. */
function fileOf(bytesAt, { bias = 1, otherBytes = 0, smallest = bytesAt(LOWEST_LEVEL) } = {}) {
  const measured = new Set();
  return {
    measured,
    otherBytes,
    margin: 0.08,
    estimate: async (level) => bytesAt(level) * bias,
    measure: async (level) => (measured.add(level), bytesAt(level)),
    measureSmallest: async () => smallest,
  };
}

test("the levels run evenly through the profiles, and the paper reaches the floor before the print gives way", () => {
  for (const profile of Object.values(PROFILES)) expect(profile).toMatchObject(stepAt(profile.pdfImageDpi));
  expect(stepAt(125)).toEqual({ jpegQuality: 0.6, maxImageLongSide: 2080, pdfImageDpi: 125, printDpi: 250 });
  expect([72, 67, LOWEST_LEVEL].map(stepAt)).toEqual(
    [250, 200, 150].map((printDpi) => ({ ...FLOOR, printDpi })),
  );
});

test("whatever the sample's error, a reachable target is met in two steps, and mostly used", async () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const shape = fc.record({ power: between(0.8, 3), bias: between(0.7, 1.4), hasLayers: fc.boolean() });
  const property = fc.asyncProperty(
    shape,
    fc.constantFrom(200, 150, 100),
    between(0, 0.99),
    async ({ power, bias, hasLayers }, profileLevel, share) => {
      const bytesAt = (level) => 100_000 * (level / 72) ** power * (hasLayers && level >= 150 ? 2 : 1);
      const file = fileOf(bytesAt, { bias });
      const least = 1.01 * bytesAt(LOWEST_LEVEL);
      const target = least + share * (bytesAt(profileLevel) - least);
      const { level } = await planBelow(file, profileLevel, target);
      expect(file.measured).toContain(level);
      expect(file.measured.size).toBeLessThanOrEqual(2);
      expect(bytesAt(level)).toBeLessThanOrEqual(target);
      expect(level).toBeLessThan(profileLevel);
      // The highest layered step reads as well as Balanced.
      if (level < 140 || level >= 150) expect(bytesAt(level)).toBeGreaterThanOrEqual(0.74 * target);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 500 });
});

test("where both steps turn out too large, the floor is taken", async () => {
  const file = {
    ...fileOf((level) => level * 1000),
    measure: async (level) => (level > LOWEST_LEVEL ? 125_000 : 62_000),
  };
  expect(await planBelow(file, 150, 120_000)).toMatchObject({ level: LOWEST_LEVEL, isFinal: false });
});

test("a higher second step that turns out too large still serves the images that fit", async () => {
  const file = {
    ...fileOf((level) => (level < 90 ? 50_000 : 150_000)),
    estimate: async (level) => level * 1500,
  };
  const { level, raisedTo } = await planBelow(file, 150, 130_000);
  expect([level < 90, raisedTo > 90, file.measured.size]).toEqual([true, true, 2]);
});

describe("a target that even the floor misses", () => {
  const bytesAt = (level) => 1000 * level;
  test.each([
    ["the profile, if that is within a tenth", 2_000_000, 150, 150],
    ["a level that is within a tenth", 400_000, 85, 108],
    ["the floor, where pictures are all of the file", 0, LOWEST_LEVEL, LOWEST_LEVEL],
  ])("gets %s", async (_title, otherBytes, least, most) => {
    const { level, isFinal } = await planBelow(fileOf(bytesAt, { otherBytes }), 150, 50_000);
    expect([level >= least && level <= most, isFinal]).toEqual([true, true]);
  });
});
