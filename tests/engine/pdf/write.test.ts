import { randomBytes } from "node:crypto";
import { constants, deflateSync } from "node:zlib";

import { PDFName } from "pdf-lib";

import { memorySource } from "@/engine/bytes/sources";
import { CancelFlag } from "@/engine/cancelFlag";
import { dictOf } from "@/engine/pdf/objects";
import { clean, compress } from "@/tests/support/engine";
import { xmpPacket } from "@/tests/support/exif";
import {
  bytesOf,
  flateStream,
  pagePdf,
  pageRef,
  readPdf,
  renderPage,
  searchableText,
  stream,
  textContent,
  textPdf,
} from "@/tests/support/pdf";
import { ascii85, lzw, pdfHiding } from "@/tests/support/pdfSamples";

import { countOf, loaded, pageAlone, rewritten } from "./support";

const greyImage = (data, entries = "/ColorSpace /DeviceGray") =>
  stream(`/Subtype /Image /Width 64 /Height ${data.length / 64} /BitsPerComponent 8 ${entries}`, data);
const drawing = (number) => ({
  content: "200 0 0 200 0 0 cm /I Do",
  resources: `/XObject << /I ${number} 0 R >>`,
});
const noise = Buffer.from(randomBytes(64 * 64));

async function expectSameLook(before, after, pageCount = 1) {
  for (let page = 0; page < pageCount; page++) {
    expect((await renderPage(after, page)).data.equals((await renderPage(before, page)).data)).toBe(true);
  }
}

describe.each([
  ["Compress", compress],
  ["Clean", clean],
])("%s", (_, run) => {
  test("keeps text, links, bookmarks, fields, tags and attachments", async () => {
    const objects = {
      4: `<< /Subtype /Link /Rect [0 0 9 9] /Dest [${pageRef(1)} /Fit] >>`,
      5: "<< /Subtype /Widget /FT /Tx /T (surname) /V (see 3 0 R \\) % here) /Rect [0 20 90 40] >>",
      6: "<< /First 7 0 R /Last 7 0 R /Count 1 >>",
      7: `<< /Title (Chapter) /Parent 6 0 R /Dest [${pageRef(1)} /Fit] >>`,
      8: `<< /Type /StructTreeRoot /K << /S /P /T (A tag's title) /Pg ${pageRef(0)} /K 0 >> >>`,
      9: stream("/Type /EmbeddedFile", "attached words ".repeat(40)),
    };
    const names = "/Names << /EmbeddedFiles << /Names [(a) << /F (a.txt) /EF << /F 9 0 R >> >>] >> >>";
    const catalog = `/Outlines 6 0 R /AcroForm << /Fields [5 0 R] >> /StructTreeRoot 8 0 R ${names}`;
    const { output } = await run(pagePdf([{ entries: "/Annots [4 0 R 5 0 R]" }, {}], { objects, catalog }));

    const doc = await loaded(output);
    const at = (start, ...keys) =>
      keys.reduce((owner, key) => owner.lookup(typeof key === "string" ? PDFName.of(key) : key), start);
    expect(at(doc.getPage(0).node, "Annots", 0, "Dest").get(0)).toBe(doc.getPage(1).ref);
    expect(at(doc.catalog, "Outlines", "First", "Dest").get(0)).toBe(doc.getPage(1).ref);
    expect(doc.getForm().getTextField("surname").getText()).toBe("see 3 0 R ) % here");
    expect(at(doc.catalog, "StructTreeRoot", "K", "T").decodeText()).toBe("A tag's title");
    expect(searchableText(output)).toContain("attached words ".repeat(40));
    expect((await readPdf(output)).texts).toEqual(["Page 1", "Page 2"]);
  });

  test("keeps a name with a lower-case escape in an object that it edits", async () => {
    const page = {
      content: "BT /A#2fb 18 Tf 20 100 Td (iii) Tj ET",
      resources: "/Font << /A#2fb 4 0 R >>",
      entries: "/PieceInfo << >>",
    };
    const pdf = pagePdf([page], { objects: { 4: "<< /Type /Font /Subtype /Type1 /BaseFont /Courier >>" } });
    await expectSameLook(pdf, (await run(pdf)).output);
  });

  test("pauses all through a long document, and stops at the pause in which it is cancelled", async () => {
    // A clock that runs a millisecond for each look at it makes the slices independent of the machine.
    let now = 0;
    const clock = jest.spyOn(Date, "now").mockImplementation(() => now++);
    const pausesUntil = async (last) => {
      const cancel = new CancelFlag();
      let pauses = 0;
      const pause = async () => void (++pauses === last && cancel.raise());
      const { status } = await run(textPdf(300), { cancel, adapt: (host) => ({ ...host, pause }) });
      return { status, pauses };
    };
    try {
      const { pauses } = await pausesUntil(Infinity);
      expect(pauses).toBeGreaterThan(100);
      for (const last of [pauses >> 2, pauses >> 1]) {
        expect(await pausesUntil(last)).toEqual({ status: "cancelled", pauses: last });
      }
    } finally {
      clock.mockRestore();
    }
  });
});

