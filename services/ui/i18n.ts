// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { type Language, LANGUAGE_CODES, LANGUAGES } from "@/locales";

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGE_CODES.map((code) => [code, { translation: LANGUAGES[code].translation }]),
  ),
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React draws every string as text, so escaping would only show up in file names.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;

/** The person's choice, else the first of the system's languages that we have, else English. */
export function languageFor(choice: Language | null, system = getLocales()): Language {
  const offered = system.flatMap(({ languageCode }) =>
    LANGUAGE_CODES.filter((code) => code.split("-")[0] === languageCode),
  );
  return choice ?? offered[0] ?? "en";
}
