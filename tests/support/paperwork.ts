import sharp from "sharp";

import { pagePdf } from "./pdf";
import { draw, photo, randomFrom } from "./pdfImages";

/** In points. It is drawn at 250 dpi, the print layer's on Small. */
export const SHEET = [216, 288];
export const SHEET_PX = [750, 1000];
const PAPER = "#f4f2ec";

/** Where each mark lies, in pixels: left, top, width and height. */
export const MARKS = {
  "white print on a band": [40, 30, 660, 60],
  "black print on a grey strip": [40, 110, 660, 36],
  highlighter: [40, 170, 400, 30],
  hairlines: [40, 230, 300, 40],
  "decimal points": [400, 230, 300, 40],
  signature: [40, 760, 260, 80],
  "pale stamp": [40, 880, 260, 70],
  photo: [460, 740, 240, 220],
};

/** A row of bars and boxes, of the size of 8 pt print. */
export function printLine(y, ink, random, right = 690, pitch = 16) {
  let path = "";
  for (let x = 50; x < right; x += pitch + 10 * (random() < 0.2 && pitch >= 16)) {
    path += [`M${x} ${y}v18`, `M${x} ${y + 5}h9v13h-9z`, `M${x} ${y + 18}l5-18l5 18`][
      Math.floor(random() * 3)
    ];
  }
  return `<path d="${path}" fill="none" stroke="${ink}" stroke-width="2.6"/>`;
}

/** A scanned form with one of each of `MARKS` and any `more` in SVG, as `{ width, height, channels, data }`. */
export async function paperwork({ seed = 1, channels = 3, scale = 1, more = "" } = {}) {
  const random = randomFrom(seed);
  const box = (name, fill) => {
    const [x, y, width, height] = MARKS[name];
    return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
  };
  const ten = (shape) => Array.from({ length: 10 }, (_, at) => shape(at * 28)).join("");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="750" height="1000">
    <rect width="750" height="1000" fill="${PAPER}"/>
    ${box("white print on a band", "#19326e")}${printLine(51, PAPER, random, 400, 10)}
    ${box("black print on a grey strip", "#848484")}${printLine(119, "#111", random)}
    ${box("highlighter", "#fff078")}${printLine(176, "#111", random)}
    ${ten((x) => `<path d="M${46 + x} 236v28" stroke="#111" stroke-width="4"/>`)}
    <path d="M46 250.5h252" stroke="#111" stroke-width="0.6"/>
    ${ten((x) => `<path d="M${406 + x} 240v20" stroke="#111" stroke-width="3"/><circle cx="${420 + x}" cy="258" r="1.5"/>`)}
    ${Array.from({ length: 14 }, (_, line) => printLine(300 + 30 * line, "#111", random)).join("")}
    <path d="M50 820c40-90 60 60 100-30s50 70 140-10" fill="none" stroke="#1e32a5" stroke-width="3"/>
    <path d="M60 890v50h50v-50zM140 890v50h50M230 890v50" fill="none" stroke="#c4d2ea" stroke-width="10"/>
    ${more}
  </svg>`;
  const [left, top, width, height] = MARKS.photo;
  const { data: input, ...raw } = photo(24, 22, 3, { seed, grain: 150 });
  const picture = await sharp(input, { raw }).resize(width, height).png().toBuffer();
  const whole = await sharp(Buffer.from(svg))
    .composite([{ input: picture, left, top }])
    .png()
    .toBuffer();
  const scanned = sharp(whole)
    .removeAlpha()
    .blur(0.6)
    .resize(750 * scale);
  const { data, info } = await (channels === 1 ? scanned.toColourspace("b-w") : scanned)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const grainy = Uint8ClampedArray.from(data, (sample) => sample + 6 * (random() - 0.5));
  return { width: info.width, height: info.height, channels, data: Buffer.from(grainy) };
}

/** A page for each image, which fills it. `page` overrides each page's parts. */
export function scanPdf(images, page = {}, objects = {}) {
  const pages = images.map((_, at) => ({
    size: SHEET,
    content: draw("Im", ...SHEET),
    resources: `/XObject << /Im ${10 + at} 0 R >> /ExtGState << /Faint << /ca 0.5 >> >>`,
    ...page,
  }));
  return pagePdf(pages, {
    objects: { ...objects, ...Object.fromEntries(images.map((each, at) => [10 + at, each])) },
  });
}
