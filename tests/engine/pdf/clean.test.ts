import * as fc from "fast-check";
import { PDFName } from "pdf-lib";

import { clean } from "@/tests/support/engine";
import { xmpPacket } from "@/tests/support/exif";
import {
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
  const text = searchableText(output);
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
  expect(text).not.toMatch(/\/(Info|ID|Producer|Creator|ModDate|CreationDate|Metadata)\b/);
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
