import { PDFName } from "pdf-lib";

import { clean, compress } from "@/tests/support/engine";
import { pagePdf, pageRef, searchableText, stream, textContent } from "@/tests/support/pdf";

import { loaded, rewritten } from "./support";

const LIVE = pageRef(0);
/** What programs leave of a page that they delete, as object 9. */
const DELETED = {
  "stays whole": {
    9: "<< /Type /Page /Parent 2 0 R /Contents 8 0 R >>",
    8: stream("", textContent("SECRET")),
  },
  "has no content": { 9: "<< /Type /Page /Annots [<< /Subtype /Text /Contents (SECRET) >>] >>" },
  "has no type": { 9: "<< /MediaBox [0 0 9 9] /Contents 8 0 R >>", 8: stream("", textContent("SECRET")) },
  "is null": { 9: "null" },
  "is freed": { 9: null },
};
const annotation = (entries) => `<< /Type /Annot /Rect [0 0 9 9] ${entries} >>`;
const widget = (entries) => annotation(`/Subtype /Widget ${entries}`);
const tag = (entries) => `<< /S /P /P 10 0 R ${entries} >>`;
const tagged = (root, objects, entries = "") =>
  pagePdf([{ entries: `/StructParents 0 ${entries}` }], {
    catalog: "/StructTreeRoot 10 0 R",
    objects: { ...DELETED["is null"], 10: `<< /Type /StructTreeRoot ${root} >>`, ...objects },
  });
const MANY = Array.from({ length: 300 }, (_, index) => 200 + index);
const MANY_REFS = MANY.map((number) => `${number} 0 R`).join(" ");
const at = (dict, ...path) =>
  path.reduce((each, step) => each.lookup(typeof step === "string" ? PDFName.of(step) : step), dict);

/** Gives the cleaned file, having seen that each mode takes out SECRET and keeps KEPT. */
async function expectOnlyKept(pdf) {
  const { present, output } = await clean(pdf);
  const marksIn = (bytes) =>
    searchableText(bytes)
      .match(/SECRET|KEPT\w*/g)
      ?.sort() ?? [];
  const kept = marksIn(pdf).filter((mark) => mark !== "SECRET");
  expect(present.includes("xmp")).toBe(kept.length < marksIn(pdf).length);
  expect(marksIn(output)).toEqual(kept);
  expect(marksIn(await rewritten(pdf))).toEqual(kept);
  expect((await clean(output)).output.equals(output)).toBe(true);
  return output;
}

describe.each(Object.entries(DELETED))("a deleted page that %s", (_, page) => {
  test("loses its tags, and both indexes lose them too", async () => {
    const root =
      "/K 11 0 R /ParentTree << /Kids [14 0 R] >> /IDTree << /Names [(KEPT) 12 0 R (SECRET) 13 0 R] >>";
    const output = await expectOnlyKept(
      tagged(root, {
        ...page,
        11: tag("/T (KEPT) /Pg 9 0 R /K [13 0 R 12 0 R]"),
        12: tag(`/Pg ${LIVE} /K 0 /Alt (KEPT) /Ref [13 0 R]`),
        13: tag("/Pg 9 0 R /K 0 /ActualText (SECRET)"),
        14: "<< /Limits [0 1] /Nums [0 [12 0 R] 1 [13 0 R]] >>",
      }),
    );
    const tree = at((await loaded(output)).catalog, "StructTreeRoot");
    const paragraph = at(tree, "K", "K").asArray();
    expect(paragraph).toHaveLength(1);
    expect(String(at(tree, "ParentTree", "Nums"))).toBe(`[ 0 [ ${paragraph} ] ]`);
    expect(at(tree, "K").has(PDFName.of("Pg"))).toBe(false);
    expect(at(tree, "K", "K", 0, "Ref").size()).toBe(0);
  });

  test("loses its fields and comments", async () => {
    const objects = {
      ...page,
      4: widget(`/FT /Tx /T (a) /V (KEPT) /P ${LIVE}`),
      5: widget("/FT /Tx /T (b) /V (SECRET) /P 9 0 R"),
      6: annotation("/Subtype /Text /Contents (KEPT) /IRT 7 0 R"),
      7: annotation("/Subtype /Text /Contents (SECRET) /P 9 0 R"),
    };
    const catalog = "/AcroForm << /Fields [4 0 R 5 0 R] /CO [5 0 R 4 0 R] >> /OpenAction [9 0 R /Fit]";
    const output = await expectOnlyKept(
      pagePdf([{ entries: "/Annots [4 0 R 6 0 R]" }], { objects, catalog }),
    );
    const form = at((await loaded(output)).catalog, "AcroForm");
    expect([at(form, "Fields").size(), at(form, "CO").size()]).toEqual([1, 1]);
  });
});

