import { deflateSync } from "node:zlib";

import sharp from "sharp";

import { richExif, withExifPrefix, xmpPacket } from "./exif";
import { displayProfile } from "./icc";
import { profileSegment, withSegments } from "./jpeg";
import {
  buildPdf,
  bytesOf,
  flateStream,
  jpegImage,
  pageObjects,
  pageRef,
  SIGNATURE,
  stream,
  textPdf,
  textContent,
} from "./pdf";

const PHOTO_PX = 16;

export function barePhoto() {
  const pixels = Buffer.from(Array.from({ length: PHOTO_PX * PHOTO_PX * 3 }, (_, i) => (i * 7) % 256));
  return sharp(pixels, { raw: { width: PHOTO_PX, height: PHOTO_PX, channels: 3 } })
    .jpeg()
    .toBuffer();
}

/** A photo whose Exif holds a position, a device and `secret`. */
export function withExif(photo, secret) {
  const exif = withExifPrefix(richExif({ secret }));
  const header = Buffer.of(0xff, 0xe1, (exif.length + 2) >> 8, exif.length + 2);
  return Buffer.concat([photo.subarray(0, 2), header, exif, photo.subarray(2)]);
}

export function ascii85(bytes) {
  let text = "";
  for (let at = 0; at < bytes.length; at += 4) {
    const group = bytes.subarray(at, at + 4);
    const value = Buffer.concat([group], 4).readUInt32BE();
    const digits = [4, 3, 2, 1, 0].map((power) => 33 + (Math.floor(value / 85 ** power) % 85));
    text += String.fromCharCode(...digits.slice(0, group.length + 1));
  }
  return `${text}~>`;
}

/** Valid LZW that never uses its table: nine-bit literals, with a clear code before the codes would widen. */
export function lzw(bytes) {
  const codes = [...bytes].flatMap((byte, index) => (index % 200 === 0 ? [256, byte] : [byte]));
  const bits = [...codes, 257].map((code) => code.toString(2).padStart(9, "0")).join("");
  return Buffer.from(bits.match(/.{1,8}/g).map((byte) => parseInt(byte.padEnd(8, "0"), 2)));
}

function jp2Box(type, ...parts) {
  const box = Buffer.concat([Buffer.alloc(4), bytesOf(type), ...parts.map(bytesOf)]);
  box.writeUInt32BE(box.length);
  return box;
}

/** An 8 by 8 mid-grey JPEG 2000 picture: one tile with one empty packet. */
export function jpeg2000({ boxes = [], comment, profile } = {}) {
  const hex = (text) => Buffer.from(text.replace(/ /g, ""), "hex");
  const size =
    "ff51 0029 0000 00000008 00000008 00000000 00000000 00000008 00000008 00000000 00000000 0001 070101";
  const codestream = [
    hex(`ff4f ${size} ff52 000c 00 00 0001 00 00 04 04 00 01 ff5c 0004 40 40`),
    comment ? Buffer.concat([Buffer.of(0xff, 0x64, 0, comment.length + 4, 0, 1), bytesOf(comment)]) : "",
    hex("ff90 000a 0000 0000000f 00 01 ff93 00 ffd9"),
  ];
  return Buffer.concat([
    jp2Box("jP  ", hex("0d0a870a")),
    jp2Box("ftyp", "jp2 \0\0\0\0jp2 "),
    jp2Box(
      "jp2h",
      jp2Box("ihdr", hex("00000008 00000008 0001 07 07 00 00")),
      jp2Box("colr", hex("010000 00000011")),
      profile ? jp2Box("colr", hex("020000"), profile) : "",
    ),
    ...boxes,
    jp2Box("jp2c", ...codestream),
  ]);
}

const xmp = (secret) => flateStream("/Type /Metadata /Subtype /XML", xmpPacket({ "dc:creator": [secret] }));
const picture = (filter, data, px = PHOTO_PX, colours = "DeviceRGB") =>
  stream(
    `/Subtype /Image /Width ${px} /Height ${px} /BitsPerComponent 8 /ColorSpace /${colours} /Filter ${filter}`,
    data,
  );
const jpx = (parts) => picture("/JPXDecode", jpeg2000(parts), 8, "DeviceGray");
const figure = (entries) => stream(`/Subtype /Form /BBox [0 0 1 1] ${entries}`, "0 0 1 rg 0 0 1 1 re f");
const comment = (entries) =>
  `<< /Subtype /Square /Rect [10 10 40 40] /C [1 0 0] /Contents (A remark) ${entries} >>`;
