import { deflateSync } from "node:zlib";

import * as fc from "fast-check";
import { PDFName } from "pdf-lib";
import sharp from "sharp";

import { clean, compress } from "@/tests/support/engine";
import { xmpPacket } from "@/tests/support/exif";
import {
  flateStream,
  jpegImage,
  pagePdf,
  pageRef,
  readPdf,
  renderPage,
  searchableText,
  SIGNATURE,
  signedPdf,
  stream,
  textPdf,
} from "@/tests/support/pdf";
import { ascii85, barePhoto, HIDING_PLACES, jpeg2000, pdfHiding, withExif } from "@/tests/support/pdfSamples";

import { countOf, loaded } from "./support";

const PLACES = Object.keys(HIDING_PLACES);
const photoPdf = (image) =>
  pagePdf([{ content: "99 0 0 99 0 0 cm /I Do", resources: "/XObject << /I 4 0 R >>" }], {
    objects: { 4: image },
  });

/** Also as ASCII85 from any of its four alignments, and as hexadecimal. */
function expectAbsent(output, secret) {
  const bytes = Buffer.from(secret);
  const encoded = [0, 1, 2, 3].map((skip) => ascii85(bytes.subarray(skip, skip + 8)).slice(0, -2));
  const text = searchableText(output).replace(/\0/g, "");
  expect([secret, bytes.toString("hex"), ...encoded].filter((form) => text.includes(form))).toEqual([]);
}

test.each(PLACES)("what hides in %s is reported and removed, and the page looks the same", async (place) => {
  const pdf = await pdfHiding("SECRETMARKER", [place]);
  const { status, present, output } = await clean(pdf);
  expect(status).toBe("done");
  expect(present).toContain(HIDING_PLACES[place][0]);
  expect(() => expectAbsent(pdf, "SECRETMARKER")).toThrow();
  expectAbsent(output, "SECRETMARKER");
  expect((await renderPage(output)).data.equals((await renderPage(pdf)).data)).toBe(true);
});

test.each([
  ...PLACES.filter(
    (place) => ["location", "device"].includes(HIDING_PLACES[place][0]) && !place.includes("intent"),
  ),
  "a deleted page that a link points at",
])("Compress too takes out %s", async (place) =>
  expectAbsent((await compress(await pdfHiding("SECRETMARKER", [place]))).output, "SECRETMARKER"),
);

test("no planted marker survives, and cleaning twice gives the same bytes as cleaning once", async () => {
  const layouts = fc.record({
    xref: fc.constantFrom("table", "stream", "hybrid"),
    eol: fc.constantFrom("\n", "\r\n", "\r"),
  });
  const check = async (secret, places, layout) => {
    const once = await clean(await pdfHiding(secret, places, layout));
    expectAbsent(once.output, secret);
    expect((await readPdf(once.output)).texts).toEqual(["Page 1", "Page 2"]);
    const twice = await clean(once.output);
    expect(twice.present).toEqual([]);
    expect(twice.output.equals(once.output)).toBe(true);
  };
  const secrets = fc.stringMatching(/^[A-Za-z]{12,20}$/);
  await fc.assert(fc.asyncProperty(secrets, fc.shuffledSubarray(PLACES), layouts, check), {
    seed: 1,
    numRuns: 40,
  });
});

test("a stray bracket in a stream's dictionary is cleaned to the same bytes twice", async () => {
  const { output } = await clean(pagePdf([{ content: stream("/Extra << /A > >>", "") }]));
  expect((await clean(output)).output.equals(output)).toBe(true);
});

test.each(["table", "stream"])(
  "a file with a cross-reference %s and nothing to remove is already clean",
  async (xref) => {
    expect(await clean(textPdf(2, { xref }))).toMatchObject({
      status: "done",
      present: [],
      notes: ["alreadyClean"],
    });
  },
);

