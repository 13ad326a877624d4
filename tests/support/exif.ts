/** Exif, XMP and IPTC blocks for tests, written with no help from the engine. */
const TYPE_BYTES = { 1: 1, 2: 1, 3: 2, 4: 4, 5: 8, 7: 1, 10: 8 };

export const ascii = (tag, text) => ({ tag, type: 2, bytes: Buffer.from(`${text}\0`, "latin1") });
export const raw = (tag, bytes) => ({ tag, type: 7, bytes: Buffer.from(bytes) });
export const short = (tag, value) => ({ tag, type: 3, numbers: [value] });
/** Numerators and denominators in turn. */
export const rational = (tag, ...numbers) => ({ tag, type: 5, numbers });

function uint(value, size, littleEndian) {
  const bytes = Buffer.alloc(size);
  bytes[littleEndian ? "writeUIntLE" : "writeUIntBE"](value, 0, size);
  return bytes;
}

/** A directory and its values, for placing at `offset`. `next` gives the following directory for its offset. */
function directory(entries, offset, littleEndian, next = undefined) {
  const number = (value, size) => uint(value, size, littleEndian);
  const table = [number(entries.length, 2)];
  const values = [];
  let at = offset + 6 + entries.length * 12;
  for (const { tag, type = 4, bytes, numbers, children, pointee } of [...entries].sort(
    (a, b) => a.tag - b.tag,
  )) {
    const target = children ? directory(children, at, littleEndian) : pointee;
    const value =
      target ?? bytes ?? Buffer.concat(numbers.map((n) => number(n, Math.min(4, TYPE_BYTES[type]))));
    const isOutside = target || value.length > 4;
    table.push(number(tag, 2), number(type, 2), number(target ? 1 : value.length / TYPE_BYTES[type], 4));
    table.push(isOutside ? number(at, 4) : Buffer.concat([value], 4));
    if (isOutside) values.push(value);
    if (isOutside) at += value.length;
  }
  return Buffer.concat([...table, number(next ? at : 0, 4), ...values, next?.(at) ?? Buffer.alloc(0)]);
}

/** A TIFF block with no "Exif" prefix. `main`, `exif`, `gps` and `interop` list each directory's entries. */
export function exifBlock({ main = [], exif = [], gps, interop, thumbnail, littleEndian = false } = {}) {
  const exifEntries = interop ? [...exif, { tag: 0xa005, children: interop }] : exif;
  const entries = [...main];
  if (exifEntries.length > 0) entries.push({ tag: 0x8769, children: exifEntries });
  if (gps) entries.push({ tag: 0x8825, children: gps });
  const preview = thumbnail && [
    { tag: 0x0201, pointee: Buffer.from(thumbnail) },
    { tag: 0x0202, numbers: [thumbnail.length] },
  ];
  const next = preview && ((at) => directory(preview, at, littleEndian));
  const header = Buffer.from(littleEndian ? "II*\0\x08\0\0\0" : "MM\0*\0\0\0\x08", "latin1");
  return Buffer.concat([header, directory(entries, 8, littleEndian, next)]);
}

export const POSITION = [
  ascii(1, "N"),
  rational(2, 48, 1, 51, 1, 29, 1),
  ascii(3, "E"),
  rational(4, 2, 1, 17, 1, 40, 1),
];

/** An Apple maker note with the two HDR values, and `secret` as its content identifier. */
export function appleMakerNote(secret = "SECRET") {
  const hdr = [rational(0x21, 3, 2), rational(0x30, 1, 100)].map((entry) => ({ ...entry, type: 10 }));
  const header = Buffer.from("Apple iOS\0\0\x01MM", "latin1");
  return raw(0x927c, Buffer.concat([header, directory([ascii(0x11, secret), ...hdr], 14, false)]));
}

/** Every category but "xmp", with `secret` in each text and in the thumbnail. */
export function richExif({ secret = "SECRET", orientation = 1, littleEndian = false } = {}) {
  return exifBlock({
    main: [
      ascii(0x010f, `Make ${secret}`),
      short(0x0112, orientation),
      ascii(0x0131, `Editor ${secret}`),
      ascii(0x013b, `Artist ${secret}`),
    ],
    exif: [ascii(0x9003, "2024:05:06 07:08:09"), appleMakerNote(secret)],
    gps: POSITION,
    thumbnail: Buffer.from(`\xff\xd8\xff\xdb${secret}\xff\xd9`, "latin1"),
    littleEndian,
  });
}

export const withExifPrefix = (block) => Buffer.concat([Buffer.from("Exif\0\0"), block]);

const NAMESPACES = {
  dc: "http://purl.org/dc/elements/1.1/",
  xmp: "http://ns.adobe.com/xap/1.0/",
  exif: "http://ns.adobe.com/exif/1.0/",
  tiff: "http://ns.adobe.com/tiff/1.0/",
  photoshop: "http://ns.adobe.com/photoshop/1.0/",
  hdrgm: "http://ns.adobe.com/hdr-gain-map/1.0/",
  HDRGainMap: "http://ns.apple.com/HDRGainMap/1.0/",
  apdi: "http://ns.apple.com/pixeldatainfo/1.0/",
};

/** Takes prefixed names. A text is written as an attribute, and a list as an element. */
export function xmpPacket(properties = {}) {
  const entries = Object.entries(properties);
  const attributes = [
    ...Object.entries(NAMESPACES).map(([prefix, uri]) => `xmlns:${prefix}="${uri}"`),
    ...entries.filter(([, value]) => !Array.isArray(value)).map(([name, value]) => `${name}="${value}"`),
  ];
  const elements = entries
    .filter(([, value]) => Array.isArray(value))
    .map(([name, list]) => {
      const items = list.map((item) => `<rdf:li>${item}</rdf:li>`).join("");
      return `<${name}><rdf:Seq>${items}</rdf:Seq></${name}>`;
    });
  return Buffer.from(`<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>
<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description rdf:about="" ${attributes.join("\n ")}>${elements.join("\n")}</rdf:Description>
</rdf:RDF></x:xmpmeta><?xpacket end="w"?>`);
}

/** Texts by their dataset number in record 2: 80 is the by-line, 90 the city. */
export function iptcBlock(datasets) {
  return Buffer.concat(
    Object.entries(datasets).flatMap(([dataset, text]) => [
      Buffer.from([0x1c, 2, Number(dataset)]),
      uint(text.length, 2),
      Buffer.from(text, "latin1"),
    ]),
  );
}

/** Bodies by resource id: 0x0404 is IPTC, 0x040c a thumbnail. */
export function photoshopBlock(resources) {
  return Buffer.concat([
    Buffer.from("Photoshop 3.0\0"),
    ...Object.entries(resources).flatMap(([id, body]) => [
      Buffer.from("8BIM"),
      uint(Number(id), 2),
      Buffer.alloc(2),
      uint(body.length, 4),
      body,
      Buffer.alloc(body.length % 2),
    ]),
  ]);
}
