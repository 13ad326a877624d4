import { pagePdf, stream } from "../../../support/pdf";
import { colourShift, compressed, draw, imagePdf, jpegObject, photo } from "../../../support/pdfImages";

const USES_IMAGE = "/Resources << /XObject << /Im 4 0 R >> >>";
const form = (content, entries = USES_IMAGE) =>
  stream(`/Subtype /Form /BBox [0 0 144 144] ${entries}`, content);

let image;
beforeAll(async () => (image = await jpegObject(photo(600, 600))));

async function widthAfter(page, objects = {}, options = {}) {
  const { images } = await compressed(imagePdf(image, objects, page), options);
  expect(images).toHaveLength(1);
  return images[0].width;
}

test.each([
  ["high", 400],
  ["balanced", 300],
  ["small", 200],
])("a two-inch image on %s gets %i pixels", async (profile, width) => {
  expect(await widthAfter({}, {}, { profile })).toBe(width);
});

test.each([
  ["nested transformations", "0.5 0 0 0.5 0 0 cm q 144 0 0 144 0 0 cm /Im Do Q", 150],
  ["a restored state", `q 0.1 0 0 0.1 0 0 cm Q ${draw("Im", 144)}`, 300],
  ["a turned and mirrored image", "0 -72 -72 0 72 72 cm /Im Do", 150],
  ["a stretched image, by its longer side", draw("Im", 36, 144), 300],
  ["the largest of several uses", `${draw("Im", 20)} ${draw("Im", 144)} ${draw("Im", 40)}`, 300],
  [
    "operators inside strings",
    `BT (.1 0 0 .1 0 0 cm) Tj (\\) (a) .1 0 0 .1 0 0 cm ) Tj ET ${draw("Im", 144)}`,
    300,
  ],
  ["operators inside a comment", `% .1 0 0 .1 0 0 cm (\n${draw("Im", 144)}`, 300],
  ["names that spell operators", `q 2 0 0 2 0 0 cm /Q BMC /cm BMC ${draw("Im", 72)} EMC EMC Q`, 300],
  ["an inline image's samples", `q BI /W 9 /H 1 /BPC 8 /CS /G ID (EI \x80Q%cm EI Q ${draw("Im", 144)}`, 300],
  ["an escaped name", draw("I#6d", 144), 300],
  ["no spaces around delimiters", "q 144 0 0 144 0 0 cm/Im Do Q", 300],
])("the size follows %s", async (_title, content, width) => {
  expect(await widthAfter({ content })).toBe(width);
});

test.each([
  ["an operator joined to its operand", `${draw("Im", 20)} 144 0 0 144 0 0cm /Im Do`],
  ["a matrix with too few numbers", `${draw("Im", 20)} q 144 0 0 144 cm /Im Do`],
  ["damaged content", stream("/Filter /FlateDecode", "not deflated")],
])("an image keeps its pixels after %s", async (_title, content) => {
  expect(await widthAfter({ content })).toBe(600);
});

test("a page's content is read across its streams", async () => {
  const objects = { 5: stream("", "q 72 0 0"), 6: stream("", "72 0 0 cm /Im Do Q") };
  expect(await widthAfter({ entries: "/Contents [5 0 R 6 0 R]" }, objects)).toBe(150);
});

test("UserUnit enlarges the page", async () => {
  expect(await widthAfter({ content: draw("Im", 48), entries: "/UserUnit 3" })).toBe(300);
});

test("an image inside nested forms shrinks by all their matrices", async () => {
  const objects = {
    5: form(
      "2 0 0 2 0 0 cm /Inner Do",
      "/Matrix [0.5 0 0 0.5 0 0] /Resources << /XObject << /Inner 6 0 R >> >>",
    ),
    6: form(draw("Im", 48), `/Matrix [3 0 0 3 0 0] ${USES_IMAGE}`),
  };
  const page = { content: "0.5 0 0 0.5 0 0 cm /Outer Do", resources: "/XObject << /Outer 5 0 R >>" };
  expect(await widthAfter(page, objects)).toBe(150);
});

test("a form with no resources uses its page's", async () => {
  const page = { content: `${draw("Im", 20)} /Form Do`, resources: "/XObject << /Im 4 0 R /Form 5 0 R >>" };
  expect(await widthAfter(page, { 5: form(draw("Im", 144), "") })).toBe(300);
});

test("a pattern is sized in the page's space, whatever the transformation at its use", async () => {
  const tile = "/PatternType 1 /PaintType 1 /TilingType 1 /BBox [0 0 72 72] /XStep 72 /YStep 72";
  const objects = { 5: stream(`${tile} /Matrix [2 0 0 2 0 0] ${USES_IMAGE}`, draw("Im", 72)) };
  const content = ".1 0 0 .1 0 0 cm /Pattern cs /P scn 0 0 1440 1440 re f";
  expect(await widthAfter({ content, resources: "/Pattern << /P 5 0 R >>" }, objects)).toBe(300);
});

test("an annotation's appearance is sized by its rectangle", async () => {
  const entries = "/Annots [<< /Subtype /Widget /Rect [0 0 288 288] /AP << /N << /On 5 0 R >> >> >>]";
  expect(await widthAfter({ content: draw("Im", 20), entries }, { 5: form(draw("Im", 72)) })).toBe(300);
});

test("a form that draws itself leaves the images as they are", async () => {
  const objects = { 5: form(`${draw("Im", 20)} 1.01 0 0 1.01 0 0 cm /Form Do`, "") };
  const page = { content: "/Form Do", resources: "/XObject << /Im 4 0 R /Form 5 0 R >>" };
  expect(await widthAfter(page, objects)).toBe(600);
});

test.each([
  ["one object", "4 0 R"],
  ["two identical objects", "5 0 R"],
])("%s on two pages is sized for the larger use", async (_title, second) => {
  const pages = [
    { content: draw("Im", 36), resources: "/XObject << /Im 4 0 R >>" },
    { content: draw("Im", 144), resources: `/XObject << /Im ${second} >>` },
  ];
  const { images } = await compressed(pagePdf(pages, { objects: { 4: image, 5: image } }));
  expect(images.map(({ width }) => width)).toEqual([300]);
});

test("pages whose images share a name and a size each keep their own", async () => {
  const objects = {};
  for (const seed of [4, 5, 6]) objects[seed] = await jpegObject(photo(600, 600, 3, { seed }));
  const pages = [4, 5, 6].map((n) => ({
    content: draw("Im", 200),
    resources: `/XObject << /Im ${n} 0 R >>`,
  }));
  const input = pagePdf(pages, { objects });
  const { output } = await compressed(input);
  expect(output.length).toBeLessThan(input.length / 2);
  for (const index of [0, 1, 2]) expect(await colourShift(input, output, { index })).toBeLessThan(6);
});