test.each([
  ["/Author (A)", ["author"]],
  ["/Producer (P)", ["author", "software"]],
  ["/Creator <FEFF0043>", ["software"]],
  ["/ModDate (D:2020)", ["dates"]],
  ["/Title (T) /Author () /Creator <FEFF>", ["xmp"]],
])("an info dictionary with %s reports %j and no more", async (entries, present) => {
  const row = await clean(textPdf(1, { trailer: "/Info 4 0 R", objects: { 4: `<< ${entries} >>` } }));
  expect(row.present).toEqual(present);
});

test("the result is one revision with nothing stamped into it", async () => {
  const { output } = await clean(await pdfHiding("SECRET", PLACES));
  const text = searchableText(output);
  expect(text).not.toMatch(/\/(Info \d|(ID|Producer|Creator|ModDate|CreationDate|Metadata)\b)/);
  expect(countOf(text, "startxref")).toBe(1);
});

test("keys that only share a name with metadata stay", async () => {
  const resources =
    "/Font << /Metadata 3 0 R /PieceInfo 3 0 R /T 3 0 R >> /XObject << /Thumb 4 0 R /Metadata 4 0 R /OPI 4 0 R >>";
  const page = {
    resources,
    content: "BT /Metadata 18 Tf (Text) Tj ET /Thumb Do",
    entries: "/Annots [5 0 R]",
  };
  const catalog =
    `/Dests << /Metadata [${pageRef(0)} /Fit] /Author << /D [${pageRef(0)} /Fit] >> >> /AcroForm << /Fields [6 0 R] >> ` +
    "/StructTreeRoot << /RoleMap << /Type /P /Author /P /Metadata /Span /Creator /P >> >>";
  const objects = {
    4: stream("/Subtype /Form /BBox [0 0 99 99]", "50 50 40 40 re f"),
    5: "<< /Subtype /Widget /Rect [0 0 9 9] /T (child) /Parent 6 0 R >>",
    6: "<< /FT /Tx /T (parent) /Kids [5 0 R] >>",
  };
  const pdf = pagePdf([page], { objects, catalog });
  const { present, output } = await clean(pdf);
  const keysIn = (bytes) =>
    searchableText(bytes)
      .match(/\/(Metadata|PieceInfo|Thumb|OPI|Author|Creator|T)\b/g)
      .sort();
  expect(present).toEqual([]);
  expect(keysIn(output)).toEqual(keysIn(pdf));
});

test("a glyph called Metadata and a picture's real description stay", async () => {
  const objects = {
    3: "<< /Type /Font /Subtype /Type3 /CharProcs << /Metadata 4 0 R >> >>",
    4: stream("", "500 0 d0"),
  };
  const catalog = "/StructTreeRoot << /K << /S /Figure /Alt (The icon of C:\\\\a.png) >> >>";
  const { present, output } = await clean(textPdf(1, { objects, catalog }));
  expect(present).toEqual([]);
  expect(searchableText(output)).toMatch(/The icon of[^]*500 0 d0/);
});

test("a comment keeps its words, and the row says so", async () => {
  const { output, notes } = await clean(await pdfHiding("SECRET", ["a comment's author"]));
  const comment = (await loaded(output)).getPage(0).node.Annots().lookup(0);
  expect(comment.lookup(PDFName.of("Contents")).decodeText()).toBe("A remark");
  expect(notes).toEqual(["commentsStay"]);
});

test("an attachment keeps its bytes, and the row says so", async () => {
  const { output, notes } = await clean(await pdfHiding("SECRET", ["an attachment's date"]));
  expect(output.includes("attached words")).toBe(true);
  expect(notes).toEqual(["attachmentsStay"]);
});

test("a signature keeps its dictionary, and loses its certificate and its signer's details", async () => {
  const details =
    "/Name (SECRET) /Location (SECRET) /M (SECRET) /Reason (SECRET) /Prop_Build << /App /SECRET >> /Cert (SECRET) >>";
  const { output, notes, present } = await clean(signedPdf(SIGNATURE.replace(">>", details)));
  expect(searchableText(output)).not.toMatch(/SECRET|3082abcd/);
  expect(searchableText(output)).toMatch(/\/V \d+ 0 R[^]*\/ByteRange[^>]*\/Contents<00>/);
  expect(present).toEqual(["location", "dates", "author", "software", "xmp"]);
  expect(notes).toEqual(["signatureBroken"]);
  expect(await clean(output)).toMatchObject({ isSigned: false, notes: ["alreadyClean"] });
});