const inline = (filter, data) =>
  `q 30 0 0 30 150 10 cm BI /W ${PHOTO_PX} /H ${PHOTO_PX} /BPC 8 /CS /RGB /F ${filter} ID ${data}\nEI Q`;

const link = (action) => `<< /Subtype /Link /Rect [0 0 9 9] /A << ${action} >> >>`;
const attached = (name, data) =>
  `<< /Subtype /FileAttachment /Rect [50 10 60 20] /Contents (${name}) /FS << /F (${name}) /UF (${name}) /EF << /F ${data} >> >> >>`;
const geographic = (secret) => `/Measure << /Subtype /GEO /GPTS [10.5 20.5] /GCS << /WKT (${secret}) >> >>`;

/** One page, with `file` attached under `name`. */
export function pdfWithAttachment(file, name = "file") {
  return textPdf(1, {
    catalog: `/Names << /EmbeddedFiles << /Names [(a) << /F (${name}) /EF << /F 4 0 R >> >>] >> >>`,
    objects: { 4: flateStream(`/Params << /Size ${file.length} >>`, file) },
  });
}

/**
 * Each place where a PDF can hide `secret`, with the category that reports it. `add` makes an indirect object.
 * A place gives text for the `catalog`, `page`, `trailer` or `content`, something `drawn` or `undrawn`, an `annotation`,
 * an `earlier` revision's trailer, or bytes `before` or `after` the file.
 */
