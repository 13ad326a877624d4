import * as fc from "fast-check";

import { fitBelow } from "@/engine/pdf/target";
import { PROFILES } from "@/engine/profiles";

const noStages = () => () => undefined;

/** A file whose size grows as a power of the dpi, and whose sample is off by `bias`. */
function fileOf({ power, bias, dropsBelowBalanced }) {
  const bytesAt = (dpi) => 100_000 * (dpi / 72) ** power * (dropsBelowBalanced && dpi >= 150 ? 2 : 1);
  const measured = new Set();
  const sizes = {
    estimate: async (dpi) => bytesAt(dpi) * (measured.has(dpi) ? 1 : bias),
    measure: async (dpi) => (measured.add(dpi), bytesAt(dpi)),
  };
  return { bytesAt, measured, sizes };
}

test("whatever the sample's error, a reachable target is met in two steps, and mostly used", async () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const shape = fc.record({
    power: between(0.8, 3),
    bias: between(0.7, 1.4),
    dropsBelowBalanced: fc.boolean(),
  });
  const property = fc.asyncProperty(
    shape,
    fc.constantFrom(...Object.values(PROFILES)),
    between(0, 0.99),
    async (given, profile, share) => {
      const { bytesAt, measured, sizes } = fileOf(given);
      const target = 1.01 * bytesAt(72) + share * (bytesAt(profile.pdfImageDpi) - 1.01 * bytesAt(72));
      const dpi = await fitBelow(sizes, profile, target, noStages);
      expect(measured).toContain(dpi);
      expect(measured.size).toBeLessThanOrEqual(2);
      expect(bytesAt(dpi)).toBeLessThanOrEqual(target);
      expect(dpi).toBeLessThan(profile.pdfImageDpi);
      // The highest layered step reads as well as Balanced.
      if (dpi !== 149) expect(bytesAt(dpi)).toBeGreaterThanOrEqual(0.75 * target);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 500 });
});

test("where both steps turn out too large, the floor is taken", async () => {
  const sizes = {
    estimate: async (dpi) => dpi * 1000,
    measure: async (dpi) => (dpi > 72 ? 125_000 : 72_000),
  };
  expect(await fitBelow(sizes, PROFILES.balanced, 120_000, noStages)).toBe(72);
});

test("the step above the floor is taken even where it only just fits", async () => {
  const bytesAt = async (dpi) => (dpi === 72 ? 70_000 : 98_000 + 2000 * (dpi - 73));
  expect(await fitBelow({ estimate: bytesAt, measure: bytesAt }, PROFILES.balanced, 100_000, noStages)).toBe(
    73,
  );
});
