import { inflateSync } from "node:zlib";

import { PDFDict, PDFDocument, PDFName } from "pdf-lib";

import { bytesOf, flateStream, pagePdf, renderPage, stream } from "./pdf";
import { randomFrom } from "./pdfImages";

/** Enough for the engine to take a font for whole. Every glyph has ink, and a shape of its own. */
export const GLYPH_COUNT = 300;
/** Past the codes, so that no code is its own glyph's number. */
export const glyphOf = (letter) => 200 + letter.charCodeAt(0) - 65;

const words = (...values) => Buffer.from(Uint16Array.from(values.flat()).buffer).swap16();
const longs = (...values) => Buffer.from(Uint32Array.from(values.flat()).buffer).swap32();
const range = (count, at) => Array.from({ length: count }, (_, index) => at(index));
function startsOf(parts, first) {
  const starts = [first];
  for (const { length } of parts) starts.push(starts.at(-1) + length);
  return starts;
}

/** The steps around a ragged star, from the origin. */
function starSteps(seed) {
  const random = randomFrom(seed * 7919 + 1);
  const points = range(24, (at) => {
    const radius = 200 + 200 * random();
    return [Math.cos, Math.sin].map((wave) => Math.round(500 + radius * wave((at * Math.PI) / 12)));
  });
  return points.map((point, at) => point.map((value, axis) => value - (points[at - 1]?.[axis] ?? 0)));
}

function simpleGlyph(seed) {
  const steps = starSteps(seed);
  const axes = [0, 1].map((axis) => words(steps.map((step) => step[axis])));
  return Buffer.concat([
    words(1, 100, 100, 900, 900, steps.length - 1, 0),
    Buffer.alloc(steps.length, 1),
    ...axes,
  ]);
}

/** Each component has another kind of transformation, and so another length. */
function compositeGlyph(parts) {
  const kinds = [
    [0x03, 0, 0],
    [0x0a, 0, 0x4000],
    [0x42, 0, 0x4000, 0x4000],
    [0x82, 0, 0x4000, 0, 0, 0x4000],
    [0x02, 0],
  ];
  const components = parts.map((part, at) => {
    const [flags, ...rest] = kinds[at];
    return words(flags | (at < parts.length - 1 ? 0x20 : 0), part, rest);
  });
  return Buffer.concat([words(-1, 100, 100, 900, 900), ...components]);
}

/** `[platform, encoding, { code: glyph }, format]`. Format 4 has a segment for each code, by turns with a glyph list. */
function cmapSubtable([, , glyphs, format = 4]) {
  const codes = Object.keys(glyphs).map(Number);
  if (format === 0)
    return Buffer.concat([words(0, 262, 0), Buffer.from(range(256, (code) => glyphs[code] ?? 0))]);
  if (format === 12) {
    return longs(
      12 << 16,
      16 + 12 * codes.length,
      0,
      codes.length,
      codes.flatMap((code) => [code, code, glyphs[code]]),
    );
  }
  if (format !== 4)
    return words(
      format,
      522,
      0,
      0,
      256,
      range(256, (code) => glyphs[code] ?? 0),
    );
  const count = codes.length + 1;
  const ends = [...codes, 0xffff];
  const deltas = [...codes.map((code, at) => (at % 2 ? 0 : glyphs[code] - code)), 1];
  const offsets = [...codes.map((_, at) => (at % 2 ? 2 * count : 0)), 0];
  return words(
    4,
    14 + 10 * count,
    0,
    2 * count,
    0,
    0,
    0,
    ends,
    0,
    ends,
    deltas,
    offsets,
    codes.map((code) => glyphs[code]),
  );
}

export const CAPITALS = Object.fromEntries(range(26, (at) => [65 + at, 200 + at]));

