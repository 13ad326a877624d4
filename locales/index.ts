import { enUS } from "date-fns/locale/en-US";
import type { Locale } from "date-fns";

import en from "./en.json";

interface LanguagePack {
  /** In the language itself, so that it can be found from any other. */
  readonly name: string;
  readonly translation: typeof en;
  readonly dates: Locale;
}

export const LANGUAGES = {
  en: { name: "English", translation: en, dates: enUS },
} satisfies Record<string, LanguagePack>;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
