import { STATUS_OF_REASON } from "@/engine/outcomes";
import { LANGUAGE_CODES, LANGUAGES } from "@/locales";
import { formatDate, formatSaving, formatSize } from "@/services/ui/formatting";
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
  expect(sample()).toEqual(["0 files", "1.53 MB", "Mar 5, 2027, 12:00 PM"]);
  await i18n.changeLanguage("fr");
  expect(sample()).toEqual(["0 fichier", "1,53\u00a0Mo", "5 mars 2027, 12:00"]);
});

test("a size moves up a unit when it rounds to a thousand, and a saving never rounds up", () => {
  expect([0, 999, 999_499, 999_500, 2e9].map(formatSize)).toEqual(["0 B", "999 B", "999 kB", "1 MB", "2 GB"]);
  expect([formatSaving(1000, 1), formatSaving(100, 120)]).toEqual(["99% saved", "0% saved"]);
});

test("a file's name is text, whatever it looks like", () => {
  const name = "<b>$t(tabs.more) {{name}} $& & more";
  expect(t("queue.removeFile", { name })).toBe(`Take ${name} off the list`);
});
