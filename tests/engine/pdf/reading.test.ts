import { constants, deflateSync } from "node:zlib";

import { clean, compress } from "@/tests/support/engine";
import {
  buildPdf,
  bytesOf,
  pageObjects,
  pagePdf,
  readPdf,
  SIGNATURE,
  signedPdf,
  stream,
  textContent,
  textPdf,
} from "@/tests/support/pdf";

import { edited, factsOf, rewritten } from "./support";

const textsOf = async (bytes) => (await readPdf(await rewritten(bytes))).texts;
const TWO_PAGES = ["Page 1", "Page 2"];
const slipped = (pdf, bytes, pointer = /(?<=startxref\n)\d+(?=\n%%EOF\n$)/) =>
  edited(pdf, pointer, (offset) => String(Number(offset) + bytes));

describe.each(["table", "stream", "hybrid"])("a cross-reference %s", (xref) => {
  test("leads to every page", async () => {
    expect(await textsOf(textPdf(2, { xref }))).toEqual(TWO_PAGES);
  });

  test("gives way to a later revision", async () => {
    const update = { 103: stream("", textContent("Changed")), 3: pageObjects()[3] };
    expect(await textsOf(buildPdf(update, { xref, base: textPdf(2, { xref }) }))).toEqual([
      "Page 1",
      "Changed",
    ]);
  });

  test.each([-9, -2, 1, 3, 12])("is found when startxref or /Prev is %i bytes out", async (bytes) => {
    const base = textPdf(2, { xref });
    expect(await textsOf(slipped(base, bytes))).toEqual(TWO_PAGES);
    const update = buildPdf({ 4: "null" }, { xref, base });
    expect(await textsOf(slipped(update, bytes, /(?<=\/Prev )\d+/))).toEqual(TWO_PAGES);
  });

  test("does not bring a deleted object back", async () => {
    expect(await textsOf(buildPdf({ 103: null }, { xref, base: textPdf(2, { xref }) }))).toEqual([
      "Page 1",
      "",
    ]);
  });

  test("with an /Encrypt entry is rejected, though the file would open without a password", async () => {
    const pdf = textPdf(1, { xref, trailer: "/Encrypt << /Filter /Standard /V 1 /R 2 /P -44 >>" });
    expect(await compress(pdf)).toMatchObject({ status: "rejected", reason: "encrypted", isEncrypted: true });
  });

  test("does not hide an XFA form", async () => {
    const objects = { 4: "<< /Fields [] /XF#41 [(template) 5 0 R] >>", 5: stream("", "<template/>") };
    const pdf = textPdf(1, { xref, catalog: "/AcroForm 4 0 R", objects });
    expect(await compress(pdf)).toMatchObject({ status: "skipped", reason: "xfaForm", output: null });
  });
});

const plain = textPdf(2);
const withContent = (entries, data = textContent("Page 1"), objects = {}) =>
  pagePdf([{ content: stream(entries, data) }, {}], { objects });