test("a PDF/A file is noted as one", async () => {
  const objects = { 4: stream("/Type /Metadata /Subtype /XML", xmpPacket({ "pdfaid:part": "2" })) };
  expect((await clean(textPdf(1, { objects, catalog: "/Metadata 4 0 R" }))).notes).toEqual(["pdfA"]);
});

test("an embedded photo's coded data is copied", async () => {
  const photo = await barePhoto();
  const { output } = await clean(photoPdf(jpegImage(withExif(photo, "SECRET"), 16, 16)));
  expect(Buffer.from((await readPdf(output)).images[0][0].data)).toEqual(photo);
});

test("a JPEG 2000 picture's coded data is copied", async () => {
  const entries = "/Subtype /Image /Width 8 /Height 8 /Filter /JPXDecode";
  const { output } = await clean(photoPdf(stream(entries, jpeg2000({ comment: "Encoder" }))));
  expect(output.includes(jpeg2000({ comment: "       " }))).toBe(true);
  expect((await renderPage(output)).data.at(-200 * 4)).toBe(128);
});

test("a file with a photo that cannot be read is skipped, not called clean", async () => {
  const broken = withExif(await barePhoto(), "SECRET").subarray(0, 200);
  const row = await clean(photoPdf(jpegImage(broken, 16, 16)));
  expect(row).toMatchObject({ status: "skipped", reason: "unsupportedStructure", output: null });
});

test("text that looks like an inline photo is left alone", async () => {
  const words = "BI /F /DCT ID words EI";
  const { output } = await clean(pagePdf([{ content: `BT /F1 9 Tf (${words}) Tj ET` }]));
  expect((await readPdf(output)).texts).toEqual([words]);
});

test.each([
  [
    "a drawing's scale",
    { entries: "/VP [<< /BBox [0 0 9 9] /Measure << /Subtype /RL /R (1 cm = 1 m) >> >>]" },
    "1 cm = 1 m",
  ],
  [
    "a web link",
    { entries: "/Annots [<< /Subtype /Link /A << /URI (https://a.org/home/b) >> >>]" },
    "a.org/home/b",
  ],
  ["a typed path", { entries: "/Annots [<< /FT /Tx /T (a) /V (/home/ann/a.txt) >>]" }, "/home/ann/a.txt"],
  [
    "a review's state",
    { entries: "/Annots [<< /Subtype /Popup /Rect [0 0 9 9] /State (Accepted) >>]" },
    "Accepted",
  ],
  [
    "a check box's own states",
    { entries: "/Annots [<< /FT /Btn /AP << /N << /Mine 101 0 R >> >> >>]" },
    "/Mine",
  ],
  [
    "an ink's name",
    {
      resources: "/ColorSpace << /C [/DeviceN [/Ink] /DeviceGray null << /Colorants << /Mine null >> >>] >>",
    },
    "/Mine",
  ],
  [
    "a halftone for each ink",
    { resources: "/ExtGState << /G << /HT << /HalftoneType 5 /Mine << >> >> >> >>" },
    "/Mine",
  ],
  [
    "a font with the wrong type",
    { resources: "/Font << /F1 << /Type /XObject /BaseFont /Mine >> /F2 3 0 R >>" },
    "/Mine",
  ],
])("%s is no finding, and stays in both modes", async (_, page, kept) => {
  const pdf = pagePdf([page]);
  const { present, output } = await clean(pdf);
  expect(present).toEqual([]);
  for (const result of [output, (await compress(pdf)).output]) expect(searchableText(result)).toContain(kept);
});

test.each(["/ProcSet [/PDF]", "/Flipped true", "/PageNumber 12", "/Notes ()"])(
  "%s on a page goes without a finding",
  async (entries) => {
    const { present, output } = await clean(pagePdf([{ entries }]));
    expect(present).toEqual([]);
    expect(output.includes(entries.split(" ")[0])).toBe(false);
  },
);

