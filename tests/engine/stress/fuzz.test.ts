import { FAMILIES, mutants } from "@/tests/support/fuzz/mutants";
import { trial } from "@/tests/support/fuzz/trial";

const SEED = 1;
const CASES_PER_FAMILY = 30;

let mutantOf;
beforeAll(async () => {
  mutantOf = await mutants();
  // libheif prints why it refuses a file.
  jest.spyOn(console, "log").mockImplementation(() => undefined);
});

test.each(FAMILIES)(
  "a mutated %s sample ends in a result that reads back, or in a reason",
  async (family) => {
    const endings = new Set();
    for (let round = 0; round < CASES_PER_FAMILY; round++) {
      const index = round * FAMILIES.length + FAMILIES.indexOf(family);
      const verdict = await trial(mutantOf(SEED, index).bytes);
      expect({ index, ...verdict }).toMatchObject({ index, faults: [] });
      for (const ending of verdict.endings) endings.add(ending);
    }
    // Edits that broke every file, or none, would test little.
    expect(endings).toContain("done");
    expect(endings.size).toBeGreaterThan(1);
  },
);

test("a seed and a number always give the same file, so a find can be made again", () => {
  expect(mutantOf(SEED, 7)).toEqual(mutantOf(SEED, 7));
  expect(mutantOf(SEED + 1, 7)).not.toEqual(mutantOf(SEED, 7));
});