test.each([
  ["bytes before the header", Buffer.concat([bytesOf("HTTP/1.1 200 OK\r\n\r\n"), plain])],
  ["padding after the end", Buffer.concat([plain, Buffer.alloc(70_000)])],
  ["no %%EOF", edited(plain, "%%EOF\n", "")],
  ["CR-only line ends", textPdf(2, { eol: "\r" })],
  ["CR LF line ends", textPdf(2, { eol: "\r\n" })],
  ["19-byte table entries", edited(plain, / ([nf]) \n/g, " $1\n")],
  ["21-byte table entries", edited(plain, / ([nf]) \n/g, " $1 \r\n")],
  ["unused objects listed at offset 0", edited(plain, /65535 f/g, "00000 n")],
  ["a table numbered from 1", edited(plain, "xref\n0 ", "xref\n1 ")],
  ["such a table under a revision", buildPdf({ 4: "null" }, { base: edited(plain, "xref\n0 ", "xref\n1 ") })],
  ["a table from 0 that lacks object 0", edited(plain, /xref\n0 104\n.*\n/, "xref\n0 103\n")],
  ["a table that rightly starts at 1", edited(plain, /xref\n0 104\n.*\n/, "xref\n1 103\n")],
  [
    "a stale entry that leads to another object",
    edited(plain, /(00000 n \n)0{10} 65535 f/, "$10000000015 00000 n"),
  ],
  ["a stale entry that leads nowhere", edited(plain, /(00000 n \n)0{10} 65535 f/, "$10000000030 00000 n")],
  [
    "an object of generation 1",
    edited(edited(plain, /102 0 (obj|R)/g, "102 1 $1"), /00000(?= n \n.*\ntrailer)/, "00001"),
  ],
  ["a /Size that is too small", edited(plain, /\/Size \d+/, "/Size 3")],
  ["a /Prev of 0", textPdf(2, { trailer: "/Prev 0" })],
  ["a missing endobj", edited(plain, "endobj", "      ")],
  ["a /Length that is too short", withContent("/Length 5")],
  ["a /Length past the end", withContent("/Length 99999999")],
  [
    "an indirect /Length",
    withContent("/Length 4 0 R", undefined, { 4: String(textContent("Page 1").length) }),
  ],
  [
    "no space before endobj",
    edited(withContent("/Length 4 0 R", undefined, { 4: "36" }), "36\nendobj", "36endobj\n"),
  ],
  ["a /Length that refers to its own stream", withContent("/Length 101 0 R")],
  ["the word endstream inside a stream", withContent("", `% endstream endobj\n${textContent("Page 1")}`)],
  ["a malformed number in a page", pagePdf([{ entries: "/PieceInfo << >> /Dur --1.2.3" }, {}])],
])("a file with %s is read", async (_, pdf) => {
  expect(await textsOf(pdf)).toEqual(TWO_PAGES);
});

test("objects are read whole from a file larger than the reader's memory of it", async () => {
  const padding = " ".repeat(32 * 1024);
  const pages = Array.from({ length: 140 }, (_, index) => ({
    content: textContent(`Page ${index}`) + padding,
  }));
  expect(await textsOf(pagePdf(pages))).toEqual(pages.map((_, index) => `Page ${index}`));
});

test("an object stream may list its objects in any order", async () => {
  // Keys that are no plain numbers keep their order.
  const objects = Object.entries(pageObjects([{}, {}])).reverse();
  const reversed = Object.fromEntries(
    objects.map(([key, object]) => [key === "1" ? key : `0${key}`, object]),
  );
  expect(await textsOf(buildPdf(reversed, { xref: "stream" }))).toEqual(TWO_PAGES);
});

test("a reference with the wrong generation is null, also to an object that was reached before", async () => {
  const pdf = pagePdf([{}, { content: "" }]);
  expect(await textsOf(edited(pdf, "/Contents 103 0 R", "/Contents 101 1 R"))).toEqual(["Page 1", ""]);
});

test("a table that gives a used object the wrong generation is refused, rather than the object lost", async () => {
  const pdf = edited(plain, /00000(?= n \n.*\n.*\ntrailer)/, "00007");
  expect([await compress(pdf), await clean(pdf)]).toMatchObject([
    { reason: "brokenXref" },
    { reason: "brokenXref" },
  ]);
});

test("a cross-reference stream whose deflater was flushed but not finished is read", async () => {
  const entry = Buffer.of(1, plain.length >> 8, plain.length);
  const data = deflateSync(entry, { finishFlush: constants.Z_SYNC_FLUSH });
  const previous = /startxref\n(\d+)/.exec(plain.toString("latin1"))[1];
  const dict = `/Type /XRef /W [1 2 0] /Index [104 1] /Size 105 /Root 1 0 R /Prev ${previous} /Filter /FlateDecode`;
  const update = `104 0 obj << ${dict} /Length ${data.length} >> stream\n${data.toString("latin1")}\nendstream endobj\n`;
  const pdf = Buffer.concat([plain, bytesOf(`${update}startxref\n${plain.length}\n%%EOF`)]);
  expect(await textsOf(pdf)).toEqual(TWO_PAGES);
});

