import { decodePDFRawStream, PDFName, PDFRawStream } from "pdf-lib";
import sharp from "sharp";

import { memorySource } from "@/engine/bytes/sources";
import { findMetadata } from "@/engine/pdf/clean";
import { clean, compress, inJob } from "@/tests/support/engine";
import { richExif, xmpPacket } from "@/tests/support/exif";
import { phonePhoto } from "@/tests/support/heif";
import { bytesOf, flateStream, signedPdf, textPdf } from "@/tests/support/pdf";
import { barePhoto, pdfHiding, pdfWithAttachment, withExif } from "@/tests/support/pdfSamples";
import { buildPng, chunk } from "@/tests/support/png";

import { loaded } from "./support";

const reportOn = (pdf) => inJob((job) => findMetadata(memorySource(pdf), job));

async function attachmentOf(pdf) {
  const { context } = await loaded(pdf);
  const [, stream] = context
    .enumerateIndirectObjects()
    .find(([, object]) => object instanceof PDFRawStream && object.dict.has(PDFName.of("Params")));
  const bytes = Buffer.from(decodePDFRawStream(stream).decode());
  expect(stream.dict.lookup(PDFName.of("Params")).get(PDFName.of("Size")).asNumber()).toBe(bytes.length);
  return bytes;
}

const withBadChecksum = (png) => png.fill(0, png.length - 16, png.length - 12);
const located = async () => withExif(await barePhoto(), "SECRET");

test.each([
  ["JPEG", located],
  ["PNG", () => buildPng({ before: [chunk("eXIf", richExif())] })],
  ["HEIC", () => phonePhoto()],
  ["PDF", () => pdfHiding("SECRET", ["the info dictionary", "a photo's Exif"])],
])("an attached %s is cleaned as it would be alone, and its findings count", async (_, make) => {
  const file = await make();
  const alone = await clean(file);
  const { present, output, notes } = await clean(pdfWithAttachment(file));
  expect(present).toEqual(alone.present);
  expect(notes).toEqual([]);
  expect((await attachmentOf(output)).equals(alone.output)).toBe(true);
});

test("an attachment with nothing to remove keeps its bytes, with no finding or note", async () => {
  const { output, notes } = await clean(pdfWithAttachment(textPdf(1)));
  expect(notes).toEqual(["alreadyClean"]);
  expect((await attachmentOf(output)).equals(textPdf(1))).toBe(true);
});

test.each([
  ["a spreadsheet", () => bytesOf("PK\x03\x04 cells")],
  [
    "a mail that holds a PDF",
    async () =>
      bytesOf(`From: Ann\n\n${(await pdfHiding("SECRET", ["the info dictionary"])).toString("latin1")}`),
  ],
  ["a signed PDF", () => signedPdf()],
])("%s stays as it is, and is named", async (_, make) => {
  const file = await make();
  const pdf = pdfWithAttachment(file, "Données.bin");
  const { output, notes } = await clean(pdf);
  expect(notes).toContain("attachmentsStay");
  expect([...(await reportOn(pdf)).keptAttachments]).toEqual(["Données.bin"]);
  expect((await attachmentOf(output)).equals(file)).toBe(true);
  expect(await compress(pdf)).toMatchObject({
    notes: expect.arrayContaining(["attachmentsStay"]),
    keptAttachments: ["Données.bin"],
  });
});

const converted = (format) =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } })
    .withXmp(xmpPacket({ "exif:GPSLatitude": "SECRET" }).toString())
    .toFormat(format)
    .toBuffer();

test.each([
  ["a photo that is cut off", async () => (await located()).subarray(0, -40)],
  [
    "a PNG that only cleaning finds damaged",
    () => withBadChecksum(buildPng({ before: [chunk("eXIf", richExif({ secret: "SECRET" }))] })),
  ],
  ["a TIFF", () => converted("tiff")],
  ["a WebP", () => converted("webp")],
])("the position in %s is found, and blanked where it stands in both modes", async (_, make) => {
  const file = await make();
  const pdf = pdfWithAttachment(file);
  expect(file.includes("SECRET")).toBe(true);
  expect((await clean(pdf)).present).toContain("location");
  for (const mode of [clean, compress]) {
    const blanked = await attachmentOf((await mode(pdf)).output);
    expect([blanked.length, blanked.includes("SECRET")]).toEqual([file.length, false]);
  }
});

test("an attachment's attachment is cleaned, and one below that is named", async () => {
  const twoDeep = pdfWithAttachment(pdfWithAttachment(await located(), "deep.jpg"));
  const { present, output } = await clean(twoDeep);
  expect(present).toContain("location");
  expect((await attachmentOf(await attachmentOf(output))).includes("SECRET")).toBe(false);
  expect([...(await reportOn(pdfWithAttachment(twoDeep))).keptAttachments]).toEqual(["deep.jpg"]);
});

test("attachments that unpack past their common budget stay, and are named", async () => {
  const padded = Buffer.concat([await located(), Buffer.alloc(5 * 1024 * 1024)]);
  const inner = (name) => flateStream("", pdfWithAttachment(padded, name));
  const catalog = "/AF [<< /EF << /F 4 0 R >> >> << /EF << /F 5 0 R >> >>]";
  const report = await reportOn(
    textPdf(1, { catalog, objects: { 4: inner("first.jpg"), 5: inner("second.jpg") } }),
  );
  expect(report.notes).toContain("attachmentsStay");
});

test("Compress cleans an attachment only if it holds a location", async () => {
  const authored = await pdfHiding("SECRET", ["the info dictionary"]);
  expect((await attachmentOf((await compress(pdfWithAttachment(authored))).output)).equals(authored)).toBe(
    true,
  );
  const { output, notes } = await compress(pdfWithAttachment(await located()));
  expect(notes).not.toContain("attachmentsStay");
  expect((await attachmentOf(output)).equals(await barePhoto())).toBe(true);
});
