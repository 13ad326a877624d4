import type { Locale } from "date-fns";
import { de as germanDates } from "date-fns/locale/de";
import { enUS as englishDates } from "date-fns/locale/en-US";
import { es as spanishDates } from "date-fns/locale/es";
import { fr as frenchDates } from "date-fns/locale/fr";
import { it as italianDates } from "date-fns/locale/it";
import { ptBR as portugueseDates } from "date-fns/locale/pt-BR";

import de from "./de";
import en from "./en";
import es from "./es";
import fr from "./fr";
import it from "./it";
import pt from "./pt-BR";

interface LanguagePack {
  /** In the language itself, so that it can be found from any other. */
  readonly name: string;
  readonly translation: typeof en;
  readonly dates: Locale;
}

/** All but English are machine-translated. */
export const LANGUAGES = {
  en: { name: "English", translation: en, dates: englishDates },
  es: { name: "Español", translation: es, dates: spanishDates },
  fr: { name: "Français", translation: fr, dates: frenchDates },
  de: { name: "Deutsch", translation: de, dates: germanDates },
  "pt-BR": { name: "Português (Brasil)", translation: pt, dates: portugueseDates },
  it: { name: "Italiano", translation: it, dates: italianDates },
} satisfies Record<string, LanguagePack>;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
