import { clean } from "@/tests/support/engine";
import { flateStream, pagePdf, searchableText, stream } from "@/tests/support/pdf";

import { pageAlone, rewritten } from "./support";

const image = (data, entries = "") => stream(`/Subtype /Image /Width 1 /Height 1 ${entries}`, data);
const form = (content, entries = "") => stream(`/Subtype /Form /BBox [0 0 1 1] ${entries}`, content);
const LISTS = "/XObject << /Im 4 0 R /Other 5 0 R >>";
const annotated = (entries) => [{ entries: `/Annots [<< /Rect [0 0 9 9] ${entries} >>]` }];

/** Whether each mode keeps the text MARK. */
async function keptBy(pdf) {
  const { status, output } = await clean(pdf);
  expect(status).toBe("done");
  return [output, await rewritten(pdf)].map((bytes) => searchableText(bytes).includes("MARK"));
}

/** Each page lists object 4 as /Im, beside object 5. */
const listing = (pages, other = form("/Im Do"), catalog = "") =>
  pagePdf(
    pages.map((page) => ({ resources: LISTS, ...page })),
    { objects: { 4: image("MARK"), 5: other }, catalog },
  );

test.each([
  ["that only a string names", [{ content: "(/Im Do) Tj" }]],
  ["that only a comment names", [{ content: "% /Im Do\n" }]],
  [
    "whose name starts another's",
    [{ content: "/Im2 Do", resources: "/XObject << /Im 4 0 R /Im2 5 0 R >>" }],
    image("b"),
  ],
  ["beside one that is drawn", [{ content: "/Other Do" }], image("b")],
  ["beside a name that is not listed", [{ content: "/Lost Do" }]],
  [
    "in a form that nothing draws",
    [{ resources: "/XObject << /F 5 0 R >>" }],
    form("/Im Do", `/Resources << ${LISTS} >>`),
  ],
  [
    "in the list of a form that is drawn",
    [{ content: "/F Do", resources: "/XObject << /F 5 0 R >>" }],
    form("n", "/Resources << /XObject << /Im 4 0 R >> >>"),
  ],
  [
    "whose name is another's on the page that uses it",
    [{}, { content: "/Im Do", resources: "/XObject << /Im 5 0 R >>" }],
    image("b"),
  ],
  ["beside an entry that is null", [{ content: "/Other Do" }], "null"],
])("a picture %s goes", async (_, pages, other = undefined) => {
  expect(await keptBy(listing(pages, other))).toEqual([false, false]);
});

test.each([
  ["on a later page", [{}, { content: "/Im Do" }]],
  ["on an earlier page", [{ content: "/Im Do" }, {}]],
  ["under an escaped name", [{ content: "/#49m Do" }]],
  ["with a comment before the operator", [{ content: "/Im % why\nDo" }]],
  ["after a string that holds a bracket", [{ content: "(a) Tj (\\() Tj /Im Do" }]],
  ["where two pieces of content meet", [{ content: flateStream("", `${" ".repeat(65534)}/Im Do`) }]],
  ["by a form with no resources", [{ content: "/Other Do" }]],
  [
    "by a form that looks outwards, on its second page",
    [
      { content: "/Other Do", resources: "/XObject << /Other 5 0 R /Im << >> /Old 4 0 R >>" },
      { content: "/Other Do" },
    ],
    form("/Im Do", "/Resources << >>"),
  ],
  ["by a pattern", [{ content: "/P scn", resources: `${LISTS} /Pattern << /P 5 0 R >>` }]],
  [
    "by a soft mask",
    [{ content: "/G gs", resources: `${LISTS} /ExtGState << /G << /SMask << /G 5 0 R >> >> >>` }],
  ],
  [
    "by a Type 3 glyph",
    [{ content: "/T 9 Tf", resources: `${LISTS} /Font << /T << /CharProcs << /a 5 0 R >> >> >>` }],
  ],
  ["by a pressed button", annotated("/AP << /D << /On 5 0 R >> >>")],
  ["by a button's icon", annotated("/MK << /I 5 0 R >>")],
  [
    "by a template",
    [{}],
    form("/Im Do"),
    `/Names << /Templates << /Names [(t) << /Contents 5 0 R /Resources << ${LISTS} >> >>] >> >>`,
  ],
  ["as another's mask", [{ content: "/Other Do" }], image("b", "/SMask 4 0 R")],
  ["as another's alternate", [{ content: "/Other Do" }], image("b", "/Alternates [<< /Image 4 0 R >>]")],
  ["perhaps, by content that cannot be unpacked", [{ content: stream("/Filter /FlateDecode", "x") }]],
  ["perhaps, by content that cannot be followed", [{ content: "( /Im Do" }]],
  ["perhaps, by a page that does not list it", [{}, { content: "/Im Do", resources: "" }]],
])("a picture that is drawn %s stays", async (_, pages, other = undefined, catalog = "") => {
  expect(await keptBy(listing(pages, other, catalog))).toEqual([true, true]);
});

