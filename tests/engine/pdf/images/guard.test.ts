import sharp from "sharp";

import { compress } from "../../../support/engine";
import { paperwork, printLine, scanPdf, SHEET, SHEET_PX } from "../../../support/paperwork";
import { renderPage } from "../../../support/pdf";
import { draw, jpegObject, randomFrom } from "../../../support/pdfImages";

const SMALL = { profile: "small" };
const BOX = { left: 40, top: 440, width: 660, height: 120 };
const WINDOW = 30;

/** The box in colour, as the eye sees it from reading distance. */
async function seen(bytes) {
  const { width, height, data } = await renderPage(bytes, 0, SHEET_PX[0] / SHEET[0] + 1e-9);
  return sharp(data, { raw: { width, height, channels: 4 } })
    .extract(BOX)
    .removeAlpha()
    .blur(1.5)
    .raw()
    .toBuffer();
}

/** For each window of 3 mm, the squared error in one sample. */
function errorsOf(truth, other, rows) {
  const errors = new Float64Array(BOX.width / WINDOW);
  for (let at = 3 * BOX.width * rows[0]; at < 3 * BOX.width * rows[1]; at++) {
    const window = Math.floor((at % (3 * BOX.width)) / 3 / WINDOW);
    errors[window] += (truth[at] - other[at]) ** 2 / (3 * WINDOW * (rows[1] - rows[0]));
  }
  return [...errors];
}

/** The most by which a window of the layered page is further from the scan than the plain JPEG's is. */
async function harmOf(drawing, rows = [45, 75]) {
  const blank = `<rect x="0" y="${BOX.top - 20}" width="750" height="${BOX.height + 40}" fill="#f4f2ec"/>`;
  const image = await jpegObject(await paperwork({ more: blank + drawing }));
  const layered = await compress(scanPdf([image]), SMALL);
  expect(layered.step.printDpi).toBe(250);
  // A blend mode, even one that changes nothing on white, keeps a page plain.
  const resources = "/XObject << /Im 10 0 R >> /ExtGState << /Blend << /BM /Multiply >> >>";
  const plain = await compress(
    scanPdf([image], { content: `/Blend gs ${draw("Im", ...SHEET)}`, resources }),
    SMALL,
  );
  expect(plain.step.printDpi).toBeNull();
  const truth = await seen(scanPdf([image]));
  const [ours, theirs] = [await seen(layered.output), await seen(plain.output)].map((each) =>
    errorsOf(truth, each, rows),
  );
  return Math.max(...ours.map((error, at) => Math.sqrt(error) - Math.sqrt(theirs[at])));
}

const words = (ink, pitch) => printLine(491, ink, randomFrom(4), 690, pitch);
const band = (fill, height) =>
  `<rect x="40" y="${500 - height / 2}" width="660" height="${height}" fill="${fill}"/>`;
const soft = (deviation, shape) =>
  `<filter id="f${deviation}" filterUnits="userSpaceOnUse"><feGaussianBlur stdDeviation="${deviation}"/></filter><g filter="url(#f${deviation})">${shape}</g>`;
const across = (step, shape) =>
  Array.from({ length: 600 / step }, (_, at) => shape(60 + step * at, at)).join("");

test.each([
  ["red print on a dark band", band("#404040", 60) + words("#e02020")],
  ["red print on a narrow dark band", band("#202020", 24) + words("#d00000")],
  ["black print on a narrow grey band", band("#444", 22) + words("#000")],
  [
    "a number across a ghost portrait",
    across(100, (x) => soft(5, `<circle cx="${x}" cy="500" r="11" fill="#333"/>`)) + soft(2, words("#444")),
  ],
  [
    "a security pattern in several colours",
    across(
      6,
      (x, at) =>
        `<path d="M${x} 470l8 60" stroke="${["#d02020", "#108030", "#2030c0"][at % 3]}" stroke-width="3"/>`,
    ),
  ],
  [
    "show-through between letters",
    soft(1.5, `<g transform="translate(7 6)">${words("#888")}</g>`) + words("#111"),
  ],
])("%s is no worse than in the plain JPEG", async (_title, drawing) => {
  expect(await harmOf(drawing)).toBeLessThan(6);
});

test("a page with many places that lose is a plain JPEG, and is counted as one", async () => {
  const lines = Array.from({ length: 30 }, (_, line) => printLine(40 + 30 * line, "#000", randomFrom(line)));
  const more = `<rect width="750" height="1000" fill="#f4f2ec"/>${soft(3, lines.join(""))}`;
  const row = await compress(scanPdf([await jpegObject(await paperwork({ more }))]), SMALL);
  expect(row.step).toMatchObject({ printDpi: null, pages: { sharp: 0, plain: 1 } });
});

test("a coloured rule leaves less of a halo beside it than the plain JPEG does", async () => {
  expect(await harmOf(band("#2050d0", 4), [66, 76])).toBeLessThan(-1);
});