/** Each would open: the first by way of the second. */
function betweenSections() {
  const at = plain.indexOf("xref\n0 ");
  const [first, gap] = ["xref trailer<</Root 1 0 R/Prev ", 40];
  return slipped(edited(plain, "xref\n0 ", `${`${first}${at + gap}>>`.padEnd(gap)}xref\n0 `), gap / 2);
}

const updated = buildPdf({ 103: stream("", textContent("Changed")) }, { base: plain });

test.each([
  ["no table", "brokenXref", edited(plain, /xref\n0 [^]*/, "")],
  ["a startxref that points nowhere", "brokenXref", edited(plain, /startxref\n\d+/, "startxref\n20")],
  ["shifted objects", "brokenXref", edited(plain, "1 0 obj", "        1 0 obj")],
  ["a table that starts at 2", "brokenXref", edited(plain, "xref\n0 ", "xref\n2 ")],
  ["a startxref far from its table", "brokenXref", slipped(plain, -40)],
  ["a startxref between two sections", "brokenXref", betweenSections()],
  ["an entry that leads to another page", "brokenXref", edited(plain, "102 0 obj", "100 0 obj")],
  ["a false entry for a page's content", "brokenXref", edited(plain, "103 0 obj", "107 0 obj")],
  [
    "an unused entry that leads to an unlisted object",
    "brokenXref",
    edited(textPdf(1, { objects: { 4: "1" } }), "4 0 obj", "5 0 obj"),
  ],
  ["its second half missing", "cutOff", plain.subarray(0, plain.length / 2)],
  ["its last revision cut short", "cutOff", updated.subarray(0, plain.length + 40)],
  ["an unknown filter", "unknownFilter", withContent("/Filter [/ASCIIHexDecode /BrotliDecode]")],
  ["a page missing from its tree", "damaged", buildPdf({ 102: null }, { base: plain })],
  ["a wrong /Length on a stream that holds a PDF", "damaged", withContent("/Length 3", plain)],
])("a file with %s gives the reason %s in both modes", async (_, reason, pdf) => {
  expect(await compress(pdf)).toMatchObject({ reason, output: null });
  expect(await clean(pdf)).toMatchObject({ reason, output: null });
});

describe("signatures", () => {
  const nested = { 4: "<< /T (group) /Kids [5 0 R 4 0 R] >>", 5: `<< /T (a) /FT /Sig /V ${SIGNATURE} >>` };
  test.each([
    ["a signed field", signedPdf()],
    ["a document timestamp", signedPdf(SIGNATURE.replace("/Sig", "/DocTimeStamp"))],
    [
      "a field below another",
      textPdf(1, { catalog: "/AcroForm << /Fields [4 0 R] >>", objects: nested, xref: "stream" }),
    ],
    ["a certification", textPdf(1, { catalog: "/Perms << /DocMDP 4 0 R >>", objects: { 4: SIGNATURE } })],
    ["usage rights", textPdf(1, { catalog: `/Perms << /UR3 ${SIGNATURE} >>` })],
  ])("%s counts as signed", async (_, pdf) => {
    expect(await factsOf(pdf)).toEqual({ pageCount: 1, isSigned: true });
  });

  test("an empty signature field does not", async () => {
    expect(await factsOf(signedPdf(null))).toEqual({ pageCount: 1, isSigned: false });
  });

  test("a signed file is not rewritten without a confirmation", async () => {
    const row = await clean(signedPdf(), { signedConfirmed: false });
    expect(row).toMatchObject({ status: "skipped", reason: "signedUnconfirmed", output: null });
  });
});

test("a short document's pages are counted, whatever its /Count says", async () => {
  expect((await factsOf(edited(plain, "/Count 2", "/Count 7"))).pageCount).toBe(2);
});
