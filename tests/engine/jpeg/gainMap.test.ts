import { clean, compress } from "@/tests/support/engine";
import { xmpPacket } from "@/tests/support/exif";
import {
  codingOf,
  hdrPhoto,
  indexedPictures,
  ISO_PARAMETERS,
  joined,
  partsOf,
  photo,
  segment,
  withPictures,
  withSegments,
  xmpSegment,
} from "@/tests/support/jpeg";

describe.each([
  ["ultraHdr", 'hdrgm:GainMapMax="2.5"'],
  ["apple", "<HDRGainMap:HDRGainMapVersion>65536<"],
  ["iso", ISO_PARAMETERS],
])("a gain map in the %s style", (style, parameters) => {
  test("stays through Clean, where a new index finds it, and a depth map goes", async () => {
    const depthXmp = xmpSegment(xmpPacket({ "apdi:AuxiliaryImageType": "SECRET" }));
    const { file, map } = await hdrPhoto(style, {
      before: [{ bytes: withSegments(await photo(8, 8), depthXmp) }],
    });
    const { output, notes } = await clean(joined(file, "SECRET video"));
    const [main, keptMap, ...others] = indexedPictures(output);
    expect(others).toEqual([]);
    expect(joined(main, keptMap)).toEqual(output);
    expect(codingOf(keptMap)).toEqual(codingOf(map));
    expect(keptMap.includes(parameters)).toBe(true);
    expect(output.includes("SECRET")).toBe(false);
    expect(notes).toContain("gainMapStays");
    expect(await clean(output)).toMatchObject({ output, present: [] });
  });

  test("goes with all its pointers in Compress", async () => {
    const { output } = await compress((await hdrPhoto(style)).file);
    expect(partsOf(output).segments.filter(({ marker }) => marker > 0xe0)).toEqual([]);
    expect(partsOf(output).trailer).toHaveLength(0);
  });
});

test("an Ultra HDR directory gives the cleaned map's length", async () => {
  const [main, map] = indexedPictures((await clean((await hdrPhoto("ultraHdr")).file)).output);
  expect(main.includes(`Item:Semantic="GainMap" Item:Mime="image/jpeg" Item:Length="${map.length}"`)).toBe(
    true,
  );
  expect(main.includes('hdrgm:Version="1.0"')).toBe(true);
});

test("Apple's two HDR values stay with a gain map, and only with one", async () => {
  const { file, map } = await hdrPhoto("apple");
  const values = Buffer.from([0, 0, 0, 3, 0, 0, 0, 2, 0, 0, 0, 1, 0, 0, 0, 100]);
  expect((await clean(file)).output.includes(values)).toBe(true);
  expect((await clean(file.subarray(0, -map.length))).output.includes("Apple")).toBe(false);
});

test("a gain map is found when an editor left its offset stale", async () => {
  const { file, map } = await hdrPhoto("ultraHdr");
  const at = file.indexOf(Buffer.of(0xff, 0xdb));
  const edited = joined(file.subarray(0, at), segment(0xfe, "edited"), file.subarray(at));
  expect(codingOf(indexedPictures((await clean(edited)).output)[1])).toEqual(codingOf(map));
});

test("a gain map that is cut off goes with all its pointers", async () => {
  const { output } = await clean((await hdrPhoto("ultraHdr")).file.subarray(0, -20));
  expect(output).toEqual(await photo());
});

test("a gain map that is not the picture's own is removed", async () => {
  const [cropped, { file, map }] = [await photo(40, 40), await hdrPhoto("ultraHdr")];
  expect((await clean(joined(cropped, map))).output).toEqual(cropped);
  expect((await clean(withPictures(cropped, [{ bytes: file }]))).output).toEqual(cropped);
});
