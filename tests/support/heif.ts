/** HEIF files for tests, written with no help from the engine, and libheif to read them. */
import { iptcBlock, richExif, xmpPacket } from "./exif";
import { encodeHevc } from "./hevc";

export function uint(value, size) {
  const bytes = Buffer.alloc(8);
  bytes.writeBigUInt64BE(BigInt(value));
  return bytes.subarray(8 - size);
}

const join = (parts) => Buffer.concat(parts.flat(Infinity).map((part) => Buffer.from(part, "latin1")));
export const box = (type, ...parts) => join([uint(8 + join(parts).length, 4), type, parts]);
export const fullBox = (type, version, flags, ...parts) => box(type, uint(version, 1), uint(flags, 3), parts);

export const essential = (bytes) => Object.assign(Buffer.from(bytes), { isEssential: true });
export const ispe = (width, height) => fullBox("ispe", 0, 0, uint(width, 4), uint(height, 4));
export const irot = (quarterTurns) => essential(box("irot", uint(quarterTurns, 1)));
export const imir = (axis) => essential(box("imir", uint(axis, 1)));
export const clap = (width, height) =>
  essential(
    box(
      "clap",
      [width, 1, height, 1, 0, 1, 0, 1].map((n) => uint(n, 4)),
    ),
  );
export const nclx = (primaries = 1, transfer = 13) =>
  box("colr", "nclx", uint(primaries, 2), uint(transfer, 2), uint(6, 2), "\x80");
export const iccProfile = (profile) => box("colr", "prof", profile);

export const ALPHA = "urn:mpeg:hevc:2015:auxid:1";
export const DEPTH = "urn:mpeg:hevc:2015:auxid:2";
export const GAIN_MAP = "urn:com:apple:photo:2020:aux:hdrgainmap";
export const CORNERS = [
  [200, 40, 40],
  [40, 180, 60],
  [50, 60, 200],
  [220, 210, 90],
];

/** A decodable picture. By default each quarter has one of `CORNERS`, in reading order. */
export function picture(
  id,
  { width = 64, height = 64, paint, depth, encoderName, colour = [nclx()], properties = [], ...item } = {},
) {
  const quarters = (x, y) => CORNERS[(x < width / 2 ? 0 : 1) + (y < height / 2 ? 0 : 2)];
  const { hvcC, data } = encodeHevc({ width, height, paint: paint ?? quarters, depth, encoderName });
  const all = [essential(box("hvcC", hvcC)), ispe(width, height), ...colour, ...properties];
  return { id, type: "hvc1", data, properties: all, ...item };
}

/** One block of a single grey, which tells its bytes from any other picture's. */
export const swatch = (id, grey, options = {}) =>
  picture(id, { width: 32, height: 32, paint: () => [grey, grey, grey], ...options });

export const auxiliary = (id, owner, urn, grey, options = {}) =>
  swatch(id, grey, {
    hidden: true,
    references: { auxl: [owner] },
    properties: [fullBox("auxC", 0, 0, `${urn}\0`)],
    ...options,
  });

export function grid(
  id,
  tiles,
  { columns = tiles.length, side = 64, properties = [], references = {}, ...item } = {},
) {
  const rows = tiles.length / columns;
  const data = join([
    "\0\0",
    uint(rows - 1, 1),
    uint(columns - 1, 1),
    uint(columns * side, 2),
    uint(rows * side, 2),
  ]);
  const all = [ispe(columns * side, rows * side), ...properties];
  return {
    id,
    type: "grid",
    data,
    inIdat: true,
    properties: all,
    references: { dimg: tiles, ...references },
    ...item,
  };
}

const describing = (id, owner, type, data, more = {}) => ({
  id,
  type,
  data,
  hidden: true,
  references: { cdsc: [owner] },
  ...more,
});
export const exifItem = (id, owner, tiff) =>
  describing(id, owner, "Exif", join([uint(6, 4), "Exif\0\0", tiff]));
export const xmpItem = (id, owner, properties) =>
  describing(id, owner, "mime", xmpPacket(properties), { contentType: "application/rdf+xml" });
export const iptcItem = (id, owner, datasets) => describing(id, owner, "iptc", iptcBlock(datasets));

function propertyTables(items, unused, id, wideIds) {
  const used = items.flatMap((item) => item.properties ?? []);
  const listed = [...new Set([...unused, ...used].map((property) => property.toString("latin1")))];
  const indexBytes = listed.length > 127 ? 2 : 1;
  const entries = items.map(({ id: itemId, properties = [] }) => [
    id(itemId),
    uint(properties.length, 1),
    properties.map((each) =>
      uint(
        listed.indexOf(each.toString("latin1")) + 1 + (each.isEssential ? 2 ** (8 * indexBytes - 1) : 0),
        indexBytes,
      ),
    ),
  ]);
  return box(
    "iprp",
    box("ipco", listed),
    fullBox("ipma", wideIds ? 1 : 0, indexBytes - 1, uint(items.length, 4), entries),
  );
}

/** Each item's bytes go in `extents` pieces, the last one first, with `filler` after each. */
function layOut(items, { extents, filler }) {
  const stores = { mdat: [], idat: [] };
  const sizes = { mdat: 0, idat: 0 };
  const places = items.map(({ data = Buffer.alloc(0), inIdat }) => {
    const store = inIdat ? "idat" : "mdat";
    const step = Math.ceil(data.length / extents);
    const pieces = [];
    for (let at = 0; at < data.length; at += step) pieces.unshift(data.subarray(at, at + step));
    const spans = pieces.map((piece) => {
      stores[store].push(piece, filler);
      sizes[store] += piece.length + filler.length;
      return [sizes[store] - piece.length - filler.length, piece.length];
    });
    return spans.reverse();
  });
  return { ...stores, places };
}

