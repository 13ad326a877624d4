import { PDFName } from "pdf-lib";
import sharp from "sharp";

import { clean, compress } from "@/tests/support/engine";
import { xmpPacket } from "@/tests/support/exif";
import { flateStream, pagePdf, renderPage, searchableText, stream, textPdf } from "@/tests/support/pdf";
import { ascii85, barePhoto, withExif } from "@/tests/support/pdfSamples";

import { loaded } from "./support";

const annotation = (subtype, entries) => `<< /Subtype /${subtype} /Rect [0 0 9 9] ${entries} >>`;
/** Object 4 is on the page. */
const annotated = (first, objects = {}, catalog = "") =>
  pagePdf([{ entries: "/Annots [4 0 R]" }], { objects: { 4: first, ...objects }, catalog });
const inUtf16 = (text) => `<${Buffer.from(`\ufeff${text}`, "utf16le").swap16().toString("hex")}>`;

async function cleaned(pdf) {
  const { status, present, output } = await clean(pdf);
  expect(status).toBe("done");
  expect((await clean(output)).output.equals(output)).toBe(true);
  return { present, output, text: searchableText(output).replace(/\0/g, "") };
}

test.each([
  ["a Hide action", "/OpenAction << /S /Hide /T 4 0 R >>"],
  ["a tag", "/StructTreeRoot << /K << /S /Annot /K 4 0 R >> >>"],
  ["a list of roles", "/StructTreeRoot << /RoleMap 4 0 R >>"],
  ["a thread", "/Threads [4 0 R]"],
  ["a player", "/Requirements [4 0 R]"],
])("a comment that %s also points at loses its author and date", async (_, catalog) => {
  const { present, text } = await cleaned(
    annotated(annotation("Text", "/T (SECRET) /M (SECRET)"), {}, catalog),
  );
  expect([present, text.includes("SECRET")]).toEqual([["dates", "author"], false]);
});

test("a text that is met before it is known to be a title is still cut", async () => {
  const catalog = "/Lang 4 0 R /Outlines << /First 5 0 R >>";
  const objects = { 4: "(/home/SECRET/a.pdf)", 5: "<< /Next 6 0 R >>", 6: "<< /Title 4 0 R >>" };
  expect((await cleaned(textPdf(1, { catalog, objects }))).text).not.toContain("SECRET");
});

test("of tags that differ only in their numbers, each leads to its own cleaning", async () => {
  const tags = { 4: "<< /S /P /A 6 0 R >>", 5: "<< /S /P /A 7 0 R >>" };
  const objects = { ...tags, 6: "<< /O /Layout >>", 7: "<< /O /Layout /By (SECRET) >>" };
  const pdf = textPdf(1, { catalog: "/StructTreeRoot << /K [4 0 R 5 0 R] >>", objects });
  expect((await cleaned(pdf)).text).not.toContain("SECRET");
});

const RICH =
  '<body xfa:APIVersion="SECRET:21.7" xfa:spec="2.0.2"><a href=\'file:///home/SECRET/a.ods\'>See APIVersion="1"</a></body>';

test.each([
  ["a string", "/RC 5 0 R", `(${RICH})`],
  ["UTF-16", "/RC 5 0 R", inUtf16(RICH)],
  ["a stream", "/RC 5 0 R", flateStream("", RICH)],
  ["a field's value", "/FT /Tx /RV 5 0 R", stream("", RICH)],
])("rich text in %s loses its program and its folders, and keeps its words", async (_, entries, rich) => {
  const { present, text } = await cleaned(annotated(annotation("FreeText", entries), { 5: rich }));
  expect(present).toEqual(["software", "xmp"]);
  expect(text).toContain('<body xfa:spec="2.0.2"><a href=\'a.ods\'>See APIVersion="1"</a></body>');
});

test("a review's state stays, without the line that names who set it", async () => {
  const entries = "/State (Accepted) /StateModel (Review) /Contents (Accepted set by SECRET) /RC (SECRET)";
  const { present, text } = await cleaned(annotated(annotation("Text", entries)));
  expect([present, text.includes("SECRET"), text.includes("/State(Accepted)")]).toEqual([
    ["author"],
    false,
    true,
  ]);
});

test("destinations whose names are strings lose their folders, and stay in order and apart", async () => {
  const [first, second] = ["a", "b"].map((folder) => `(file:///home/SECRET/${folder}/index.html#top)`);
  const catalog = "/Names << /Dests << /Kids [5 0 R] >> >>";
  const objects = {
    5: `<< /Limits [(Z) ${second}] /Names [(Z) [] ${first} [100 0 R /Fit] ${second} [100 0 R /FitB]] >>`,
  };
  const { output, text } = await cleaned(
    annotated(annotation("Link", `/A << /S /GoTo /D ${second} >>`), objects, catalog),
  );
  const doc = await loaded(output);
  const look = (dict, ...keys) => keys.reduce((each, key) => each.lookup(PDFName.of(key)), dict);
  const names = look(doc.catalog, "Names", "Dests", "Names").asArray().map(String);
  const sought = String(look(doc.getPage(0).node.Annots().lookup(0), "A", "D"));
  expect(text).not.toContain("SECRET");
  expect(names.filter((_, at) => at % 2 === 0)).toEqual(["(1-index.html#top)", "(2-index.html#top)", "(Z)"]);
  expect(names[names.indexOf(sought) + 1]).toContain("/FitB");
});

