import * as fc from "fast-check";

import { pointOf } from "@/engine/png/quantise/colour";
import { corrected, errorOf } from "@/engine/png/quantise/dither";
import { searchIn } from "@/engine/png/quantise/nearest";

const level = fc.oneof(fc.nat(255), fc.constantFrom(0, 1, 127, 128, 254, 255));
const channels = fc.tuple(level, level, level, fc.oneof(fc.constant(255), fc.integer({ min: 1, max: 254 })));
const pixelOf = (levels) => levels.reduce((pixel, value, at) => pixel | (value << (8 * at)), 0);
const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

test("errors are spread channel by channel, though they are held in one word", () => {
  const property = fc.property(channels, channels, fc.nat(7), channels, (wanted, got, eighths, levels) => {
    // Mostly small errors, which take the quick way.
    const spread = eighths % 2 ? 15 : 100;
    const colour = got.map((value, at) => clamp(wanted[at] + (value % (2 * spread + 1)) - spread, 0, 255));
    const expected = levels.map((value, at) => {
      const sum = value + ((eighths * clamp(wanted[at] - colour[at], -15, 15) + 4) >> 3);
      return at < 3 ? clamp(sum, 0, 255) : value === 255 ? 255 : clamp(sum, 1, 254);
    });
    fc.pre(wanted.every((value, at) => value - colour[at] !== -16));
    const error = errorOf(pixelOf(wanted), pixelOf(colour));
    expect(corrected(pixelOf(levels), eighths * error)).toBe(pixelOf(expected));
  });
  fc.assert(property, { seed: 1, numRuns: 5000 });
});

test("the search finds the nearest colour of the pixel's own kind", () => {
  const distance = (a, b) =>
    [3, 5, 2, 10].reduce((sum, weight, at) => sum + weight * (a[at] - b[at]) ** 2, 0);
  const some = (maxLength) => fc.array(channels, { minLength: 1, maxLength, size: "max" });
  const property = fc.property(some(254), some(50), (more, pixels) => {
    const palette = [[0, 0, 0, 255], [0, 0, 0, 9], ...more];
    const search = searchIn(palette.map(pixelOf).map(pointOf));
    for (const pixel of pixels) {
      const alike = palette.filter((colour) => (colour[3] === 255) === (pixel[3] === 255));
      const least = Math.min(...alike.map((colour) => distance(colour, pixel)));
      expect(distance(palette[search(pixelOf(pixel))], pixel)).toBe(least);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});
