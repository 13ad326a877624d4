import { latin1, latin1Bytes, uintBytes } from "../../bytes/fields";
import { concat } from "../../bytes/sinks";
import { utf16Bytes } from "../../bytes/utf16";
import { Refusal } from "../../outcomes";
import { SLICE_BYTES } from "../limits";
import { isStock } from "./stock";
import { bodyOf, COLOUR_TAG, HEADER_BYTES, isProfile, type Tag, TAG_ENTRY_BYTES, tagsOf } from "./tags";

const VERSION_AT = 8;
const DATE_AT = 24;
/** Version, class and colour spaces; signature; intent and illuminant. The rest names makers, models and a time. */
const KEPT_FIELDS = [
  [VERSION_AT, DATE_AT],
  [36, 40],
  [64, 80],
];
/** 1 January 2000, since validators want a real date. */
const PLAIN_DATE = Uint8Array.of(0x07, 0xd0, 0, 1, 0, 1);
/** Every profile must have these two. Their words are stock ones, so a cleaned profile counts as stock. */
const PLAIN_TEXTS = { desc: "Custom", cprt: "None" };
/** The Unicode and Macintosh forms of a version 2 description, both empty. */
const EMPTY_TRANSLATIONS_BYTES = 78;

/**
 * The profile with only the tags that decide colours, each byte for byte. Gives the same array for a stock profile,
 * and for bytes that are no profile.
 */
export function cleanProfile(profile: Uint8Array): Uint8Array {
  if (!isProfile(profile)) return profile;
  const tags = tagsOf(profile);
  if (isStock(tags) && !hasTrailer(profile, tags)) return profile;

  const header = new Uint8Array(HEADER_BYTES);
  for (const [start, end] of KEPT_FIELDS) header.set(profile.subarray(start, end), start);
  header.set(PLAIN_DATE, DATE_AT);
  const texts = Object.entries(PLAIN_TEXTS).map(([name, text], index) => ({
    name,
    offset: -1 - index,
    body: textTag(name, text, profile[VERSION_AT]),
  }));
  const colours = tags.filter(
    ({ name, body }) => COLOUR_TAG.test(name) && body.length > 0 && body === bodyOf(tags, name),
  );
  return profileOf(header, [...texts, ...colours], profile.length + SLICE_BYTES);
}

function hasTrailer(profile: Uint8Array, tags: readonly Tag[]): boolean {
  const end = Math.max(...tags.map(({ offset, body }) => (body.length > 0 ? offset + body.length : 0)));
  return profile.length - end > SLICE_BYTES || /[^\0]{4}/.test(latin1(profile, end));
}

function textTag(name: string, text: string, version: number): Uint8Array {
  const start = (type: string): Uint8Array => latin1Bytes(`${type}\0\0\0\0`);
  if (version >= 4) {
    const [count, recordBytes, length, offset] = [1, 12, 2 * text.length, 28].map((each) =>
      uintBytes(each, 4),
    );
    return concat([start("mluc"), count, recordBytes, latin1Bytes("enUS"), length, offset, utf16Bytes(text)]);
  }
  const ascii = latin1Bytes(`${text}\0`);
  return name === "desc"
    ? concat([start("desc"), uintBytes(ascii.length, 4), ascii, new Uint8Array(EMPTY_TRANSLATIONS_BYTES)])
    : concat([start("text"), ascii]);
}

/** Tags that shared their bytes, as a display's three curves often do, still share them. */
function profileOf(header: Uint8Array, tags: readonly Tag[], maxBytes: number): Uint8Array {
  const table = [uintBytes(tags.length, 4)];
  const bodies: Uint8Array[] = [];
  const places = new Map<string, number>();
  let size = HEADER_BYTES + 4 + TAG_ENTRY_BYTES * tags.length;
  for (const { name, offset, body } of tags) {
    const span = `${offset} ${body.length}`;
    const place = places.get(span) ?? size;
    if (!places.has(span)) {
      const padding = new Uint8Array(-body.length & 3);
      places.set(span, place);
      bodies.push(body, padding);
      size += body.length + padding.length;
    }
    table.push(latin1Bytes(name), uintBytes(place, 4), uintBytes(body.length, 4));
  }
  if (size > maxBytes) throw new Refusal("tooComplex", "a profile's tags overlap");
  return concat([uintBytes(size, 4), header.subarray(4), ...table, ...bodies]);
}
