import * as fc from "fast-check";

import { resultName } from "@/engine/batch/resultName";

const nameOf = (name, kind = "jpeg", taken = []) => resultName(name, "compress", kind, taken);

test("each mode has its suffix", () => {
  expect(resultName("scan.pdf", "compress", "pdf", [])).toBe("scan-compressed.pdf");
  expect(resultName("scan.pdf", "clean", "pdf", [])).toBe("scan-clean.pdf");
});

test.each([
  ["IMG_1.JPG", "jpeg", "IMG_1-compressed.jpg"],
  ["a.jpeg", "jpeg", "a-compressed.jpeg"],
  ["a.jfif", "jpeg", "a-compressed.jpg"],
  ["a.HEIF", "heic", "a-compressed.heif"],
  ["a.jpeg", "heic", "a-compressed.heic"],
  ["a.heic", "jpeg", "a-compressed.jpg"],
  ["a", "png", "a-compressed.png"],
  ["Report v1.2", "pdf", "Report v1.2-compressed.pdf"],
  ["a.pdf.pdf", "pdf", "a.pdf-compressed.pdf"],
])("%s holding a %s gets the extension of what it is: %s", (name, kind, expected) => {
  expect(nameOf(name, kind)).toBe(expected);
});

test.each(["Überweisung é", "👨‍👩‍👧 📷", "写真", "صورة", "Фото", "100% #1 a%20b & c+d"])(
  "%s is kept as it is",
  (stem) => {
    expect(nameOf(`${stem}.jpg`)).toBe(`${stem}-compressed.jpg`);
  },
);

test.each([
  ["../../a/b\\c.jpg", "_.._a_b_c"],
  ["12:30?\n.jpg", "12_30__"],
  ["photo\u202egpj.exe", "photo_gpj.exe"],
  ["half \ud83d.jpg", "half _"],
  [".hidden.jpg", "hidden"],
  [".jpg", "file"],
  ["..", "file"],
  ["", "file"],
])("%j becomes one plain, visible path segment", (name, stem) => {
  expect(nameOf(name)).toBe(`${stem}-compressed.jpg`);
});

test.each(["a", "é", "写", "📷"])(
  "250 of %s are cut between characters, to fit a file system",
  (character) => {
    const name = nameOf(`${character.repeat(250)}.jpeg`);
    expect(name).toMatch(new RegExp(`^(?:${character}){50,}-compressed\\.jpeg$`));
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(250);
  },
);

test.each([
  ["the same", "a", "a"],
  ["in another case", "photo", "PHOTO"],
  ["in another Unicode form", "caf\u00e9", "cafe\u0301"],
  ["with the other sigma", "οδοσ", "ΟΔΟΣ"],
])("a name that is taken, or is %s, gets a number", (_, stem, takenStem) => {
  expect(nameOf(`${stem}.jpg`, "jpeg", [`${takenStem}-compressed.jpg`])).toBe(`${stem}-compressed-2.jpg`);
});

test("any text gives a short segment that a URI can hold, and that is not yet taken", () => {
  const anyUnit = fc.oneof(fc.constantFrom(..."./\\ %"), fc.nat(0xffff).map(String.fromCharCode));
  const property = fc.property(fc.string({ unit: anyUnit, maxLength: 300, size: "max" }), (text) => {
    const first = nameOf(text);
    const second = nameOf(text, "jpeg", [first]);
    expect(second).not.toBe(first);
    expect(second).toMatch(/^[^./\\\0][^/\\\0]*\.jpg$/);
    expect(decodeURIComponent(encodeURIComponent(second))).toBe(second);
    expect(Buffer.byteLength(second)).toBeLessThanOrEqual(255);
  });
  fc.assert(property, { seed: 1 });
});
