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
import { i18n, localeFor, t } from "@/services/ui/i18n";

function flatten(tree, prefix = "") {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const shapeOf = (tree) =>
  Object.fromEntries(
    flatten(tree).map(([key, text]) => [
      key,
      {
        placeholders: (text.match(/{{.*?}}/g) ?? []).sort(),
        paragraphs: text.split("\n").filter(Boolean).length,
      },
    ]),
  );

/** English's shape, with each further plural form that the language takes for counts below a thousand. */
function shapeFor(code, english) {
  const rules = new Intl.PluralRules(code);
  const forms = new Set(Array.from({ length: 1000 }, (_, count) => rules.select(count)));
  const shape = shapeOf(english);
  for (const key of Object.keys(shape).filter((each) => each.endsWith("_other")))
    for (const form of forms) shape[key.replace(/other$/, form)] ??= shape[key];
  return shape;
}

const unbroken = (size) => size.replace(" ", "\u00a0");

afterEach(() => i18n.changeLanguage("en"));

test("there are six languages", () => {
  expect(LANGUAGE_CODES).toEqual(["en", "es", "fr", "de", "pt-BR", "it"]);
});

test.each(LANGUAGE_CODES.slice(1))("%s has every key, placeholder and paragraph of English", (code) => {
  expect(shapeOf(LANGUAGES[code].translation)).toEqual(shapeFor(code, LANGUAGES.en.translation));
});

test("a language such as Polish has to bring its own plural forms", () => {
  const english = { files_one: "{{count}} file", files_other: "{{count}} files" };
  const twoForms = { files_one: "{{count}} plik", files_other: "{{count}} pliku" };
  const polish = { ...twoForms, files_few: "{{count}} pliki", files_many: "{{count}} plików" };
  expect(shapeOf(polish)).toEqual(shapeFor("pl", english));
  expect(shapeOf(twoForms)).not.toEqual(shapeFor("pl", english));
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
  expect(localeFor(choice, locales)).toBe(expected);
});

test.each([
  ["en", "US", /^0 files; 1\.53.MB; Mar 5, 2027, 1:00.PM$/],
  ["en", "GB", /^0 files; 1\.53.MB; 5 Mar 2027, 13:00$/],
  ["fr", null, /^0 fichier; 1,53.Mo; 5 mars 2027, 13:00$/],
  ["es", "ES", /^0 archivos; 1,53.MB; 5 mar 2027, 13:00$/],
  ["es", "MX", /^0 archivos; 1\.53.MB; 5 mar 2027, /],
  ["de", "CH", /^0 Dateien; 1\.53.MB; 5\. März 2027, 13:00$/],
  ["pt-BR", "US", /^0 arquivo; 1,53.MB; 5 de mar\. de 2027, 13:00$/],
])("plurals, sizes and dates follow %s in the region %s", async (language, regionCode, expected) => {
  await i18n.changeLanguage(localeFor(language, [{ languageCode: "ja", regionCode }]));
  const sample = [t("common.files", { count: 0 }), formatSize(1_534_000), formatDate("2027-03-05T13:00:00")];
  expect(sample.join("; ")).toMatch(expected);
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
