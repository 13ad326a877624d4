import * as fc from "fast-check";
import { PDFDict, PDFName } from "pdf-lib";

import { shortAddress, shortFileName, shortLabel } from "@/engine/pdf/clean/paths";
import { clean } from "@/tests/support/engine";
import { pagePdf, stream, textPdf } from "@/tests/support/pdf";

import { loaded } from "./support";

test.each([
  ["file:///home/ann/Documents/figures.xlsx", "figures.xlsx"],
  ["FILE://localhost/Users/ann/a.html#part/two", "a.html#part/two"],
  ["file:///C:%5CUsers%5Cann%5Ca.doc", "a.doc"],
  ["C:\\Users\\ann\\C# notes\\a.doc", "a.doc"],
  ["d:/ann/a.doc", "a.doc"],
  ["\\\\server\\ann\\a.doc", "a.doc"],
  ["smb://server/ann/a.doc", "a.doc"],
  ["~ann/a.doc", "a.doc"],
  ["/Volumes/Ann's disk/a.doc", "a.doc"],
  ["../../../home/ann/a.doc", "a.doc"],
  ["../../ann/Documents/a.doc", "a.doc"],
  ["Macintosh HD:Users:ann:a.png", "a.png"],
  ["file:///home/ann/Reports/", "Reports"],
  ["file:///home/ann/", ""],
])("the address %s becomes %j", (path, short) => {
  expect([shortAddress(path), shortFileName(path), shortAddress(short)]).toEqual([short, short, short]);
});

test.each([
  "https://example.org/home/ann/a.html",
  "https://example.org/?from=file:///a/b.txt",
  "mailto:ann@example.org",
  "chapters/two.pdf",
  "../../volume2/two.pdf",
  "home/news/index.html",
])("the address %s stays", (address) => {
  expect([shortAddress(address), shortFileName(address), shortLabel(address)]).toEqual([
    address,
    address,
    address,
  ]);
});

test("an absolute path is local in a file's name, and not in a link", () => {
  expect([shortFileName("/D/ann/a.pdf"), shortAddress("/wiki/Path")]).toEqual(["a.pdf", "/wiki/Path"]);
});

test.each([
  ["Microsoft Word - C:\\Users\\ann\\a.doc", "Microsoft Word - a.doc"],
  ["/home/ann/scans/1", "1"],
  ["A cat\rD:\\ann\\cat.png", "A cat\rcat.png"],
  ["/usr/bin/ls", "/usr/bin/ls"],
  ["C:\\Windows\\System32", "C:\\Windows\\System32"],
  ["Plan A: input/output.txt", "Plan A: input/output.txt"],
  ["The main file: src/app/main.c", "The main file: src/app/main.c"],
  ["Work/home/school.", "Work/home/school."],
])("the title %j becomes %j", (title, short) => {
  expect(shortLabel(title)).toBe(short);
});

test("cutting a path twice changes nothing more", () => {
  const pieces = [
    "file:",
    "C:",
    "/",
    "\\",
    "%5C",
    "..",
    "Users",
    "home",
    "ann",
    "a.doc",
    "#",
    ":",
    " ",
    "~",
    "\r",
  ];
  const paths = fc
    .array(fc.constantFrom(...pieces), { maxLength: 14, size: "max" })
    .map((parts) => parts.join(""));
  for (const shorten of [shortAddress, shortFileName, shortLabel]) {
    const isStable = (path) => shorten(shorten(path)) === shorten(path);
    fc.assert(fc.property(paths, isStable), { seed: 1, numRuns: 3000 });
  }
});

test("a title keeps its encoding", async () => {
  const title = Buffer.from("\ufeffC:\\Users\\ann\\見積 (1)č.pdf", "utf16le").swap16().toString("hex");
  const { output } = await clean(textPdf(1, { catalog: `/Outlines << /First << /Title <${title}> >> >>` }));
  const outlines = (await loaded(output)).catalog.lookup(PDFName.of("Outlines"));
  expect(outlines.lookup(PDFName.of("First")).lookup(PDFName.of("Title")).decodeText()).toBe("見積 (1)č.pdf");
});

test("attachments whose names become equal all stay, apart and in order", async () => {
  const file = (name) => `(${name}) << /F (${name}) /EF << /F 4 0 R >> >>`;
  const objects = {
    4: stream("", "words"),
    5: `<< /Limits [(/home/ann/b.txt) (/home/ann/z.txt)] /Names [${file("/home/ann/b.txt")} ${file("/home/ann/z.txt")}] >>`,
    6: `<< /Limits [(a.txt) (b.txt)] /Names [${file("a.txt")} ${file("b.txt")}] >>`,
  };
  const catalog = "/Names << /EmbeddedFiles << /Kids [5 0 R 6 0 R] >> >>";
  const { output } = await clean(pagePdf([{}], { objects, catalog }));
  const names = ["Names", "EmbeddedFiles", "Names"].reduce(
    (dict, key) => dict.lookup(PDFName.of(key)),
    (await loaded(output)).catalog,
  );
  const texts = names
    .asArray()
    .map((item) => (item instanceof PDFDict ? item.get(PDFName.of("F")) : item).decodeText());
  expect(texts).toEqual(["2 b.txt", "b.txt", "a.txt", "a.txt", "b.txt", "b.txt", "z.txt", "z.txt"]);
  expect(output.includes("ann")).toBe(false);
});

test("destinations that are called after paths stay apart, and links still find them", async () => {
  const [first, second] = ["a", "b"].map(
    (folder) => `/file#3a#2f#2f#2fhome#2fann#2f${folder}#2findex.html#23top`,
  );
  const entries = `/Annots [<< /Subtype /Link /Dest ${second.replaceAll("#2f", "#2F")} >>]`;
  const catalog = `/Dests << ${first} [100 0 R /Fit] ${second} [100 0 R /FitB] >>`;
  const { output, present } = await clean(pagePdf([{ entries }], { catalog }));
  const doc = await loaded(output);
  const name = doc.getPage(0).node.Annots().lookup(0).get(PDFName.of("Dest"));
  const destinations = doc.catalog.lookup(PDFName.of("Dests"));
  expect(destinations.keys().map((key) => key.decodeText())).toEqual([
    "1-index.html#top",
    "2-index.html#top",
  ]);
  expect(String(destinations.lookup(name).get(1))).toBe("/FitB");
  expect(present).toEqual(["xmp"]);
});
