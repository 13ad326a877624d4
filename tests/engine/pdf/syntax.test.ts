import * as fc from "fast-check";

import { latin1, latin1Bytes } from "@/engine/bytes/fields";
import { lastKeyIn, replaceReferences } from "@/engine/pdf/read/syntax/references";
import { matchEnd, PLAIN_VALUE, scanValue } from "@/engine/pdf/read/syntax/scan";
import { inJob } from "@/tests/support/engine";

test("where the pattern for plain values matches, the scanner finds the same end", () =>
  inJob(async (job) => {
    const pattern = new RegExp(PLAIN_VALUE, "y");
    const piece = fc.constantFrom(
      "<<",
      ">>",
      "[",
      "]",
      "(",
      ")",
      "<",
      ">",
      "\\",
      "%",
      "\n",
      "/A 1 0 R",
      "()",
      "[]",
    );
    const texts = fc.sample(fc.array(piece, { minLength: 2, maxLength: 8 }), { seed: 1, numRuns: 20_000 });
    const plain = texts.map((pieces) => pieces.join("")).filter((text) => matchEnd(pattern, text, 0) > 0);
    expect(plain.length).toBeGreaterThan(2000);
    for (const text of plain) {
      const end = matchEnd(pattern, text, 0);
      expect(await scanValue(text, 0, job)).toEqual({ text: text.slice(0, end), end, hadComments: false });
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
    ["[/F1 0 R 1 0 RG]", "[/F1 0 R 1 0 RG]"],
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
