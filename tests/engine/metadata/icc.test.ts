import * as fc from "fast-check";
import sharp from "sharp";

import { cleanProfile } from "@/engine/metadata/icc";
import { clean, compress } from "@/tests/support/engine";
import {
  asciiText,
  description,
  displayProfile,
  localised,
  tagsOf,
  WITH_PROFILE,
  withTags,
} from "@/tests/support/icc";
import { builtInProfile, joined } from "@/tests/support/jpeg";
import { searchableText } from "@/tests/support/pdf";

const spelled = (bytes) => Buffer.from(bytes).toString("latin1").replace(/\0/g, "");
const coloursOf = (profile) =>
  Object.entries(tagsOf(Buffer.from(profile))).filter(([name]) => /XYZ|TRC|2[AB]\d|wtpt|chad/.test(name));

test.each(["srgb", "p3", "cmyk"])("the stock profile %s stays byte for byte", async (name) => {
  const profile = await builtInProfile(name);
  expect(cleanProfile(profile)).toBe(profile);
});

test.each([
  ["sRGB IEC61966-2.1", "Copyright (c) 1998 Hewlett-Packard Company"],
  ["Display P3", "Copyright Apple Inc., 2022"],
  ["Adobe RGB (1998)", "Copyright 1999 Adobe Systems Incorporated"],
  ["Coated FOGRA39 (ISO 12647-2:2004)", "Copyright 2007 Adobe Systems, Inc."],
  ["Google/Skia/7C5FA2151397474A0486BBCC83733D59", "Google Inc. 2016"],
])("a profile called %s counts as stock", async (name, licence) => {
  const profile = withTags(await builtInProfile("p3"), { desc: description(name), cprt: asciiText(licence) });
  expect(cleanProfile(profile)).toBe(profile);
});

test.each([
  ["a display's serial number", { mmod: joined("mmod", Buffer.alloc(12), "SECRET") }],
  ["a name after the stock one", { desc: localised({ enUS: "Display P3 SECRET" }) }],
  ["a name in a second language", { desc: localised({ enUS: "Display P3", frFR: "SECRET" }) }],
  ["a name in its Macintosh form", { desc: description("Display P3", "SECRET") }],
  ["an owner's copyright", { cprt: asciiText("Copyright SECRET") }],
  ["a device's model", { dmdd: description("SECRET") }],
  ["a private tag", { priv: joined("data\0\0\0\0SECRET") }],
  ["measurements in a display's profile", { targ: asciiText("SECRET") }],
  ["a description that is no text", { dmnd: joined("data\0\0\0\0SECRET") }],
])("%s goes, and the colours stay", async (_, tags) => {
  const profile = withTags(await builtInProfile("p3"), tags);
  const cleaned = cleanProfile(profile);
  expect(spelled(cleaned)).not.toContain("SECRET");
  expect(coloursOf(cleaned)).toEqual(coloursOf(profile));
  expect(cleanProfile(cleaned)).toBe(cleaned);
});

test.each(["Display", "sRGB 2026-03-01", "sRGB 84213377", "sRGB 山田"])(
  "the name %s is no stock one",
  async (name) => {
    const profile = withTags(await builtInProfile("p3"), { desc: localised({ enUS: name }) });
    expect(cleanProfile(profile)).not.toBe(profile);
  },
);

test("bytes after a stock profile's last tag go", async () => {
  expect(spelled(cleanProfile(joined(await builtInProfile("p3"), "SECRET")))).not.toContain("SECRET");
});

test("a profile with any bytes changed is cleaned to one that needs no more", async () => {
  const profiles = [await displayProfile(), await builtInProfile("srgb")];
  const edits = fc.array(fc.tuple(fc.nat(479), fc.nat(255)), { minLength: 1, maxLength: 6 });
  const check = (profile, changes, length) => {
    const mutant = Buffer.from(profile);
    for (const [at, byte] of changes) mutant[at] = byte;
    const cleaned = cleanProfile(mutant.subarray(0, length));
    return cleanProfile(cleaned) === cleaned;
  };
  fc.assert(fc.property(fc.constantFrom(...profiles), edits, fc.nat(2000), check), { seed: 1, numRuns: 500 });
});

test("curves that shared their bytes still do", async () => {
  const profile = joined(await builtInProfile("p3"), "trailer");
  const cleaned = Buffer.from(cleanProfile(profile));
  const { rTRC, gTRC } = tagsOf(cleaned);
  expect(rTRC.byteOffset).toBe(gTRC.byteOffset);
  expect(coloursOf(cleaned)).toEqual(coloursOf(profile));
});

test("the header loses its time, makers and identifier", async () => {
  const profile = await displayProfile();
  profile.fill("T", 24, 36).fill("M", 40, 64).fill("I", 80, 128);
  expect(spelled(cleanProfile(profile).subarray(0, 128))).not.toMatch(/TT|MM|II/);
});

test.each(Object.keys(WITH_PROFILE))(
  "in a %s, only a display's own profile is reported, and is cut down",
  async (format) => {
    expect((await clean(await WITH_PROFILE[format](await builtInProfile("p3")))).present).toEqual([]);
    const profile = await displayProfile();
    const { present, output } = await clean(await WITH_PROFILE[format](profile));
    expect(present).toEqual(["device"]);
    const kept =
      format === "heif" ? output.subarray(output.indexOf("acsp") - 36) : (await sharp(output).metadata()).icc;
    expect(spelled(kept)).not.toContain("SECRET");
    expect(coloursOf(kept)).toEqual(coloursOf(profile));
  },
);

test.each(["jpeg", "png"])(
  "a colour engine draws a cleaned %s the same, and Compress cuts its profile too",
  async (format) => {
    const original = await WITH_PROFILE[format](await displayProfile());
    const pixelsOf = (file, ignoreIcc = false) => sharp(file, { ignoreIcc }).raw().toBuffer();
    const cleaned = await pixelsOf((await clean(original)).output);
    expect(cleaned.equals(await pixelsOf(original))).toBe(true);
    expect(cleaned.equals(await pixelsOf(original, true))).toBe(false);
    const { output } = await compress(original);
    expect(searchableText(joined(output, (await sharp(output).metadata()).icc ?? ""))).not.toContain(
      "SECRET",
    );
  },
);
