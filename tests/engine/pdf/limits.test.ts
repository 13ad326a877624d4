import { MAX_NESTING, MAX_OBJECT_BYTES } from "@/engine/pdf/limits";
import { clean, compress } from "@/tests/support/engine";
import { buildPdf, flateStream, pagePdf, readPdf, stream, textPdf } from "@/tests/support/pdf";

import { edited } from "./support";

const plain = textPdf(1);
const packed = textPdf(1, { xref: "stream" });
const tableOffset = /startxref\n(\d+)/.exec(plain.toString("latin1"))[1];
const withLanguage = (value, objects = {}) =>
  textPdf(1, { catalog: "/Lang 4 0 R", objects: { 4: value, ...objects } });
const nested = (depth) => "[".repeat(depth) + "]".repeat(depth);
const zeros = (megabytes) => flateStream("", Buffer.alloc(megabytes * 2 ** 20));

test.each([
  ["a /Prev that leads to itself", "brokenXref", textPdf(1, { trailer: `/Prev ${tableOffset}` })],
  ["a table with a false count", "brokenXref", edited(plain, /xref\n0 \d+/, "xref\n0 3999999")],
  ["a cross-reference stream with a false count", "brokenXref", edited(packed, /\/Size \d{3}/, "/Size 999")],
  ["an object stream with a false count", "damaged", edited(packed, "/N 3", "/N 9")],
  [
    "a huge object number",
    "tooComplex",
    edited(buildPdf({ 4: "1" }, { base: plain }), "xref\n4 1", "xref\n4000000000 1"),
  ],
  ["a page tree that holds itself", "damaged", edited(plain, "[100 0 R]", "[  2 0 R]")],
  ["deep nesting", "tooComplex", withLanguage(nested(MAX_NESTING + 1))],
  ["an endless object", "tooComplex", withLanguage(`(${"a".repeat(MAX_OBJECT_BYTES + 1000)})`)],
  ["an endless name", "tooComplex", withLanguage(`/${"a".repeat(50_000)}`)],
  ["an endless number in an array", "tooComplex", withLanguage(`[${"1".repeat(50_000)}]`)],
  ["an endless comment", "tooComplex", withLanguage(`%${"a".repeat(300_000)}\n1`)],
  ["an endless blank in an array", "tooComplex", withLanguage(`[${" ".repeat(600_000)}]`)],
  ["an object without an end", "damaged", withLanguage("<< /A [")],
  ["a pile of filters", "tooComplex", withLanguage(stream(`/Filter [${"/AHx ".repeat(9)}]`, "00"))],
  [
    "an object stream that is a bomb",
    "tooComplex",
    textPdf(1, { xref: "stream", objects: { 4: " ".repeat(20e6) } }),
  ],
])("%s is refused as %s", async (_, reason, pdf) => {
  expect(await compress(pdf)).toMatchObject({ reason, output: null });
  expect(await clean(pdf)).toMatchObject({ reason, output: null });
});

test.each([
  ["one large bomb", [{ content: zeros(20) }]],
  // Each differs, since identical content is unpacked only once.
  ["many small bombs", [0, 1, 2, 3, 4, 5].map((index) => ({ content: zeros(4 + index / 8) }))],
])("Clean refuses page content that is %s", async (_, pages) => {
  expect(await clean(pagePdf(pages))).toMatchObject({ status: "skipped", reason: "tooComplex" });
});

const chain = Object.fromEntries(
  Array.from({ length: 12_000 }, (_, i) => [1000 + i, `<< /Next ${1001 + i} 0 R >>`]),
);

test.each([
  ["references in a loop", withLanguage("5 0 R", { 5: "4 0 R" })],
  ["fonts in a loop", withLanguage("<< /Type /Font /A 5 0 R >>", { 5: "<< /Type /Font /A 4 0 R >>" })],
  ["nesting at the limit", withLanguage(`<< /Metadata null /A ${nested(MAX_NESTING - 1)} >>`)],
  ["a very long chain of objects", withLanguage("1000 0 R", chain)],
])("a file with %s is processed", async (_, pdf) => {
  for (const row of [await compress(pdf), await clean(pdf)]) {
    expect((await readPdf(row.output)).texts).toEqual(["Page 1"]);
  }
});
