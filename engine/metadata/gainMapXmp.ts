import { latin1, latin1Bytes } from "../bytes/fields";
import type { MetadataReport } from "../format";
import { MAX_GAIN_MAP_XMP_BYTES } from "./limits";
import { classifyXmpSlice, xmpProperties, type XmpProperty } from "./xmp";

const NUMBER = /^[+-]?(\d{1,12}\.?\d{0,24}|\.\d{1,24})(e[+-]?\d{1,3})?$/i;
const numbers = (...names: string[]): Record<string, RegExp> =>
  Object.fromEntries(names.map((name) => [name, NUMBER]));
const APPLE_GAIN_MAP = /^urn:com:apple:photo:\d{4}:aux:hdrgainmap$/;
/** One value, or one for each colour. */
const MAX_VALUES = 3;

const CONTAINER_NAMESPACE = "http://ns.google.com/photos/1.0/container/";
/** The values in the directory of an Ultra HDR file that holds just its picture and its gain map. */
const DIRECTORY_VALUE =
  /^(parseType=Resource|Semantic=(Primary|GainMap)|Mime=image\/jpeg|(Length|Padding)=\d{1,10})$/;

/** The drawing parameters of Adobe's and Google's gain map, and of Apple's, with the form that each must have. */
const SCHEMAS: readonly { prefix: string; namespace: string; forms: Record<string, RegExp> }[] = [
  {
    prefix: "hdrgm",
    namespace: "http://ns.adobe.com/hdr-gain-map/1.0/",
    forms: {
      ...numbers("Version", "GainMapMin", "GainMapMax", "Gamma", "OffsetSDR", "OffsetHDR"),
      ...numbers("HDRCapacityMin", "HDRCapacityMax"),
      BaseRenditionIsHDR: /^(true|false)$/i,
    },
  },
  {
    prefix: "HDRGainMap",
    namespace: "http://ns.apple.com/HDRGainMap/1.0/",
    forms: numbers("HDRGainMapVersion", "HDRGainMapHeadroom"),
  },
  {
    prefix: "apdi",
    namespace: "http://ns.apple.com/pixeldatainfo/1.0/",
    forms: {
      ...numbers(
        "NativeFormat",
        "StoredFormat",
        "IntMinValue",
        "IntMaxValue",
        "FloatMinValue",
        "FloatMaxValue",
      ),
      AuxiliaryImageType: APPLE_GAIN_MAP,
    },
  },
];

interface Parameters {
  /** By prefixed name, in the order of `SCHEMAS`. */
  readonly values: ReadonlyMap<string, readonly string[]>;
  readonly kept: ReadonlySet<XmpProperty>;
}

function readParameters(properties: readonly XmpProperty[]): Parameters {
  const values = new Map<string, string[]>();
  const kept = new Set<XmpProperty>();
  for (const { prefix, namespace, forms } of SCHEMAS) {
    const declared = properties.filter((each) => each.prefix === "xmlns" && each.value === namespace);
    const prefixes = new Set(declared.map((each) => each.name));
    const own = properties.filter((each) => prefixes.has(each.prefix));
    for (const [name, form] of Object.entries(forms)) {
      const valid = own.filter((each) => each.name === name && form.test(each.value)).slice(0, MAX_VALUES);
      for (const each of valid) kept.add(each);
      if (valid.length > 0)
        values.set(
          `${prefix}:${name}`,
          valid.map((each) => each.value),
        );
    }
  }
  return { values, kept };
}

/**
 * A new packet with only a gain map's drawing parameters. Null when the packet describes no gain map.
 * For the main picture of an Ultra HDR JPEG, `gainMapBytes` adds the directory that leads to the map.
 */
export function gainMapXmp(packet: Uint8Array, gainMapBytes?: number): Uint8Array | null {
  const { values } = readParameters(xmpProperties(packet.subarray(0, MAX_GAIN_MAP_XMP_BYTES)));
  const names = [...values.keys()];
  // Apple's depth maps and mattes use the "apdi" formats too.
  if (!names.some((name) => /^(hdrgm|HDRGainMap):|AuxiliaryImageType/.test(name))) return null;
  const used = SCHEMAS.filter(({ prefix }) => names.some((name) => name.startsWith(`${prefix}:`)));
  let attributes = used.map(({ prefix, namespace }) => ` xmlns:${prefix}="${namespace}"`).join("");
  let elements = "";
  for (const [name, list] of values) {
    const items = list.map((value) => `<rdf:li>${value}</rdf:li>`).join("");
    // Each in its maker's own notation: Android reads only attributes, and other readers know only Apple's elements.
    if (list.length > 1) elements += `<${name}><rdf:Seq>${items}</rdf:Seq></${name}>`;
    else if (name.startsWith("hdrgm:")) attributes += ` ${name}="${list[0]}"`;
    else elements += `<${name}>${list[0]}</${name}>`;
  }
  if (gainMapBytes && values.has("hdrgm:Version")) {
    attributes += ` xmlns:Container="${CONTAINER_NAMESPACE}" xmlns:Item="${CONTAINER_NAMESPACE}item/"`;
    const items = directoryItem("Primary", "") + directoryItem("GainMap", ` Item:Length="${gainMapBytes}"`);
    elements += `<Container:Directory><rdf:Seq>${items}</rdf:Seq></Container:Directory>`;
  }
  return latin1Bytes(
    '<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">' +
      `<rdf:Description rdf:about=""${attributes}>${elements}</rdf:Description></rdf:RDF></x:xmpmeta>`,
  );
}

function directoryItem(semantic: string, more: string): string {
  const item = `<Container:Item Item:Semantic="${semantic}" Item:Mime="image/jpeg"${more}/>`;
  return `<rdf:li rdf:parseType="Resource">${item}</rdf:li>`;
}

/** Sorts what `gainMapXmp` leaves out of a packet. Its own results have no category. */
export function classifyGainMapXmp(packet: Uint8Array, report: MetadataReport): void {
  const slice = packet.subarray(0, MAX_GAIN_MAP_XMP_BYTES);
  const properties = xmpProperties(slice);
  const { kept } = readParameters(properties);
  const isDropped = (each: XmpProperty): boolean =>
    !kept.has(each) &&
    each.prefix !== "xmlns" &&
    each.name !== "xmptk" &&
    !DIRECTORY_VALUE.test(`${each.name}=${each.value}`);
  if (slice.length < packet.length || properties.some(isDropped) || latin1(slice).includes("<!")) {
    classifyXmpSlice(slice, report);
  }
}
