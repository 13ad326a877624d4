import { latin1 } from "../bytes/fields";
import type { Category, MetadataReport } from "../format";
import type { Job } from "../job";
import type { Source } from "../ports";
import { SLICE_BYTES } from "./limits";

/** Slices overlap by this much, so that no property is lost between two. */
const OVERLAP_BYTES = 1024;
const STEP_BYTES = SLICE_BYTES / 4;

const LOCATION_NAMES = [
  // A position: Exif's, a drone's, and those of Darwin Core and W3C's geo vocabulary.
  "(?:GPS(?:Dest)?|Gps|decimal|verbatim|)(?:Latitude|Longt?itude)|latitude|longitude|lat|long|lat_long",
  "GPS(?:AreaInformation|Coordinates|Position)?|LRFTargetL(?:at|on)|verbatimCoordinates|footprintWKT",
  // A place: IPTC's, Dublin Core's, a video's, PRISM's and Darwin Core's.
  "City|State|ProvinceState|Country(?:Name|Code)?|(?:Subl|L)ocation(?:Name|Id|Created|Shown)?|WorldRegion",
  "coverage|spatial|shotLocation|location|locality|verbatimLocality|municipality|county|stateProvince|country(?:Code)?",
  // An address: the creator's in IPTC, and the licensor's in PLUS.
  "CiAdr[A-Za-z]+|Licensor(?:StreetAddress|ExtendedAddress|City|Region|PostalCode|Country)",
];
/** The names that XMP, and a PDF's own keys, give to a position, a place or an address. */
export const LOCATION_NAME = new RegExp(`^(?:${LOCATION_NAMES.join("|")})$`);

/** By local name, since prefixes are free to choose. */
const PROPERTIES: readonly (readonly [Category, RegExp])[] = [
  ["location", LOCATION_NAME],
  ["dates", /Date|^(date|when|modified|created|GPSTimeStamp)$/],
  ["software", /^(CreatorTool|Software|softwareAgent|Producer|Firmware)$/],
  ["author", /^(creator|rights|publisher|contributor|Artist|Author|Credit|CaptionWriter|AuthorsPosition)$/],
  ["author", /^(Producer|Copyright|Ci[A-Z]|(Camera)?Owner|ImageCreator|Licensor)/],
  ["device", /^(Make|Model|Camera(Model|Label))$|^Lens(Make|Model|Info|ID)?$|SerialNumber$/],
  ["thumbnail", /^(image|Thumbnails?)$/],
];

/** An element's start, an attribute with the start of its value, or the start of an element's text. */
const TOKEN =
  /<([\w.-]{1,64}):([\w.-]{1,64})|\s([\w.-]{1,64}):([\w.-]{1,64})\s{0,8}=\s{0,8}["']([^"'<]{0,200})|>\s*([^<\s][^<]{0,200})/g;

export interface XmpProperty {
  readonly prefix: string;
  readonly name: string;
  /** Cut short where it is long. */
  readonly value: string;
}

/** The packet as one character a byte. Dropping the zeros makes UTF-16 and UTF-32 names readable too. */
function textOf(packet: Uint8Array): string {
  return latin1(packet).replace(/\0/g, "");
}

/** Each value that is not blank, under the property that holds it, in either of XMP's two notations. */
export function xmpProperties(packet: Uint8Array): XmpProperty[] {
  const text = textOf(packet);
  const properties: XmpProperty[] = [];
  let element = { prefix: "", name: "" };
  TOKEN.lastIndex = 0;
  for (let token = TOKEN.exec(text); token; token = TOKEN.exec(text)) {
    const value = (token[5] ?? token[6] ?? "").trim();
    if (token[1] && token[1] !== "rdf") element = { prefix: token[1], name: token[2] };
    else if (value && token[3]) properties.push({ prefix: token[3], name: token[4], value });
    else if (value) properties.push({ prefix: element.prefix, name: element.name, value });
  }
  return properties;
}

/** Sorts a packet, or a piece of one, of up to `SLICE_BYTES`. */
export function classifyXmpSlice(slice: Uint8Array, report: MetadataReport): void {
  report.categories.add("xmp");
  const values = xmpProperties(slice).filter((property) => property.prefix !== "xmlns");
  for (const name of new Set(values.map((property) => property.name))) {
    for (const [category, pattern] of PROPERTIES) if (pattern.test(name)) report.categories.add(category);
  }
}

/** Sorts a packet of any size. A packet always counts as "xmp" itself. */
export async function classifyXmp(packet: Source, report: MetadataReport, job: Job): Promise<void> {
  report.categories.add("xmp");
  for (let at = 0; at < packet.size; at += STEP_BYTES) {
    classifyXmpSlice(await packet.read(at, STEP_BYTES + OVERLAP_BYTES), report);
    await job.checkpoint();
  }
}
