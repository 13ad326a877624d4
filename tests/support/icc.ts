/** ICC profiles for tests, written and read with no help from the engine. */
import { buildHeif, iccProfile, picture } from "./heif";
import { builtInProfile, joined, photo, profileSegment, withSegments } from "./jpeg";
import { buildPng, profileChunk } from "./png";

const uint32 = (value) => Buffer.of(value >> 24, value >> 16, value >> 8, value);

/** Each tag's bytes, by its name. */
export function tagsOf(profile) {
  const entries = Array.from({ length: profile.readUInt32BE(128) }, (_, index) => {
    const at = 132 + 12 * index;
    const start = profile.readUInt32BE(at + 4);
    return [
      profile.toString("latin1", at, at + 4),
      profile.subarray(start, start + profile.readUInt32BE(at + 8)),
    ];
  });
  return Object.fromEntries(entries);
}

/** `base` with tags put in or replaced. */
export function withTags(base, changes) {
  const tags = Object.entries({ ...tagsOf(base), ...changes });
  const [table, bodies] = [[], []];
  let size = 132 + 12 * tags.length;
  for (const [name, body] of tags) {
    table.push(name, uint32(size), uint32(body.length));
    bodies.push(body, Buffer.alloc(-body.length & 3));
    size += (body.length + 3) & ~3;
  }
  return joined(uint32(size), base.subarray(4, 128), uint32(tags.length), ...table, ...bodies);
}

export const asciiText = (text) => joined("text\0\0\0\0", text, "\0");

/** A version 2 description, which holds a name up to three times. */
export const description = (text, macintosh = "") =>
  joined(
    "desc\0\0\0\0",
    uint32(text.length + 1),
    text,
    Buffer.alloc(11),
    [macintosh.length],
    macintosh.padEnd(67, "\0"),
  );

/** A version 4 text, by language and country. */
export function localised(texts) {
  const entries = Object.entries(texts).map(([locale, text]) => [
    locale,
    Buffer.from(text, "utf16le").swap16(),
  ]);
  let at = 16 + 12 * entries.length;
  const records = entries.flatMap(([locale, text]) => [
    locale,
    uint32(text.length),
    uint32((at += text.length) - text.length),
  ]);
  return joined(
    "mluc\0\0\0\0",
    uint32(entries.length),
    uint32(12),
    ...records,
    ...entries.map(([, text]) => text),
  );
}

/** As a Mac makes it for one display: with its serial number, and with a name that its owner gave. */
export async function displayProfile(secret = "SECRET") {
  return withTags(await builtInProfile("p3"), {
    desc: description(`${secret}'s iMac`),
    mmod: joined("mmod", Buffer.alloc(12), secret),
  });
}

/** A small picture of each format around a profile. */
export const WITH_PROFILE = {
  jpeg: async (profile) => withSegments(await photo(24, 16), profileSegment(profile)),
  png: async (profile) =>
    buildPng({ width: 24, height: 16, level: 0, before: [profileChunk("icc", profile)] }),
  heif: async (profile) => buildHeif([picture(1, { properties: [iccProfile(profile)] })]),
};