test.each([
  [
    "are written in place",
    `/K [${tag(`/K [${tag("/Pg 9 0 R /K 0 /E (SECRET)")} ${tag(`/Pg ${LIVE} /K 0 /E (KEPT)`)}]`)}]`,
    {},
  ],
  ["inherit their page", `/K ${tag(`/Pg 9 0 R /T (SECRET) /K ${tag("/K 0 /Alt (SECRET)")}`)}`, {}],
  [
    "name it in a reference to content",
    `/K ${tag("/Alt (SECRET) /K << /Type /MCR /Pg 9 0 R /MCID 0 >>")}`,
    {},
  ],
  ["are empty", `/K [${tag("/Pg 9 0 R /Alt (SECRET)")} ${tag("/Alt (KEPT)")}]`, {}],
  [
    "hold an empty cell",
    "/K 11 0 R /IDTree << /Names [(a) 12 0 R] >>",
    { 11: tag(`/K [12 0 R ${tag("/Pg 9 0 R /K 0")}]`), 12: tag("/T (SECRET)") },
  ],
  [
    "no longer name their page",
    "/K 11 0 R /ParentTree << /Nums [0 [12 0 R] 1 [13 0 R]] >>",
    { 11: tag(`/Pg ${LIVE} /K [12 0 R 13 0 R]`), 12: tag("/K 0 /Alt (KEPT)"), 13: tag("/K 0 /Alt (SECRET)") },
  ],
  [
    "no longer name their page, in a file with no parent tree",
    `/K [${tag("/K 0 /Alt (SECRET)")} ${tag(`/Pg ${LIVE} /K 0 /Alt (KEPT)`)}]`,
    {},
  ],
  [
    "lie inside a live one, and that the parent tree has lost",
    `/K [11 0 R ${MANY_REFS}] /ParentTree << /Nums [0 [11 0 R null ${MANY_REFS}]] >>`,
    {
      ...Object.fromEntries(MANY.map((number, at) => [number, tag(`/Pg ${LIVE} /K ${at + 2}`)])),
      11: tag(`/Pg ${LIVE} /K [0 12 0 R 13 0 R]`),
      12: "<< /S /Span /P 11 0 R /Pg 9 0 R /K 0 /Alt (SECRET) >>",
      13: "<< /S /Span /P 11 0 R /K 1 /Alt (KEPT) >>",
    },
  ],
  [
    "only the parent tree still lists",
    "/K [] /ParentTree << /Nums [1 [12 0 R]] >>",
    { 11: tag("/T (SECRET) /K 12 0 R"), 12: "<< /S /P /P 11 0 R /Pg 9 0 R /K 0 /Alt (SECRET) >>" },
  ],
  [
    "point at a comment or a form that is shown nowhere",
    `/K [${tag("/Alt (SECRET) /K << /Obj 11 0 R >>")} ${tag(`/Pg ${LIVE} /K << /MCID 0 /Stm 12 0 R >>`)}]`,
    {
      11: annotation("/Subtype /Text /Contents (SECRET)"),
      12: stream("/Subtype /Form", textContent("SECRET")),
    },
  ],
])("tags that %s go", (_, root, objects) => expectOnlyKept(tagged(root, objects)));

test.each([
  ["a tree that does not list it", "/StructTreeRoot 10 0 R"],
  ["no tree", ""],
])("a deleted page's tag that a bookmark leads to goes, with %s", (_, tree) => {
  const objects = { 10: "<< /Type /StructTreeRoot >>", 11: tag("/Pg 9 0 R /K 0 /Alt (SECRET)") };
  return expectOnlyKept(
    pagePdf([{}], { catalog: `${tree} /Outlines << /First << /SE 11 0 R >> >>`, objects }),
  );
});

test("a paragraph that runs on from a deleted page keeps the rest of its content", async () => {
  const objects = { 11: tag(`/Pg 9 0 R /K [7 << /Type /MCR /Pg ${LIVE} /MCID 0 >>]`) };
  const { output } = await clean(tagged("/K 11 0 R /ParentTree << /Nums [0 [11 0 R]] >>", objects));
  const kids = at((await loaded(output)).catalog, "StructTreeRoot", "K", "K");
  expect([kids.size(), String(at(kids, 0, "MCID"))]).toEqual([1, "0"]);
});

test("a tag that names an old copy of its page stays", () =>
  expectOnlyKept(
    tagged("/K 11 0 R /ParentTree << /Nums [0 [11 0 R]] >>", {
      ...DELETED["stays whole"],
      11: tag("/Pg 9 0 R /K 0 /Alt (KEPT)"),
    }),
  ));

