// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import { getLocales, type Locale } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { type Language, LANGUAGE_CODES, LANGUAGES } from "@/locales";

export const i18n = createInstance();

const withoutRegion = (code: Language): string => code.split("-")[0];

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGE_CODES.map((code) => [withoutRegion(code), { translation: LANGUAGES[code].translation }]),
  ),
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React draws every string as text, so escaping would only show up in file names.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;

/** The person's choice, else the first of the system's languages that we have, else English. */
function languageFor(choice: Language | null, system: readonly Locale[]): Language {
  const offered = system.flatMap(({ languageCode }) =>
    LANGUAGE_CODES.filter((code) => withoutRegion(code) === languageCode),
  );
  return choice ?? offered[0] ?? "en";
}

/** That language with the device's region, which decides how dates and numbers are written. */
export function localeFor(choice: Language | null, system: readonly Locale[] = getLocales()): string {
  const language = languageFor(choice, system);
  const region = system[0]?.regionCode;
  return region ? `${withoutRegion(language)}-${region}` : language;
}
