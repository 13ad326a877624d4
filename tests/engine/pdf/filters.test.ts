import { deflateSync } from "node:zlib";

import { PDFRef } from "pdf-lib";

import { MemorySink } from "@/engine/bytes/sinks";
import { decodeInto, unpack } from "@/engine/pdf/read/filters";
import { bytesOf, flateStream, stream, textPdf } from "@/tests/support/pdf";
import { ascii85, lzw } from "@/tests/support/pdfSamples";

import { withDocument } from "./support";

function decoded(object, maxBytes = 1e6) {
  return withDocument(textPdf(1, { objects: { 4: object, 5: "/FlateDecode" } }), async (doc) => {
    const sink = new MemorySink();
    const codec = await decodeInto(sink, doc, await doc.resolve(PDFRef.of(4)), maxBytes);
    return { bytes: [...sink.bytes()], codec: codec?.name };
  });
}

const words = bytesOf("The same words, many times over. ".repeat(1500));

test.each([
  ["/FlateDecode", deflateSync(words)],
  ["5 0 R", deflateSync(words)],
  ["/LZWDecode", lzw(words)],
  ["/ASCII85Decode", ascii85(words)],
  ["/A85", `<~${ascii85(words)}`],
  ["/ASCIIHexDecode", `${words.toString("hex")}>`],
  ["[/Crypt /A85 /Fl]", ascii85(deflateSync(words))],
])("the filter %s is taken off", async (filter, data) => {
  expect(Buffer.from((await decoded(stream(`/Filter ${filter}`, data))).bytes).equals(words)).toBe(true);
});

test("a long stream is unpacked whole, and is no bomb for being read twice", async () => {
  const long = Buffer.alloc(6 * 2 ** 20, "abcdefg");
  const pdf = textPdf(1, { objects: { 4: flateStream("", long) } });
  const bytes = await withDocument(pdf, async (doc) => unpack(doc, await doc.resolve(PDFRef.of(4))));
  expect(long.equals(bytes)).toBe(true);
});

test("run lengths are expanded", async () => {
  const { bytes } = await decoded(stream("/Filter /RunLengthDecode", [1, 7, 8, 254, 9, 128]));
  expect(bytes).toEqual([7, 8, 9, 9, 9]);
});

test.each([
  ["PNG", "/Predictor 15 /Columns 2 /Colors 2", [1, 1, 2, 1, 1, 2, 1, 1, 1, 255], [1, 2, 2, 3, 2, 3, 3, 2]],
  ["8-bit TIFF", "/Predictor 2 /Columns 2 /Colors 2", [1, 2, 1, 255, 5, 5, 1, 1], [1, 2, 2, 1, 5, 5, 6, 6]],
  ["16-bit TIFF", "/Predictor 2 /Columns 2 /BitsPerComponent 16", [0, 255, 0, 2], [0, 255, 1, 1]],
  ["1-bit TIFF", "/Predictor 2 /Columns 8 /BitsPerComponent 1", [0b10001000], [0b11110000]],
])("a %s predictor is undone", async (_, parms, predicted, plain) => {
  expect((await decoded(flateStream(`/DecodeParms << ${parms} >>`, predicted))).bytes).toEqual(plain);
});

test("decoding stops at an image codec", async () => {
  const result = await decoded(stream("/Filter [/ASCIIHexDecode /DCTDecode]", "ffd8>"));
  expect(result).toEqual({ bytes: [0xff, 0xd8], codec: "DCTDecode" });
});

test.each([
  ["damaged", stream("/Filter /FlateDecode", deflateSync(words).subarray(0, 60))],
  ["damaged", flateStream("/DecodeParms << /Predictor 12 /Columns 0 >>", "abc")],
  ["tooComplex", flateStream("", words)],
  ["tooComplex", stream("/Filter /LZWDecode", lzw(words))],
])("bad or oversized data is refused as %s", async (reason, object) => {
  await expect(decoded(object, reason === "damaged" ? 1e6 : 1000)).rejects.toMatchObject({ reason });
});
