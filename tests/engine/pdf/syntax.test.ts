import * as fc from "fast-check";

import { latin1, latin1Bytes } from "@/engine/bytes/fields";
import { parseValue } from "@/engine/pdf/read/syntax/parse";
import { lastKeyIn, replaceReferences } from "@/engine/pdf/read/syntax/references";
import { scanValue, valuesIn } from "@/engine/pdf/read/syntax/value";
import { inJob } from "@/tests/support/engine";

const VALUES = [
  "/A#42",
  "1 0 R",
  "-1.5",
  "true",
  "(a\\)(]%)\\\\)",
  "<4 1>",
  "[<</B[()]>><>]",
  "<</C 2 0 R>>",
];

test("an array splits into its values, and parses to the same, however long they are", () =>
  inJob(async (job) => {
    const long = fc.constantFrom(`(${"\xe9".repeat(40_000)})`, `[${"7 ".repeat(20_000)}]`);
    const value = fc.oneof(
      { arbitrary: fc.constantFrom(...VALUES), weight: 20 },
      { arbitrary: long, weight: 1 },
    );
    for (const values of fc.sample(fc.array(value), { seed: 1, numRuns: 100 })) {
      const text = `[${values.join(" ")}]`;
      expect(await valuesIn(text, job)).toEqual(values);
      expect((await parseValue(text, job)).size()).toBe(values.length);
    }
  }));

test("a value reads the same wherever its scan pauses", () =>
  inJob(async (job) => {
    const written = `${VALUES.join(" ")}%(]\n  /D]`;
    for (let shift = 0; shift <= written.length; shift++) {
      const start = "[".padEnd(16 * 1024 - shift);
      const bytes = latin1Bytes(`${start}${written} endobj`);
      const { text, end, hadComments } = await scanValue(bytes, 0, job);
      expect([text, end, hadComments]).toEqual([`${start}${VALUES.join(" ")} /D]`, bytes.length - 7, true]);
      expect(await scanValue(bytes.subarray(0, end - 1), 0, job)).toBeNull();
    }
  }));

describe.each([
  ["at once", ({ number, generation }) => `<${number},${generation}>`],
  ["later", async ({ number, generation }) => `<${number},${generation}>`],
])("with answers given %s", (_, replace) => {
  test.each([
    [
      "<</Root 12 0 R/R 3/Rect[1 2 0 4]/K[7\n1R 8 0 R]>>",
      "<</Root <12,0>/R 3/Rect[1 2 0 4]/K[<7,1> <8,0>]>>",
    ],
    ["[(1 0 R)(\\) (2 0 R) 3 0 R)()4 0 R(R)]", "[(1 0 R)(\\) (2 0 R) 3 0 R)()<4,0>(R)]"],
    ...[1023, 1024, 1025].map((length) => {
      const string = `(${`${"a".repeat(length)}\\)1 0 R()`.repeat(300)})`;
      return [`[${string}2 0 R]`, `[${string}<2,0>]`];
    }),
    ["[/F1 0 R /1 0 R 1 0 RG]", "[/F1 0 R /1 0 R 1 0 RG]"],
    [`[${"5 0 R ".repeat(1200)}]`, `[${"<5,0> ".repeat(1200)}]`],
  ])("references are rewritten, and nothing else (%#)", async (text, expected) => {
    expect(await inJob(async (job) => replaceReferences(text, job, replace))).toBe(expected);
  });
});

test.each([
  ["/Type/Page/Contents[", "Contents"],
  ["/C#6fntents ", "Contents"],
  ["/Contents-Old ", "Contents-Old"],
])("the key in %s is read whole", (before, key) => expect(lastKeyIn(before)).toBe(key));

test.each(["", "\xc3\xa9", "\xef\xbb\xbf", "\x80", "\xef\xbf\xbd", "\xf0\x9f\x93\xb7"])(
  "long text that starts with %j is one character a byte, both ways",
  (start) => {
    const text = start + "x".repeat(200);
    expect(latin1(Buffer.from(text, "latin1"))).toBe(text);
    expect(Buffer.from(latin1Bytes(text)).toString("latin1")).toBe(text);
  },
);