test("a page that a destination reaches first is still cleaned as a page", async () => {
  const catalog = `/OpenAction [${pageRef(0)} /Fit]`;
  const { output } = await clean(pagePdf([{ entries: "/URI (SECRET)" }], { catalog }));
  expect(output.includes("SECRET")).toBe(false);
  expect((await readPdf(output)).texts).toEqual(["Page 1"]);
});

test("a page that is only a template, and a tag's attributes from another standard, stay", async () => {
  const catalog =
    "/OpenAction [4 0 R /Fit] /Names << /Templates << /Names [(t) 4 0 R] >> >> " +
    "/StructTreeRoot << /K << /S /P /A << /O /CSS-3.00 /font-size (Large) >> >> >>";
  const objects = { 4: "<< /Type /Page /Contents 5 0 R >>", 5: stream("", "(Spare) Tj") };
  const { present, output } = await clean(textPdf(1, { catalog, objects }));
  expect(present).toEqual([]);
  expect(output.toString("latin1")).toMatch(/Large[^]*Spare/);
});

test("a page that the tree lists through another reference is not taken for a deleted one", async () => {
  const objects = { 2: "<< /Type /Pages /Count 1 /Kids [4 0 R] >>", 4: pageRef(0) };
  const pdf = textPdf(1, { objects, catalog: `/OpenAction [${pageRef(0)} /Fit]` });
  for (const mode of [clean, compress])
    expect(searchableText((await mode(pdf)).output)).toContain("(Page 1)");
});

test("a file is rejected where a stray token may have made a needed key look like a private one's value", async () => {
  const withFont = (entries) => clean(textPdf(1, { objects: { 3: `<< /Subtype /Type1 ${entries} >>` } }));
  expect(await withFont("stray /Helvetica /Encoding /WinAnsiEncoding")).toMatchObject({ reason: "damaged" });
  expect(await withFont("/BaseFont /Arial Bold /Owner (Ann)")).toMatchObject({ status: "done" });
});

test("the first value of a repeated key goes", async () => {
  const { output } = await clean(textPdf(1, { catalog: "/Lang (SECRET) /Lang (en)" }));
  expect(output.toString("latin1")).toMatch(/\/Pages 2 0 R\/Lang\(en\)>>/);
});

test("an object that turns out to be a second thing keeps the keys of both", async () => {
  const options = { catalog: "/MarkInfo 4 0 R", objects: { 4: "<< /Marked true /ca 0.5 /By (SECRET) >>" } };
  const { output } = await clean(pagePdf([{ resources: "/ExtGState << /G 4 0 R >>" }], options));
  expect(output.toString("latin1")).toContain("<</Marked true/ca 0.5>>");
  const ownResources = `<< /Type /Page /Parent 2 0 R /Contents 101 0 R /Resources ${pageRef(0)} /Font << /F1 3 0 R >> >>`;
  const row = await clean(textPdf(1, { objects: { 100: ownResources } }));
  expect(row.output.toString("latin1")).toMatch(/\/Font << \/F1[^]*Helvetica/);
});

test.each([
  ["[0 0 200 100]", ["croppedPartsStay"]],
  ["[200 200 50 0]", ["croppedPartsStay"]],
  ["[0.0 0.4 200.0 300]", []],
])("a crop box of %s gives the notes %j", async (box, notes) => {
  expect((await clean(pagePdf([{}, { entries: `/CropBox ${box}` }]))).notes).toEqual([
    "alreadyClean",
    ...notes,
  ]);
});

