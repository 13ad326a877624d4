import { cutFont } from "@/engine/pdf/fonts";
import { compositeFont, embedded, fontPdf, hexOf, programIn, trueTypeFont } from "@/tests/support/fonts";
import { pagePdf, searchableText, stream } from "@/tests/support/pdf";
import { randomFrom } from "@/tests/support/pdfImages";

import { rewritten, withDocument } from "../support";
import { cut, keptGlyphs } from "./support";

const PROGRAM = trueTypeFont({ tables: { GPOS: Buffer.alloc(64) } });
const FONT = compositeFont(PROGRAM);
const FONTS = "/Font << /F1 3 0 R /Other << /Subtype /Type1 /BaseFont /Helvetica >> >>";
const SHOW = `BT /F1 30 Tf ${hexOf(7)} Tj ET`;
const INHERITS = `BT ${hexOf(7)} Tj ET`;
const form = (content, entries = "") => stream(`/Subtype /Form /BBox [0 0 99 99] ${entries}`, content);
const annotated = (entries) => ({ entries: `/Annots [<< /Rect [0 0 99 99] ${entries} >>]` });
const pdfWith = (page, inner = form(SHOW), catalog = "", objects = {}) =>
  fontPdf(PROGRAM, FONT, "<>", { page, catalog, objects: { 6: inner, ...objects } });
const drawing = (content) => ({ content, resources: `${FONTS} /XObject << /X 6 0 R >>` });

test.each([
  ["in a form", drawing("/X Do"), form(SHOW, `/Resources << ${FONTS} >>`)],
  ["in a form that borrows the page's resources", drawing("/X Do")],
  ["in a form that inherits the font", drawing("/F1 30 Tf /X Do"), form(INHERITS)],
  ["in a pattern", { content: "/P scn", resources: "/Pattern << /P 6 0 R >>" }],
  ["in a soft mask", { content: "/G gs", resources: "/ExtGState << /G << /SMask << /G 6 0 R >> >> >>" }],
  [
    "in a Type 3 glyph",
    { content: "/T 9 Tf", resources: "/Font << /F1 3 0 R /T << /CharProcs << /a 6 0 R >> >> >>" },
  ],
  ["in a stamp", annotated("/Subtype /Stamp /AP << /N 6 0 R >>")],
  [
    "in a signature's stamp",
    annotated("/Subtype /Widget /FT /Sig /AP << /N 6 0 R >>"),
    form(SHOW, `/Resources << ${FONTS} >>`),
  ],
  [
    "in a named appearance",
    {},
    form(SHOW, `/Resources << ${FONTS} >>`),
    "/Names << /AP << /Names [(a) 6 0 R] >> >>",
  ],
  [
    "in a font that a graphics state sets",
    {
      content: `/Other 9 Tf /G gs ${INHERITS}`,
      resources: `${FONTS} /ExtGState << /G << /Font [3 0 R 30] >> >>`,
    },
  ],
  ["after a font that is not listed", { content: `/F1 30 Tf /Lost 30 Tf ${INHERITS}` }],
  ["after the font is restored", drawing(`/F1 30 Tf q /Other 9 Tf ${hexOf(8)} Tj Q ${INHERITS}`)],
  [
    "beside a form with no fields",
    { content: SHOW },
    "null",
    `/AcroForm << /Fields [] /DR << ${FONTS} >> >>`,
  ],
  [
    "beside a field that has another font",
    { content: SHOW },
    "<< /FT /Tx /DA (/Helv 0 Tf) >>",
    "/AcroForm << /Fields [6 0 R] >>",
  ],
])("text is found %s", async (_, page, inner = undefined, catalog = "") => {
  expect(await keptGlyphs(pdfWith(page, inner, catalog))).toEqual([7]);
});

test.each([
  ["escapes", "(\\0\\n\\000\\(\\0\\\n\\\\\\1\\3)", [10, 40, 92, 259]],
  ["inner brackets", "(\0(\0))", [40, 41]],
  ["a line end, both ways", "(\0\r)", [10, 13]],
  ["spaced and unfinished digits", "<00 0\n9 001>", [9, 16]],
  ["half a code, both ways", "<000901>", [1, 9, 256]],
])("a string is read with %s", async (_, string, glyphs) => {
  expect(await keptGlyphs(fontPdf(PROGRAM, FONT, string))).toEqual(glyphs);
});

