import type { Category } from "../format";

export const TAG = {
  make: 0x010f,
  orientation: 0x0112,
  xResolution: 0x011a,
  yResolution: 0x011b,
  resolutionUnit: 0x0128,
  subIfds: 0x014a,
  xmp: 0x02bc,
  iptc: 0x83bb,
  photoshop: 0x8649,
  exifIfd: 0x8769,
  profile: 0x8773,
  gpsIfd: 0x8825,
  latitude: 0x0002,
  makerNote: 0x927c,
  userComment: 0x9286,
  colourSpace: 0xa001,
  interopIfd: 0xa005,
  interopIndex: 0x0001,
  gamma: 0xa500,
} as const;

/** Tags, or ranges of them. */
export type TagList = readonly (number | readonly [number, number])[];
/** From Exif 3.0, section 4.6. The first match counts. */
type TagTable = readonly (readonly [Category | null, TagList])[];

const MAIN_TAGS: TagTable = [
  // Layout, resolution, colour, versions and pointers, which say nothing of who, where or when.
  [
    null,
    [[0x0100, 0x0106], 0x0112, 0x0115, 0x0116, [0x011a, 0x011c], 0x0128, 0x013e, 0x013f, 0x0142, 0x0143],
  ],
  [
    null,
    [[0x0211, 0x0214], 0x8769, 0x8825, 0x9000, 0x9101, 0x9102, [0xa000, 0xa003], 0xa005, 0xa500, 0xea1d],
  ],
  ["thumbnail", [0x0111, 0x0117, 0x014a, 0x0201, 0x0202]],
  // GeoTIFF's place on a map.
  ["location", [0x830e, 0x8480, 0x8482, 0x85d8, [0x87af, 0x87b1], 0xc69c]],
  ["dates", [0x0132, 0x882a, 0x9003, 0x9004, [0x9010, 0x9012], [0x9290, 0x9292], 0xc71b]],
  ["author", [0x013b, 0x8298, 0x9c9d, 0xa430, 0xa437, 0xa438]],
  ["software", [0x000b, 0x0131, [0xa439, 0xa43c]]],
  ["xmp", [0xa420, 0xa436]],
  // Make, model, host computer, exposure, maker note, lens and serial numbers.
  ["device", [0x010f, 0x0110, 0x013c, 0x829a, 0x829d, [0x8822, 0x8835], [0x9201, 0x927c], [0xa20b, 0xa462]]],
  ["device", [0xc4a5, 0xc614, 0xc615, 0xc62f]],
];

const GPS_TAGS: TagTable = [
  // The version, and the units and hemispheres that cameras write with no fix.
  [null, [0, 1, 3, 5, 9, 12, 14, 16, 18, 19, 21, 23, 25]],
  ["location", [2, 4, 20, 22, 28]],
  ["dates", [7, 29]],
  // Altitude, direction, speed and the like, which give no place.
  ["device", [[0, 31]]],
];

export function isAmong(tags: TagList, tag: number): boolean {
  return tags.some((known) =>
    typeof known === "number" ? known === tag : tag >= known[0] && tag <= known[1],
  );
}

function categoryIn(table: TagTable, tag: number): Category | null {
  const row = table.find(([, tags]) => isAmong(tags, tag));
  return row ? row[0] : "xmp";
}

export const categoryOfTag = (tag: number): Category | null => categoryIn(MAIN_TAGS, tag);
export const categoryOfGpsTag = (tag: number): Category | null => categoryIn(GPS_TAGS, tag);
