import { Survey } from "@/engine/pdf/images/placement/survey";
import { forEachPage } from "@/engine/pdf/read/pages";
import { pagePdf, stream } from "@/tests/support/pdf";

import { withDocument } from "../support";

const IMAGE = stream("/Subtype /Image /Width 64 /Height 64 /BitsPerComponent 8", "x".repeat(4096));
const FUNCTION = "<< /FunctionType 2 /Domain [0 1] /N 3 >>";
const FULL = "q 200 0 0 100 0 0 cm /Im Do Q";
const form = (content, entries = "") => stream(`/Subtype /Form /BBox [0 0 1 1] ${entries}`, content);

/** Of object 4, on pages of 200 by 100 that list it as /Im, and object 5 as /Form, /P and the glyph of /T. */
function placementOn(pages, { states = "", inner = form("") } = {}) {
  const resources =
    `/XObject << /Im 4 0 R /Form 5 0 R >> /Pattern << /P 5 0 R >> /ExtGState << ${states} >> ` +
    "/Font << /T << /Subtype /Type3 /CharProcs << /a 5 0 R >> >> >>";
  const pdf = pagePdf(
    [pages]
      .flat()
      .map((page) => ({ size: [200, 100], resources, ...(page.content ? page : { content: page }) })),
    { objects: { 4: IMAGE, 5: inner } },
  );
  return withDocument(pdf, async (doc) => {
    const survey = new Survey(doc);
    await forEachPage(doc, ({ dict }) => survey.addPage(dict));
    return [...survey.placements.values()][0];
  });
}

test.each([
  [
    "/TR /Identity /TR2 /Default /HT /Default /BM /Normal /ca 1 /CA 0.5 /SMask /None /OP true /op false",
    false,
    true,
  ],
  ["/TR [/Identity /Identity /Identity /Identity] /HT << /HalftoneType 1 >>", false, true],
  [`/TR ${FUNCTION}`, true, false],
  [`/TR2 [/Identity ${FUNCTION} /Identity /Identity]`, true, false],
  [`/HT << /TransferFunction ${FUNCTION} >>`, true, false],
  [`/HT << /HalftoneType 5 /Cyan << /TransferFunction ${FUNCTION} >> >>`, true, false],
  ["/BM /Difference", true, false],
  ["/BM [/Multiply]", false, false],
  ["/ca 0.5", false, false],
  ["/OP true", false, false],
  ["/SMask << /G 5 0 R >>", false, false],
])("under %s an image has transfer: %s, and is plain: %s", async (state, hasTransfer, isPlain) => {
  const placement = await placementOn(`/G gs ${FULL}`, { states: `/G << ${state} >>` });
  expect(placement).toMatchObject({ hasTransfer, isPlain });
});

test.each([
  ["a state that was restored", `q /Curve gs /Half gs Q ${FULL}`, false, true],
  ["a state that comes later", `${FULL} /Curve gs`, false, true],
  ["alpha that was set back", `/Whole gs /Half gs /Whole gs ${FULL}`, false, true],
  ["alpha that was set again", `/Half gs /Whole gs /Half gs ${FULL}`, false, false],
  ["one use of two", `${FULL} /Curve gs ${FULL}`, true, false],
  ["a form", "/Form Do", false, true],
  ["a form that inherits the state", "/Form Do /Curve gs /Form Do", true, false],
  ["a form that is faded as a whole", "/Half gs /Form Do", false, false],
  ["a pattern", "/P scn", false, false],
  ["a pattern that is painted in a later state", "/P scn /Curve gs", true, false],
  ["a Type 3 glyph", "/Curve gs /T 9 Tf", true, false],
  ["a soft mask with a curve", "/CurvedMask gs", true, false],
  ["content that cannot be read", "1 cm", true, false],
])("the state is followed through %s", async (_, content, hasTransfer, isPlain) => {
  const states = `/Curve << /TR ${FUNCTION} >> /Half << /ca 0.5 >> /Whole << /ca 1 >> /CurvedMask << /SMask << /G 5 0 R /TR ${FUNCTION} >> >>`;
  const placement = await placementOn(content, { states, inner: form(`/Whole gs ${FULL}`) });
  expect(placement).toMatchObject({ hasTransfer, isPlain });
});

test.each([
  ["alone", FULL],
  ["turned", "0 100 -200 0 200 0 cm /Im Do"],
  ["on a background, clipped", `1 g 0 0 200 100 re f* 0 0 200 100 re W n /Span BMC ${FULL} EMC`],
  ["under invisible text", `${FULL} BT 3 Tr /F1 9 Tf (a) Tj [(b)] TJ ET`],
  ["under a form of invisible text", `${FULL} /Form Do`, form("3 Tr (a) Tj", "/Resources << >>")],
  ["inside a form", "/Form Do", form(FULL)],
  ["on two pages", [FULL, FULL]],
  ["on a cropped page", { content: FULL, size: [400, 400], entries: "/CropBox [0 0 200 100]" }],
])("a picture has its page to itself %s", async (_, pages, inner = form("")) => {
  expect((await placementOn(pages, { inner })).solePage).toEqual({ widthPt: 200, heightPt: 100 });
});

test.each([
  ["with margins", "150 0 0 75 0 0 cm /Im Do"],
  ["that is far larger than the page", "400 0 0 200 0 0 cm /Im Do"],
  ["under text", `${FULL} q 3 Tr Q BT (a)Tj ET`],
  ["under a fill", `${FULL} 0 0 9 9 re f`],
  ["over a line", `0 0 m 9 9 l S ${FULL}`],
  ["under an inline image", `${FULL} BI ID x EI`],
  ["under a form with text", `${FULL} /Form Do`, form("(a) '", "/Resources << >>")],
  ["under a form that an earlier page drew too", ["/Form Do", `${FULL} /Form Do`], form("(a) Tj")],
  [
    "under a stamp",
    { content: FULL, entries: "/Annots [<< /Rect [0 0 9 9] /AP << /N 5 0 R >> >>]" },
    form("S"),
  ],
  ["drawn twice", `${FULL} 9 0 0 9 0 0 cm /Im Do`],
  ["that shares an earlier page", [`${FULL} S`, FULL]],
  ["that shares another page", [FULL, `${FULL} S`]],
  [
    "in a form that shares another page",
    ["/Form Do", "/Form Do S"],
    form(FULL, "/Resources << /XObject << /Im 4 0 R >> >>"),
  ],
])("a picture %s has no page to itself", async (_, pages, inner = form("")) => {
  expect((await placementOn(pages, { inner })).solePage).toBeNull();
});