function sfnt(version, tables) {
  const tags = Object.keys(tables)
    .filter((tag) => tables[tag])
    .sort();
  const bodies = tags.map((tag) => Buffer.concat([tables[tag], Buffer.alloc(-tables[tag].length & 3)]));
  const starts = startsOf(bodies, 12 + 16 * tags.length);
  const records = tags.flatMap((tag, at) => [bytesOf(tag), longs(0, starts[at], tables[tag].length)]);
  return Buffer.concat([bytesOf(version), words(tags.length, 0, 0, 0), ...records, ...bodies]);
}

export const metricsHeader = (count) =>
  words(
    1,
    0,
    1000,
    0,
    0,
    1000,
    range(11, () => 0),
    count,
  );

function commonTables({ cmaps = [[3, 1, CAPITALS]], names = {}, hasLongOffsets = false }) {
  const subtables = cmaps.map(cmapSubtable);
  const starts = startsOf(subtables, 4 + 8 * cmaps.length);
  const records = cmaps.map(([platform, encoding], at) => words(platform, encoding, 0, starts[at]));
  // A name is text, or the number of a standard one.
  const allNames = range(GLYPH_COUNT, (glyph) => names[glyph] ?? (glyph ? `star${glyph}` : 0));
  const own = allNames.filter((name) => typeof name === "string");
  return {
    head: words(
      1,
      0,
      1,
      0,
      0,
      0,
      0x5f0f,
      0x3cf5,
      0,
      1000,
      range(10, () => 0),
      1000,
      1000,
      0,
      8,
      2,
      +hasLongOffsets,
      0,
    ),
    hhea: metricsHeader(GLYPH_COUNT - 50),
    hmtx: words(
      range(GLYPH_COUNT - 50, (glyph) => [700 + glyph, 100]).flat(),
      range(50, () => 100),
    ),
    maxp: words(
      1,
      0,
      GLYPH_COUNT,
      24,
      1,
      240,
      10,
      2,
      range(6, () => 0),
      5,
      3,
    ),
    cmap: Buffer.concat([words(0, cmaps.length), ...records, ...subtables]),
    name: Buffer.concat([words(0, 2, 30, 1, 0, 0, 1, 5, 0, 1, 0, 0, 10, 11, 5), bytesOf("StarsDescription")]),
    post: Buffer.concat([
      words(
        2,
        range(15, () => 0),
        GLYPH_COUNT,
        allNames.map((name) => (own.includes(name) ? 258 + own.indexOf(name) : name)),
      ),
      ...own.map((name) => bytesOf(String.fromCharCode(name.length) + name)),
    ]),
  };
}

/** `composites` gives glyphs their components. `tables` adds to the tables, or takes one out with null. */
export function trueTypeFont({ composites = {}, tables = {}, ...options } = {}) {
  const glyphs = range(GLYPH_COUNT, (glyph) =>
    composites[glyph] ? compositeGlyph(composites[glyph]) : simpleGlyph(glyph),
  );
  const starts = startsOf(glyphs, 0);
  const loca = options.hasLongOffsets ? longs(starts) : words(starts.map((start) => start / 2));
  return sfnt("\0\x01\0\0", { ...commonTables(options), glyf: Buffer.concat(glyphs), loca, ...tables });
}

export function openTypeFont(cff, options = {}) {
  return sfnt("OTTO", { ...commonTables(options), maxp: words(0, 0x5000, GLYPH_COUNT), "CFF ": cff });
}

export function tablesOf(font) {
  const entries = range(font.readUInt16BE(4), (at) => {
    const [start, length] = [20, 24].map((field) => font.readUInt32BE(16 * at + field));
    return [font.toString("latin1", 12 + 16 * at, 16 + 16 * at), font.subarray(start, start + length)];
  });
  return Object.fromEntries(entries);
}

/** Numbers, and operators as lists of bytes. */
export const charString = (...items) =>
  Buffer.concat(
    items.map((item) => (typeof item === "number" ? Buffer.of(28, item >> 8, item) : Buffer.from(item))),
  );

