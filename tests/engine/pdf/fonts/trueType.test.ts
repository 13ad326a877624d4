import { readFileSync } from "node:fs";

import {
  CAPITALS,
  compositeFont,
  fontPdf,
  GLYPH_COUNT,
  glyphOf,
  hexOf,
  metricsHeader,
  programIn,
  simpleFont,
  tablesOf,
  trueTypeFont,
} from "@/tests/support/fonts";
import { readPdf, searchableText, stream } from "@/tests/support/pdf";

import { rewritten } from "../support";
import { cut, keptGlyphs } from "./support";

const byGlyph = (program, ...ids) => fontPdf(program, compositeFont(program), hexOf(...ids));
const JUNK = Buffer.from("junk");
const WIN = "/Encoding /WinAnsiEncoding";
const renamed = (name) => `/Encoding << /BaseEncoding /WinAnsiEncoding /Differences [1 /${name}] >>`;

test.each([false, true])(
  "only the glyphs shown stay, with their parts (long offsets: %s)",
  async (hasLongOffsets) => {
    const program = trueTypeFont({
      hasLongOffsets,
      composites: { 9: [20, 21, 22, 23, 24], 24: [30], 40: [41] },
    });
    expect(await keptGlyphs(byGlyph(program, 9, 299, 5000))).toEqual([9, 20, 21, 22, 23, 24, 30, 299]);
  },
);

test("a CID is looked up in the map to glyphs, or past its end taken for a glyph", async () => {
  const program = trueTypeFont();
  const font = compositeFont(program, "/Identity-H", "/CIDToGIDMap 6 0 R");
  const objects = { 6: stream("", Buffer.of(0, 0, 0, 50, 1, 2)) };
  expect(await keptGlyphs(fontPdf(program, font, hexOf(2, 9), { objects }))).toEqual([9, 258]);
});

test("a font that declares its encoding keeps its letters, and glyph 32 if it maps no space", async () => {
  const program = trueTypeFont();
  expect(await keptGlyphs(fontPdf(program, simpleFont(program), "(CAB)"))).toEqual([
    32,
    ...[..."ABC"].map(glyphOf),
  ]);
});

test.each([
  ["Windows' code", WIN, "<93>", { cmaps: [[3, 1, { 0x201c: 150 }]] }],
  ["the Mac's code for Windows' character", WIN, "<93>", { cmaps: [[1, 0, { 0xd2: 150 }, 0]] }],
  ["the Mac's code", "/Encoding /MacRomanEncoding", "<8e>", { cmaps: [[0, 3, { 0xe9: 150 }, 12]] }],
  ["Adobe's standard code", "", "(')", { cmaps: [[3, 1, { 0x2019: 150 }]] }],
  ["a symbol's code", "", "<05>", { cmaps: [[3, 0, { 0xf105: 150 }]] }],
  [
    "its character in the symbol range",
    "/Encoding /MacRomanEncoding",
    "<9f>",
    { cmaps: [[3, 0, { 0xf0fc: 150 }]] },
  ],
  ["a wide character in the symbol range", WIN, "<8c>", { cmaps: [[3, 0, { 0xf152: 150 }]] }],
  ["a name for its code in the symbol range", WIN, "<fc>", { names: { 150: "uniF0FC" } }],
  ["the bare code", "", "<05>", { cmaps: [[1, 0, { 5: 150 }, 6]] }],
  ["the code as a glyph's number", "", "<96>", {}],
  ["a name", renamed("ccaron"), "<01>", { cmaps: [[3, 1, { 0x10d: 150 }]] }],
  ["a name's twin", renamed("Delta"), "<01>", { cmaps: [[3, 1, { 0x394: 150 }]] }],
  ["a numbered name", renamed("uni0416"), "<01>", { cmaps: [[3, 1, { 0x416: 150 }]] }],
  ["the font's own name for it", renamed("Euro"), "<01>", { names: { 150: "Euro" } }],
  ["a standard name in the font", WIN, "<e9>", { names: { 150: 112 } }],
  ["its text", `${WIN} /ToUnicode 6 0 R`, "<03>", { cmaps: [[3, 1, { 0x417: 150 }]] }],
  ["its text, from a list", `${WIN} /ToUnicode 6 0 R`, "<08>", { cmaps: [[3, 1, { 0x431: 150 }]] }],
  ["its capital", WIN, "(a)", { cmaps: [[3, 1, { 65: 150 }]] }, 65536 + 32],
])("a glyph is found by %s", async (_, entries, string, options, flags = 32) => {
  const program = trueTypeFont(options);
  const text =
    "1 beginbfchar <01> <0041> endbfchar 2 beginbfrange <07> <08> [<0430> <04310301>] <02> <04> <0416> endbfrange";
  const pdf = fontPdf(program, simpleFont(program, entries), string, {
    flags,
    objects: { 6: stream("", text) },
  });
  expect(await keptGlyphs(pdf, [150, 151])).toEqual([150]);
});