/** The first item is the primary one, unless `primary` names another. The other options vary the layout or add extras. */
export function buildHeif(items, options = {}) {
  const {
    primary = items[0].id,
    brands = "heicmif1heic",
    groups = [],
    handlerName = "",
    unusedProperties = [],
  } = options;
  const { inMeta = [], after = [], extents = 1, filler = "", metaLast = false, offsetBytes = 4 } = options;
  const wideIds = items.some((item) => item.id > 0xffff);
  const id = (value) => uint(value, wideIds ? 4 : 2);
  const { mdat, idat, places } = layOut(items, { extents, filler });
  const entries = items.map(({ id: itemId, type, hidden, name = "", contentType }) =>
    fullBox(
      "infe",
      wideIds ? 3 : 2,
      hidden ? 1 : 0,
      id(itemId),
      "\0\0",
      type,
      `${name}\0`,
      contentType ? `${contentType}\0` : "",
    ),
  );
  const links = items.flatMap((item) =>
    Object.entries(item.references ?? {}).map(([type, targets]) =>
      box(type, id(item.id), uint(targets.length, 2), targets.map(id)),
    ),
  );
  const locations = (base) =>
    items.map((item, index) => [
      [
        id(item.id),
        uint(item.inIdat ? 1 : 0, 2),
        "\0\0",
        uint(item.inIdat ? 0 : base, offsetBytes),
        uint(places[index].length, 2),
      ],
      places[index].flat().map((field) => uint(field, offsetBytes)),
    ]);
  const groupBoxes = groups.map(([type, ...members], index) =>
    fullBox(
      type,
      0,
      0,
      [9000 + index, members.length, ...members].map((field) => uint(field, 4)),
    ),
  );
  const meta = (base) =>
    fullBox("meta", 0, 0, [
      fullBox("hdlr", 0, 0, uint(0, 4), "pict", Buffer.alloc(12), `${handlerName}\0`),
      fullBox("pitm", wideIds ? 1 : 0, 0, id(primary)),
      fullBox("iinf", 0, 0, uint(items.length, 2), entries),
      fullBox("iref", wideIds ? 1 : 0, 0, links),
      propertyTables(items, unusedProperties, id, wideIds),
      groups.length > 0 ? box("grpl", groupBoxes) : "",
      idat.length > 0 ? box("idat", idat) : "",
      fullBox("iloc", wideIds ? 2 : 1, 0, uint(offsetBytes * 0x1110, 2), id(items.length), locations(base)),
      ...inMeta,
    ]);
  const ftyp = box("ftyp", brands.slice(0, 4), uint(0, 4), brands.slice(4));
  if (metaLast) return join([ftyp, box("mdat", mdat), meta(ftyp.length + 8), after]);
  return join([ftyp, meta(ftyp.length + meta(0).length + 8), box("mdat", mdat), after]);
}

/** As a phone saves it: two tiles, turned to 64 × 128, with a thumbnail, a depth map, a gain map, Exif and XMP. */
export function phonePhoto({ secret = "SECRET", ...options } = {}) {
  const items = [
    picture(1, { hidden: true }),
    picture(2, { hidden: true }),
    grid(3, [1, 2], { properties: [irot(3)] }),
    swatch(4, 40, { references: { thmb: [3] } }),
    auxiliary(5, 3, DEPTH, 50),
    auxiliary(6, 3, GAIN_MAP, 60),
    xmpItem(7, 6, { "HDRGainMap:HDRGainMapVersion": "65536" }),
    exifItem(8, 3, richExif({ secret, orientation: 6 })),
    xmpItem(9, 3, { "dc:creator": [secret] }),
  ];
  return buildHeif(items, { primary: 3, ...options });
}

export async function samples() {
  const toneMap = {
    id: 4,
    type: "tmap",
    data: Buffer.alloc(22, 1),
    inIdat: true,
    references: { dimg: [1, 3] },
    properties: [ispe(32, 32)],
  };
  const items = [
    swatch(1, 10, { encoderName: "encoder", properties: [clap(30, 20), imir(1)] }),
    auxiliary(2, 1, ALPHA, 20),
    auxiliary(3, 1, GAIN_MAP, 30),
    toneMap,
    iptcItem(70_000, 1, { 90: "Paris" }),
  ];
  const layout = {
    groups: [["altr", 4, 1]],
    metaLast: true,
    extents: 2,
    offsetBytes: 8,
    after: [box("mpvd", "video")],
  };
  return [phonePhoto(), buildHeif(items, layout)];
}

/** Every top-level picture as libheif draws it, in RGBA with no colour management. */
export async function decodeHeif(bytes, maxPixels = Infinity) {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the builders are also used where there is no WebAssembly
  const decoder = new (require("libheif-js/wasm-bundle").HeifDecoder)();
  const pictures = [];
  for (const image of decoder.decode(bytes)) {
    const [width, height] = [image.get_width(), image.get_height()];
    if (width * height > maxPixels) throw new Error("too large to draw");
    const data = Buffer.alloc(width * height * 4);
    // With a false crop it draws more than it announced, in a timer where no error can be caught.
    const set = (row, at = 0) => at + row.length <= data.length && data.set(row, at);
    const drawn = await new Promise((resolve) => image.display({ data: { set } }, resolve));
    if (!drawn) throw new Error("libheif cannot draw it");
    pictures.push({ width, height, data });
  }
  if (pictures.length === 0) throw new Error("libheif finds no picture");
  return pictures;
}