function cffList(items) {
  return items.length
    ? Buffer.concat([words(items.length), Buffer.of(4), longs(startsOf(items, 1)), ...items])
    : words(0);
}

function cffDict(entries) {
  const operand = (value) => Buffer.concat([Buffer.of(29), longs(value)]);
  return Buffer.concat(
    entries.flatMap(([operator, ...values]) => [...values.map(operand), Buffer.from(operator)]),
  );
}

export function starPath(seed) {
  const [first, ...rest] = starSteps(seed);
  return charString(...first, [21], ...rest.flat(), [5]);
}

/**
 * Each glyph has nine hints and a mask whose bytes read as calls, and then calls a local subroutine, which calls a
 * global one that draws. `names` are text or standard strings' numbers. With `cidOf`, it has two subfonts.
 */
export function cffFont({
  names = {},
  encoding = null,
  glyphs = {},
  cidOf = null,
  spareSubroutines = 0,
} = {}) {
  const stems = charString(...range(16, () => 20), [18], 20, 20, [19, 10, 29]);
  const subroutineOf = (glyph) => (cidOf && glyph % 2 ? GLYPH_COUNT - 1 - glyph : glyph);
  const charStrings = range(
    GLYPH_COUNT,
    (glyph) => glyphs[glyph] ?? charString(stems, subroutineOf(glyph) - 107, [10], [14]),
  );
  const bias = spareSubroutines < 940 ? 107 : spareSubroutines < 33_600 ? 1131 : 32_768;
  const globals = range(GLYPH_COUNT + spareSubroutines, (at) =>
    charString(at < GLYPH_COUNT ? starPath(at) : [], [11]),
  );
  const ownDict = cffDict([[[19], 6]]);
  const privateWith = (globalOf) =>
    Buffer.concat([ownDict, cffList(range(GLYPH_COUNT, (at) => charString(globalOf(at) - bias, [29, 11])))]);
  const capitals = Object.fromEntries(range(26, (at) => [200 + at, 34 + at]));
  const allNames = range(GLYPH_COUNT - 1, (at) => names[at + 1] ?? capitals[at + 1] ?? `star${at + 1}`);
  const strings = cidOf ? ["Adobe", "Identity"] : allNames.filter((name) => typeof name === "string");
  const ids = allNames.map(
    (name, at) => cidOf?.(at + 1) ?? (strings.includes(name) ? 391 + strings.indexOf(name) : name),
  );
  const back = [
    Buffer.concat([Buffer.of(0), words(ids)]),
    cffList(charStrings),
    privateWith((at) => at),
    cidOf ? privateWith((at) => GLYPH_COUNT - 1 - at) : Buffer.from(encoding ?? []),
    Buffer.concat([
      Buffer.of(3),
      words(GLYPH_COUNT),
      ...range(GLYPH_COUNT, (at) => Buffer.of(at >> 8, at, at % 2)),
      words(GLYPH_COUNT),
    ]),
  ];
  const layOut = (start) => {
    const [charset, outlines, first, second, select, end] = startsOf(back, start);
    const ofKind = cidOf
      ? [
          [[12, 30], 391, 392, 0],
          [[12, 37], select],
          [[12, 36], end],
        ]
      : [
          [[18], 6, first],
          [[16], encoding ? second : 0],
        ];
    const top = cffDict([...ofKind, [[15], charset], [[17], outlines]]);
    const front = [
      Buffer.of(1, 0, 4, 4),
      ...[["Stars"], [top], strings, globals].map((items) => cffList(items.map(bytesOf))),
    ];
    return [Buffer.concat(front), ...back, cffList([first, second].map((at) => cffDict([[[18], 6, at]])))];
  };
  return Buffer.concat(layOut(layOut(0)[0].length));
}

const isBareCff = (program) => program[0] === 1;
const isTrueType = (program) => program[0] === 0;

