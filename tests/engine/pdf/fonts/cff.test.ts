import { readFileSync } from "node:fs";

import {
  cffFont,
  charString,
  compositeFont,
  fontPdf,
  glyphOf,
  hexOf,
  openTypeFont,
  programIn,
  simpleFont,
  starPath,
} from "@/tests/support/fonts";

import { stream } from "@/tests/support/pdf";

import { cut, keptGlyphs } from "./support";

const shown = (program, string, entries = undefined) =>
  fontPdf(program, simpleFont(program, entries), string);
const renamed = (name) => `/Encoding << /Differences [1 /${name}] >>`;

test.each([0, 940, 33_600])(
  "only the glyphs shown stay, with their subroutines (%i more of those)",
  async (spareSubroutines) => {
    const pdf = shown(cffFont({ spareSubroutines }), "(BAD)");
    expect(await keptGlyphs(pdf)).toEqual([..."ABD"].map(glyphOf));
    const program = await programIn(await cut(pdf));
    expect([..."AC"].map((letter) => program.includes(starPath(glyphOf(letter))))).toEqual([true, false]);
  },
);

test("an accented letter keeps the letter and accent that it is made of", async () => {
  const program = cffFont({ names: { 7: 171, 8: 125 }, glyphs: { 7: charString(500, 0, 0, 65, 194, [14]) } });
  expect(await keptGlyphs(shown(program, "<c1>"))).toEqual([7, 8, glyphOf("A")]);
});

test.each([
  ["a name of the font's own", renamed("star150"), {}],
  ["another name for its character", renamed("ccaron"), { names: { 150: "uni010D" } }],
  ["a ligature's standard name", renamed("ffi"), { names: { 150: 267 } }],
  ["a variant of a letter that is missing", "", { names: { 150: "uni0001.alt" } }],
  ["a letter, and not its variant", renamed("a"), { names: { 150: 66, 151: "a.alt" } }],
  ["a name for its code in the symbol range", "", { names: { 150: "uniF001" } }],
  ["the font's own codes", "", { encoding: [0, 151, ...Array(149).fill(99), 1, 2] }],
  ["the font's own ranges of codes", "", { encoding: [1, 2, 100, 147, 0, 2] }],
  ["a second code for a glyph", "", { names: { 150: 66 }, encoding: [0x80, 0, 1, 1, 0, 66] }],
])("a glyph is found by %s", async (_, entries, options) => {
  expect(await keptGlyphs(shown(cffFont(options), "<01>", entries), [150, 151])).toEqual([150]);
});

test("a CID-keyed font keeps its CIDs' glyphs, each with its own subfont's subroutines", async () => {
  const program = cffFont({ cidOf: (glyph) => 1000 + glyph });
  const pdf = fontPdf(program, compositeFont(program), hexOf(1004, 1007));
  expect(await keptGlyphs(pdf, [1004, 1005, 1006, 1007, 1292, 1295])).toEqual([1004, 1007]);
});

test("inside OpenType, a CID may also be a glyph's number", async () => {
  const program = openTypeFont(cffFont({ cidOf: (glyph) => 300 - glyph }));
  expect(await keptGlyphs(fontPdf(program, compositeFont(program), hexOf(4)))).toEqual([4, 296]);
});

test("inside OpenType, a letter may be found by its name or by the character map", async () => {
  const program = openTypeFont(cffFont(), { cmaps: [[3, 1, { 32: 1, 65: 150 }]] });
  expect(await keptGlyphs(shown(program, "(A)"))).toEqual([1, 150, glyphOf("A")]);
});

const withLetter = (...code) => ({ glyphs: { [glyphOf("A")]: charString(...code) } });

test.each([
  ["a name that the font lacks and that is not known", {}, "/Encoding << /Differences [65 /afii10017] >>"],
  [
    "a character under a name that is not known",
    { names: { 150: "afii10024" } },
    "/Encoding << /Differences [65 /uni0416] >>",
  ],
  ["a letter that it seems to lack", { names: { [glyphOf("A")]: "Alias" } }],
  ["a subroutine whose number is computed", withLetter(1, 2, [12, 10], [10], [14])],
  ["a subroutine that is not there", withLetter(999, [10], [14])],
  ["an accent that is not there", withLetter(0, 0, 66, 194, [14])],
  ["CIDs under a simple font", { cidOf: (glyph) => glyph }],
])("a font with %s stays as it is", async (_, options, entries = undefined) => {
  const program = cffFont(options);
  expect(await programIn(await cut(shown(program, "(A)", entries)))).toEqual(program);
});

test("a real font shrinks to a quarter, and draws the same", async () => {
  const program = readFileSync(require.resolve("pdfjs-dist/standard_fonts/FoxitSerif.pfb"));
  const pdf = shown(program, "(Cr\\350me \\223\\305\\224.)");
  expect((await cut(pdf)).length).toBeLessThan(pdf.length / 4);
});

test("a font whose glyphs in use call no subroutine can still be opened", async () => {
  const glyphs = Object.fromEntries([0, glyphOf("A")].map((glyph) => [glyph, charString(starPath(1), [14])]));
  expect(await keptGlyphs(shown(cffFont({ glyphs }), "(A)"))).toEqual([glyphOf("A")]);
});

test("a glyph whose subroutines call each other without end is given up on", async () => {
  const program = cffFont();
  // The first global subroutine now calls itself.
  charString(-107, [29]).copy(program, program.indexOf(starPath(0)));
  expect(await programIn(await cut(shown(program, "(A)")))).toEqual(program);
});

test("a font whose subroutines are out of order stays as it is", async () => {
  const program = cffFont();
  // The offset of the last global subroutine but one, just before the first one's code.
  program.writeUInt32BE(1, program.indexOf(starPath(0)) - 12);
  expect(await programIn(await cut(shown(program, "(A)")))).toEqual(program);
});

test("a map from CIDs to glyphs counts both ways, since only some viewers apply it to CFF", async () => {
  const program = cffFont();
  const font = compositeFont(program, "/Identity-H", "/CIDToGIDMap 6 0 R");
  const objects = { 6: stream("", Buffer.of(0, 0, 0, 50)) };
  expect(await keptGlyphs(fontPdf(program, font, hexOf(1), { objects }))).toEqual([1, 50]);
});
