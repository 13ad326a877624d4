import { deflateSync, inflateSync } from "node:zlib";

export { readPdf, renderPage } from "./pdfium";

export const bytesOf = (data) => (typeof data === "string" ? Buffer.from(data, "latin1") : Buffer.from(data));

/** A stream object. `entries` is its dictionary without the brackets; /Length is added unless it is there. */
export const stream = (entries, data) => ({ entries, data: bytesOf(data) });
export const flateStream = (entries, data) =>
  stream(`${entries} /Filter /FlateDecode`, deflateSync(bytesOf(data)));

export const jpegImage = (jpeg, width, height, entries = "/ColorSpace /DeviceRGB") =>
  stream(
    `/Subtype /Image /Width ${width} /Height ${height} /BitsPerComponent 8 ${entries} /Filter /DCTDecode`,
    jpeg,
  );

function objectText(number, object, eol) {
  if (typeof object === "string") return `${number} 0 obj${eol}${object}${eol}endobj${eol}`;
  const length = /\/Length\b/.test(object.entries) ? "" : ` /Length ${object.data.length}`;
  const data = object.data.toString("latin1");
  return `${number} 0 obj${eol}<< ${object.entries}${length} >>${eol}stream${eol}${data}${eol}endstream${eol}endobj${eol}`;
}

/**
 * A PDF from `{ number: text | stream | null }`, with the catalog as object 1; null frees an object.
 * `xref` is "table", "stream" (with an object stream) or "hybrid". With `base`, it appends a revision to that file.
 */
export function buildPdf(objects, { trailer = "", xref = "table", eol = "\n", version = "1.7", base } = {}) {
  let text = base ? bytesOf(base).toString("latin1") : `%PDF-${version}${eol}%\xe2\xe3\xcf\xd3${eol}`;
  const lastNumber = (pattern) => Number([...text.matchAll(pattern)].pop()[1]);
  const previous = base ? ` /Prev ${lastNumber(/startxref\s+(\d+)/g)}` : "";
  let size = Object.keys(objects).reduce(
    (most, key) => Math.max(most, Number(key) + 1),
    base ? lastNumber(/\/Size (\d+)/g) : 0,
  );
  const entries = new Map(base ? [] : Array.from({ length: size }, (_, number) => [number, [0, 0, 0]]));
  const add = (number, object) => {
    entries.set(number, [1, text.length, 0]);
    text += objectText(number, object, eol);
  };

  const packed = [];
  for (const [key, object] of Object.entries(objects)) {
    if (object === null) entries.set(Number(key), [0, 0, 1]);
    else if (xref !== "table" && typeof object === "string" && key !== "1")
      packed.push([Number(key), object]);
    else add(Number(key), object);
  }
  if (packed.length > 0) {
    const container = size++;
    let [contents, body] = ["", ""];
    packed.forEach(([number, object], index) => {
      entries.set(number, [2, container, index]);
      contents += `${number} ${body.length} `;
      body += `${object}\n`;
    });
    add(
      container,
      flateStream(`/Type /ObjStm /N ${packed.length} /First ${contents.length}`, contents + body),
    );
  }

  const streamAt = text.length;
  if (xref !== "table") entries.set(size++, [1, streamAt, 0]);
  const sorted = [...entries].sort(([one], [other]) => one - other);
  const trailerEntries = `/Size ${size} /Root 1 0 R ${trailer}${previous}`;
  if (xref !== "table") {
    const rows = sorted.map(([, [type, place, index]]) =>
      Buffer.of(type, place >> 24, place >> 16, place >> 8, place, index >> 8, index),
    );
    const ranges = base ? ` /Index [${sorted.map(([number]) => `${number} 1`).join(" ")}]` : "";
    add(size - 1, flateStream(`/Type /XRef /W [1 4 2]${ranges} ${trailerEntries}`, Buffer.concat(rows)));
  }
  const start = xref === "stream" ? streamAt : text.length;
  if (xref !== "stream") {
    const lines = sorted.map(([number, [type, place]]) => {
      const entry = type === 1 ? `${String(place).padStart(10, "0")} 00000 n` : "0000000000 65535 f";
      return `${base ? `${number} 1${eol}` : ""}${entry}${eol.padStart(2)}`;
    });
    const hidden = xref === "hybrid" ? ` /XRefStm ${streamAt}` : "";
    text += `xref${eol}${base ? "" : `0 ${size}${eol}`}${lines.join("")}`;
    text += `trailer${eol}<< ${trailerEntries}${hidden} >>${eol}`;
  }
  return bytesOf(`${text}startxref${eol}${start}${eol}%%EOF${eol}`);
}

/** Objects 1 to 3 and 100 upwards are taken by `pageObjects`; these are free for a test's own. */
const FIRST_PAGE_NUMBER = 100;
export const pageRef = (index) => `${FIRST_PAGE_NUMBER + 2 * index} 0 R`;
export const textContent = (text) => `BT /F1 18 Tf 20 100 Td (${text}) Tj ET`;

/**
 * The objects of a document. Each page is `{ content, resources, entries, size }`, all optional: `content` is text or
 * a stream, `resources` and `entries` go into those dictionaries. Unless `resources` has fonts, /F1 is Helvetica.
 */
export function pageObjects(pages = [{}], catalog = "") {
  const objects = {
    1: `<< /Type /Catalog /Pages 2 0 R ${catalog} >>`,
    2: `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => pageRef(index)).join(" ")}] >>`,
    3: "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
  };
  pages.forEach((page, index) => {
    const {
      content = textContent(`Page ${index + 1}`),
      resources = "",
      entries = "",
      size = [200, 200],
    } = page;
    const number = FIRST_PAGE_NUMBER + 2 * index;
    const fonts = resources.includes("/Font") ? "" : "/Font << /F1 3 0 R >>";
    objects[number] =
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${size.join(" ")}] /Contents ${number + 1} 0 R ` +
      `/Resources << ${fonts} ${resources} >> ${entries} >>`;
    objects[number + 1] = typeof content === "string" ? stream("", content) : content;
  });
  return objects;
}

/** A document of these pages. `objects` may use the numbers 4 to 99, and `catalog` goes into the catalog. */
export function pagePdf(pages = [{}], { objects = {}, catalog = "", ...options } = {}) {
  return buildPdf({ ...pageObjects(pages, catalog), ...objects }, options);
}

export const textPdf = (pageCount, options = {}) =>
  pagePdf(
    Array.from({ length: pageCount }, () => ({})),
    options,
  );

export const SIGNATURE =
  "<< /Type /Sig /Filter /Adobe.PPKLite /ByteRange [0 10 20 10] /Contents <3082abcd> >>";

/** One page with a signature field, which is empty when `signature` is null. */
export function signedPdf(signature = SIGNATURE) {
  const field = `<< /FT /Sig /T (Signature) /Subtype /Widget /Rect [0 0 0 0] ${signature ? "/V 5 0 R" : ""} >>`;
  return pagePdf([{ entries: "/Annots [4 0 R]" }], {
    catalog: "/AcroForm << /Fields [4 0 R] /SigFlags 3 >>",
    objects: { 4: field, 5: signature },
  });
}

/** The file as text, followed by every stream that inflates: where to look for something that must be gone. */
export function searchableText(bytes) {
  const file = Buffer.from(bytes);
  const text = file.toString("latin1");
  const inflated = [...text.matchAll(/(?<!end)stream\r?\n/g)].map((match) => {
    try {
      return inflateSync(file.subarray(match.index + match[0].length)).toString("latin1");
    } catch {
      return "";
    }
  });
  return [text, ...inflated].join("\n");
}
