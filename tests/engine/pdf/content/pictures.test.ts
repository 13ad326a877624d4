import { hasInlineImage } from "@/engine/pdf/content/inlineImages";
import { isUndrawnPicture } from "@/engine/pdf/content/undrawn";
import { pagePdf, stream } from "@/tests/support/pdf";

import { withDocument } from "../support";

const image = (data, entries = "") => stream(`/Subtype /Image /Width 1 /Height 1 ${entries}`, data);
const form = (content, entries = "") => stream(`/Subtype /Form /BBox [0 0 1 1] ${entries}`, content);
const LISTS = "/XObject << /Im 4 0 R /Other 5 0 R >>";
const annotated = (entries) => [{ entries: `/Annots [<< /Rect [0 0 9 9] ${entries} >>]` }];

/** Object 4, which each page lists as /Im beside object 5. */
function isUndrawn(pages, other = form("/Im Do"), catalog = "") {
  const pdf = pagePdf(
    pages.map((page) => ({ resources: LISTS, ...page })),
    { objects: { 4: image("a"), 5: other }, catalog },
  );
  return withDocument(pdf, async (doc) => isUndrawnPicture(doc, await doc.resolve(doc.refTo(4))));
}

test.each([
  ["that only a string names", [{ content: "(/Im Do) Tj" }]],
  ["beside one that is drawn", [{ content: "/Other Do" }], image("b")],
  [
    "in a form that nothing draws",
    [{ resources: "/XObject << /F 5 0 R >>" }],
    form("/Im Do", `/Resources << ${LISTS} >>`),
  ],
  [
    "whose name is another's on the page that uses it",
    [{}, { content: "/Im Do", resources: "/XObject << /Im 5 0 R >>" }],
    image("b"),
  ],
  ["beside an entry that is null", [{ content: "/Other Do" }], "null"],
])("a picture %s is undrawn", async (_, pages, other = undefined) => {
  expect(await isUndrawn(pages, other)).toBe(true);
});

test.each([
  ["on a later page", [{}, { content: "/Im Do" }]],
  ["on an earlier page", [{ content: "/Im Do" }, {}]],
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
  ["perhaps, by content that cannot be read", [{ content: "(" }]],
  ["perhaps, by a name that is not listed", [{ content: "/Lost Do" }]],
])("a picture is drawn %s", async (_, pages, other = undefined, catalog = "") => {
  expect(await isUndrawn(pages, other, catalog)).toBe(false);
});

test("an undrawn picture stays where it stands in for an identical one that is drawn", async () => {
  const pdf = pagePdf([{ content: "/Other Do", resources: LISTS }], {
    objects: { 4: image("a"), 5: image("a") },
  });
  await withDocument(pdf, async (doc) => {
    await doc.copies.firstOf(doc.refTo(4));
    expect(await isUndrawnPicture(doc, await doc.resolve(doc.refTo(4)))).toBe(false);
  });
});

const INLINE = "BI /W 1 /H 1 ID x EI";

test.each([
  ["on its last page", { content: INLINE }, true],
  ["in a form", { resources: "/XObject << /F 5 0 R >>" }, true],
  ["only in a string", { content: `(${INLINE}) Tj` }, false],
  ["only in a glyph", { resources: "/Font << /T << /CharProcs << /a 5 0 R >> >> >>" }, false],
])("a file with an inline image %s has one: %s", async (_, page, expected) => {
  const pdf = pagePdf([{}, page], { objects: { 5: form(INLINE) } });
  expect(await withDocument(pdf, hasInlineImage)).toBe(expected);
});