test("a player finds its file under the same short name everywhere", async () => {
  const path = "C:\\\\Users\\\\SECRET\\\\a.mp4";
  const content = `/Assets << /Names [(${path}) << /F (${path}) >>] >> /Configurations [<< /Name (${path}) /Instances
    [<< /Params << /FlashVars (source=${path}&skin=C%3A%5CUsers%5CSECRET%5Cb.swf&loop=true) >> >>] >>]`;
  const { text } = await cleaned(annotated(annotation("RichMedia", `/RichMediaContent << ${content} >>`)));
  expect(text).not.toContain("SECRET");
  expect(text).toMatch(/\[\(a\.mp4\) <<\/F\(a\.mp4\)[^]*source=a\.mp4&skin=b\.swf&loop=true/);
});

test.each([
  ["a movie's title", annotation("Movie", "/T (clip)"), "<< /S /Movie /T (clip) >>", "/T(clip)"],
  [
    "a name in UTF-16",
    annotation("Text", `/NM ${inUtf16("note")}`),
    '<< /JS (getAnnot(0, "note")) >>',
    "/NM<",
  ],
  ["a name in a script's stream", annotation("Text", "/NM (note)"), "<< /JS 6 0 R >>", "/NM(note)"],
  [
    "a counted name",
    annotation("Text", "/NM (note12)"),
    "<< /JS (getAnnot(0, 'note' + n)) >>",
    "/NM(note12)",
  ],
  [
    "an attachment's name",
    annotation("FileAttachment", "/NM (x)"),
    "<< /S /GoToE /T << /P 0 /A (x) >> >>",
    "/NM(x)",
  ],
])("%s stays only where an action or script finds the annotation by it", async (_, first, action, kept) => {
  const script = flateStream("", "// it's here\nthis.getAnnot(0, 'note').hidden = true");
  const objects = { 5: action, 6: action.includes("6 0 R") ? script : null };
  const spaced = new RegExp(kept.replace(/[(<]/, " ?\\$&").replace(")", "\\)") + "[^]{0,24}>>");
  const sought = await cleaned(
    annotated(first, objects, "/Names << /JavaScript << /Names [(a) 5 0 R] >> >>"),
  );
  expect(sought.present).toEqual([]);
  expect(sought.text).toMatch(spaced);
  expect((await cleaned(annotated(first))).text).not.toMatch(spaced);
});

test("a comment's author goes even if a script names them", async () => {
  const catalog = '/OpenAction << /JS (getAnnot(0, "Ann")) >>';
  expect((await cleaned(annotated(annotation("Text", "/T (Ann)"), {}, catalog))).text).not.toMatch(/\/T ?\(/);
});

describe("a portfolio", () => {
  const cells =
    "/State (Paid) /City << /D (Shelf) >> /From (Ann) /0 (Bob) /Due (D:20260301) /GPSLatitude (10.5)";
  const pdf = textPdf(1, {
    catalog: "/Collection << /Schema << /0 << /N (Sender) >> >> >> /AF [<< /F (a) /CI 4 0 R >>]",
    objects: { 4: `<< ${cells} >>` },
  });
  const cellsIn = (bytes) => searchableText(bytes).match(/Paid|Shelf|Ann|Bob|D:2026|10\.5/g);

  test("loses its people, dates and positions in Clean", async () => {
    const { present, output } = await cleaned(pdf);
    expect([present, cellsIn(output)]).toEqual([
      ["location", "dates", "author"],
      ["Paid", "Shelf"],
    ]);
  });

  test("loses only its positions in Compress", async () => {
    expect(cellsIn((await compress(pdf)).output)).toEqual(["Paid", "Shelf", "Ann", "Bob", "D:2026"]);
  });
});

test.each([
  "factur-x:pdfa:CrossIndustryDocument:invoice:1p0#",
  "ferd:pdfa:CrossIndustryDocument:invoice:1p0#",
])("an e-invoice in the namespace %s is noted as one", async (namespace) => {
  const packet = `${xmpPacket({ "pdfaid:part": "3" })}<a xmlns:fx="urn:${namespace}"/>`;
  const pdf = textPdf(1, { objects: { 4: stream("/Type /Metadata", packet) }, catalog: "/Metadata 4 0 R" });
  expect((await clean(pdf)).notes).toEqual(["eInvoice", "pdfA"]);
});

test("an inline photo is cleaned in both modes where something else leads to the page's content first", async () => {
  const photo = withExif(await barePhoto(), "SECRET").toString("latin1");
  const content = `BI /W 16 /H 16 /BPC 8 /CS /RGB /F /DCT ID ${photo}\nEI`;
  const pdf = pagePdf([{ content }], { catalog: "/StructTreeRoot << /K << /MCID 0 /Stm 101 0 R >> >>" });
  for (const mode of [clean, compress])
    expect(searchableText((await mode(pdf)).output)).not.toContain("SECRET");
});

test("an inline photo that is written anew in ASCII85 never spells the end of an image", async () => {
  const create = { width: 400, height: 400, channels: 3, noise: { type: "gaussian", mean: 128, sigma: 40 } };
  const photo = await sharp({ create }).jpeg({ quality: 98 }).toBuffer();
  const data = ascii85(withExif(photo, "SECRET"));
  const content = `99 0 0 99 0 0 cm BI /W 400 /H 400 /BPC 8 /CS /RGB /F [/A85 /DCT] ID ${data}\nEI`;
  const pdf = pagePdf([{ content }]);
  const { output, text } = await cleaned(pdf);
  expect(ascii85(photo)).toContain("EI");
  expect(text.match(/EI/g)).toHaveLength(1);
  expect((await renderPage(output)).data.equals((await renderPage(pdf)).data)).toBe(true);
});