test.each([
  ["a name that is not known", {}, (program) => simpleFont(program, renamed("afii10017"))],
  [
    "a character that it may have under another name",
    {},
    (program) => simpleFont(program, renamed("uni0416")),
  ],
  ["the expert encoding", {}, (program) => simpleFont(program, "/Encoding /MacExpertEncoding")],
  ["a name that implies an encoding", {}, (program) => simpleFont(program, "/BaseFont /Symbol")],
  [
    "no widths but those that its name implies",
    {},
    (program) => simpleFont(program, "/BaseFont /Georgia /Widths null"),
  ],
  ["no character map", { tables: { cmap: null } }, simpleFont],
  ["a legacy character map", { cmaps: [[3, 3, {}, 2]] }, simpleFont],
  ["a CMap", {}, (program) => compositeFont(program, "/UniJIS-UCS2-H")],
  ["colour glyphs", { tables: { COLR: JUNK } }, compositeFont],
])("a font with %s keeps every glyph", async (_, options, fontFor) => {
  const program = trueTypeFont(options);
  const output = await cut(fontPdf(program, fontFor(program), "<0101>"));
  expect(tablesOf(await programIn(output)).glyf).toEqual(tablesOf(program).glyf);
  expect(searchableText(output)).not.toMatch(/[A-Z]{6}\+Stars/);
});

test("a font whose glyphs are out of order keeps them all", async () => {
  const program = trueTypeFont();
  tablesOf(program).loca.writeUInt16BE(0, 200);
  expect(tablesOf(await programIn(await cut(byGlyph(program, 9)))).glyf).toEqual(tablesOf(program).glyf);
});

test("a font that is shorter than its directory says stays as it is", async () => {
  const program = trueTypeFont({ tables: { GPOS: JUNK } }).subarray(0, -100);
  expect(await programIn(await cut(byGlyph(program, 9)))).toEqual(program);
});

test("tables lose what no viewer reads, and what belongs to glyphs that went", async () => {
  const cmaps = [
    [3, 1, CAPITALS],
    [3, 10, { ...CAPITALS, 0x1f600: 9 }, 12],
  ];
  const program = trueTypeFont({ cmaps, tables: { GPOS: JUNK, GSUB: JUNK, fpgm: Buffer.alloc(4) } });
  const tables = tablesOf(await programIn(await cut(byGlyph(program, 9, 201, 280))));
  expect(Object.keys(tables).join()).toBe("cmap,fpgm,glyf,head,hhea,hmtx,loca,maxp,name,post");
  expect(tables.name.toString("latin1", 18)).toBe("Stars");
  expect(tables.post.toString("latin1").match(/star\d+/g)).toEqual(["star9", "star201", "star280"]);
  const advances = Array.from({ length: GLYPH_COUNT - 50 }, (_, glyph) =>
    tables.hmtx.readUInt16BE(4 * glyph),
  );
  expect(advances.filter(Boolean)).toEqual([700, 709, 901, 949]);
  expect(tables.cmap.toString("hex", 20)).toBe(
    "00040020000000040004000100000042ffff00000042ffff0087000100000000" +
      "000c0000000000280000000000000002" +
      "0000004200000042000000c9" +
      "0001f6000001f60000000009",
  );
});

test.each([
  ["/UniJIS-UCS2-V", true],
  ["/Identity-V", true],
  ["/Identity-H", false],
])(
  "a font with vertical metrics and the encoding %s keeps GSUB, for upright forms: %s",
  async (encoding, isKept) => {
    const vertical = { vhea: metricsHeader(1), vmtx: Buffer.alloc(2 + 2 * GLYPH_COUNT) };
    const program = trueTypeFont({ tables: { ...vertical, GSUB: Buffer.alloc(12), GPOS: JUNK } });
    const tables = tablesOf(
      await programIn(await cut(fontPdf(program, compositeFont(program, encoding), hexOf(9)))),
    );
    expect(["GSUB" in tables, "GPOS" in tables]).toEqual([isKept, false]);
  },
);

test("a cut font states its length, and the checksums by which FreeType knows some fonts", async () => {
  const program = trueTypeFont();
  program.writeUInt32BE(0xcafe, program.indexOf("head") + 4);
  const output = await cut(byGlyph(program, 9));
  const font = await programIn(output);
  const { glyf } = tablesOf(font);
  let sum = 0;
  for (let at = 0; at < glyf.length; at += 4) sum = (sum + glyf.readUInt32BE(at)) >>> 0;
  expect(["head", "glyf"].map((tag) => font.readUInt32BE(font.indexOf(tag) + 4))).toEqual([0xcafe, sum]);
  expect(searchableText(output)).toContain(`/Length1 ${font.length}`);
});

test("a simple font's map keeps every one-byte code, in runs, since viewers choose a map by those", async () => {
  const program = trueTypeFont({ cmaps: [[3, 1, { ...CAPITALS, 0x416: 9, 0xf041: 8 }]] });
  const { cmap } = tablesOf(await programIn(await cut(fontPdf(program, simpleFont(program), "(B)"))));
  expect(cmap.toString("hex", 26, 46)).toBe("005af041ffff00000041f041ffff00870fc70001");
});

test("a real font shrinks to an eighth, and gives the same text and picture", async () => {
  const program = readFileSync(require.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"));
  const pdf = fontPdf(program, simpleFont(program), "(Cr\\350me \\223\\305\\224.)");
  const output = await cut(pdf);
  expect(output.length).toBeLessThan(pdf.length / 8);
  expect((await readPdf(output)).texts).toEqual(["Crème “Å”."]);
});

test("the work on a small file's fonts is bounded, whatever they claim", async () => {
  const ranges = Array(10_000).fill([0, 0xffff, 0]).flat();
  const cmap = Buffer.from(Uint32Array.of(1, 0x3000a, 12, 12 << 16, 0, 0, 10_000, ...ranges).buffer).swap32();
  const program = trueTypeFont({ tables: { cmap } });
  const output = await rewritten(fontPdf(program, simpleFont(program), "(A)"));
  expect(await programIn(output)).toEqual(program);
});