describe.each([
  ["a form", "/XObject << /R 4 0 R >>", "/R Do"],
  ["a pattern", "/Pattern << /R 4 0 R >>", "/R scn"],
  ["a mesh", "/Shading << /R 4 0 R >>", "/R sh"],
  ["a soft mask", "/ExtGState << /R << /SMask << /G 4 0 R >> >> >>", "/R gs"],
  ["an embedded font", "/Font << /R << /FontDescriptor << /FontFile 4 0 R >> >> >>", "/R 9 Tf"],
  ["a font of drawings", "/Font << /R << /CharProcs << /a 4 0 R >> >> >>", "/R 9 Tf"],
  ["a spoken text", "/Properties << /R << /ActualText (MARK) >> >>", "/Span /R BDC EMC"],
])("%s", (_, resources, use) => {
  const objects = { 4: stream("", "(MARK) Tj") };
  const pdfWith = (...contents) =>
    pagePdf(
      contents.map((content) => ({ content, resources })),
      { objects },
    );

  test("stays only if it is drawn", async () => {
    expect(await keptBy(pdfWith(use))).toEqual([true, true]);
    expect(await keptBy(pdfWith("n"))).toEqual([false, false]);
    expect((await clean(pdfWith("n"))).present).toEqual(["xmp"]);
  });

  test("is not brought along into another page's preview", async () => {
    const previews = await Promise.all([0, 1].map((index) => pageAlone(pdfWith(use, "n"), index)));
    expect(previews.map((bytes) => searchableText(bytes).includes("MARK"))).toEqual([true, false]);
  });
});

test.each([
  ["inherits", "", "/Kept Do", ["KEPT"]],
  ["does not use", "/Resources << >>", "n", null],
])("resources that a page %s lose what it does not draw", async (_, own, content, marks) => {
  const objects = {
    2: "<< /Type /Pages /Count 1 /Kids [100 0 R] /Resources << /XObject << /Kept 4 0 R /Old 5 0 R >> >> >>",
    4: form("(KEPT) Tj"),
    5: form("(OLD) Tj"),
    100: `<< /Type /Page /Parent 2 0 R /Contents 101 0 R ${own} >>`,
  };
  const { output } = await clean(pagePdf([{ content }], { objects }));
  expect(searchableText(output).match(/KEPT|OLD/g)).toEqual(marks);
});

test.each([
  ["the form's default resources", {}, "/AcroForm << /Fields [] /DR << /Font 5 0 R >> >>"],
  ["a field on the page", annotated("/Subtype /Widget /DA (/R 9 Tf)")[0], ""],
])("a font that %s may need stays", async (_, page, catalog) => {
  const objects = { 4: stream("", "MARK"), 5: "<< /R << /FontDescriptor << /FontFile 4 0 R >> >> >>" };
  const pdf = pagePdf([{ content: "n", resources: "/Font 5 0 R", ...page }], { objects, catalog });
  expect(await keptBy(pdf)).toEqual([true, true]);
});

test("a page whose only transparent resource goes is still blended as before", async () => {
  const { output } = await clean(listing([{}], form("(MARK) Tj", "/Group << /S /Transparency >>")));
  expect(searchableText(output)).not.toContain("MARK");
  expect(searchableText(output)).toContain("/Transparency");
  expect((await clean(output)).output.equals(output)).toBe(true);
});

test("a preview keeps a comment that quotes a page's type", async () => {
  const objects = { 4: "<< /S /D /Quote (/Type /Page) >>" };
  const pdf = pagePdf(annotated("/Subtype /Square /BS 4 0 R"), { objects });
  expect(searchableText(await pageAlone(pdf, 0))).toContain("/Quote");
});