test("sound tags are no finding, with empty cells, a link, a loop and no page named", () =>
  expectOnlyKept(
    tagged(
      "/K 11 0 R",
      {
        11: tag(`/K [12 0 R ${tag("/Alt (KEPT)")} ${tag("/K 0 /Alt (KEPT)")} null 11 0 R]`),
        12: tag("/Alt (KEPT) /K << /Type /OBJR /Obj 13 0 R >>"),
        13: annotation("/Subtype /Link"),
        9: null,
      },
      "/Annots [13 0 R]",
    ),
  ));

test.each([
  ["names no page and is on none", "/Fields [5 0 R]", { 5: widget("/FT /Tx /T (b) /V (SECRET)") }],
  ["has lost its widgets", "/Fields [5 0 R]", { 5: "<< /FT /Tx /T (b) /V (SECRET) /Kids [] >>" }],
  [
    "only a live widget's parent leads to",
    "",
    {
      4: widget("/T (a) /V (KEPT) /Parent 5 0 R"),
      5: "<< /FT /Tx /T (group) /Kids [4 0 R 6 0 R] >>",
      6: "<< /T (b) /V (SECRET) /Parent 5 0 R /Kids [7 0 R] >>",
      7: widget("/Parent 6 0 R /P 9 0 R"),
    },
  ],
  [
    "shares only the last part of its name with a live one",
    "/Fields [4 0 R << /T (other) /Kids [5 0 R] >>]",
    { 5: widget("/FT /Tx /T (a) /V (SECRET) /P 9 0 R") },
  ],
])("a field that %s goes", (_, form, objects) => expectOnlyKept(formPdf(form, objects)));

test.each([
  ["has no widget", { 5: "<< /FT /Tx /T (b) /V (KEPT) >>" }],
  ["is invisible", { 5: "<< /FT /Tx /Subtype /Widget /Rect [0 0 0 0] /T (b) /V (KEPT) >>" }],
  ["names a live page", { 5: widget(`/FT /Tx /T (b) /V (KEPT) /P ${LIVE}`) }],
  ["has a copy of its widget on the page", { 5: widget("/FT /Tx /T (a) /V (KEPT) /P 9 0 R") }],
  [
    "counts its buttons",
    {
      4: widget("/Parent 5 0 R"),
      5: "<< /FT /Btn /T (b) /Opt [(x) (y)] /Kids [6 0 R 4 0 R] >>",
      6: widget("/Parent 5 0 R /P 9 0 R /TU (KEPT)"),
    },
  ],
])("a field that %s stays", (_, objects) => expectOnlyKept(formPdf("/Fields [5 0 R]", objects)));

function formPdf(form, objects) {
  return pagePdf([{ entries: "/Annots [4 0 R]" }], {
    catalog: `/AcroForm << ${form} >>`,
    objects: { 4: widget("/FT /Tx /T (a) /V (KEPT)"), ...objects },
  });
}

test.each([
  ["a catalog with a page's type", { 1: "<< /Type /Page /Pages 2 0 R /Lang (KEPT) >>" }, ""],
  [
    "destinations with the names of a page's keys",
    { 4: `<< /Parent (KEPT) /Contents [${LIVE} /Fit] >>` },
    "/Dests 4 0 R",
  ],
])("%s is not taken for a deleted page", (_, objects, catalog) =>
  expectOnlyKept(pagePdf([{}], { objects, catalog })),
);

test("Compress does not fall back on an original that holds a deleted page's tag", async () => {
  const pdf = tagged(`/K ${tag("/Pg 9 0 R /K 0 /E (SECRET)")}`, {});
  expect(searchableText((await compress(pdf)).output)).not.toContain("SECRET");
});

describe.each([
  "S P K",
  "S P Pg",
  "Rect Subtype",
  "Rect FT",
  "Contents Parent",
  "Contents MediaBox",
  "Type Parent",
])("a list with the names %s", (names) => {
  const list = `<< ${names.replace(/\w+/g, "/$& 6 0 R")} >>`;

  test("keeps its glyphs", () => {
    const page = { resources: "/Font << /F1 3 0 R /T3 4 0 R >>", content: "BT /T3 9 Tf (S) Tj ET" };
    const objects = {
      4: "<< /Type /Font /Subtype /Type3 /CharProcs 5 0 R >>",
      5: list,
      6: stream("", "% KEPT"),
    };
    return expectOnlyKept(pagePdf([page], { objects }));
  });

  test("keeps its destinations", () =>
    expectOnlyKept(pagePdf([{}], { catalog: "/Dests 5 0 R", objects: { 5: list, 6: `[${LIVE} /KEPT]` } })));
});