/** Objects 4 (the descriptor) and 5 (the program). */
export function embedded(program, flags = 32) {
  const key = isTrueType(program) ? "FontFile2" : "FontFile3";
  const subtype = `/Subtype /${isBareCff(program) ? "Type1C" : "OpenType"}`;
  return {
    4: `<< /Type /FontDescriptor /FontName /Stars /Flags ${flags} /${key} 5 0 R >>`,
    5: flateStream(isTrueType(program) ? `/Length1 ${program.length}` : subtype, program),
  };
}

const WIDTHS = `/FirstChar 0 /LastChar 255 /Widths [${"600 ".repeat(256)}]`;

export function simpleFont(program, entries = "/Encoding /WinAnsiEncoding") {
  const subtype = isTrueType(program) ? "TrueType" : "Type1";
  return `<< /Type /Font /Subtype /${subtype} /BaseFont /Stars /FontDescriptor 4 0 R ${WIDTHS} ${entries} >>`;
}

export function compositeFont(program, encoding = "/Identity-H", entries = "") {
  const system = "/CIDSystemInfo << /Registry (Adobe) /Ordering (Identity) /Supplement 0 >>";
  const inner = `/Subtype /CIDFontType${isTrueType(program) ? 2 : 0} /BaseFont /Stars /FontDescriptor 4 0 R ${system} ${entries}`;
  return `<< /Type /Font /Subtype /Type0 /BaseFont /Stars /Encoding ${encoding} /DescendantFonts [<< ${inner} >>] >>`;
}

export const hexOf = (...ids) => `<${words(ids).toString("hex")}>`;

/** One page that shows `string` in `font`, which is object 3 and /F1. */
export function fontPdf(program, font, string, { objects = {}, flags = 32, page = {}, catalog = "" } = {}) {
  return pagePdf([{ content: `BT /F1 30 Tf 9 150 Td ${string} Tj ET`, ...page }], {
    objects: { 3: font, ...embedded(program, flags), ...objects },
    catalog,
  });
}

/** The first embedded program, as pdf-lib's own reader finds it. */
export async function programIn(pdf) {
  const { context } = await PDFDocument.load(new Uint8Array(pdf));
  const streams = context
    .enumerateIndirectObjects()
    .filter(([, object]) => object instanceof PDFDict)
    .flatMap(([, dict]) => ["FontFile2", "FontFile3"].map((key) => dict.lookup(PDFName.of(key))));
  return inflateSync(streams.find(Boolean).contents);
}

const CELL = 6;

/** The glyphs, or CIDs, that still have ink when PDFium draws the file's program. Glyph 0 always stays. */
export async function glyphsIn(pdf, ids = range(GLYPH_COUNT - 1, (at) => at + 1)) {
  const program = await programIn(pdf);
  const content = ids
    .map((id, at) => `BT /F1 ${CELL} Tf ${2 * CELL * at} 0 Td ${hexOf(id)} Tj ET`)
    .join("\n");
  const page = { content, size: [2 * CELL * ids.length, CELL] };
  const { width, data } = await renderPage(fontPdf(program, compositeFont(program), "", { page }));
  return ids.filter((_, at) => data[4 * ((CELL / 2) * width + 2 * CELL * at + CELL / 2)] < 200);
}

/** For the fuzzer, with the programs stored raw so that edits reach them. */
export function samples() {
  const cidKeyed = cffFont({ cidOf: (glyph) => glyph });
  return [
    [trueTypeFont({ composites: { 200: [5, 6] } }), simpleFont, "(AB)"],
    [trueTypeFont({ cmaps: [[3, 10, CAPITALS, 12]] }), compositeFont, hexOf(200, 7)],
    [cffFont({ encoding: [1, 1, 65, 3] }), simpleFont, "(AB)"],
    [openTypeFont(cidKeyed), compositeFont, hexOf(200, 7)],
  ].map(([program, fontFor, string]) =>
    fontPdf(program, fontFor(program), string, {
      objects: { 5: stream(embedded(program)[5].entries.split(" /Filter")[0], program) },
    }),
  );
}