export const HIDING_PLACES = {
  "the info dictionary": [
    "author",
    (secret, add) => ({ trailer: `/Info ${add(`<< /Author (${secret}) >>`)}` }),
  ],
  "the file identifier": ["xmp", (secret) => ({ trailer: `/ID [(${secret}) (${secret})]` })],
  "a private trailer entry": ["xmp", (secret) => ({ trailer: `/DocChecksum /${secret}` })],
  "the document's XMP": ["author", (secret, add) => ({ catalog: `/Metadata ${add(xmp(secret))}` })],
  "a page's XMP under an escaped key": [
    "author",
    (secret, add) => ({ page: `/Met#61data ${add(xmp(secret))}` }),
  ],
  "a figure's XMP": ["author", (secret, add) => ({ drawn: figure(`/Metadata ${add(xmp(secret))}`) })],
  "XMP in marked content's properties": [
    "author",
    (secret, add) => ({
      drawn: figure(`/Resources << /Properties << /MC0 << /Metadata ${add(xmp(secret))} >> >> >>`),
    }),
  ],
  "a placed file's name and untyped XMP": [
    "author",
    (secret, add) => {
      const packet = add(flateStream("", xmpPacket({ "dc:creator": [secret] })));
      return {
        drawn: figure(
          `/Resources << /Properties << /MC0 << /Title (${secret}.eps) /Creator (Editor) /Metadata ${packet} >> >> >>`,
        ),
      };
    },
  ],
  "untyped XMP and private data in a layer's properties": [
    "author",
    (secret, add) => {
      const packet = add(flateStream("", xmpPacket({ "dc:creator": [secret] })));
      const entries = `/Visible true /Metadata ${packet} /PieceInfo << /Editor << /Private (${secret}) >> >>`;
      return { drawn: figure(`/Resources << /Properties << /MC0 << ${entries} >> >> >>`) };
    },
  ],
  "a picture's path given as its description": [
    "xmp",
    (secret) => ({
      catalog: `/StructTreeRoot << /K << /S /Figure /Alt (C:\\\\Users\\\\${secret}\\\\a.png) >> >>`,
    }),
  ],
  "XMP under a key of its own": [
    "author",
    (secret, add) => ({ drawn: figure(`/Packet ${add(xmp(secret))}`) }),
  ],
  "an editor's private data": [
    "xmp",
    (secret, add) => ({ page: `/PieceInfo << /Editor << /Private ${add(flateStream("", secret))} >> >>` }),
  ],
  "a page's thumbnail": [
    "thumbnail",
    (secret, add) => ({ page: `/Thumb ${add(stream(`/Width ${secret.length} /Height 1`, secret))}` }),
  ],
  "a private catalog entry": ["xmp", (secret) => ({ catalog: `/ACME_Tracking (${secret})` })],
  "a private page entry": ["xmp", (secret) => ({ page: `/ACME_Scanner << /Serial (${secret}) >>` })],
  "a figure's source path": [
    "xmp",
    (secret) => ({ drawn: figure(`/PTEX.FileName (/home/${secret}/a.pdf)`) }),
  ],
  "a figure's info": [
    "software",
    (secret, add) => ({
      drawn: figure(`/PTEX.InfoDict ${add(`<< /Creator (${secret}) /Title (${secret}) >>`)}`),
    }),
  ],
  "a comment's author": [
    "author",
    (secret, add) => ({ annotation: add(comment(`/T ${add(`(${secret})`)}`)) }),
  ],
  "the author of a comment that has no place": [
    "author",
    (secret, add) => ({ annotation: add(`<< /Type /Annot /Subtype ${add("/Ink")} /T (${secret}) >>`) }),
  ],
  "a direct comment's dates": [
    "dates",
    (secret) => ({ annotation: comment(`/M (${secret}) /CreationDate (${secret})`) }),
  ],
  "Apple's copy of a comment": [
    "xmp",
    (secret, add) => ({ annotation: add(comment(`/AAPL:AKExtras << /A (${secret}) >>`)) }),
  ],
  "an attachment's date": [
    "dates",
    (secret, add) => {
      const file = add(stream(`/Type /EmbeddedFile /Params << /ModDate (${secret}) >>`, "attached words"));
      return {
        catalog: `/Names << /EmbeddedFiles << /Names [(a) << /F (a.txt) /EF << /F ${file} >> >>] >> >>`,
      };
    },
  ],
  "a private entry of a form": ["xmp", (secret) => ({ drawn: figure(`/Origin (${secret})`) })],
  "another dictionary's key in a form": ["xmp", (secret) => ({ drawn: figure(`/Title (${secret})`) })],
  "a private entry of an untyped font": [
    "xmp",
    (secret, add) => ({
      drawn: figure(`/Resources ${add(`<< /Font << /A ${add(`<< /Owner /${secret} >>`)} >> >>`)}`),
    }),
  ],
  "a private entry of a comment's appearance": [
    "xmp",
    (secret, add) => ({
      annotation: comment(`/AP << /N ${add(stream(`/BBox [0 0 1 1] /By (${secret})`, ""))} >>`),
    }),
  ],
  "a private entry of a parent field": [
    "xmp",
    (secret, add) => ({
      annotation: `<< /Subtype /Widget /Rect [0 0 0 0] /Parent ${add(`<< /FT /Tx /FilledBy (${secret}) >>`)} >>`,
    }),
  ],
  "a private entry of a tag's attributes": [
    "xmp",
    (secret) => ({
      catalog: `/StructTreeRoot << /K << /S /P /A [<< /O /Layout /SetBy (${secret}) >>] >> >>`,
    }),
  ],
  "a deleted page that a link points at": [
    "xmp",
    (secret, add) => ({
      annotation: link(
        `/S /GoTo /D [${add(`<< /Type /Page /Parent 2 0 R /Contents ${add(stream("", textContent(secret)))} >>`)} /Fit]`,
      ),
    }),
  ],
  "a comment's identifier": ["xmp", (secret) => ({ annotation: comment(`/NM (${secret})`) })],
  "a layer's user": [
    "author",
    (secret, add) => ({
      drawn: figure(`/OC ${add(`<< /Type /OCG /Usage << /User << /Name (${secret}) >> >> >>`)}`),
    }),
  ],
  "a layer's creator": [
    "software",
    (secret, add) => ({
      catalog: `/OCProperties << /OCGs [${add(`<< /Usage << /CreatorInfo << /Creator (${secret}) >> >> >>`)}] /D << /Creator (${secret}) >> >>`,
    }),
  ],
  "a link to a local file": [
    "xmp",
    (secret, add) => ({ annotation: link(`/S /URI /URI ${add(`(file:///home/${secret}/a.ods)`)}`) }),
  ],
  "a remote destination": [
    "xmp",
    (secret) => ({ annotation: link(`/S /GoToR /D [0 /Fit] /F << /F (/D/${secret}/a.pdf) >>`) }),
  ],
  "a launch action": [
    "xmp",
    (secret) => ({
      annotation: link(
        `/S /Named /Next [<< /S /Launch /Win << /F (D:/${secret}/a.doc) /D (D:/${secret}) >> >>]`,
      ),
    }),
  ],
  "a bookmark that is a path": [
    "xmp",
    (secret, add) => ({
      catalog: `/Outlines << /First ${add(`<< /Title (/Users/${secret}/scan.pdf) >>`)} >>`,
    }),
  ],
  "an attachment's path": [
    "xmp",
    (secret, add) => ({ annotation: attached(`/Users/${secret}/a.txt`, add(stream("", "words"))) }),
  ],
  "an attached photo's Exif": [
    "location",
    (secret, add, { photo }) => ({
      annotation: attached("a.jpg", add(flateStream("", withExif(photo, secret)))),
    }),
  ],
  "a map's viewport": [
    "location",
    (secret) => ({ page: `/VP [<< /Name (${secret}) ${geographic(secret)} >>]` }),
  ],
  "a map's older registration": [
    "location",
    (secret) => ({ page: `/LGIDict << /Description (${secret}) >>` }),
  ],
  "a figure's place on a map": ["location", (secret) => ({ drawn: figure(geographic(secret)) })],
  "a position in the document's XMP": [
    "location",
    (secret, add) => ({
      catalog: `/Metadata ${add(flateStream("/Type /Metadata", xmpPacket({ "photoshop:City": secret })))}`,
    }),
  ],
  "a town in the info dictionary": [
    "location",
    (secret, add) => ({ trailer: `/Info ${add(`<< /City (${secret}) >>`)}` }),
  ],
  "a signer's certificate": [
    "author",
    (secret, add) => ({
      annotation: `<< /FT /Sig /Subtype /Widget /Rect [0 0 0 0] /V ${add(SIGNATURE.replace("<3082abcd>", `(${secret})`))} >>`,
    }),
  ],
  "a signature's validation data": [
    "author",
    (secret, add) => ({ catalog: `/DSS << /Certs [${add(stream("", secret))}] >>` }),
  ],
  "a picture that nothing draws": [
    "xmp",
    (secret) => ({
      undrawn: stream(
        `/Subtype /Image /Width ${secret.length} /Height 1 /BitsPerComponent 8 /ColorSpace /DeviceGray`,
        secret,
      ),
    }),
  ],
  "a colour space's profile": [
    "device",
    (_, add, { profile }) => ({
      drawn: figure(`/Resources << /ColorSpace << /C [/ICCBased ${add(flateStream("/N 3", profile))}] >> >>`),
    }),
  ],
  "the name of an output intent": [
    "device",
    (secret) => ({ catalog: `/OutputIntents [<< /Info (${secret}) >>]` }),
  ],
  "a photo's profile": [
    "device",
    (_, __, { photo, profile }) => ({
      drawn: jpegImage(withSegments(photo, profileSegment(profile)), PHOTO_PX, PHOTO_PX),
    }),
  ],
  "a JPEG 2000 picture's profile": ["device", (_, __, { profile }) => ({ drawn: jpx({ profile }) })],
  "an unreachable object": ["xmp", (secret, add) => (add(`<< /Note (${secret}) >>`), {})],
  "an unreachable stream": ["xmp", (secret, add) => (add(flateStream("", secret)), {})],
  "an earlier revision": [
    "author",
    (secret, add) => ({ earlier: `/Info ${add(`<< /Author (${secret}) >>`)}` }),
  ],
  "a comment between tokens": ["xmp", (secret) => ({ page: `/Rotate % ${secret} (\n 0` })],
  "bytes before the header": ["xmp", (secret) => ({ before: `From: ${secret}\r\n\r\n` })],
  "bytes after the end": ["xmp", (secret) => ({ after: `<html>${secret}</html>` })],
  "a photo's Exif": [
    "location",
    (secret, _, { photo }) => ({ drawn: jpegImage(withExif(photo, secret), PHOTO_PX, PHOTO_PX) }),
  ],
  "a deflated photo's Exif": [
    "location",
    (secret, _, { photo }) => ({
      drawn: picture("[/FlateDecode /DCTDecode]", deflateSync(withExif(photo, secret))),
    }),
  ],
  "an ASCII85 photo's Exif": [
    "location",
    (secret, _, { photo }) => ({
      drawn: picture("[/ASCII85Decode /DCTDecode]", ascii85(withExif(photo, secret))),
    }),
  ],
  "an inline photo's Exif": [
    "location",
    (secret, _, { photo }) => ({ content: inline("/DCT", withExif(photo, secret).toString("latin1")) }),
  ],
  "an inline ASCII85 photo's Exif": [
    "location",
    (secret, _, { photo }) => ({ content: inline("[/A85 /DCT]", ascii85(withExif(photo, secret))) }),
  ],
  "a JPEG 2000 picture's XMP": [
    "author",
    (secret) => ({
      drawn: jpx({ boxes: [jp2Box("uuid", "0123456789abcdef", xmpPacket({ "dc:creator": [secret] }))] }),
    }),
  ],
  "a JPEG 2000 picture's Exif": [
    "location",
    (secret) => ({ drawn: jpx({ boxes: [jp2Box("uuid", "JpgTiffExif->JP2", richExif({ secret }))] }) }),
  ],
  "a JPEG 2000 comment": ["software", (secret) => ({ drawn: jpx({ comment: secret }) })],
};

/** Two pages with `secret` in each of the named places. */
export async function pdfHiding(secret, places, options = {}) {
  const materials = { photo: await barePhoto(), profile: await displayProfile(secret) };
  const objects = {};
  const add = (object) => {
    const number = 4 + Object.keys(objects).length;
    objects[number] = object;
    return `${number} 0 R`;
  };
  const parts = places.map((place) => HIDING_PLACES[place][1](secret, add, materials));
  const all = (kind) => parts.flatMap((part) => part[kind] ?? []);
  const drawn = all("drawn").map((object, index) => [
    `/X${index} ${add(object)}`,
    `q 15 0 0 15 ${index * 16} 150 cm /X${index} Do Q`,
  ]);
  const undrawn = all("undrawn").map((object, index) => `/U${index} ${add(object)}`);
  const page = {
    content: flateStream(
      "",
      [textContent("Page 1"), ...drawn.map(([, use]) => use), ...all("content")].join("\n"),
    ),
    resources: `/XObject << ${[...drawn.map(([entry]) => entry), ...undrawn].join(" ")} >>`,
    entries: `/Annots [${all("annotation").join(" ")}] ${all("page").join(" ")}`,
  };
  const second = { entries: `/Annots [<< /Subtype /Link /Rect [0 0 9 9] /Dest [${pageRef(0)} /Fit] >>]` };
  const document = { ...pageObjects([page, second], all("catalog").join(" ")), ...objects };
  const trailer = all("trailer").join(" ");
  const [earlier] = all("earlier");
  const first = buildPdf(document, { ...options, trailer: earlier ?? trailer });
  const file = earlier ? buildPdf({ 1: document[1] }, { ...options, trailer, base: first }) : first;
  return Buffer.concat([...all("before"), file, ...all("after")].map(bytesOf));
}

/** For the fuzzer: every hiding place under each kind of cross-reference, and every filter. */
export async function samples() {
  const content = bytesOf(textContent("Filtered").repeat(4));
  const filtered = [
    stream("/Filter [/ASCII85Decode /LZWDecode]", ascii85(lzw(content))),
    stream("/Filter /ASCIIHexDecode /Length 4 0 R", `${content.toString("hex")}>`),
    stream(
      "/Filter /RunLengthDecode",
      Buffer.concat([Buffer.of(9), content.subarray(0, 10), Buffer.of(200, 32, 128)]),
    ),
    flateStream(
      `/DecodeParms << /Predictor 12 /Columns ${content.length} >>`,
      Buffer.concat([Buffer.of(2), content]),
    ),
  ];
  const places = Object.keys(HIDING_PLACES);
  const some = (third) => places.filter((_, index) => index % 3 === third);
  return [
    ...(await Promise.all(
      ["table", "stream", "hybrid"].map((xref, third) => pdfHiding("SECRET", some(third), { xref })),
    )),
    pdfWithAttachment(
      await pdfHiding("SECRET", ["a position in the document's XMP", "an attached photo's Exif"]),
    ),
    textPdf(1, {
      catalog: "/Names << /EmbeddedFiles << /Kids [4 0 R] >> >> /Metadata 6 0 R",
      objects: {
        4: "<< /Names [(/home/a/b) << /UF <FEFF0062> /EF << /F 5 0 R >> >> (b) << /EF << /F 5 0 R >> >>] >>",
        5: stream("", withExif(await barePhoto(), "SECRET")),
        6: stream("/Type /Metadata", xmpPacket({ "exif:GPSLatitude": "1,2N", "photoshop:City": ["Town"] })),
      },
    }),
    buildPdf({
      ...pageObjects(filtered.map((each) => ({ content: each }))),
      4: String(2 * content.length + 1),
    }),
  ];
}