describe("copies", () => {
  test("are merged, down through what they refer to", async () => {
    const image = (space) => greyImage(noise, `/ColorSpace ${space} 0 R`);
    const space = "[/CalGray << /WhitePoint [1 1 1] >>]";
    const pdf = pagePdf([drawing(4), drawing(5)], {
      objects: { 4: image(6), 5: image(7), 6: space, 7: space },
    });
    const output = await rewritten(pdf);
    expect(countOf(searchableText(output), "/Image")).toBe(1);
    await expectSameLook(pdf, output, 2);
  });

  test("are not confused with a stream that differs in one byte", async () => {
    const other = Buffer.from(noise);
    other[100] ^= 255;
    const pdf = pagePdf([drawing(4), drawing(5)], { objects: { 4: greyImage(noise), 5: greyImage(other) } });
    await expectSameLook(pdf, await rewritten(pdf), 2);
  });

  test.each([
    ["a page with a font written in it", "/Type /Template /Resources << /Font << /F << /Type /Font >> >> >>"],
    ["an annotation that quotes a font", "/Type /Annot /Contents (/Type /Font)"],
    ["a layer with a graphics state in it", "/Type /OCG /Own [<< /Type /ExtGState >>]"],
    ["a type that starts like a font's", "/Type /Font-Note"],
  ])("of %s stay apart", async (_, entries) => {
    const twin = `<< ${entries} /Twin true >>`;
    const pdf = pagePdf([{}], { objects: { 4: twin, 5: twin }, catalog: "/Twins [4 0 R 5 0 R]" });
    expect(countOf(searchableText(await rewritten(pdf)), "/Twin true")).toBe(2);
  });

  test("of pages stay pages", async () => {
    const doc = await loaded(await rewritten(pagePdf([{ content: "" }, { content: "" }])));
    expect(new Set(doc.getPages().map((page) => page.ref)).size).toBe(2);
  });

  test("of a field's appearance stay apart", async () => {
    const widget = (name, look) =>
      `<< /Subtype /Widget /FT /Tx /T (${name}) /Rect [0 0 9 9] /AP << /N ${look} 0 R >> >>`;
    const look = stream("/BBox [0 0 9 9]", "/Tx BMC EMC");
    const objects = { 4: widget("a", 6), 5: widget("b", 7), 6: look, 7: look };
    const pdf = pagePdf([{ entries: "/Annots [4 0 R 5 0 R]" }], {
      objects,
      catalog: "/AcroForm << /Fields [4 0 R 5 0 R] >>",
    });
    expect(countOf(searchableText(await rewritten(pdf)), "/Tx BMC")).toBe(2);
  });
});

const longContent = bytesOf(`${"0 0 m 200 200 l S\n".repeat(2000)}${textContent("Page 1")}`);
const predicted = Buffer.concat([Buffer.of(0), longContent]);

test.each([
  ["raw", stream("", longContent)],
  ["in hexadecimal", stream("/Filter /ASCIIHexDecode", `${longContent.toString("hex")}>`)],
  ["in ASCII85", stream("/Filter /ASCII85Decode", ascii85(longContent))],
  ["in LZW", stream("/Filter /LZWDecode", lzw(longContent))],
  [
    "in predicted LZW",
    stream(
      `/Filter /LZWDecode /DecodeParms << /Predictor 10 /Columns ${longContent.length} >>`,
      lzw(predicted),
    ),
  ],
  ["in deflate's stored blocks", stream("/Filter /FlateDecode", deflateSync(longContent, { level: 0 }))],
  [
    "in more stored blocks than a trial takes",
    stream(
      "/Filter /FlateDecode",
      deflateSync(Buffer.concat([Buffer.alloc(9e6, " "), longContent]), { level: 0 }),
    ),
  ],
  ["raw and too long to hold", stream("", Buffer.concat([Buffer.alloc(1.1e6, " "), longContent]))],
])("a stream stored %s is deflated", async (_, content) => {
  const pdf = pagePdf([{ content }]);
  const output = await rewritten(pdf);
  expect(output.length).toBeLessThan(5000 + content.data.length / 500);
  await expectSameLook(pdf, output);
});

test("deflating again stops once the unpacked bytes outweigh the gain", async () => {
  // Each is 3 MB of a repeated line, weakly deflated to 1% of that.
  const line = (index) => `% ${noise.toString("hex", 0, 100 + index)}\n`;
  const weak = Array.from({ length: 8 }, (_, index) =>
    deflateSync(Buffer.alloc(3e6, line(index)), { level: 1 }),
  );
  const output = await rewritten(
    pagePdf(weak.map((data) => ({ content: stream("/Filter /FlateDecode", data) }))),
  );
  const areCopied = weak.map((data) => output.includes(data));
  expect([areCopied[0], areCopied[1], areCopied.at(-1)]).toEqual([false, false, true]);
});

