import { STATUS_OF_REASON } from "@/engine/outcomes";
import { parseTargetMb } from "@/engine/profiles";
import { LANGUAGE_CODES, LANGUAGES } from "@/locales";
import {
  formatDate,
  formatSaving,
  formatSize,
  formatTargetMiss,
  formatTargetText,
} from "@/services/ui/formatting";
import { i18n, languageFor, t } from "@/services/ui/i18n";

function flatten(tree, prefix = "") {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const shapeOf = (code) =>
  Object.fromEntries(
    flatten(LANGUAGES[code].translation).map(([key, text]) => [
      key,
      {
        placeholders: (text.match(/{{.*?}}/g) ?? []).sort(),
        paragraphs: text.split("\n").filter(Boolean).length,
      },
    ]),
  );

const unbroken = (size) => size.replace(" ", "\u00a0");

afterEach(() => i18n.changeLanguage("en"));

test("there are six languages", () => {
  expect(LANGUAGE_CODES).toEqual(["en", "es", "fr", "de", "pt-BR", "it"]);
});

test.each(LANGUAGE_CODES.slice(1))("%s has every key, placeholder and paragraph of English", (code) => {
  expect(shapeOf(code)).toEqual(shapeOf("en"));
});

test("every reason has a message", () => {
  expect(Object.keys(LANGUAGES.en.translation.reasons).sort()).toEqual(Object.keys(STATUS_OF_REASON).sort());
});

test.each([
  [null, ["pt"], "pt-BR"],
  [null, ["nl", "de", "fr"], "de"],
  [null, ["ja"], "en"],
  ["it", ["de"], "it"],
])("the choice %s on a system in %j gives %s", (choice, system, expected) => {
  const locales = system.map((languageCode) => ({ languageCode }));
  expect(languageFor(choice, locales)).toBe(expected);
});

test("plurals, sizes and dates follow the language", async () => {
  const sample = () => [
    t("common.files", { count: 0 }),
    formatSize(1_534_000),
    formatDate("2027-03-05T12:00:00"),
  ];
  expect(sample()).toEqual(["0 files", "1.53\u00a0MB", "Mar 5, 2027, 12:00 PM"]);
  await i18n.changeLanguage("fr");
  expect(sample()).toEqual(["0 fichier", "1,53\u00a0Mo", "5 mars 2027, 12:00"]);
});

test("a size moves up a unit when it rounds to a thousand, and a saving never rounds up", () => {
  expect([0, 999, 999_499, 999_500, 2e9].map(formatSize)).toEqual(
    ["0 B", "999 B", "999 kB", "1 MB", "2 GB"].map(unbroken),
  );
  expect([formatSaving(1000, 1), formatSaving(100, 120)]).toEqual(["99% saved", "0% saved"]);
});

test.each([
  [50_000, 612_345, "50 kB", "612 kB"],
  [1_220_000, 1_223_456, "1.22 MB", "1.223 MB"],
  [1_224_000, 1_224_900, "1.224 MB", "1.225 MB"],
  [2_000_000, 2_000_001, "2 MB", "2.000001 MB"],
  [999_600, 999_700, "999.6 kB", "1 MB"],
])("a target of %i bytes and a result of %i never read the same", (targetBytes, bytes, target, size) => {
  expect(formatTargetMiss(targetBytes, bytes)).toEqual({ target: unbroken(target), size: unbroken(size) });
});

test.each(LANGUAGE_CODES)(
  "in %s, no size can break across lines, and a target can be typed back",
  async (code) => {
    await i18n.changeLanguage(code);
    expect([5, 5e3, 5e6, 5e9].map(formatSize).join()).not.toContain(" ");
    const targets = [1, 50_000, 125_000, 1_125_000, 2e6, 1_234_500_000];
    expect(targets.map(formatTargetText).map(parseTargetMb)).toEqual(targets);
  },
);

test("a file's name is text, whatever it looks like", () => {
  const name = "<b>$t(tabs.more) {{name}} $& & more";
  expect(t("queue.removeFile", { name })).toBe(`Take ${name} off the list`);
});