test.each([
  ["one program", "5 0 R"],
  ["two identical programs", "8 0 R"],
])("fonts on two pages with %s keep the glyphs of both", async (_, second) => {
  const parts = embedded(PROGRAM);
  const objects = {
    3: FONT,
    ...parts,
    6: FONT.replace("4 0 R", "7 0 R"),
    7: parts[4].replace("5 0 R", `${second} /StemV 9`),
    8: parts[5],
  };
  const pages = [
    { content: SHOW },
    { content: `BT /F1 30 Tf ${hexOf(9)} Tj ET`, resources: "/Font << /F1 6 0 R >>" },
  ];
  expect(await keptGlyphs(pagePdf(pages, { objects }))).toEqual([7, 9]);
});

const FIELDS = "/AcroForm << /Fields [<< /Kids [6 0 R] >>]";

test.each([
  ["the form's resources", {}, "<< /FT /Tx >>", `${FIELDS} /DR << ${FONTS} >> >>`],
  ["a field's resources", {}, `<< /FT /Tx /DR << ${FONTS} >> >>`, `${FIELDS} >>`],
  ["a field's appearance", {}, "<< /FT /Tx /AP << /N 7 0 R >> >>", `${FIELDS} >>`],
  [
    "the page, by a field's style",
    annotated("/Subtype /Widget"),
    "<< /FT /Tx >>",
    `${FIELDS} /DA (/F1 0 Tf) >>`,
  ],
  ["a text comment's appearance", annotated("/Subtype /FreeText /AP << /N 7 0 R >>"), "null", ""],
  [
    "the form's resources, for a text comment",
    annotated("/Subtype /FreeText"),
    "null",
    `/AcroForm << /DR << ${FONTS} >> >>`,
  ],
])("a font that can be typed with through %s stays as it is", async (_, page, field, catalog) => {
  const pdf = pdfWith(page, field, catalog, { 7: form(SHOW, `/Resources << ${FONTS} >>`) });
  expect(await programIn(await cut(pdf))).toEqual(PROGRAM);
});

const random = randomFrom(1);
const NOISE = Buffer.from(Array.from({ length: 400_000 }, () => 97 + random() * 26)).toString();

test.each([
  ["content cannot be read", drawing("/F1 9 Tf /X Do"), form("(")],
  ["content draws something that is not listed", { content: "/F1 9 Tf /Lost Do" }],
  ["no content lists the font", { resources: "/Font << >>", entries: "/Unknown 3 0 R" }],
  ["the content is too long to repay reading", { content: `/F1 9 Tf %${NOISE}` }],
])("every glyph stays where %s", async (_, page, inner = undefined) => {
  expect(await keptGlyphs(pdfWith(page, inner), [8, 9])).toEqual([8, 9]);
});

const namesIn = (pdf) => searchableText(pdf).match(/[A-Z+]*Stars(?=[ /])/g);

test("a cut font is named as a subset, and by its glyphs", async () => {
  const names = namesIn(await rewritten(fontPdf(PROGRAM, FONT, hexOf(7))));
  expect(names).toEqual(Array(3).fill(names[0]));
  expect(names[0]).toMatch(/^[A-Z]{6}\+Stars$/);
  const [other] = namesIn(
    await rewritten(fontPdf(PROGRAM, FONT.replaceAll("/Stars", `/${names[0]}`), hexOf(8))),
  );
  expect(other).toMatch(/^[A-Z]{6}\+Stars$/);
  expect(other).not.toBe(names[0]);
});

test("no tag has a D, which would have MuPDF hint some fonts", async () => {
  for (let glyph = 1; glyph <= 20; glyph++) {
    expect(namesIn(await rewritten(fontPdf(PROGRAM, FONT, hexOf(glyph))))[0]).toMatch(/^[ABCE-Z]{6}\+/);
  }
});

test("PDF/A-1 keeps its fonts' names, since a subset would need a list of its glyphs", async () => {
  const output = await rewritten(
    pdfWith({}, stream("/Type /Metadata", "<pdfaid:part>1<"), "/Metadata 6 0 R"),
  );
  expect(namesIn(output)).toEqual(["Stars", "Stars", "Stars"]);
  expect(output.length).toBeLessThan(PROGRAM.length / 8);
});

test("a font is cut once, however often its document is written", async () => {
  await withDocument(pdfWith({ content: SHOW }), async (doc) => {
    const program = await doc.resolve(doc.refTo(5));
    const { data } = await cutFont(doc, program);
    const read = jest.spyOn(program.data, "read");
    expect((await cutFont(doc, program)).data.size).toBe(data.size);
    expect(read).not.toHaveBeenCalled();
  });
});