describe("a cleaned file is at most 2% larger", () => {
  const picture = (create) =>
    sharp({ create: { width: 400, height: 400, channels: 3, ...create } }).jpeg({ optimiseCoding: false });
  const blank = async () => withExif(await picture({ background: "white" }).toBuffer(), "SECRET");
  const noise = async () =>
    withExif(await picture({ noise: { type: "gaussian", mean: 128, sigma: 20 } }).toBuffer(), "SECRET");
  const inlinePdf = (toStream, filter, data) =>
    pagePdf([
      {
        content: toStream(
          "",
          `99 0 0 99 0 0 cm BI /W 400 /H 400 /BPC 8 /CS /RGB /F ${filter} ID ${data}\nEI`,
        ),
      },
    ]);
  const entries =
    "/Subtype /Image /Width 400 /Height 400 /BitsPerComponent 8 /ColorSpace /DeviceRGB /Filter [/FlateDecode /DCTDecode]";

  test.each([
    ["a deflated photo", async () => photoPdf(stream(entries, deflateSync(await blank())))],
    [
      "an inline photo in a deflated page",
      async () => inlinePdf(flateStream, "/DCT", (await blank()).toString("latin1")),
    ],
    ["an inline photo in ASCII85", async () => inlinePdf(stream, "[/A85 /DCT]", ascii85(await noise()))],
    [
      "an inline photo in hexadecimal",
      async () => inlinePdf(stream, "[/AHx /DCT]", `${(await noise()).toString("hex")}>`),
    ],
  ])("with %s", async (_, make) => {
    const pdf = await make();
    const { output, present } = await clean(pdf);
    expect(present).toContain("location");
    expect(output.length).toBeLessThanOrEqual(1.02 * pdf.length);
    expect((await renderPage(output)).data.equals((await renderPage(pdf)).data)).toBe(true);
  });
});

test("a stale reference to an object stream does not bring its objects along", async () => {
  const objects = { 4: flateStream("/Type /ObjStm /N 1 /First 4", "9 0 << /Author (SECRET) >>") };
  const { output } = await clean(textPdf(1, { objects, catalog: "/Outlines 4 0 R" }));
  expect(searchableText(output)).not.toMatch(/SECRET|ObjStm/);
});

describe("Compress and the document's XMP", () => {
  const compressed = async (packet) => {
    const objects = { 4: stream("/Type /Metadata /Subtype /XML", packet), 5: "<< /Author (Ann) >>" };
    return searchableText(
      (await compress(textPdf(1, { objects, catalog: "/Metadata 4 0 R", trailer: "/Info 5 0 R" }))).output,
    );
  };
  const kept = { "dc:title": ["Report"], "pdfaid:part": "2" };

  test("the position and place names go, and all else stays", async () => {
    const place = {
      "exif:GPSLatitude": "10,30N",
      "exif:GPSAltitude": "9/1",
      "photoshop:City": ["Town"],
      "dc:LocationShown": ["Park"],
    };
    const text = await compressed(xmpPacket({ ...place, ...kept }));
    expect(text.replace(/\s+/g, "")).toContain(xmpPacket(kept).toString("latin1").replace(/\s+/g, ""));
    expect(text).toContain("(Ann)");
  });

  test("a packet with no type, under a program's own key, loses its location too", async () => {
    const objects = { 4: flateStream("", xmpPacket({ "photoshop:City": ["Exampleton"], ...kept })) };
    const text = searchableText((await compress(textPdf(1, { objects, catalog: "/Own 4 0 R" }))).output);
    expect([text.includes("Exampleton"), text.includes("Report")]).toEqual([false, true]);
  });

  test("a packet that cannot be edited goes whole", async () => {
    const text = await compressed(Buffer.from(xmpPacket({ "photoshop:City": "Town" }).toString(), "utf16le"));
    expect(text.replace(/\0/g, "")).not.toContain("Town");
  });
});

test("of two objects of the same form, each leads to its own cleaning", async () => {
  const objects = {
    4: "<< /Subtype /Link /A 6 0 R >>",
    5: "<< /Subtype /Link /A 7 0 R >>",
    6: "<< /S /Named >>",
    7: "<< /S /Named /By (SECRET) >>",
    8: "<< /ByteRange [0] /Contents < 0000> >>",
    9: "<< /ByteRange [0] /Contents < 3082> >>",
  };
  const entries = "/Annots [4 0 R 5 0 R << /FT /Sig /V 8 0 R >> << /FT /Sig /V 9 0 R >>]";
  const { output } = await clean(pagePdf([{ entries }], { objects }));
  expect(output.toString("latin1")).not.toMatch(/SECRET|3082/);
});