test("streams that claim to be well deflated are done again while that pays", async () => {
  const poorly = (index) => {
    const data = deflateSync(`${longContent} % ${index}`, { strategy: constants.Z_HUFFMAN_ONLY });
    return { content: stream("/Filter /FlateDecode", data.fill(0x9c, 1, 2)) };
  };
  const output = await rewritten(pagePdf(Array.from({ length: 40 }, (_, index) => poorly(index))));
  expect(output.length).toBeLessThan(20_000);
});

test("a damaged stream is copied as it is", async () => {
  const data = deflateSync(longContent, { level: 0 }).subarray(0, 3000);
  const output = await rewritten(pagePdf([{ content: stream("/Filter /FlateDecode", data) }]));
  expect(output.includes(data)).toBe(true);
});

test.each(["the info dictionary", "the file identifier", "the document's XMP", "a comment's author"])(
  "Compress keeps %s",
  async (place) => {
    expect(searchableText(await rewritten(await pdfHiding("SECRET", [place])))).toContain("SECRET");
  },
);

test.each([
  "a figure's XMP",
  "an editor's private data",
  "a page's thumbnail",
  "an unreachable stream",
  "an earlier revision",
  "a photo's Exif",
  "a deflated photo's Exif",
  "an inline photo's Exif",
  "a JPEG 2000 picture's Exif",
])("Compress drops %s", async (place) => {
  const pdf = await pdfHiding("SECRET", [place]);
  const output = await rewritten(pdf);
  expect(searchableText(output)).not.toContain("SECRET");
  await expectSameLook(pdf, output);
});

test("object streams raise the version to 1.5", async () => {
  expect((await rewritten(textPdf(1, { version: "1.3" }))).toString("latin1")).toMatch(
    /^%PDF-1\.5[^]*\/ObjStm/,
  );
});

test("a PDF/A-1 file keeps its version, its plain XMP, its identifier and a classic table", async () => {
  const packet = xmpPacket({ "pdfaid:part": "1" });
  const objects = { 4: stream("/Type /Metadata /Subtype /XML", packet) };
  const output = await rewritten(
    textPdf(1, { objects, catalog: "/Metadata 4 0 R", version: "1.4", trailer: "/ID [<ab> <cd>]" }),
  );
  expect(output.includes(packet)).toBe(true);
  expect(output.toString("latin1")).toMatch(/^%PDF-1\.4[^]*\nxref\n[^]*\/ID\[<ab> <cd>\]/);
  expect(output.includes("/ObjStm")).toBe(false);
});

test("a replaced stream is released, and takes what only it referred to with it", async () => {
  const objects = { 4: greyImage(noise, "/ColorSpace 5 0 R"), 5: "[/CalGray << /WhitePoint [1 1 1] >>]" };
  const dict = dictOf({
    Subtype: "Image",
    Width: 1,
    Height: 1,
    BitsPerComponent: 8,
    ColorSpace: "DeviceRGB",
  });
  const replacement = { dict, data: memorySource(Uint8Array.of(255, 0, 0)), release: jest.fn() };
  const output = await rewritten(pagePdf([drawing(4)], { objects }), async ({ ref }) =>
    ref.objectNumber === 4 ? replacement : null,
  );
  expect([...(await renderPage(output)).data.subarray(0, 3)]).toEqual([255, 0, 0]);
  expect(searchableText(output)).not.toContain("CalGray");
  expect(replacement.release).toHaveBeenCalledTimes(1);
});

describe("a page written alone", () => {
  const objects = {
    2: "<< /Type /Pages /Count 3 /Kids [4 0 R 104 0 R] /Rotate 90 >>",
    4: "<< /Type /Pages /Count 2 /Kids [100 0 R 102 0 R] /Parent 2 0 R /CropBox [0 0 150 180] >>",
    5: `<< /Subtype /Stamp /Rect [0 0 50 50] /P ${pageRef(1)} /AP << /N 6 0 R >> /ACME_See ${pageRef(0)} >>`,
    6: flateStream("/Subtype /Form /BBox [0 0 1 1]", "0 1 0 rg 0 0 1 1 re f"),
    7: `<< /Subtype /Link /Rect [0 0 9 9] /Dest [${pageRef(2)} /Fit] >>`,
    8: "<< /Type /OCG /Name (Hidden) >>",
    102:
      "<< /Type /Page /Parent 4 0 R /MediaBox [0 0 200 200] /Contents 103 0 R /Annots [5 0 R 7 0 R] " +
      "/Resources << /Font << /F1 3 0 R >> /Properties << /L 8 0 R >> >> >>",
  };
  const middle = { content: `${textContent("Page 2")} /OC /L BDC 60 0 90 90 re f EMC` };
  const catalog = "/OCProperties << /OCGs [8 0 R] /D << /OFF [8 0 R] >> >>";
  const pdf = pagePdf([{}, middle, {}], { objects, catalog });

  test("looks the same, with what it inherits, its annotations and its hidden layers", async () => {
    expect(await renderPage(await pageAlone(pdf, 1))).toEqual(await renderPage(pdf, 1));
  });

  test.each([0, 1, 2])("holds no other page than number %i", async (index) => {
    expect(searchableText(await pageAlone(pdf, index)).match(/Page \d/g)).toEqual([`Page ${index + 1}`]);
  });
});
